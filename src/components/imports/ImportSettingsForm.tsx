import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useChangeImportSettingsMutation, type ImportDetail, type ImportSettings } from '../../store/api';
import { spacing } from '../../theme';
import { ReceiptModesField } from '../editor/ReceiptModesField';
import { ActionBar, Button, Card, Screen, Text, useCloseForm } from '../shared';
import { DefaultDateField } from './DefaultDateField';
import { CustomerSourceFields, DateOrderOptions, GroupingOptions, type CustomerSource } from './SettingFields';

export type ImportSetting = Exclude<ImportDetail['questions'][number], 'address_column'>;

type ImportSettingsFormProps = {
  detail: ImportDetail;
  settings: ImportSetting[];
  header: ReactNode;
  /** Shown above the settings. */
  children?: ReactNode;
  submitLabel: string;
  /** False where a save shows the next step on the same screen. */
  closesOnSave: boolean;
};

/** A screen of settings for the whole file. It both asks the open questions and changes their answers later. */
export function ImportSettingsForm(props: ImportSettingsFormProps): ReactElement {
  const { detail, settings, header, children, submitLabel, closesOnSave } = props;
  const { t } = useTranslation('imports');
  const [changeSettings, { isLoading, error }] = useChangeImportSettingsMutation();
  const isAsked = (setting: ImportSetting) => detail.questions.includes(setting);
  const [dateOrder, setDateOrder] = useState(detail.date_order);
  const [date, setDate] = useState(detail.default_date);
  const [receiptModes, setReceiptModes] = useState(detail.default_receipt_modes);
  const [grouping, setGrouping] = useState(isAsked('grouping') ? null : detail.grouping);
  const [customerSource, setCustomerSource] = useState<CustomerSource>(
    detail.shipper || isAsked('shipper') ? { kind: 'shipper', shipper: detail.shipper } : { kind: 'file' },
  );

  const shipperId = customerSource.kind === 'file' ? null : customerSource.shipper?.id;
  const answers: Record<ImportSetting, ImportSettings | null> = {
    date_order: dateOrder && { date_order: dateOrder },
    default_date: date ? { default_date: date } : null,
    receipt_modes: receiptModes.length > 0 ? { default_receipt_modes: receiptModes } : null,
    shipper: shipperId === undefined ? null : { shipper_id: shipperId },
    grouping: grouping && { grouping },
  };
  const fields: Record<ImportSetting, ReactElement> = {
    date_order: <DateOrderOptions example={detail.ambiguous_date} value={dateOrder} onChange={setDateOrder} />,
    default_date: <DefaultDateField value={date} onChange={setDate} />,
    receipt_modes: <ReceiptModesField hasTitle={false} value={receiptModes} onChange={setReceiptModes} />,
    shipper: (
      <CustomerSourceFields isFileAllowed={!isAsked('shipper')} value={customerSource} onChange={setCustomerSource} />
    ),
    grouping: <GroupingOptions groupings={detail.groupings} value={grouping} onChange={setGrouping} />,
  };
  const isComplete = settings.every((setting) => answers[setting]);
  const importSettings = settings.reduce<ImportSettings>((all, setting) => ({ ...all, ...answers[setting] }), {});
  const [initialSettings] = useState(importSettings);
  const closeForm = useCloseForm(closesOnSave && JSON.stringify(importSettings) !== JSON.stringify(initialSettings));

  async function saveSettings(): Promise<void> {
    const result = await changeSettings({ importId: detail.id, importSettings });
    if (!result.error && closesOnSave) closeForm();
  }

  return (
    <Screen
      header={header}
      footer={
        <ActionBar error={error} hint={isComplete ? undefined : t('settings.incomplete')}>
          <Button label={submitLabel} disabled={!isComplete} loading={isLoading} onPress={saveSettings} />
        </ActionBar>
      }
    >
      {children}
      {settings.map((setting) => (
        <Card key={setting} style={styles.card}>
          <Text role="heading" variant="title">
            {t(`settings.${setting}.title`)}
          </Text>
          {isAsked(setting) && (
            <Text variant="bodySmall" color="textSecondary">
              {t(`settings.${setting}.reason`, { date: detail.ambiguous_date })}
            </Text>
          )}
          {fields[setting]}
        </Card>
      ))}
    </Screen>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.sm } });
