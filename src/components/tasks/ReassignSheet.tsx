import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useReassignTaskMutation, type MemberReference, type TaskReference } from '../../store/api';
import { DriverField } from '../pickers/DriverField';
import { Button, ErrorNotice, Sheet, useToast } from '../shared';

interface ReassignSheetProps {
  task: TaskReference;
  onClose: () => void;
  onReassigned?: () => void;
}

/** Open for as long as it is mounted. */
export function ReassignSheet({ task, onClose, onReassigned }: ReassignSheetProps): ReactElement {
  const { t } = useTranslation('dispatcher');
  const { showToast } = useToast();
  const [reassignTask, { isLoading, error }] = useReassignTaskMutation();
  const [driver, setDriver] = useState<MemberReference | null>(null);
  const [isSubmitted, setIsSubmitted] = useState(false);

  async function submitReassignment(): Promise<void> {
    setIsSubmitted(true);
    if (!driver) return;
    const result = await reassignTask({ taskId: task.id, reassignment: { driver_id: driver.id } });
    if (result.error) return;
    showToast(t('reassign.done', { ref: task.ref, name: driver.display_name }));
    onClose();
    onReassigned?.();
  }

  return (
    <Sheet visible title={t('reassign.title', { ref: task.ref })} subtitle={t('reassign.hint')} onClose={onClose}>
      <DriverField
        value={driver}
        onChange={setDriver}
        error={isSubmitted && !driver ? t('driver.required') : undefined}
      />
      <ErrorNotice error={error} />
      <Button label={t('reassign.submit')} loading={isLoading} onPress={submitReassignment} />
    </Sheet>
  );
}
