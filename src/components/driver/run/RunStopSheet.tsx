import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useDriverActions } from '../../../hooks/useDriverActions';
import type { DriverStop, DriverTask } from '../../../store/api';
import { Button, ButtonRow, Text, useToast } from '../../shared';
import { usePendingAction } from '../usePendingAction';
import { useStopLinks } from '../useStopLinks';
import { GoToStopButton } from './GoToStopButton';
import { StopSheet } from './StopSheet';
import { useStartBlocker } from './useStartBlocker';

interface RunStopSheetProps {
  task: DriverTask;
  stop: DriverStop;
  onClose: () => void;
  /** Called after the sheet has closed. */
  onUnderway?: () => void;
}

/** A stop's sheet with the actions that the driver has while its task is open. */
export function RunStopSheet({ task, stop, onClose, onUnderway }: RunStopSheetProps): ReactElement {
  const { t } = useTranslation('driver');
  const { reopenStop } = useDriverActions();
  const { showToast } = useToast();
  const { openMaps, callContact } = useStopLinks(stop);
  const blocker = useStartBlocker(task);
  const isPending = stop.status === 'pending';

  const reopen = usePendingAction(async () => {
    await reopenStop(stop.id);
    showToast(t('stop.reopened', { number: stop.number }));
  });

  function handleUnderway(): void {
    onClose();
    onUnderway?.();
  }

  return (
    <StopSheet stop={stop} onClose={onClose}>
      <ButtonRow>
        <Button label={t('stop.openInMaps')} icon="directions" variant="outlined" onPress={openMaps} />
        {callContact && <Button label={t('stop.call')} icon="phone-outline" variant="outlined" onPress={callContact} />}
      </ButtonRow>
      {isPending && blocker && (
        <Text variant="caption" color="textSecondary" centered>
          {blocker.message}
        </Text>
      )}
      {isPending && <GoToStopButton stop={stop} disabled={blocker !== undefined} onUnderway={handleUnderway} />}
      {task.status === 'in_progress' && stop.is_reopenable && (
        <Button label={t('stop.reopen')} icon="restore" loading={reopen.isPending} onPress={reopen.run} />
      )}
    </StopSheet>
  );
}
