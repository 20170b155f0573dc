import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { isStopActive } from '../../domain/driverTasks';
import { groupScanEvents, type EventGroup } from '../../domain/eventGroups';
import { useNow } from '../../hooks/useNow';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { useTaskTime } from '../../hooks/useTaskTime';
import { api, type Event, type Task } from '../../store/api';
import { useTheme } from '../../theme';
import { ErrorState, joinParts, ListSkeleton, TimelineRow, type TimelineItem } from '../shared';
import { getEventAppearance } from './eventAppearance';
import { SheetList } from './SheetList';
import { useEtaText } from './useEtaText';
import { useEventText } from './useEventText';

interface MonitorTimelineProps {
  task: Task;
  header: ReactElement;
  onOpenStop: (stopId: string) => void;
}

/** The task's events, newest first. */
export function MonitorTimeline({ task, header, onOpenStop }: MonitorTimelineProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const events = usePagedQuery(api.endpoints.listTaskEvents, { taskId: task.id });
  const groups = useMemo(() => groupScanEvents(events.items), [events.items]);
  const getEventText = useEventText();
  const getEtaText = useEtaText();
  const formatTaskTime = useTaskTime(task.delivery_date);
  const now = useNow();

  const activeStop = task.stops.find(isStopActive);
  const currentType = activeStop?.status === 'arrived' ? 'arrived' : 'stop_underway';
  const currentEvent =
    activeStop && events.items.find(({ type, stop }) => type === currentType && stop?.id === activeStop.id);

  function buildItem(group: EventGroup<Event>): TimelineItem {
    const { id, at, stop } = group.event;
    const { title, description } = getEventText(group);
    const isCurrent = id === currentEvent?.id;
    return {
      ...getEventAppearance(group.event),
      id,
      title,
      description: joinParts(isCurrent && activeStop && getEtaText(activeStop, now)?.text, description),
      time: formatTaskTime(at),
      isCurrent,
      onPress: stop ? () => onOpenStop(stop.id) : undefined,
    };
  }

  return (
    <SheetList
      data={groups}
      keyExtractor={({ event }) => event.id}
      renderItem={({ item, index }) => <TimelineRow item={buildItem(item)} isLast={index === groups.length - 1} />}
      onEndReached={events.loadMore}
      ListHeaderComponent={header}
      ListEmptyComponent={
        events.error ? (
          <ErrorState error={events.error} onRetry={events.refresh} isRetrying={events.isRefreshing} />
        ) : (
          <ListSkeleton rowCount={3} />
        )
      }
      ListFooterComponent={
        events.isLoadingMore ? <ActivityIndicator aria-label={t('states.loading')} color={colors.primary} /> : null
      }
    />
  );
}
