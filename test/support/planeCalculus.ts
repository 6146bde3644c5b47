import { abs, add, complex, det, distance, divide, lusolve, subtract } from 'mathjs';

import { listEvenlySpaced, listTuples, sumBy } from './enumeration';
import { differentiate, differentiatePartially, integrate } from './numerics';

const AXES = [0, 1];

/** Integrates `field(x, y)`, which returns [P, Q], along `getPoint(t)` for t in [start, end]. */
export function integrateAlongPath(field, getPoint, start, end) {
  function evaluateIntegrand(t) {
    return sumBy(
      field(...getPoint(t)),
      (component, axis) => component * differentiate((s) => getPoint(s)[axis], t),
    );
  }
  return integrate(evaluateIntegrand, start, end);
}

function computeGradient(f, point) {
  return AXES.map((axis) => differentiatePartially(f, point, axis));
}

function isStationary(f, point) {
  return Math.hypot(...computeGradient(f, point)) < 1e-6;
}

/** Applies Newton's method to the gradient. Returns null if it does not converge. */
function findStationaryPoint(f, startPoint) {
  let point = startPoint;
  for (let iteration = 0; iteration < 30; iteration += 1) {
    if (isStationary(f, point)) {
      return point;
    }
    const hessian = AXES.map((axis) =>
      computeGradient((x, y) => differentiatePartially(f, [x, y], axis), point),
    );
    if (Math.abs(det(hessian)) < 1e-6) {
      return null;
    }
    point = subtract(point, lusolve(hessian, computeGradient(f, point)).flat());
  }
  return null;
}

/** Lists the distinct stationary points of `f(x, y)` reached from a grid on [-3, 3]². */
export function listStationaryPoints(f) {
  const points = listTuples(listEvenlySpaced(-3, 3, 12), 2)
    .map((startPoint) => findStationaryPoint(f, startPoint))
    .filter((point) => point !== null);
  return points.filter(
    (point, index) => points.findIndex((other) => distance(point, other) < 1e-3) === index,
  );
}

/** Classifies `point` by sampling `f(x, y)` on a small circle, without using the Hessian. */
export function classifyPoint(f, point) {
  if (!isStationary(f, point)) {
    return 'non-stationary';
  }
  const [x, y] = point;
  const radius = 0.01;
  const differences = listEvenlySpaced(0, 2 * Math.PI, 361).map(
    (angle) => f(x + radius * Math.cos(angle), y + radius * Math.sin(angle)) - f(x, y),
  );
  if (differences.every((difference) => difference > 0)) {
    return 'minimum';
  }
  return differences.every((difference) => difference < 0) ? 'maximum' : 'saddle';
}

/** Compares the real and imaginary difference quotients of `f` at the mathjs complex number `z`. */
export function satisfiesCauchyRiemann(f, z) {
  const [realQuotient, imaginaryQuotient] = [complex(1e-6, 0), complex(0, 1e-6)].map((step) =>
    divide(subtract(f(add(z, step)), f(z)), step),
  );
  return abs(subtract(realQuotient, imaginaryQuotient)) < 1e-4;
}
