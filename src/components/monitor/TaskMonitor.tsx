import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { isSilent, isStopCounted } from '../../domain/officeRules';
import { useNow } from '../../hooks/useNow';
import type { MapViewHandle } from '../../services/device';
import { useGetTaskPositionQuery, type Task } from '../../store/api';
import { spacing } from '../../theme';
import { useProofPdf } from '../proof/useProofPdf';
import { FocusedStatusBar, MapButton, MapSheet, SegmentedControl } from '../shared';
import { ReassignSheet } from '../tasks/ReassignSheet';
import { MonitorMap } from './MonitorMap';
import { MonitorNotices } from './MonitorNotices';
import { MonitorStopList } from './MonitorStopList';
import { MonitorSummary } from './MonitorSummary';
import { MonitorTimeline } from './MonitorTimeline';
import { TaskMenu } from './TaskMenu';
import { useTaskCancellation } from './useTaskCancellation';

interface TaskMonitorProps {
  task: Task;
  onOpenStop: (stopId: string) => void;
}

export function TaskMonitor({ task, onOpenStop }: TaskMonitorProps): ReactElement {
  const { t } = useTranslation(['dispatcher', 'common']);
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const now = useNow();
  const mapRef = useRef<MapViewHandle>(null);
  const [tab, setTab] = useState<'stops' | 'timeline'>('stops');
  const [openSheet, setOpenSheet] = useState<'menu' | 'reassign' | null>(null);
  const { requestCancellation, isCancelling } = useTaskCancellation(task);
  const { shareProof, isPreparing } = useProofPdf({ taskId: task.id, reference: task.ref });
  const { currentData } = useGetTaskPositionQuery({ taskId: task.id }, { skip: task.status !== 'in_progress' });
  const position = currentData?.position ?? null;
  const hasPosition = position !== null;

  // The position loads after the map has framed the stops, and can lie outside that frame.
  useEffect(() => {
    if (hasPosition) mapRef.current?.fitToPoints();
  }, [hasPosition]);

  const closeSheet = () => setOpenSheet(null);
  const startReassignment = () => setOpenSheet('reassign');
  const TabList = tab === 'stops' ? MonitorStopList : MonitorTimeline;

  return (
    <View style={styles.fill}>
      <FocusedStatusBar />
      <MonitorMap
        ref={mapRef}
        task={task}
        position={position}
        isStale={hasPosition && isSilent(position.at, now)}
        onOpenStop={onOpenStop}
      />
      <View style={[styles.buttons, { top: insets.top + spacing.sm }]}>
        <MapButton icon="arrow-left" label={t('common:actions.back')} onPress={navigation.goBack} style={styles.back} />
        <MapButton icon="arrow-expand-all" label={t('map.showAll')} onPress={() => mapRef.current?.fitToPoints()} />
        <MapButton icon="dots-vertical" label={t('common:actions.more')} onPress={() => setOpenSheet('menu')} />
      </View>
      <MapSheet
        header={
          <>
            <MonitorSummary task={task} position={position} isBusy={isCancelling || isPreparing} />
            <SegmentedControl
              accessibilityLabel={t('monitor.view')}
              options={[
                { value: 'stops', label: t('monitor.stops', { stopCount: task.stops.filter(isStopCounted).length }) },
                { value: 'timeline', label: t('monitor.timeline') },
              ]}
              value={tab}
              onChange={setTab}
            />
          </>
        }
      >
        <TabList
          task={task}
          header={
            <MonitorNotices task={task} position={position} onReassign={startReassignment} onOpenStop={onOpenStop} />
          }
          onOpenStop={onOpenStop}
        />
      </MapSheet>
      <TaskMenu
        task={task}
        visible={openSheet === 'menu'}
        onClose={closeSheet}
        onReassign={startReassignment}
        onShareProof={shareProof}
        onCancel={requestCancellation}
      />
      {openSheet === 'reassign' && <ReassignSheet task={task} onClose={closeSheet} />}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  buttons: {
    position: 'absolute',
    start: spacing.lg,
    end: spacing.lg,
    flexDirection: 'row',
    gap: spacing.sm,
    pointerEvents: 'box-none',
  },
  back: { marginEnd: 'auto' },
});
