import type { Point } from '../model/marks';
import type { Network } from './network';
import { getDistanceToRoute, getRoutePoint, type EdgeRoute } from './networkRoutes';

/** Positions along an edge, in order of preference. */
const LABEL_FRACTIONS = [0.5, 0.4, 0.6, 0.3, 0.7];
/** Beyond the loop's circle, as a multiple of the distance to its centre. */
const LOOP_LABEL_FRACTION = 2;
const LABEL_SPACING_PX = 20;
const EDGE_CLEARANCE_PX = 9;
/** Above this many edges, few positions are clear of crossings and the search is too slow. */
const MAX_EDGES_FOR_CROSSING_CHECK = 18;

function getClearance({ x, y }: Point, others: Point[]): number {
  'worklet';
  let minSquaredDistance = Infinity;
  for (let index = 0; index < others.length; index += 1) {
    const dx = others[index].x - x;
    const dy = others[index].y - y;
    const squaredDistance = dx * dx + dy * dy;
    if (squaredDistance < minSquaredDistance) {
      minSquaredDistance = squaredDistance;
    }
  }
  return Math.sqrt(minSquaredDistance);
}

function isNearOtherEdge(point: Point, routes: EdgeRoute[], ownRoute: EdgeRoute): boolean {
  'worklet';
  for (let index = 0; index < routes.length; index += 1) {
    const route = routes[index];
    if (route !== ownRoute && getDistanceToRoute(route, point) < EDGE_CLEARANCE_PX) {
      return true;
    }
  }
  return false;
}

function chooseAnchor(route: EdgeRoute, routes: EdgeRoute[], occupiedPoints: Point[]): Point {
  'worklet';
  const ignoresCrossings = routes.length > MAX_EDGES_FOR_CROSSING_CHECK;
  let fallback = { point: route.start, clearance: -1 };
  for (let index = 0; index < LABEL_FRACTIONS.length; index += 1) {
    const point = getRoutePoint(route, LABEL_FRACTIONS[index]);
    const clearance = Math.min(LABEL_SPACING_PX, getClearance(point, occupiedPoints));
    const hasRoom = clearance === LABEL_SPACING_PX;
    if (hasRoom && (ignoresCrossings || !isNearOtherEdge(point, routes, route))) {
      return point;
    }
    if (clearance > fallback.clearance) {
      fallback = { point, clearance };
    }
  }
  return fallback.point;
}

/** Returns a point on each edge for its label or tap handle, clear of crossings where possible. */
export function listEdgeAnchors({ vertices, edges }: Network, routes: EdgeRoute[]): Point[] {
  'worklet';
  const occupiedPoints = vertices.map(({ x, y }) => ({ x, y }));
  return routes.map((route, index) => {
    const anchor =
      edges[index].from === edges[index].to
        ? getRoutePoint(route, LOOP_LABEL_FRACTION)
        : chooseAnchor(route, routes, occupiedPoints);
    occupiedPoints.push(anchor);
    return anchor;
  });
}
