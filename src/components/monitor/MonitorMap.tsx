import { useMemo, type ReactElement, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { isSilent, isStopCounted } from '../../domain/officeRules';
import { useNow } from '../../hooks/useNow';
import { useDevice, type MapMarker, type MapViewHandle, type MapViewProps } from '../../services/device';
import type { Position, Task } from '../../store/api';

const DRIVER_MARKER_ID = 'driver';

interface MonitorMapProps {
  ref: Ref<MapViewHandle>;
  task: Task;
  position: Position | null;
  padding: MapViewProps['padding'];
  onOpenStop: (stopId: string) => void;
}

export function MonitorMap({ ref, task, position, padding, onOpenStop }: MonitorMapProps): ReactElement {
  const { t } = useTranslation(['dispatcher', 'common']);
  const { MapView } = useDevice();
  const now = useNow();
  const isStale = position !== null && isSilent(position.at, now);
  const driverName = task.driver?.display_name;

  const stopMarkers = useMemo(
    () =>
      task.stops.filter(isStopCounted).flatMap(({ id, lat, lng, number, status }): MapMarker[] => {
        const accessibilityLabel = `${t('common:stopNumber', { number })}, ${t(`common:status.${status}`)}`;
        return lat === null || lng === null ? [] : [{ kind: 'stop', id, lat, lng, number, status, accessibilityLabel }];
      }),
    [task.stops, t],
  );
  const markers = useMemo((): MapMarker[] => {
    if (!position) return stopMarkers;
    const accessibilityLabel = t('driver.position', { name: driverName });
    const { lat, lng } = position;
    return [...stopMarkers, { kind: 'driver', id: DRIVER_MARKER_ID, lat, lng, isStale, accessibilityLabel }];
  }, [stopMarkers, position, isStale, driverName, t]);

  return (
    <MapView
      ref={ref}
      accessibilityLabel={t('monitor.map')}
      markers={markers}
      padding={padding}
      onMarkerPress={(markerId) => {
        if (markerId !== DRIVER_MARKER_ID) onOpenStop(markerId);
      }}
      style={StyleSheet.absoluteFill}
    />
  );
}
