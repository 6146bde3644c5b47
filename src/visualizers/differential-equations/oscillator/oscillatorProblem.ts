import { evaluateBatch } from '@/math/expression/evaluateBatch';
import type { Expression } from '@/math/expression/expressionTree';
import { differentiateModes, getTimeSpan, sampleModes, type Mode } from '@/math/laplace/modes';
import {
  simulateMotion,
  solveWithCosine,
  type Motion,
  type SecondOrderProblem,
} from '@/math/ode/secondOrder';
import { clampValue } from '@/math/scalars';

import { MAX_MAGNITUDE } from '../../model/loadProblem';
import type { State } from '../../model/state';
import type { View } from '../../model/view';
import type { Panel, Problem } from '../../model/visualizer';
import { listSamplePositions } from '../../parts/polylines';

export const FORCINGS = ['none', 'cosine', 'typed'] as const;

export interface OscillatorData {
  forcing: (typeof FORCINGS)[number];
}

export interface PreparedOscillator {
  typedForce: Expression;
}

export type OscillatorState = State<OscillatorData>;
export type OscillatorProblem = Problem<OscillatorData, PreparedOscillator>;
export type OscillatorPanel = Panel<OscillatorData, PreparedOscillator>;

export const FIT_INTERVAL_COUNT = 200;

const DRAGGING_INTERVAL_COUNT = 48;
const MIN_DURATION = 1e-6;

export function getEquation({ values }: OscillatorState): SecondOrderProblem {
  'worklet';
  return { a: values.a, b: values.b, c: values.c, y0: values.y0, v0: values.v0 };
}

/** Lists the modes of the solution, leaving out the response to a typed force. */
export function listModes(state: OscillatorState): Mode[] {
  'worklet';
  const force = state.data.forcing === 'cosine' ? state.values.force : 0;
  return solveWithCosine(getEquation(state), force, state.values.omega);
}

export function getDuration(state: OscillatorState): number {
  'worklet';
  const impulseModes = solveWithCosine({ ...getEquation(state), y0: 0, v0: 1 }, 0, 0);
  const timeSpan = getTimeSpan([...impulseModes, ...listModes(state)]);
  return clampValue(Math.max(timeSpan, state.values.t), MIN_DURATION, MAX_MAGNITUDE);
}

/** Samples the motion evenly from t = 0 to `endTime`, for drawing. */
export function sampleMotion(
  { state, prepared }: OscillatorProblem,
  endTime: number,
  intervalCount: number,
): Motion & { times: number[] } {
  'worklet';
  const times = listSamplePositions(0, endTime, intervalCount);
  if (state.data.forcing === 'typed') {
    const timeStep = endTime / intervalCount;
    const midpoints = listSamplePositions(timeStep / 2, endTime - timeStep / 2, intervalCount - 1);
    const forces = evaluateBatch(prepared.typedForce, {}, { t: midpoints });
    return { times, ...simulateMotion(getEquation(state), forces, timeStep) };
  }
  const modes = listModes(state);
  return {
    times,
    positions: sampleModes(modes, times),
    velocities: sampleModes(differentiateModes(modes), times),
  };
}

/** Returns y and y′ at the selected time, for drawing. */
export function getCurrentPhase(problem: OscillatorProblem, view: View): { y: number; v: number } {
  'worklet';
  const simulatedCount = view.isDragging ? DRAGGING_INTERVAL_COUNT : FIT_INTERVAL_COUNT;
  const count = problem.state.data.forcing === 'typed' ? simulatedCount : 1;
  const { positions, velocities } = sampleMotion(problem, problem.state.values.t, count);
  return { y: positions[count], v: velocities[count] };
}
