/** Joins the parts of one line of text, and skips those that are absent. */
export function joinParts(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}
