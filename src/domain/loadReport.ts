interface LoadedStop {
  expected_codes: readonly string[];
  loaded_codes: readonly string[];
}

export interface LoadReport<Stop> {
  packageCount: number;
  loadedCount: number;
  incompleteStops: { stop: Stop; missingCodes: string[] }[];
}

/** Returns undefined when no package was loaded: the load check is optional, so its absence says nothing. */
export function getLoadReport<Stop extends LoadedStop>(stops: readonly Stop[]): LoadReport<Stop> | undefined {
  if (stops.every((stop) => stop.loaded_codes.length === 0)) return undefined;

  const incompleteStops = stops
    .map((stop) => ({ stop, missingCodes: stop.expected_codes.filter((code) => !stop.loaded_codes.includes(code)) }))
    .filter(({ missingCodes }) => missingCodes.length > 0);
  const packageCount = stops.reduce((sum, stop) => sum + stop.expected_codes.length, 0);
  const missingCount = incompleteStops.reduce((sum, { missingCodes }) => sum + missingCodes.length, 0);
  return { packageCount, loadedCount: packageCount - missingCount, incompleteStops };
}
