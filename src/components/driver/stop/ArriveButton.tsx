import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';

import { useDriverActions } from '../../../hooks/useDriverActions';
import { useFormatters } from '../../../i18n';
import { useDevice } from '../../../services/device';
import type { DriverStop } from '../../../store/api';
import { Button, useConfirm } from '../../shared';
import { usePendingAction } from '../usePendingAction';

interface ArriveButtonProps {
  stop: DriverStop;
  onArrived?: () => void;
  style?: StyleProp<ViewStyle>;
}

export function ArriveButton({ stop, onArrived, style }: ArriveButtonProps): ReactElement {
  const { t } = useTranslation('driver');
  const { formatDistance } = useFormatters();
  const { locateArrival, arriveAtStop } = useDriverActions();
  const { playHaptic } = useDevice();
  const confirm = useConfirm();

  function confirmFarArrival(distanceMeters: number): Promise<boolean> {
    return confirm({
      title: t('arrive.farTitle'),
      message: t('arrive.farMessage', { distance: formatDistance(distanceMeters) }),
      confirmLabel: t('arrive.farConfirm'),
      cancelLabel: t('arrive.farCancel'),
    });
  }

  const arrive = usePendingAction(async () => {
    const { position, distanceMeters, isFar } = await locateArrival(stop.id);
    if (isFar && distanceMeters !== null && !(await confirmFarArrival(distanceMeters))) return;
    await arriveAtStop(stop.id, position);
    playHaptic('selection');
    onArrived?.();
  });

  return (
    <Button
      label={t('arrive.action')}
      icon="map-marker-check"
      loading={arrive.isPending}
      onPress={arrive.run}
      style={style}
    />
  );
}
