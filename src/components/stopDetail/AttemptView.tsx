import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useTaskTime } from '../../hooks/useTaskTime';
import { dayjs, useFormatters } from '../../i18n';
import type { Attempt, Stop, Task } from '../../store/api';
import { spacing } from '../../theme';
import { joinParts, Notice, StatTile, StatTileRow } from '../shared';
import { ArrivalNotices } from './ArrivalNotices';
import { FeedbackCard } from './FeedbackCard';
import { PackageList } from './PackageList';
import { ReceiptCard } from './ReceiptCard';

interface AttemptViewProps {
  attempt: Attempt;
  stop: Stop;
  task: Task;
}

/** Counts between whole minutes, so that the result agrees with the two times shown beside it. */
function getSecondsOnSite(arrivedAt: string, endedAt: string): number {
  return dayjs(endedAt).startOf('minute').diff(dayjs(arrivedAt).startOf('minute'), 'second');
}

/** Everything that one visit, or one outcome recorded by the office, left as evidence. */
export function AttemptView({ attempt, stop, task }: AttemptViewProps): ReactElement {
  const { t } = useTranslation(['dispatcher', 'common']);
  const { formatDuration } = useFormatters();
  const formatTime = useTaskTime(task.delivery_date);
  const { arrived_at: arrivedAt, ended_at: endedAt } = attempt;

  return (
    <View style={styles.attempt}>
      {attempt.office_reason !== null && (
        <Notice
          tone="primary"
          icon="office-building-outline"
          title={t('common:recordedByOffice')}
          message={joinParts(
            t('quote', { text: attempt.office_reason }),
            attempt.actor.display_name,
            formatTime(attempt.started_at),
          )}
        />
      )}
      {[...attempt.receipts].reverse().map((receipt) => (
        <ReceiptCard
          key={receipt.id}
          receipt={receipt}
          isCurrent={receipt.id === attempt.receipt?.id}
          formatTime={formatTime}
        />
      ))}
      {[...attempt.feedback_reports].reverse().map((feedback) => (
        <FeedbackCard
          key={feedback.id}
          feedback={feedback}
          isCurrent={feedback.id === attempt.feedback?.id}
          formatTime={formatTime}
        />
      ))}
      {arrivedAt && (
        <>
          <StatTileRow>
            <StatTile label={t('attempt.arrived')} value={formatTime(arrivedAt)} />
            {endedAt && <StatTile label={t('attempt.ended')} value={formatTime(endedAt)} />}
            {endedAt && (
              <StatTile label={t('attempt.onSite')} value={formatDuration(getSecondsOnSite(arrivedAt, endedAt))} />
            )}
          </StatTileRow>
          <ArrivalNotices attempt={attempt} stop={stop} />
          <PackageList
            expectedCodes={stop.expected_codes}
            scans={attempt.scans}
            taskStops={task.stops}
            formatTime={formatTime}
          />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ attempt: { gap: spacing.md } });
