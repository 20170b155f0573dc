import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useIdempotentRequest } from '../../hooks/useIdempotentRequest';
import { useRecordOutcomeMutation, type StopWithTask } from '../../store/api';
import { uploadPhoto } from '../../store/api/uploadPhoto';
import { useAppDispatch } from '../../store/hooks';
import { ActionBar, Button, Screen, Text, useCloseForm, useConfirm, useToast } from '../shared';
import { StopSummaryCard } from '../stopDetail/StopSummaryCard';
import { OutcomeFields } from './OutcomeFields';
import { buildOutcomeBody, createOutcomeSchema, type OutcomeBody, type OutcomeValues } from './outcomeSchema';

export function OutcomeForm({ header, stop }: { header: ReactElement; stop: StopWithTask }): ReactElement {
  const { t } = useTranslation(['dispatcher', 'common']);
  const dispatch = useAppDispatch();
  const { showToast } = useToast();
  const confirm = useConfirm();
  const [recordOutcome] = useRecordOutcomeMutation();
  const sendOutcome = useIdempotentRequest((body: OutcomeBody, clientId) =>
    recordOutcome({ stopId: stop.id, outcomeInput: { ...body, client_id: clientId } }).unwrap(),
  );
  const { control, handleSubmit, formState } = useForm<OutcomeValues>({
    resolver: zodResolver(createOutcomeSchema(t, stop.expected_codes.length > 0)),
    defaultValues: {
      outcome: 'delivered',
      reason: '',
      receiverName: '',
      category: 'recipient_absent',
      undeliveredCodes: [],
      photo: null,
    },
  });
  const closeForm = useCloseForm(formState.isDirty);

  function confirmCorrection({ outcome }: OutcomeBody): Promise<boolean> {
    return confirm({
      title: t('earlierSave.title'),
      message: t('earlierSave.outcomeMessage', { status: t(`common:status.${outcome}`) }),
      confirmLabel: t('outcome.correct'),
      cancelLabel: t('earlierSave.keepOutcome'),
    });
  }

  const save = useAsyncAction(async (values: OutcomeValues) => {
    const photo = values.outcome === 'pending' ? null : values.photo;
    const imageKey = photo && (await dispatch(uploadPhoto(photo.uri, photo.clientId)));
    const body = buildOutcomeBody(values, imageKey);
    const { savedInput, isEarlierInput } = await sendOutcome(body);
    if (isEarlierInput) {
      if (!(await confirmCorrection(savedInput))) return closeForm();
      await sendOutcome(body);
    }
    showToast(t('outcome.done'));
    closeForm();
  });

  return (
    <Screen
      header={header}
      footer={
        <ActionBar error={save.error}>
          <Button label={t('outcome.save')} loading={save.isRunning} onPress={handleSubmit(save.run)} />
        </ActionBar>
      }
    >
      <StopSummaryCard stop={stop} />
      <OutcomeFields control={control} stop={stop} />
      <Text variant="caption" color="textSecondary">
        {t('outcome.hint')}
      </Text>
    </Screen>
  );
}
