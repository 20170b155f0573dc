import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { isStopActive, isStopFinished } from '../../../domain/driverTasks';
import { useDriverTasks } from '../../../hooks/useDriverTasks';
import { usePermission } from '../../../hooks/usePermission';
import { useToday } from '../../../hooks/useToday';
import { useFormatters } from '../../../i18n';
import type { DriverTask } from '../../../store/api';
import { ListSkeleton, Notice, SectionTitle, StopProgressBar } from '../../shared';
import { LocationPermissionNotice } from '../../sync';
import { TaskFacts } from '../tasks/TaskFacts';
import { ActiveStopCard } from './ActiveStopCard';
import { GoToStopButton } from './GoToStopButton';
import { LoadCheckCard } from './LoadCheckCard';
import { RunStopSheet } from './RunStopSheet';
import { SortButton } from './SortButton';
import { StopCard } from './StopCard';
import { StopList } from './StopList';
import { usePendingStops, type StopSort } from './usePendingStops';
import { useStartBlocker } from './useStartBlocker';

/** The stops of a task that is not completed: the current or next one as a card, then the others. */
export function RunStops({ task }: { task: DriverTask }): ReactElement {
  const { t } = useTranslation(['driver', 'common']);
  const { formatDate } = useFormatters();
  const { isRefreshing, refresh } = useDriverTasks();
  const [sort, setSort] = useState<StopSort>('suggested');
  const [openStopId, setOpenStopId] = useState<string>();
  const { pendingStops, isPlanning } = usePendingStops(task, sort);
  const blocker = useStartBlocker(task);
  const today = useToday();
  // Held outside the list, whose header mounts again with each active stop.
  const locationPermission = usePermission('location');

  const activeStop = task.stops.find(isStopActive);
  const offeredStops = activeStop || task.status === 'assigned' ? [] : pendingStops;
  const nextStop = isPlanning ? undefined : (offeredStops.find((stop) => stop.attempt_count === 0) ?? offeredStops[0]);
  const listedStops = pendingStops.filter((stop) => stop !== nextStop);
  const openStop = task.stops.find((stop) => stop.id === openStopId);
  const listTitleKey = task.status === 'assigned' ? 'common:counts.stops' : 'run.stopsLeft';

  // Going to the first stop can request the permission.
  const { checkPermission } = locationPermission;
  useEffect(() => checkPermission(), [checkPermission, activeStop?.id]);

  const header = (
    <>
      {task.status === 'in_progress' ? (
        <StopProgressBar statuses={task.stops.map((stop) => stop.status)} />
      ) : (
        <TaskFacts task={task} />
      )}
      {blocker && !activeStop && <Notice tone="info" {...blocker} />}
      {task.delivery_date < today && <Notice message={t('run.overdue', { date: formatDate(task.delivery_date) })} />}
      {task.status === 'accepted' && task.delivery_date <= today && <LoadCheckCard task={task} />}
      {activeStop && <ActiveStopCard taskId={task.id} stop={activeStop} />}
      {isPlanning && offeredStops.length > 0 && <ListSkeleton rowCount={2} />}
      {nextStop && (
        <StopCard stop={nextStop} onOpen={() => setOpenStopId(nextStop.id)}>
          <GoToStopButton stop={nextStop} disabled={blocker !== undefined} />
        </StopCard>
      )}
      {(activeStop || !blocker) && <LocationPermissionNotice permission={locationPermission} />}
      {listedStops.length > 0 && (
        <SectionTitle
          title={t(nextStop ? 'run.otherStops' : listTitleKey, { count: listedStops.length })}
          action={<SortButton sort={sort} onChange={setSort} />}
        />
      )}
    </>
  );

  return (
    <>
      <StopList
        // A new list starts at the top, where the card of the current or next stop is.
        key={`${sort}/${activeStop?.id}`}
        header={header}
        pendingStops={listedStops}
        finishedStops={task.stops.filter(isStopFinished)}
        canGo={!blocker}
        isRefreshing={isRefreshing}
        onRefresh={refresh}
        onStopPress={setOpenStopId}
      />
      {openStop && <RunStopSheet task={task} stop={openStop} onClose={() => setOpenStopId(undefined)} />}
    </>
  );
}
