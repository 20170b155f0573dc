export interface Coordinates {
  lat: number;
  lng: number;
}

export const EARTH_RADIUS_METERS = 6_371_000;

/** An arrival further than this from the stop's pin needs the driver's confirmation and is flagged. */
const FAR_ARRIVAL_METERS = 300;

export function toRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

/** Returns the great-circle distance, by the haversine formula. */
export function getDistanceMeters(from: Coordinates, to: Coordinates): number {
  const latTerm = Math.sin(toRadians(to.lat - from.lat) / 2) ** 2;
  const lngTerm = Math.sin(toRadians(to.lng - from.lng) / 2) ** 2;
  const haversine = latTerm + Math.cos(toRadians(from.lat)) * Math.cos(toRadians(to.lat)) * lngTerm;
  // Rounding can push the haversine of antipodal points above 1.
  return 2 * EARTH_RADIUS_METERS * Math.asin(Math.sqrt(Math.min(1, haversine)));
}

/** Returns the length of the open path that visits `points` in order. */
export function getPathMeters(points: readonly Coordinates[]): number {
  return points.reduce((total, point, index) => total + getDistanceMeters(points[index - 1] ?? point, point), 0);
}

export function getDrivingSeconds(distanceMeters: number, speedKmh: number): number {
  return (distanceMeters / (speedKmh * 1000)) * 3600;
}

export function isFarFromStop(distanceMeters: number): boolean {
  return distanceMeters > FAR_ARRIVAL_METERS;
}

/** Narrows a record with optional coordinates, such as a draft's stop, to one that has both. */
export function hasCoordinates<T extends { lat?: number | null; lng?: number | null }>(
  value: T,
): value is T & Coordinates {
  return typeof value.lat === 'number' && typeof value.lng === 'number';
}

/** Returns a copy of `points`, nearest to `origin` first. */
export function sortByDistance<T extends Coordinates>(points: readonly T[], origin: Coordinates): T[] {
  return points
    .map((point) => ({ point, distanceMeters: getDistanceMeters(origin, point) }))
    .sort((first, second) => first.distanceMeters - second.distanceMeters)
    .map(({ point }) => point);
}
