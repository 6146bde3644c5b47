import { cos, divide, exp, lgamma, mean, pow, sec } from 'mathjs';

import { isClose, judgeChoiceTexts, matchChoices, readChoiceValues } from '../../support/choices';
import {
  listCombinations,
  listEvenlySpaced,
  listIntegers,
  listTuples,
  sumBy,
} from '../../support/enumeration';
import { computeRank } from '../../support/matrices';
import {
  computeFourierIntegral,
  findMaximum,
  findMinimum,
  findRoot,
  integrateFunction,
  integrateOverCircle,
  solveOde,
} from '../../support/numerics';
import { satisfiesCauchyCriterion } from '../../support/seriesConvergence';

const CASE_LABELS = ['(i)', '(ii)', '(iii)', '(iv)'];

/** Accepts the choices that name exactly the cases whose entry in `verdicts` is true. */
function matchCaseLabels(question, verdicts) {
  return judgeChoiceTexts(question, (text) =>
    verdicts.every((verdict, index) => text.includes(CASE_LABELS[index]) === verdict),
  );
}

export const checks = {
  'gate-2025-ec-q11': (question) => {
    const cases = [
      [0, 2, 2],
      [0, 0, 0],
      [2, 0, 0],
      [2, 2, 2],
    ];
    const verdicts = cases.map(([alpha, beta, gamma]) => {
      const matrix = [
        [2, 3, 4, 5],
        [0, 6, 7, 8],
        [0, 0, alpha, beta],
        [0, 0, 0, gamma],
      ];
      return computeRank(matrix) >= 3;
    });
    return matchCaseLabels(question, verdicts);
  },

  'gate-2025-ec-q12': (question) => {
    const terms = [
      (n) => 1 / Math.sqrt(n),
      (n) => 1 / (n * (n + 1)),
      (n) => Math.exp(-lgamma(n + 1)),
    ];
    return matchCaseLabels(question, terms.map(satisfiesCauchyCriterion));
  },

  'gate-2025-ec-q13': (question) => {
    const draws = listCombinations(['red', 'red', 'blue', 'blue'], 2);
    const mixedDraws = draws.filter(([first, second]) => first !== second);
    return matchChoices(question, mixedDraws.length / draws.length);
  },

  'gate-2025-ec-q18': () => {
    const signals = [(t) => Math.exp(-(t ** 2)), (t) => (t - 1) * Math.exp(-(t ** 2))];
    const samples = signals.flatMap((f) =>
      [0.1, 1, 3].map((omega) => ({
        magnitude: computeFourierIntegral(f, omega, -8, 8).abs(),
        signedArea: integrateFunction(f, -8, 8),
        absoluteArea: integrateFunction((t) => Math.abs(f(t)), -8, 8),
      })),
    );
    return {
      A: samples.every(({ magnitude, absoluteArea }) => magnitude <= absoluteArea),
      B: samples.every(({ magnitude, absoluteArea }) => magnitude > absoluteArea),
      C: samples.every(({ magnitude, signedArea }) => magnitude <= signedArea),
      D: samples.every(({ magnitude, signedArea }) => magnitude >= signedArea),
    };
  },

  'gate-2025-ec-q25': () => {
    const f = (x) => 2 * x ** 3 - 3 * x ** 2 - 12 * x + 1;
    const bounds = [10, 100, 1000];
    return {
      A: bounds.every((bound) => isClose(Math.abs(findMaximum(f, -bound, bound).x), bound)),
      B: bounds.every((bound) => isClose(Math.abs(findMinimum(f, -bound, bound).x), bound)),
      C: isClose(findMinimum(f, -1.1, -0.9).x, -1),
      D: isClose(findMaximum(f, 1.9, 2.1).x, 2),
    };
  },

  'gate-2025-ec-q27': () => {
    // Each function returns the term x[n]·z^(−n) of a causal sequence, for real z.
    const getImpulseTerm = (n) => (n === 0 ? 3 : 0);
    const termFunctions = [
      getImpulseTerm,
      (n, z) => (n <= 1 ? (-1 / z) ** n : 0),
      (n, z) => (0.5 / z) ** n,
      (n, z) => (2 / z) ** n,
    ];
    const points = [-3, 0.01, 1, 100];
    const isInRegion = (getTerm, z) => satisfiesCauchyCriterion((n) => Math.abs(getTerm(n, z)));
    const computeTransform = (getTerm, z) => sumBy(listIntegers(0, 100), (n) => getTerm(n, z));
    const hasZeroInRegion = (getTerm) =>
      points.some((z) => isInRegion(getTerm, z) && computeTransform(getTerm, z) === 0);
    const hasDtft = (getTerm) =>
      [0, 1, Math.PI].every((omega) =>
        satisfiesCauchyCriterion((n) => getTerm(n, 1) * Math.cos(omega * n)),
      );
    return {
      A: termFunctions.every(hasDtft),
      B: !termFunctions.some(hasZeroInRegion),
      C: termFunctions.filter((getTerm) => isInRegion(getTerm, 1)).every(hasDtft),
      D: points.every((z) => isInRegion(getImpulseTerm, z)),
    };
  },

  'gate-2025-ec-q32': () => {
    // The equation is singular at t = 0, so the shooting method runs backwards from t = 1.
    const getSlopes = (t, [y, slope]) => [slope, (2 * t * slope - 2 * y) / t ** 2];
    const solveBackwards = (endValue, t) => solveOde(getSlopes, 1, [endValue, -1], t, 1000);
    const endValue = findRoot((value) => solveBackwards(value, 0.001)[1] - 1, -5, 5);
    const values = listEvenlySpaced(0.02, 1, 50).map((t) => solveBackwards(endValue, t)[0]);
    return Math.max(...values);
  },

  'gate-2025-ec-q51': (question) => {
    const functions = [() => 1, (x) => x, (x) => (x - 4) ** 2, (x) => 2 + Math.sin(x)];
    return judgeChoiceTexts(question, (text) =>
      functions.every((f) => {
        const scope = { m: findMinimum(f, 2, 8).value, M: findMaximum(f, 2, 8).value };
        const [lowerBound, upperBound] = readChoiceValues(text, scope);
        const integral = integrateFunction(f, 2, 8);
        return lowerBound <= integral + 1e-9 && integral <= upperBound + 1e-9;
      }),
    );
  },

  'gate-2025-ec-q52': () => {
    const hasZeroIntegral = (f) => isClose(integrateOverCircle(f, 0, 1), 0);
    return {
      A: hasZeroIntegral(exp),
      B: [-4, -2, 0, 2, 4].every((n) => hasZeroIntegral((z) => pow(z, n))),
      C: !hasZeroIntegral(cos),
      D: !hasZeroIntegral(sec),
    };
  },

  'gate-2025-ec-q55': () => {
    const period = 2;
    const alpha = 2.5;
    const f = (t) => Math.exp(Math.sin((2 * Math.PI * t) / period));
    const y = (t) => f(alpha * t);
    const scaledPeriod = listEvenlySpaced(0.1, 6, 60).find((shift) =>
      [0.13, 0.5, 0.77].every((t) => isClose(y(t + shift), y(t))),
    );
    function computeCoefficient(signal, duration, k) {
      const omega = (2 * Math.PI * k) / duration;
      return divide(computeFourierIntegral(signal, omega, 0, duration), duration);
    }
    const coefficientPairs = listIntegers(-3, 3).map((k) => [
      computeCoefficient(f, period, k),
      computeCoefficient(y, scaledPeriod, k),
    ]);
    return {
      A: coefficientPairs.every(([c, d]) => isClose(c, d)),
      B: isClose(scaledPeriod, alpha * period),
      C: coefficientPairs.every(([c, d]) => isClose(c, divide(d, alpha))),
      D: isClose(scaledPeriod, period / alpha),
    };
  },

  'gate-2025-ec-q58': () =>
    mean(listTuples(listIntegers(1, 6), 2).map(([first, second]) => first + second)),

  'gate-2025-ec-q59': () => findMinimum((x) => Math.hypot(x, x - 3 * Math.SQRT2), -20, 20).value,
};
