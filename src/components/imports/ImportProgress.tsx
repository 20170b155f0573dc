import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../i18n';
import { api, useGetImportQuery, type ImportDetail } from '../../store/api';
import { useAppDispatch } from '../../store/hooks';
import { EmptyState, ErrorNotice, ProgressBar, Text } from '../shared';

const POLLING_INTERVAL_MS = 1000;

/** Follows a large file while the server reads and checks it. */
export function ImportProgress({ detail }: { detail: ImportDetail }): ReactElement {
  const { t } = useTranslation('imports');
  const { formatNumber } = useFormatters();
  const dispatch = useAppDispatch();
  const { error } = useGetImportQuery({ importId: detail.id }, { pollingInterval: POLLING_INTERVAL_MS });
  const { checked_count: checkedCount, total_count: totalCount } = detail.counts;
  const isChecking = detail.status === 'checking';
  const title = t(isChecking ? 'progress.checking' : 'progress.reading');

  // Rows and tasks that were fetched before the check ended are out of date.
  useEffect(() => () => void dispatch(api.util.invalidateTags(['imports'])), [dispatch]);

  return (
    <EmptyState icon="file-table-outline" badgeIcon="magnify" title={title} message={t('progress.message')}>
      <ProgressBar ratio={isChecking ? checkedCount / totalCount : 0} tone="primary" accessibilityLabel={title} />
      {isChecking && (
        <Text variant="label" color="textSecondary" centered>
          {t('progress.count', { checked: formatNumber(checkedCount), total: formatNumber(totalCount) })}
        </Text>
      )}
      <ErrorNotice error={error} />
    </EmptyState>
  );
}
