import type { DriverAttempt, FeedbackCategory, FeedbackOutcome } from '../../../store/api';

export const MAX_PHOTO_COUNT = 5;

/** A photo of the report that is being changed, or one just taken. */
export type FeedbackPhoto = { mediaKey: string } | { uri: string };

export interface FeedbackValues {
  category: FeedbackCategory | null;
  note: string;
  photos: FeedbackPhoto[];
  outcome: FeedbackOutcome;
  undeliveredCodes: string[];
}

export function getInitialValues(attempt: DriverAttempt | null): FeedbackValues {
  const feedback = attempt?.feedback;
  // A retry ends the attempt, so it is not preselected once the attempt has a receipt.
  const defaultOutcome = attempt?.receipt ? 'partial' : 'retry';
  return {
    category: feedback?.category ?? null,
    note: feedback?.note ?? '',
    photos: feedback?.photo_keys.map((mediaKey) => ({ mediaKey })) ?? [],
    outcome: feedback?.outcome ?? defaultOutcome,
    undeliveredCodes: feedback?.undelivered_codes ?? [],
  };
}

/** Returns what must still be filled in before the report can be sent. */
export function findMissingInput(
  { category, outcome, undeliveredCodes }: FeedbackValues,
  expectedCodes: readonly string[],
): 'category' | 'undelivered' | undefined {
  if (category === null) return 'category';
  const needsPackages = outcome === 'partial' && expectedCodes.length > 0;
  return needsPackages && undeliveredCodes.length === 0 ? 'undelivered' : undefined;
}
