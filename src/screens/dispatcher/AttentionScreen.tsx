import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AttentionCard } from '../../components/attention/AttentionCard';
import { ATTENTION_POLLING } from '../../components/attention/attentionPolling';
import { EmptyState, OfflineNotice, PagedList, Screen, ScreenHeader } from '../../components/shared';
import { ReassignSheet } from '../../components/tasks/ReassignSheet';
import { useNow } from '../../hooks/useNow';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { api, type TaskReference } from '../../store/api';
import { useAppSelector } from '../../store/hooks';
import { selectIsOnline } from '../../store/slices/networkSlice';

export function AttentionScreen(): ReactElement {
  const { t } = useTranslation('dispatcher');
  const items = usePagedQuery(api.endpoints.listAttentionItems, {});
  api.endpoints.listAttentionItems.useQuerySubscription({}, ATTENTION_POLLING);
  const [reassignedTask, setReassignedTask] = useState<TaskReference | null>(null);
  const isOnline = useAppSelector(selectIsOnline);
  const now = useNow();

  return (
    <Screen scroll={false} header={<ScreenHeader title={t('attention.title')} />}>
      <PagedList
        list={items}
        extraData={now}
        header={isOnline ? undefined : <OfflineNotice />}
        keyExtractor={(item) => item.key}
        // The key keeps a recycled card from showing another item's request in progress.
        renderItem={({ item }) => <AttentionCard key={item.key} item={item} now={now} onReassign={setReassignedTask} />}
        empty={
          <EmptyState
            icon="check-all"
            tone="success"
            title={t('attention.emptyTitle')}
            message={t('attention.emptyMessage')}
          />
        }
      />
      {reassignedTask && <ReassignSheet task={reassignedTask} onClose={() => setReassignedTask(null)} />}
    </Screen>
  );
}
