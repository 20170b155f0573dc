import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActiveStopGuard, type ActiveStopProps } from '../../components/driver/ActiveStopGuard';
import { DriverScreenHeader } from '../../components/driver/DriverScreenHeader';
import { Fact } from '../../components/driver/Fact';
import { InterruptedStopScreen } from '../../components/driver/InterruptedStopScreen';
import { StopTravelFacts } from '../../components/driver/run/StopTravelFacts';
import { ArrivalStep } from '../../components/driver/stop/ArrivalStep';
import { ArriveButton } from '../../components/driver/stop/ArriveButton';
import { CompleteBar } from '../../components/driver/stop/CompleteBar';
import { FeedbackStep } from '../../components/driver/stop/FeedbackStep';
import { PackagesStep } from '../../components/driver/stop/PackagesStep';
import { ReceiptStep } from '../../components/driver/stop/ReceiptStep';
import { StopHeading } from '../../components/driver/StopHeading';
import { StopNotices } from '../../components/driver/StopNotices';
import { useStopLinks } from '../../components/driver/useStopLinks';
import { ActionBar, Button, Card, HeaderButton, ListCard, Screen } from '../../components/shared';
import type { AppScreenProps } from '../../navigation/types';

function StopExecution({ task, stop, endAttempt }: ActiveStopProps): ReactElement {
  const { t } = useTranslation(['driver', 'common']);
  const navigation = useNavigation();
  const { openMaps, callContact } = useStopLinks(stop);
  const params = { taskId: task.id, stopId: stop.id };

  const arriveBar = (
    <ActionBar hint={stop.attempt?.feedback ? t('complete.arriveFirst') : undefined}>
      <Button label={t('stop.openInMaps')} icon="directions" variant="outlined" onPress={openMaps} />
      <ArriveButton stop={stop} />
    </ActionBar>
  );

  return (
    <Screen
      header={
        <DriverScreenHeader
          title={t('common:stopNumber', { number: stop.number })}
          subtitle={task.ref}
          actions={callContact && <HeaderButton icon="phone-outline" label={t('stop.call')} onPress={callContact} />}
        />
      }
      footer={stop.status === 'underway' ? arriveBar : <CompleteBar task={task} stop={stop} endAttempt={endAttempt} />}
    >
      <Card>
        <StopHeading stop={stop} />
        {stop.order_reference ? <Fact icon="pound" text={stop.order_reference} /> : null}
        <StopTravelFacts stop={stop} />
        <StopNotices stop={stop} />
      </Card>
      <ListCard>
        <ArrivalStep stop={stop} />
        <PackagesStep stop={stop} onScan={() => navigation.navigate('ScanPackages', params)} />
        <ReceiptStep stop={stop} onCollect={(mode) => navigation.navigate('Receipt', { ...params, mode })} />
      </ListCard>
      <FeedbackStep stop={stop} onReport={() => navigation.navigate('ReportIssue', params)} />
    </Screen>
  );
}

export function StopExecutionScreen({ route }: AppScreenProps<'StopExecution'>): ReactElement {
  return (
    <ActiveStopGuard {...route.params}>
      {(props) => (props.isInterrupted ? <InterruptedStopScreen {...props} /> : <StopExecution {...props} />)}
    </ActiveStopGuard>
  );
}
