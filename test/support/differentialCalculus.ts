import { sumBy } from './enumeration';
import { differentiatePartially } from './numerics';

const NEIGHBOR_DISTANCE = 1e-3;
const ONE_SIDED_STEP = 1e-6;
const ONE_SIDED_TOLERANCE = 1e-3;
// Large enough that nested operators, such as div(curl F), keep rounding error below 1e-6.
const PARTIAL_DERIVATIVE_STEP = 1e-3;

export function isStrictLocalMinimum(f, x) {
  return f(x) < f(x - NEIGHBOR_DISTANCE) && f(x) < f(x + NEIGHBOR_DISTANCE);
}

export function isStrictLocalMaximum(f, x) {
  return isStrictLocalMinimum((argument) => -f(argument), x);
}

export function isContinuousAt(f, x) {
  const neighbors = [x - ONE_SIDED_STEP, x + ONE_SIDED_STEP];
  return neighbors.every((neighbor) => Math.abs(f(neighbor) - f(x)) < ONE_SIDED_TOLERANCE);
}

export function isDifferentiableAt(f, x) {
  const leftSlope = (f(x) - f(x - ONE_SIDED_STEP)) / ONE_SIDED_STEP;
  const rightSlope = (f(x + ONE_SIDED_STEP) - f(x)) / ONE_SIDED_STEP;
  return isContinuousAt(f, x) && Math.abs(rightSlope - leftSlope) < ONE_SIDED_TOLERANCE;
}

export function computeGradient(f, point, step = PARTIAL_DERIVATIVE_STEP) {
  return point.map((_, index) => differentiatePartially(f, point, index, step));
}

/** Row `index` is the gradient of component `index` of `field(...point)`. */
export function computeJacobian(field, point) {
  return point.map((_, index) =>
    computeGradient((...coordinates) => field(...coordinates)[index], point),
  );
}

export function computeDivergence(field, point) {
  return sumBy(computeJacobian(field, point), (row, index) => row[index]);
}

export function computeCurl(field, point) {
  const jacobian = computeJacobian(field, point);
  return [
    jacobian[2][1] - jacobian[1][2],
    jacobian[0][2] - jacobian[2][0],
    jacobian[1][0] - jacobian[0][1],
  ];
}
