import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../../i18n';
import type { DriverStop } from '../../../store/api';
import { statusTones } from '../../../theme';
import { IconDisc, joinParts, ListRow } from '../../shared';
import { splitAddress } from '../splitAddress';
import { getDisplayStatus } from '../stopQueries';
import { StopStatusChip } from '../StopStatusChip';

interface FinishedStopRowProps {
  stop: DriverStop;
  onPress: () => void;
}

export function FinishedStopRow({ stop, onPress }: FinishedStopRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const category = stop.issue_category;

  return (
    <ListRow
      title={splitAddress(stop.address).street}
      subtitle={joinParts(
        stop.completed_at && formatTime(stop.completed_at),
        category ? t(`feedbackCategory.${category}`) : stop.name,
      )}
      leading={<IconDisc text={stop.number} tone={statusTones[getDisplayStatus(stop)]} />}
      trailing={<StopStatusChip stop={stop} />}
      onPress={onPress}
    />
  );
}
