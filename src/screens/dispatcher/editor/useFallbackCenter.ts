import { getPins } from '../../../components/editor/stopListEdits';
import type { StopDraft } from '../../../components/editor/taskDraft';
import { hasCoordinates } from '../../../domain/distance';
import type { MapPoint } from '../../../services/device';
import { useSearchStopsQuery } from '../../../store/api';

/** Where to start the map for an address with no match: at the task's last pin, or else the company's latest. */
export function useFallbackCenter(stops: StopDraft[]): MapPoint | undefined {
  const lastPin = getPins(stops).at(-1);
  const { data } = useSearchStopsQuery({ limit: 1 }, { skip: lastPin !== undefined });
  const pin = lastPin ?? data?.items.find(hasCoordinates);
  return pin && { lat: pin.lat, lng: pin.lng };
}
