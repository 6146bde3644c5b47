import { clampValue } from '@/math/scalars';

import type { Point } from '../model/marks';
import type { Size } from '../model/view';
import type { Network } from './network';
import { getDistanceToRoute, getRoutePoint, type EdgeRoute } from './networkRoutes';

/** The space that a vertex or a label takes. */
interface Box extends Point {
  halfWidth: number;
  halfHeight: number;
}

/** Positions along an edge, in order of preference. */
const LABEL_FRACTIONS = [0.5, 0.4, 0.6, 0.3, 0.7, 0.22, 0.78];
/** Beyond the loop's circle, as a multiple of the distance to its centre. */
const LOOP_LABEL_FRACTION = 2;
const LABEL_GAP_PX = 6;
const MIN_LABEL_SIZE = 12;
const MAX_LABEL_SIZE = 14;
const DENSE_LABEL_SIZE_SHARE = 0.9;
/** The width of a digit, per pixel of font size. */
const CHARACTER_WIDTH_SHARE = 0.58;
const EDGE_CLEARANCE_PX = 9;
/** Above this many edges, few positions are clear of crossings and the search is too slow. */
const MAX_SPARSE_EDGE_COUNT = 18;

export function getEdgeLabelSize({ vertexRadius, edges }: Network): number {
  'worklet';
  const size = clampValue(vertexRadius, MIN_LABEL_SIZE, MAX_LABEL_SIZE);
  return edges.length > MAX_SPARSE_EDGE_COUNT ? size * DENSE_LABEL_SIZE_SHARE : size;
}

function createBox({ x, y }: Point, { width, height }: Size): Box {
  'worklet';
  return { x, y, halfWidth: width / 2, halfHeight: height / 2 };
}

/**
 * Returns the gap to the nearest of `others`, up to LABEL_GAP_PX. An overlap is negative.
 * The search stops at the first gap of `cutoffGap` or less.
 */
function measureGap(
  { x, y, halfWidth, halfHeight }: Box,
  others: Box[],
  cutoffGap: number,
): number {
  'worklet';
  let minGap = LABEL_GAP_PX;
  for (let index = 0; index < others.length && minGap > cutoffGap; index += 1) {
    const other = others[index];
    const yGap = (other.y > y ? other.y - y : y - other.y) - other.halfHeight - halfHeight;
    if (yGap < minGap) {
      const xGap = (other.x > x ? other.x - x : x - other.x) - other.halfWidth - halfWidth;
      minGap = xGap < minGap ? Math.max(xGap, yGap) : minGap;
    }
  }
  return minGap;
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

function placeLabel(route: EdgeRoute, size: Size, routes: EdgeRoute[], occupiedBoxes: Box[]): Box {
  'worklet';
  const ignoresCrossings = routes.length > MAX_SPARSE_EDGE_COUNT;
  let fallback = { box: createBox(route.start, size), gap: -Infinity };
  for (let index = 0; index < LABEL_FRACTIONS.length; index += 1) {
    const box = createBox(getRoutePoint(route, LABEL_FRACTIONS[index]), size);
    const gap = measureGap(box, occupiedBoxes, fallback.gap);
    if (gap === LABEL_GAP_PX && (ignoresCrossings || !isNearOtherEdge(box, routes, route))) {
      return box;
    }
    if (gap > fallback.gap) {
      fallback = { box, gap };
    }
  }
  return fallback.box;
}

/** Returns a point on each edge for its label or tap handle, clear of crossings where possible. */
export function listEdgeAnchors(network: Network, routes: EdgeRoute[]): Point[] {
  'worklet';
  const { vertices, edges, vertexRadius } = network;
  const fontSize = getEdgeLabelSize(network);
  const vertexSize = { width: 2 * vertexRadius, height: 2 * vertexRadius };
  const occupiedBoxes = vertices.map((vertex) => createBox(vertex, vertexSize));
  return routes.map((route, index) => {
    const { from, to, label = '' } = edges[index];
    const size = { width: label.length * CHARACTER_WIDTH_SHARE * fontSize, height: fontSize };
    const box =
      from === to
        ? createBox(getRoutePoint(route, LOOP_LABEL_FRACTION), size)
        : placeLabel(route, size, routes, occupiedBoxes);
    occupiedBoxes.push(box);
    return box;
  });
}
