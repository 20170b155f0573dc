import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../i18n';
import type { ImportStatus, ImportSummary } from '../../store/api';
import type { Tone } from '../../theme';
import { IconDisc, joinParts, ListRow, type IconName } from '../shared';

const STATUS_APPEARANCES: Record<ImportStatus, { icon: IconName; tone: Tone }> = {
  reading: { icon: 'progress-clock', tone: 'info' },
  checking: { icon: 'progress-clock', tone: 'info' },
  in_review: { icon: 'file-edit-outline', tone: 'warning' },
  failed: { icon: 'file-alert-outline', tone: 'danger' },
  saved: { icon: 'file-outline', tone: 'neutral' },
  published: { icon: 'check', tone: 'success' },
};

export function RecentImportRow({ summary, onPress }: { summary: ImportSummary; onPress(): void }): ReactElement {
  const { t } = useTranslation('imports');
  const { formatDateTime } = useFormatters();
  return (
    <ListRow
      title={summary.file_name}
      subtitle={joinParts(t(`status.${summary.status}`), formatDateTime(summary.created_at))}
      leading={<IconDisc {...STATUS_APPEARANCES[summary.status]} />}
      onPress={onPress}
    />
  );
}
