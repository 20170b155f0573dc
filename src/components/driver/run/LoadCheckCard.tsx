import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { DriverTask } from '../../../store/api';
import { IconDisc, ListCard, ListRow } from '../../shared';
import { countLoadedPackages, countPackages } from '../stopQueries';

export function LoadCheckCard({ task }: { task: DriverTask }): ReactElement | null {
  const { t } = useTranslation('driver');
  const navigation = useNavigation();
  const total = countPackages(task.stops);
  const done = countLoadedPackages(task.stops);
  const isLoaded = done === total;

  if (total === 0) return null;
  return (
    <ListCard>
      <ListRow
        title={t('load.title')}
        subtitle={done === 0 ? t('load.invitation') : t('load.progress', { done, total })}
        leading={<IconDisc icon={isLoaded ? 'check' : 'barcode-scan'} tone={isLoaded ? 'success' : 'primary'} />}
        onPress={() => navigation.navigate('LoadCheck', { taskId: task.id })}
      />
    </ListCard>
  );
}
