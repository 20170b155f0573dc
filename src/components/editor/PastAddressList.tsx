import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../i18n';
import { useListCustomerAddressesQuery, type PastAddress } from '../../store/api';
import { IconDisc, ListCard, ListRow } from '../shared';

const MAX_ADDRESS_COUNT = 5;

type PastAddressListProps = { customerId: string; onSelect(address: PastAddress): void };

/** A shortcut only: while it loads, or if it fails, the address can be typed as usual. */
export function PastAddressList({ customerId, onSelect }: PastAddressListProps): ReactElement | null {
  const { t } = useTranslation('editor');
  const { formatDate } = useFormatters();
  const { currentData } = useListCustomerAddressesQuery({ customerId });

  if (!currentData?.items.length) return null;
  return (
    <ListCard>
      {currentData.items.slice(0, MAX_ADDRESS_COUNT).map((pastAddress) => (
        <ListRow
          key={pastAddress.address}
          title={pastAddress.address}
          subtitle={t('address.lastUsed', { date: formatDate(pastAddress.delivery_date) })}
          leading={<IconDisc icon="history" tone="primary" />}
          trailing={null}
          onPress={() => onSelect(pastAddress)}
        />
      ))}
    </ListCard>
  );
}
