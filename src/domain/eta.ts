import { type Coordinates, getDistanceMeters, getDrivingSeconds } from './distance';

const MINUTE_MS = 60_000;

export const ETA_REFRESH_INTERVAL_MS = 5 * MINUTE_MS;

/** An ETA is stale once two refreshes in a row are missing. */
const ETA_STALE_AGE_MS = 2 * ETA_REFRESH_INTERVAL_MS;

export interface EtaSource {
  status: string;
  eta?: string | null;
  eta_updated_at?: string | null;
}

export type EtaReading =
  | { kind: 'arrival'; at: string }
  | { kind: 'not_before'; at: string }
  | { kind: 'running_late' }
  | { kind: 'stale'; ageMinutes: number };

/** Returns `nowMs` plus the driving time from `position` to `destination`, in ISO 8601. */
export function computeEta(position: Coordinates, destination: Coordinates, speedKmh: number, nowMs: number): string {
  const drivingSeconds = getDrivingSeconds(getDistanceMeters(position, destination), speedKmh);
  return new Date(nowMs + Math.round(drivingSeconds) * 1000).toISOString();
}

/** Returns how a stop's ETA reads at `nowMs`, or undefined if the stop has none or the driver has reached it. */
export function getEtaReading(stop: EtaSource, nowMs: number): EtaReading | undefined {
  if (!stop.eta || (stop.status !== 'pending' && stop.status !== 'underway')) {
    return undefined;
  }
  const ageMs = stop.eta_updated_at ? nowMs - Date.parse(stop.eta_updated_at) : 0;
  const staleReading: EtaReading = { kind: 'stale', ageMinutes: Math.max(1, Math.floor(ageMs / MINUTE_MS)) };
  if (ageMs > ETA_STALE_AGE_MS) {
    return staleReading;
  }
  // Screens show whole minutes, so an ETA is past only once its minute has ended.
  const isPast = Math.floor(Date.parse(stop.eta) / MINUTE_MS) < Math.floor(nowMs / MINUTE_MS);
  if (stop.status === 'underway') {
    return isPast ? { kind: 'running_late' } : { kind: 'arrival', at: stop.eta };
  }
  // A pending stop's ETA is a lower bound: passing it makes the value outdated, and not the driver late.
  return isPast ? staleReading : { kind: 'not_before', at: stop.eta };
}
