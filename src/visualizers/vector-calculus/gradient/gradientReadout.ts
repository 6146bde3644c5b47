import { ZERO_TOLERANCE } from '@/math/fields/pointDerivatives';
import { linearizeField } from '@/math/fields/scalarField';
import { AXIS_NAMES } from '@/math/fields/vectorField';
import { computeInnerProduct, computeNorm } from '@/math/linear/realMatrix';
import { normalizeVector, type Vector3 } from '@/math/vector3';

import type { Readout, ReadoutMessage, ReadoutValue } from '../../model/readout';
import { composeVector } from '../../parts/readoutValues';
import { getPointScope } from '../fieldInput';
import { describeDerivative, describeSingularity, formatSignedTerm } from '../fieldReadout';
import type { GradientProblem } from './gradientScene';

function describeGradient(gradient: Vector3, unit: Vector3, dimension: number): ReadoutMessage {
  if (unit.some(Number.isNaN)) {
    return { tone: 'warning', title: 'No direction', detail: 'u is the zero vector.' };
  }
  if (computeNorm(gradient) <= ZERO_TOLERANCE) {
    return { tone: 'info', title: 'Zero gradient', detail: 'f is level in every direction.' };
  }
  return { tone: 'info', title: 'grad f', detail: composeVector(gradient.slice(0, dimension)) };
}

/** Formats the line or plane through `point` that is normal to `gradient`. */
function formatTangent(gradient: Vector3, point: Vector3, dimension: number): ReadoutValue {
  const terms = AXIS_NAMES.slice(0, dimension).map((name, axis) =>
    axis === 0 ? [gradient[axis], name] : formatSignedTerm(gradient[axis], name),
  );
  return [...terms, ' = ', computeInnerProduct(gradient, point)];
}

export function getGradientReadout({ state: { values }, prepared }: GradientProblem): Readout {
  const { isSpatial, partials } = prepared;
  const dimension = isSpatial ? 3 : 2;
  const linearization = linearizeField(prepared, getPointScope(values));
  const { value, slopes, isDifferentiable } = linearization;
  const unit = normalizeVector([values.ux, values.uy, isSpatial ? values.uz : 0]);
  const steepestRate = isDifferentiable ? computeNorm(slopes) : NaN;
  const rate = isDifferentiable ? computeInnerProduct(slopes, unit) : NaN;
  const hasNormal = steepestRate > ZERO_TOLERANCE;
  const point: Vector3 = [values.x0, values.y0, values.z0];
  return {
    figures: [
      { label: 'f', value, color: 'yellow' },
      { label: '|grad f|', value: steepestRate, color: 'coral' },
      { label: 'Rate along u', value: rate, color: 'teal' },
    ],
    message: describeSingularity(linearization) ?? describeGradient(slopes, unit, dimension),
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
