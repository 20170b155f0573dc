import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated, { ZoomIn } from 'react-native-reanimated';

import { isStopFinished } from '../../../domain/driverTasks';
import { dayjs, useFormatters } from '../../../i18n';
import type { DriverTask } from '../../../store/api';
import { spacing } from '../../../theme';
import { Card, IconDisc, Notice, StatTile, StatTileRow, Text } from '../../shared';
import { joinParts } from '../joinParts';
import { getDisplayStatus, getUndeliveredCodes, STOP_OUTCOMES } from '../stopQueries';
import { StopList } from './StopList';
import { StopSheet } from './StopSheet';

const MAX_LISTED_CODE_COUNT = 12;

function CompletionCard({ task }: { task: DriverTask }): ReactElement {
  const { t } = useTranslation(['driver', 'common']);
  const { formatTime, formatDuration } = useFormatters();
  const { started_at: start, completed_at: end } = task;

  return (
    <Card style={styles.card}>
      <Animated.View entering={ZoomIn}>
        <IconDisc icon="check-all" tone="success" size={72} />
      </Animated.View>
      <Text role="heading" variant="headline" centered>
        {t('summary.title')}
      </Text>
      {start && end && (
        <Text color="textSecondary" centered>
          {joinParts(
            t('common:time.window', { start: formatTime(start), end: formatTime(end) }),
            formatDuration(dayjs(end).diff(start, 'second')),
          )}
        </Text>
      )}
    </Card>
  );
}

interface TaskSummaryProps {
  task: DriverTask;
  isRefreshing: boolean;
  onRefresh: () => void;
}

/** A completed task: its outcome counts, what stayed in the van, and each stop's proof. */
export function TaskSummary({ task, isRefreshing, onRefresh }: TaskSummaryProps): ReactElement {
  const { t } = useTranslation(['driver', 'common']);
  const { formatNumber } = useFormatters();
  const [openStopId, setOpenStopId] = useState<string>();
  const openStop = task.stops.find((stop) => stop.id === openStopId);
  const statuses = task.stops.map(getDisplayStatus);
  const undeliveredCodes = task.stops.flatMap(getUndeliveredCodes);

  const header = (
    <>
      <CompletionCard task={task} />
      <StatTileRow>
        {STOP_OUTCOMES.map((outcome) => (
          <StatTile
            key={outcome}
            label={t(`common:status.${outcome}`)}
            value={formatNumber(statuses.filter((status) => status === outcome).length)}
          />
        ))}
      </StatTileRow>
      {undeliveredCodes.length > 0 && (
        <Notice
          icon="package-variant-closed"
          title={t('summary.undelivered', { count: undeliveredCodes.length })}
          message={
            undeliveredCodes.length > MAX_LISTED_CODE_COUNT ? t('summary.seeStops') : undeliveredCodes.join(', ')
          }
        />
      )}
    </>
  );

  return (
    <>
      <StopList
        header={header}
        finishedStops={task.stops.filter(isStopFinished)}
        isRefreshing={isRefreshing}
        onRefresh={onRefresh}
        onStopPress={setOpenStopId}
      />
      {openStop && <StopSheet stop={openStop} onClose={() => setOpenStopId(undefined)} />}
    </>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', paddingVertical: spacing.xl },
});
