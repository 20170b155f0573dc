import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { formatPhone } from '../../domain/phone';
import { useCompany } from '../../hooks/useSession';
import { useFormatters } from '../../i18n';
import type { Stop } from '../../store/api';
import { spacing } from '../../theme';
import { Button, SectionTitle, Text, useIsLargeText, useOpenUrl } from '../shared';

/** What the office entered for the stop. */
export function StopFacts({ stop }: { stop: Stop }): ReactElement {
  const { t } = useTranslation(['dispatcher', 'common']);
  const { formatWindow } = useFormatters();
  const { phone_region: phoneRegion } = useCompany();
  const openUrl = useOpenUrl();
  const isLargeText = useIsLargeText();
  const phone = stop.contact_phone;
  const facts = [
    { label: t('facts.address'), value: stop.address },
    { label: t('facts.customer'), value: stop.customer?.name },
    { label: t('facts.order'), value: stop.order_reference },
    { label: t('facts.window'), value: formatWindow(stop.window_start, stop.window_end) },
    { label: t('facts.phone'), value: phone && formatPhone(phone, phoneRegion) },
    { label: t('facts.email'), value: stop.recipient_email },
    {
      label: t('facts.receiptModes'),
      value: stop.allowed_receipt_modes.map((mode) => t(`common:receiptMode.${mode}`)).join(', '),
    },
    { label: t('facts.receiptCode'), value: stop.allowed_receipt_modes.includes('code') && stop.receipt_code },
    { label: t('facts.pin'), value: stop.pin_is_approximate && t('facts.approximate') },
    { label: t('facts.notes'), value: stop.notes },
  ].filter(({ value }) => value);

  function callContact(): void {
    openUrl(`tel:${phone}`, t('facts.callFailed'));
  }

  return (
    <View style={styles.list}>
      <SectionTitle
        title={t('facts.title')}
        action={phone && <Button variant="text" icon="phone-outline" label={t('facts.call')} onPress={callContact} />}
      />
      {facts.map(({ label, value }) => (
        <View key={label} accessible style={!isLargeText && styles.row}>
          <Text variant="bodySmall" color="textSecondary" style={!isLargeText && styles.label}>
            {label}
          </Text>
          <Text selectable variant="label" weight="medium" style={!isLargeText && styles.value}>
            {value}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm },
  row: { flexDirection: 'row', gap: spacing.md },
  label: { flex: 2 },
  value: { flex: 3 },
});
