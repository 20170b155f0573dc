import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, RefreshControl, StyleSheet, View } from 'react-native';

import { useBottomInset } from '../../hooks/useBottomInset';
import { spacing, useTheme } from '../../theme';
import { ErrorState } from './ErrorState';
import { FAB_CLEARANCE } from './Fab';
import { ListCell } from './ListCell';
import { Notice } from './Notice';
import { ListSkeleton } from './Skeleton';

/** The result of `usePagedQuery`. A list without pages omits the last two fields. */
interface ListState<Item> {
  items: readonly Item[];
  isLoading: boolean;
  isRefreshing: boolean;
  error?: unknown;
  refresh: () => void;
  isLoadingMore?: boolean;
  loadMore?: () => void;
}

interface PagedListProps<Item> extends Pick<
  FlashListProps<Item>,
  'renderItem' | 'keyExtractor' | 'getItemType' | 'extraData'
> {
  list: ListState<Item>;
  /** Scrolls with the rows, and stays in the loading, empty and error states. */
  header?: ReactNode;
  /** An `EmptyState`. */
  empty: ReactNode;
  /** False for rows that join into one card (`ListCardItem`). */
  spaced?: boolean;
  /** Lets the last row, or an empty state's button, scroll clear of a `Fab`. */
  hasFab?: boolean;
}

function RowGap(): ReactElement {
  return <View style={styles.rowGap} />;
}

/** A virtualised list with its loading, empty and error states, pull to refresh and paging. */
export function PagedList<Item>({
  list,
  header,
  empty,
  spaced = true,
  hasFab,
  ...listProps
}: PagedListProps<Item>): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const bottomInset = useBottomInset();
  const hasItems = list.items.length > 0;
  const isStale = hasItems && Boolean(list.error);

  function renderEmptyContent(): ReactNode {
    if (list.isLoading) return <ListSkeleton />;
    if (list.error) return <ErrorState error={list.error} onRetry={list.refresh} isRetrying={list.isRefreshing} />;
    return empty;
  }

  return (
    <FlashList
      {...listProps}
      data={list.items}
      keyboardShouldPersistTaps="handled"
      // Rows inserted at the top must appear, not be scrolled out of view.
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={
        <RefreshControl refreshing={list.isRefreshing} onRefresh={list.refresh} tintColor={colors.primary} />
      }
      CellRendererComponent={ListCell}
      onEndReached={list.loadMore}
      ItemSeparatorComponent={spaced ? RowGap : undefined}
      ListHeaderComponent={
        header || isStale ? (
          <View style={styles.header}>
            {header}
            {isStale ? (
              <Notice message={t('states.stale')} actionLabel={t('actions.retry')} onPress={list.refresh} />
            ) : null}
          </View>
        ) : null
      }
      ListEmptyComponent={<View style={styles.empty}>{renderEmptyContent()}</View>}
      ListFooterComponent={
        list.isLoadingMore ? (
          <ActivityIndicator aria-label={t('states.loading')} color={colors.primary} style={styles.spinner} />
        ) : null
      }
      contentContainerStyle={{
        flexGrow: 1,
        padding: spacing.lg,
        paddingBottom: bottomInset + (hasFab ? FAB_CLEARANCE : spacing.lg),
      }}
    />
  );
}

const styles = StyleSheet.create({
  empty: { flexGrow: 1, gap: spacing.md },
  header: { gap: spacing.md, marginBottom: spacing.md },
  rowGap: { height: spacing.md },
  spinner: { padding: spacing.lg },
});
