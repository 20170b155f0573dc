import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Delivery } from '../../store/api';
import { spacing } from '../../theme';
import { IconDisc, ListRow, SectionTitle, Tag } from '../shared';

/** The address, the reference and the packages. */
export function DeliveryFacts({ delivery }: { delivery: Delivery }): ReactElement {
  const { t } = useTranslation(['customer', 'common']);
  const undeliveredCodes = delivery.final_attempt?.undelivered_codes ?? [];
  return (
    <>
      <View>
        <SectionTitle title={t('detail.details')} />
        <ListRow
          leading={<IconDisc icon="home-outline" tone="primary" />}
          title={delivery.address}
          subtitle={delivery.recipient_name ?? t('detail.address')}
        />
        <ListRow
          leading={<IconDisc icon="pound" tone="primary" />}
          title={delivery.reference}
          subtitle={t('detail.reference')}
        />
      </View>
      {delivery.package_codes.length > 0 && (
        <>
          <SectionTitle title={t('common:counts.packages', { count: delivery.package_codes.length })} />
          <View style={styles.packages}>
            {delivery.package_codes.map((code) =>
              undeliveredCodes.includes(code) ? (
                <Tag
                  key={code}
                  label={t('detail.undelivered', { code })}
                  tone="warning"
                  icon="close"
                  style={styles.tag}
                />
              ) : (
                <Tag key={code} label={code} icon="package-variant-closed" style={styles.tag} />
              ),
            )}
          </View>
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  packages: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tag: { maxWidth: '100%' },
});
