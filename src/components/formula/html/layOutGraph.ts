import type { GraphFigure } from '@/study/content/figureSchema';

import { FIGURE_WIDTH, getDistance, type SvgPoint } from './svgShapes';

const MAX_INNER_HEIGHT = 170;
const MARGIN = 16;
const MARGIN_WITH_LOOPS = 46;
const MIN_VERTEX_RADIUS = 9;
const MAX_VERTEX_RADIUS = 14;
const RADIUS_PER_SPACING = 0.33;

export interface GraphLayout {
  positionById: Record<string, SvgPoint>;
  center: SvgPoint;
  height: number;
  vertexRadius: number;
}

function measureRange(values: number[]): { middle: number; span: number } {
  const min = Math.min(...values);
  const max = Math.max(...values);
  // A positive span keeps the scale finite when the vertices share a row or a column.
  return { middle: (min + max) / 2, span: Math.max(max - min, Number.EPSILON) };
}

function chooseVertexRadius(positions: SvgPoint[]): number {
  const distances = positions.flatMap((position, index) =>
    positions.slice(index + 1).map((other) => getDistance(position, other)),
  );
  const radius = Math.min(...distances) * RADIUS_PER_SPACING;
  return Math.max(MIN_VERTEX_RADIUS, Math.min(MAX_VERTEX_RADIUS, radius));
}

/** Fits the vertices to the figure, with the same scale on both axes. */
export function layOutGraph({ vertices, edges }: GraphFigure): GraphLayout {
  const margin = edges.some((edge) => edge.from === edge.to) ? MARGIN_WITH_LOOPS : MARGIN;
  const xRange = measureRange(vertices.map((vertex) => vertex.x));
  const yRange = measureRange(vertices.map((vertex) => vertex.y));
  const scale = Math.min((FIGURE_WIDTH - 2 * margin) / xRange.span, MAX_INNER_HEIGHT / yRange.span);
  const height = yRange.span * scale + 2 * margin;
  const center = { x: FIGURE_WIDTH / 2, y: height / 2 };
  const positionById: Record<string, SvgPoint> = {};
  for (const { id, x, y } of vertices) {
    positionById[id] = {
      x: center.x + (x - xRange.middle) * scale,
      y: center.y - (y - yRange.middle) * scale,
    };
  }
  const vertexRadius = chooseVertexRadius(Object.values(positionById));
  return { positionById, center, height, vertexRadius };
}
