/** Each AsyncStorage entry of the outbox is a JSON object with a `version` field. */

/** Returns undefined if `json` is missing, damaged or in another version. */
export function parseEntry<Fields>(json: string | null, expectedVersion: number): Fields | undefined {
  try {
    const entry = JSON.parse(json ?? '{}') as Fields & { version?: number };
    return entry.version === expectedVersion ? entry : undefined;
  } catch {
    return undefined;
  }
}

/** Android counts UTF-8 bytes: it reads at most 2 MB per entry, and stores 6 MB in all. */
export function countBytes(json: string): number {
  return new TextEncoder().encode(json).length;
}
