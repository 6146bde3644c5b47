import { bindFunction } from '@/math/expression/evaluateExpression';
import type { Expression } from '@/math/expression/expressionTree';
import { parseExpression } from '@/math/expression/parseExpression';
import { formatCompact } from '@/math/formatNumber';
import type { Integral } from '@/math/quadrature/integralResult';
import { integrateAdaptively } from '@/math/quadrature/integrateAdaptively';
import { listPeakCenters } from '@/math/quadrature/peakCenters';

import type { ReadoutMessage, ReadoutValue } from '../model/readout';
import type { State } from '../model/state';
import { composeSentence } from './composeSentence';

/** An integrand, and the accurate integral that a rule's estimate is compared with. */
export interface ReferenceIntegral {
  expression: Expression;
  integral: Integral;
}

/** Integrates `expr` from `values.a` to `values.b`. */
export function prepareReferenceIntegral({ expr, values }: State<unknown>): ReferenceIntegral {
  const expression = parseExpression(expr, ['x']);
  const integral = integrateAdaptively(bindFunction(expression, {}), values.a, values.b, {
    breakpoints: listPeakCenters(expression, values.a, values.b),
  });
  return { expression, integral };
}

/** Qualifies a `value` that was computed from `integral` by that integral's accuracy. */
export function formatDerivedValue(integral: Integral, value: number): ReadoutValue {
  if (!Number.isFinite(value)) {
    return '–';
  }
  return integral.status === 'converged' ? value : ['≈ ', value];
}

export function formatIntegral(integral: Integral): ReadoutValue {
  return integral.status === 'divergent'
    ? 'diverges'
    : formatDerivedValue(integral, integral.value);
}

export function getIntegralMessage({ status, error, poleX }: Integral): ReadoutMessage | undefined {
  switch (status) {
    case 'converged':
      return undefined;
    case 'estimate':
      return {
        tone: 'info',
        title: 'Estimated integral',
        detail: `It is good to about ±${formatCompact(error, 1)}.`,
      };
    case 'divergent':
      return {
        tone: 'warning',
        title: 'The integral diverges',
        detail: composeSentence`The area beside the pole at ${poleX} is infinite.`,
      };
    case 'undefined':
      return {
        tone: 'warning',
        title: 'Outside the domain',
        detail: 'f is undefined on part of the interval.',
      };
    case 'unresolved':
      return {
        tone: 'warning',
        title: 'No reliable integral',
        detail: 'f grows or swings too fast here.',
      };
  }
}
