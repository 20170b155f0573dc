// The full metadata checks digits as the server does. The default set checks little more than the length.
import {
  isSupportedCountry,
  parsePhoneNumberFromString,
  validatePhoneNumberLength,
  type CountryCode,
} from 'libphonenumber-js/max';

type PhoneProblem = 'too_short' | 'too_long' | 'invalid';

function toCountryCode(region: string): CountryCode | undefined {
  return isSupportedCountry(region) ? region : undefined;
}

/** `region` is the country of a number that has no international prefix. Returns undefined for a valid number. */
export function getPhoneProblem(text: string, region: string): PhoneProblem | undefined {
  const defaultCountry = toCountryCode(region);
  if (parsePhoneNumberFromString(text, { defaultCountry, extract: false })?.isValid()) return undefined;
  const lengthProblem = validatePhoneNumberLength(text, defaultCountry);
  if (lengthProblem === 'TOO_SHORT') return 'too_short';
  return lengthProblem === 'TOO_LONG' ? 'too_long' : 'invalid';
}

/** Returns the E.164 form, or null for text that is not a number. */
export function toE164(text: string, region: string): string | null {
  return parsePhoneNumberFromString(text, toCountryCode(region))?.number ?? null;
}

/** Formats an E.164 number as it is dialled from `region`. No number gives an empty string. */
export function formatPhone(e164: string | null | undefined, region: string): string {
  const phoneNumber = parsePhoneNumberFromString(e164 ?? '');
  if (!phoneNumber) return e164 ?? '';
  return phoneNumber.country === region ? phoneNumber.formatNational() : phoneNumber.formatInternational();
}
