import {
  isClose,
  judgeChoices,
  judgeChoiceTexts,
  matchChoices,
  readChoiceValues,
} from '../../support/choices';
import { differentiateFunction, findRoot } from '../../support/numerics';

function takeNewtonStep(f, x) {
  return x - f(x) / differentiateFunction(f, x);
}

function iterateFunction(g, start, iterationCount) {
  let x = start;
  for (let iteration = 0; iteration < iterationCount; iteration += 1) {
    x = g(x);
  }
  return x;
}

/** Finds the zero of the line through the points of `f` at `first` and `second`. */
function findSecantIntercept(f, first, second) {
  const slope = (f(second) - f(first)) / (second - first);
  return findRoot((x) => f(first) + slope * (x - first), -100, 100);
}

export const checks = {
  'root-finding-01': (question) => {
    const root = findRoot((x) => x ** 3 - 4 * x - 7, -100, 100);
    return judgeChoices(question, ([start, end]) => start < root && root < end);
  },

  'root-finding-02': () => takeNewtonStep((x) => x ** 3 + 2 * x - 7, 2),

  'root-finding-03': (question) => {
    let halvingCount = 0;
    for (let length = 5 - 2; length > 1e-3; length /= 2) {
      halvingCount += 1;
    }
    return matchChoices(question, halvingCount);
  },

  'root-finding-04': () => {
    const f = (x) => x * Math.exp(x) - 2;
    const root = iterateFunction((x) => takeNewtonStep(f, x), 1, 10);
    // After three halvings, the bracket is the eighth of [0, 2] that contains the root.
    const bracketLength = 2 / 8;
    return (Math.floor(root / bracketLength) + 0.5) * bracketLength;
  },

  'root-finding-05': (question) => {
    const f = (x) => 1 / x ** 2 - 5;
    return judgeChoiceTexts(question, (text) =>
      [0.3, 0.5, 0.8, 1.1].every((x) =>
        isClose(readChoiceValues(text, { x })[0], takeNewtonStep(f, x)),
      ),
    );
  },

  'root-finding-06': () => {
    const f = (x) => x ** 3 - 5;
    return findSecantIntercept(f, 2, findSecantIntercept(f, 1, 2));
  },

  'root-finding-07': (question) =>
    judgeChoiceTexts(question, (text) => {
      const g = (x) => readChoiceValues(text, { x })[0];
      return [2.99, 3.01].every((start) => isClose(iterateFunction(g, start, 40), 3));
    }),

  'root-finding-08': (question) => {
    const f = (x) => x ** 4 - 5 * x ** 3 + 6 * x ** 2 + 4 * x - 8;
    const iterate = iterateFunction((x) => takeNewtonStep(f, x), 3, 12);
    const errorRatio = (takeNewtonStep(f, iterate) - 2) / (iterate - 2);
    return matchChoices(question, errorRatio, { tolerance: 1e-3 });
  },

  'root-finding-09': (question) => {
    const f = (x) => x ** 3 - 15 * x;
    return judgeChoices(
      question,
      ([x]) => isClose(takeNewtonStep(f, x), -x) && isClose(takeNewtonStep(f, -x), x),
    );
  },

  'root-finding-10': () => {
    function computeIterate(a, b, start) {
      return takeNewtonStep((x) => x ** 3 + a * x + b, start);
    }
    function findConstantTerm(a) {
      return findRoot((b) => computeIterate(a, b, 1) - 2, -1000, 1000);
    }
    const linearCoefficient = findRoot(
      (a) => computeIterate(a, findConstantTerm(a), 2) - 1.75,
      -2,
      50,
    );
    return findConstantTerm(linearCoefficient);
  },
};
