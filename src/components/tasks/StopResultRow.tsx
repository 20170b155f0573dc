import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getStopDisplayStatus } from '../../domain/officeRules';
import { useFormatters } from '../../i18n';
import type { StopWithTask } from '../../store/api';
import { joinParts, Touchable } from '../shared';
import { StopRow } from './StopRow';
import { useOpenTask } from './useOpenTask';

/** A stop outside its task's context. It opens the stop in the monitor, or its draft in the editor. */
export function StopResultRow({ stop }: { stop: StopWithTask }): ReactElement {
  const { t } = useTranslation();
  const { formatDay } = useFormatters();
  const openTask = useOpenTask();
  const { task } = stop;
  const context = joinParts(
    formatDay(task.delivery_date),
    task.ref,
    stop.order_reference,
    stop.customer?.name !== stop.name && stop.customer?.name,
    stop.is_recorded_by_office && t('recordedByOffice'),
  );
  return (
    <Touchable onPress={() => openTask(task, stop.id)}>
      <StopRow
        title={stop.name ?? t('stopNumber', { number: stop.number })}
        status={task.status === 'draft' ? 'draft' : getStopDisplayStatus(stop, task)}
        address={stop.address}
        note={context}
      />
    </Touchable>
  );
}
