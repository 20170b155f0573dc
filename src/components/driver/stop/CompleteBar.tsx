import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { isStopFinished } from '../../../domain/driverTasks';
import { getCompletionStatus } from '../../../domain/transitions';
import { useDriverActions } from '../../../hooks/useDriverActions';
import { useDevice } from '../../../services/device';
import { ActionBar, Button, statusIcons, useConfirm, useToast } from '../../shared';
import type { ActiveStopProps } from '../ActiveStopGuard';
import { getUnscannedCodes } from '../stopQueries';
import { usePendingAction } from '../usePendingAction';

const MAX_NAMED_CODE_COUNT = 5;

export function CompleteBar({ task, stop, endAttempt }: Omit<ActiveStopProps, 'isInterrupted'>): ReactElement {
  const { t } = useTranslation('driver');
  const { completeStop } = useDriverActions();
  const { playHaptic } = useDevice();
  const { showToast } = useToast();
  const confirm = useConfirm();
  const feedback = stop.attempt?.feedback;
  const outcome = getCompletionStatus(Boolean(stop.attempt?.receipt), feedback?.outcome);
  const isLastStop = task.stops.every((other) => other.id === stop.id || isStopFinished(other));

  async function confirmFailure(): Promise<boolean> {
    if (!isLastStop) return true;
    return confirm({
      title: t('complete.lastStopTitle'),
      message: t('complete.lastStopMessage'),
      confirmLabel: t('complete.lastStopConfirm'),
      cancelLabel: t('complete.goBack'),
      destructive: true,
    });
  }

  async function confirmHandover(): Promise<boolean> {
    const codes = getUnscannedCodes(stop).filter((code) => !feedback?.undelivered_codes.includes(code));
    if (codes.length === 0) return true;
    return confirm({
      title: t('complete.unscannedTitle', { count: codes.length }),
      message: codes.length > MAX_NAMED_CODE_COUNT ? undefined : codes.join(', '),
      confirmLabel: t('complete.unscannedConfirm'),
      cancelLabel: t('complete.goBack'),
    });
  }

  const complete = usePendingAction(async () => {
    if (!outcome || !(await (outcome === 'failed' ? confirmFailure() : confirmHandover()))) return;
    await endAttempt(() => completeStop(stop.id));
    playHaptic(outcome === 'failed' ? 'warning' : 'success');
    if (!isLastStop) showToast(t(`complete.done.${outcome}`, { number: stop.number }), statusIcons[outcome]);
  });

  return (
    <ActionBar hint={outcome === 'delivered' ? undefined : t(`complete.hint.${outcome ?? 'blocked'}`)}>
      <Button
        label={t('complete.action')}
        icon="check-all"
        disabled={!outcome}
        loading={complete.isPending}
        onPress={complete.run}
      />
    </ActionBar>
  );
}
