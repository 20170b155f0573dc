import { getPathMeters, hasCoordinates, type Coordinates } from '../../domain/distance';
import { suggestStopOrder } from '../../domain/stopOrder';
import { isStopLocked, type StopDraft } from './taskDraft';

export function moveStop(stops: StopDraft[], fromIndex: number, toIndex: number): StopDraft[] {
  const reorderedStops = [...stops];
  reorderedStops.splice(toIndex, 0, ...reorderedStops.splice(fromIndex, 1));
  return reorderedStops;
}

/** Replaces the stop that has the same key, or appends it. */
export function putStop(stops: StopDraft[], stop: StopDraft): StopDraft[] {
  const isListed = stops.some(({ key }) => key === stop.key);
  return isListed ? stops.map((listedStop) => (listedStop.key === stop.key ? stop : listedStop)) : [...stops, stop];
}

export function getPins(stops: StopDraft[]): Coordinates[] {
  return stops.map(({ content }) => content).filter(hasCoordinates);
}

export function getRouteMeters(stops: StopDraft[]): number {
  return getPathMeters(getPins(stops));
}

/** Stops that have started stay first, and the route continues from the last of them. Stops with no pin go last. */
export function applySuggestedOrder(stops: StopDraft[], speedKmh: number): StopDraft[] {
  const lockedStops = stops.filter(isStopLocked);
  const openStops = stops.filter((stop) => !isStopLocked(stop));
  const pinnedStops = openStops.map((stop) => ({ ...stop.content, stop })).filter(hasCoordinates);
  const orderedStops = suggestStopOrder(pinnedStops, { start: getPins(lockedStops).at(-1), speedKmh });
  return [
    ...lockedStops,
    ...orderedStops.map(({ stop }) => stop),
    ...openStops.filter(({ content }) => !hasCoordinates(content)),
  ];
}
