import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { TaskStop } from '../../domain/driverTasks';
import { ActionBar, Card, ListCard, Notice, Screen } from '../shared';
import { ClosedStopScreen } from './ClosedStopScreen';
import { DriverScreenHeader } from './DriverScreenHeader';
import { LeaveStopButton } from './LeaveStopButton';
import { FeedbackSummary } from './stop/FeedbackSummary';
import { ReceiptStep } from './stop/ReceiptStep';
import { StopHeading } from './StopHeading';
import { useStopChangeText } from './useStopChangeText';

/** A stop that the office ended during the visit. The goods may have changed hands, so it still takes a receipt. */
export function InterruptedStopScreen({ task, stop }: TaskStop): ReactElement {
  const { t } = useTranslation(['driver', 'common']);
  const navigation = useNavigation();
  const changeText = useStopChangeText(task.id, stop.id);
  const feedback = stop.attempt?.feedback;
  const hasProof = Boolean(stop.attempt?.receipt ?? feedback);
  const isArrived = stop.status === 'arrived';

  if (!isArrived && !hasProof) return <ClosedStopScreen task={task} stopId={stop.id} />;
  return (
    <Screen
      header={<DriverScreenHeader title={t('common:stopNumber', { number: stop.number })} subtitle={task.ref} />}
      footer={
        <ActionBar>
          <LeaveStopButton taskId={task.id} />
        </ActionBar>
      }
    >
      <Notice title={changeText} message={t(hasProof ? 'interrupted.proofSaved' : 'interrupted.noProof')} />
      <Card>
        <StopHeading stop={stop} />
      </Card>
      {isArrived && (
        <ListCard>
          <ReceiptStep
            stop={stop}
            onCollect={(mode) => navigation.navigate('Receipt', { taskId: task.id, stopId: stop.id, mode })}
          />
        </ListCard>
      )}
      {feedback && (
        <ListCard>
          <FeedbackSummary feedback={feedback} />
        </ListCard>
      )}
    </Screen>
  );
}
