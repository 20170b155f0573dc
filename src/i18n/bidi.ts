const LEFT_TO_RIGHT_ISOLATE = '\u2066';
const POP_DIRECTIONAL_ISOLATE = '\u2069';
const RTL_LETTER = /[\u0590-\u08ff]/;

/** Screens join the parts of a line, such as a name and an address, with a dot. */
const PART_SEPARATOR = /( · |\n)/;

export function hasRtlLetter(text: string): boolean {
  return RTL_LETTER.test(text);
}

/**
 * Prepares `text` for a right-to-left paragraph, which would otherwise move the house number of a Latin address to
 * its end and reverse the groups of a phone number.
 */
export function isolateLtrParts(text: string): string {
  return text
    .split(PART_SEPARATOR)
    .map((part) =>
      part === '' || PART_SEPARATOR.test(part) || hasRtlLetter(part)
        ? part
        : LEFT_TO_RIGHT_ISOLATE + part + POP_DIRECTIONAL_ISOLATE,
    )
    .join('');
}
