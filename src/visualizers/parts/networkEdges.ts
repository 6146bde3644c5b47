import { createZeros } from '@/math/filledArrays';
import { listIndices } from '@/math/scalars';

import type { ArrowsMark, Coordinates, CurveMark, Mark } from '../model/marks';
import type { Network, NetworkEdge } from './network';
import { getRoutePoint, type EdgeRoute } from './networkRoutes';

/** The marks that all edges of one style share. */
interface EdgeBatch {
  lines: CurveMark;
  heads: ArrowsMark;
}

const DEFAULT_EDGE_WIDTH = 1.75;
/** The greatest distance between a bent edge and the polyline that draws it. */
const CURVE_TOLERANCE_PX = 0.35;
const LOOP_SEGMENT_COUNT = 12;
const UNIT_LOOP: Coordinates = listIndices(LOOP_SEGMENT_COUNT + 1).flatMap((index) => {
  const angle = (2 * Math.PI * index) / LOOP_SEGMENT_COUNT;
  return [Math.cos(angle), Math.sin(angle)];
});
const LOOP_RADIUS_SHARE = 0.62;
/** The renderer draws a full-size head only on an arrow at least twice as long as that head. */
const ARROW_LENGTH_PX = 20;
const ARROW_GAP_PX = 1.5;

function traceLoop(route: EdgeRoute, vertexRadius: number): Coordinates {
  'worklet';
  const { x, y } = getRoutePoint(route, 1);
  const radius = LOOP_RADIUS_SHARE * vertexRadius;
  const line = createZeros(UNIT_LOOP.length);
  for (let index = 0; index < UNIT_LOOP.length; index += 2) {
    line[index] = x + radius * UNIT_LOOP[index];
    line[index + 1] = y + radius * UNIT_LOOP[index + 1];
  }
  return line;
}

function traceRoute(route: EdgeRoute, endFraction: number): Coordinates {
  'worklet';
  const { start, bend } = route;
  const segmentCount = Math.ceil(endFraction * Math.sqrt(Math.abs(bend) / CURVE_TOLERANCE_PX));
  if (segmentCount <= 1) {
    const end = getRoutePoint(route, endFraction);
    return [start.x, start.y, end.x, end.y];
  }
  const line = createZeros(2 * segmentCount + 2);
  for (let index = 0; index <= segmentCount; index += 1) {
    const point = getRoutePoint(route, (endFraction * index) / segmentCount);
    line[2 * index] = point.x;
    line[2 * index + 1] = point.y;
  }
  return line;
}

function addArrow({ lines, heads }: EdgeBatch, route: EdgeRoute, tipFraction: number): void {
  'worklet';
  const tailFraction = Math.max(0, tipFraction - ARROW_LENGTH_PX / route.length);
  const tail = getRoutePoint(route, tailFraction);
  const tip = getRoutePoint(route, tipFraction);
  lines.pieces.push(traceRoute(route, tailFraction));
  heads.coordinates.push(tail.x, tail.y, tip.x, tip.y);
}

/** Returns the batch with the style of `edge`, which is added to `batches` if it is new. */
function findOrAddBatch(batches: EdgeBatch[], edge: NetworkEdge): EdgeBatch {
  'worklet';
  const { color = 'quiet', opacity = 1, dashed = false } = edge;
  const width = edge.width ?? DEFAULT_EDGE_WIDTH;
  for (let index = 0; index < batches.length; index += 1) {
    const { lines } = batches[index];
    const hasSameColor = lines.color === color && lines.opacity === opacity;
    if (hasSameColor && lines.width === width && lines.dashed === dashed) {
      return batches[index];
    }
  }
  const batch: EdgeBatch = {
    lines: { kind: 'curve', pieces: [], color, width, opacity, dashed },
    heads: { kind: 'arrows', coordinates: [], color, width, opacity, dashed },
  };
  batches.push(batch);
  return batch;
}

/** Edges of one style share a mark. Wider edges are drawn on top. */
export function buildEdgeMarks(
  { edges, vertexRadius, isDirected }: Network,
  routes: EdgeRoute[],
): Mark[] {
  'worklet';
  const batches: EdgeBatch[] = [];
  for (let index = 0; index < edges.length; index += 1) {
    const edge = edges[index];
    const route = routes[index];
    const batch = findOrAddBatch(batches, edge);
    const tipFraction = 1 - (vertexRadius + ARROW_GAP_PX) / route.length;
    if (edge.from === edge.to) {
      batch.lines.pieces.push(traceLoop(route, vertexRadius));
    } else if (isDirected && !edge.isUndirected && tipFraction > 0) {
      addArrow(batch, route, tipFraction);
    } else {
      batch.lines.pieces.push(traceRoute(route, 1));
    }
  }
  return batches
    .sort((first, second) => (first.lines.width ?? 0) - (second.lines.width ?? 0))
    .flatMap(({ lines, heads }) => [lines, heads]);
}
