import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { canMoveStop, canRescheduleStop } from '../../domain/officeRules';
import type { StopWithTask } from '../../store/api';
import { spacing } from '../../theme';
import { ProofPdfButton } from '../proof/ProofPdfButton';
import { Button, ButtonRow } from '../shared';
import { TrackingLinkButton } from '../tracking/TrackingLinkButton';

export function StopActions({ stop }: { stop: StopWithTask }): ReactElement {
  const { t } = useTranslation('dispatcher');
  const navigation = useNavigation();
  const { task, id: stopId } = stop;
  const isReschedulable = canRescheduleStop(stop);
  return (
    <View style={styles.actions}>
      {isReschedulable && (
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
      <ButtonRow>
        <TrackingLinkButton stopId={stopId} />
        {stop.attempt_count > 0 && (
          <ProofPdfButton
            stopId={stopId}
            reference={stop.order_reference ?? `${task.ref}-${stop.number}`}
            variant={isReschedulable ? 'outlined' : 'primary'}
          />
        )}
      </ButtonRow>
    </View>
  );
}

const styles = StyleSheet.create({ actions: { gap: spacing.sm, marginVertical: spacing.xs } });
