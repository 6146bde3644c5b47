import { computeDotProduct } from '@/math/optimize/solvePlanarProgram';

import type { Coordinates, Mark } from '../../model/marks';
import type { View } from '../../model/view';
import { formatIndexedName } from '../formatProgram';
import { buildRegionMarks, traceFeasibleSegment, traceLevelLine } from '../regionScene';
import { getCurrentTableau, type SimplexProblem } from './prepareSimplex';

const CORNER_RADIUS_PX = 6;
const MIN_ARROW_LENGTH_PX = 12;
const RAY_LENGTH_PX = 64;

function measurePixels(start: number[], end: number[], view: View): number {
  'worklet';
  return Math.hypot((end[0] - start[0]) * view.xScale, (end[1] - start[1]) * view.yScale);
}

/** Returns an arrow from `start` that covers `share` of the way to `end`. */
function traceArrow(start: number[], end: number[], share: number): Coordinates {
  'worklet';
  return start.concat(start.map((value, axis) => value + (end[axis] - value) * share));
}

/** Returns an arrow that stops short of the dot at `end`; none for a move too short to see. */
function traceMove(start: number[], end: number[], view: View): Coordinates {
  'worklet';
  const length = measurePixels(start, end, view);
  return length < MIN_ARROW_LENGTH_PX ? [] : traceArrow(start, end, 1 - CORNER_RADIUS_PX / length);
}

function buildPathMarks(problem: SimplexProblem, view: View): Mark[] {
  'worklet';
  const { tableaux, rayPoint } = problem.prepared;
  const current = getCurrentTableau(problem);
  const visited = tableaux.filter(({ pivotCount }) => pivotCount <= current.pivotCount);
  const pastMoves = visited
    .slice(1)
    .flatMap(({ point }, index) => traceMove(visited[index].point, point, view));
  let nextMove: Coordinates = [];
  if (current.kind === 'pivot') {
    nextMove = traceMove(current.point, tableaux[visited.length].point, view);
  } else if (current.kind === 'unbounded' && rayPoint) {
    const share = RAY_LENGTH_PX / measurePixels(current.point, rayPoint, view);
    nextMove = Number.isFinite(share) ? traceArrow(current.point, rayPoint, share) : [];
  }
  return [
    { kind: 'arrows', coordinates: pastMoves, color: 'ink', width: 2.5 },
    { kind: 'arrows', coordinates: nextMove, color: 'accent', width: 3.5 },
    {
      kind: 'points',
      coordinates: visited.flatMap(({ point }) => point),
      color: 'ink',
      radius: 3.5,
    },
  ];
}

/** Draws a two-variable region, the corners visited so far and the move that the pivot makes. */
export function buildCornerWalk(problem: SimplexProblem, view: View): Mark[] {
  'worklet';
  const program = problem.state.data;
  const { kind, phase, point, pointText } = getCurrentTableau(problem);
  const x = point[0];
  const y = point[1];
  // Each line is named by the variable that is 0 on it, which links a corner to its tableau.
  const labels = program.constraints.map(
    ({ relation }, index) => `${formatIndexedName(relation === '=' ? 'a' : 's', index)} = 0`,
  );
  const marks: Mark[] = [
    { kind: 'label', text: pointText, x, y, color: 'ink', side: 'aboveRight' },
    ...buildRegionMarks(program, view, labels),
  ];
  if (phase === 2) {
    const pieces = traceLevelLine(program.objective, [x, y], view);
    marks.push({ kind: 'curve', pieces, color: 'yellow', dashed: true, width: 1.5 });
  }
  if (kind === 'optimal' && problem.prepared.status === 'many') {
    const value = computeDotProduct(program.objective, point);
    const pieces = traceFeasibleSegment(program, program.objective, value, view);
    marks.push({ kind: 'curve', pieces, color: 'yellow', width: 5 });
  }
  return marks.concat(buildPathMarks(problem, view), {
    kind: 'points',
    coordinates: point,
    color: 'yellow',
    radius: CORNER_RADIUS_PX,
    open: phase === 1 && kind !== 'feasible',
    repelsLabels: true,
  });
}
