import type { Scope } from '@/math/expression/evaluateExpression';
import type { Expression } from '@/math/expression/expressionTree';
import type { Linearization, ScalarField } from '@/math/fields/scalarField';
import { hasRangeFailure, isOutOfRangeAt, overflowsAt } from '@/math/numericRange';

import type { Readout, ReadoutFigure, ReadoutMessage, ReadoutValue } from '../model/readout';

/** Replaces a value that overflow or underflow has lost, as NaN would read "undefined". */
export const UNKNOWN = 'unknown';

/** Returns `value`, which was computed from `formula`, or `UNKNOWN` after a range failure. */
export function formatComputed(value: number, formula: Expression, scope: Scope): ReadoutValue {
  return Number.isNaN(value) && hasRangeFailure(formula, scope) ? UNKNOWN : value;
}

/** Returns a message if only overflow or underflow keeps `field` from having a value or a slope. */
export function describeRangeFailure(
  field: ScalarField,
  { value, slopes }: Linearization,
  scope: Scope,
): ReadoutMessage | undefined {
  const failedFormulas = Number.isNaN(value)
    ? [field.expression]
    : field.partials.filter((_, axis) => Number.isNaN(slopes[axis]));
  const formula = failedFormulas.find((candidate) => hasRangeFailure(candidate, scope));
  if (!formula) {
    return undefined;
  }
  return {
    tone: 'warning',
    title: overflowsAt(formula, scope) ? 'Too large to compute' : 'Too small to compute',
    detail: 'Try another point.',
  };
}

/** Builds the readout for a `message` from `describeRangeFailure`. */
export function buildRangeFailureReadout(
  figures: ReadoutFigure[],
  message: ReadoutMessage,
): Readout {
  return {
    figures: figures.map((figure) =>
      Number.isNaN(figure.value) ? { ...figure, value: UNKNOWN } : figure,
    ),
    message,
  };
}

/** Returns a message if overflow or underflow could be why `partials` evaluate to 0. */
export function describeUncertainZero(
  partials: Expression[],
  scope: Scope,
): ReadoutMessage | undefined {
  return partials.some((partial) => isOutOfRangeAt(partial, scope))
    ? { tone: 'info', title: 'Too small to tell', detail: 'The slopes may not be exactly 0.' }
    : undefined;
}
