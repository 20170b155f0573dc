import type { DriverStop } from '../../store/api';

export function countPackages(stops: readonly DriverStop[]): number {
  return stops.reduce((total, stop) => total + stop.expected_codes.length, 0);
}

export function countLoadedPackages(stops: readonly DriverStop[]): number {
  return stops.flatMap((stop) => stop.expected_codes.filter((code) => stop.loaded_codes.includes(code))).length;
}

export function getUnscannedCodes(stop: DriverStop): string[] {
  const scannedCodes = new Set(stop.attempt?.scans.map((scan) => scan.matched_code));
  return stop.expected_codes.filter((code) => !scannedCodes.has(code));
}

/** The packages of a finished stop that are still in the van. */
export function getUndeliveredCodes(stop: DriverStop): string[] {
  if (stop.status === 'partial') return stop.attempt?.feedback?.undelivered_codes ?? [];
  return stop.status === 'failed' ? stop.expected_codes : [];
}

/** The distinct codes that were scanned at the stop but are not among its packages. */
export function getUnexpectedCodes(stop: DriverStop): string[] {
  return [...new Set(stop.attempt?.scans.filter((scan) => !scan.matched_code).map((scan) => scan.code))];
}
