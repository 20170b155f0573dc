import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { OutcomeForm } from '../../components/outcome/OutcomeForm';
import { QueryScreen, ScreenHeader } from '../../components/shared';
import { isFinishedStatus } from '../../domain/stopOutcomes';
import type { AppScreenProps } from '../../navigation/types';
import { useGetStopDetailQuery } from '../../store/api';

export function RecordOutcomeScreen({ route }: AppScreenProps<'RecordOutcome'>): ReactElement {
  const { t } = useTranslation('dispatcher');
  const detailQuery = useGetStopDetailQuery({ stopId: route.params.stopId });
  const stop = detailQuery.currentData?.stop;
  const title = t(stop && isFinishedStatus(stop.status) ? 'outcome.correct' : 'outcome.record');
  const header = <ScreenHeader title={title} subtitle={stop?.task.ref} />;
  return (
    <QueryScreen query={detailQuery} header={header}>
      {(detail) => <OutcomeForm header={header} stop={detail.stop} />}
    </QueryScreen>
  );
}
