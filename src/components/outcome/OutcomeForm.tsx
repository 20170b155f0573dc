import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useDevice } from '../../services/device';
import { useRecordOutcomeMutation, type StopWithTask } from '../../store/api';
import { uploadPhoto } from '../../store/api/uploadPhoto';
import { useAppDispatch } from '../../store/hooks';
import { ActionBar, Button, Screen, Text, useDiscardGuard, useToast } from '../shared';
import { StopSummaryCard } from '../stopDetail/StopSummaryCard';
import { OutcomeFields } from './OutcomeFields';
import { buildOutcomeInput, createOutcomeSchema, type OutcomeValues } from './outcomeSchema';

export function OutcomeForm({ header, stop }: { header: ReactElement; stop: StopWithTask }): ReactElement {
  const { t } = useTranslation('dispatcher');
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { showToast } = useToast();
  const [recordOutcome] = useRecordOutcomeMutation();
  // One id for the form's life: a retry after a lost response must not record the outcome twice.
  const [clientId] = useState(useDevice().createId);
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
  const { allowLeave } = useDiscardGuard(formState.isDirty);

  const save = useAsyncAction(async (values: OutcomeValues) => {
    const photo = values.outcome === 'pending' ? null : values.photo;
    const imageKey = photo && (await dispatch(uploadPhoto(photo.uri, photo.clientId)));
    await recordOutcome({ stopId: stop.id, outcomeInput: buildOutcomeInput(clientId, values, imageKey) }).unwrap();
    showToast(t('outcome.done'));
    allowLeave();
    navigation.goBack();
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
