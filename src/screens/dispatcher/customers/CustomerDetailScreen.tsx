import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CustomerCard } from '../../../components/customers/CustomerCard';
import { CustomerFormSheet } from '../../../components/customers/CustomerFormSheet';
import { CustomerStopRow } from '../../../components/customers/CustomerStopRow';
import {
  EmptyState,
  HeaderButton,
  ListCardItem,
  PagedList,
  QueryView,
  Screen,
  ScreenHeader,
  SectionTitle,
} from '../../../components/shared';
import { usePagedQuery } from '../../../hooks/usePagedQuery';
import type { AppScreenProps } from '../../../navigation/types';
import { api, useGetCustomerQuery } from '../../../store/api';

export function CustomerDetailScreen({ route }: AppScreenProps<'CustomerDetail'>): ReactElement {
  const { customerId } = route.params;
  const { t } = useTranslation('customers');
  const [isEditing, setIsEditing] = useState(false);
  const customerQuery = useGetCustomerQuery({ customerId });
  const deliveries = usePagedQuery(api.endpoints.searchStops, { customerId });
  const isLoaded = customerQuery.currentData !== undefined;
  const closeForm = () => setIsEditing(false);

  return (
    <Screen
      scroll={!isLoaded}
      header={
        <ScreenHeader
          title={t('customer')}
          actions={
            isLoaded && (
              <HeaderButton icon="pencil-outline" label={t('editCustomer')} onPress={() => setIsEditing(true)} />
            )
          }
        />
      }
    >
      <QueryView query={customerQuery}>
        {(customer) => (
          <>
            <PagedList
              list={deliveries}
              spaced={false}
              keyExtractor={({ id }) => id}
              header={
                <>
                  <CustomerCard customer={customer} />
                  <SectionTitle title={t('history.title')} />
                </>
              }
              renderItem={({ item, index }) => (
                <ListCardItem isFirst={index === 0} isLast={index === deliveries.items.length - 1}>
                  <CustomerStopRow stop={item} />
                </ListCardItem>
              )}
              empty={
                <EmptyState
                  icon="package-variant-closed"
                  title={t('history.emptyTitle')}
                  message={t('history.emptyMessage')}
                />
              }
            />
            {isEditing && <CustomerFormSheet customer={customer} onSaved={closeForm} onClose={closeForm} />}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
