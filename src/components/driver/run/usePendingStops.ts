import { useDeferredValue, useState } from 'react';

import { sortByDistance } from '../../../domain/distance';
import { isStopActive } from '../../../domain/driverTasks';
import { useCurrentPosition } from '../../../hooks/useCurrentPosition';
import { useNow } from '../../../hooks/useNow';
import { useCompany } from '../../../hooks/useSession';
import { useFormatters } from '../../../i18n';
import type { DriverStop, DriverTask } from '../../../store/api';
import { createRoutePlan, isPlanCurrent, sortByPlan, type RoutePlan } from './routePlan';

export const STOP_SORTS = ['suggested', 'nearest', 'planned'] as const;

export type StopSort = (typeof STOP_SORTS)[number];

function isUnvisited(stop: DriverStop): boolean {
  return stop.status === 'pending' && stop.attempt_count === 0;
}

/** Returns the pending stops of `task` in the order of `sort`. */
export function usePendingStops(task: DriverTask, sort: StopSort): DriverStop[] {
  const position = useCurrentPosition();
  const speedKmh = useCompany().average_speed_kmh;
  const { getClockTime, getDate } = useFormatters();
  const now = useNow(60_000);
  const [plan, setPlan] = useState<RoutePlan>({ stopKeys: [], hasStart: false });
  // Planning can take Hermes a second, so a driver's action is drawn first, in the previous plan's order.
  const deferredStops = useDeferredValue(task.stops);
  const pendingStops = task.stops.filter((stop) => stop.status === 'pending');

  if (sort === 'planned') return pendingStops;
  if (sort === 'nearest') return position ? sortByDistance(pendingStops, position) : pendingStops;

  // A stop left for later is at the driver's feet, and would otherwise be suggested again at once.
  const retryStops = pendingStops.filter((stop) => stop.attempt_count > 0);
  const plannedStops = deferredStops.filter(isUnvisited);
  const isDue = task.delivery_date <= getDate(now);
  const start = deferredStops.find(isStopActive) ?? position ?? undefined;

  let currentPlan = plan;
  if (!isPlanCurrent(plan, plannedStops, start !== undefined)) {
    const departureTime = isDue ? getClockTime(now) : undefined;
    currentPlan = createRoutePlan(plannedStops, { start, speedKmh, departureTime });
    setPlan(currentPlan);
  }
  return [...sortByPlan(pendingStops.filter(isUnvisited), currentPlan), ...retryStops];
}
