import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getFinishedCount, type DateRange } from '../../domain/reportPeriods';
import { useFormatters } from '../../i18n';
import type { Report } from '../../store/api';
import { Card, SectionTitle, StatTile, StatTileRow } from '../shared';
import { FailureReasons } from './FailureReasons';
import { OutcomeChart } from './OutcomeChart';
import { useReportFormatters } from './useReportFormatters';

/** Everything above the list of drivers. */
export function ReportOverview({ range, report }: { range: DateRange; report: Report }): ReactElement {
  const { t } = useTranslation('reports');
  const { formatNumber } = useFormatters();
  const { formatOnSiteTime } = useReportFormatters();
  const { totals } = report;

  return (
    <>
      <OutcomeChart range={range} report={report} />
      <Card>
        <StatTileRow>
          <StatTile label={t('summary.finished')} value={formatNumber(getFinishedCount(totals))} />
          <StatTile label={t('summary.open')} value={formatNumber(totals.open_count)} />
          <StatTile label={t('summary.onSite')} value={formatOnSiteTime(totals.median_on_site_seconds)} />
        </StatTileRow>
      </Card>
      {report.failure_reasons.length > 0 && <FailureReasons reasons={report.failure_reasons} />}
      <SectionTitle title={t('drivers.title')} />
    </>
  );
}
