import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useTaskTime } from '../../hooks/useTaskTime';
import type { Attempt, Stop, Task } from '../../store/api';
import { Icon, IconDisc, joinParts, ListRow, SectionTitle, Touchable } from '../shared';
import { AttemptView } from './AttemptView';

interface AttemptHistoryProps {
  /** Oldest first. */
  attempts: readonly Attempt[];
  stop: Stop;
  task: Task;
}

function PastAttempt({ attempt, stop, task }: { attempt: Attempt; stop: Stop; task: Task }): ReactElement {
  const { t } = useTranslation(['dispatcher', 'common']);
  const formatTime = useTaskTime(task.delivery_date);
  const [isExpanded, setIsExpanded] = useState(false);
  const isByOffice = attempt.office_reason !== null;
  const hasEvidence = isByOffice || attempt.arrived_at !== null || attempt.feedback_reports.length > 0;

  const row = (
    <ListRow
      leading={<IconDisc icon={isByOffice ? 'office-building-outline' : 'history'} />}
      title={joinParts(
        t(`attempt.outcome.${attempt.outcome ?? 'interrupted'}`),
        attempt.feedback && t(`common:feedbackCategory.${attempt.feedback.category}`),
      )}
      subtitle={joinParts(
        formatTime(attempt.ended_at ?? attempt.started_at),
        isByOffice ? t('common:recordedByOffice') : attempt.actor.display_name,
        attempt.is_corrected && t('attempt.corrected'),
        attempt.conflict_status === 'dismissed' && t('conflict.dismissed'),
      )}
      accessory={hasEvidence && <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} />}
    />
  );
  if (!hasEvidence) return row;
  return (
    <View>
      <Touchable aria-expanded={isExpanded} onPress={() => setIsExpanded(!isExpanded)}>
        {row}
      </Touchable>
      {isExpanded && <AttemptView attempt={attempt} stop={stop} task={task} />}
    </View>
  );
}

export function AttemptHistory({ attempts, stop, task }: AttemptHistoryProps): ReactElement | null {
  const { t } = useTranslation('dispatcher');
  if (attempts.length === 0) return null;
  return (
    <View>
      <SectionTitle title={t('attempt.history')} />
      {[...attempts].reverse().map((attempt) => (
        <PastAttempt key={attempt.id} attempt={attempt} stop={stop} task={task} />
      ))}
    </View>
  );
}
