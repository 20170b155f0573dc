import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard, OptionRow, SectionTitle } from '../../shared';

interface UndeliveredPackagesProps {
  expectedCodes: readonly string[];
  value: string[];
  onChange: (codes: string[]) => void;
}

export function UndeliveredPackages({ expectedCodes, value, onChange }: UndeliveredPackagesProps): ReactElement {
  const { t } = useTranslation('driver');

  function toggleCode(code: string): void {
    onChange(value.includes(code) ? value.filter((other) => other !== code) : [...value, code]);
  }

  return (
    <>
      <SectionTitle title={t('feedback.undelivered')} />
      <ListCard>
        {expectedCodes.map((code) => (
          <OptionRow
            key={code}
            role="checkbox"
            label={code}
            selected={value.includes(code)}
            onPress={() => toggleCode(code)}
          />
        ))}
      </ListCard>
    </>
  );
}
