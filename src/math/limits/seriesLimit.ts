import { differentiateExpression } from '../expression/differentiateExpression';
import { evaluateExpression } from '../expression/evaluateExpression';
import { createBinary, type Expression } from '../expression/expressionTree';
import { expandExpression } from '../series/expandExpression';
import type { LaurentSeries } from '../series/laurentSeries';
import { getApproachX, type Approach, type OneSidedLimit } from './oneSidedLimit';

/** A distance of t² or t⁶ from the target turns square and cube roots into whole powers of t. */
const EXPANSIONS = [
  { power: 1, termCount: 12 },
  { power: 2, termCount: 24 },
  { power: 6, termCount: 36 },
];
const SIGN_SAMPLE_DISTANCE = 1e-6;

/** Returns a series whose leading term decides the limit, or null if there is none. */
function expandNearTarget(
  expression: Expression,
  { target, direction }: Approach,
): LaurentSeries | null {
  for (const { power, termCount } of EXPANSIONS) {
    const position = Number.isFinite(target)
      ? { center: target, power }
      : { center: 0, power: -power };
    const series = expandExpression(expression, { ...position, direction, termCount });
    if (series && (series.coefficients.length > 0 || series.order > 0)) {
      return series;
    }
  }
  return null;
}

export function findLimitBySeries(
  expression: Expression,
  approach: Approach,
): OneSidedLimit | null {
  const series = expandNearTarget(expression, approach);
  if (!series) {
    return null;
  }
  if (series.order > 0) {
    return { kind: 'exact', value: 0 };
  }
  return { kind: 'exact', value: series.coefficients[0] * (series.order < 0 ? Infinity : 1) };
}

/** Applies L'Hôpital's rule once. The quotient must have the form 0/0 or ∞/∞. */
export function findLimitByLHopital(
  numerator: Expression,
  denominator: Expression,
  approach: Approach,
): OneSidedLimit | null {
  const quotient = createBinary(
    '/',
    differentiateExpression(numerator, 'x'),
    differentiateExpression(denominator, 'x'),
  );
  return findLimitBySeries(quotient, approach);
}

/** Returns the sign of `expression` close to the target, where it tends to `limit`. */
export function findSignNearTarget(
  expression: Expression,
  approach: Approach,
  limit: number,
): number {
  if (limit !== 0) {
    return Math.sign(limit);
  }
  const x = getApproachX(approach, SIGN_SAMPLE_DISTANCE);
  const leadingCoefficient = expandNearTarget(expression, approach)?.coefficients[0];
  return Math.sign(leadingCoefficient ?? evaluateExpression(expression, { x }));
}
