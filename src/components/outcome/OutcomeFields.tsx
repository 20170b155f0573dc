import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { canResetStop } from '../../domain/officeRules';
import { STOP_OUTCOMES } from '../../domain/stopOutcomes';
import { MAX_NAME_LENGTH, MAX_NOTE_LENGTH } from '../../domain/textLimits';
import type { FeedbackCategory, OfficeOutcome, StopWithTask } from '../../store/api';
import { FormTextField, Notice, Pill, PillRow, SectionTitle, SelectField } from '../shared';
import { isHandedOver, type OutcomeValues } from './outcomeSchema';
import { SlipPhotoField } from './SlipPhotoField';
import { UndeliveredCodesField } from './UndeliveredCodesField';

const FAILURE_CATEGORIES: FeedbackCategory[] = ['recipient_absent', 'address_wrong', 'refused', 'damaged', 'other'];

export function OutcomeFields({
  control,
  stop,
}: {
  control: Control<OutcomeValues>;
  stop: StopWithTask;
}): ReactElement {
  const { t } = useTranslation(['dispatcher', 'common']);
  const { field: outcome } = useController({ control, name: 'outcome' });
  const { field: category } = useController({ control, name: 'category' });
  const { field: photo } = useController({ control, name: 'photo' });
  const outcomes: readonly OfficeOutcome[] = canResetStop(stop, stop.task)
    ? [...STOP_OUTCOMES, 'pending']
    : STOP_OUTCOMES;

  return (
    <>
      <View>
        <SectionTitle title={t('outcome.label')} />
        <PillRow wrap>
          {outcomes.map((option) => (
            <Pill
              key={option}
              role="radio"
              label={t(`common:status.${option}`)}
              selected={option === outcome.value}
              onPress={() => outcome.onChange(option)}
            />
          ))}
        </PillRow>
      </View>
      {outcome.value === 'pending' && <Notice tone="info" message={t('outcome.pendingHint')} />}
      {outcome.value === 'partial' && stop.expected_codes.length > 0 && (
        <UndeliveredCodesField control={control} expectedCodes={stop.expected_codes} />
      )}
      {outcome.value === 'failed' && (
        <SelectField
          label={t('outcome.category')}
          options={FAILURE_CATEGORIES.map((value) => ({ value, label: t(`common:feedbackCategory.${value}`) }))}
          value={category.value}
          onChange={category.onChange}
        />
      )}
      {isHandedOver(outcome.value) && (
        <FormTextField
          control={control}
          name="receiverName"
          label={t('outcome.receiverName')}
          autoCapitalize="words"
          maxLength={MAX_NAME_LENGTH}
        />
      )}
      <FormTextField
        control={control}
        name="reason"
        label={t('outcome.reason')}
        placeholder={t('outcome.reasonExample')}
        multiline
        showCounter
        maxLength={MAX_NOTE_LENGTH}
      />
      {outcome.value !== 'pending' && <SlipPhotoField value={photo.value} onChange={photo.onChange} />}
    </>
  );
}
