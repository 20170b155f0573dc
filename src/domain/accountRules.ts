import { z } from 'zod';

import { toLatinDigits } from './digits';

export const SIGN_IN_CODE_LENGTH = 6;
export const MAX_DISPLAY_NAME_LENGTH = 80;
export const MAX_COMPANY_NAME_LENGTH = 120;
export const AVERAGE_SPEED_RANGE_KMH = { min: 5, max: 130 } as const;

const MAX_EMAIL_LENGTH = 254;

/** Keeps the digits of typed or pasted text, up to a code's length. */
export function extractSignInCode(text: string): string {
  return toLatinDigits(text).replace(/\D/g, '').slice(0, SIGN_IN_CODE_LENGTH);
}

/** Trims and lowercases an address, as the server does. */
export function createEmailSchema(errorMessage: string): z.ZodType<string, string> {
  const emailSchema = z
    .email({ pattern: z.regexes.unicodeEmail, error: errorMessage })
    .max(MAX_EMAIL_LENGTH, errorMessage);
  return z.string().trim().toLowerCase().pipe(emailSchema);
}
