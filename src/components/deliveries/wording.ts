import type { TFunction } from 'i18next';

import type { Delivery, DeliveryAttempt, DeliveryReceipt } from '../../store/api';

export type Translate = TFunction<['customer', 'common']>;

export function describeReceiver(t: Translate, receipt: DeliveryReceipt): string | undefined {
  if (!receipt.receiver_name) return undefined;
  return t(receipt.mode === 'signature' ? 'receipt.signedBy' : 'receipt.receivedBy', { name: receipt.receiver_name });
}

/** "2 packages", or "2 of 3 packages" after a partial delivery. */
export function describePackages(t: Translate, delivery: Delivery): string | undefined {
  const count = delivery.package_codes.length;
  const undeliveredCount = delivery.final_attempt?.undelivered_codes.length ?? 0;
  if (count === 0) return undefined;
  if (undeliveredCount === 0) return t('common:counts.packages', { count });
  return t('packagesDelivered', { count, delivered: Math.max(0, count - undeliveredCount) });
}

/** A few words: who received the packages, or else why nobody did. */
export function describeAttempt(t: Translate, attempt: DeliveryAttempt): string | undefined {
  if (attempt.receipt) return describeReceiver(t, attempt.receipt);
  if (attempt.outcome === 'not_attempted') return t('notAttempted');
  return attempt.issue_category ? t(`common:feedbackCategory.${attempt.issue_category}`) : undefined;
}

/** A sentence on what went wrong in `attempt`. */
export function explainIssue(t: Translate, attempt: DeliveryAttempt): string | undefined {
  if (attempt.outcome === 'not_attempted') return t('issue.not_attempted');
  return attempt.issue_category ? t(`issue.${attempt.issue_category}`) : undefined;
}
