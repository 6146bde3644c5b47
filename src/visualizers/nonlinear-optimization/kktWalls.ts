import { formatCompact } from '@/math/formatNumber';
import {
  getEdgePoint,
  listHalfPlanes,
  type Edge,
  type HalfPlane,
} from '@/math/optimize/halfPlanes';
import type { Constraint, LinearProgram } from '@/math/optimize/linearProgram';
import { measureDistance } from '@/math/planePoint';
import { formatSubscript } from '@/math/unicodeScripts';

import { formatConstraint, PLANE_VARIABLE_NAMES } from '../linear-programming/formatProgram';
import { clipRegionToView, traceFeasibleSegment } from '../linear-programming/regionScene';
import type { Handle, Mark, Point } from '../model/marks';
import type { View } from '../model/view';
import { getSeriesColor } from '../parts/seriesColors';
import { clipLineToView, traceEdge } from '../parts/shapes';

/** Distances of a handle from the end of its wall, in order of preference. */
const HANDLE_INSETS_PX = [26, 58];
const HANDLE_CLEARANCE_PX = 26;
/** With more walls than this, each is labelled by its name alone. */
const MAX_FULL_LABEL_COUNT = 3;

function clipWallToView({ coefficients, limit }: Constraint, view: View): Edge | null {
  'worklet';
  return clipLineToView(coefficients, limit, view);
}

/** Prefers the end nearer the feasible set, and leaves the middle free for the forces. */
function listHandlePoints(edge: Edge, index: number, halfPlanes: HalfPlane[], view: View): Point[] {
  'worklet';
  const halfLength = (edge.tMax - edge.tMin) / 2;
  const insets = HANDLE_INSETS_PX.map((inset) => Math.min(inset / view.xScale, halfLength));
  const ends = [
    getEdgePoint(edge, edge.tMin + insets[0]),
    getEdgePoint(edge, edge.tMax - insets[0]),
  ];
  const violations = ends.map((end) =>
    Math.max(...halfPlanes.map(({ a, b, limit }) => a * end[0] + b * end[1] - limit)),
  );
  const isTie = Math.abs(violations[0] - violations[1]) * view.xScale < 1;
  // Parallel walls tie, and take opposite ends so that their labels both fit.
  const prefersStart = isTie ? index % 2 === 0 : violations[0] < violations[1];
  return insets
    .flatMap((inset) => {
      const positions = [edge.tMin + inset, edge.tMax - inset];
      return prefersStart ? positions : positions.reverse();
    })
    .map((position) => getEdgePoint(edge, position))
    .map((point) => ({ x: point[0], y: point[1] }));
}

/** Each handle's id is the index of its constraint. */
export function listWallHandles(program: LinearProgram, view: View): Handle[] {
  'worklet';
  const halfPlanes = listHalfPlanes(program);
  const handles: Handle[] = [];
  const isClear = (point: Point): boolean =>
    handles.every((handle) => measureDistance(handle, point) * view.xScale > HANDLE_CLEARANCE_PX);
  program.constraints.forEach((constraint, index) => {
    const edge = clipWallToView(constraint, view);
    if (edge) {
      const points = listHandlePoints(edge, index, halfPlanes, view);
      const { x, y } = points.find(isClear) ?? points[0];
      const label = `Constraint ${index + 1}`;
      handles.push({ id: String(index), label, x, y, color: getSeriesColor(index) });
    }
  });
  return handles;
}

export function listWallLabels(program: LinearProgram, view: View): Mark[] {
  'worklet';
  const { constraints } = program;
  return listWallHandles(program, view).map(({ id, x, y }) => {
    const index = Number(id);
    let text = `g${formatSubscript(index + 1)}`;
    if (constraints.length <= MAX_FULL_LABEL_COUNT) {
      text += `: ${formatConstraint(constraints[index], PLANE_VARIABLE_NAMES, (value) => formatCompact(value, 4))}`;
    }
    return { kind: 'label', text, x, y, color: getSeriesColor(index) };
  });
}

/** Shades the feasible set. If it is empty, shades the side that each wall allows. */
function buildShading(program: LinearProgram, isFeasible: boolean, view: View): Mark[] {
  'worklet';
  if (isFeasible) {
    return [{ kind: 'region', pieces: [clipRegionToView(program, view).flat()], color: 'accent' }];
  }
  return program.constraints.map((constraint, index) => {
    const side = clipRegionToView({ ...program, constraints: [constraint] }, view);
    return { kind: 'region', pieces: [side.flat()], color: getSeriesColor(index), opacity: 0.14 };
  });
}

/** Draws each line thickly where it bounds the feasible set. */
export function buildWallMarks(program: LinearProgram, isFeasible: boolean, view: View): Mark[] {
  'worklet';
  const marks = buildShading(program, isFeasible, view);
  program.constraints.forEach((constraint, index) => {
    const color = getSeriesColor(index);
    const line = traceEdge(clipWallToView(constraint, view));
    const wall = traceFeasibleSegment(program, constraint.coefficients, constraint.limit, view);
    marks.push(
      { kind: 'curve', pieces: line, color, width: 1, opacity: 0.7 },
      { kind: 'curve', pieces: wall, color, width: 3.5 },
    );
  });
  return marks;
}
