const ZERO_WIDTH_SPACE = '\u200b';

/** Lets an `email` that is wider than its line wrap at the `@`. For display only. */
export function allowBreakBeforeDomain(email: string): string {
  return email.replace('@', `${ZERO_WIDTH_SPACE}@`);
}
