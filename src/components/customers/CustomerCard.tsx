import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { formatPhone } from '../../domain/phone';
import { useCompany } from '../../hooks/useSession';
import type { Customer } from '../../store/api';
import { spacing } from '../../theme';
import { Avatar, IconDisc, ListCard, ListRow, Text, useIsLargeText, useIsNarrow, useOpenUrl } from '../shared';

export function CustomerCard({ customer }: { customer: Customer }): ReactElement {
  const { t } = useTranslation('customers');
  const openUrl = useOpenUrl();
  const { phone_region: phoneRegion } = useCompany();
  const isNarrow = useIsNarrow();
  const isLargeText = useIsLargeText();
  const { name, phone, email, account_number: accountNumber } = customer;

  return (
    <ListCard>
      <View style={[styles.identity, !isLargeText && styles.row]}>
        <Avatar name={name} size={isNarrow ? 40 : 56} />
        <View style={!isLargeText && styles.texts}>
          <Text role="heading" variant={isNarrow ? 'subtitle' : 'title'} weight="bold">
            {name}
          </Text>
          <Text variant="bodySmall" color="textSecondary">
            {accountNumber ? t('card.account', { accountNumber }) : t('card.noAccount')}
          </Text>
        </View>
      </View>
      {phone ? (
        <ListRow
          title={formatPhone(phone, phoneRegion)}
          subtitle={t('form.phone')}
          leading={<IconDisc icon="phone-outline" tone="primary" />}
          onPress={() => openUrl(`tel:${phone}`, t('card.noApp'))}
        />
      ) : null}
      {email ? (
        <ListRow
          title={email}
          subtitle={t('form.email')}
          leading={<IconDisc icon="email-outline" tone="primary" />}
          onPress={() => openUrl(`mailto:${email}`, t('card.noApp'))}
        />
      ) : null}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  identity: { gap: spacing.md, paddingVertical: spacing.lg },
  texts: { flex: 1 },
});
