import type { ReactElement } from 'react';
import { Controller, useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { LANGUAGE_NAMES, LANGUAGES } from '../../i18n';
import { statusTones } from '../../theme';
import { IconDisc, ListCard, SectionTitle, SelectField, statusIcons, SwitchRow, Text } from '../shared';
import type { CompanyFormValues } from './companyForm';

const EMAIL_STATUSES = ['underway', 'delivered', 'failed'] as const;

export function CustomerEmailFields({ control }: { control: Control<CompanyFormValues> }): ReactElement {
  const { t } = useTranslation('settings');
  const { field: language } = useController({ control, name: 'language' });
  return (
    <>
      <SectionTitle title={t('company.emails')} />
      <Text variant="bodySmall" color="textSecondary">
        {t('company.emailsHint')}
      </Text>
      <ListCard>
        {EMAIL_STATUSES.map((status) => (
          <Controller
            key={status}
            control={control}
            name={`email_on_${status}`}
            render={({ field }) => (
              <SwitchRow
                title={t(`company.email_on_${status}`)}
                leading={<IconDisc icon={statusIcons[status]} tone={statusTones[status]} />}
                value={field.value}
                onChange={field.onChange}
              />
            )}
          />
        ))}
      </ListCard>
      <SelectField
        label={t('company.language')}
        options={LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] }))}
        value={language.value}
        onChange={language.onChange}
      />
    </>
  );
}
