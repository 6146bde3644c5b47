import { add, det, distance, lusolve, subtract } from 'mathjs';

import { computeGradient } from './differentialCalculus';
import { listEvenlySpaced, listTuples } from './enumeration';
import { differentiatePartially } from './numerics';

const AXES = [0, 1];
const GRADIENT_STEP = 1e-5;
// Mixed magnitudes put samples on parabolas through the point, which detects degenerate saddles.
const GRID_OFFSETS = [0, 0.005, -0.005, 0.02, -0.02, 0.1, -0.1];
const CIRCLE_RADIUS = 0.01;

function isStationary(f, point) {
  return Math.hypot(...computeGradient(f, point, GRADIENT_STEP)) < 1e-6;
}

/** Applies Newton's method to the gradient. Returns null if it does not converge. */
function findStationaryPoint(f, startPoint) {
  let point = startPoint;
  for (let iteration = 0; iteration < 30; iteration += 1) {
    if (isStationary(f, point)) {
      return point;
    }
    const hessian = AXES.map((axis) =>
      computeGradient((x, y) => differentiatePartially(f, [x, y], axis), point, GRADIENT_STEP),
    );
    if (Math.abs(det(hessian)) < 1e-6) {
      return null;
    }
    point = subtract(point, lusolve(hessian, computeGradient(f, point, GRADIENT_STEP)).flat());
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

/** Lists non-zero offsets: a grid, and a circle in the plane of the first two axes. */
function listSampleOffsets(dimension) {
  const grid = listTuples(GRID_OFFSETS, dimension).filter((offset) => Math.hypot(...offset) > 0);
  const circle = listEvenlySpaced(0, 2 * Math.PI, 361).map((angle) => [
    CIRCLE_RADIUS * Math.cos(angle),
    CIRCLE_RADIUS * Math.sin(angle),
    ...Array(dimension - 2).fill(0),
  ]);
  return [...grid, ...circle];
}

/** Classifies `point` by sampling `f(...point)` around it, without using the Hessian. */
export function classifyPoint(f, point) {
  if (!isStationary(f, point)) {
    return 'non-stationary';
  }
  const differences = listSampleOffsets(point.length).map(
    (offset) => f(...add(point, offset)) - f(...point),
  );
  const minDifference = Math.min(...differences);
  const maxDifference = Math.max(...differences);
  if (minDifference > 0) {
    return 'minimum';
  }
  if (maxDifference < 0) {
    return 'maximum';
  }
  return minDifference < 0 && maxDifference > 0 ? 'saddle' : 'non-strict extremum';
}
