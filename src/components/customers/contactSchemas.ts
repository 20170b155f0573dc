import { z } from 'zod';

import { createEmailSchema } from '../../domain/accountRules';
import { getPhoneProblem } from '../../domain/phone';
import { i18n } from '../../i18n';

export const PHONE_INPUT_PROPS = { keyboardType: 'phone-pad', autoComplete: 'off', maxLength: 40 } as const;

export const EMAIL_INPUT_PROPS = {
  keyboardType: 'email-address',
  autoCapitalize: 'none',
  autoComplete: 'off',
  autoCorrect: false,
  maxLength: 254,
} as const;

export function createOptionalPhoneSchema(phoneRegion: string): z.ZodString {
  return z
    .string()
    .trim()
    .superRefine((text, context) => {
      const problem = text && getPhoneProblem(text, phoneRegion);
      if (problem) context.addIssue({ code: 'custom', message: i18n.t(`customers:phoneProblem.${problem}`) });
    });
}

export function createOptionalEmailSchema(): z.ZodString {
  const message = i18n.t('customers:invalidEmail');
  return z
    .string()
    .trim()
    .refine((text) => !text || createEmailSchema(message).safeParse(text).success, message);
}
