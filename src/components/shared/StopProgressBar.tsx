import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { isFinishedStatus } from '../../domain/stopOutcomes';
import { statusTones, type DisplayStatus } from '../../theme';
import { SegmentBar } from './SegmentBar';

export function StopProgressBar({ statuses }: { statuses: readonly DisplayStatus[] }): ReactElement {
  const { t } = useTranslation();
  const finishedCount = statuses.filter(isFinishedStatus).length;
  return (
    <SegmentBar
      tones={statuses.map((status) => statusTones[status])}
      accessibilityLabel={t('counts.stopsDone', { done: finishedCount, count: statuses.length })}
    />
  );
}
