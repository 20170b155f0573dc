import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../i18n';
import type { ImportDetail } from '../../store/api';
import { Notice } from '../shared';

export function EarlierUploadNotice({ detail }: { detail: ImportDetail }): ReactElement | null {
  const { t } = useTranslation('imports');
  const { formatDateTime } = useFormatters();
  const upload = detail.earlier_upload;
  if (!upload) return null;
  const time = formatDateTime(upload.created_at);
  return (
    <Notice
      icon="content-duplicate"
      title={t('earlierUpload.title')}
      message={
        upload.created_task_count > 0
          ? t('earlierUpload.committed', { time, count: upload.created_task_count })
          : t('earlierUpload.open', { time })
      }
    />
  );
}
