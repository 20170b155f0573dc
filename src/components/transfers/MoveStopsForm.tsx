import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { canEmptyTask, canMoveStop } from '../../domain/officeRules';
import { useFormatters } from '../../i18n';
import { useMoveStopsMutation, type Task, type Transfer } from '../../store/api';
import { spacing, statusTones } from '../../theme';
import {
  ActionBar,
  Button,
  EmptyState,
  IconDisc,
  ListCardItem,
  OptionRow,
  Screen,
  SectionTitle,
  useDiscardGuard,
  useToast,
} from '../shared';
import { TargetFields } from './TargetFields';
import { useTargetForm } from './useTargetForm';

interface MoveStopsFormProps {
  header: ReactElement;
  task: Task;
  /** Without it, every unfinished stop starts selected. */
  stopId?: string;
}

export function MoveStopsForm({ header, task, stopId }: MoveStopsFormProps): ReactElement {
  const { t } = useTranslation(['dispatcher', 'common']);
  const navigation = useNavigation();
  const { showToast } = useToast();
  const today = useFormatters().getToday();
  const [moveStops] = useMoveStopsMutation();
  const stops = task.stops.filter((stop) => canMoveStop(stop, task));
  const [chosenIds, setChosenIds] = useState(() => new Set(stopId ? [stopId] : stops.map((stop) => stop.id)));
  // The driver can finish a chosen stop while this form is open.
  const stopIds = stops.map((stop) => stop.id).filter((id) => chosenIds.has(id));
  const isAllChosen = stopIds.length === stops.length;

  const date = task.delivery_date > today ? task.delivery_date : today;
  const { form, submitForm, submitError } = useTargetForm(task, { kind: 'existing', date, driver: null }, saveMove);
  const { isDirty, isSubmitting, isSubmitSuccessful } = form.formState;
  const { allowLeave } = useDiscardGuard(isDirty);

  async function saveMove(transfer: Transfer): Promise<void> {
    const target = await moveStops({ taskId: task.id, move: { ...transfer, stop_ids: stopIds } }).unwrap();
    showToast(t('move.done', { count: stopIds.length, ref: target.ref }));
    allowLeave();
    navigation.goBack();
  }

  function toggleStop(id: string): void {
    const nextIds = new Set(chosenIds);
    if (!nextIds.delete(id)) nextIds.add(id);
    setChosenIds(nextIds);
  }

  function getBlockingHint(): string | undefined {
    if (stopIds.length === 0) return t('move.chooseStops');
    return isAllChosen && !canEmptyTask(task) ? t('move.reassignInstead') : undefined;
  }

  if (stops.length === 0 && !isSubmitting && !isSubmitSuccessful) {
    return (
      <Screen header={header}>
        <EmptyState icon="check-all" title={t('move.emptyTitle')} message={t('move.emptyMessage')} />
      </Screen>
    );
  }
  const hint = getBlockingHint();
  return (
    <Screen
      scroll={false}
      header={header}
      footer={
        <ActionBar hint={hint} error={submitError}>
          <Button
            label={stopIds.length > 0 ? t('move.submit', { count: stopIds.length }) : t('actions.moveStops')}
            disabled={hint !== undefined}
            loading={isSubmitting}
            onPress={submitForm}
          />
        </ActionBar>
      }
    >
      <FlashList
        data={stops}
        extraData={chosenIds}
        keyExtractor={(stop) => stop.id}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.list}
        ListHeaderComponent={
          <View style={styles.fields}>
            <SectionTitle title={t('target.title')} />
            <TargetFields control={form.control} excludedTaskId={task.id} />
            <SectionTitle
              title={t('move.stops')}
              action={
                <Button
                  variant="text"
                  label={t(isAllChosen ? 'move.selectNone' : 'move.selectAll')}
                  onPress={() => setChosenIds(new Set(isAllChosen ? [] : stops.map((stop) => stop.id)))}
                />
              }
              style={styles.stopsTitle}
            />
          </View>
        }
        renderItem={({ item: stop, index }) => (
          <ListCardItem isFirst={index === 0} isLast={index === stops.length - 1}>
            <OptionRow
              role="checkbox"
              leading={<IconDisc text={stop.number} tone={statusTones[stop.status]} />}
              label={stop.name ?? stop.address}
              description={
                stop.status === 'pending' ? stop.address : `${t(`common:status.${stop.status}`)} · ${stop.address}`
              }
              selected={chosenIds.has(stop.id)}
              onPress={() => toggleStop(stop.id)}
            />
          </ListCardItem>
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { padding: spacing.lg },
  fields: { gap: spacing.md, marginBottom: spacing.md },
  stopsTitle: { marginTop: spacing.sm },
});
