import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { PagedQuery } from '../../hooks/usePagedQuery';
import { spacing } from '../../theme';
import { ErrorState, ListSkeleton, SearchField, SheetModal, Text } from '../shared';

export const MAX_SEARCH_LENGTH = 100;

type SearchPickerSheetProps<Item extends { id: string }> = {
  title: string;
  search: string;
  onSearchChange(search: string): void;
  list: PagedQuery<{ items: Item[]; next_cursor: string | null }>;
  renderItem(item: Item): ReactElement;
  /** A row above the results, such as one that creates a record. */
  firstRow?: ReactElement | null;
  /** Shown when the list is empty without a search. */
  emptyMessage: string;
  onClose(): void;
};

/** A picker for a list that the server searches and pages. It is open for as long as it is mounted. */
export function SearchPickerSheet<Item extends { id: string }>(props: SearchPickerSheetProps<Item>): ReactElement {
  const { title, search, onSearchChange, list, renderItem, firstRow, emptyMessage, onClose } = props;
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();

  function renderEmptyList(): ReactElement {
    if (list.isLoading) return <ListSkeleton />;
    if (list.error) return <ErrorState error={list.error} onRetry={list.refresh} isRetrying={list.isRefreshing} />;
    return (
      <Text color="textSecondary" centered style={styles.emptyMessage}>
        {search ? t('states.noMatches', { query: search }) : emptyMessage}
      </Text>
    );
  }

  return (
    <SheetModal fullHeight accessibilityLabel={title} onClose={onClose}>
      <View style={styles.header}>
        <Text role="heading" variant="title" weight="bold">
          {title}
        </Text>
        <SearchField
          placeholder={t('actions.search')}
          maxLength={MAX_SEARCH_LENGTH}
          value={search}
          onChangeText={onSearchChange}
        />
      </View>
      <BottomSheetFlatList
        data={list.items}
        keyExtractor={(item: Item) => item.id}
        renderItem={({ item }: { item: Item }) => renderItem(item)}
        ListHeaderComponent={firstRow}
        ListEmptyComponent={renderEmptyList()}
        onEndReached={list.loadMore}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingHorizontal: spacing.lg, paddingBottom: insets.bottom + spacing.lg }}
      />
    </SheetModal>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.xs },
  emptyMessage: { paddingVertical: spacing.xl },
});
