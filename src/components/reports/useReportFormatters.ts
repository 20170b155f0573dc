import { useTranslation } from 'react-i18next';

import type { DateRange } from '../../domain/reportPeriods';
import { useFormatters } from '../../i18n';

const NO_VALUE = '–';

type ReportFormatters = {
  formatRate(rate: number | null | undefined): string;
  formatOnSiteTime(seconds: number | null): string;
  formatRange(range: DateRange): string;
};

export function useReportFormatters(): ReportFormatters {
  const { t } = useTranslation('reports');
  const { formatDate, formatDuration, formatPercent } = useFormatters();
  return {
    formatRate: (rate) => (typeof rate === 'number' ? formatPercent(rate) : NO_VALUE),
    formatOnSiteTime: (seconds) => (seconds === null ? NO_VALUE : formatDuration(seconds)),
    formatRange: ({ startDate, endDate }) =>
      startDate === endDate
        ? formatDate(endDate)
        : t('range.span', { start: formatDate(startDate), end: formatDate(endDate) }),
  };
}
