import { toLatinDigits } from './digits';
import { GROUP_SEPARATOR, type Gs1Elements, parseGs1Code, SSCC_AI } from './gs1';

/** An AIM symbology identifier, such as "]C1" for GS1-128. */
const AIM_PREFIX = /^\][A-Z][0-9A-Z]/;

/** Spaces, control characters other than the group separator, and the invisible marks that pasted text carries. */
const IGNORED_CHARACTERS = /[\s\0-\u001c\u001e\u001f\u200b-\u200f\u202a-\u202e\u2066-\u2069]/g;

/** The destination ZIP code (AI 420) that a USPS label encodes before its tracking number. */
const USPS_ROUTING_PREFIX = new RegExp(`^420\\d{5}(?:\\d{4})?${GROUP_SEPARATOR}?(?=9[1-5](?:\\d{20}|\\d{24})$)`);

const OUTER_SEPARATORS = new RegExp(`^${GROUP_SEPARATOR}+|${GROUP_SEPARATOR}+$`, 'g');

/** Removes what a scanner, a label's printed text or a keyboard adds to a code. */
function normalizeCode(code: string): string {
  return (
    toLatinDigits(code)
      .toUpperCase()
      .replace(IGNORED_CHARACTERS, '')
      .replace(AIM_PREFIX, '')
      .replace(OUTER_SEPARATORS, '')
      // Code 39 prints its start and stop character as asterisks.
      .replace(/^\*(.+)\*$/, '$1')
      .replace(USPS_ROUTING_PREFIX, '')
  );
}

/**
 * Returns 0 for different packages, and a higher score for a more specific match. An SSCC identifies a package alone.
 * A GTIN identifies only a product, so the label must also have every other expected element, such as a serial number.
 */
function scoreGs1Match(scanned: Gs1Elements, expected: Gs1Elements): number {
  if (expected.has(SSCC_AI)) {
    return scanned.get(SSCC_AI) === expected.get(SSCC_AI) ? Infinity : 0;
  }
  return [...expected].every(([ai, value]) => scanned.get(ai) === value) ? expected.size : 0;
}

function findGs1Match(normalizedCode: string, expectedCodes: readonly string[]): string | undefined {
  let bestCode: string | undefined;
  let bestScore = 0;
  for (const scanned of parseGs1Code(normalizedCode)) {
    for (const expectedCode of expectedCodes) {
      const readings = parseGs1Code(normalizeCode(expectedCode));
      const score = Math.max(0, ...readings.map((expected) => scoreGs1Match(scanned, expected)));
      if (score > bestScore) {
        bestCode = expectedCode;
        bestScore = score;
      }
    }
  }
  return bestCode;
}

/** Returns the entry of `expectedCodes` that identifies the same package as `scannedCode`, or undefined. */
export function findMatchingCode(scannedCode: string, expectedCodes: readonly string[]): string | undefined {
  const normalizedCode = normalizeCode(scannedCode);
  if (!normalizedCode) {
    return undefined;
  }
  return (
    expectedCodes.find((code) => code === scannedCode.trim()) ??
    expectedCodes.find((code) => normalizeCode(code) === normalizedCode) ??
    findGs1Match(normalizedCode, expectedCodes)
  );
}

/** Returns the first of `stops` that expects `scannedCode`, with the expected code that matched. */
export function findStopByCode<T extends { expected_codes: readonly string[] }>(
  scannedCode: string,
  stops: readonly T[],
): { stop: T; expectedCode: string } | undefined {
  const expectedCode = findMatchingCode(
    scannedCode,
    stops.flatMap((stop) => stop.expected_codes),
  );
  if (expectedCode === undefined) {
    return undefined;
  }
  const stop = stops.find((candidate) => candidate.expected_codes.includes(expectedCode));
  return stop && { stop, expectedCode };
}
