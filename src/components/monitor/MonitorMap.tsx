import { memo, useMemo, type ReactElement, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { isStopCounted } from '../../domain/officeRules';
import { useDevice, type MapMarker, type MapViewHandle } from '../../services/device';
import type { Position, Task } from '../../store/api';
import { sizes } from '../../theme';

const DRIVER_MARKER_ID = 'driver';
/** The part of the window that the sheet covers when the monitor opens. */
export const SHEET_HEIGHT_RATIO = 0.53;

interface MonitorMapProps {
  ref: Ref<MapViewHandle>;
  task: Task;
  position: Position | null;
  isStale: boolean;
  onOpenStop: (stopId: string) => void;
}

/** Memoised, because a render visits up to 500 markers. */
export const MonitorMap = memo(function MonitorMap({
  ref,
  task,
  position,
  isStale,
  onOpenStop,
}: MonitorMapProps): ReactElement {
  const { t } = useTranslation(['dispatcher', 'common']);
  const { MapView } = useDevice();
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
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
      padding={{ top: insets.top + sizes.touchTarget, bottom: height * SHEET_HEIGHT_RATIO }}
      onMarkerPress={(markerId) => {
        if (markerId !== DRIVER_MARKER_ID) onOpenStop(markerId);
      }}
      style={StyleSheet.absoluteFill}
    />
  );
});
