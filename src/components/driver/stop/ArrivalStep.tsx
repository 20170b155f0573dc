import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { isFarFromStop } from '../../../domain/distance';
import { useFormatters } from '../../../i18n';
import type { DriverStop } from '../../../store/api';
import { IconDisc, joinParts, ListRow } from '../../shared';

export function ArrivalStep({ stop }: { stop: DriverStop }): ReactElement {
  const { t } = useTranslation(['driver', 'common']);
  const { formatTime, formatDistance } = useFormatters();
  const arrivedAt = stop.attempt?.arrived_at;
  const distanceMeters = stop.attempt?.arrival_distance_m ?? null;

  if (!arrivedAt) {
    return (
      <ListRow
        title={t('common:status.underway')}
        subtitle={t('arrive.instruction')}
        leading={<IconDisc icon="navigation" tone="info" />}
      />
    );
  }

  const isFlagged = distanceMeters === null || isFarFromStop(distanceMeters);
  return (
    <ListRow
      title={t('common:status.arrived')}
      subtitle={joinParts(
        formatTime(arrivedAt),
        distanceMeters === null
          ? t('arrive.noLocation')
          : t('arrive.distance', { distance: formatDistance(distanceMeters) }),
      )}
      leading={<IconDisc icon="check" tone={isFlagged ? 'warning' : 'success'} />}
    />
  );
}
