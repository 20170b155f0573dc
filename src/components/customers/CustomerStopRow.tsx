import type { ReactElement } from 'react';

import { getStopDisplayStatus } from '../../domain/officeRules';
import { useFormatters } from '../../i18n';
import type { StopWithTask } from '../../store/api';
import { joinParts, Touchable } from '../shared';
import { StopRow } from '../tasks/StopRow';
import { useOpenTask } from '../tasks/useOpenTask';

/** One line of a customer's delivery history, where the date tells stops apart and the name would not. */
export function CustomerStopRow({ stop }: { stop: StopWithTask }): ReactElement {
  const { formatDay } = useFormatters();
  const openTask = useOpenTask();
  const { task } = stop;

  return (
    <Touchable onPress={() => openTask(task, stop.id)}>
      <StopRow
        title={formatDay(task.delivery_date)}
        status={task.status === 'draft' ? 'draft' : getStopDisplayStatus(stop, task)}
        address={stop.address}
        note={joinParts(stop.recipient_name, task.ref)}
      />
    </Touchable>
  );
}
