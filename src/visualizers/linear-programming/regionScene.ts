import { formatCompact } from '@/math/formatNumber';
import { computeInnerProduct } from '@/math/linear/realMatrix';
import {
  clipBoundary,
  clipPolygon,
  createHalfPlane,
  getEdgePoint,
  listHalfPlanes,
  type Vector2,
} from '@/math/optimize/halfPlanes';
import type { LinearProgram } from '@/math/optimize/linearProgram';
import { solvePlanarProgram } from '@/math/optimize/solvePlanarProgram';
import { interpolateValue } from '@/math/scalars';

import type { Coordinates, Handle, Mark } from '../model/marks';
import { setAtPath, type State } from '../model/state';
import type { View, ViewFit } from '../model/view';
import type { HandleMove } from '../model/visualizer';
import { fitBounds } from '../parts/fitting';
import { getSeriesColor } from '../parts/seriesColors';
import { clipLineToView, listFrameHalfPlanes, traceEdge } from '../parts/shapes';
import { snapValue } from '../parts/snapping';
import { formatConstraint, PLANE_VARIABLE_NAMES } from './formatProgram';

/** Positions for a handle along the visible part of its line, in order of preference. */
const HANDLE_FRACTIONS = [0.86, 0.2, 0.74, 0.32, 0.62, 0.44];
const HANDLE_CLEARANCE_PX = 26;
/** The square at the top right that the objective's dial occupies. */
const RESERVED_CORNER_PX = 102;
/** An intercept this many times farther out than every corner would shrink the region too much. */
const MAX_INTERCEPT_RATIO = 2.5;
/** For pictures in which the region matters more than its lines' intercepts. */
export const CLOSE_INTERCEPT_RATIO = 1.3;

/** Fits the origin, the corners and the nearby intercepts of a two-variable program. */
export function fitRegion(
  program: LinearProgram,
  maxInterceptRatio = MAX_INTERCEPT_RATIO,
): ViewFit {
  const { corners } = solvePlanarProgram(program);
  const [xs, ys] = [0, 1].map((axis) => {
    const cornerValues = corners.map((corner) => corner[axis]);
    const reach = maxInterceptRatio * Math.max(0, ...cornerValues.map(Math.abs)) || Infinity;
    const intercepts = program.constraints.map(
      ({ coefficients, limit }) => limit / coefficients[axis],
    );
    const paddedCorners = cornerValues.map((value) => value * 1.3);
    return [0, ...paddedCorners, ...intercepts.filter((intercept) => Math.abs(intercept) <= reach)];
  });
  return fitBounds(xs, ys);
}

/** Returns the visible part of the objective's level line through `point`. */
export function traceLevelLine(objective: number[], point: Vector2, view: View): Coordinates[] {
  'worklet';
  return traceEdge(clipLineToView(objective, computeInnerProduct(objective, point), view));
}

export function measurePixels(start: number[], end: number[], view: View): number {
  'worklet';
  return Math.hypot((end[0] - start[0]) * view.xScale, (end[1] - start[1]) * view.yScale);
}

function isUnderDial(point: Vector2, view: View): boolean {
  'worklet';
  const rightGap = (view.xMax - point[0]) * view.xScale;
  const topGap = (view.yMax - point[1]) * view.yScale;
  return Math.max(rightGap, topGap) <= RESERVED_CORNER_PX;
}

function isClearForHandle(point: Vector2, occupiedPoints: Vector2[], view: View): boolean {
  'worklet';
  const axisGap = Math.min(Math.abs(point[0]) * view.xScale, Math.abs(point[1]) * view.yScale);
  return (
    axisGap > HANDLE_CLEARANCE_PX &&
    occupiedPoints.every((other) => measurePixels(point, other, view) > HANDLE_CLEARANCE_PX)
  );
}

/** Each handle's id is the index of its constraint. Handles avoid corners, axes and each other. */
export function listConstraintHandles(
  program: LinearProgram,
  view: View,
  hasDial = true,
): Handle[] {
  'worklet';
  const occupiedPoints = solvePlanarProgram(program).corners;
  return program.constraints.flatMap(({ coefficients, limit }, index): Handle[] => {
    const edge = clipLineToView(coefficients, limit, view);
    if (!edge) {
      return [];
    }
    const candidates = HANDLE_FRACTIONS.map((fraction) =>
      getEdgePoint(edge, interpolateValue(edge.tMin, edge.tMax, fraction)),
    );
    const clearPoint = candidates.find(
      (candidate) =>
        !(hasDial && isUnderDial(candidate, view)) &&
        isClearForHandle(candidate, occupiedPoints, view),
    );
    const point = clearPoint ?? candidates[index];
    occupiedPoints.push(point);
    return [
      {
        id: String(index),
        label: `Constraint ${index + 1}`,
        x: point[0],
        y: point[1],
        color: getSeriesColor(index),
      },
    ];
  });
}

/** Slides a constraint's line, without turning it, until it passes through the dragged point. */
export function moveConstraint<Data extends LinearProgram>(
  state: State<Data>,
  move: HandleMove,
  view: View,
): State<Data> {
  'worklet';
  const index = Number(move.handleId);
  const { coefficients } = state.data.constraints[index];
  const limitPerPixel = Math.hypot(coefficients[0] / view.xScale, coefficients[1] / view.yScale);
  const limit = snapValue(computeInnerProduct(coefficients, [move.x, move.y]), 1 / limitPerPixel);
  return setAtPath(state, ['data', 'constraints', index, 'limit'], limit);
}

export function clipRegionToView(
  program: LinearProgram,
  { xMin, xMax, yMin, yMax }: View,
): Vector2[] {
  'worklet';
  const frame: Vector2[] = [
    [xMin, yMin],
    [xMax, yMin],
    [xMax, yMax],
    [xMin, yMax],
  ];
  return listHalfPlanes(program).reduce(
    (polygon, halfPlane) => clipPolygon(polygon, halfPlane),
    frame,
  );
}

/** Returns the feasible, visible part of the line coefficients · (x, y) = limit. */
export function traceFeasibleSegment(
  program: LinearProgram,
  coefficients: number[],
  limit: number,
  view: View,
): Coordinates[] {
  'worklet';
  const line = createHalfPlane(coefficients[0], coefficients[1], limit);
  return traceEdge(clipBoundary(line, [...listHalfPlanes(program), ...listFrameHalfPlanes(view)]));
}

/** Draws the shaded region and each constraint's line. */
export function buildRegionShapes(program: LinearProgram, view: View): Mark[] {
  'worklet';
  const marks: Mark[] = [
    { kind: 'region', pieces: [clipRegionToView(program, view).flat()], color: 'accent' },
  ];
  program.constraints.forEach(({ coefficients, relation, limit }, index) => {
    if (relation === '=') {
      // An equality leaves a region with no area, so it is shaded as a band.
      const pieces = traceFeasibleSegment(program, coefficients, limit, view);
      marks.push({ kind: 'curve', pieces, color: 'accent', width: 12, opacity: 0.35 });
    }
    marks.push({
      kind: 'curve',
      pieces: traceEdge(clipLineToView(coefficients, limit, view)),
      color: getSeriesColor(index),
    });
  });
  return marks;
}

/** Puts each constraint's entry of `texts` beside its handle. */
export function buildLineLabels(handles: Handle[], texts: string[]): Mark[] {
  'worklet';
  return handles.map(({ id, x, y }) => {
    const index = Number(id);
    return { kind: 'label', text: texts[index], x, y, color: getSeriesColor(index), side: 'right' };
  });
}

/** Draws the axes, the shaded region and each constraint's labelled line. */
export function buildRegionMarks(program: LinearProgram, view: View): Mark[] {
  'worklet';
  const texts = program.constraints.map((constraint) =>
    formatConstraint(constraint, PLANE_VARIABLE_NAMES, (value) => formatCompact(value, 4)),
  );
  return [
    { kind: 'axes' },
    ...buildRegionShapes(program, view),
    ...buildLineLabels(listConstraintHandles(program, view), texts),
  ];
}
