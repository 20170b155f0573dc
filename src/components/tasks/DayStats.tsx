import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../i18n';
import type { TaskCounts } from '../../store/api';
import { StatTile, StatTileRow } from '../shared';

const NO_VALUE = '–';

/** `counts` is undefined while a day loads. */
export function DayStats({ counts }: { counts: TaskCounts | undefined }): ReactElement {
  const { t } = useTranslation('dispatcher');
  const { formatNumber, formatPercent } = useFormatters();
  const onTimeRate = counts?.on_time_rate ?? null;
  return (
    <StatTileRow>
      <StatTile
        onHeader
        label={t('list.stopsDone')}
        value={counts ? formatNumber(counts.finished_stop_count) : NO_VALUE}
        suffix={counts?.stop_count ? t('list.outOf', { total: formatNumber(counts.stop_count) }) : undefined}
      />
      <StatTile
        onHeader
        label={t('list.onRoad')}
        value={counts ? formatNumber(counts.active_driver_count) : NO_VALUE}
      />
      <StatTile onHeader label={t('list.onTime')} value={onTimeRate === null ? NO_VALUE : formatPercent(onTimeRate)} />
    </StatTileRow>
  );
}
