import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { isStopFinished } from '../../../domain/driverTasks';
import type { DriverStop, DriverTask } from '../../../store/api';
import { shadows, spacing } from '../../../theme';
import { Button, Card, IconDisc, ListRow } from '../../shared';
import { useStopLinks } from '../useStopLinks';
import { FinishedStopRow } from './FinishedStopRow';
import { GoToStopButton } from './GoToStopButton';
import { UnfinishedStopRow } from './UnfinishedStopRow';
import { useStartBlocker } from './useStartBlocker';

interface MapStopCardProps {
  task: DriverTask;
  /** Undefined while no marker is selected. */
  stop: DriverStop | undefined;
  onOpen: () => void;
  onUnderway: () => void;
}

function SelectedStop({ task, stop, onOpen, onUnderway }: MapStopCardProps & { stop: DriverStop }): ReactElement {
  const { t } = useTranslation('driver');
  const { openMaps } = useStopLinks(stop);
  const blocker = useStartBlocker(task);

  if (isStopFinished(stop)) return <FinishedStopRow stop={stop} onPress={onOpen} />;
  return (
    <>
      <UnfinishedStopRow stop={stop} canGo={false} onPress={onOpen} />
      {blocker ? (
        <Button
          label={t('stop.openInMaps')}
          icon="directions"
          variant="tonal"
          onPress={openMaps}
          style={styles.button}
        />
      ) : (
        <GoToStopButton stop={stop} onUnderway={onUnderway} style={styles.button} />
      )}
    </>
  );
}

/** Floats over the map and shows the selected stop. */
export function MapStopCard({ stop, ...props }: MapStopCardProps): ReactElement {
  const { t } = useTranslation('driver');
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

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: spacing.xs, boxShadow: shadows.floating },
  button: { marginBottom: spacing.md },
});
