import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../../i18n';
import type { DriverStop } from '../../../store/api';
import { statusTones } from '../../../theme';
import { IconDisc, joinParts, ListRow, useIsNarrow } from '../../shared';
import { splitAddress } from '../splitAddress';
import { StopStatusChip, useStopStatusLabel } from '../StopStatusChip';

interface FinishedStopRowProps {
  stop: DriverStop;
  onPress: () => void;
}

export function FinishedStopRow({ stop, onPress }: FinishedStopRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const statusLabel = useStopStatusLabel(stop);
  // A chip would leave the address a few letters a line.
  const hasChip = !useIsNarrow();
  const category = stop.issue_category;

  return (
    <ListRow
      title={splitAddress(stop.address).street}
      subtitle={joinParts(
        !hasChip && statusLabel,
        stop.completed_at && formatTime(stop.completed_at),
        category ? t(`feedbackCategory.${category}`) : stop.name,
      )}
      leading={<IconDisc text={stop.number} tone={statusTones[stop.status]} />}
      trailing={hasChip ? <StopStatusChip stop={stop} /> : null}
      onPress={onPress}
    />
  );
}
