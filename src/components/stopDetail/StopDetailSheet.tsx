import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getStopDisplayStatus } from '../../domain/officeRules';
import { useGetStopDetailQuery, type Stop, type StopWithTask, type Task } from '../../store/api';
import { splitAddress } from '../driver/splitAddress';
import { joinParts, QueryView, Sheet, StatusChip } from '../shared';
import { StopDetailContent } from './StopDetailContent';
import { StopDetailSkeleton } from './StopDetailSkeleton';

interface StopDetailSheetProps {
  stop: Stop;
  task: Task;
  onOpenLinkedStop: (stop: StopWithTask) => void;
  onClose: () => void;
}

/** Open for as long as it is mounted. */
export function StopDetailSheet({ stop, task, onOpenLinkedStop, onClose }: StopDetailSheetProps): ReactElement {
  const { t } = useTranslation();
  const detailQuery = useGetStopDetailQuery({ stopId: stop.id });
  return (
    <Sheet
      visible
      title={stop.name ?? stop.address}
      subtitle={joinParts(t('stopNumber', { number: stop.number }), splitAddress(stop.address).street)}
      titleTrailing={<StatusChip showIcon status={getStopDisplayStatus(stop, task)} />}
      onClose={onClose}
    >
      <QueryView query={detailQuery} skeleton={<StopDetailSkeleton />}>
        {(detail) => <StopDetailContent detail={detail} task={task} onOpenLinkedStop={onOpenLinkedStop} />}
      </QueryView>
    </Sheet>
  );
}
