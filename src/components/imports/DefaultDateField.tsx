import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { addDays, useFormatters } from '../../i18n';
import { DateField } from '../pickers/DateField';
import { Pill, PillRow } from '../shared';

type DefaultDateFieldProps = { value: string | null; onChange(date: string): void };

/** Most files are for today or tomorrow, so those take one tap. */
export function DefaultDateField({ value, onChange }: DefaultDateFieldProps): ReactElement {
  const { t } = useTranslation('imports');
  const { formatDay, getToday } = useFormatters();
  return (
    <>
      <PillRow wrap>
        {[getToday(), addDays(getToday(), 1)].map((date) => (
          <Pill
            key={date}
            role="radio"
            label={formatDay(date)}
            selected={date === value}
            onPress={() => onChange(date)}
          />
        ))}
      </PillRow>
      <DateField label={t('fields.delivery_date')} value={value} onChange={onChange} />
    </>
  );
}
