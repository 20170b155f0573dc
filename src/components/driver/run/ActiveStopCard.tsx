import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useDriverActions } from '../../../hooks/useDriverActions';
import type { DriverStop } from '../../../store/api';
import { spacing } from '../../../theme';
import { Button } from '../../shared';
import { usePendingAction } from '../usePendingAction';
import { useStopLinks } from '../useStopLinks';
import { ActiveStopButtons } from './ActiveStopButtons';
import { StopCard } from './StopCard';

interface ActiveStopCardProps {
  taskId: string;
  stop: DriverStop;
}

export function ActiveStopCard({ taskId, stop }: ActiveStopCardProps): ReactElement {
  const { t } = useTranslation('driver');
  const navigation = useNavigation();
  const { releaseStop } = useDriverActions();
  const { callContact } = useStopLinks(stop);
  const release = usePendingAction(() => releaseStop(stop.id));
  const canRelease = !stop.attempt?.receipt;

  return (
    <StopCard stop={stop} onOpen={() => navigation.navigate('StopExecution', { taskId, stopId: stop.id })}>
      <ActiveStopButtons taskId={taskId} stop={stop} />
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
