import { getDistanceMeters, getDrivingSeconds, type Coordinates } from '../../domain/distance';
import { useCompany } from '../../hooks/useSession';
import { useFormatters } from '../../i18n';
import { useAppSelector } from '../../store/hooks';
import { selectPosition } from '../../store/tracking/positionSlice';

interface Travel {
  distanceText: string;
  durationText: string;
  drivingSeconds: number;
}

/** Returns the straight-line trip from the driver's position to `destination`, or undefined without a position. */
export function useTravel(destination: Coordinates): Travel | undefined {
  const position = useAppSelector(selectPosition);
  const speedKmh = useCompany().average_speed_kmh;
  const { formatDistance, formatDuration } = useFormatters();
  if (!position) return undefined;

  const distanceMeters = getDistanceMeters(position, destination);
  const drivingSeconds = getDrivingSeconds(distanceMeters, speedKmh);
  return { distanceText: formatDistance(distanceMeters), durationText: formatDuration(drivingSeconds), drivingSeconds };
}
