import { type Computation, runToCompletion } from '../computation';
import type { Coordinates } from '../distance';
import { improveRoute } from './localSearch';
import { buildNearestNeighborRoute } from './nearestNeighbor';
import { createProblem, type TimeWindow } from './problem';

const DEFAULT_SPEED_KMH = 30;
const MAX_ITERATION_COUNT = 150;

/** A short run has few perturbations to try. */
const MAX_ITERATIONS_PER_STOP = 8;

/** An iteration's time grows with the stop count, so their product is bounded. Windows make an iteration slower. */
const ITERATION_BUDGET = 15_000;
const ITERATION_BUDGET_WITH_WINDOWS = 3000;

export interface OrderableStop extends Coordinates {
  /** Bounds of the delivery window, as "HH:MM" or "HH:MM:SS" in the company's time zone. */
  window_start?: string | null;
  window_end?: string | null;
}

export interface StopOrderOptions {
  /** Where the driver sets off. Without it, the path starts at whichever stop is best. */
  start?: Coordinates;
  /** When the driver sets off, in the format of a window bound. Without it, when the first window opens or 08:00. */
  departureTime?: string;
  speedKmh?: number;
}

function toSecondsOfDay(time: string): number {
  const [hours = 0, minutes = 0] = time.split(':').map(Number);
  return hours * 3600 + minutes * 60;
}

function getDefaultDepartureTime(stops: readonly OrderableStop[]): string {
  return stops.reduce((earliest, { window_start: time }) => (time && time < earliest ? time : earliest), '08:00');
}

function toTimeWindow(stop: OrderableStop, departureTime: string): TimeWindow {
  const departureSeconds = toSecondsOfDay(departureTime);
  return {
    earliestSeconds: stop.window_start ? toSecondsOfDay(stop.window_start) - departureSeconds : -Infinity,
    latestSeconds: stop.window_end ? toSecondsOfDay(stop.window_end) - departureSeconds : Infinity,
  };
}

/**
 * Computes `stops` in the order of a short open path that respects their delivery windows, or that is least late
 * when the windows cannot all be met. The same input always gives the same order.
 */
export function* computeStopOrder<T extends OrderableStop>(
  stops: readonly T[],
  options: StopOrderOptions,
): Computation<T[]> {
  if (stops.length < 2) {
    return [...stops];
  }
  const { start, speedKmh = DEFAULT_SPEED_KMH, departureTime = getDefaultDepartureTime(stops) } = options;
  const timedStops = stops.map((stop) => ({ lat: stop.lat, lng: stop.lng, ...toTimeWindow(stop, departureTime) }));
  const hasWindows = stops.some((stop) => stop.window_start || stop.window_end);
  const budget = hasWindows ? ITERATION_BUDGET_WITH_WINDOWS : ITERATION_BUDGET;
  const iterationCount = Math.min(
    MAX_ITERATION_COUNT,
    MAX_ITERATIONS_PER_STOP * stops.length,
    Math.floor(budget / stops.length),
  );
  const problem = yield* createProblem(timedStops, start, speedKmh);
  const initialRoute = yield* buildNearestNeighborRoute(problem);
  const route = yield* improveRoute(initialRoute, iterationCount);
  return route.nodes.flatMap((node) => stops[node.id] ?? []);
}

/** Runs `computeStopOrder` with no pause. */
export function suggestStopOrder<T extends OrderableStop>(stops: readonly T[], options: StopOrderOptions = {}): T[] {
  return runToCompletion(computeStopOrder(stops, options));
}
