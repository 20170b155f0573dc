import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { statusTones, type DisplayStatus } from '../../theme';
import { SegmentBar } from './SegmentBar';

const FINISHED_STATUSES: DisplayStatus[] = ['delivered', 'partial', 'failed'];

export function StopProgressBar({ statuses }: { statuses: readonly DisplayStatus[] }): ReactElement {
  const { t } = useTranslation();
  const finishedCount = statuses.filter((status) => FINISHED_STATUSES.includes(status)).length;
  return (
    <SegmentBar
      tones={statuses.map((status) => statusTones[status])}
      accessibilityLabel={t('counts.stopsDone', { done: finishedCount, count: statuses.length })}
    />
  );
}
