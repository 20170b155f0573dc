/** `lat` and `lng` are null until a pin is confirmed. */
export type StopLocation = { address: string; lat: number | null; lng: number | null; pin_is_approximate: boolean };

export type AreaPrecision = 'street' | 'postcode' | 'town';

type Match = { label: string; precision: AreaPrecision | 'coordinates' | 'confirmed_pin' | 'house' };

export function isAreaPrecision(precision: Match['precision'] | null): precision is AreaPrecision {
  return precision === 'street' || precision === 'postcode' || precision === 'town';
}

/** True for a match that only places an area, and so cannot stand for the door. */
export function isApproximateMatch(match: Match): match is Match & { precision: AreaPrecision } {
  return isAreaPrecision(match.precision);
}

function getNumberTokens(text: string): string[] {
  return text.toLowerCase().match(/\d+[a-z]?/g) ?? [];
}

/**
 * The address text after `match` is chosen. Only a whole address replaces what was typed, and not when that would
 * drop a typed number such as the unit.
 */
export function getChosenAddress(typedText: string, match: Match): string {
  const isWholeAddress = match.precision === 'house' || match.precision === 'confirmed_pin';
  const labelNumbers = getNumberTokens(match.label);
  const keepsNumbers = getNumberTokens(typedText).every((token, index) => labelNumbers[index]?.startsWith(token));
  return isWholeAddress && keepsNumbers ? match.label : typedText;
}
