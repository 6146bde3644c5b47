import { InputError } from '@/math/InputError';
import type { QuadraticProgram } from '@/math/nonlinear/activeSets';
import type { Constraint, LinearProgram } from '@/math/optimize/linearProgram';

import type { State } from '../model/state';
import type { Problem } from '../model/visualizer';

export interface KktData {
  /** The coefficients of (x − a)², (y − b)² and (x − a)(y − b) in f. */
  weights: number[];
  constraints: Constraint[];
}

export type KktProblem = Problem<KktData, null>;

/** A narrower valley than this would cost the multipliers their accuracy. */
const MIN_ROUNDNESS = 1e-4;

export function checkObjective({ data }: State<KktData>): null {
  const [xWeight, yWeight, crossWeight] = data.weights;
  const roundness = (4 * xWeight * yWeight - crossWeight ** 2) / (xWeight + yWeight) ** 2;
  if (!(xWeight > 0 && roundness > 0)) {
    throw new InputError('f must be a bowl: use positive squares and a smaller product term');
  }
  if (roundness < MIN_ROUNDNESS) {
    throw new InputError('This bowl is too narrow: use weights that are closer in size');
  }
  return null;
}

export function getQuadraticProgram({ values, data }: State<KktData>): QuadraticProgram {
  'worklet';
  const { weights, constraints } = data;
  const hessian = { xx: 2 * weights[0], yy: 2 * weights[1], xy: weights[2] };
  return { center: { x: values.a, y: values.b }, hessian, constraints };
}

/** Describes the feasible set as a linear program, so that it is drawn and dragged like one. */
export function getRegionProgram({ constraints }: KktData): LinearProgram {
  'worklet';
  return { sense: 'min', objective: [0, 0], constraints, free: [true, true] };
}
