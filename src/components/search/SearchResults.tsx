import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { usePagedQuery } from '../../hooks/usePagedQuery';
import { api } from '../../store/api';
import { EmptyState, ListCardItem, PagedList, SegmentedControl } from '../shared';
import { StopResultRow } from '../tasks/StopResultRow';
import { TaskCard } from '../tasks/TaskCard';
import { useOpenTask } from '../tasks/useOpenTask';

export function SearchResults({ query }: { query: string }): ReactElement {
  const { t } = useTranslation(['dispatcher', 'common']);
  const openTask = useOpenTask();
  const stops = usePagedQuery(api.endpoints.searchStops, { q: query });
  const tasks = usePagedQuery(api.endpoints.searchTasks, { q: query });
  const [chosenScope, setChosenScope] = useState<'stops' | 'tasks'>('stops');
  const hasStops = stops.items.length > 0;
  const hasTasks = tasks.items.length > 0;

  const header = hasStops && hasTasks && (
    <SegmentedControl
      accessibilityLabel={t('search.scope')}
      options={[
        { value: 'stops', label: t('search.stops') },
        { value: 'tasks', label: t('list.title') },
      ]}
      value={chosenScope}
      onChange={setChosenScope}
    />
  );
  const empty = (
    <EmptyState
      icon="magnify-close"
      tone="neutral"
      title={t('common:states.noMatches', { query })}
      message={t('search.noMatchMessage')}
    />
  );

  if (hasTasks && (chosenScope === 'tasks' || (!hasStops && !stops.isLoading))) {
    return (
      <PagedList
        key="tasks"
        list={tasks}
        header={header}
        empty={empty}
        keyExtractor={(task) => task.id}
        renderItem={({ item }) => <TaskCard showDate task={item} onOpen={openTask} />}
      />
    );
  }
  return (
    <PagedList
      key="stops"
      spaced={false}
      list={{
        ...stops,
        isLoading: stops.isLoading || tasks.isLoading,
        error: stops.error ?? tasks.error,
        refresh: () => Promise.all([stops.refresh(), tasks.refresh()]),
      }}
      header={header}
      empty={empty}
      keyExtractor={(stop) => stop.id}
      renderItem={({ item, index }) => (
        <ListCardItem isFirst={index === 0} isLast={index === stops.items.length - 1}>
          <StopResultRow stop={item} />
        </ListCardItem>
      )}
    />
  );
}
