import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { ListCardItem, SectionTitle } from '../shared';
import { DeliveryCard } from './DeliveryCard';
import { DeliveryRow } from './DeliveryRow';
import type { ListEntry } from './listEntries';

export function DeliveryListEntry({ entry }: { entry: ListEntry }): ReactElement {
  const { t } = useTranslation('customer');
  const navigation = useNavigation();
  if (entry.kind === 'title') {
    return <SectionTitle title={t(`section.${entry.section}`)} style={!entry.isFirst && styles.laterTitle} />;
  }
  const openDelivery = (): void => navigation.navigate('DeliveryDetail', { stopId: entry.delivery.id });
  if (entry.kind === 'card') {
    return (
      <View style={styles.block}>
        <DeliveryCard delivery={entry.delivery} onPress={openDelivery} />
      </View>
    );
  }
  return (
    <View style={entry.isFirst && styles.block}>
      <ListCardItem isFirst={entry.isFirst} isLast={entry.isLast}>
        <DeliveryRow delivery={entry.delivery} onPress={openDelivery} />
      </ListCardItem>
    </View>
  );
}

const styles = StyleSheet.create({
  laterTitle: { marginTop: spacing.lg },
  block: { paddingTop: spacing.sm },
});
