import { useMemo, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { isSilent } from '../../domain/officeRules';
import { useNow } from '../../hooks/useNow';
import { useDevice, type MapMarker, type MapViewHandle } from '../../services/device';
import type { LiveTask } from '../../store/api';
import { shadows, sizes, spacing } from '../../theme';
import { SheetList } from '../monitor/SheetList';
import { MapButton, MapSheet, OfflineNotice } from '../shared';
import { LiveDriverRow } from './LiveDriverRow';

/** The part of the window that the sheet covers at most when the map opens. */
const MAX_SHEET_HEIGHT_RATIO = 0.38;
const SHEET_PADDING = 44;
const ROW_HEIGHT = 112;

interface LiveMapProps {
  tasks: LiveTask[];
  /** Shown over the map. */
  notice: ReactElement | null;
  onOpenTask: (taskId: string) => void;
}

export function LiveMap({ tasks, notice, onOpenTask }: LiveMapProps): ReactElement {
  const { t } = useTranslation('dispatcher');
  const { MapView } = useDevice();
  const { height, fontScale } = useWindowDimensions();
  const mapRef = useRef<MapViewHandle>(null);
  const now = useNow();
  const sheetHeight = Math.min(SHEET_PADDING + tasks.length * ROW_HEIGHT * fontScale, height * MAX_SHEET_HEIGHT_RATIO);
  const snapPoints = useMemo(() => ['12%', sheetHeight, '100%'], [sheetHeight]);

  const markers = useMemo(
    () =>
      tasks.flatMap(({ id, driver, position }): MapMarker[] => {
        if (!position || !driver) return [];
        const { lat, lng, at } = position;
        const name = driver.display_name;
        const accessibilityLabel = t('driver.position', { name });
        return [
          { kind: 'driver', id, lat, lng, label: name.split(' ')[0], isStale: isSilent(at, now), accessibilityLabel },
        ];
      }),
    [tasks, now, t],
  );

  return (
    <>
      <MapView
        ref={mapRef}
        accessibilityLabel={t('live.map')}
        markers={markers}
        padding={{ top: sizes.touchTarget, bottom: sheetHeight }}
        onMarkerPress={onOpenTask}
        style={StyleSheet.absoluteFill}
      />
      <View style={styles.overlay}>
        <View style={styles.notice}>{notice ?? <OfflineNotice style={styles.offline} />}</View>
        <MapButton icon="arrow-expand-all" label={t('map.showAll')} onPress={() => mapRef.current?.fitToPoints()} />
      </View>
      <MapSheet snapPoints={snapPoints}>
        <SheetList
          divided
          data={tasks}
          keyExtractor={(task) => task.id}
          renderItem={({ item: task }) => (
            <LiveDriverRow
              task={task}
              onOpen={() => onOpenTask(task.id)}
              onLocate={() => task.position && mapRef.current?.fitToPoints([task.position])}
            />
          )}
        />
      </MapSheet>
    </>
  );
}

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    top: spacing.sm,
    start: spacing.lg,
    end: spacing.lg,
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.sm,
    pointerEvents: 'box-none',
  },
  offline: { boxShadow: shadows.floating },
  notice: { flex: 1, pointerEvents: 'box-none' },
});
