import type { GraphFigure } from '@/study/content/figureSchema';

import { layOutGraph, type GraphLayout } from './layOutGraph';
import {
  getAngle,
  getDistance,
  movePoint,
  renderArrowhead,
  renderCircle,
  renderLabel,
  renderPath,
  renderSvg,
  type SvgPoint,
} from './svgShapes';

type Edge = GraphFigure['edges'][number];
type Vertex = GraphFigure['vertices'][number];

const PARALLEL_EDGE_SPACING = 44;
const LOOP_CONTROL_DISTANCE = 56;
const LOOP_HALF_ANGLE = 0.6;
const LOOP_LABEL_DISTANCE = 38;
const WEIGHT_RADIUS = 9;
const UNLABELLED_VERTEX_RADIUS = 4;

interface EdgeCurve {
  command: 'Q' | 'C';
  points: SvgPoint[];
  labelPosition: SvgPoint;
}

function createLoop(vertex: SvgPoint, { center, vertexRadius }: GraphLayout): EdgeCurve {
  const outwardAngle = getAngle(center, vertex);
  const startAngle = outwardAngle - LOOP_HALF_ANGLE;
  const endAngle = outwardAngle + LOOP_HALF_ANGLE;
  return {
    command: 'C',
    points: [
      movePoint(vertex, startAngle, vertexRadius),
      movePoint(vertex, startAngle, LOOP_CONTROL_DISTANCE),
      movePoint(vertex, endAngle, LOOP_CONTROL_DISTANCE),
      movePoint(vertex, endAngle, vertexRadius),
    ],
    labelPosition: movePoint(vertex, outwardAngle, LOOP_LABEL_DISTANCE),
  };
}

/** `bend` is the control point's distance from the straight line; `inset` shortens both ends. */
function createArc(from: SvgPoint, to: SvgPoint, bend: number, inset: number): EdgeCurve {
  const angle = getAngle(from, to);
  const normalAngle = angle + Math.PI / 2;
  const midpoint = movePoint(from, angle, getDistance(from, to) / 2);
  const control = movePoint(midpoint, normalAngle, bend);
  const start = movePoint(from, getAngle(from, control), inset);
  const end = movePoint(to, getAngle(to, control), inset);
  const labelPosition = movePoint(midpoint, normalAngle, bend / 2);
  return { command: 'Q', points: [start, control, end], labelPosition };
}

/** Spreads the edges that join the same two vertices evenly about the straight line. */
function getBend(edge: Edge, edges: Edge[]): number {
  const parallelEdges = edges.filter(({ from, to }) =>
    [edge.from, edge.to].every((id) => id === from || id === to),
  );
  const offset = parallelEdges.indexOf(edge) - (parallelEdges.length - 1) / 2;
  // Reversing an edge also reverses its normal.
  const direction = edge.from < edge.to ? 1 : -1;
  return offset * direction * PARALLEL_EDGE_SPACING;
}

function createEdgeCurve(edge: Edge, figure: GraphFigure, layout: GraphLayout): EdgeCurve {
  const from = layout.positionById[edge.from];
  if (edge.from === edge.to) {
    return createLoop(from, layout);
  }
  const inset = figure.directed ? layout.vertexRadius + 1 : 0;
  return createArc(from, layout.positionById[edge.to], getBend(edge, figure.edges), inset);
}

function renderEdge({ command, points }: EdgeCurve, isDirected = false): string {
  const [lastControl, end] = points.slice(-2);
  const arrowhead = isDirected ? renderArrowhead(lastControl, end, 'line') : '';
  return renderPath(command, points, 'line') + arrowhead;
}

function renderWeight(position: SvgPoint, label?: string): string {
  if (!label) {
    return '';
  }
  const background = renderCircle(position, WEIGHT_RADIUS, 'weight-background');
  return background + renderLabel(position, label, 'weight outlined');
}

function renderVertex({ id, label = id }: Vertex, layout: GraphLayout): string {
  const position = layout.positionById[id];
  if (label === '') {
    return renderCircle(position, UNLABELLED_VERTEX_RADIUS, 'point');
  }
  return renderCircle(position, layout.vertexRadius, 'vertex') + renderLabel(position, label);
}

export function renderGraphFigure(figure: GraphFigure): string {
  const layout = layOutGraph(figure);
  const curves = figure.edges.map((edge) => createEdgeCurve(edge, figure, layout));
  return renderSvg(figure.description, layout.height, [
    ...curves.map((curve) => renderEdge(curve, figure.directed)),
    ...curves.map((curve, index) => renderWeight(curve.labelPosition, figure.edges[index].label)),
    ...figure.vertices.map((vertex) => renderVertex(vertex, layout)),
  ]);
}
