import { isClose, matchChoices } from '../../support/choices';
import { listEvenlySpaced } from '../../support/enumeration';
import { judgeFunctionChoices, matchFunctionChoices } from '../../support/functionChoices';
import {
  differentiateFunction,
  differentiatePartially,
  findMinimum,
  findRoot,
  solveOde,
} from '../../support/numerics';

const STEP_COUNT = 200;

/** Returns the numerical solution y(x) of y' = getSlope(x, y) through (startX, startY). */
function createSolution(getSlope, startX, startY, stepCount = STEP_COUNT) {
  return (endX) => solveOde((x, [y]) => [getSlope(x, y)], startX, [startY], endX, stepCount)[0];
}

export const checks = {
  'first-order-odes-01': (question) => {
    const solution = createSolution((x, y) => (x + 1) / y, 0, -2);
    return matchFunctionChoices(question, 'x', [0.5, 1, 2], solution);
  },

  'first-order-odes-02': (question) =>
    judgeFunctionChoices(question, ['x'], (factor) =>
      [0.5, 1, 2].every((x) =>
        isClose(differentiateFunction(factor, x), (factor(x) * (x + 2)) / x),
      ),
    ),

  'first-order-odes-03': () => {
    const point = [1.3, 0.7];
    const partialN = differentiatePartially((x, y) => 9 * x * x * y * y + Math.cos(y), point, 0);
    function computeMismatch(k) {
      return differentiatePartially((x, y) => k * x * y ** 3 + 2 * x, point, 1) - partialN;
    }
    return findRoot(computeMismatch, -50, 50);
  },

  'first-order-odes-04': () => {
    function computeTemperature(roomTemperature, rate, time) {
      const solution = createSolution((_, y) => -rate * (y - roomTemperature), 0, 84, 20);
      return solution(time);
    }
    function computeLastReadingError(roomTemperature) {
      const rate = findRoot((k) => computeTemperature(roomTemperature, k, 5) - 60, 0, 1);
      return computeTemperature(roomTemperature, rate, 10) - 45;
    }
    return findRoot(computeLastReadingError, 0, 44);
  },

  'first-order-odes-05': () => {
    function computeLimit(initialValue) {
      const solution = createSolution((_, y) => y * (y - 1) * (3 - y), 0, initialValue, 2000);
      return solution(20);
    }
    return {
      A: isClose(computeLimit(0.5), 0),
      B: isClose(computeLimit(2), 1),
      C: isClose(computeLimit(4), 3),
      D: computeLimit(-1) < -100,
    };
  },

  'first-order-odes-06': (question) => {
    const solution = createSolution((x, y) => y / x + Math.exp(-y / x), 1, 0);
    return matchChoices(question, solution(Math.E));
  },

  'first-order-odes-07': (question) =>
    judgeFunctionChoices(question, ['x', 'y'], (quantity) =>
      [0.3, 1, -2].every((c) => {
        const point = [0.4, c * Math.exp(2 * 0.4)];
        const familySlope = differentiateFunction((x) => c * Math.exp(2 * x), point[0]);
        const [gradientX, gradientY] = [0, 1].map((axis) =>
          differentiatePartially(quantity, point, axis),
        );
        // A level curve is orthogonal to the family where its gradient is tangent to the family.
        return isClose(gradientY / gradientX, familySlope);
      }),
    ),

  'first-order-odes-08': () => {
    const solution = createSolution((x, y) => x * x * y * y - y / x, 1, 2 / 11, 40);
    return findMinimum(solution, 1, 3).value;
  },

  'first-order-odes-09': () => {
    const solution = createSolution((x, y) => y / (2 * x + y ** 3), 2, 1);
    return solution(36);
  },

  'first-order-odes-10': () => {
    const [solutionFrom0, solutionFrom1, solutionFrom2] = [0, 1, 2].map((initialValue) =>
      createSolution((x, y) => y - 2 * Math.sin(x), 0, initialValue),
    );
    return {
      A: Math.abs(solutionFrom0(10)) < 100,
      B: [0, 1].every((x) => isClose(solutionFrom1(x + 2 * Math.PI), solutionFrom1(x), 1e-3)),
      C: isClose(solutionFrom2(Math.PI), Math.exp(Math.PI) - 1),
      D: isClose(Math.max(...listEvenlySpaced(0, 2 * Math.PI, 65).map(solutionFrom1)), Math.SQRT2),
    };
  },
};
