import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { useFormatters } from '../../i18n';
import type { Attempt, Stop } from '../../store/api';
import { useTheme } from '../../theme';
import { Notice } from '../shared';
import { useMovePin } from './useMovePin';

export function ArrivalNotices({ attempt, stop }: { attempt: Attempt; stop: Stop }): ReactElement {
  const { t } = useTranslation('dispatcher');
  const { tones } = useTheme();
  const { formatDistance } = useFormatters();
  const { movePinToArrival, isMovingPin } = useMovePin();
  const flags = attempt.arrival_flags;
  const distance = formatDistance(attempt.arrival_distance_m ?? 0);
  const isPinAtArrival = stop.lat === attempt.arrival_lat && stop.lng === attempt.arrival_lng;

  return (
    <>
      {flags.includes('far_from_stop') &&
        (isPinAtArrival ? (
          <Notice tone="neutral" icon="map-marker-check-outline" message={t('arrival.farFromOldPin', { distance })} />
        ) : (
          <Notice
            icon="map-marker-alert"
            message={t('arrival.far', { distance })}
            actionLabel={t('actions.movePin')}
            trailing={isMovingPin && <ActivityIndicator aria-hidden color={tones.warning.foreground} />}
            onPress={() => movePinToArrival(stop.id, attempt)}
          />
        ))}
      {flags.includes('no_location') && <Notice icon="map-marker-off" message={t('arrival.noLocation')} />}
      {flags.includes('future_time') && <Notice icon="clock-alert-outline" message={t('flag.future_time')} />}
    </>
  );
}
