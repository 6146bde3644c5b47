import { addDenoised } from '@/math/expression/denoisedArithmetic';
import type { Expression } from '@/math/expression/expressionTree';
import { evaluateDenoisedPartial } from '@/math/fields/denoisedDerivatives';
import { estimateSlope } from '@/math/fields/differenceQuotients';
import { computeHessianDeterminant, type Hessian } from '@/math/nonlinear/surface';

import type { ReadoutFigure } from '../../model/readout';
import { getPointScope } from '../fieldInput';
import { describeDerivative } from '../fieldReadout';
import { formatComputed, UNKNOWN } from '../rangeReadout';
import { SURFACE_VARIABLES, type SliceProblem } from './sliceModel';

/** Differentiates along `firstAxis` and then along `secondAxis`, which gives `formula`. */
function evaluateSecondPartial(
  { state, prepared: { field } }: SliceProblem,
  formula: Expression,
  firstAxis: number,
  secondAxis: number,
): number {
  const scope = getPointScope(state.values);
  const firstPartial = field.partials[firstAxis];
  const variable = SURFACE_VARIABLES[secondAxis];
  function evaluateFirstPartial(offset: number): number {
    const shiftedScope = { ...scope, [variable]: scope[variable] + offset };
    return evaluateDenoisedPartial(
      field.expression,
      firstPartial,
      SURFACE_VARIABLES[firstAxis],
      shiftedScope,
    );
  }
  const firstSlope = evaluateFirstPartial(0);
  if (Number.isNaN(firstSlope)) {
    return NaN;
  }
  const slope = evaluateDenoisedPartial(firstPartial, formula, variable, scope);
  if (!Number.isNaN(slope)) {
    return slope;
  }
  // The formulas can be 0/0 where the derivative exists, as for |x|³ at 0. `firstSlope` is then a
  // sampled limit, whose rounding error a difference quotient would magnify.
  return estimateSlope((offset) => addDenoised(evaluateFirstPartial(offset), -firstSlope));
}

export function evaluateHessian(problem: SliceProblem): Hessian {
  const { xx, xy, yy } = problem.prepared.secondPartials;
  return {
    xx: evaluateSecondPartial(problem, xx, 0, 0),
    xy: evaluateSecondPartial(problem, xy, 0, 1),
    yy: evaluateSecondPartial(problem, yy, 1, 1),
  };
}

export function listHessianDetails(
  { state, prepared }: SliceProblem,
  hessian: Hessian,
  isDifferentiable: boolean,
): ReadoutFigure[] {
  const scope = getPointScope(state.values);
  function describeEntry(name: string, key: keyof Hessian): ReadoutFigure {
    const formula = prepared.secondPartials[key];
    const entry = describeDerivative(name, formula, hessian[key]);
    return isDifferentiable
      ? { ...entry, value: formatComputed(hessian[key], formula, scope) }
      : entry;
  }
  const entries = [
    describeEntry('∂²f/∂x²', 'xx'),
    describeEntry('∂²f/∂y∂x', 'xy'),
    describeEntry('∂²f/∂y²', 'yy'),
  ];
  const determinant = computeHessianDeterminant(hessian);
  const isDefined = entries.every(({ value }) => !Number.isNaN(value));
  const value = isDefined && !Number.isFinite(determinant) ? UNKNOWN : determinant;
  return [...entries, { label: 'Hessian determinant D', value }];
}
