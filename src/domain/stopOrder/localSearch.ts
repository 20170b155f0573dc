import type { Computation } from '../computation';
import { findOrOptRoute } from './orOpt';
import type { RouteNode } from './problem';
import { createRoute, getNodeIndex, type Route } from './route';
import { findTwoOptRoute } from './twoOpt';
import { findWindowRepairRoute } from './windowRepair';

const MAX_SWAPPED_LENGTH = 30;

/** Returns the nodes at either end of a leg that `next` has and `previous` lacks. */
function findReconnectedNodes(previous: Route, next: Route): RouteNode[] {
  const reconnected: RouteNode[] = [];
  next.nodes.forEach((node, index) => {
    const following = next.nodes[index + 1];
    if (following && Math.abs(getNodeIndex(previous, node) - getNodeIndex(previous, following)) !== 1) {
      reconnected.push(node, following);
    }
  });
  return reconnected;
}

/** Applies improving moves around `initialNodes`, and around the nodes that those moves touch, until none is left. */
function* applyImprovingMoves(initialRoute: Route, initialNodes: readonly RouteNode[]): Computation<Route> {
  let route = initialRoute;
  const queue = new Set(initialNodes);
  for (const node of queue) {
    queue.delete(node);
    const improved = findWindowRepairRoute(route, node) ?? findTwoOptRoute(route, node) ?? findOrOptRoute(route, node);
    if (improved) {
      findReconnectedNodes(route, improved).forEach((reconnected) => queue.add(reconnected));
      route = improved;
    }
    yield;
  }
  return route;
}

/** Returns a Park-Miller generator of integers below a bound. Its fixed seed gives the same stops the same order. */
function createRandomIntegers(): (bound: number) => number {
  let state = 1;
  return (bound) => {
    state = (state * 48_271) % 2_147_483_647;
    return state % bound;
  };
}

/** The double-bridge move: swaps two adjacent sections, which no single 2-opt move undoes. */
function swapSections(route: Route, getRandomInteger: (bound: number) => number): Route {
  const { nodes } = route;
  const maxLength = Math.min(MAX_SWAPPED_LENGTH, Math.ceil(nodes.length / 2));
  const middleIndex = 1 + getRandomInteger(nodes.length - 1);
  const firstIndex = Math.max(0, middleIndex - 1 - getRandomInteger(maxLength));
  const endIndex = middleIndex + 1 + getRandomInteger(maxLength);
  return createRoute(
    route.start,
    nodes
      .slice(0, firstIndex)
      .concat(nodes.slice(middleIndex, endIndex), nodes.slice(firstIndex, middleIndex), nodes.slice(endIndex)),
  );
}

/** Iterated local search: perturbs the best route `iterationCount` times, and keeps each result that is cheaper. */
export function* improveRoute(initialRoute: Route, iterationCount: number): Computation<Route> {
  const getRandomInteger = createRandomIntegers();
  let best = yield* applyImprovingMoves(initialRoute, initialRoute.nodes);
  for (let iteration = 0; iteration < iterationCount; iteration++) {
    const perturbed = swapSections(best, getRandomInteger);
    const candidate = yield* applyImprovingMoves(perturbed, findReconnectedNodes(best, perturbed));
    if (candidate.cost < best.cost) {
      best = candidate;
    }
  }
  return yield* applyImprovingMoves(best, best.nodes);
}
