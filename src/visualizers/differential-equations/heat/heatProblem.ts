import { bindFunction } from '@/math/expression/evaluateExpression';
import type { Expression } from '@/math/expression/expressionTree';
import { parseExpression } from '@/math/expression/parseExpression';
import { InputError } from '@/math/InputError';
import {
  computeCoefficients,
  listHeatModes,
  type Coefficient,
  type HeatMode,
  type Rod,
} from '@/math/pde/heatSeries';
import { clampValue } from '@/math/scalars';

import { MAX_MAGNITUDE } from '../../model/loadProblem';
import type { State } from '../../model/state';
import type { Panel, Problem } from '../../model/visualizer';
import { listSamplePositions } from '../../parts/polylines';

export const END_CONDITIONS = ['zero', 'held', 'insulated'] as const;

export interface HeatData {
  ends: (typeof END_CONDITIONS)[number];
}

export interface PreparedHeat {
  expression: Expression;
  coefficients: Coefficient[];
  /** u(x, 0) at evenly spaced points, including both ends. */
  initialTemperatures: number[];
  maxInitialMagnitude: number;
}

export type HeatState = State<HeatData>;
export type HeatProblem = Problem<HeatData, PreparedHeat>;
export type HeatPanel = Panel<HeatData, PreparedHeat>;

export const VARIABLES = ['x'];
/** A mode is not drawn once its amplitude is below this. */
export const MIN_AMPLITUDE_PX = 0.05;

const INITIAL_INTERVAL_COUNT = 120;
const SHOWN_TIME_CONSTANTS = 2;
const MIN_DURATION = 1e-6;

export function prepareProblem({ expr, values, data }: HeatState): PreparedHeat {
  const expression = parseExpression(expr, VARIABLES);
  const f = bindFunction(expression, {});
  const coefficients = computeCoefficients(f, values.length, data.ends === 'insulated');
  if (!coefficients.every(({ value }) => Number.isFinite(value))) {
    throw new InputError('u(x, 0) must be defined and finite all along the rod, and not too wavy');
  }
  const xs = listSamplePositions(0, values.length, INITIAL_INTERVAL_COUNT);
  const initialTemperatures = xs.map((x) => f(x));
  const maxInitialMagnitude = Math.max(
    ...initialTemperatures.filter(Number.isFinite).map(Math.abs),
  );
  return { expression, coefficients, initialTemperatures, maxInitialMagnitude };
}

export function getRod({ values, data }: HeatState): Rod {
  'worklet';
  const isHeld = data.ends === 'held';
  return {
    length: values.length,
    diffusivity: values.k,
    growthRate: isHeld ? 0 : values.a,
    isInsulated: data.ends === 'insulated',
    leftValue: isHeld ? values.left : 0,
    rightValue: isHeld ? values.right : 0,
  };
}

export function listModes({ state, prepared }: HeatProblem): HeatMode[] {
  'worklet';
  return listHeatModes(getRod(state), prepared.coefficients);
}

/** The rod can be shortened past `values.x`, and is then read at its end. */
export function getProbeX({ values }: HeatState): number {
  'worklet';
  return Math.min(values.x, values.length);
}

/** Returns a duration in which the slowest mode changes markedly. */
export function getDuration(problem: HeatProblem): number {
  'worklet';
  const rate = listModes(problem).find((mode) => mode.rate !== 0)?.rate ?? 1;
  return clampValue(SHOWN_TIME_CONSTANTS / Math.abs(rate), MIN_DURATION, MAX_MAGNITUDE);
}
