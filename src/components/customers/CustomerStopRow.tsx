import type { ReactElement } from 'react';

import { getStopDisplayStatus } from '../../domain/officeRules';
import { useFormatters } from '../../i18n';
import type { StopWithTask } from '../../store/api';
import { joinParts, ListRow, StatusChip } from '../shared';
import { useOpenTask } from '../tasks/useOpenTask';

/** One line of a customer's delivery history, where the date tells stops apart and the name would not. */
export function CustomerStopRow({ stop }: { stop: StopWithTask }): ReactElement {
  const { formatDay } = useFormatters();
  const openTask = useOpenTask();
  const { task } = stop;

  return (
    <ListRow
      title={joinParts(formatDay(task.delivery_date), task.ref)}
      subtitle={joinParts(stop.recipient_name, stop.address)}
      trailing={<StatusChip status={task.status === 'draft' ? 'draft' : getStopDisplayStatus(stop, task)} />}
      onPress={() => openTask(task, stop.id)}
    />
  );
}
