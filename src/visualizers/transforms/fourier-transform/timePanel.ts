import { evaluateBatch } from '@/math/expression/evaluateBatch';
import type { Samples } from '@/math/sampling/samples';
import { clampValue } from '@/math/scalars';

import { MAX_MAGNITUDE } from '../../model/loadProblem';
import type { Handle, Mark } from '../../model/marks';
import { setValues } from '../../model/state';
import type { View, ViewFit } from '../../model/view';
import type { HandleMove } from '../../model/visualizer';
import { fitBounds } from '../../parts/fitting';
import { moveAlongXAxis } from '../../parts/graphHandles';
import { addTextMargins } from '../../parts/panelLayout';
import { listSamplePositions, traceSamples } from '../../parts/polylines';
import { closeToAxis } from '../../parts/shapes';
import {
  chooseAxisRadius,
  type SignalPanel,
  type SignalProblem,
  type SignalState,
} from './signalProblem';

export const TIME_FRAME = { left: 0, top: 0, width: 1, height: 0.46 };
export const MIN_SCALE = 1e-6;

const STANDARD_RADIUS = 3.2;
const SAMPLE_SPACING_PX = { resting: 1, dragging: 2 };
/** Keeps samples off the ends of a piece, where its formula may be undefined. */
const END_INSET_PX = 0.01;
const MIN_HANDLE_DISTANCE_PX = 6;
const HANDLE_HEIGHT_SHARE = 0.6;
const SCALE_DIGITS = 2;
/** A carrier with a shorter period would alias, so only its envelope is drawn. */
const MIN_CARRIER_PERIOD_PX = 6;

function fitView({ state, prepared }: SignalProblem): ViewFit {
  const { amplitude, scale, delay, carrier } = state.values;
  const distances = [0, ...prepared.extent].map((time) => Math.abs(delay + time / scale));
  const radius = chooseAxisRadius(Math.max(...distances), STANDARD_RADIUS);
  const heights = prepared.range.map((height) => amplitude * height);
  const mirroredHeights = carrier === 0 ? [] : heights.map((height) => -height);
  return addTextMargins(fitBounds([-radius, radius], [...heights, ...mirroredHeights]), TIME_FRAME);
}

/** Samples A·g(b(t − t₀)) across the view, with vertical edges at its jumps. */
function sampleEnvelope({ state, prepared }: SignalProblem, view: View): Samples {
  'worklet';
  const { amplitude, scale, delay } = state.values;
  const spacingPx = view.isDragging ? SAMPLE_SPACING_PX.dragging : SAMPLE_SPACING_PX.resting;
  const inset = END_INSET_PX / view.xScale;
  const toVisibleTime = (time: number): number =>
    clampValue(delay + time / scale, view.xMin, view.xMax);
  const { pieces } = prepared;
  let xs = [view.xMin, toVisibleTime(pieces[0].start)];
  let ys = [0, 0];
  for (const piece of pieces) {
    const start = toVisibleTime(piece.start) + inset;
    const end = toVisibleTime(piece.end) - inset;
    if (start < end) {
      // An odd count avoids the midpoint, where sin(t)/t is undefined.
      const intervalCount = 2 * Math.ceil(((end - start) * view.xScale) / (2 * spacingPx)) + 1;
      const times = listSamplePositions(start, end, intervalCount);
      const x = listSamplePositions(scale * (start - delay), scale * (end - delay), intervalCount);
      xs = xs.concat(times);
      ys = ys.concat(evaluateBatch(piece.expression, {}, { x }));
    }
  }
  xs.push(toVisibleTime(pieces[pieces.length - 1].end), view.xMax);
  ys.push(0, 0);
  return { xs, ys: ys.map((y) => amplitude * y) };
}

function buildSignalMarks(problem: SignalProblem, view: View): Mark[] {
  'worklet';
  const { carrier } = problem.state.values;
  const { xs, ys } = sampleEnvelope(problem, view);
  const envelope = traceSamples(xs, ys, view);
  if (carrier === 0) {
    return [
      { kind: 'region', pieces: closeToAxis(envelope), color: 'accent' },
      { kind: 'curve', pieces: envelope, color: 'accent', width: 2.5 },
    ];
  }
  if (Math.abs(carrier) * MIN_CARRIER_PERIOD_PX > 2 * Math.PI * view.xScale) {
    const mirroredYs = ys.map((y) => -y);
    const pieces = closeToAxis([...envelope, ...traceSamples(xs, mirroredYs, view)]);
    return [{ kind: 'region', pieces, color: 'accent', opacity: 0.7 }];
  }
  const modulatedYs = ys.map((y, index) => y * Math.cos(carrier * xs[index]));
  return [
    { kind: 'curve', pieces: envelope, color: 'quiet', width: 1, dashed: true },
    { kind: 'curve', pieces: traceSamples(xs, modulatedYs, view), color: 'accent', width: 2.5 },
  ];
}

function listHandles({ state, prepared }: SignalProblem): Handle[] {
  'worklet';
  const { amplitude, scale, delay } = state.values;
  // The width handle sits off the axis, so that it cannot cover the delay handle.
  const [low, high] = prepared.range;
  const y = HANDLE_HEIGHT_SHARE * amplitude * (high >= -low ? high : low);
  return [
    { id: 'delay', label: 'Delay', x: delay, y: 0, color: 'coral' },
    { id: 'scale', label: 'Width', x: delay + prepared.handleTime / scale, y, color: 'teal' },
  ];
}

/** Names only the operations that are in use. */
function formatSignal({ values: { amplitude, scale, delay, carrier } }: SignalState): string {
  'worklet';
  const delayedTime = delay === 0 ? 't' : 't − t₀';
  const scaledTime = delay === 0 ? 'bt' : 'b(t − t₀)';
  const envelope = `${amplitude === 1 ? '' : 'A '}g(${scale === 1 ? delayedTime : scaledTime})`;
  return `x(t) = ${envelope}${carrier === 0 ? '' : ' cos ω₀t'}`;
}

function buildMarks(problem: SignalProblem, view: View): Mark[] {
  'worklet';
  const [delayHandle, { x, y }] = listHandles(problem);
  const widthGuide = [delayHandle.x, y, x, y, x, 0];
  return [
    { kind: 'axes', x: { label: 't' }, hidesGrid: true },
    ...buildSignalMarks(problem, view),
    { kind: 'curve', pieces: [widthGuide], color: 'teal', width: 1, dashed: true },
    { kind: 'legend', entries: [{ text: formatSignal(problem.state), color: 'accent' }] },
  ];
}

function moveHandle(problem: SignalProblem, move: HandleMove, view: View): SignalState {
  'worklet';
  if (move.handleId === 'delay') {
    return moveAlongXAxis(problem, move, view);
  }
  const { state, prepared } = problem;
  const offset = Math.sign(prepared.handleTime) * (move.x - state.values.delay);
  const distance = Math.max(offset, MIN_HANDLE_DISTANCE_PX / view.xScale);
  const scale = Number((Math.abs(prepared.handleTime) / distance).toPrecision(SCALE_DIGITS));
  return setValues(state, { scale: clampValue(scale, MIN_SCALE, MAX_MAGNITUDE) });
}

export const timePanel: SignalPanel = {
  frame: TIME_FRAME,
  fitView,
  buildMarks,
  listHandles,
  moveHandle,
};
