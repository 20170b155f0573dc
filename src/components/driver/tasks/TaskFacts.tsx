import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getPathMeters } from '../../../domain/distance';
import { useFormatters } from '../../../i18n';
import type { DriverTask } from '../../../store/api';
import { Fact, FactRow } from '../Fact';
import { countPackages } from '../stopQueries';

/** The size of a task: its stops, its packages and the distance between its stops in planned order. */
export function TaskFacts({ task }: { task: DriverTask }): ReactElement {
  const { t } = useTranslation(['driver', 'common']);
  const { formatDistance } = useFormatters();
  const packageCount = countPackages(task.stops);
  const pathMeters = getPathMeters(task.stops);

  return (
    <FactRow>
      <Fact icon="map-marker-outline" text={t('common:counts.stops', { count: task.stops.length })} />
      {packageCount > 0 && (
        <Fact icon="package-variant-closed" text={t('common:counts.packages', { count: packageCount })} />
      )}
      {pathMeters > 0 && (
        <Fact icon="map-marker-distance" text={t('tasks.distance', { distance: formatDistance(pathMeters) })} />
      )}
    </FactRow>
  );
}
