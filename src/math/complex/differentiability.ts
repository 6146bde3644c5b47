import { dependsOn, type Expression } from '../expression/expressionTree';
import { estimateRightSlope } from '../fields/differenceQuotients';
import {
  addComplex,
  createComplex,
  createFromPolar,
  divideComplex,
  getModulus,
  isFiniteComplex,
  scaleComplex,
  type Complex,
} from './complexNumber';
import { differentiateAlong, evaluateDenoisedComplex } from './directionalDerivative';
import { hasModulusOfZ, listBranchArguments } from './inspectExpression';
import { getDistance } from './planeShapes';

/**
 * "singular": the formula or its derivative has no value. "notAnalytic": f′ exists at the point but
 * not throughout a disc. "differentiable": f′ exists, and sampling cannot decide analyticity.
 */
export type Differentiability =
  'singular' | 'notDifferentiable' | 'notAnalytic' | 'differentiable' | 'analytic';

export const RELATIVE_DERIVATIVE_TOLERANCE = 1e-11;

/** Whole radians avoid the axes and diagonals, where the equations often hold by symmetry. */
const OBLIQUE_DIRECTIONS = [1, 2, 3, 4, 5, 6].map((angle) => createFromPolar(1, angle));
const DIRECTIONS = [createComplex(1), createComplex(0, 1), ...OBLIQUE_DIRECTIONS];
const NEAR_RADIUS = 1e-4;
const FAR_RADIUS = 0.5;
/** Estimated limits that are further apart than this differ by more than their error. */
const MIN_ESTIMATED_GAP = 1e-4;

function areAllEqual(values: Complex[]): boolean {
  const tolerance = RELATIVE_DERIVATIVE_TOLERANCE * Math.max(...values.map(getModulus));
  return values.every((value) => getDistance(value, values[0]) <= tolerance);
}

/** Lists the limit of Δf/Δz along each direction, or returns null if one cannot be computed. */
function listQuotientLimits(expression: Expression, z: Complex): Complex[] | null {
  const duals = DIRECTIONS.map((direction) => differentiateAlong(expression, z, direction));
  const limits = duals.map(({ derivative }, index) => divideComplex(derivative, DIRECTIONS[index]));
  return [duals[0].value, ...limits].every(isFiniteComplex) ? limits : null;
}

function isDifferentiableAround(expression: Expression, z: Complex, radius: number): boolean {
  return OBLIQUE_DIRECTIONS.every((direction) => {
    const limits = listQuotientLimits(expression, addComplex(z, scaleComplex(direction, radius)));
    return limits === null || areAllEqual(limits);
  });
}

/** Estimates the derivative where the chain rule gives ∞·0, as for √|xy| at 0. */
function getOneSidedDerivative(expression: Expression, z: Complex, direction: Complex): Complex {
  const { value, derivative } = differentiateAlong(expression, z, direction);
  if (isFiniteComplex(value) && isFiniteComplex(derivative)) {
    return derivative;
  }
  const evaluateOnRay = (t: number): Complex =>
    evaluateDenoisedComplex(expression, addComplex(z, scaleComplex(direction, t)));
  return {
    re: estimateRightSlope((t) => evaluateOnRay(t).re),
    im: estimateRightSlope((t) => evaluateOnRay(t).im),
  };
}

function hasDistinctEstimates(expression: Expression, z: Complex): boolean {
  const limits = DIRECTIONS.map((direction) =>
    divideComplex(getOneSidedDerivative(expression, z, direction), direction),
  );
  const tolerance = MIN_ESTIMATED_GAP * Math.max(1, getModulus(limits[0]));
  return limits.some((limit) => getDistance(limit, limits[0]) > tolerance);
}

function isBranchPoint(expression: Expression, z: Complex): boolean {
  return listBranchArguments(expression).some(
    (argument) => getModulus(evaluateDenoisedComplex(argument, z)) === 0,
  );
}

/** Returns the two-sided derivative of u + iv along `axis`. A part that has none is NaN. */
export function getPartialDerivative(expression: Expression, z: Complex, axis: Complex): Complex {
  const forward = getOneSidedDerivative(expression, z, axis);
  if (!isFiniteComplex(forward)) {
    return createComplex(NaN, NaN);
  }
  const backward = getOneSidedDerivative(expression, z, scaleComplex(axis, -1));
  const tolerance = RELATIVE_DERIVATIVE_TOLERANCE * getModulus(forward);
  return {
    re: Math.abs(forward.re + backward.re) <= tolerance ? forward.re : NaN,
    im: Math.abs(forward.im + backward.im) <= tolerance ? forward.im : NaN,
  };
}

export function classifyDifferentiability(expression: Expression, z: Complex): Differentiability {
  const limits = listQuotientLimits(expression, z);
  if (limits === null) {
    return hasDistinctEstimates(expression, z) ? 'notDifferentiable' : 'singular';
  }
  if (!dependsOn(expression, 'x') && !dependsOn(expression, 'y') && !hasModulusOfZ(expression)) {
    return isBranchPoint(expression, z) ? 'singular' : 'analytic';
  }
  if (!areAllEqual(limits)) {
    return 'notDifferentiable';
  }
  // The far points come first, since rounding error swamps f′ beside a multiple zero of it.
  if (isDifferentiableAround(expression, z, FAR_RADIUS)) {
    return 'analytic';
  }
  return isDifferentiableAround(expression, z, NEAR_RADIUS) ? 'differentiable' : 'notAnalytic';
}
