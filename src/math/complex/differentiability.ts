import {
  createBinary,
  createNumber,
  dependsOn,
  type Expression,
} from '../expression/expressionTree';
import { estimateRightSlope } from '../fields/differenceQuotients';
import { replaceNodes } from '../fields/replaceNodes';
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
 * "undecided": rounding or underflow could hide a failure of the equations.
 */
export type Differentiability =
  'singular' | 'undecided' | 'notDifferentiable' | 'notAnalytic' | 'differentiable' | 'analytic';

export const RELATIVE_DERIVATIVE_TOLERANCE = 1e-11;

/** Whole radians avoid the axes and diagonals, where the equations often hold by symmetry. */
const OBLIQUE_DIRECTIONS = [1, 2, 3, 4, 5, 6].map((angle) => createFromPolar(1, angle));
const DIRECTIONS = [createComplex(1), createComplex(0, 1), ...OBLIQUE_DIRECTIONS];
const NEAR_RADIUS = 1e-4;
const FAR_RADIUS = 0.5;
/** Estimated limits that are further apart than this differ by more than their error. */
const MIN_ESTIMATED_GAP = 1e-4;
/** Above this modulus of f′, the relative tolerance could hide a gap in the 8th decimal place. */
const MAX_RESOLVED_SLOPE = 1e3;
const I: Expression = { kind: 'variable', name: 'i' };

/**
 * Replaces the variable z by the constant `z`, except inside a modulus. That subtracts the same
 * term from the limit of Δf/Δz in every direction, so exp(z) cannot swamp the x in exp(z) + x.
 */
export function freezeAnalyticPart(expression: Expression, z: Complex): Expression {
  const imaginaryTerm = createBinary('*', createNumber(z.im), I);
  const constant = createBinary('+', createNumber(z.re), imaginaryTerm);
  return replaceNodes(expression, (node) => {
    if (node.kind === 'call' && node.name === 'abs') {
      return node;
    }
    return node.kind === 'variable' && node.name === 'z' ? constant : null;
  });
}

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

function hasDistinctLimits(expression: Expression, z: Complex): boolean {
  const limits = listQuotientLimits(freezeAnalyticPart(expression, z), z);
  return limits !== null && !areAllEqual(limits);
}

function listNeighbors(z: Complex, radius: number): Complex[] {
  return OBLIQUE_DIRECTIONS.map((direction) => addComplex(z, scaleComplex(direction, radius)));
}

function isDifferentiableAround(expression: Expression, z: Complex, radius: number): boolean {
  return !listNeighbors(z, radius).some((neighbor) => hasDistinctLimits(expression, neighbor));
}

/** Whether the slope beside `z` underflows to 0, or is large enough to swamp a smaller term. */
function hasExtremeSlope(expression: Expression, z: Complex): boolean {
  const [neighbor] = listNeighbors(z, NEAR_RADIUS);
  const frozen = freezeAnalyticPart(expression, neighbor);
  const slope = getModulus(differentiateAlong(frozen, neighbor, OBLIQUE_DIRECTIONS[0]).derivative);
  return slope === 0 || slope > MAX_RESOLVED_SLOPE;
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
  if (listQuotientLimits(expression, z) === null) {
    return hasDistinctEstimates(expression, z) ? 'notDifferentiable' : 'singular';
  }
  if (!dependsOn(expression, 'x') && !dependsOn(expression, 'y') && !hasModulusOfZ(expression)) {
    return isBranchPoint(expression, z) ? 'singular' : 'analytic';
  }
  if (hasDistinctLimits(expression, z)) {
    return 'notDifferentiable';
  }
  // At an extreme scale, agreement counts only if the equations also hold near the origin.
  if (
    hasExtremeSlope(expression, z) &&
    !isDifferentiableAround(expression, createComplex(0), FAR_RADIUS)
  ) {
    return isDifferentiableAround(expression, z, NEAR_RADIUS) ? 'undecided' : 'notAnalytic';
  }
  // The far points come first, since rounding error swamps f′ beside a multiple zero of it.
  if (isDifferentiableAround(expression, z, FAR_RADIUS)) {
    return 'analytic';
  }
  return isDifferentiableAround(expression, z, NEAR_RADIUS) ? 'differentiable' : 'notAnalytic';
}
