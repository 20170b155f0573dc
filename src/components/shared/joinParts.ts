/** Joins the parts that are present into one line, such as "Sam Okafor · 9 stops". */
export function joinParts(...parts: (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}
