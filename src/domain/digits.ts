const ARABIC_INDIC_DIGITS = '٠١٢٣٤٥٦٧٨٩';

/** An Arabic keypad types Arabic-Indic digits, which neither `Number` nor the server reads. */
export function toLatinDigits(text: string): string {
  return text.replace(/[٠-٩]/g, (digit) => String(ARABIC_INDIC_DIGITS.indexOf(digit)));
}
