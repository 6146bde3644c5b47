import { isClose, matchChoices } from '../../support/choices';
import { isContinuousAt } from '../../support/differentialCalculus';
import { listEvenlySpaced, listIntegers, listTuples } from '../../support/enumeration';
import { findRoot } from '../../support/numerics';

const OFFSET = 1e-7;

/** Evaluates the function drawn in a plot figure. A filled point overrides the curves. */
function evaluateFigure({ curves, points }, x) {
  const filledPoint = points.find((point) => point.x === x && !point.open);
  if (filledPoint) {
    return filledPoint.y;
  }
  const segments = curves.flatMap((curve) =>
    curve.points.slice(1).map((end, index) => [curve.points[index], end]),
  );
  const [[x0, y0], [x1, y1]] = segments.find(([start, end]) => start[0] <= x && x <= end[0]);
  return y0 + ((y1 - y0) * (x - x0)) / (x1 - x0);
}

function countChanges(values) {
  return values.slice(1).filter((value, index) => value !== values[index]).length;
}

function countSignChanges(values) {
  return countChanges(values.filter((value) => value !== 0).map(Math.sign));
}

export const checks = {
  'limits-01': (question) => {
    const x = 2 + OFFSET;
    return matchChoices(question, (2 * x ** 2 - x - 6) / (x ** 2 + x - 6));
  },

  'limits-02': () => Math.expm1(7 * OFFSET) / Math.tan(4 * OFFSET),

  'limits-03': ({ figure }) => {
    const f = (x) => evaluateFigure(figure, x);
    return {
      A: isClose(f(1 - OFFSET), 3) && isClose(f(1 + OFFSET), 3),
      B: isClose(f(2 - OFFSET), 1),
      C: isClose(f(2 - OFFSET), f(2 + OFFSET)),
      D: isContinuousAt(f, 3),
    };
  },

  'limits-04': (question) => {
    const x = -1e7;
    return matchChoices(question, Math.sqrt(4 * x ** 2 + 6 * x) + 2 * x);
  },

  'limits-05': () => {
    const getError = (x) => Math.abs(Math.sqrt(2 * x + 1) - 3);
    return findRoot((delta) => Math.max(getError(4 - delta), getError(4 + delta)) - 0.5, 0, 4);
  },

  'limits-06': (question) => {
    const x = 1e7;
    return matchChoices(question, ((3 * x + 5) / (3 * x - 1)) ** (2 * x));
  },

  'limits-07': () => {
    const evaluateLeftPiece = (a, x) => (1 - Math.cos(a * x)) / x ** 2;
    const evaluateRightPiece = (b, x) => (Math.sqrt(1 + b * x) - 1) / (2 * x);
    return (
      findRoot((a) => evaluateLeftPiece(a, -1e-4) - 8, 0, 100) +
      findRoot((b) => evaluateRightPiece(b, OFFSET) - 8, 0, 100)
    );
  },

  'limits-08': (question) => {
    const getDifference = (a, b, x) => Math.exp(2 * x) - (1 + a * x) / (1 + b * x);
    // Roots at 0 and ±rootSpacing approximate the triple root that a finite limit requires.
    const rootSpacing = 1e-4;
    const findA = (b) => findRoot((a) => getDifference(a, b, rootSpacing), -20, 20);
    const b = findRoot((value) => getDifference(findA(value), value, -rootSpacing), -10, 10);
    const x = 0.002;
    return matchChoices(question, getDifference(findA(b), b, x) / x ** 3, { tolerance: 0.01 });
  },

  'limits-09': () => {
    const samplePoints = listEvenlySpaced(0.0005, 2.9995, 3000);
    return countChanges(samplePoints.map((x) => Math.floor(x ** 2) - Math.floor(2 * x)));
  },

  'limits-10': () => {
    // Each sample lists the values of a piecewise linear f at x = 0, 1/3, ..., 2.
    const samples = listTuples([-4, -0.5, 1.5, 5], 4).map(([p, q, r, s]) => [3, p, q, -1, r, s, 3]);
    const subtractIdentity = (values) => values.map((value, index) => value - index / 3);
    const subtractShifted = (values) =>
      listIntegers(0, 3).map((index) => values[index] - values[index + 3]);
    return {
      A: samples.every((values) => countSignChanges(subtractIdentity(values)) >= 2),
      B: samples.every((values) => countSignChanges(values) === 2),
      C: samples.every((values) => countSignChanges(subtractShifted(values)) >= 1),
      D: samples.every((values) => Math.min(...values) === -1),
    };
  },
};
