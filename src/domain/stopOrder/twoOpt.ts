import { getLegSeconds, type RouteNode } from './problem';
import { createRouteIfCheaper, getNodeIndex, getPointBefore, MIN_GAIN_SECONDS, type Route } from './route';

function reverseIfCheaper(route: Route, firstIndex: number, lastIndex: number): Route | undefined {
  const { nodes } = route;
  const before = getPointBefore(route, firstIndex);
  const after = nodes[lastIndex + 1];
  const removedSeconds = getLegSeconds(before, nodes[firstIndex]) + getLegSeconds(nodes[lastIndex], after);
  const addedSeconds = getLegSeconds(before, nodes[lastIndex]) + getLegSeconds(nodes[firstIndex], after);
  if (removedSeconds - addedSeconds < MIN_GAIN_SECONDS) {
    return undefined;
  }
  const reversed = nodes.slice(firstIndex, lastIndex + 1).reverse();
  return createRouteIfCheaper(route, nodes.slice(0, firstIndex).concat(reversed, nodes.slice(lastIndex + 1)));
}

/** 2-opt: returns a cheaper route in which one reversed section puts `node` beside a neighbor or at an end. */
export function findTwoOptRoute(route: Route, node: RouteNode): Route | undefined {
  const index = getNodeIndex(route, node);
  for (const neighbor of node.neighbors) {
    const neighborIndex = getNodeIndex(route, neighbor);
    const lowIndex = Math.min(index, neighborIndex);
    const highIndex = Math.max(index, neighborIndex);
    const improved =
      reverseIfCheaper(route, lowIndex + 1, highIndex) ?? reverseIfCheaper(route, lowIndex, highIndex - 1);
    if (improved) {
      return improved;
    }
  }
  return reverseIfCheaper(route, 0, index) ?? reverseIfCheaper(route, index, route.nodes.length - 1);
}
