import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { canMoveStop, canRescheduleStop } from '../../domain/officeRules';
import type { StopWithTask } from '../../store/api';
import { spacing } from '../../theme';
import { ProofPdfButton } from '../proof/ProofPdfButton';
import { Button } from '../shared';
import { TrackingLinkButton } from '../tracking/TrackingLinkButton';

export function StopActions({ stop }: { stop: StopWithTask }): ReactElement {
  const { t } = useTranslation('dispatcher');
  const navigation = useNavigation();
  const { task, id: stopId } = stop;
  return (
    <View style={styles.actions}>
      {canRescheduleStop(stop) && (
        <Button
          icon="calendar-refresh-outline"
          label={t('actions.reschedule')}
          onPress={() => navigation.navigate('RescheduleStop', { stopId })}
        />
      )}
      {canMoveStop(stop, task) && (
        <Button
          variant="tonal"
          icon="swap-horizontal"
          label={t('actions.moveStop')}
          onPress={() => navigation.navigate('MoveStops', { taskId: task.id, stopId })}
        />
      )}
      <View style={styles.shareButtons}>
        <TrackingLinkButton stopId={stopId} style={styles.shareButton} />
        {stop.attempt_count > 0 && (
          <ProofPdfButton
            stopId={stopId}
            reference={stop.order_reference ?? `${task.ref}-${stop.number}`}
            variant={stop.status === 'delivered' ? 'primary' : 'outlined'}
            style={styles.shareButton}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { gap: spacing.sm, marginVertical: spacing.xs },
  shareButtons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  // Two buttons share a line only where both labels fit unwrapped.
  shareButton: { flexGrow: 1, minWidth: 160 },
});
