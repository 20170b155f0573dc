import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { canEmptyTask, canMoveStop } from '../../domain/officeRules';
import { useFormatters } from '../../i18n';
import { useMoveStopsMutation, type Task, type Transfer } from '../../store/api';
import { ActionBar, Button, EmptyState, Screen, SectionTitle, useDiscardGuard, useToast } from '../shared';
import { ReassignSheet } from '../tasks/ReassignSheet';
import { StopChecklist } from './StopChecklist';
import { TargetFields } from './TargetFields';
import { useTargetForm } from './useTargetForm';

interface MoveStopsFormProps {
  header: ReactElement;
  task: Task;
  /** Without it, every unfinished stop starts selected. */
  stopId?: string;
}

export function MoveStopsForm({ header, task, stopId }: MoveStopsFormProps): ReactElement {
  const { t } = useTranslation('dispatcher');
  const navigation = useNavigation();
  const { showToast } = useToast();
  const today = useFormatters().getToday();
  const [moveStops] = useMoveStopsMutation();
  const stops = task.stops.filter((stop) => canMoveStop(stop, task));
  const [chosenIds, setChosenIds] = useState(() => new Set(stopId ? [stopId] : stops.map((stop) => stop.id)));
  // The driver can finish a chosen stop while this form is open.
  const stopIds = stops.map((stop) => stop.id).filter((id) => chosenIds.has(id));
  const isAllChosen = stopIds.length === stops.length;
  const isNoneChosen = stopIds.length === 0;
  const [isReassigning, setIsReassigning] = useState(false);

  const date = task.delivery_date > today ? task.delivery_date : today;
  const { form, submitForm, submitError } = useTargetForm(task, { kind: 'existing', date, driver: null }, saveMove);
  const { isDirty, isSubmitting, isSubmitSuccessful } = form.formState;
  const { allowLeave } = useDiscardGuard(isDirty);

  async function saveMove(transfer: Transfer): Promise<void> {
    const target = await moveStops({ taskId: task.id, move: { ...transfer, stop_ids: stopIds } }).unwrap();
    showToast(t('move.done', { count: stopIds.length, ref: target.ref }));
    leaveScreen();
  }

  function leaveScreen(): void {
    allowLeave();
    navigation.goBack();
  }

  if (stops.length === 0 && !isSubmitting && !isSubmitSuccessful) {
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
      {isReassigning && (
        <ReassignSheet task={task} onClose={() => setIsReassigning(false)} onReassigned={leaveScreen} />
      )}
    </Screen>
  );
}
