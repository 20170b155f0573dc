import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useNow } from '../../hooks/useNow';
import type { Stop } from '../../store/api';
import { useEtaText } from '../monitor/useEtaText';
import { Notice } from '../shared';

/** Explains a stop that has no proof: its ETA, or why it was closed. */
export function StopProgressNotice({ stop }: { stop: Stop }): ReactElement | null {
  const { t } = useTranslation('dispatcher');
  const eta = useEtaText()(stop, useNow());
  if (stop.close_reason) return <Notice tone="neutral" message={t(`stop.closeReason.${stop.close_reason}`)} />;
  if (!eta) return null;
  return <Notice tone={eta.isWarning ? 'warning' : 'info'} icon="clock-outline" message={eta.text} />;
}
