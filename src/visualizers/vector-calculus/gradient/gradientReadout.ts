import type { Scope } from '@/math/expression/evaluateExpression';
import type { Expression } from '@/math/expression/expressionTree';
import { evaluateDenoisedValue, linearizeDenoised } from '@/math/fields/denoisedDerivatives';
import { estimateSlope } from '@/math/fields/differenceQuotients';
import { AXIS_NAMES } from '@/math/fields/vectorField';
import { computeInnerProduct, computeNorm } from '@/math/linear/realMatrix';
import { normalizeVector, type Vector3 } from '@/math/vector3';

import type { Readout, ReadoutFigure, ReadoutMessage, ReadoutValue } from '../../model/readout';
import { composeVector } from '../../parts/readoutValues';
import { getPointScope } from '../fieldInput';
import { describeDerivative, describeSingularity, formatSignedTerm } from '../fieldReadout';
import {
  buildRangeFailureReadout,
  describeRangeFailure,
  describeUncertainZero,
} from '../rangeReadout';
import type { GradientProblem } from './gradientScene';

/** A shorter normal is scaled up, or the tangent's equation would round to 0 = 0. */
const MIN_NORMAL_LENGTH = 0.05;

function describeGradient(gradient: Vector3, unit: Vector3, dimension: number): ReadoutMessage {
  if (unit.some(Number.isNaN)) {
    return { tone: 'warning', title: 'No direction', detail: 'u is the zero vector.' };
  }
  if (computeNorm(gradient) === 0) {
    return { tone: 'info', title: 'Zero gradient', detail: 'f is level in every direction.' };
  }
  return { tone: 'info', title: 'grad f', detail: composeVector(gradient.slice(0, dimension)) };
}

/** Formats the line or plane through `point` that is normal to `gradient`. */
function formatTangent(gradient: Vector3, point: Vector3, dimension: number): ReadoutValue {
  const normal = computeNorm(gradient) < MIN_NORMAL_LENGTH ? normalizeVector(gradient) : gradient;
  const terms = AXIS_NAMES.slice(0, dimension).map((name, axis) =>
    axis === 0 ? [normal[axis], name] : formatSignedTerm(normal[axis], name),
  );
  return [...terms, ' = ', computeInnerProduct(normal, point)];
}

/** A rate can exist along `unit` without a gradient, as for |x| + y along the y-axis. */
function estimateRate(expression: Expression, scope: Scope, unit: Vector3): number {
  return estimateSlope((distance) =>
    evaluateDenoisedValue(expression, {
      ...scope,
      x: scope.x + distance * unit[0],
      y: scope.y + distance * unit[1],
      z: scope.z + distance * unit[2],
    }),
  );
}

export function getGradientReadout({ state: { values }, prepared }: GradientProblem): Readout {
  const { isSpatial, partials } = prepared;
  const dimension = isSpatial ? 3 : 2;
  const scope = getPointScope(values);
  const linearization = linearizeDenoised(prepared, scope);
  const { value, slopes, isDifferentiable } = linearization;
  const unit = normalizeVector([values.ux, values.uy, isSpatial ? values.uz : 0]);
  const steepestRate = isDifferentiable ? computeNorm(slopes) : NaN;
  const rate = isDifferentiable
    ? computeInnerProduct(slopes, unit)
    : estimateRate(prepared.expression, scope, unit);
  const hasNormal = steepestRate > 0;
  const point: Vector3 = [values.x0, values.y0, values.z0];
  const figures: ReadoutFigure[] = [
    { label: 'f', value, color: 'yellow' },
    { label: '|grad f|', value: steepestRate, color: 'coral' },
    { label: 'Rate along u', value: rate, color: 'teal' },
  ];
  const rangeFailure = describeRangeFailure(prepared, linearization, scope);
  if (rangeFailure) {
    return buildRangeFailureReadout(figures, rangeFailure);
  }
  const uncertainZero = steepestRate === 0 ? describeUncertainZero(partials, scope) : undefined;
  return {
    figures,
    message:
      describeSingularity(linearization) ??
      uncertainZero ??
      describeGradient(slopes, unit, dimension),
    details: [
      ...AXIS_NAMES.slice(0, dimension).map((name, axis) =>
        describeDerivative(`∂f/∂${name}`, partials[axis], slopes[axis]),
      ),
      { label: 'Unit vector u', value: composeVector(unit.slice(0, dimension)), color: 'teal' },
      { label: 'cos θ, from grad f to u', value: hasNormal ? rate / steepestRate : NaN },
      {
        label: isSpatial ? 'Tangent plane' : 'Tangent line',
        value: hasNormal ? formatTangent(slopes, point, dimension) : '–',
        color: 'yellow',
      },
    ],
  };
}
