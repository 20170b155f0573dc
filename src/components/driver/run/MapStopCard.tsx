import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import { isStopActive, isStopFinished } from '../../../domain/driverTasks';
import type { DriverStop, DriverTask } from '../../../store/api';
import { createThemedStyles, shadows, spacing } from '../../../theme';
import { Button, Card, IconDisc, ListRow } from '../../shared';
import { useStopLinks } from '../useStopLinks';
import { ActiveStopButtons } from './ActiveStopButtons';
import { FinishedStopRow } from './FinishedStopRow';
import { GoToStopButton } from './GoToStopButton';
import { UnfinishedStopRow } from './UnfinishedStopRow';
import { useStartBlocker } from './useStartBlocker';

/** A long address in large text scrolls, so that it does not cover the map. */
const MAX_ROW_SHARE_OF_WINDOW = 0.3;

interface MapStopCardProps {
  task: DriverTask;
  /** Undefined while no marker is selected. */
  stop: DriverStop | undefined;
  onOpen: () => void;
  onUnderway: () => void;
}

function StopButtons({ task, stop, onUnderway }: MapStopCardProps & { stop: DriverStop }): ReactElement {
  const { t } = useTranslation('driver');
  const { openMaps } = useStopLinks(stop);
  const blocker = useStartBlocker(task);

  if (isStopActive(stop)) return <ActiveStopButtons taskId={task.id} stop={stop} />;
  if (blocker) return <Button label={t('stop.openInMaps')} icon="directions" variant="tonal" onPress={openMaps} />;
  return <GoToStopButton stop={stop} onUnderway={onUnderway} />;
}

function SelectedStop(props: MapStopCardProps & { stop: DriverStop }): ReactElement {
  const styles = useStyles();
  const maxHeight = useWindowDimensions().height * MAX_ROW_SHARE_OF_WINDOW;
  const { stop, onOpen } = props;

  if (isStopFinished(stop)) return <FinishedStopRow stop={stop} onPress={onOpen} />;
  return (
    <View style={styles.unfinished}>
      <ScrollView style={{ maxHeight }}>
        <UnfinishedStopRow stop={stop} canGo={false} onPress={onOpen} />
      </ScrollView>
      <StopButtons {...props} />
    </View>
  );
}

/** Floats over the map and shows the selected stop. */
export function MapStopCard({ stop, ...props }: MapStopCardProps): ReactElement {
  const { t } = useTranslation('driver');
  const styles = useStyles();
  return (
    <Card style={styles.card}>
      {stop ? (
        <SelectedStop {...props} stop={stop} />
      ) : (
        <ListRow
          title={props.task.ref}
          subtitle={t('map.hint')}
          leading={<IconDisc icon="gesture-tap" tone="primary" />}
        />
      )}
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    gap: 0,
    paddingVertical: spacing.xs,
    borderWidth: 1,
    borderColor: colors.floatingBorder,
    boxShadow: shadows.floating,
  },
  unfinished: { paddingBottom: spacing.md },
}));
