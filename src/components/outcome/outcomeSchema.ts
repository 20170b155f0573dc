import type { TFunction } from 'i18next';
import { z } from 'zod';

import type { FeedbackCategory, OfficeOutcome, OutcomeInput } from '../../store/api';

export interface SlipPhoto {
  uri: string;
  /** Makes a repeated upload of the same photo harmless. */
  clientId: string;
}

export interface OutcomeValues {
  outcome: OfficeOutcome;
  reason: string;
  receiverName: string;
  category: FeedbackCategory;
  undeliveredCodes: string[];
  photo: SlipPhoto | null;
}

export type OutcomeBody = Omit<OutcomeInput, 'client_id'>;

export function isHandedOver(outcome: OfficeOutcome): boolean {
  return outcome === 'delivered' || outcome === 'partial';
}

export function createOutcomeSchema(
  t: TFunction<'dispatcher'>,
  hasPackages: boolean,
): z.ZodType<OutcomeValues, OutcomeValues> {
  return z
    .object({
      outcome: z.custom<OfficeOutcome>(),
      reason: z.string().trim().min(1, t('outcome.reasonRequired')),
      receiverName: z.string().trim(),
      category: z.custom<FeedbackCategory>(),
      undeliveredCodes: z.array(z.string()),
      photo: z.custom<SlipPhoto>().nullable(),
    })
    .refine(({ outcome, undeliveredCodes }) => outcome !== 'partial' || !hasPackages || undeliveredCodes.length > 0, {
      path: ['undeliveredCodes'],
      error: t('outcome.packagesRequired'),
    });
}

/** Leaves out the fields that the form hides for the chosen outcome. */
export function buildOutcomeBody(values: OutcomeValues, imageKey: string | null): OutcomeBody {
  const { outcome } = values;
  return {
    outcome,
    reason: values.reason,
    receiver_name: isHandedOver(outcome) ? values.receiverName : '',
    category: outcome === 'failed' ? values.category : null,
    undelivered_codes: outcome === 'partial' ? values.undeliveredCodes : [],
    image_key: imageKey,
  };
}
