import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { hasCoordinates } from '../../domain/distance';
import { useDevice, type StopMarker } from '../../services/device';
import { radii } from '../../theme';
import type { StopDraft } from './taskDraft';

type RoutePreviewProps = { stops: StopDraft[]; stopNumbers: Map<string, number> };

/** A still map of the stops, on which a pin in the wrong town stands out. */
export const RoutePreview = memo(function RoutePreview({ stops, stopNumbers }: RoutePreviewProps): ReactElement | null {
  const { t } = useTranslation(['editor', 'common']);
  const { MapView } = useDevice();
  const markers = stops.flatMap(({ key, status, content }): StopMarker[] => {
    const number = stopNumbers.get(key);
    if (!number || !hasCoordinates(content)) return [];
    const accessibilityLabel = t('common:stopNumber', { number });
    return [{ kind: 'stop', id: key, lat: content.lat, lng: content.lng, status, number, accessibilityLabel }];
  });

  if (markers.length < 2) return null;
  return (
    <MapView accessibilityLabel={t('stops.mapLabel')} markers={markers} isInteractive={false} style={styles.map} />
  );
});

const styles = StyleSheet.create({ map: { height: 200, borderRadius: radii.md } });
