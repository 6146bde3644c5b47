import { z } from 'zod';

import { differentiateExpression } from '@/math/expression/differentiateExpression';
import type { Expression } from '@/math/expression/expressionTree';
import { parseExpression } from '@/math/expression/parseExpression';
import { createCircle, type Curve, type Element } from '@/math/fields/parametrization';
import { createFormulaCurve, listEdges, reversePath, samplePath } from '@/math/fields/planePaths';
import type { VectorField } from '@/math/fields/vectorField';
import type { Vector3 } from '@/math/vector3';

import type { State } from '../../model/state';
import type { Problem } from '../../model/visualizer';
import { CONSTANT_NAMES, parseField, PLANE_VARIABLES } from '../fieldInput';

export const CURVE_VARIABLES = ['t', ...CONSTANT_NAMES];

const MAX_VERTEX_COUNT = 6;
const SEGMENT_COUNT = 72;
const MAX_DRAWN_COORDINATE = 1e12;
const CLOSURE_TOLERANCE = 1e-11;

const vertexSchema = z.strictObject({
  x: z.number(),
  y: z.number(),
  bendX: z.number().default(0),
  bendY: z.number().default(0),
});

export const pathDataSchema = z.strictObject({
  field: z.array(z.string()).length(2),
  pathKind: z.enum(['loop', 'open', 'circle', 'formula']),
  vertices: z
    .array(vertexSchema)
    .min(2, 'A path needs at least 2 corners')
    .max(MAX_VERTEX_COUNT, `A path can have up to ${MAX_VERTEX_COUNT} corners`),
  /** The typed x(t) and y(t). */
  curve: z.array(z.string()).length(2),
  isReversed: z.boolean(),
});

export type PathData = z.infer<typeof pathDataSchema>;

export interface PreparedPath {
  field: VectorField;
  /** x, y, dx/dt and dy/dt. */
  curveFormulas: Expression[];
}

export type PathProblem = Problem<PathData, PreparedPath>;

export interface Path {
  curves: Curve[];
  /** Points along `curves`, without those that are undefined or too far away to draw. */
  samples: Element[];
  start: Vector3;
  end: Vector3;
  isClosed: boolean;
}

export function preparePath({ data }: State<PathData>): PreparedPath {
  const position = data.curve.map((source) => parseExpression(source, CURVE_VARIABLES));
  const velocity = position.map((formula) => differentiateExpression(formula, 't'));
  return { field: parseField(data, PLANE_VARIABLES), curveFormulas: [...position, ...velocity] };
}

function listCurves({ state: { values, data }, prepared }: PathProblem): Curve[] {
  'worklet';
  switch (data.pathKind) {
    case 'circle':
      return [createCircle([values.x0, values.y0, 0], values.radius)];
    case 'formula':
      return [createFormulaCurve(prepared.curveFormulas, values, values.tStart, values.tEnd)];
    default:
      return listEdges(data.vertices, data.pathKind === 'loop');
  }
}

export function createPath(problem: PathProblem): Path {
  'worklet';
  const forwardCurves = listCurves(problem);
  const curves = problem.state.data.isReversed ? reversePath(forwardCurves) : forwardCurves;
  const samples = samplePath(curves, SEGMENT_COUNT).filter(
    ({ point }) => Math.abs(point[0]) + Math.abs(point[1]) < MAX_DRAWN_COORDINATE,
  );
  const start = curves[0](0).point;
  const end = curves[curves.length - 1](1).point;
  const gap = Math.hypot(end[0] - start[0], end[1] - start[1]);
  const isClosed = gap < CLOSURE_TOLERANCE * Math.max(1, Math.hypot(start[0], start[1]));
  return { curves, samples, start, end, isClosed };
}

export function getVertexName(index: number): string {
  'worklet';
  return String.fromCharCode('A'.charCodeAt(0) + index);
}
