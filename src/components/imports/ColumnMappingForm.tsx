import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { assignColumnField } from '../../domain/importReview';
import { en } from '../../i18n/locales/en';
import {
  useChangeImportSettingsMutation,
  type ImportDetail,
  type ImportField,
  type ImportSettings,
} from '../../store/api';
import { ActionBar, Button, ListCard, PickerSheet, Screen, SelectField, Text, useCloseForm } from '../shared';
import { ColumnRow } from './ColumnRow';

const UNUSED = 'unused';
const FIELDS = Object.keys(en.imports.fields) as ImportField[];

export function ColumnMappingForm({ detail, header }: { detail: ImportDetail; header: ReactNode }): ReactElement {
  const { t } = useTranslation(['imports', 'common']);
  const [changeSettings, { isLoading, error }] = useChangeImportSettingsMutation();
  const [fields, setFields] = useState(detail.columns.map(({ field }) => field));
  const [openIndex, setOpenIndex] = useState<number | null>(null);
  const closeForm = useCloseForm(detail.columns.some(({ field }, index) => field !== fields[index]));
  const hasAddress = fields.includes('address') || fields.includes('latitude');
  const getColumnName = (index: number) => detail.columns[index]?.header || t('columns.unnamed', { number: index + 1 });

  async function saveSettings(importSettings: ImportSettings): Promise<void> {
    const result = await changeSettings({ importId: detail.id, importSettings });
    if (!result.error) closeForm();
  }

  return (
    <Screen
      header={header}
      footer={
        <ActionBar error={error} hint={hasAddress ? undefined : t('columns.addressRequired')}>
          <Button
            label={t('common:actions.save')}
            disabled={!hasAddress}
            loading={isLoading}
            onPress={() => saveSettings({ column_fields: fields })}
          />
        </ActionBar>
      }
    >
      {detail.sheet_names.length > 1 && (
        <SelectField
          label={t('columns.sheet')}
          hint={t('columns.sheetHint')}
          options={detail.sheet_names.map((name) => ({ value: name, label: name }))}
          value={detail.sheet_name}
          onChange={(name) => name !== detail.sheet_name && saveSettings({ sheet_name: name })}
        />
      )}
      <Text variant="bodySmall" color="textSecondary">
        {t('columns.introduction')}
      </Text>
      <ListCard>
        {detail.columns.map((column, index) => {
          if (!column.header && !column.sample_value) return null;
          return (
            <ColumnRow
              key={index}
              name={getColumnName(index)}
              sampleValue={column.sample_value}
              field={fields[index]}
              onPress={() => setOpenIndex(index)}
            />
          );
        })}
      </ListCard>
      {openIndex !== null && (
        <PickerSheet<ImportField | typeof UNUSED>
          visible
          title={getColumnName(openIndex)}
          options={[
            { value: UNUSED, label: t('columns.notUsed') },
            ...FIELDS.map((field) => ({ value: field, label: t(`fields.${field}`) })),
          ]}
          value={fields[openIndex] ?? UNUSED}
          onSelect={(choice) => setFields(assignColumnField(fields, openIndex, choice === UNUSED ? null : choice))}
          onClose={() => setOpenIndex(null)}
        />
      )}
    </Screen>
  );
}
