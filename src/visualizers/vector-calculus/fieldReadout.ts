import type { Expression } from '@/math/expression/expressionTree';
import { formatExpression } from '@/math/expression/formatExpression';
import { collectTerms } from '@/math/fields/collectTerms';
import { hasFailed, haveSameValue } from '@/math/fields/integralArithmetic';
import type { Linearization } from '@/math/fields/scalarField';
import { formatCompact } from '@/math/formatNumber';
import type { Integral } from '@/math/quadrature/integralResult';
import { roundToStep } from '@/math/scalars';

import type { ReadoutFigure, ReadoutMessage, ReadoutValue } from '../model/readout';
import { UNKNOWN } from './rangeReadout';

const MAX_FORMULA_LENGTH = 36;
const MAX_ESTIMATE_DIGITS = 6;
const PLAIN_NUMBER = /^−?[\d./]+$/;

/** An estimate is marked as one, and shows only the digits that its error allows. */
export function formatFieldIntegral({ status, value, error }: Integral): ReadoutValue {
  switch (status) {
    case 'converged':
      return value;
    case 'estimate': {
      const rounded = roundToStep(value, 10 ** Math.ceil(Math.log10(error)));
      return `≈ ${formatCompact(rounded, MAX_ESTIMATE_DIGITS)}`;
    }
    case 'unresolved':
      return UNKNOWN;
    default:
      return 'undefined';
  }
}

/**
 * Formats the integral of a derivative of F. Its samples can miss a pole of F, as the curl of a
 * vortex is 0 wherever it is defined, so it is withheld if the `boundary` integral failed.
 */
export function formatInteriorIntegral(interior: Integral, boundary: Integral): ReadoutValue {
  return hasFailed(boundary) && !hasFailed(interior) ? '–' : formatFieldIntegral(interior);
}

/** Explains a failed integral. `location` reads like "on the path". */
export function describeFailure(
  { status }: Integral,
  location: string,
): ReadoutMessage | undefined {
  switch (status) {
    case 'divergent':
      return { tone: 'warning', title: `Pole ${location}`, detail: 'The integral has no value.' };
    case 'undefined':
      return {
        tone: 'warning',
        title: 'Outside the domain',
        detail: `A formula has no value somewhere ${location}.`,
      };
    case 'unresolved':
      return {
        tone: 'warning',
        title: 'No reliable value',
        detail: `The integrand blows up or varies too fast ${location}.`,
      };
    default:
      return undefined;
  }
}

/** Returns null for a formula that is too long to read, or in which a constant overflowed. */
export function formatFormula(formula: Expression): string | null {
  const text = formatExpression(collectTerms(formula));
  return text.length <= MAX_FORMULA_LENGTH && !/Infinity|NaN/.test(text) ? text : null;
}

/** Builds a details row with a label such as "∂P/∂x = 2·x". */
export function describeDerivative(
  name: string,
  formula: Expression,
  value: number,
): ReadoutFigure {
  const text = formatFormula(formula);
  const showsFormula = text !== null && !PLAIN_NUMBER.test(text);
  return { label: showsFormula ? `${name} = ${text}` : name, value };
}

/** Formats a later term of a sum, such as " − 2.0000y". */
export function formatSignedTerm(coefficient: number, variable: string): ReadoutValue {
  return [coefficient < 0 ? ' − ' : ' + ', Math.abs(coefficient), variable];
}

export function describeSingularity({
  value,
  isDifferentiable,
}: Linearization): ReadoutMessage | undefined {
  if (Number.isNaN(value)) {
    return { tone: 'warning', title: 'Outside the domain', detail: 'f is undefined here.' };
  }
  return isDifferentiable
    ? undefined
    : { tone: 'warning', title: 'Not differentiable', detail: 'No tangent plane.' };
}

/** Explains why the two sides of an integral theorem cannot be shown to agree, if they cannot. */
export function describeMismatch(
  boundary: { integral: Integral; location: string },
  interior: { integral: Integral; location: string },
): ReadoutMessage | undefined {
  const failure =
    describeFailure(boundary.integral, boundary.location) ??
    describeFailure(interior.integral, interior.location);
  if (failure) {
    return failure;
  }
  if (!haveSameValue(boundary.integral, interior.integral)) {
    return {
      tone: 'warning',
      title: 'The sides differ',
      detail: `There is a singular point, a jump or a spike ${interior.location}.`,
    };
  }
  return [boundary, interior].some(({ integral }) => integral.status === 'estimate')
    ? { tone: 'info', title: 'Estimate', detail: '≈ shows only the reliable digits.' }
    : undefined;
}
