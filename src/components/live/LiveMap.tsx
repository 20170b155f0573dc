import { useMemo, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { isSilent } from '../../domain/officeRules';
import { useNow } from '../../hooks/useNow';
import { useDevice, type MapMarker, type MapViewHandle } from '../../services/device';
import type { LiveTask } from '../../store/api';
import { sizes, spacing } from '../../theme';
import { SheetList } from '../monitor/SheetList';
import { MapButton, MapSheet, OfflineNotice } from '../shared';
import { LiveDriverRow } from './LiveDriverRow';

const SNAP_POINTS = ['12%', '45%', '100%'];
/** The part of the window that the sheet covers at its middle snap point. */
const SHEET_HEIGHT_RATIO = 0.35;

interface LiveMapProps {
  tasks: LiveTask[];
  /** Shown above the drivers. */
  notice: ReactElement | null;
  onOpenTask: (taskId: string) => void;
}

export function LiveMap({ tasks, notice, onOpenTask }: LiveMapProps): ReactElement {
  const { t } = useTranslation('dispatcher');
  const { MapView } = useDevice();
  const { height } = useWindowDimensions();
  const mapRef = useRef<MapViewHandle>(null);
  const now = useNow();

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
        padding={{ top: sizes.touchTarget, bottom: height * SHEET_HEIGHT_RATIO }}
        onMarkerPress={onOpenTask}
        style={StyleSheet.absoluteFill}
      />
      <MapButton
        icon="arrow-expand-all"
        label={t('map.showAll')}
        onPress={() => mapRef.current?.fitToPoints()}
        style={styles.fitButton}
      />
      <MapSheet snapPoints={SNAP_POINTS}>
        <SheetList
          divided
          data={tasks}
          keyExtractor={(task) => task.id}
          ListHeaderComponent={notice ?? <OfflineNotice />}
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

const styles = StyleSheet.create({ fitButton: { position: 'absolute', top: spacing.sm, end: spacing.lg } });
