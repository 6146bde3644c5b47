import { formatCompact } from '@/math/formatNumber';
import {
  getEdgePoint,
  listHalfPlanes,
  type Edge,
  type HalfPlane,
} from '@/math/optimize/halfPlanes';
import type { Constraint, LinearProgram } from '@/math/optimize/linearProgram';
import { formatSubscript } from '@/math/unicodeScripts';

import { formatConstraint, PLANE_VARIABLE_NAMES } from '../linear-programming/formatProgram';
import { clipRegionToView, traceFeasibleSegment } from '../linear-programming/regionScene';
import type { Handle, Mark, Point } from '../model/marks';
import type { View } from '../model/view';
import { getSeriesColor } from '../parts/seriesColors';
import { clipLineToView, traceEdge } from '../parts/shapes';

const HANDLE_INSET_PX = 26;
/** With more walls than this, each is labelled by its name alone. */
const MAX_FULL_LABEL_COUNT = 3;

function clipWallToView({ coefficients, limit }: Constraint, view: View): Edge | null {
  'worklet';
  return clipLineToView(coefficients, limit, view);
}

/** Picks the end of `edge` nearer the feasible set, which leaves the middle free for the forces. */
function getHandlePoint(edge: Edge, index: number, halfPlanes: HalfPlane[], view: View): Point {
  'worklet';
  const inset = Math.min(HANDLE_INSET_PX / view.xScale, (edge.tMax - edge.tMin) / 2);
  const ends = [getEdgePoint(edge, edge.tMin + inset), getEdgePoint(edge, edge.tMax - inset)];
  const violations = ends.map((end) =>
    Math.max(...halfPlanes.map(({ a, b, limit }) => a * end[0] + b * end[1] - limit)),
  );
  const isTie = Math.abs(violations[0] - violations[1]) * view.xScale < 1;
  // Parallel walls tie, and take opposite ends so that their labels both fit.
  const end = ends[isTie ? index % 2 : violations.indexOf(Math.min(...violations))];
  return { x: end[0], y: end[1] };
}

/** Each handle's id is the index of its constraint. */
export function listWallHandles(program: LinearProgram, view: View): Handle[] {
  'worklet';
  const halfPlanes = listHalfPlanes(program);
  return program.constraints.flatMap((constraint, index): Handle[] => {
    const edge = clipWallToView(constraint, view);
    if (!edge) {
      return [];
    }
    const { x, y } = getHandlePoint(edge, index, halfPlanes, view);
    return [
      { id: String(index), label: `Constraint ${index + 1}`, x, y, color: getSeriesColor(index) },
    ];
  });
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
