import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { canEmptyTask, canMoveStop } from '../../domain/officeRules';
import { useIdempotentRequest } from '../../hooks/useIdempotentRequest';
import { useFormatters } from '../../i18n';
import { useMoveStopsMutation, type Move, type Task } from '../../store/api';
import { isRefusal } from '../../store/api/isRefusal';
import { ActionBar, Button, EmptyState, Screen, SectionTitle, useCloseForm } from '../shared';
import { ReassignSheet } from '../tasks/ReassignSheet';
import { StopChecklist } from './StopChecklist';
import { TargetFields } from './TargetFields';
import { useTargetForm, type TransferTarget } from './useTargetForm';
import { useTransferReport } from './useTransferReport';

interface MoveStopsFormProps {
  header: ReactElement;
  task: Task;
  /** Without it, every unfinished stop starts selected. */
  stopId?: string;
}

export function MoveStopsForm({ header, task: latestTask, stopId }: MoveStopsFormProps): ReactElement {
  const { t } = useTranslation('dispatcher');
  const today = useFormatters().getToday();
  const [moveStops] = useMoveStopsMutation();
  // A move that was saved without a response removes its stops from `latestTask`, and a retry must still send them.
  const [submittedTask, setSubmittedTask] = useState<Task | null>(null);
  const task = submittedTask ?? latestTask;
  const stops = task.stops.filter((stop) => canMoveStop(stop, task));
  const [chosenIds, setChosenIds] = useState(() => new Set(stopId ? [stopId] : stops.map((stop) => stop.id)));
  // The driver can finish a chosen stop while this form is open.
  const stopIds = stops.map((stop) => stop.id).filter((id) => chosenIds.has(id));
  const isAllChosen = stopIds.length === stops.length;
  const isNoneChosen = stopIds.length === 0;
  const [isReassigning, setIsReassigning] = useState(false);

  const date = task.delivery_date > today ? task.delivery_date : today;
  const { form, submitForm, submitError } = useTargetForm(task, { kind: 'existing', date, driver: null }, saveMove);
  const { isDirty, isSubmitting } = form.formState;
  const closeForm = useCloseForm(isDirty && stops.length > 0);
  const reportTransfer = useTransferReport(closeForm);
  const sendMove = useIdempotentRequest((move: Omit<Move, 'client_id'>, clientId) =>
    moveStops({ taskId: task.id, move: { ...move, client_id: clientId } }).unwrap(),
  );

  async function saveMove(target: TransferTarget): Promise<void> {
    setSubmittedTask(task);
    try {
      const transfer = await sendMove({ ...target, stop_ids: stopIds });
      const summary = t('move.done', { count: transfer.savedInput.stop_ids.length, ref: transfer.result.ref });
      await reportTransfer(transfer, summary);
    } catch (error) {
      if (isRefusal(error)) setSubmittedTask(null);
      throw error;
    }
  }

  if (stops.length === 0) {
    return (
      <Screen header={header}>
        <EmptyState icon="check-all" title={t('move.emptyTitle')} message={t('move.emptyMessage')} />
      </Screen>
    );
  }
  return (
    <Screen
      scroll={false}
      header={header}
      footer={
        isAllChosen && !canEmptyTask(task) ? (
          <ActionBar hint={t('move.reassignInstead')}>
            <Button label={t('actions.reassign')} onPress={() => setIsReassigning(true)} />
          </ActionBar>
        ) : (
          <ActionBar hint={isNoneChosen ? t('move.chooseStops') : undefined} error={submitError}>
            <Button
              label={isNoneChosen ? t('actions.moveStops') : t('move.submit', { count: stopIds.length })}
              disabled={isNoneChosen}
              loading={isSubmitting}
              onPress={submitForm}
            />
          </ActionBar>
        )
      }
    >
      <StopChecklist
        stops={stops}
        chosenIds={new Set(stopIds)}
        onChange={setChosenIds}
        header={
          <>
            <SectionTitle title={t('target.title')} />
            <TargetFields control={form.control} excludedTaskId={task.id} />
          </>
        }
      />
      {isReassigning && <ReassignSheet task={task} onClose={() => setIsReassigning(false)} onReassigned={closeForm} />}
    </Screen>
  );
}
