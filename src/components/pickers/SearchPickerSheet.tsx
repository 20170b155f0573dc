import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { PagedQuery } from '../../hooks/usePagedQuery';
import { ErrorState, ListSkeleton, SearchableSheetList, SheetEmptyMessage, SheetModal } from '../shared';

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

  function renderEmptyList(): ReactElement {
    if (list.isLoading) return <ListSkeleton />;
    if (list.error) return <ErrorState error={list.error} onRetry={list.refresh} isRetrying={list.isRefreshing} />;
    return <SheetEmptyMessage message={search ? t('states.noMatches', { query: search }) : emptyMessage} />;
  }

  return (
    <SheetModal fullHeight accessibilityLabel={title} onClose={onClose}>
      <SearchableSheetList
        title={title}
        onSearchChange={onSearchChange}
        data={list.items}
        keyExtractor={(item) => item.id}
        renderItem={({ item }) => renderItem(item)}
        ListHeaderComponent={firstRow}
        ListEmptyComponent={renderEmptyList()}
        onEndReached={list.loadMore}
      />
    </SheetModal>
  );
}
