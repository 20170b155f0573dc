import type { Computation } from '../computation';
import { getLegSeconds, type Point, type RouteNode, type RouteProblem } from './problem';
import { createRoute, type Route, SERVICE_SECONDS } from './route';

function getServiceStart(from: Point | undefined, clockSeconds: number, node: RouteNode): number {
  return Math.max(clockSeconds + getLegSeconds(from, node), node.earliestSeconds);
}

function findSoonestNode(from: Point | undefined, clockSeconds: number, candidates: readonly RouteNode[]): RouteNode {
  return candidates.reduce((soonest, node) =>
    getServiceStart(from, clockSeconds, node) < getServiceStart(from, clockSeconds, soonest) ? node : soonest,
  );
}

/** Picks the nearest of the nodes that are due first, unless another node fits in before its window opens. */
function findNextNode(from: Point | undefined, clockSeconds: number, unvisited: readonly RouteNode[]): RouteNode {
  const firstDeadline = Math.min(...unvisited.map((node) => node.latestSeconds));
  const dueNodes = unvisited.filter((node) => node.latestSeconds === firstDeadline);
  const dueNode = findSoonestNode(from, clockSeconds, dueNodes);
  if (dueNode.earliestSeconds <= clockSeconds) {
    return dueNode;
  }
  const soonestNode = findSoonestNode(from, clockSeconds, unvisited);
  const departureSeconds = getServiceStart(from, clockSeconds, soonestNode) + SERVICE_SECONDS;
  return departureSeconds + getLegSeconds(soonestNode, dueNode) <= dueNode.earliestSeconds ? soonestNode : dueNode;
}

/** Builds a first route by always driving to the nearest unvisited node, earliest deadline first. */
export function* buildNearestNeighborRoute({ start, nodes }: RouteProblem): Computation<Route> {
  const unvisited = nodes.slice();
  const visited: RouteNode[] = [];
  let position = start;
  let clockSeconds = 0;
  while (unvisited.length > 0) {
    const node = findNextNode(position, clockSeconds, unvisited);
    unvisited.splice(unvisited.indexOf(node), 1);
    visited.push(node);
    clockSeconds = getServiceStart(position, clockSeconds, node) + SERVICE_SECONDS;
    position = node;
    yield;
  }
  return createRoute(start, visited);
}
