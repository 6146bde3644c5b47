import { formatCompact } from '@/math/formatNumber';
import { clampValue, interpolateValue } from '@/math/scalars';
import { formatSuperscript } from '@/math/unicodeScripts';

import type { Handle, Mark } from '../../model/marks';
import { setValues, type State } from '../../model/state';
import type { View } from '../../model/view';
import type { HandleMove, Panel } from '../../model/visualizer';
import { LOWER_FRAME } from '../../parts/panelLayout';
import { interpolatePolyline, traceSamples } from '../../parts/polylines';
import {
  MAX_STEP_COUNT,
  METHOD_COLORS,
  STEP_COUNTS,
  type PreparedSolvers,
  type SolverData,
  type SolverProblem,
} from './solverProblem';

/** Powers of ten. */
interface ExponentRange {
  min: number;
  max: number;
}

const INSET_PX = { left: 56, right: 34, top: 24, bottom: 26 };
const TICK_STEP_COUNTS = [1, 4, 16, MAX_STEP_COUNT];
const TICK_FONT_SIZE = 11;
const TICK_GAP_PX = 14;
const MAX_EXPONENT = 8;

function getPixelX(stepCount: number, view: View): number {
  'worklet';
  const fraction = Math.log(stepCount) / Math.log(MAX_STEP_COUNT);
  return interpolateValue(INSET_PX.left, view.width - INSET_PX.right, fraction);
}

function getPixelY(exponent: number, { min, max }: ExponentRange, view: View): number {
  'worklet';
  const fraction = clampValue((exponent - min) / (max - min), 0, 1);
  return interpolateValue(view.height - INSET_PX.bottom, INSET_PX.top, fraction);
}

/** Spans an even number of decades, so that the middle tick is a power of ten. */
function fitExponents(errors: number[], errorFloor: number): ExponentRange {
  'worklet';
  const min = Math.floor(Math.log10(Math.max(errorFloor, Math.min(...errors))));
  const highest = Math.min(Math.log10(Math.max(...errors)), Math.max(min, 0) + MAX_EXPONENT);
  return { min, max: min + 2 * Math.max(1, Math.ceil((highest - min) / 2)) };
}

function buildAxisMarks(range: ExponentRange, intervalLength: number, view: View): Mark[] {
  'worklet';
  const exponents = [range.min, (range.min + range.max) / 2, range.max];
  const ys = exponents.map((exponent) => getPixelY(exponent, range, view));
  const gridLines = ys.map((y) => [INSET_PX.left, y, view.width - INSET_PX.right, y]);
  return [
    { kind: 'curve', pieces: gridLines, color: 'outline', width: 1 },
    ...exponents.map((exponent, index): Mark => ({
      kind: 'text',
      text: exponent === 0 ? '1' : `10${formatSuperscript(exponent)}`,
      x: INSET_PX.left - TICK_GAP_PX,
      y: ys[index],
      align: 'right',
      size: TICK_FONT_SIZE,
      color: 'quiet',
    })),
    ...TICK_STEP_COUNTS.map((stepCount): Mark => ({
      kind: 'text',
      text: `${stepCount === 1 ? 'h = ' : ''}${formatCompact(intervalLength / stepCount)}`,
      x: getPixelX(stepCount, view),
      y: view.height - INSET_PX.bottom + TICK_GAP_PX + 2,
      size: TICK_FONT_SIZE,
      maxWidth: 2 * INSET_PX.right - TICK_GAP_PX,
      color: 'quiet',
    })),
  ];
}

function buildMarks({ state, prepared }: SolverProblem, view: View): Mark[] {
  'worklet';
  const { errorCurves, errorFloor } = prepared;
  const finiteErrors = errorCurves.flatMap(({ errors }) => errors).filter(Number.isFinite);
  if (finiteErrors.length === 0) {
    const text = 'No errors can be measured at the end point';
    return [
      { kind: 'text', text, x: view.width / 2, y: view.height / 2, size: 12, color: 'quiet' },
    ];
  }
  const { x0, xEnd, stepCount } = state.values;
  const range = fitExponents(finiteErrors, errorFloor);
  const xs = STEP_COUNTS.map((count) => getPixelX(count, view));
  const cursorX = getPixelX(stepCount, view);
  const cursor = [cursorX, INSET_PX.top, cursorX, view.height - INSET_PX.bottom];
  const curveMarks = errorCurves.flatMap(({ method, errors }): Mark[] => {
    const ys = errors.map((error) => getPixelY(Math.log10(error), range, view));
    const pieces = traceSamples(xs, ys, view);
    const cursorYs = pieces.map((piece) => interpolatePolyline(piece, cursorX));
    const coordinates = cursorYs.filter(Number.isFinite).flatMap((y) => [cursorX, y]);
    const color = METHOD_COLORS[method];
    return [
      { kind: 'curve', pieces, color },
      { kind: 'points', coordinates, color },
    ];
  });
  return [
    ...buildAxisMarks(range, xEnd - x0, view),
    { kind: 'curve', pieces: [cursor], color: 'yellow', width: 1 },
    ...curveMarks,
    {
      kind: 'text',
      text: `Error at x = ${formatCompact(xEnd)} as h shrinks`,
      x: view.width / 2,
      y: INSET_PX.top / 2,
      size: 12,
      color: 'ink',
    },
  ];
}

function listHandles({ state }: SolverProblem, view: View): Handle[] {
  'worklet';
  const x = getPixelX(state.values.stepCount, view);
  return [{ id: 'h', label: 'Step size', x, y: view.height - INSET_PX.bottom, color: 'yellow' }];
}

function moveHandle({ state }: SolverProblem, move: HandleMove, view: View): State<SolverData> {
  'worklet';
  const fraction = (move.x - INSET_PX.left) / (view.width - INSET_PX.left - INSET_PX.right);
  return setValues(state, { stepCount: Math.round(MAX_STEP_COUNT ** clampValue(fraction, 0, 1)) });
}

/** A log–log plot, on which a method of order p falls along a line of slope p. */
export const errorPanel: Panel<SolverData, PreparedSolvers> = {
  frame: LOWER_FRAME,
  buildMarks,
  listHandles,
  moveHandle,
};
