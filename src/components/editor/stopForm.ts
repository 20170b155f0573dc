import { z } from 'zod';

import type { StopLocation } from '../../domain/addressMatch';
import { addCodes, splitCodes } from '../../domain/codeList';
import { formatPhone, toE164 } from '../../domain/phone';
import { i18n } from '../../i18n';
import type { CustomerReference } from '../../store/api';
import { createOptionalEmailSchema, createOptionalPhoneSchema } from '../customers/contactSchemas';
import { RECEIPT_MODES } from './ReceiptModesField';
import type { StopContent } from './taskDraft';

/** A stop of a draft needs only its address. With `isPublished`, it needs everything that a driver does. */
export function createStopSchema(phoneRegion: string, isPublished: boolean) {
  return z.object({
    customer: z
      .custom<CustomerReference | null>()
      .refine((customer) => !isPublished || customer !== null, i18n.t('editor:stop.customerRequired')),
    location: z
      .custom<StopLocation>()
      .refine(({ address }) => address.trim() !== '', i18n.t('editor:stop.addressRequired'))
      .refine(({ lat }) => !isPublished || lat !== null, i18n.t('editor:stop.pinRequired')),
    contact_phone: createOptionalPhoneSchema(phoneRegion),
    packages: z
      .object({ codes: z.array(z.string()), typedText: z.string() })
      .superRefine(({ codes, typedText }, context) => {
        const { problem } = addCodes(codes, splitCodes(typedText));
        if (problem && problem !== 'duplicate')
          context.addIssue({ code: 'custom', message: i18n.t(`editor:codes.problem.${problem}`) });
      }),
    allowed_receipt_modes: z.array(z.enum(RECEIPT_MODES)).min(isPublished ? 1 : 0, i18n.t('editor:receipt.required')),
    window: z
      .object({ start: z.string().nullable(), end: z.string().nullable() })
      .refine(({ start, end }) => !start || !end || start < end, i18n.t('editor:window.invalid')),
    recipient_name: z.string().trim(),
    recipient_email: createOptionalEmailSchema(),
    order_reference: z.string().trim(),
    notes: z.string().trim(),
  });
}

export type StopFormValues = z.infer<ReturnType<typeof createStopSchema>>;

export function toStopFormValues(content: StopContent, phoneRegion: string): StopFormValues {
  const { address, lat, lng, pin_is_approximate } = content;
  return {
    customer: content.customer,
    location: { address, lat, lng, pin_is_approximate },
    contact_phone: formatPhone(content.contact_phone, phoneRegion),
    packages: { codes: content.expected_codes, typedText: '' },
    allowed_receipt_modes: content.allowed_receipt_modes,
    window: { start: content.window_start, end: content.window_end },
    recipient_name: content.recipient_name ?? '',
    recipient_email: content.recipient_email ?? '',
    order_reference: content.order_reference ?? '',
    notes: content.notes ?? '',
  };
}

export function toStopContent(values: StopFormValues, phoneRegion: string): StopContent {
  return {
    customer: values.customer,
    ...values.location,
    address: values.location.address.trim(),
    contact_phone: toE164(values.contact_phone, phoneRegion),
    // A code that was typed but not yet added still counts.
    expected_codes: addCodes(values.packages.codes, splitCodes(values.packages.typedText)).codes,
    allowed_receipt_modes: values.allowed_receipt_modes,
    window_start: values.window.start,
    window_end: values.window.end,
    recipient_name: values.recipient_name || null,
    recipient_email: values.recipient_email.toLowerCase() || null,
    order_reference: values.order_reference || null,
    notes: values.notes || null,
  };
}
