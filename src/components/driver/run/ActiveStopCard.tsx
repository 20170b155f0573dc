import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useDriverActions } from '../../../hooks/useDriverActions';
import type { DriverStop } from '../../../store/api';
import { spacing } from '../../../theme';
import { Button, ButtonRow } from '../../shared';
import { ArriveButton } from '../stop/ArriveButton';
import { usePendingAction } from '../usePendingAction';
import { useStopLinks } from '../useStopLinks';
import { StopCard } from './StopCard';

interface ActiveStopCardProps {
  taskId: string;
  stop: DriverStop;
}

export function ActiveStopCard({ taskId, stop }: ActiveStopCardProps): ReactElement {
  const { t } = useTranslation('driver');
  const navigation = useNavigation();
  const { releaseStop } = useDriverActions();
  const { openMaps, callContact } = useStopLinks(stop);
  const release = usePendingAction(() => releaseStop(stop.id));
  const canRelease = !stop.attempt?.receipt;

  function openStop(): void {
    navigation.navigate('StopExecution', { taskId, stopId: stop.id });
  }

  return (
    <StopCard stop={stop} onOpen={openStop}>
      {stop.status === 'underway' ? (
        <ButtonRow>
          <Button label={t('stop.openInMaps')} icon="directions" variant="outlined" onPress={openMaps} />
          <ArriveButton stop={stop} onArrived={openStop} />
        </ButtonRow>
      ) : (
        <Button label={t('run.continueDelivery')} icon="arrow-right" onPress={openStop} />
      )}
      {(callContact || canRelease) && (
        <View style={styles.secondaryActions}>
          {callContact && <Button label={t('stop.call')} icon="phone-outline" variant="text" onPress={callContact} />}
          {canRelease && (
            <Button label={t('run.chooseAnother')} variant="text" loading={release.isPending} onPress={release.run} />
          )}
        </View>
      )}
    </StopCard>
  );
}

const styles = StyleSheet.create({
  secondaryActions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-evenly',
    columnGap: spacing.lg,
    marginBottom: -spacing.md,
  },
});
