import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { NotificationBell } from '../../../components/notifications/NotificationBell';
import { ChartSkeleton } from '../../../components/reports/ChartSkeleton';
import { DriverFiguresRow } from '../../../components/reports/DriverFiguresRow';
import { ExportButton } from '../../../components/reports/ExportButton';
import { RangePicker, resolveRange, type RangeChoice } from '../../../components/reports/RangePicker';
import { ReportOverview } from '../../../components/reports/ReportOverview';
import { useReportFormatters } from '../../../components/reports/useReportFormatters';
import {
  EmptyState,
  ListCardItem,
  PagedList,
  Screen,
  ScreenHeader,
  StatTile,
  StatTileRow,
} from '../../../components/shared';
import { useFormatters } from '../../../i18n';
import { useGetReportQuery } from '../../../store/api';

export function ReportsScreen(): ReactElement {
  const { t } = useTranslation('reports');
  const { getToday } = useFormatters();
  const { formatRange, formatRate } = useReportFormatters();
  const [choice, setChoice] = useState<RangeChoice>('week');
  const range = resolveRange(choice, getToday());
  // Drivers' progress does not invalidate the report, so it reloads whenever its tab is shown.
  const query = useGetReportQuery(range, { skip: !useIsFocused(), refetchOnMountOrArgChange: true });
  const report = query.currentData;
  const isLoading = !report && !query.error;
  const drivers = report?.drivers ?? [];

  const header = (
    <ScreenHeader
      title={t('title')}
      subtitle={formatRange(range)}
      actions={
        <>
          <ExportButton range={range} />
          <NotificationBell />
        </>
      }
    >
      <StatTileRow>
        <StatTile onHeader label={t('rates.delivered')} value={formatRate(report?.totals.delivered_rate)} />
        <StatTile onHeader label={t('rates.firstAttempt')} value={formatRate(report?.totals.first_attempt_rate)} />
        <StatTile onHeader label={t('rates.onTime')} value={formatRate(report?.totals.on_time_rate)} />
      </StatTileRow>
    </ScreenHeader>
  );

  return (
    <Screen header={header} scroll={false}>
      <PagedList
        list={{
          items: drivers,
          isLoading,
          isRefreshing: false,
          error: query.error,
          refresh: query.refetch,
        }}
        header={
          <>
            <RangePicker choice={choice} onChange={setChoice} />
            {isLoading && <ChartSkeleton />}
            {report && drivers.length > 0 && <ReportOverview range={range} report={report} />}
          </>
        }
        empty={<EmptyState icon="chart-box-outline" title={t('empty.title')} message={t('empty.message')} />}
        spaced={false}
        keyExtractor={(figures) => figures.driver.id}
        renderItem={({ item, index }) => (
          <ListCardItem isFirst={index === 0} isLast={index === drivers.length - 1}>
            <DriverFiguresRow figures={item} />
          </ListCardItem>
        )}
      />
    </Screen>
  );
}
