import { useTranslation } from 'react-i18next';

import { useMovePinMutation, type AttentionAttempt } from '../../store/api';
import { useToast } from '../shared';

interface PinMove {
  /** Moves the stop's pin to where the driver arrived, and reports the result in a toast. */
  movePinToArrival: (stopId: string, attempt: AttentionAttempt) => Promise<void>;
  isMovingPin: boolean;
}

export function useMovePin(): PinMove {
  const { t } = useTranslation('dispatcher');
  const { showToast, showError } = useToast();
  const [movePin, { isLoading }] = useMovePinMutation();

  async function movePinToArrival(stopId: string, attempt: AttentionAttempt): Promise<void> {
    const { arrival_lat: lat, arrival_lng: lng } = attempt;
    if (isLoading || lat === null || lng === null) return;
    const { error } = await movePin({ stopId, pinInput: { lat, lng } });
    if (error) showError(error);
    else showToast(t('arrival.pinMoved'));
  }

  return { movePinToArrival, isMovingPin: isLoading };
}
