import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryScreen, ScreenHeader } from '../../components/shared';
import { RescheduleForm } from '../../components/transfers/RescheduleForm';
import type { AppScreenProps } from '../../navigation/types';
import { useGetStopDetailQuery } from '../../store/api';

export function RescheduleStopScreen({ route }: AppScreenProps<'RescheduleStop'>): ReactElement {
  const { t } = useTranslation('dispatcher');
  const detailQuery = useGetStopDetailQuery({ stopId: route.params.stopId });
  const header = <ScreenHeader title={t('reschedule.title')} subtitle={detailQuery.currentData?.stop.task.ref} />;
  return (
    <QueryScreen query={detailQuery} header={header}>
      {(detail) => <RescheduleForm header={header} detail={detail} />}
    </QueryScreen>
  );
}
