import type { TFunction } from 'i18next';
import { z } from 'zod';

import { toLatinDigits } from '../../../domain/digits';
import { isValidReceiptCode, isValidReceiverName } from '../../../domain/receipts';
import type { ReceiptMode } from '../../../store/api';

export interface ReceiptValues {
  receiverName: string;
  code: string;
  hasSignature: boolean;
  slipUri: string;
  remark: string;
}

/** The customer's screen groups the digits, so a pasted code can contain spaces. */
function normalizeReceiptCode(code: string): string {
  return toLatinDigits(code).replace(/\s/g, '');
}

export function createReceiptSchema(
  mode: ReceiptMode,
  t: TFunction<'driver'>,
): z.ZodType<ReceiptValues, ReceiptValues> {
  return z.object({
    receiverName: z.string().refine((name) => mode === 'code' || isValidReceiverName(name), t('receipt.nameRequired')),
    code: z
      .string()
      .overwrite(normalizeReceiptCode)
      .refine((code) => mode !== 'code' || isValidReceiptCode(code), t('receipt.codeInvalid')),
    hasSignature: z.boolean().refine((hasInk) => mode !== 'signature' || hasInk, t('receipt.signatureRequired')),
    slipUri: z.string().refine((uri) => mode !== 'photo_slip' || uri !== '', t('receipt.photoRequired')),
    remark: z.string(),
  });
}
