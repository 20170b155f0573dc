import { getLegSeconds, type RouteNode } from './problem';
import { createRouteIfCheaper, getNodeIndex, getPointBefore, moveSegment, type Route, SERVICE_SECONDS } from './route';

/** Each tried index costs a pass over the route, so only those with the smallest detours are tried. */
const MAX_TARGET_COUNT = 8;

interface Target {
  index: number;
  detourSeconds: number;
}

/** Returns the indexes at which `node` would be reached inside its window, or none if it already is. */
function listTargetsInWindow(route: Route, node: RouteNode): Target[] {
  const targets: Target[] = [];
  const nodeIndex = getNodeIndex(route, node);
  let clockSeconds = 0;
  for (let index = 0; index <= route.nodes.length; index++) {
    const from = getPointBefore(route, index);
    const to = route.nodes[index];
    const arrivalSeconds = clockSeconds + getLegSeconds(from, node);
    if (arrivalSeconds >= node.earliestSeconds && arrivalSeconds <= node.latestSeconds) {
      if (index === nodeIndex) {
        return [];
      }
      const detourSeconds = getLegSeconds(from, node) + getLegSeconds(node, to) - getLegSeconds(from, to);
      targets.push({ index, detourSeconds });
    }
    if (to && to !== node) {
      clockSeconds = Math.max(clockSeconds + getLegSeconds(from, to), to.earliestSeconds) + SERVICE_SECONDS;
    }
  }
  return targets;
}

/** Returns a cheaper route in which `node` has moved into its window. Unlike 2-opt and Or-opt, it may drive further. */
export function findWindowRepairRoute(route: Route, node: RouteNode): Route | undefined {
  if (node.earliestSeconds <= 0 && node.latestSeconds === Infinity) {
    return undefined;
  }
  const targets = listTargetsInWindow(route, node).sort((first, second) => first.detourSeconds - second.detourSeconds);
  for (const { index } of targets.slice(0, MAX_TARGET_COUNT)) {
    const improved = createRouteIfCheaper(route, moveSegment(route, getNodeIndex(route, node), [node], index));
    if (improved) {
      return improved;
    }
  }
  return undefined;
}
