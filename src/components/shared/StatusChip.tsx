import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { statusTones, type DisplayStatus } from '../../theme';
import type { IconName } from './Icon';
import { Tag } from './Tag';

export const statusIcons: Record<DisplayStatus, IconName> = {
  draft: 'pencil-outline',
  pending: 'clock-outline',
  cancelled: 'cancel',
  withdrawn: 'cancel',
  moved: 'swap-horizontal',
  assigned: 'account-clock-outline',
  partial: 'circle-half-full',
  accepted: 'thumb-up-outline',
  arrived: 'map-marker',
  in_progress: 'navigation',
  underway: 'navigation',
  completed: 'check-all',
  delivered: 'check',
  declined: 'close',
  failed: 'close',
};

interface StatusChipProps {
  /** A task status or a stop status. */
  status: DisplayStatus;
  /** Replaces the status's usual name. */
  label?: string;
  showIcon?: boolean;
}

export function StatusChip({ status, label, showIcon }: StatusChipProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Tag
      label={label ?? t(`status.${status}`)}
      tone={statusTones[status]}
      icon={showIcon ? statusIcons[status] : undefined}
    />
  );
}
