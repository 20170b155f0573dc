export const STOP_OUTCOMES = ['delivered', 'partial', 'failed'] as const;

export type StopOutcome = (typeof STOP_OUTCOMES)[number];

export function isFinishedStatus(status: string | null | undefined): status is StopOutcome {
  return STOP_OUTCOMES.some((outcome) => outcome === status);
}
