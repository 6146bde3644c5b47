import type { Recurrence } from '@/math/combinatorics/recurrenceTerms';
import { formatCompact } from '@/math/formatNumber';
import { clampValue, roundToStep } from '@/math/scalars';

import type { Handle, Mark, Point } from '../model/marks';
import { setData, type State } from '../model/state';
import type { View, ViewFit } from '../model/view';
import type { HandleMove, Panel } from '../model/visualizer';
import { fitBounds } from '../parts/fitting';
import { traceCircle } from '../parts/shapes';
import {
  MAX_COEFFICIENT,
  MAX_DENOMINATOR,
  TERMS_PANEL_HEIGHT,
  type RecurrenceProblem,
  type RecurrenceSolution,
} from './recurrenceProblem';

const ROOT_STEP = 0.1;
const REAL_AXIS_SNAP_PX = 12;
/** Below the smallest non-zero value that accepted coefficients give, and above rounding error. */
const ZERO_DISCRIMINANT = 1e-11;
const MAX_DRAGGABLE_ORDER = 2;
const FIRST_ROOT_ID = 'root-0';

/** Lists the larger or upper root first. Roots that can be dragged come from the live state. */
function listRootPoints({ state, prepared }: RecurrenceProblem): Point[] {
  'worklet';
  const { coefficients } = state.data;
  if (coefficients.length > MAX_DRAGGABLE_ORDER) {
    return prepared.roots.map(({ re, im }) => ({ x: re, y: im }));
  }
  if (coefficients.length === 1) {
    return [{ x: coefficients[0], y: 0 }];
  }
  const center = coefficients[0] / 2;
  const discriminant = center * center + coefficients[1];
  const offset = Math.abs(discriminant) < ZERO_DISCRIMINANT ? 0 : Math.sqrt(Math.abs(discriminant));
  return [offset, -offset].map((signedOffset) =>
    discriminant < 0 ? { x: center, y: signedOffset } : { x: center + signedOffset, y: 0 },
  );
}

function fitView(problem: RecurrenceProblem): ViewFit {
  const points = listRootPoints(problem);
  const xs = [-1, 1, ...points.map(({ x }) => x)];
  const ys = [-1, 1, ...points.map(({ y }) => y)];
  return { ...fitBounds(xs, ys), equalScale: true };
}

function formatRoot({ x, y }: Point): string {
  'worklet';
  const realText = formatCompact(x);
  return y === 0 ? realText : `${realText} ${y < 0 ? '−' : '+'} ${formatCompact(Math.abs(y))}i`;
}

function buildMarks(problem: RecurrenceProblem): Mark[] {
  'worklet';
  const points = listRootPoints(problem);
  const texts = points.map(formatRoot);
  const unitCircle = [traceCircle({ x: 0, y: 0 }, 1)];
  const labels = points
    .map((point, index): Mark => ({
      kind: 'label',
      ...point,
      text: texts[index],
      color: 'coral',
      side: point.y === 0 ? 'above' : 'right',
    }))
    .filter((_, index) => texts.indexOf(texts[index]) === index);
  return [
    { kind: 'region', pieces: unitCircle, color: 'blue', opacity: 0.2 },
    { kind: 'axes', y: { ticks: 'none' }, hidesGrid: true },
    {
      kind: 'points',
      coordinates: points.flatMap(({ x, y }) => [x, y]),
      color: 'coral',
      radius: 5,
      repelsLabels: true,
    },
    { kind: 'legend', entries: [{ text: 'Roots', color: 'coral' }] },
    ...labels,
  ];
}

function listHandles(problem: RecurrenceProblem): Handle[] {
  'worklet';
  if (problem.state.data.coefficients.length > MAX_DRAGGABLE_ORDER) {
    return [];
  }
  return listRootPoints(problem).map((point, index) => ({
    ...point,
    id: `root-${index}`,
    label: `Characteristic root ${index + 1}`,
    color: 'coral',
  }));
}

/** Off the axis the roots are a conjugate pair. On it, the dragged root pushes the other along. */
function getMovedCoefficients(problem: RecurrenceProblem, move: HandleMove, view: View): number[] {
  'worklet';
  const x = roundToStep(move.x, ROOT_STEP);
  if (problem.state.data.coefficients.length === 1) {
    return [x];
  }
  if (Math.abs(move.y) * view.yScale > REAL_AXIS_SNAP_PX) {
    const y = roundToStep(move.y, ROOT_STEP);
    return [2 * x, -(x * x + y * y)];
  }
  const [first, second] = listRootPoints(problem);
  const otherX = move.handleId === FIRST_ROOT_ID ? Math.min(second.x, x) : Math.max(first.x, x);
  const otherRoot = roundToStep(otherX, ROOT_STEP);
  return [x + otherRoot, -x * otherRoot];
}

function moveHandle(problem: RecurrenceProblem, move: HandleMove, view: View): State<Recurrence> {
  'worklet';
  const coefficients = getMovedCoefficients(problem, move, view).map((coefficient) =>
    clampValue(roundToStep(coefficient, 1 / MAX_DENOMINATOR), -MAX_COEFFICIENT, MAX_COEFFICIENT),
  );
  return setData(problem.state, { coefficients });
}

/** The characteristic roots in the complex plane. Those inside the unit circle die away. */
export const recurrenceRootsPanel: Panel<Recurrence, RecurrenceSolution> = {
  frame: { left: 0, top: TERMS_PANEL_HEIGHT, width: 1, height: 1 - TERMS_PANEL_HEIGHT },
  fitView,
  buildMarks,
  listHandles,
  moveHandle,
};
