import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Divider } from 'react-native-paper';

import { useTaskTime } from '../../hooks/useTaskTime';
import type { StopDetail, StopWithTask, Task } from '../../store/api';
import { Notice } from '../shared';
import { AttemptHistory } from './AttemptHistory';
import { AttemptView } from './AttemptView';
import { ConflictActions } from './ConflictActions';
import { getConflictCauseKey } from './conflictCause';
import { LinkedStops } from './LinkedStops';
import { PackageList } from './PackageList';
import { RecordOutcomeButton } from './RecordOutcomeButton';
import { StopActions } from './StopActions';
import { StopFacts } from './StopFacts';
import { StopProgressNotice } from './StopProgressNotice';

interface StopDetailContentProps {
  detail: StopDetail;
  task: Task;
  onOpenLinkedStop: (stop: StopWithTask) => void;
}

export function StopDetailContent({ detail, task, onOpenLinkedStop }: StopDetailContentProps): ReactElement {
  const { t } = useTranslation('dispatcher');
  const formatTime = useTaskTime(task.delivery_date);
  const { stop, attempts } = detail;
  const conflicts = attempts.filter((attempt) => attempt.conflict_status === 'open');
  const settledAttempts = attempts.filter((attempt) => attempt.conflict_status !== 'open');
  const currentAttempt = settledAttempts.find((attempt) => attempt.id === detail.current_attempt_id);
  const isPackageListShown = [currentAttempt, ...conflicts].some((attempt) => attempt?.arrived_at);

  return (
    <>
      {conflicts.map((attempt) => (
        <Fragment key={attempt.id}>
          <Notice
            tone="danger"
            icon="sync-alert"
            title={t('conflict.title')}
            message={t(getConflictCauseKey(attempt.refusal_code), { name: attempt.actor.display_name })}
          />
          <AttemptView attempt={attempt} stop={stop} task={task} />
          <ConflictActions attempt={attempt} stop={stop} />
          <Divider />
        </Fragment>
      ))}
      <StopProgressNotice stop={stop} />
      {currentAttempt && <AttemptView attempt={currentAttempt} stop={stop} task={task} />}
      {!isPackageListShown && (
        <PackageList expectedCodes={stop.expected_codes} taskStops={task.stops} formatTime={formatTime} />
      )}
      <StopActions stop={stop} />
      <AttemptHistory
        attempts={settledAttempts.filter((attempt) => attempt !== currentAttempt)}
        stop={stop}
        task={task}
      />
      <LinkedStops stops={detail.linked_stops} shownStopId={stop.id} onOpenStop={onOpenLinkedStop} />
      <StopFacts stop={stop} />
      <RecordOutcomeButton stop={stop} />
    </>
  );
}
