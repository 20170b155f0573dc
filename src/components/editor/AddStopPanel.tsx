import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { Button, Card, IconDisc, Notice, Text, useIsNarrow } from '../shared';
import { MAX_STOP_COUNT } from './taskDraft';

/** Ends the list of stops, and stands in for it while it is empty. */
export function AddStopPanel({ stopCount, onAdd }: { stopCount: number; onAdd(): void }): ReactElement {
  const { t } = useTranslation(['editor', 'errors']);
  const isNarrow = useIsNarrow();
  const addButton = <Button variant="tonal" icon="plus" label={t('stops.add')} onPress={onAdd} />;

  if (stopCount >= MAX_STOP_COUNT)
    return <Notice tone="neutral" message={t('errors:too_many_stops')} style={styles.afterList} />;
  if (stopCount > 0) return <View style={styles.afterList}>{addButton}</View>;
  return (
    <Card>
      <View style={styles.introduction}>
        {!isNarrow && <IconDisc icon="map-marker-path" tone="primary" size={64} />}
        <Text variant="subtitle" centered>
          {t('stops.emptyTitle')}
        </Text>
        <Text variant="bodySmall" color="textSecondary" centered>
          {t('stops.emptyMessage')}
        </Text>
      </View>
      {addButton}
    </Card>
  );
}

const styles = StyleSheet.create({
  afterList: { marginTop: spacing.md },
  introduction: { alignItems: 'center', gap: spacing.sm, paddingVertical: spacing.md },
});
