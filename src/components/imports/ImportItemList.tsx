import type { ReactElement, ReactNode } from 'react';

import type { PagedQuery } from '../../hooks/usePagedQuery';
import type { ImportStop, ImportTask } from '../../store/api';
import { ListCardItem, PagedList } from '../shared';
import { ImportStopRow } from './ImportStopRow';
import { ImportTaskRow } from './ImportTaskRow';

type Item = ImportStop | ImportTask;

type ImportItemListProps = {
  importId: string;
  list: PagedQuery<{ items: Item[]; next_cursor: string | null }>;
  header: ReactNode;
  empty: ReactNode;
};

/** The rows or the tasks of an import. One list holds both, so that switching keeps the scroll position. */
export function ImportItemList({ importId, list, header, empty }: ImportItemListProps): ReactElement {
  return (
    <PagedList
      list={list}
      header={header}
      empty={empty}
      spaced={false}
      keyExtractor={(item) => ('id' in item ? item.id : String(item.row_number))}
      getItemType={(item) => ('id' in item ? 'task' : 'stop')}
      renderItem={({ item, index }) => (
        <ListCardItem isFirst={index === 0} isLast={index === list.items.length - 1}>
          {'id' in item ? (
            <ImportTaskRow importId={importId} task={item} />
          ) : (
            <ImportStopRow importId={importId} stop={item} />
          )}
        </ListCardItem>
      )}
    />
  );
}
