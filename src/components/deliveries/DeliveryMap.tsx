import { useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { getDeliveryEta } from '../../domain/deliveries';
import { useNow } from '../../hooks/useNow';
import { useDevice, type MapMarker, type MapViewHandle, type MapViewProps } from '../../services/device';
import type { Delivery } from '../../store/api';

interface DeliveryMapProps {
  delivery: Delivery;
  padding: MapViewProps['padding'];
}

/** The address, and the driver while they are heading to it. */
export function DeliveryMap({ delivery, padding }: DeliveryMapProps): ReactElement {
  const { t } = useTranslation('customer');
  const { MapView } = useDevice();
  const now = useNow();
  const mapRef = useRef<MapViewHandle>(null);
  const { lat, lng, address, position } = delivery;

  // Each new position is framed with the address, since a detour would take the driver out of view.
  useEffect(() => mapRef.current?.fitToPoints(), [position?.lat, position?.lng, lat, lng, padding?.bottom]);

  const markers: MapMarker[] = [{ kind: 'destination', id: 'destination', lat, lng, accessibilityLabel: address }];
  if (position) {
    markers.push({
      kind: 'driver',
      id: 'driver',
      lat: position.lat,
      lng: position.lng,
      accessibilityLabel: t('detail.driverPosition'),
      isStale: getDeliveryEta(delivery, now)?.kind === 'stale',
    });
  }
  return (
    <MapView
      ref={mapRef}
      accessibilityLabel={t('detail.map')}
      markers={markers}
      padding={padding}
      style={StyleSheet.absoluteFill}
    />
  );
}
