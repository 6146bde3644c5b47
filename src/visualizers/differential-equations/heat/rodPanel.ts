import { sampleTemperatures, type HeatMode } from '@/math/pde/heatSeries';
import { clampValue } from '@/math/scalars';

import type { Handle, LegendMark, Mark } from '../../model/marks';
import { setValues } from '../../model/state';
import type { View, ViewFit } from '../../model/view';
import type { HandleMove } from '../../model/visualizer';
import { fitBounds } from '../../parts/fitting';
import { getReachableY } from '../../parts/graphHandles';
import { addTextMargins, UPPER_FRAME } from '../../parts/panelLayout';
import { listSamplePositions, traceSamples } from '../../parts/polylines';
import { closeToAxis } from '../../parts/shapes';
import { snapPoint } from '../../parts/snapping';
import {
  getProbeX,
  getRod,
  listModes,
  MIN_AMPLITUDE_PX,
  type HeatPanel,
  type HeatProblem,
  type HeatState,
} from './heatProblem';

const DRAGGING_INTERVAL_COUNT = 72;
const RESTING_INTERVAL_COUNT = 216;
const STEADY_INTERVAL_COUNT = 36;
const STRIP_CELL_COUNT = 36;
const STRIP_BOTTOM_PX = 5;
const STRIP_TOP_PX = 15;
const STRIP_MARGIN_SHARE = 0.14;

/** Samples u(x, t) evenly along the rod. The series converges too slowly to use at t = 0. */
function sampleProfile(
  problem: HeatProblem,
  modes: HeatMode[],
  intervalCount: number,
  minAmplitude: number,
): number[] {
  'worklet';
  const { length, t } = problem.state.values;
  if (t === 0) {
    return problem.prepared.initialTemperatures;
  }
  const xs = listSamplePositions(0, length, intervalCount);
  return sampleTemperatures(getRod(problem.state), modes, xs, t, minAmplitude);
}

function fitView(problem: HeatProblem): ViewFit {
  const { length, leftValue, rightValue } = getRod(problem.state);
  const profile = sampleProfile(problem, listModes(problem), DRAGGING_INTERVAL_COUNT, 0);
  const ys = [0, leftValue, rightValue, ...problem.prepared.initialTemperatures, ...profile];
  const bounds = addTextMargins(fitBounds([0, length], ys), UPPER_FRAME);
  return { ...bounds, yMin: bounds.yMin - STRIP_MARGIN_SHARE * (bounds.yMax - bounds.yMin) };
}

function traceProfile(temperatures: number[], length: number, view: View): number[][] {
  'worklet';
  return traceSamples(listSamplePositions(0, length, temperatures.length - 1), temperatures, view);
}

/** Draws the rod itself, tinted by its temperature. */
function buildStripMarks({ state, prepared }: HeatProblem, profile: number[], view: View): Mark[] {
  'worklet';
  const { length, leftValue, rightValue } = getRod(state);
  const scale = Math.max(prepared.maxInitialMagnitude, Math.abs(leftValue), Math.abs(rightValue));
  const bottom = view.yMin + STRIP_BOTTOM_PX / view.yScale;
  const top = view.yMin + STRIP_TOP_PX / view.yScale;
  const cellWidth = length / STRIP_CELL_COUNT;
  const marks: Mark[] = [];
  for (let index = 0; index < STRIP_CELL_COUNT; index += 1) {
    const temperature = profile[Math.floor(((index + 0.5) * profile.length) / STRIP_CELL_COUNT)];
    marks.push({
      kind: 'rects',
      coordinates: [index * cellWidth, bottom, (index + 1) * cellWidth, top],
      color: temperature < 0 ? 'blue' : 'coral',
      opacity: Math.min(1, Math.abs(temperature) / scale) || 0,
    });
  }
  marks.push({
    kind: 'rects',
    coordinates: [0, bottom, length, top],
    color: 'quiet',
    outlineWidth: 1,
    cornerRadius: 2,
  });
  return marks;
}

function buildMarks(problem: HeatProblem, view: View): Mark[] {
  'worklet';
  const rod = getRod(problem.state);
  const intervalCount = view.isDragging ? DRAGGING_INTERVAL_COUNT : RESTING_INTERVAL_COUNT;
  const modes = listModes(problem);
  const profile = sampleProfile(problem, modes, intervalCount, MIN_AMPLITUDE_PX / view.yScale);
  const pieces = traceProfile(profile, rod.length, view);
  const initialPieces = traceProfile(problem.prepared.initialTemperatures, rod.length, view);
  const entries: LegendMark['entries'] = [
    { text: 'u(x, t)', color: 'coral' },
    { text: 'start', color: 'quiet' },
  ];
  const marks: Mark[] = [
    { kind: 'axes', x: { label: 'x' }, hidesGrid: true },
    { kind: 'region', pieces: closeToAxis(pieces), color: 'coral', opacity: 0.14 },
    { kind: 'curve', pieces: initialPieces, color: 'quiet', width: 1.5, dashed: true },
  ];
  const lastingModes = modes.filter(({ rate }) => rate >= 0);
  if (lastingModes.every(({ rate }) => rate === 0)) {
    const isStraight = lastingModes.every(({ number }) => number === 0);
    const xs = listSamplePositions(0, rod.length, isStraight ? 1 : STEADY_INTERVAL_COUNT);
    const steadyPieces = traceSamples(xs, sampleTemperatures(rod, lastingModes, xs, 0), view);
    marks.push({ kind: 'curve', pieces: steadyPieces, color: 'teal', width: 1.5 });
    entries.push({ text: 'steady state', color: 'teal' });
  }
  return [
    ...marks,
    { kind: 'curve', pieces, color: 'coral', width: 3 },
    ...buildStripMarks(problem, profile, view),
    { kind: 'legend', entries },
  ];
}

function listHandles(problem: HeatProblem, view: View): Handle[] {
  'worklet';
  const { state } = problem;
  const { length, left, right, t } = state.values;
  const x = getProbeX(state);
  const y = getReachableY(sampleTemperatures(getRod(state), listModes(problem), [x], t)[0], view);
  const handles: Handle[] = [{ id: 'x', label: 'Thermometer', x, y, color: 'blue' }];
  if (state.data.ends === 'held') {
    handles.push(
      { id: 'left', label: 'Left end', x: 0, y: left, color: 'teal' },
      { id: 'right', label: 'Right end', x: length, y: right, color: 'teal' },
    );
  }
  return handles;
}

function moveHandle({ state }: HeatProblem, move: HandleMove, view: View): HeatState {
  'worklet';
  const { x, y } = snapPoint(move, view);
  const value = move.handleId === 'x' ? clampValue(x, 0, state.values.length) : y;
  return setValues(state, { [move.handleId]: value });
}

export const rodPanel: HeatPanel = {
  frame: UPPER_FRAME,
  fitView,
  buildMarks,
  listHandles,
  moveHandle,
};
