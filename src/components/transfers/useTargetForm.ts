import { zodResolver } from '@hookform/resolvers/zod';
import type { TFunction } from 'i18next';
import { useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { MAX_TASK_REF_LENGTH } from '../../domain/textLimits';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { toApiError, type MemberReference, type TaskReference, type Transfer } from '../../store/api';

export interface TargetValues {
  kind: 'existing' | 'new';
  date: string;
  taskId: string | null;
  ref: string;
  driver: MemberReference | null;
}

export type TransferTarget = Omit<Transfer, 'client_id'>;

interface TargetForm {
  form: UseFormReturn<TargetValues>;
  /** Validates the fields, and then calls `onSubmit`. */
  submitForm: () => Promise<void>;
  /** A failure that belongs to no field. */
  submitError: unknown;
}

function createTargetSchema(t: TFunction<'dispatcher'>): z.ZodType<TargetValues, TargetValues> {
  return z
    .object({
      kind: z.enum(['existing', 'new']),
      date: z.string(),
      taskId: z.string().nullable(),
      ref: z.string().trim(),
      driver: z.custom<MemberReference>().nullable(),
    })
    .refine(({ kind, taskId }) => kind === 'new' || taskId, { path: ['taskId'], error: t('target.taskRequired') })
    .refine(({ kind, ref }) => kind === 'existing' || ref, { path: ['ref'], error: t('target.refRequired') })
    .refine(({ kind, driver }) => kind === 'existing' || driver, { path: ['driver'], error: t('driver.required') });
}

function buildTarget({ kind, date, taskId, ref, driver }: TargetValues): TransferTarget {
  return kind === 'new' && driver
    ? { new_task: { ref, delivery_date: date, driver_id: driver.id } }
    : { target_task_id: taskId };
}

/** The choice of the task that receives moved or rescheduled stops. */
export function useTargetForm(
  sourceTask: TaskReference,
  defaults: Pick<TargetValues, 'kind' | 'date' | 'driver'>,
  onSubmit: (target: TransferTarget) => Promise<void>,
): TargetForm {
  const { t } = useTranslation('dispatcher');
  const getErrorMessage = useErrorMessage();
  const [submitError, setSubmitError] = useState<unknown>();
  const form = useForm<TargetValues>({
    resolver: zodResolver(createTargetSchema(t)),
    defaultValues: { ...defaults, taskId: null, ref: `${sourceTask.ref.slice(0, MAX_TASK_REF_LENGTH - 2)}-B` },
  });

  const submitForm = form.handleSubmit(async (values) => {
    setSubmitError(undefined);
    try {
      await onSubmit(buildTarget(values));
    } catch (error) {
      if (toApiError(error).error_code !== 'reference_exists') setSubmitError(error);
      else form.setError('ref', { message: getErrorMessage(error) }, { shouldFocus: true });
    }
  });

  return { form, submitForm, submitError };
}
