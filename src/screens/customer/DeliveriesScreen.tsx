import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DeliveryListEntry } from '../../components/deliveries/DeliveryListEntry';
import { buildListEntries } from '../../components/deliveries/listEntries';
import { NotificationBell } from '../../components/notifications/NotificationBell';
import {
  EmptyState,
  HeaderButton,
  OfflineNotice,
  PagedList,
  Screen,
  ScreenHeader,
  SearchField,
} from '../../components/shared';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { useCompany, useMember } from '../../hooks/useSession';
import { useToday } from '../../hooks/useToday';
import { api } from '../../store/api';
import { useAppSelector } from '../../store/hooks';
import { selectIsOnline } from '../../store/slices/networkSlice';

const PAGE_SIZE = 30;
const MAX_SEARCH_LENGTH = 128;

export function DeliveriesScreen(): ReactElement {
  const { t } = useTranslation(['customer', 'common']);
  const member = useMember();
  const company = useCompany();
  const isOnline = useAppSelector(selectIsOnline);
  const today = useToday();
  // Null while the search field is closed.
  const [searchText, setSearchText] = useState<string | null>(null);
  const search = useDebouncedValue(searchText?.trim() ?? '');
  const list = usePagedQuery(api.endpoints.listDeliveries, { search: search || undefined, limit: PAGE_SIZE });
  const entries = useMemo(() => buildListEntries(list.items, today), [list.items, today]);
  const isSearchOpen = searchText !== null;

  const header = (
    <ScreenHeader
      title={t('list.title')}
      subtitle={member.customer_name ?? undefined}
      actions={
        <>
          <HeaderButton
            icon={isSearchOpen ? 'close' : 'magnify'}
            label={isSearchOpen ? t('list.closeSearch') : t('common:actions.search')}
            onPress={() => setSearchText(isSearchOpen ? null : '')}
          />
          <NotificationBell />
        </>
      }
    >
      {isSearchOpen && (
        <SearchField
          autoFocus
          maxLength={MAX_SEARCH_LENGTH}
          placeholder={t('list.searchPlaceholder')}
          value={searchText}
          onChangeText={setSearchText}
        />
      )}
    </ScreenHeader>
  );
  const empty = search ? (
    <EmptyState
      icon="magnify"
      tone="neutral"
      title={t('common:states.noMatches', { query: search })}
      message={t('list.searchHint')}
    />
  ) : (
    <EmptyState
      icon="package-variant-closed"
      title={t('list.empty')}
      message={t('list.emptyHint', { company: company.name })}
    />
  );

  return (
    <Screen header={header} scroll={false}>
      <PagedList
        list={{ ...list, items: entries }}
        header={!isOnline && <OfflineNotice />}
        spaced={false}
        empty={empty}
        keyExtractor={(entry) => entry.id}
        getItemType={(entry) => entry.kind}
        renderItem={({ item }) => <DeliveryListEntry entry={item} />}
      />
    </Screen>
  );
}
