import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { XLSX_MIME_TYPE } from '../../config/mimeTypes';
import type { DateRange } from '../../domain/reportPeriods';
import { useDownload } from '../../hooks/useDownload';
import type { ExportFormat } from '../../store/api';
import { ActionSheet, HeaderButton, useToast } from '../shared';
import { useReportFormatters } from './useReportFormatters';

const FORMATS = [
  { format: 'xlsx', icon: 'microsoft-excel', mimeType: XLSX_MIME_TYPE },
  { format: 'csv', icon: 'file-delimited-outline', mimeType: 'text/csv' },
] as const;

export function ExportButton({ range }: { range: DateRange }): ReactElement {
  const { t } = useTranslation('reports');
  const { formatRange } = useReportFormatters();
  const { download } = useDownload();
  const { showError, showToast } = useToast();
  const [isOpen, setIsOpen] = useState(false);

  function exportStops(format: ExportFormat, mimeType: string): void {
    showToast(t('export.preparing'));
    download({
      path: '/reports/export',
      params: { start_date: range.startDate, end_date: range.endDate, format },
      fileName: `stops-${range.startDate}-${range.endDate}.${format}`,
      mimeType,
    }).catch(showError);
  }

  return (
    <>
      <HeaderButton icon="tray-arrow-down" label={t('export.title')} onPress={() => setIsOpen(true)} />
      <ActionSheet
        visible={isOpen}
        onClose={() => setIsOpen(false)}
        title={t('export.title')}
        subtitle={formatRange(range)}
        actions={FORMATS.map(({ format, icon, mimeType }) => ({
          label: t(`export.${format}`),
          description: t(`export.${format}Hint`),
          icon,
          onPress: () => exportStops(format, mimeType),
        }))}
      />
    </>
  );
}
