import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { DriverStop } from '../../../store/api';
import { spacing } from '../../../theme';
import { Button, useIsNarrow } from '../../shared';
import { ArriveButton } from '../stop/ArriveButton';
import { useStopLinks } from '../useStopLinks';

/** The next step at the active stop, for a card. Both steps open the stop's screen. */
export function ActiveStopButtons({ taskId, stop }: { taskId: string; stop: DriverStop }): ReactElement {
  const { t } = useTranslation('driver');
  const navigation = useNavigation();
  const { openMaps } = useStopLinks(stop);
  const isNarrow = useIsNarrow();

  function openStop(): void {
    navigation.navigate('StopExecution', { taskId, stopId: stop.id });
  }

  if (stop.status !== 'underway') {
    return <Button label={t('run.continueDelivery')} icon="arrow-right" onPress={openStop} />;
  }
  return (
    <View style={styles.row}>
      <Button
        label={t('stop.openInMaps')}
        icon={isNarrow ? undefined : 'directions'}
        variant="outlined"
        onPress={openMaps}
        style={styles.maps}
      />
      <ArriveButton stop={stop} onArrived={openStop} style={styles.arrive} />
    </View>
  );
}

// Half of a card is too narrow for "Open in maps", so each button fits its label and Arrive takes most of the rest.
const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  maps: { flexGrow: 1 },
  arrive: { flexGrow: 9 },
});
