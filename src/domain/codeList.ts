import { findMatchingCode } from './packageCodes';

export const MAX_CODE_COUNT = 200;
export const MAX_CODE_LENGTH = 128;

export type CodeListProblem = 'too_long' | 'too_many' | 'duplicate';

/** A space is not a separator: printed GS1 labels have spaces inside one code. */
export const CODE_SEPARATOR = /[\n\r\t,;]+/;

export function splitCodes(text: string): string[] {
  return text
    .split(CODE_SEPARATOR)
    .map((code) => code.trim())
    .filter(Boolean);
}

/** Appends the `newCodes` that are not yet listed. With a problem, `codes` comes back unchanged. */
export function addCodes(codes: string[], newCodes: string[]): { codes: string[]; problem?: CodeListProblem } {
  if (newCodes.some((code) => code.length > MAX_CODE_LENGTH)) return { codes, problem: 'too_long' };
  const allCodes = [...codes];
  for (const code of newCodes) {
    if (findMatchingCode(code, allCodes) === undefined) allCodes.push(code);
    if (allCodes.length > MAX_CODE_COUNT) return { codes, problem: 'too_many' };
  }
  if (newCodes.length > 0 && allCodes.length === codes.length) return { codes, problem: 'duplicate' };
  return { codes: allCodes };
}
