import { hasCoordinates } from '../../domain/distance';
import type { MapPoint } from '../../services/device';
import { useGetMainTownQuery, useSearchStopsQuery } from '../../store/api';

/** Where the company delivers: its latest pin or, before its first, the main town of its country and time zone. */
export function useCompanyCenter({ skip }: { skip: boolean }): MapPoint | undefined {
  const { data: stops } = useSearchStopsQuery({ limit: 1 }, { skip });
  const latestPin = stops?.items.find(hasCoordinates);
  const { data: mainTown } = useGetMainTownQuery(undefined, { skip: !stops || !!latestPin });
  const center = latestPin ?? mainTown?.town;
  return center ? { lat: center.lat, lng: center.lng } : undefined;
}
