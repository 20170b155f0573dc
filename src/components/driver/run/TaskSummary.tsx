import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { DriverTask } from '../../../store/api';
import { Notice } from '../../shared';
import { getUndeliveredCodes } from '../stopQueries';
import { CompletionCard } from './CompletionCard';
import { StopList } from './StopList';
import { StopSheet } from './StopSheet';

const MAX_LISTED_CODE_COUNT = 12;

interface TaskSummaryProps {
  task: DriverTask;
  isRefreshing: boolean;
  onRefresh: () => void;
}

/** A completed task: its outcome counts, what stayed in the van, and each stop's proof. */
export function TaskSummary({ task, isRefreshing, onRefresh }: TaskSummaryProps): ReactElement {
  const { t } = useTranslation('driver');
  const [openStopId, setOpenStopId] = useState<string>();
  const openStop = task.stops.find((stop) => stop.id === openStopId);
  const undeliveredCodes = task.stops.flatMap(getUndeliveredCodes);

  const header = (
    <>
      <CompletionCard task={task} />
      {undeliveredCodes.length > 0 && (
        <Notice
          icon="package-variant-closed"
          title={t('summary.undelivered', { count: undeliveredCodes.length })}
          message={
            undeliveredCodes.length > MAX_LISTED_CODE_COUNT ? t('summary.seeStops') : undeliveredCodes.join('\n')
          }
        />
      )}
    </>
  );

  return (
    <>
      <StopList
        header={header}
        finishedStops={task.stops}
        isRefreshing={isRefreshing}
        onRefresh={onRefresh}
        onStopPress={setOpenStopId}
      />
      {openStop && <StopSheet stop={openStop} onClose={() => setOpenStopId(undefined)} />}
    </>
  );
}
