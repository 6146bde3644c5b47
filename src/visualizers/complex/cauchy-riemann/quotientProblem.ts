import { createFromPolar, type Complex } from '@/math/complex/complexNumber';
import type { Differentiability } from '@/math/complex/differentiability';
import type { Expression } from '@/math/expression/expressionTree';

import type { ColorRole } from '../../model/marks';
import type { NoData, State } from '../../model/state';
import type { Panel, Problem } from '../../model/visualizer';
import { splitCanvas } from '../complexPlane';

export interface PreparedFunction {
  expression: Expression;
  /** The size of `expression`, which measures the cost of evaluating it. */
  nodeCount: number;
  /** At z₀. */
  differentiability: Differentiability;
}

export type QuotientProblem = Problem<NoData, PreparedFunction>;
export type QuotientPanel = Panel<NoData, PreparedFunction>;

export const FRAMES = splitCanvas(0.6);
export const STEP_COLOR: ColorRole = 'accent';

/** Returns the step Δz. */
export function getStep({ values }: State): Complex {
  'worklet';
  return createFromPolar(values.stepLength, values.stepAngle);
}
