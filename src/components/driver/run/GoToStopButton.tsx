import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useDriverActions } from '../../../hooks/useDriverActions';
import { useDevice } from '../../../services/device';
import type { DriverStop } from '../../../store/api';
import { Button } from '../../shared';
import { splitAddress } from '../splitAddress';
import { usePendingAction } from '../usePendingAction';
import { useLocationRequest } from './useLocationRequest';

interface GoToStopButtonProps extends Pick<ComponentProps<typeof Button>, 'variant' | 'disabled' | 'style'> {
  stop: DriverStop;
  onUnderway?: () => void;
}

export function GoToStopButton({ stop, onUnderway, ...buttonProps }: GoToStopButtonProps): ReactElement {
  const { t } = useTranslation('driver');
  const { goToStop } = useDriverActions();
  const { playHaptic } = useDevice();
  const requestLocation = useLocationRequest();

  const go = usePendingAction(async () => {
    await requestLocation();
    await goToStop(stop.id);
    playHaptic('selection');
    onUnderway?.();
  });

  return (
    <Button
      {...buttonProps}
      label={t('run.goToStop')}
      accessibilityLabel={t('run.goToStopLabel', { address: splitAddress(stop.address).street })}
      icon="navigation"
      loading={go.isPending}
      onPress={go.run}
    />
  );
}
