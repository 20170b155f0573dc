import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { NotificationBell } from '../../components/notifications/NotificationBell';
import { MemberRow } from '../../components/people/MemberRow';
import {
  EmptyState,
  Fab,
  IconDisc,
  ListCard,
  ListCardItem,
  ListRow,
  OfflineNotice,
  PagedList,
  Pill,
  PillRow,
  Screen,
  ScreenHeader,
  SearchField,
} from '../../components/shared';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { useCompany, useMember } from '../../hooks/useSession';
import { api, type ListMembersApiArg } from '../../store/api';
import { spacing } from '../../theme';

const FILTER_NAMES = ['all', 'drivers', 'office', 'customers', 'deactivated'] as const;

type FilterName = (typeof FILTER_NAMES)[number];

const FILTERS: Record<FilterName, ListMembersApiArg> = {
  all: {},
  drivers: { active: true, role: ['driver'] },
  office: { active: true, role: ['admin', 'dispatcher'] },
  customers: { active: true, role: ['customer'] },
  deactivated: { active: false },
};

export function PeopleScreen(): ReactElement {
  const { t } = useTranslation(['people', 'common']);
  const navigation = useNavigation();
  const company = useCompany();
  const isAdmin = useMember().role === 'admin';
  const [filterName, setFilterName] = useState<FilterName>('all');
  const [searchText, setSearchText] = useState('');
  const search = useDebouncedValue(searchText.trim());
  const members = usePagedQuery(api.endpoints.listMembers, { ...FILTERS[filterName], search: search || undefined });
  const isLoadFailed = Boolean(members.error) && members.items.length === 0;

  const showsCustomersLink = !search && (filterName === 'all' || filterName === 'customers');
  const customersLink = (
    <ListCard>
      <ListRow
        title={t('customerRecords.title')}
        subtitle={t('customerRecords.subtitle')}
        leading={<IconDisc icon="book-account-outline" tone="primary" />}
        onPress={() => navigation.navigate('Customers')}
      />
    </ListCard>
  );

  return (
    <Screen
      scroll={false}
      header={
        <ScreenHeader title={t('title')} subtitle={company.name} actions={<NotificationBell />}>
          <SearchField placeholder={t('search')} value={searchText} onChangeText={setSearchText} />
        </ScreenHeader>
      }
    >
      <View style={styles.filters}>
        <PillRow>
          {FILTER_NAMES.map((name) => (
            <Pill
              key={name}
              role="radio"
              label={t(`filter.${name}`)}
              selected={name === filterName}
              onPress={() => setFilterName(name)}
            />
          ))}
        </PillRow>
        <OfflineNotice />
      </View>
      <PagedList
        list={members}
        spaced={false}
        hasFab={isAdmin}
        header={showsCustomersLink && customersLink}
        keyExtractor={({ id }) => id}
        renderItem={({ item, index }) => (
          <ListCardItem isFirst={index === 0} isLast={index === members.items.length - 1}>
            <MemberRow member={item} />
          </ListCardItem>
        )}
        empty={
          search ? (
            <EmptyState
              icon="account-search-outline"
              title={t('common:states.noMatches', { query: search })}
              message={t('empty.searchHint')}
            />
          ) : (
            <EmptyState
              icon="account-group-outline"
              title={t('empty.title')}
              message={t(filterName === 'deactivated' ? 'empty.deactivatedHint' : 'empty.inviteHint')}
            />
          )
        }
      />
      {isAdmin && !isLoadFailed && (
        <Fab
          label={t('invite.action')}
          icon="account-plus-outline"
          onPress={() => navigation.navigate('InviteMember')}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  filters: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
});
