function normalizeText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
}

/** True when one of `texts` contains `query`, ignoring case and accents. */
export function matchesSearch(query: string, texts: readonly (string | null | undefined)[]): boolean {
  const normalizedQuery = normalizeText(query.trim());
  return texts.some((text) => normalizeText(text ?? '').includes(normalizedQuery));
}
