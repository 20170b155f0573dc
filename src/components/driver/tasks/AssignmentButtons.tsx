import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useDriverActions } from '../../../hooks/useDriverActions';
import { useDevice } from '../../../services/device';
import type { DriverTask } from '../../../store/api';
import { Button, ButtonRow } from '../../shared';
import { usePendingAction } from '../usePendingAction';
import { DeclineSheet } from './DeclineSheet';

export function AssignmentButtons({ task }: { task: DriverTask }): ReactElement {
  const { t } = useTranslation('driver');
  const { acceptTask } = useDriverActions();
  const { playHaptic } = useDevice();
  const [isDeclining, setIsDeclining] = useState(false);

  const accept = usePendingAction(async () => {
    await acceptTask(task.id);
    playHaptic('success');
  });

  return (
    <>
      <ButtonRow>
        <Button label={t('tasks.decline')} variant="outlined" onPress={() => setIsDeclining(true)} />
        <Button label={t('tasks.accept')} icon="check" loading={accept.isPending} onPress={accept.run} />
      </ButtonRow>
      {isDeclining && <DeclineSheet task={task} onClose={() => setIsDeclining(false)} />}
    </>
  );
}
