import { useNavigation } from '@react-navigation/native';
import { useEffect, useMemo, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MapStopCard } from '../../components/driver/run/MapStopCard';
import { RunStopSheet } from '../../components/driver/run/RunStopSheet';
import { TaskGuard } from '../../components/driver/TaskGuard';
import { FocusedStatusBar, MapButton } from '../../components/shared';
import { isStopActive } from '../../domain/driverTasks';
import { useCurrentPosition } from '../../hooks/useCurrentPosition';
import type { AppScreenProps } from '../../navigation/types';
import { useDevice, type MapMarker, type MapViewHandle } from '../../services/device';
import type { DriverTask } from '../../store/api';
import { sizes, spacing } from '../../theme';

function TaskMap({ task }: { task: DriverTask }): ReactElement {
  const { t } = useTranslation(['driver', 'common']);
  const { MapView } = useDevice();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const position = useCurrentPosition();
  const mapRef = useRef<MapViewHandle>(null);
  const [selectedStopId, setSelectedStopId] = useState<string>();
  // Only the first height counts, so that the map does not move when another stop is selected.
  const [cardHeight, setCardHeight] = useState<number>();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  const { stops } = task;
  const selectedStop = stops.find(({ id }) => id === selectedStopId) ?? stops.find(isStopActive);
  const stopMarkers = useMemo(
    () =>
      stops.map(({ id, lat, lng, number, status, address }): MapMarker => ({
        kind: 'stop',
        id,
        lat,
        lng,
        number,
        status,
        isSelected: id === selectedStop?.id,
        accessibilityLabel: t('map.stopMarker', { number, address, status: t(`common:status.${status}`) }),
      })),
    [stops, selectedStop?.id, t],
  );
  // The map builds its cluster index for each new array.
  const markers = useMemo((): MapMarker[] => {
    if (!position) return stopMarkers;
    return [...stopMarkers, { ...position, kind: 'driver', id: 'driver', accessibilityLabel: t('map.ownMarker') }];
  }, [stopMarkers, position, t]);

  useEffect(() => mapRef.current?.fitToPoints(), [cardHeight]);

  return (
    <View style={styles.screen}>
      <FocusedStatusBar />
      <MapView
        ref={mapRef}
        accessibilityLabel={t('map.label', { ref: task.ref })}
        markers={markers}
        padding={{ top: insets.top + sizes.touchTarget, bottom: insets.bottom + spacing.lg + (cardHeight ?? 0) }}
        onMarkerPress={setSelectedStopId}
        style={StyleSheet.absoluteFill}
      />
      <View style={[styles.overlay, styles.buttons, { top: insets.top + spacing.sm }]}>
        <MapButton icon="arrow-left" label={t('common:actions.back')} onPress={navigation.goBack} />
        <MapButton icon="arrow-expand-all" label={t('map.fit')} onPress={() => mapRef.current?.fitToPoints()} />
      </View>
      <View
        onLayout={({ nativeEvent: { layout } }) => setCardHeight((height) => height ?? layout.height)}
        style={[styles.overlay, { bottom: insets.bottom + spacing.lg }]}
      >
        <MapStopCard
          task={task}
          stop={selectedStop}
          onOpen={() => setIsSheetOpen(true)}
          onUnderway={navigation.goBack}
        />
      </View>
      {isSheetOpen && selectedStop && (
        <RunStopSheet
          task={task}
          stop={selectedStop}
          onClose={() => setIsSheetOpen(false)}
          onUnderway={navigation.goBack}
        />
      )}
    </View>
  );
}

export function TaskMapScreen({ route }: AppScreenProps<'TaskMap'>): ReactElement {
  return <TaskGuard taskId={route.params.taskId}>{(task) => <TaskMap task={task} />}</TaskGuard>;
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  overlay: { position: 'absolute', start: spacing.lg, end: spacing.lg, pointerEvents: 'box-none' },
  buttons: { flexDirection: 'row', justifyContent: 'space-between' },
});
