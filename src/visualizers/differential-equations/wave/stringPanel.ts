import { sampleTravellingWave } from '@/math/pde/dAlembert';

import type { Handle, Mark } from '../../model/marks';
import { setValues } from '../../model/state';
import type { View, ViewFit } from '../../model/view';
import type { HandleMove } from '../../model/visualizer';
import { fitBounds } from '../../parts/fitting';
import { getReachableY } from '../../parts/graphHandles';
import { addTextMargins } from '../../parts/panelLayout';
import { listSamplePositions, traceSamples } from '../../parts/polylines';
import { snapValue } from '../../parts/snapping';
import {
  clampToString,
  getString,
  type WavePanel,
  type WaveProblem,
  type WaveState,
} from './waveProblem';

interface WaveSamples {
  rightward: number[];
  leftward: number[];
  total: number[];
}

const FRAME = { left: 0, top: 0, width: 1, height: 0.5 };
/** Wider than the string, so that a wave still shows where the two coincide. */
const WAVE_STROKE = { width: 6, opacity: 0.5 };
const DRAGGING_INTERVAL_COUNT = 96;
const RESTING_INTERVAL_COUNT = 360;

function sampleWaves({ state, prepared }: WaveProblem, xs: number[]): WaveSamples {
  'worklet';
  const string = getString(state, prepared);
  const rightward = sampleTravellingWave(string, 1, xs, state.values.t);
  const leftward = sampleTravellingWave(string, -1, xs, state.values.t);
  return { rightward, leftward, total: rightward.map((value, index) => value + leftward[index]) };
}

function fitView(problem: WaveProblem): ViewFit {
  const { state, prepared } = problem;
  const { xMin, xMax } = prepared.domain;
  const xs = listSamplePositions(xMin, xMax, DRAGGING_INTERVAL_COUNT);
  const { rightward, leftward, total } = sampleWaves(problem, xs);
  // An endless string can grow without bound, so only its start and its present are fitted.
  const otherYs =
    state.data.ends === 'fixed'
      ? prepared.displacementRange
      : sampleWaves({ state: setValues(state, { t: 0 }), prepared }, xs).total;
  const ys = [0, ...otherYs, ...rightward, ...leftward, ...total];
  return addTextMargins(fitBounds([xMin, xMax], ys), FRAME);
}

function buildMarks(problem: WaveProblem, view: View): Mark[] {
  'worklet';
  const { state } = problem;
  const xs = listSamplePositions(
    clampToString(state, view.xMin),
    clampToString(state, view.xMax),
    view.isDragging ? DRAGGING_INTERVAL_COUNT : RESTING_INTERVAL_COUNT,
  );
  const { rightward, leftward, total } = sampleWaves(problem, xs);
  const fixedEnds = state.data.ends === 'fixed' ? [0, 0, state.values.length, 0] : [];
  return [
    { kind: 'axes', x: { label: 'x' }, hidesGrid: true },
    { kind: 'curve', pieces: traceSamples(xs, rightward, view), color: 'coral', ...WAVE_STROKE },
    { kind: 'curve', pieces: traceSamples(xs, leftward, view), color: 'blue', ...WAVE_STROKE },
    { kind: 'curve', pieces: traceSamples(xs, total, view), color: 'ink', width: 2 },
    { kind: 'points', coordinates: fixedEnds, color: 'ink', radius: 5 },
    {
      kind: 'legend',
      entries: [
        { text: 'string', color: 'ink' },
        { text: 'going right', color: 'coral' },
        { text: 'going left', color: 'blue' },
      ],
    },
  ];
}

function listHandles(problem: WaveProblem, view: View): Handle[] {
  'worklet';
  const x = clampToString(problem.state, problem.state.values.x);
  const y = getReachableY(sampleWaves(problem, [x]).total[0], view);
  return [{ id: 'x', label: 'Point on the string', x, y, color: 'yellow' }];
}

function moveHandle({ state }: WaveProblem, move: HandleMove, view: View): WaveState {
  'worklet';
  return setValues(state, { x: clampToString(state, snapValue(move.x, view.xScale)) });
}

export const stringPanel: WavePanel = {
  frame: FRAME,
  fitView,
  buildMarks,
  listHandles,
  moveHandle,
};
