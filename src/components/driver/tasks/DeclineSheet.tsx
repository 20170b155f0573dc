import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { MAX_NOTE_LENGTH } from '../../../domain/textLimits';
import { useDriverActions } from '../../../hooks/useDriverActions';
import type { DriverTask } from '../../../store/api';
import { Button, FormTextField, Pill, PillRow, Sheet, useToast } from '../../shared';
import { usePendingAction } from '../usePendingAction';

const COMMON_REASONS = ['vehicle', 'unwell', 'dayOff', 'tooManyStops'] as const;

interface DeclineSheetProps {
  task: DriverTask;
  onClose: () => void;
}

export function DeclineSheet({ task, onClose }: DeclineSheetProps): ReactElement {
  const { t } = useTranslation('driver');
  const { declineTask } = useDriverActions();
  const { showToast } = useToast();
  const { control, handleSubmit, setValue } = useForm({
    resolver: zodResolver(z.object({ reason: z.string().trim().min(1, t('decline.reasonRequired')) })),
    defaultValues: { reason: '' },
  });
  const reason = useWatch({ control, name: 'reason' });

  const decline = usePendingAction(
    handleSubmit(async (values) => {
      await declineTask(task.id, values.reason);
      onClose();
      showToast(t('decline.done', { ref: task.ref }));
    }),
  );

  return (
    <Sheet
      visible
      title={t('decline.title', { ref: task.ref })}
      subtitle={t('decline.message')}
      isDirty={reason.trim() !== ''}
      onClose={onClose}
    >
      <PillRow wrap>
        {COMMON_REASONS.map((key) => t(`decline.reasons.${key}`)).map((label) => (
          <Pill
            key={label}
            role="radio"
            label={label}
            selected={label === reason}
            onPress={() => setValue('reason', label, { shouldValidate: true })}
          />
        ))}
      </PillRow>
      <FormTextField
        control={control}
        name="reason"
        label={t('decline.reason')}

        maxLength={MAX_NOTE_LENGTH}
        multiline
      />
      <Button label={t('decline.confirm')} variant="danger" loading={decline.isPending} onPress={decline.run} />
    </Sheet>
  );
}
