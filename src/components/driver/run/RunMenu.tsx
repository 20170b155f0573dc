import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { isStopActive, isStopFinished } from '../../../domain/driverTasks';
import { useDriverActions } from '../../../hooks/useDriverActions';
import type { DriverTask } from '../../../store/api';
import { ActionSheet, HeaderButton, joinParts, useConfirm } from '../../shared';
import { countLoadedPackages, countPackages } from '../stopQueries';
import { usePendingAction } from '../usePendingAction';

/** The rarer actions of a task in progress. */
export function RunMenu({ task }: { task: DriverTask }): ReactElement {
  const { t } = useTranslation(['driver', 'common']);
  const navigation = useNavigation();
  const { endRoute } = useDriverActions();
  const confirm = useConfirm();
  const [isOpen, setIsOpen] = useState(false);
  const packageCount = countPackages(task.stops);
  const activeStop = task.stops.find(isStopActive);

  /** The stop's screen goes under the form, because a failed or partial report is completed there. */
  function reportIssue(stopId: string): void {
    navigation.navigate('StopExecution', { taskId: task.id, stopId });
    navigation.navigate('ReportIssue', { taskId: task.id, stopId });
  }

  const end = usePendingAction(async () => {
    const isConfirmed = await confirm({
      title: t('endRoute.title'),
      message: t('endRoute.message', { count: task.stops.filter((stop) => !isStopFinished(stop)).length }),
      confirmLabel: t('endRoute.action'),
      cancelLabel: t('endRoute.cancel'),
      destructive: true,
    });
    if (isConfirmed) await endRoute(task.id);
  });

  return (
    <>
      <HeaderButton icon="dots-vertical" label={t('common:actions.more')} onPress={() => setIsOpen(true)} />
      <ActionSheet
        visible={isOpen}
        title={task.ref}
        onClose={() => setIsOpen(false)}
        actions={[
          activeStop !== undefined && {
            label: t('feedback.title'),
            description: joinParts(t('common:stopNumber', { number: activeStop.number }), activeStop.name),
            icon: 'alert-circle-outline',
            onPress: () => reportIssue(activeStop.id),
          },
          packageCount > 0 && {
            label: t('load.title'),
            description: t('load.progress', { done: countLoadedPackages(task.stops), total: packageCount }),
            icon: 'barcode-scan',
            onPress: () => navigation.navigate('LoadCheck', { taskId: task.id }),
          },
          {
            label: t('endRoute.action'),
            description: t('endRoute.description'),
            icon: 'flag-checkered',
            destructive: true,
            onPress: end.run,
          },
        ]}
      />
    </>
  );
}
