import { getLegSeconds, type RouteNode } from './problem';
import { createRouteIfCheaper, getNodeIndex, getPointBefore, MIN_GAIN_SECONDS, moveSegment, type Route } from './route';

const MAX_SEGMENT_LENGTH = 3;

/** Returns the insertion indexes at both ends of the route and on both sides of each neighbor of `node`. */
function listTargetIndexes(route: Route, node: RouteNode): number[] {
  const targetIndexes = [0, route.nodes.length];
  for (const neighbor of node.neighbors) {
    const neighborIndex = getNodeIndex(route, neighbor);
    targetIndexes.push(neighborIndex, neighborIndex + 1);
  }
  return targetIndexes;
}

function relocateIfCheaper(
  route: Route,
  firstIndex: number,
  lastIndex: number,
  targetIndexes: readonly number[],
): Route | undefined {
  const { nodes } = route;
  const first = nodes[firstIndex];
  const last = nodes[lastIndex];
  const before = getPointBefore(route, firstIndex);
  const after = nodes[lastIndex + 1];
  const removalGain = getLegSeconds(before, first) + getLegSeconds(last, after) - getLegSeconds(before, after);
  for (const targetIndex of targetIndexes) {
    if (targetIndex >= firstIndex && targetIndex <= lastIndex + 1) {
      continue;
    }
    const from = getPointBefore(route, targetIndex);
    const to = nodes[targetIndex];
    const forwardSeconds = getLegSeconds(from, first) + getLegSeconds(last, to);
    const reversedSeconds = getLegSeconds(from, last) + getLegSeconds(first, to);
    const insertionCost = Math.min(forwardSeconds, reversedSeconds) - getLegSeconds(from, to);
    if (removalGain - insertionCost < MIN_GAIN_SECONDS) {
      continue;
    }
    const segment = nodes.slice(firstIndex, lastIndex + 1);
    const orientedSegment = reversedSeconds < forwardSeconds ? segment.reverse() : segment;
    const improved = createRouteIfCheaper(route, moveSegment(route, firstIndex, orientedSegment, targetIndex));
    if (improved) {
      return improved;
    }
  }
  return undefined;
}

/** Or-opt: returns a cheaper route in which up to three consecutive nodes, starting at `node`, have moved. */
export function findOrOptRoute(route: Route, node: RouteNode): Route | undefined {
  const firstIndex = getNodeIndex(route, node);
  const endIndex = Math.min(firstIndex + MAX_SEGMENT_LENGTH, route.nodes.length);
  const targetIndexes = listTargetIndexes(route, node);
  for (let lastIndex = firstIndex; lastIndex < endIndex; lastIndex++) {
    const improved = relocateIfCheaper(route, firstIndex, lastIndex, targetIndexes);
    if (improved) {
      return improved;
    }
  }
  return undefined;
}
