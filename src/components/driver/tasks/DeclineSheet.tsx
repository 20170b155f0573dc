import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useDriverActions } from '../../../hooks/useDriverActions';
import type { DriverTask } from '../../../store/api';
import { Button, Pill, PillRow, Sheet, TextField, useToast } from '../../shared';
import { usePendingAction } from '../usePendingAction';

const MAX_REASON_LENGTH = 500;
const COMMON_REASONS = ['vehicle', 'unwell', 'dayOff', 'tooManyStops'] as const;

interface DeclineSheetProps {
  task: DriverTask;
  onClose: () => void;
}

export function DeclineSheet({ task, onClose }: DeclineSheetProps): ReactElement {
  const { t } = useTranslation('driver');
  const { declineTask } = useDriverActions();
  const { showToast } = useToast();
  const [reason, setReason] = useState('');
  const [isSubmitted, setIsSubmitted] = useState(false);
  const trimmedReason = reason.trim();

  const decline = usePendingAction(async () => {
    setIsSubmitted(true);
    if (!trimmedReason) return;
    await declineTask(task.id, trimmedReason);
    onClose();
    showToast(t('decline.done', { ref: task.ref }));
  });

  return (
    <Sheet
      visible
      title={t('decline.title', { ref: task.ref })}
      subtitle={t('decline.message')}
      isDirty={trimmedReason !== ''}
      onClose={onClose}
    >
      <PillRow wrap>
        {COMMON_REASONS.map((key) => t(`decline.reasons.${key}`)).map((label) => (
          <Pill key={label} role="radio" label={label} selected={label === reason} onPress={() => setReason(label)} />
        ))}
      </PillRow>
      <TextField
        label={t('decline.reason')}
        error={isSubmitted && !trimmedReason ? t('decline.reasonRequired') : undefined}
        value={reason}
        onChangeText={setReason}
        maxLength={MAX_REASON_LENGTH}
        multiline
      />
      <Button label={t('decline.confirm')} variant="danger" loading={decline.isPending} onPress={decline.run} />
    </Sheet>
  );
}
