import type { Coordinates } from './distance';

/**
 * Returns the URL that opens `destination` in the phone's map app. `platform` is React Native's `Platform.OS`.
 * The URL holds the pin and not the address, which the map app would geocode to a point of its own.
 */
export function buildMapsLink(destination: Coordinates, platform: string): string {
  // toFixed writes a decimal point in every locale, and no exponent near zero.
  const point = `${destination.lat.toFixed(6)},${destination.lng.toFixed(6)}`;
  return platform === 'ios' ? `https://maps.apple.com/?daddr=${point}&dirflg=d` : `geo:${point}?q=${point}`;
}
