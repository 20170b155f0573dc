import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { joinParts, QueryScreen, ScreenHeader } from '../../components/shared';
import { MoveStopsForm } from '../../components/transfers/MoveStopsForm';
import type { AppScreenProps } from '../../navigation/types';
import { useGetTaskQuery } from '../../store/api';

export function MoveStopsScreen({ route }: AppScreenProps<'MoveStops'>): ReactElement {
  const { t } = useTranslation('dispatcher');
  const { taskId, stopId } = route.params;
  const taskQuery = useGetTaskQuery({ taskId });
  const subtitle = joinParts(taskQuery.currentData?.ref, taskQuery.currentData?.driver?.display_name);
  const header = <ScreenHeader title={t('actions.moveStops')} subtitle={subtitle} />;
  return (
    <QueryScreen query={taskQuery} header={header}>
      {(task) => <MoveStopsForm header={header} task={task} stopId={stopId} />}
    </QueryScreen>
  );
}
