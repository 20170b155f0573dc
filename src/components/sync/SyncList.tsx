import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useBottomInset } from '../../hooks/useBottomInset';
import { useAppDispatch } from '../../store/hooks';
import { removeItems } from '../../store/outbox/itemChanges';
import { canResend, type OutboxItem } from '../../store/outbox/outboxItem';
import type { SyncIssue } from '../../store/outbox/syncIssues';
import { spacing } from '../../theme';
import { Button, ListCardItem, ListCell, SectionTitle, useToast } from '../shared';
import { PendingItemRow } from './PendingItemRow';
import { SyncIssueCard } from './SyncIssueCard';

type Row =
  | { kind: 'title'; key: string; title: string; clearableIssues: SyncIssue[] }
  | { kind: 'issue'; key: string; issue: SyncIssue }
  | { kind: 'pending'; key: string; item: OutboxItem };

interface SyncListProps {
  header: ReactElement;
  issues: SyncIssue[];
  pendingItems: OutboxItem[];
}

function buildSection(title: string, rows: Row[], clearableIssues: SyncIssue[] = []): Row[] {
  return rows.length > 0 ? [{ kind: 'title', key: title, title, clearableIssues }, ...rows] : [];
}

function buildIssueSection(title: string, issues: SyncIssue[]): Row[] {
  const rows = issues.map((issue): Row => ({ kind: 'issue', key: `issue-${issue.id}`, issue }));
  // An item that exists only on this phone is discarded one at a time, after a question.
  const clearableIssues = issues.filter((issue) => !issue.items.some(canResend));
  return buildSection(title, rows, clearableIssues);
}

export function SyncList({ header, issues, pendingItems }: SyncListProps): ReactElement {
  const { t } = useTranslation('sync');
  const dispatch = useAppDispatch();
  const { showError } = useToast();
  const bottomInset = useBottomInset();
  const failures = issues.filter((issue) => !issue.isSentToOffice);
  const conflicts = issues.filter((issue) => issue.isSentToOffice);
  const pendingRows = pendingItems.map((item): Row => ({ kind: 'pending', key: item.action.id, item }));
  const rows = [
    ...buildIssueSection(t('banner.failedTitle'), failures),
    ...buildIssueSection(t('sentToOffice'), conflicts),
    ...buildSection(t('waiting'), pendingRows),
  ];

  function renderRow(row: Row): ReactElement {
    switch (row.kind) {
      case 'title': {
        const clear = () => dispatch(removeItems(row.clearableIssues.flatMap(({ items }) => items))).catch(showError);
        const action = row.clearableIssues.length > 1 && (
          <Button label={t('issue.dismissAll')} variant="text" onPress={clear} />
        );
        return <SectionTitle title={row.title} action={action} style={styles.title} />;
      }
      case 'issue':
        return <SyncIssueCard issue={row.issue} />;
      case 'pending':
        return (
          <ListCardItem isFirst={row.item === pendingItems[0]} isLast={row.item === pendingItems.at(-1)}>
            <PendingItemRow item={row.item} />
          </ListCardItem>
        );
    }
  }

  return (
    <FlashList
      data={rows}
      keyExtractor={(row) => row.key}
      getItemType={(row) => row.kind}
      renderItem={({ item }) => renderRow(item)}
      ListHeaderComponent={header}
      maintainVisibleContentPosition={{ disabled: true }}
      CellRendererComponent={ListCell}
      contentContainerStyle={{ padding: spacing.lg, paddingBottom: spacing.lg + bottomInset }}
    />
  );
}

const styles = StyleSheet.create({ title: { marginTop: spacing.xs, marginBottom: spacing.md } });
