import { getLegSeconds, type Point, type RouteNode } from './problem';

/** The time that the schedule allows at each stop. */
export const SERVICE_SECONDS = 180;

/** What a second of waiting or of lateness costs, in seconds of driving. */
const WAITING_WEIGHT = 0.5;
const LATENESS_WEIGHT = 100;

/** A smaller gain is rounding error, and accepting it could make the search cycle. */
export const MIN_GAIN_SECONDS = 1e-6;

export interface Route {
  start: Point | undefined;
  nodes: readonly RouteNode[];
  cost: number;
  /** Each node's index in `nodes`, by node id. */
  indexes: readonly number[];
}

function computeCost(start: Point | undefined, nodes: readonly RouteNode[]): number {
  let cost = 0;
  let clockSeconds = 0;
  let previous = start;
  for (const node of nodes) {
    const legSeconds = getLegSeconds(previous, node);
    const waitingSeconds = Math.max(0, node.earliestSeconds - clockSeconds - legSeconds);
    clockSeconds += legSeconds + waitingSeconds;
    const latenessSeconds = Math.max(0, clockSeconds - node.latestSeconds);
    cost += legSeconds + WAITING_WEIGHT * waitingSeconds + LATENESS_WEIGHT * latenessSeconds;
    clockSeconds += SERVICE_SECONDS;
    previous = node;
  }
  return cost;
}

export function createRoute(start: Point | undefined, nodes: readonly RouteNode[]): Route {
  const indexes = new Array<number>(nodes.length);
  nodes.forEach((node, index) => {
    indexes[node.id] = index;
  });
  return { start, nodes, cost: computeCost(start, nodes), indexes };
}

/** Returns the route through `nodes` if it costs less than `route`. */
export function createRouteIfCheaper(route: Route, nodes: readonly RouteNode[]): Route | undefined {
  return computeCost(route.start, nodes) < route.cost - MIN_GAIN_SECONDS ? createRoute(route.start, nodes) : undefined;
}

export function getNodeIndex(route: Route, node: RouteNode): number {
  return route.indexes[node.id] ?? -1;
}

/** Returns the point from which the route drives to the node at `index`. */
export function getPointBefore(route: Route, index: number): Point | undefined {
  return index === 0 ? route.start : route.nodes[index - 1];
}

/** Returns `route.nodes` with the nodes from `firstIndex` on replaced by `segment`, inserted before `targetIndex`. */
export function moveSegment(route: Route, firstIndex: number, segment: RouteNode[], targetIndex: number): RouteNode[] {
  const nodes = route.nodes.slice();
  nodes.splice(firstIndex, segment.length);
  nodes.splice(targetIndex > firstIndex ? targetIndex - segment.length : targetIndex, 0, ...segment);
  return nodes;
}
