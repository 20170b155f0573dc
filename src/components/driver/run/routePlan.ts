import type { Computation } from '../../../domain/computation';
import { computeStopOrder, type StopOrderOptions } from '../../../domain/stopOrder';
import type { DriverStop } from '../../../store/api';

/** A suggested order. It is kept while the driver follows it, so the list does not reshuffle with each GPS fix. */
export interface RoutePlan {
  stopKeys: string[];
  hasStart: boolean;
}

/** Changes whenever an edit could change the stop's rank. */
function getStopKey({ id, lat, lng, window_start, window_end }: DriverStop): string {
  return [id, lat, lng, window_start, window_end].join();
}

export function* createRoutePlan(stops: readonly DriverStop[], options: StopOrderOptions): Computation<RoutePlan> {
  const orderedStops = yield* computeStopOrder(stops, options);
  return { stopKeys: orderedStops.map(getStopKey), hasStart: options.start !== undefined };
}

/** True when `stops` are exactly the tail of `plan`, which means that the driver has followed it so far. */
export function isPlanCurrent(plan: RoutePlan, stops: readonly DriverStop[], hasStart: boolean): boolean {
  if (hasStart && !plan.hasStart) return false;
  const remainingKeys = new Set(plan.stopKeys.slice(Math.max(0, plan.stopKeys.length - stops.length)));
  return stops.every((stop) => remainingKeys.has(getStopKey(stop)));
}

/** Stops that `plan` lacks come last. */
export function sortByPlan(stops: readonly DriverStop[], plan: RoutePlan): DriverStop[] {
  const indexesByKey = new Map(plan.stopKeys.map((key, index) => [key, index]));
  return stops
    .map((stop) => ({ stop, index: indexesByKey.get(getStopKey(stop)) ?? plan.stopKeys.length }))
    .sort((first, second) => first.index - second.index)
    .map(({ stop }) => stop);
}
