import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { getChosenAddress, isApproximateMatch, type AreaPrecision, type StopLocation } from '../../domain/addressMatch';
import { hasCoordinates } from '../../domain/distance';
import type { MapPoint, MapViewHandle } from '../../services/device';
import type { AddressMatch } from '../../store/api';
import { Button, Notice, Tag, TextField } from '../shared';
import { AddressSuggestions } from './AddressSuggestions';
import { PinMap } from './PinMap';
import { useAddressMatches } from './useAddressMatches';

const MAX_ADDRESS_LENGTH = 500;

type AddressFieldProps = {
  value: StopLocation;
  onChange(location: StopLocation): void;
  /** Where the map starts when the address has no match, such as the previous stop. */
  fallbackCenter?: MapPoint;
  error?: string;
};

/** A pin that the map shows, but that is not part of the value until the dispatcher confirms it. */
type ProposedPin = MapPoint & { isApproximate: boolean; reason: AreaPrecision | 'edited' };

/** The address text with its suggestions, and the map on which its pin is confirmed. */
export function AddressField({ value, onChange, fallbackCenter, error }: AddressFieldProps): ReactElement {
  const { t } = useTranslation('editor');
  const mapRef = useRef<MapViewHandle>(null);
  const [proposedPin, setProposedPin] = useState<ProposedPin | null>(null);
  const [deliveryCount, setDeliveryCount] = useState(0);
  const confirmedPoint = hasCoordinates(value) ? { lat: value.lat, lng: value.lng } : null;
  const isSearching = !confirmedPoint && (!proposedPin || proposedPin.reason === 'edited');
  const matches = useAddressMatches(value.address, { skip: !isSearching });

  function editAddress(address: string): void {
    // The old pin may no longer fit the text, but after a small correction one tap keeps it.
    if (confirmedPoint)
      setProposedPin({ ...confirmedPoint, isApproximate: value.pin_is_approximate, reason: 'edited' });
    else if (proposedPin) setProposedPin({ ...proposedPin, reason: 'edited' });
    setDeliveryCount(0);
    onChange({ address, lat: null, lng: null, pin_is_approximate: false });
  }

  function confirmPin({ lat, lng }: MapPoint, isApproximate: boolean, address = value.address): void {
    setProposedPin(null);
    onChange({ address, lat, lng, pin_is_approximate: isApproximate });
  }

  function chooseMatch(match: AddressMatch): void {
    Keyboard.dismiss();
    mapRef.current?.fitToPoints([match]);
    setDeliveryCount(match.delivery_count);
    if (isApproximateMatch(match))
      setProposedPin({ lat: match.lat, lng: match.lng, isApproximate: true, reason: match.precision });
    else confirmPin(match, false, getChosenAddress(value.address, match));
  }

  function renderStatusTag(): ReactElement | null {
    if (!confirmedPoint) return null;
    if (value.pin_is_approximate)
      return <Tag tone="warning" icon="map-marker-radius-outline" label={t('pin.approximate')} />;
    return (
      <Tag
        tone="success"
        icon="check"
        label={deliveryCount > 0 ? t('pin.deliveredHere', { count: deliveryCount }) : t('pin.confirmed')}
      />
    );
  }

  return (
    <>
      <TextField
        label={t('address.label')}
        placeholder={t('address.placeholder')}
        value={value.address}
        onChangeText={editAddress}
        onSubmitEditing={() => matches.exactMatch && chooseMatch(matches.exactMatch)}
        error={error}
        autoComplete="off"
        autoCorrect={false}
        maxLength={MAX_ADDRESS_LENGTH}
      />
      {isSearching && <AddressSuggestions matches={matches} onSelect={chooseMatch} />}
      {value.address.trim() !== '' && (
        <PinMap
          ref={mapRef}
          point={confirmedPoint ?? proposedPin}
          fallbackCenter={matches.items?.[0] ?? fallbackCenter}
          statusTag={renderStatusTag()}
          onPlace={(point) => {
            setDeliveryCount(0);
            confirmPin(point, false);
          }}
        />
      )}
      {!confirmedPoint && proposedPin && value.address.trim() !== '' && (
        <>
          <Notice icon="map-marker-question-outline" message={t(`pin.check.${proposedPin.reason}`)} />
          <Button
            variant="tonal"
            icon="map-marker-check-outline"
            label={t('pin.confirm')}
            onPress={() => confirmPin(proposedPin, proposedPin.isApproximate)}
          />
        </>
      )}
    </>
  );
}
