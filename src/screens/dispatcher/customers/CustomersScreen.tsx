import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CustomerFormSheet } from '../../../components/customers/CustomerFormSheet';
import { getCustomerSummary } from '../../../components/customers/getCustomerSummary';
import {
  Avatar,
  Button,
  EmptyState,
  Fab,
  ListCardItem,
  ListRow,
  PagedList,
  Screen,
  ScreenHeader,
  SearchField,
} from '../../../components/shared';
import { useDebouncedValue } from '../../../hooks/useDebouncedValue';
import { usePagedQuery } from '../../../hooks/usePagedQuery';
import { useCompany } from '../../../hooks/useSession';
import type { AppScreenProps } from '../../../navigation/types';
import { api, type Customer } from '../../../store/api';

export function CustomersScreen({ navigation }: AppScreenProps<'Customers'>): ReactElement {
  const { t } = useTranslation(['customers', 'common']);
  const { phone_region: phoneRegion } = useCompany();
  const [searchText, setSearchText] = useState('');
  const [isCreating, setIsCreating] = useState(false);
  const search = useDebouncedValue(searchText.trim());
  const customers = usePagedQuery(api.endpoints.listCustomers, { search: search || undefined });
  const hasCustomers = customers.items.length > 0;

  function openCustomer({ id }: Customer): void {
    setIsCreating(false);
    navigation.navigate('CustomerDetail', { customerId: id });
  }

  return (
    <Screen
      scroll={false}
      header={
        <ScreenHeader title={t('list.title')}>
          <SearchField
            placeholder={t('list.search')}

            value={searchText}
            onChangeText={setSearchText}
          />
        </ScreenHeader>
      }
    >
      <PagedList
        list={customers}
        spaced={false}
        hasFab
        keyExtractor={({ id }) => id}
        renderItem={({ item, index }) => (
          <ListCardItem isFirst={index === 0} isLast={index === customers.items.length - 1}>
            <ListRow
              title={item.name}
              subtitle={getCustomerSummary(item, phoneRegion)}
              leading={<Avatar name={item.name} />}
              onPress={() => openCustomer(item)}
            />
          </ListCardItem>
        )}
        empty={
          <EmptyState
            icon={search ? 'magnify' : 'storefront-outline'}
            title={search ? t('common:states.noMatches', { query: search }) : t('list.emptyTitle')}
            message={search ? undefined : t('list.emptyMessage')}
          >
            <Button icon="plus" label={t('newCustomer')} onPress={() => setIsCreating(true)} />
          </EmptyState>
        }
      />
      {hasCustomers && <Fab label={t('newCustomer')} onPress={() => setIsCreating(true)} />}
      {isCreating && (
        <CustomerFormSheet
          initialName={hasCustomers ? '' : search}
          onSaved={openCustomer}
          onClose={() => setIsCreating(false)}
        />
      )}
    </Screen>
  );
}
