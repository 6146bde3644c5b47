import { evaluateBatch } from '@/math/expression/evaluateBatch';
import type { Expression } from '@/math/expression/expressionTree';
import { formatCompact, formatPoint } from '@/math/formatNumber';
import type { Equilibrium } from '@/math/ode/findEquilibria';
import type { SlopeEquation } from '@/math/ode/initialValueProblem';
import { clampValue } from '@/math/scalars';

import type { Coordinates, Handle, Mark } from '../../model/marks';
import type { NoData } from '../../model/state';
import type { View, ViewFit } from '../../model/view';
import type { Problem } from '../../model/visualizer';
import { listFieldGrid } from '../../parts/fieldArrows';
import { fitBounds } from '../../parts/fitting';
import { getReachableY } from '../../parts/graphHandles';
import { interpolatePolyline, limitPolyline } from '../../parts/polylines';
import { bindInitialValueProblem, listFittedYs, traceSolution } from '../traceSolution';

export interface PreparedField extends SlopeEquation {
  /** Empty unless the equation is autonomous. */
  equilibria: Equilibrium[];
}

export type FieldProblem = Problem<NoData, PreparedField>;

const SEGMENT_SPACING_PX = 26;
const SEGMENT_HALF_LENGTH_PX = 7;
const TICK_ROW_OFFSET_PX = 12;
const LABEL_INSET_PX = 6;
const MAX_LABELLED_EQUILIBRIA = 4;
const ARRIVAL_TOLERANCE_PX = 0.5;
const FIT_MARGIN = 0.5;
/** An equilibrium beyond both limits is left out of the view, as it would flatten the solution. */
const MIN_FIT_RADIUS = 20;
const FIT_RADIUS_FACTOR = 4;

export function fitView(problem: FieldProblem): ViewFit {
  const { x0, y0, x } = problem.state.values;
  const solutionYs = listFittedYs(bindInitialValueProblem(problem), x);
  const fitRadius = Math.max(
    MIN_FIT_RADIUS,
    ...solutionYs.map((y) => FIT_RADIUS_FACTOR * Math.abs(y)),
  );
  const equilibriumYs = problem.prepared.equilibria
    .map(({ y }) => y)
    .filter((y) => Math.abs(y) <= fitRadius);
  const nearestAbove = Math.min(...equilibriumYs.filter((y) => y > y0));
  const nearestBelow = Math.max(...equilibriumYs.filter((y) => y < y0));
  const ys = [...solutionYs, nearestAbove, nearestBelow].filter(Number.isFinite);
  return fitBounds(
    [x0 - FIT_MARGIN, x0 + FIT_MARGIN, x],
    [Math.min(...ys) - FIT_MARGIN, Math.max(...ys) + FIT_MARGIN],
  );
}

function buildSegmentMarks(expression: Expression, view: View): Mark[] {
  'worklet';
  const grid = listFieldGrid(view, SEGMENT_SPACING_PX);
  const slopes = evaluateBatch(expression, {}, grid);
  // Segments are left out of the row of tick labels, which they would strike through.
  const tickRowOffset = TICK_ROW_OFFSET_PX / view.yScale;
  const tickRowY = clampValue(-tickRowOffset, view.yMin + tickRowOffset, view.yMax - tickRowOffset);
  const rising: Coordinates[] = [];
  const falling: Coordinates[] = [];
  for (let index = 0; index < slopes.length; index += 1) {
    const slope = slopes[index];
    const x = grid.x[index];
    const y = grid.y[index];
    if (Number.isFinite(slope) && Math.abs(y - tickRowY) > tickRowOffset) {
      const dx = SEGMENT_HALF_LENGTH_PX / Math.hypot(view.xScale, slope * view.yScale);
      const segments = slope < 0 ? falling : rising;
      segments.push([x - dx, y - slope * dx, x + dx, y + slope * dx]);
    }
  }
  return [
    { kind: 'curve', pieces: rising, color: 'teal', width: 1.5, opacity: 0.6 },
    { kind: 'curve', pieces: falling, color: 'coral', width: 1.5, opacity: 0.6 },
  ];
}

function buildEquilibriumMarks(equilibria: Equilibrium[], view: View): Mark[] {
  'worklet';
  const visible = equilibria.filter(({ y }) => y > view.yMin && y < view.yMax);
  const labelled = visible.length <= MAX_LABELLED_EQUILIBRIA ? visible : [];
  const lines = visible.map(({ y }) => [view.xMin, y, view.xMax, y]);
  return [
    { kind: 'curve', pieces: lines, color: 'ink', width: 1, dashed: true },
    ...labelled.map(({ y, behavior }): Mark => ({
      kind: 'label',
      text: `y = ${formatCompact(y)} ${behavior}`,
      x: view.xMax - LABEL_INSET_PX / view.xScale,
      y,
      color: 'ink',
      side: 'aboveLeft',
    })),
  ];
}

/** Continues a solution along an equilibrium that it has reached and cannot leave. */
function traceCurve(problem: FieldProblem, xEnd: number, view: View): Coordinates {
  'worklet';
  const curve = traceSolution(bindInitialValueProblem(problem), xEnd, view);
  const lastX = curve[curve.length - 2];
  const lastY = curve[curve.length - 1];
  const absorbingBehavior = xEnd > lastX ? 'attracts' : 'repels';
  const equilibrium = problem.prepared.equilibria.find(
    ({ y, behavior }) =>
      behavior === absorbingBehavior && Math.abs(y - lastY) * view.yScale < ARRIVAL_TOLERANCE_PX,
  );
  return equilibrium && lastX !== xEnd ? curve.concat([xEnd, equilibrium.y]) : curve;
}

export function buildMarks(problem: FieldProblem, view: View): Mark[] {
  'worklet';
  const { x0, y0, x } = problem.state.values;
  const equation = bindInitialValueProblem(problem);
  const pieces = [Math.min(view.xMin, x0), Math.max(view.xMax, x0)].flatMap((xEnd) =>
    limitPolyline(traceCurve(problem, xEnd, view), view),
  );
  const side = equation.f(x0, y0) > 0 ? 'aboveLeft' : 'aboveRight';
  return [
    { kind: 'axes', x: { label: 'x' }, y: { label: 'y' }, hidesGrid: true },
    ...buildSegmentMarks(problem.prepared.expression, view),
    ...buildEquilibriumMarks(problem.prepared.equilibria, view),
    { kind: 'curve', pieces: [[x, view.yMin, x, view.yMax]], color: 'blue', width: 1 },
    { kind: 'curve', pieces, color: 'yellow', width: 3 },
    { kind: 'label', text: formatPoint(x0, y0), x: x0, y: y0, color: 'yellow', side },
  ];
}

export function listHandles(problem: FieldProblem, view: View): Handle[] {
  'worklet';
  const { x0, y0, x } = problem.state.values;
  const curve = traceCurve(problem, x, view);
  const y = x === x0 ? y0 : interpolatePolyline(curve, x);
  return [
    { id: 'start', label: 'Initial point', x: x0, y: y0, color: 'yellow' },
    { id: 'x', label: 'Reading point', x, y: getReachableY(y, view), color: 'blue' },
  ];
}
