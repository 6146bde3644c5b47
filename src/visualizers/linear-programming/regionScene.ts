import { formatCompact } from '@/math/formatNumber';
import { computeInnerProduct } from '@/math/linear/realMatrix';
import {
  clipBoundary,
  clipPolygon,
  createHalfPlane,
  listHalfPlanes,
  type Vector2,
} from '@/math/optimize/halfPlanes';
import type { Constraint, LinearProgram } from '@/math/optimize/linearProgram';
import { solvePlanarProgram } from '@/math/optimize/solvePlanarProgram';

import type { Coordinates, Handle, LabelSide, Mark } from '../model/marks';
import type { View, ViewFit } from '../model/view';
import { fitBounds } from '../parts/fitting';
import { getSeriesColor } from '../parts/seriesColors';
import { clipLineToView, listFrameHalfPlanes, traceEdge } from '../parts/shapes';
import { listConstraintHandles } from './constraintHandles';
import { formatConstraint, PLANE_VARIABLE_NAMES } from './formatProgram';

/** On screen. A label to the left or right of a shallower line would lie on it. */
const MAX_SHALLOW_SLOPE = 0.4;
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

/** Returns the side of the line that `constraint` rules out, where a label covers no region. */
function getOuterSide({ coefficients, relation }: Constraint, view: View): LabelSide {
  'worklet';
  const sign = relation === '>=' ? -1 : 1;
  const xOffset = (sign * coefficients[0]) / view.xScale;
  const yOffset = (sign * coefficients[1]) / view.yScale;
  if (Math.abs(xOffset) < MAX_SHALLOW_SLOPE * Math.abs(yOffset)) {
    return yOffset > 0 ? 'above' : 'below';
  }
  return xOffset > 0 ? 'right' : 'left';
}

/** Puts each constraint's entry of `texts` beside its handle. */
export function buildLineLabels(
  { constraints }: LinearProgram,
  handles: Handle[],
  texts: string[],
  view: View,
): Mark[] {
  'worklet';
  return handles.map(({ id, x, y }) => {
    const index = Number(id);
    const side = getOuterSide(constraints[index], view);
    return { kind: 'label', text: texts[index], x, y, color: getSeriesColor(index), side };
  });
}

/** Writes each constraint beside its handle. */
export function buildConstraintLabels(program: LinearProgram, view: View): Mark[] {
  'worklet';
  const texts = program.constraints.map((constraint) =>
    formatConstraint(constraint, PLANE_VARIABLE_NAMES, (value) => formatCompact(value, 4)),
  );
  return buildLineLabels(program, listConstraintHandles(program, view), texts, view);
}
