import { integrateAlongCurves } from '@/math/fields/curveIntegral';
import { computeCurl, evaluateJacobian } from '@/math/fields/denoisedDerivatives';
import { createCircle } from '@/math/fields/parametrization';
import { computeInnerProduct, computeNorm } from '@/math/linear/realMatrix';
import { normalizeVector, type Vector3 } from '@/math/vector3';

import type { Readout, ReadoutFigure, ReadoutMessage } from '../../model/readout';
import { composeSentence } from '../../parts/composeSentence';
import { composeVector } from '../../parts/readoutValues';
import { getPointScope } from '../fieldInput';
import { describeDerivative, describeFailure, formatFieldIntegral } from '../fieldReadout';
import type { ProbeProblem } from '../probeScene';
import { describeUncertainZero, formatComputed } from '../rangeReadout';
import { buildShrinkingTable, measureShrinkingProbe } from '../shrinkingTable';

const CURL_COMPONENT_NAMES = ['∂R/∂y − ∂Q/∂z', '∂P/∂z − ∂R/∂x', '∂Q/∂x − ∂P/∂y'];

function classifyPoint(curl: Vector3, isSpatial: boolean): ReadoutMessage {
  if (curl.some(Number.isNaN)) {
    return { tone: 'warning', title: 'Singular point', detail: 'F has no derivative here.' };
  }
  if (isSpatial) {
    return { tone: 'info', title: 'curl F', detail: composeVector(curl) };
  }
  if (curl[2] === 0) {
    return { tone: 'info', title: 'No spin', detail: 'A tiny wheel stays still here.' };
  }
  return {
    tone: 'info',
    title: curl[2] > 0 ? 'Anticlockwise' : 'Clockwise',
    detail: composeSentence`ω = ${curl[2] / 2}`,
  };
}

function listDetails({ state, prepared }: ProbeProblem, jacobian: Vector3[]): ReadoutFigure[] {
  const curl = computeCurl(jacobian);
  const angularVelocity = { label: 'Wheel’s angular velocity ω', value: curl[2] / 2 };
  if (!prepared.isSpatial) {
    return [
      describeDerivative('∂Q/∂x', prepared.jacobian[1][0], jacobian[1][0]),
      describeDerivative('∂P/∂y', prepared.jacobian[0][1], jacobian[0][1]),
      angularVelocity,
    ];
  }
  const { nx, ny, nz } = state.values;
  return [
    ...CURL_COMPONENT_NAMES.map((name, axis) =>
      describeDerivative(name, prepared.curl[axis], curl[axis]),
    ),
    { label: 'Length of curl F', value: computeNorm(curl) },
    { label: 'Component along n', value: computeInnerProduct(curl, normalizeVector([nx, ny, nz])) },
    angularVelocity,
  ];
}

export function getCurlReadout(problem: ProbeProblem): Readout {
  const { values } = problem.state;
  const { components, curl: formulas, isSpatial } = problem.prepared;
  const scope = getPointScope(values);
  const jacobian = evaluateJacobian(problem.prepared, scope);
  const curl = computeCurl(jacobian);
  const uncertainZero =
    computeNorm(curl) === 0 ? describeUncertainZero(formulas, scope) : undefined;
  const center: Vector3 = [values.x0, values.y0, values.z0];
  const measurements = measureShrinkingProbe(
    values.radius,
    (radius) => integrateAlongCurves(components, values, [createCircle(center, radius)]),
    (radius) => Math.PI * radius ** 2,
  );
  const [{ total, density }] = measurements;
  return {
    figures: [
      {
        label: isSpatial ? 'curl F · k' : 'curl F',
        value: formatComputed(curl[2], formulas[2], scope),
        color: 'yellow',
      },
      { label: 'Circulation', value: formatFieldIntegral(total) },
      { label: 'Per area', value: formatFieldIntegral(density), color: 'accent' },
    ],
    message:
      describeFailure(total, 'on the circle') ?? uncertainZero ?? classifyPoint(curl, isSpatial),
    details: listDetails(problem, jacobian),
    tables: [buildShrinkingTable(measurements, 'Circulation', 'Per area')],
  };
}
