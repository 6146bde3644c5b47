import { formatCompact } from '@/math/formatNumber';
import { clampValue, roundToStep } from '@/math/scalars';

import type { Point } from '../../model/marks';
import type { Frame, View } from '../../model/view';
import type { Network, NetworkEdge, NetworkVertex } from '../../parts/network';
import { MAX_COORDINATE } from './graphData';
import { getCurrentStep, type EdgeStyle, type GraphProblem } from './presentation';

export const TOOLBAR_HEIGHT_PX = 36;
export const WEIGHT_DIGITS = 4;

/** The margins leave room for a vertex and its badge. */
const X_MARGIN_PX = 38;
const Y_MARGIN_SHARE = 0.105;
const VERTEX_RADIUS_SHARE = 0.046;
const MIN_VERTEX_RADIUS_PX = 12;
const MAX_VERTEX_RADIUS_PX = 17;
const POSITION_STEP = 0.25;
const SELECTED_EDGE_STYLE: EdgeStyle = { color: 'yellow', width: 4.5 };

function getDrawingArea({ width, height }: View): Frame {
  'worklet';
  const top = Y_MARGIN_SHARE * height;
  return {
    left: X_MARGIN_PX,
    top,
    width: width - 2 * X_MARGIN_PX,
    height: height - 2 * top - TOOLBAR_HEIGHT_PX,
  };
}

/** Converts a pixel to the nearest valid vertex position. */
export function toVertexPosition(pixel: Point, view: View): Point {
  'worklet';
  const area = getDrawingArea(view);
  const toCoordinate = (share: number): number =>
    roundToStep(clampValue(share, 0, 1) * MAX_COORDINATE, POSITION_STEP);
  return {
    x: toCoordinate((pixel.x - area.left) / area.width),
    y: toCoordinate((pixel.y - area.top) / area.height),
  };
}

/** Combines the live positions, weights and selection with the styles of the current step. */
export function layOutGraph(problem: GraphProblem, view: View): Network {
  'worklet';
  const { data } = problem.state;
  const { vertexStyles, edgeStyles } = getCurrentStep(problem);
  const area = getDrawingArea(view);
  const selectedVertex = data.selection?.kind === 'vertex' ? data.selection.index : -1;
  const selectedEdge = data.selection?.kind === 'edge' ? data.selection.index : -1;
  const vertices = data.vertices.map(({ name, x, y }, index): NetworkVertex => ({
    name,
    x: area.left + (area.width * x) / MAX_COORDINATE,
    y: area.top + (area.height * y) / MAX_COORDINATE,
    color: vertexStyles[index].color,
    isFilled: vertexStyles[index].isFilled,
    haloColor: index === selectedVertex ? 'yellow' : undefined,
  }));
  const edges = data.edges.map(({ from, to, weight }, index): NetworkEdge => {
    const style = index === selectedEdge ? SELECTED_EDGE_STYLE : edgeStyles[index];
    const label = problem.prepared.isWeighted ? formatCompact(weight, WEIGHT_DIGITS) : style.label;
    return { ...style, from, to, label };
  });
  const vertexRadius = clampValue(
    VERTEX_RADIUS_SHARE * view.height,
    MIN_VERTEX_RADIUS_PX,
    MAX_VERTEX_RADIUS_PX,
  );
  return { vertices, edges, vertexRadius, isDirected: data.isDirected };
}
