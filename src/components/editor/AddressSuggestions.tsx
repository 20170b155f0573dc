import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { isApproximateMatch } from '../../domain/addressMatch';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useSearchAddressesQuery, type AddressMatch, type Precision } from '../../store/api';
import { IconDisc, ListCard, ListRow, Notice, type IconName } from '../shared';

const MIN_QUERY_LENGTH = 3;
const MAX_SUGGESTION_COUNT = 4;

const PRECISION_ICONS: Record<Precision, IconName> = {
  coordinates: 'crosshairs-gps',
  confirmed_pin: 'map-marker-check-outline',
  house: 'home-outline',
  street: 'road-variant',
  postcode: 'map-marker-radius-outline',
  town: 'city-variant-outline',
};

type AddressSuggestionsProps = { typedText: string; onSelect(match: AddressMatch): void };

export function AddressSuggestions({ typedText, onSelect }: AddressSuggestionsProps): ReactElement | null {
  const { t } = useTranslation(['editor', 'common']);
  const query = useDebouncedValue(typedText.trim());
  const isQueryTooShort = query.length < MIN_QUERY_LENGTH;
  // `data` keeps the previous query's matches while the next loads, so the list does not flicker.
  const { data, isError, refetch } = useSearchAddressesQuery({ query }, { skip: isQueryTooShort });

  if (isQueryTooShort) return null;
  if (isError)
    return <Notice message={t('address.searchFailed')} actionLabel={t('common:actions.retry')} onPress={refetch} />;
  if (!data) return null;
  if (data.items.length === 0)
    return <Notice tone="neutral" icon="map-marker-question-outline" message={t('address.noMatch')} />;
  return (
    <ListCard>
      {data.items.slice(0, MAX_SUGGESTION_COUNT).map((match) => (
        <ListRow
          key={`${match.precision} ${match.label} ${match.lat} ${match.lng}`}
          title={match.label}
          subtitle={
            match.delivery_count > 0
              ? t('pin.deliveredHere', { count: match.delivery_count })
              : t(`address.precision.${match.precision}`)
          }
          leading={
            <IconDisc
              icon={PRECISION_ICONS[match.precision]}
              tone={isApproximateMatch(match) ? 'warning' : 'primary'}
            />
          }
          trailing={null}
          onPress={() => onSelect(match)}
        />
      ))}
    </ListCard>
  );
}
