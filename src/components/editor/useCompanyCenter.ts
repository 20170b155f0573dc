import { hasCoordinates } from '../../domain/distance';
import { useCompany } from '../../hooks/useSession';
import type { MapPoint } from '../../services/device';
import { useSearchAddressesQuery, useSearchStopsQuery } from '../../store/api';

/** Returns "New York" for America/New_York, and undefined for a zone such as UTC or Etc/GMT+5. */
function getTimeZoneCity(timeZone: string): string | undefined {
  const [area, ...locations] = timeZone.split('/');
  return area === 'Etc' ? undefined : locations.at(-1)?.replaceAll('_', ' ');
}

/** Where the company delivers: its latest pin or, before its first, the city that its time zone is named after. */
export function useCompanyCenter({ skip }: { skip: boolean }): MapPoint | undefined {
  const city = getTimeZoneCity(useCompany().time_zone);
  const { data: stops } = useSearchStopsQuery({ limit: 1 }, { skip });
  const latestPin = stops?.items.find(hasCoordinates);
  const { data: cities } = useSearchAddressesQuery({ query: city ?? '' }, { skip: !stops || !!latestPin || !city });
  const center = latestPin ?? cities?.items.find((match) => match.precision === 'town');
  return center && { lat: center.lat, lng: center.lng };
}
