import type { Expression } from '../expression/expressionTree';
import { computeFactorial } from '../scalars';
import { expandExpression } from './expandExpression';
import { listCoefficients } from './laurentSeries';
import type { PowerSeries } from './powerSeries';

/** Extra terms for a second attempt, as a quotient such as (1 − cos x)/x² loses some. */
const GUARD_TERM_COUNT = 8;
const CENTER_PERTURBATIONS = [1 + 4e-15, 1 - 7e-15];
const MAX_RELATIVE_DRIFT = 1e-9;

/** Returns the coefficients of the powers of (x − center) on one side of `center`, or none. */
export function expandSide(
  expression: Expression,
  center: number,
  degree: number,
  direction: number,
): PowerSeries {
  'worklet';
  for (const termCount of [degree + 1, degree + 1 + GUARD_TERM_COUNT]) {
    const series = expandExpression(expression, { center, direction, power: 1, termCount });
    const coefficients = series && series.order >= 0 ? listCoefficients(series, 0, degree + 1) : [];
    if (coefficients.length > degree) {
      return coefficients.map((coefficient, power) => coefficient * direction ** power);
    }
  }
  return [];
}

/** Returns c₀ to c_degree, or null at a pole, a corner or the edge of the domain, or on overflow. */
export function findTaylorCoefficients(
  expression: Expression,
  center: number,
  degree: number,
): PowerSeries | null {
  'worklet';
  const right = expandSide(expression, center, degree, 1);
  const left = expandSide(expression, center, degree, -1);
  // A change of sign is exact in floating point, so the sides of a smooth function match exactly.
  const sidesAgree = right.every((value, power) => Number.isFinite(value) && value === left[power]);
  return right.length > degree && sidesAgree ? right : null;
}

/** Converts each coefficient cₖ to the derivative k!·cₖ. */
export function listDerivatives(coefficients: PowerSeries): number[] {
  return coefficients.map((coefficient, power) => coefficient * computeFactorial(power));
}

/**
 * Counts the leading `coefficients` that survive a change in the last digits of `center`. Rounding
 * errors grow with each term near a removable singularity, as for sin(x)/x about 0.1.
 */
export function countStableTerms(
  expression: Expression,
  center: number,
  coefficients: PowerSeries,
): number {
  const derivatives = listDerivatives(coefficients);
  const perturbedLists = CENTER_PERTURBATIONS.map((factor) =>
    listDerivatives(expandSide(expression, center * factor, coefficients.length - 1, 1)),
  );
  const unstableIndex = derivatives.findIndex((derivative, power) => {
    const scale = Math.max(1, Math.abs(derivative), Math.abs(derivatives[power - 1] ?? 0));
    return perturbedLists.some(
      (perturbed) => Math.abs(perturbed[power] - derivative) > MAX_RELATIVE_DRIFT * scale,
    );
  });
  return unstableIndex < 0 ? coefficients.length : unstableIndex;
}
