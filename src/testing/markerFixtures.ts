import type { StopMarker } from '../services/device';

const COLUMN_COUNT = 25;

/** Returns pending stops on a grid, about 200 m apart. */
export function buildStopMarkers(count: number): StopMarker[] {
  return Array.from({ length: count }, (_, index) => ({
    kind: 'stop',
    id: `stop-${index + 1}`,
    number: index + 1,
    status: 'pending',
    lat: 39.8 + Math.floor(index / COLUMN_COUNT) * 0.002,
    lng: -105.1 + (index % COLUMN_COUNT) * 0.002,
    accessibilityLabel: `Stop ${index + 1}`,
  }));
}
