import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useFormatters } from '../../i18n';
import type { StopWithTask } from '../../store/api';
import type { DisplayStatus } from '../../theme';
import { ListRow, StatusChip } from '../shared';

function getDisplayStatus(stop: StopWithTask): DisplayStatus {
  if (stop.withdrawn_at) return 'withdrawn';
  if (stop.close_reason === 'moved') return 'moved';
  const { status: taskStatus } = stop.task;
  return stop.status === 'pending' && (taskStatus === 'draft' || taskStatus === 'cancelled') ? taskStatus : stop.status;
}

/** One line of a customer's delivery history. */
export function CustomerStopRow({ stop }: { stop: StopWithTask }): ReactElement {
  const navigation = useNavigation();
  const { formatDay } = useFormatters();
  const { id: taskId, ref, status, delivery_date: deliveryDate } = stop.task;

  function openStop(): void {
    if (status === 'draft') navigation.navigate('TaskEditor', { taskId });
    else navigation.navigate('TaskMonitor', { taskId, stopId: stop.id });
  }

  return (
    <ListRow
      title={`${formatDay(deliveryDate)} · ${ref}`}
      subtitle={stop.address}
      trailing={<StatusChip status={getDisplayStatus(stop)} />}
      onPress={openStop}
    />
  );
}
