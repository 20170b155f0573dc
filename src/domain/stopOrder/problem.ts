import type { Computation } from '../computation';
import { type Coordinates, EARTH_RADIUS_METERS, getDrivingSeconds, toRadians } from '../distance';

/** Local search only tries to connect a node to this many of its nearest nodes. */
const NEIGHBOR_COUNT = 8;

/** A point in 3D space, scaled so that the distance between two points is their driving time in seconds. */
export interface Point {
  x: number;
  y: number;
  z: number;
}

/** Bounds on the arrival time, in seconds after departure. An open bound is infinite. */
export interface TimeWindow {
  earliestSeconds: number;
  latestSeconds: number;
}

export interface RouteNode extends Point, TimeWindow {
  /** The stop's index in the caller's list. */
  id: number;
  neighbors: RouteNode[];
}

export interface RouteProblem {
  start: Point | undefined;
  nodes: RouteNode[];
}

/** Returns the driving time of a leg. A missing end, before a free start or after the last stop, costs nothing. */
export function getLegSeconds(from: Point | undefined, to: Point | undefined): number {
  if (!from || !to) {
    return 0;
  }
  const dx = from.x - to.x;
  const dy = from.y - to.y;
  const dz = from.z - to.z;
  return Math.sqrt(dx * dx + dy * dy + dz * dz);
}

/** A chord needs no trigonometry per leg, and is within 0.03% of the great-circle distance up to 500 km. */
function toPoint({ lat, lng }: Coordinates, speedKmh: number): Point {
  const radius = getDrivingSeconds(EARTH_RADIUS_METERS, speedKmh);
  const parallelRadius = radius * Math.cos(toRadians(lat));
  return {
    x: parallelRadius * Math.cos(toRadians(lng)),
    y: parallelRadius * Math.sin(toRadians(lng)),
    z: radius * Math.sin(toRadians(lat)),
  };
}

function findNeighbors(node: RouteNode, nodes: readonly RouteNode[]): RouteNode[] {
  const nearest: { neighbor: RouteNode; seconds: number }[] = [];
  for (const neighbor of nodes) {
    const seconds = getLegSeconds(node, neighbor);
    if (neighbor !== node && seconds < (nearest[NEIGHBOR_COUNT - 1]?.seconds ?? Infinity)) {
      const index = nearest.findIndex((entry) => entry.seconds > seconds);
      nearest.splice(index < 0 ? nearest.length : index, 0, { neighbor, seconds });
    }
  }
  return nearest.slice(0, NEIGHBOR_COUNT).map(({ neighbor }) => neighbor);
}

export function* createProblem(
  stops: readonly (Coordinates & TimeWindow)[],
  start: Coordinates | undefined,
  speedKmh: number,
): Computation<RouteProblem> {
  const nodes = stops.map((stop, id): RouteNode => {
    const { x, y, z } = toPoint(stop, speedKmh);
    return { x, y, z, id, earliestSeconds: stop.earliestSeconds, latestSeconds: stop.latestSeconds, neighbors: [] };
  });
  for (const node of nodes) {
    node.neighbors = findNeighbors(node, nodes);
    yield;
  }
  return { start: start && toPoint(start, speedKmh), nodes };
}
