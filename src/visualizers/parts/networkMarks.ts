import { clampValue } from '@/math/scalars';

import type { ArrowsMark, Coordinates, CurveMark, Mark } from '../model/marks';
import type { Network, NetworkEdge } from './network';
import { listEdgeAnchors } from './networkLabels';
import { getRoutePoint, routeEdges, type EdgeRoute } from './networkRoutes';

/** A polyline, and the tail and tip of the arrowhead that continues it. */
interface EdgeShape {
  line: Coordinates;
  head: Coordinates;
}

const DEFAULT_EDGE_WIDTH = 1.75;
const CURVE_SEGMENT_COUNT = 6;
const LOOP_SEGMENT_COUNT = 12;
const LOOP_RADIUS_SHARE = 0.62;
/** The renderer draws a full-size head only on an arrow at least twice as long as that head. */
const ARROW_LENGTH_PX = 20;
const ARROW_GAP_PX = 1.5;
const HALO_WIDTH_PX = 7;
const HALO_OPACITY = 0.3;
const MAX_TEXT_SIZE = 14;
const MIN_EDGE_LABEL_SIZE = 12;

function traceLoop(route: EdgeRoute, vertexRadius: number): EdgeShape {
  'worklet';
  const center = getRoutePoint(route, 1);
  const radius = LOOP_RADIUS_SHARE * vertexRadius;
  const line: Coordinates = [];
  for (let index = 0; index <= LOOP_SEGMENT_COUNT; index += 1) {
    const angle = (2 * Math.PI * index) / LOOP_SEGMENT_COUNT;
    line.push(center.x + radius * Math.cos(angle), center.y + radius * Math.sin(angle));
  }
  return { line, head: [] };
}

function traceRoute(route: EdgeRoute, endFraction: number): Coordinates {
  'worklet';
  const segmentCount = route.bend === 0 ? 1 : CURVE_SEGMENT_COUNT;
  const line = [route.start.x, route.start.y];
  for (let index = 1; index <= segmentCount; index += 1) {
    const point = getRoutePoint(route, (endFraction * index) / segmentCount);
    line.push(point.x, point.y);
  }
  return line;
}

function traceEdgeShape(edge: NetworkEdge, route: EdgeRoute, network: Network): EdgeShape {
  'worklet';
  if (edge.from === edge.to) {
    return traceLoop(route, network.vertexRadius);
  }
  const tipFraction = 1 - (network.vertexRadius + ARROW_GAP_PX) / route.length;
  if (!network.isDirected || tipFraction <= 0) {
    return { line: traceRoute(route, 1), head: [] };
  }
  const tailFraction = Math.max(0, tipFraction - ARROW_LENGTH_PX / route.length);
  const tail = getRoutePoint(route, tailFraction);
  const tip = getRoutePoint(route, tipFraction);
  return { line: traceRoute(route, tailFraction), head: [tail.x, tail.y, tip.x, tip.y] };
}

/** Edges of one style share a mark. Wider edges are drawn on top. */
function buildEdgeMarks(network: Network, routes: EdgeRoute[]): Mark[] {
  'worklet';
  const batches: Record<string, [CurveMark, ArrowsMark]> = {};
  network.edges.forEach((edge, index) => {
    const { color = 'quiet', width = DEFAULT_EDGE_WIDTH, opacity = 1, dashed = false } = edge;
    const styleKey = `${color} ${width} ${opacity} ${dashed}`;
    const batch = batches[styleKey] ?? [
      { kind: 'curve', pieces: [], color, width, opacity, dashed },
      { kind: 'arrows', coordinates: [], color, width, opacity, dashed },
    ];
    const { line, head } = traceEdgeShape(edge, routes[index], network);
    batch[0].pieces.push(line);
    batch[1].coordinates.push(...head);
    batches[styleKey] = batch;
  });
  return Object.values(batches)
    .sort((first, second) => (first[0].width ?? 0) - (second[0].width ?? 0))
    .flat();
}

function buildEdgeLabelMarks(network: Network, routes: EdgeRoute[]): Mark[] {
  'worklet';
  if (network.edges.every((edge) => edge.label === undefined)) {
    return [];
  }
  const size = clampValue(network.vertexRadius, MIN_EDGE_LABEL_SIZE, MAX_TEXT_SIZE);
  return listEdgeAnchors(network, routes).map(({ x, y }, index): Mark => {
    const edge = network.edges[index];
    const color = edge.labelColor ?? edge.color ?? 'quiet';
    const text = edge.label ?? '';
    return { kind: 'text', x, y, text, color, size, hasBackdrop: true };
  });
}

function buildVertexMarks({ vertices, vertexRadius: radius }: Network): Mark[] {
  'worklet';
  const marks: Mark[] = [];
  vertices.forEach(({ x, y, name, color = 'quiet', isFilled = false, haloColor }) => {
    const coordinates = [x, y];
    if (haloColor) {
      marks.push({
        kind: 'points',
        coordinates,
        color: haloColor,
        opacity: HALO_OPACITY,
        radius: radius + HALO_WIDTH_PX,
      });
    }
    marks.push(
      { kind: 'points', coordinates, color, radius, open: !isFilled, repelsLabels: true },
      {
        kind: 'text',
        x,
        y,
        text: name,
        color: isFilled ? 'page' : 'ink',
        size: Math.min(MAX_TEXT_SIZE, radius),
        maxWidth: 1.7 * radius,
      },
    );
  });
  return marks;
}

/** Draws edges, their labels and named vertices. An edge bends round any vertex in its way. */
export function buildNetworkMarks(network: Network): Mark[] {
  'worklet';
  const routes = routeEdges(network);
  return buildEdgeMarks(network, routes).concat(
    buildEdgeLabelMarks(network, routes),
    buildVertexMarks(network),
  );
}
