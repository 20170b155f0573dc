import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { addDays, useFormatters } from '../../i18n';
import { useRescheduleStopMutation, type StopDetail, type Transfer } from '../../store/api';
import { ActionBar, Button, Screen, SectionTitle, Text, useDiscardGuard, useToast } from '../shared';
import { StopSummaryCard } from '../stopDetail/StopSummaryCard';
import { TargetFields } from './TargetFields';
import { useTargetForm } from './useTargetForm';

/** A partial stop is rescheduled with the packages that it lists as undelivered, and any other with all of its own. */
function getRemainingCodes({ stop, attempts, current_attempt_id }: StopDetail): string[] {
  const undeliveredCodes = attempts.find(({ id }) => id === current_attempt_id)?.feedback?.undelivered_codes ?? [];
  return stop.status === 'partial' && undeliveredCodes.length > 0 ? undeliveredCodes : stop.expected_codes;
}

export function RescheduleForm({ header, detail }: { header: ReactElement; detail: StopDetail }): ReactElement {
  const { t } = useTranslation('dispatcher');
  const navigation = useNavigation();
  const { showToast } = useToast();
  const { getToday } = useFormatters();
  const [rescheduleStop] = useRescheduleStopMutation();
  const { stop } = detail;
  const { task } = stop;
  const codes = getRemainingCodes(detail);

  const driver = task.driver?.active ? task.driver : null;
  const date = addDays(getToday(), 1);
  const { form, submitForm, submitError } = useTargetForm(task, { kind: 'new', date, driver }, saveReschedule);
  const { allowLeave } = useDiscardGuard(form.formState.isDirty);

  async function saveReschedule(transfer: Transfer): Promise<void> {
    const target = await rescheduleStop({ stopId: stop.id, transfer }).unwrap();
    showToast(t('reschedule.done', { ref: target.ref }));
    allowLeave();
    navigation.goBack();
  }

  return (
    <Screen
      header={header}
      footer={
        <ActionBar error={submitError}>
          <Button label={t('actions.reschedule')} loading={form.formState.isSubmitting} onPress={submitForm} />
        </ActionBar>
      }
    >
      <StopSummaryCard stop={stop}>
        {codes.length > 0 && (
          <Text variant="bodySmall" numberOfLines={4}>
            {t('reschedule.packages', { codes: codes.join(', ') })}
          </Text>
        )}
      </StopSummaryCard>
      <SectionTitle title={t('reschedule.target')} />
      <TargetFields control={form.control} />
      <Text variant="caption" color="textSecondary">
        {t('reschedule.hint')}
      </Text>
    </Screen>
  );
}
