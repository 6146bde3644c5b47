import { sampleModes } from '@/math/laplace/modes';
import { interpolateValue } from '@/math/scalars';

import type { Coordinates, Handle, Mark, Point } from '../../model/marks';
import { setValues } from '../../model/state';
import type { View, ViewFit } from '../../model/view';
import type { HandleMove } from '../../model/visualizer';
import { fitInterval } from '../../parts/fitting';
import { getReachableY } from '../../parts/graphHandles';
import { addTextMargins, UPPER_FRAME } from '../../parts/panelLayout';
import { listSamplePositions, traceSamples } from '../../parts/polylines';
import { snapValue } from '../../parts/snapping';
import { moveAlongPositiveAxis } from '../moveAlongPositiveAxis';
import {
  FIT_INTERVAL_COUNT,
  getCurrentPhase,
  getDuration,
  listModes,
  sampleMotion,
  type OscillatorPanel,
  type OscillatorProblem,
  type OscillatorState,
} from './oscillatorProblem';

/** The spring hangs to the left of t = 0, in this share of the duration. */
const SPRING_MARGIN_SHARE = 0.36;
const END_MARGIN_SHARE = 0.08;
const SPRING_OFFSET_PX = 28;
const COIL_COUNT = 10;
const COIL_HALF_WIDTH_PX = 7;
const MASS_HALF_SIZE_PX = 11;
const VELOCITY_ARM_PX = 36;
const MIN_VELOCITY_RUN_PX = 4;
const ENVELOPE_INTERVAL_COUNT = 32;
const RESTING_INTERVAL_COUNT = 720;
const DRAGGING_INTERVAL_COUNT = 150;

function fitView(problem: OscillatorProblem): ViewFit {
  const duration = getDuration(problem.state);
  const { positions } = sampleMotion(problem, duration, FIT_INTERVAL_COUNT);
  const [yMin, yMax] = fitInterval([0, ...positions]);
  const xMax = (1 + END_MARGIN_SHARE) * duration;
  return addTextMargins({ xMin: -SPRING_MARGIN_SHARE * duration, xMax, yMin, yMax }, UPPER_FRAME);
}

/** Returns the end of the initial tangent, which has a fixed length on screen. */
function getVelocityTip({ values }: OscillatorState, view: View): Point {
  'worklet';
  const run = VELOCITY_ARM_PX / Math.hypot(view.xScale, values.v0 * view.yScale);
  return { x: run, y: values.y0 + values.v0 * run };
}

function buildSpringMarks(massY: number, t: number, view: View): Mark[] {
  'worklet';
  const x = view.xMin + SPRING_OFFSET_PX / view.xScale;
  const halfWidth = MASS_HALF_SIZE_PX / view.xScale;
  const halfHeight = MASS_HALF_SIZE_PX / view.yScale;
  const spring = [x, view.yMax];
  for (let index = 0; index < COIL_COUNT; index += 1) {
    const side = index % 2 === 0 ? 1 : -1;
    const y = interpolateValue(view.yMax, massY + halfHeight, (index + 0.5) / COIL_COUNT);
    spring.push(x + (side * COIL_HALF_WIDTH_PX) / view.xScale, y);
  }
  spring.push(x, massY + halfHeight);
  const mass = [x - halfWidth, massY - halfHeight, x + halfWidth, massY + halfHeight];
  return [
    { kind: 'curve', pieces: [[x, massY, t, massY]], color: 'yellow', width: 1, dashed: true },
    { kind: 'curve', pieces: [spring], color: 'quiet', width: 1.5 },
    { kind: 'rects', coordinates: mass, color: 'yellow', cornerRadius: 4 },
  ];
}

function traceEnvelope(state: OscillatorState, view: View): Coordinates[] {
  'worklet';
  const mode = listModes(state).find(({ frequency }) => frequency > 0);
  if (state.data.forcing !== 'none' || !mode) {
    return [];
  }
  const times = listSamplePositions(0, Math.max(0, view.xMax), ENVELOPE_INTERVAL_COUNT);
  const amplitude = Math.hypot(mode.cosine, mode.sine);
  return [amplitude, -amplitude].flatMap((cosine) =>
    traceSamples(times, sampleModes([{ ...mode, frequency: 0, cosine }], times), view),
  );
}

function buildMarks(problem: OscillatorProblem, view: View): Mark[] {
  'worklet';
  const { state } = problem;
  const intervalCount = view.isDragging ? DRAGGING_INTERVAL_COUNT : RESTING_INTERVAL_COUNT;
  const { times, positions } = sampleMotion(problem, Math.max(0, view.xMax), intervalCount);
  const tip = getVelocityTip(state, view);
  return [
    { kind: 'axes', x: { label: 't', minTick: 0 }, y: { label: 'y' }, hidesGrid: true },
    { kind: 'curve', pieces: traceEnvelope(state, view), color: 'accent', width: 1, opacity: 0.6 },
    ...buildSpringMarks(
      getReachableY(getCurrentPhase(problem, view).y, view),
      state.values.t,
      view,
    ),
    { kind: 'curve', pieces: traceSamples(times, positions, view), color: 'teal', width: 2.5 },
    { kind: 'curve', pieces: [[0, state.values.y0, tip.x, tip.y]], color: 'blue' },
  ];
}

function listHandles(problem: OscillatorProblem, view: View): Handle[] {
  'worklet';
  const { y0, t } = problem.state.values;
  const y = getReachableY(getCurrentPhase(problem, view).y, view);
  return [
    { id: 'y0', label: 'Initial position', x: 0, y: y0, color: 'teal' },
    { id: 'v0', label: 'Initial velocity', ...getVelocityTip(problem.state, view), color: 'blue' },
    { id: 't', label: 'Time', x: t, y, color: 'yellow' },
  ];
}

function moveHandle(problem: OscillatorProblem, move: HandleMove, view: View): OscillatorState {
  'worklet';
  const { state } = problem;
  if (move.handleId === 't') {
    return moveAlongPositiveAxis(problem, move, view);
  }
  if (move.handleId === 'y0') {
    return setValues(state, { y0: snapValue(move.y, view.yScale) });
  }
  const run = Math.max(move.x, MIN_VELOCITY_RUN_PX / view.xScale);
  return setValues(state, { v0: snapValue((move.y - state.values.y0) / run, view.yScale * run) });
}

export const motionPanel: OscillatorPanel = {
  frame: UPPER_FRAME,
  fitView,
  buildMarks,
  listHandles,
  moveHandle,
};
