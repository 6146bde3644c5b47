import type { LinearProgram } from '@/math/optimize/linearProgram';
import { clampValue } from '@/math/scalars';
import { formatIndexedName } from '@/math/unicodeScripts';

import type { Handle, Mark } from '../../model/marks';
import { setAtPath, type State } from '../../model/state';
import type { Frame, View, ViewFit } from '../../model/view';
import type { HandleMove, Panel } from '../../model/visualizer';
import { fitInterval } from '../../parts/fitting';
import { getReachableY } from '../../parts/graphHandles';
import { getSeriesColor } from '../../parts/seriesColors';
import { snapValue } from '../../parts/snapping';
import { getPairsShare } from './pairsLayout';
import type { CurvePiece, DualityProblem, PreparedDuality } from './prepareDuality';

/** Room to the right of the last breakpoint, and above and below the curve for labels and ticks. */
const TAIL_SHARE = 0.12;
const VERTICAL_MARGIN_SHARE = 0.14;

function getFrame({ state }: DualityProblem): Frame {
  'worklet';
  return { left: 0, top: 0, width: 1, height: 1 - getPairsShare(state.data) };
}

function getLimit({ state, prepared }: DualityProblem): number {
  'worklet';
  return state.data.constraints[prepared.constraintIndex].limit;
}

/** Returns NaN where the program has no optimum. */
function evaluateOptimum(pieces: CurvePiece[], limit: number): number {
  'worklet';
  const piece = pieces.find(
    ({ start, end }) => limit >= (start ?? limit) && limit <= (end ?? limit),
  );
  return piece ? piece.intercept + piece.slope * limit : NaN;
}

function listBreakpoints(pieces: CurvePiece[]): number[] {
  'worklet';
  const ends = [pieces[0]?.start ?? null, ...pieces.map(({ end }) => end)];
  return ends.filter((end) => end !== null);
}

function fitView(problem: DualityProblem): ViewFit {
  const { pieces } = problem.prepared;
  const limits = [0, getLimit(problem), ...listBreakpoints(pieces)];
  const [xMin, xMax] = fitInterval(limits);
  const [yMin, yMax] = fitInterval([
    0,
    ...[...limits, xMax].map((limit) => evaluateOptimum(pieces, limit)),
  ]);
  const yMargin = (yMax - yMin) * VERTICAL_MARGIN_SHARE;
  return {
    xMin,
    xMax: xMax + (xMax - xMin) * TAIL_SHARE,
    yMin: yMin - yMargin,
    yMax: yMax + yMargin,
  };
}

function buildPieceMarks(piece: CurvePiece, problem: DualityProblem, view: View): Mark[] {
  'worklet';
  const left = clampValue(piece.start ?? view.xMin, view.xMin, view.xMax);
  const right = clampValue(piece.end ?? view.xMax, view.xMin, view.xMax);
  if (left === right) {
    return [];
  }
  const leftY = piece.intercept + piece.slope * left;
  const rightY = piece.intercept + piece.slope * right;
  const segment = [left, leftY, right, rightY];
  // The live limit decides, as `piece.isCurrent` lags behind a drag.
  const isCurrent = !Number.isNaN(evaluateOptimum([piece], getLimit(problem)));
  const color = isCurrent ? getSeriesColor(problem.prepared.constraintIndex) : 'quiet';
  const center = { x: (left + right) / 2, y: (leftY + rightY) / 2 };
  const side = piece.slope > 0 && !isCurrent ? 'belowRight' : 'below';
  return [
    { kind: 'region', pieces: isCurrent ? [segment.concat(right, 0, left, 0)] : [], color },
    { kind: 'curve', pieces: [segment], color: 'yellow', width: isCurrent ? 3.5 : 2 },
    { kind: 'label', text: `slope ${piece.slopeText}`, ...center, color, side },
  ];
}

/** Shades the limits at which no point is feasible. */
function buildInfeasibleMarks(pieces: CurvePiece[], view: View): Mark[] {
  'worklet';
  const intervals = [
    [view.xMin, pieces[0].start ?? view.xMin],
    [pieces[pieces.length - 1].end ?? view.xMax, view.xMax],
  ];
  const y = (view.yMin + view.yMax) / 2;
  return intervals
    .filter((interval) => interval[0] < interval[1])
    .flatMap(([left, right]): Mark[] => [
      { kind: 'rects', coordinates: [left, view.yMin, right, view.yMax], color: 'fill' },
      {
        kind: 'label',
        text: 'infeasible',
        x: (left + right) / 2,
        y,
        color: 'quiet',
        side: 'center',
      },
    ]);
}

function buildMarks(problem: DualityProblem, view: View): Mark[] {
  'worklet';
  const { pieces, constraintIndex } = problem.prepared;
  const limitName = formatIndexedName('b', constraintIndex);
  if (pieces.length === 0) {
    return [
      { kind: 'axes', x: { label: limitName }, y: { ticks: 'none' } },
      {
        kind: 'legend',
        entries: [{ text: `No value of ${limitName} gives an optimum`, color: 'quiet' }],
      },
    ];
  }
  const breakpoints = listBreakpoints(pieces).flatMap((x) => [x, evaluateOptimum(pieces, x)]);
  return [
    ...buildInfeasibleMarks(pieces, view),
    { kind: 'axes', x: { label: limitName }, y: { label: 'best z' } },
    ...pieces.flatMap((piece) => buildPieceMarks(piece, problem, view)),
    { kind: 'points', coordinates: breakpoints, color: 'ink', radius: 3 },
  ];
}

function listHandles(problem: DualityProblem, view: View): Handle[] {
  'worklet';
  const { pieces, constraintIndex } = problem.prepared;
  const x = getLimit(problem);
  const y = getReachableY(evaluateOptimum(pieces, x), view);
  const label = `Limit of constraint ${constraintIndex + 1}`;
  return [{ id: 'limit', label, x, y, color: getSeriesColor(constraintIndex) }];
}

function moveHandle(
  { state, prepared }: DualityProblem,
  move: HandleMove,
  view: View,
): State<LinearProgram> {
  'worklet';
  const path = ['data', 'constraints', prepared.constraintIndex, 'limit'];
  return setAtPath(state, path, snapValue(move.x, view.xScale));
}

export const valuePanel: Panel<LinearProgram, PreparedDuality> = {
  getFrame,
  fitView,
  buildMarks,
  listHandles,
  moveHandle,
};
