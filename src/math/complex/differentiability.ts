import { dependsOn, type Expression } from '../expression/expressionTree';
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
import { differentiateAlong } from './directionalDerivative';
import { hasModulusOfZ } from './inspectExpression';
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

/** Returns the two-sided derivative of u + iv along `axis`. A part that has none is NaN. */
export function getPartialDerivative(expression: Expression, z: Complex, axis: Complex): Complex {
  const { value, derivative: forward } = differentiateAlong(expression, z, axis);
  if (!isFiniteComplex(value) || !isFiniteComplex(forward)) {
    return createComplex(NaN, NaN);
  }
  const backward = differentiateAlong(expression, z, scaleComplex(axis, -1)).derivative;
  const tolerance = RELATIVE_DERIVATIVE_TOLERANCE * getModulus(forward);
  return {
    re: Math.abs(forward.re + backward.re) <= tolerance ? forward.re : NaN,
    im: Math.abs(forward.im + backward.im) <= tolerance ? forward.im : NaN,
  };
}

export function classifyDifferentiability(expression: Expression, z: Complex): Differentiability {
  const limits = listQuotientLimits(expression, z);
  if (limits === null) {
    return 'singular';
  }
  if (!dependsOn(expression, 'x') && !dependsOn(expression, 'y') && !hasModulusOfZ(expression)) {
    return 'analytic';
  }
  if (!areAllEqual(limits)) {
    return 'notDifferentiable';
  }
  if (!isDifferentiableAround(expression, z, NEAR_RADIUS)) {
    return 'notAnalytic';
  }
  return isDifferentiableAround(expression, z, FAR_RADIUS) ? 'analytic' : 'differentiable';
}
