import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  ActionBar,
  Button,
  EmptyState,
  ErrorState,
  ListSkeleton,
  Notice,
  Screen,
  ScreenHeader,
} from '../../components/shared';
import { DiscardUnsentButton } from '../../components/sync/DiscardUnsentButton';
import { SyncList } from '../../components/sync/SyncList';
import { SyncStatusCard } from '../../components/sync/SyncStatusCard';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { syncNow } from '../../store/outbox/outboxWorker';
import { selectIsSendingBlocked, selectPendingItems } from '../../store/outbox/selectors';
import { selectSyncIssues } from '../../store/outbox/syncIssues';
import { selectIsOnline } from '../../store/slices/networkSlice';
import { spacing } from '../../theme';

export function SyncScreen(): ReactElement {
  const { t } = useTranslation('sync');
  const dispatch = useAppDispatch();
  const isOnline = useAppSelector(selectIsOnline);
  const loadStatus = useAppSelector((state) => state.outbox.loadStatus);
  const unreadableCount = useAppSelector((state) => state.outbox.unreadableCount);
  const pendingItems = useAppSelector(selectPendingItems);
  const issues = useAppSelector(selectSyncIssues);
  const isSendingBlocked = useAppSelector(selectIsSendingBlocked);
  const [nextItem] = pendingItems;
  const header = <ScreenHeader title={t('title')} />;
  const retry = () => dispatch(syncNow());

  if (loadStatus !== 'loaded') {
    return (
      <Screen header={header}>
        {loadStatus === 'failed' ? <ErrorState error="storage_failed" onRetry={retry} /> : <ListSkeleton />}
      </Screen>
    );
  }
  if (!nextItem && issues.length === 0 && unreadableCount === 0) {
    return (
      <Screen header={header}>
        <EmptyState
          icon="cloud-check-outline"
          title={t('status.syncedTitle')}
          message={t(isOnline ? 'status.syncedMessage' : 'status.syncedOfflineMessage')}
        />
      </Screen>
    );
  }

  if (isSendingBlocked) {
    const notice = <Notice title={t('roleChanged.title')} message={t('roleChanged.message')} style={styles.notice} />;
    const discardBar = (
      <ActionBar>
        <DiscardUnsentButton />
      </ActionBar>
    );
    return (
      <Screen header={header} footer={discardBar} scroll={false}>
        <SyncList header={notice} issues={issues} pendingItems={pendingItems} />
      </Screen>
    );
  }

  const summary = (
    <View style={(nextItem || unreadableCount > 0) && styles.summary}>
      {nextItem && <SyncStatusCard nextItem={nextItem} pendingCount={pendingItems.length} />}
      {unreadableCount > 0 && <Notice message={t('status.unreadable', { count: unreadableCount })} />}
    </View>
  );
  const footer = nextItem && (
    <ActionBar>
      <Button label={t('status.sendNow')} icon="refresh" loading={nextItem.nextRetryAt === null} onPress={retry} />
    </ActionBar>
  );
  return (
    <Screen header={header} footer={footer} scroll={false}>
      <SyncList header={summary} issues={issues} pendingItems={pendingItems} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.md, marginBottom: spacing.md },
  notice: { marginBottom: spacing.md },
});
