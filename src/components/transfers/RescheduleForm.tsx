import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useIdempotentRequest } from '../../hooks/useIdempotentRequest';
import { addDays, useFormatters } from '../../i18n';
import { useRescheduleStopMutation, type StopDetail } from '../../store/api';
import { ActionBar, Button, Screen, SectionTitle, Text, useCloseForm } from '../shared';
import { StopSummaryCard } from '../stopDetail/StopSummaryCard';
import { TargetFields } from './TargetFields';
import { useTargetForm, type TransferTarget } from './useTargetForm';
import { useTransferReport } from './useTransferReport';

/** A partial stop is rescheduled with the packages that it lists as undelivered, and any other with all of its own. */
function getRemainingCodes({ stop, attempts, current_attempt_id }: StopDetail): string[] {
  const undeliveredCodes = attempts.find(({ id }) => id === current_attempt_id)?.feedback?.undelivered_codes ?? [];
  return stop.status === 'partial' && undeliveredCodes.length > 0 ? undeliveredCodes : stop.expected_codes;
}

export function RescheduleForm({ header, detail }: { header: ReactElement; detail: StopDetail }): ReactElement {
  const { t } = useTranslation('dispatcher');
  const { getToday } = useFormatters();
  const [rescheduleStop] = useRescheduleStopMutation();
  const { stop } = detail;
  const { task } = stop;
  const codes = getRemainingCodes(detail);

  const driver = task.driver?.active ? task.driver : null;
  const date = addDays(getToday(), 1);
  const { form, submitForm, submitError } = useTargetForm(task, { kind: 'new', date, driver }, saveReschedule);
  const reportTransfer = useTransferReport(useCloseForm(form.formState.isDirty));
  const sendReschedule = useIdempotentRequest((target: TransferTarget, clientId) =>
    rescheduleStop({ stopId: stop.id, transfer: { ...target, client_id: clientId } }).unwrap(),
  );

  async function saveReschedule(target: TransferTarget): Promise<void> {
    const transfer = await sendReschedule(target);
    await reportTransfer(transfer, t('reschedule.done', { ref: transfer.result.ref }));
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
