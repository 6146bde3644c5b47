import { computeInnerProduct } from '@/math/linear/realMatrix';
import type { LinearProgram } from '@/math/optimize/linearProgram';
import { formatIndexedName } from '@/math/unicodeScripts';

import type { Coordinates, Handle, Mark } from '../../model/marks';
import type { View } from '../../model/view';
import { listConstraintHandles } from '../constraintHandles';
import { measurePixels } from '../measurePixels';
import {
  buildLineLabels,
  buildRegionShapes,
  traceFeasibleSegment,
  traceLevelLine,
} from '../regionScene';
import { getCurrentTableau, type SimplexProblem } from './prepareSimplex';

const CORNER_RADIUS_PX = 6;
const MIN_ARROW_LENGTH_PX = 12;
const RAY_LENGTH_PX = 64;
const MIN_HEIGHT_PER_HANDLE_PX = 30;

/** On a short panel, many handles would hide the walk. The sliders still move the lines. */
export function listLineHandles(program: LinearProgram, view: View): Handle[] {
  'worklet';
  const hasRoom = view.height >= program.constraints.length * MIN_HEIGHT_PER_HANDLE_PX;
  const hasDial = false;
  return hasRoom ? listConstraintHandles(program, view, hasDial) : [];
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
      repelsLabels: true,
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
    { kind: 'axes', x: { label: 'x₁' }, y: { label: 'x₂' } },
    { kind: 'label', text: pointText, x, y, color: 'ink', side: 'aboveRight' },
    ...buildRegionShapes(program, view),
    ...buildLineLabels(program, listLineHandles(program, view), labels, view),
  ];
  if (phase === 2) {
    const pieces = traceLevelLine(program.objective, [x, y], view);
    marks.push({ kind: 'curve', pieces, color: 'yellow', dashed: true, width: 1.5 });
  }
  if (kind === 'optimal' && problem.prepared.status === 'many') {
    const value = computeInnerProduct(program.objective, point);
    const pieces = traceFeasibleSegment(program, program.objective, value, view);
    marks.push({ kind: 'curve', pieces, color: 'yellow', width: 5 });
  }
  return marks.concat(buildPathMarks(problem, view), {
    kind: 'points',
    coordinates: point,
    color: 'yellow',
    radius: CORNER_RADIUS_PX,
    open: phase === 1 && kind !== 'feasible',
  });
}
