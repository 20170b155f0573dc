import { useEffectEvent, useLayoutEffect, useState } from 'react';

import { type Coordinates, sortByDistance } from '../../../domain/distance';
import { isStopActive } from '../../../domain/driverTasks';
import { useCurrentPosition } from '../../../hooks/useCurrentPosition';
import { useCompany } from '../../../hooks/useSession';
import { useFormatters } from '../../../i18n';
import { runInSlices } from '../../../services/runInSlices';
import type { DriverStop, DriverTask } from '../../../store/api';
import { createRoutePlan, isPlanCurrent, sortByPlan, type RoutePlan } from './routePlan';

export const STOP_SORTS = ['suggested', 'nearest', 'planned'] as const;

export type StopSort = (typeof STOP_SORTS)[number];

function isUnvisited(stop: DriverStop): boolean {
  return stop.status === 'pending' && stop.attempt_count === 0;
}

/**
 * Plans the unvisited stops in slices, so that the screen stays responsive.
 * Returns the previous plan until the new one is ready, and undefined before the first.
 */
function useRoutePlan(task: DriverTask, position: Coordinates | null, isEnabled: boolean): RoutePlan | undefined {
  const speedKmh = useCompany().average_speed_kmh;
  const { getClockTime, getDate } = useFormatters();
  const [plan, setPlan] = useState<RoutePlan>();
  const unvisitedStops = task.stops.filter(isUnvisited);
  const start = task.stops.find(isStopActive) ?? position ?? undefined;
  const hasStart = start !== undefined;
  const needsPlan = isEnabled && !(plan && isPlanCurrent(plan, unvisitedStops, hasStart));

  const startPlanning = useEffectEvent(() => {
    const now = Date.now();
    const departureTime = task.delivery_date <= getDate(now) ? getClockTime(now) : undefined;
    return runInSlices(createRoutePlan(unvisitedStops, { start, speedKmh, departureTime }), setPlan);
  });

  // A layout effect, so that a plan that takes one slice is ready for the first frame. A later fix does not restart it.
  useLayoutEffect(() => (needsPlan ? startPlanning() : undefined), [needsPlan, task.stops, hasStart]);

  return plan;
}

interface PendingStops {
  pendingStops: DriverStop[];
  /** The first suggested order is not ready, so `pendingStops` are still in the office's order. */
  isPlanning: boolean;
}

/** Returns the pending stops of `task` in the order of `sort`. */
export function usePendingStops(task: DriverTask, sort: StopSort): PendingStops {
  const position = useCurrentPosition();
  const plan = useRoutePlan(task, position, sort === 'suggested');
  const stops = task.stops.filter((stop) => stop.status === 'pending');

  if (sort === 'nearest' && position) return { pendingStops: sortByDistance(stops, position), isPlanning: false };
  if (sort !== 'suggested' || !plan) return { pendingStops: stops, isPlanning: sort === 'suggested' };

  // A stop left for later is at the driver's feet, and would otherwise be suggested again at once.
  const retryStops = stops.filter((stop) => stop.attempt_count > 0);
  return { pendingStops: [...sortByPlan(stops.filter(isUnvisited), plan), ...retryStops], isPlanning: false };
}
