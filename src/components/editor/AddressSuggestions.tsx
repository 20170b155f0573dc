import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { isApproximateMatch } from '../../domain/addressMatch';
import type { AddressMatch, Precision } from '../../store/api';
import { IconDisc, ListCard, ListRow, Notice, type IconName } from '../shared';
import type { AddressMatches } from './useAddressMatches';

const MAX_SUGGESTION_COUNT = 4;

const PRECISION_ICONS: Record<Precision, IconName> = {
  coordinates: 'crosshairs-gps',
  confirmed_pin: 'map-marker-check-outline',
  house: 'home-outline',
  street: 'road-variant',
  postcode: 'map-marker-radius-outline',
  town: 'city-variant-outline',
};

type AddressSuggestionsProps = { matches: AddressMatches; onSelect(match: AddressMatch): void };

export function AddressSuggestions({ matches, onSelect }: AddressSuggestionsProps): ReactElement | null {
  const { t } = useTranslation(['editor', 'common']);
  const { items, isError, refetch } = matches;

  if (isError)
    return <Notice message={t('address.searchFailed')} actionLabel={t('common:actions.retry')} onPress={refetch} />;
  if (!items) return null;
  if (items.length === 0)
    return <Notice tone="neutral" icon="map-marker-question-outline" message={t('address.noMatch')} />;
  return (
    <ListCard>
      {items.slice(0, MAX_SUGGESTION_COUNT).map((match) => (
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
