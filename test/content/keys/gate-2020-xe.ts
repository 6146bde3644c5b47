import { det, distance, lgamma, multiply, pinv } from 'mathjs';

import { satisfiesEquations } from '../../support/choiceEquations';
import { isClose, judgeChoiceTexts, readChoiceValues } from '../../support/choices';
import { computeCurl } from '../../support/differentialCalculus';
import { listCombinations, listIntegers, listTuples, sumBy } from '../../support/enumeration';
import { integrateFunction, solveOde } from '../../support/numerics';
import { satisfiesCauchyCriterion } from '../../support/seriesConvergence';
import { classifyPoint, listStationaryPoints } from '../../support/stationaryPoints';

/** Tests whether the solution of z'' = bz returns to (z, z') = (0, 1) between t = 1 and t = 15. */
function hasClosedPhaseCurve(b) {
  const getSlopes = (_time, [z, velocity]) => [velocity, b * z];
  let state = solveOde(getSlopes, 0, [0, 1], 1, 100);
  for (let step = 0; step < 1400; step += 1) {
    state = solveOde(getSlopes, 0, state, 0.01, 1);
    if (distance(state, [0, 1]) < 0.01) {
      return true;
    }
  }
  return false;
}

function isIrrotationalAt(field, point) {
  return computeCurl(field, point).every((component) => isClose(component, 0));
}

export const checks = {
  'gate-2020-xe-q1': () => {
    // Full column rank gives the largest column space that a 4 × 3 matrix can have.
    const matrix = [
      [1, 0, 1],
      [0, 1, 1],
      [1, 1, 0],
      [1, 1, 1],
    ];
    const projection = multiply(matrix, pinv(matrix));
    const isSolvable = (b) => distance(multiply(projection, b), b) < 1e-9;
    const isIndependent = (b) => !isClose(det(matrix.map((row, index) => [...row, b[index]])), 0);
    const rightSides = listTuples([0, 1], 4);
    return {
      A: rightSides.every(isSolvable),
      B: rightSides.some((b) => !isSolvable(b)),
      C: rightSides.filter(isSolvable).every((b) => b.every((entry) => entry === 0)),
      D: rightSides.filter(isIndependent).every(isSolvable),
    };
  },

  'gate-2020-xe-q2': () => {
    const f = (x) => x ** 3 - 2 * x + 2;
    const iterates = [1];
    while (iterates.length < 200) {
      const x = iterates.at(-1);
      iterates.push(x - f(x) / (3 * x ** 2 - 2));
    }
    const lastIterate = iterates.at(-1);
    const hasConverged = isClose(lastIterate, iterates.at(-2));
    return {
      A: hasConverged && isClose(lastIterate, 0),
      B: iterates.some((x) => Math.abs(x) > 1e6),
      C: hasConverged && isClose(f(lastIterate), 0),
      D: !hasConverged,
    };
  },

  'gate-2020-xe-q3': () => {
    const rationalValues = [-2, -0.5, 0, 0.5, 2];
    const closingValues = [...rationalValues, -Math.SQRT2, Math.SQRT2].filter(hasClosedPhaseCurve);
    return {
      A: closingValues.every((b) => b > 0),
      B: closingValues.every((b) => b < 0),
      C: closingValues.every((b) => b === 0),
      D: closingValues.every((b) => b !== 0 && rationalValues.includes(b)),
    };
  },

  'gate-2020-xe-q4': () => {
    const moduli = [0, 0.5, 1, 2, 100];
    const convergentModuli = moduli.filter((modulus) =>
      satisfiesCauchyCriterion((n) => Math.exp(2 * n * Math.log(modulus) - lgamma(2 * n + 1))),
    );
    return {
      A: convergentModuli.length === moduli.length,
      B: convergentModuli.every((modulus) => modulus <= 1),
      C: convergentModuli.every((modulus) => modulus === 0),
      D: convergentModuli.every((modulus) => modulus < 1),
    };
  },

  'gate-2020-xe-q5': (question) => {
    const irrotationalTriples = listTuples([-1, 0, 1], 3).filter(([a, b, c]) =>
      isIrrotationalAt((x, y, z) => [a * x, -b * z, c * y], [1, 2, 3]),
    );
    return judgeChoiceTexts(question, (text) =>
      irrotationalTriples.every(([a, b, c]) => satisfiesEquations(text, { a, b, c })),
    );
  },

  'gate-2020-xe-q7': () => {
    const f = (x, y) => x ** 2 / 2 + y ** 4 / 4 - y ** 2 / 2;
    return listStationaryPoints(f).filter((point) => classifyPoint(f, point) === 'minimum').length;
  },

  'gate-2020-xe-q8': () => {
    const derivatives = [() => 0.999, () => -0.999, Math.cos, (t) => -t];
    const ratios = derivatives.map((derivative) => integrateFunction(derivative, 0, 0.5));
    const isConvergent = (ratio) => satisfiesCauchyCriterion((n) => ratio ** n);
    const isBounded = (ratio) => Math.abs(sumBy(listIntegers(0, 2000), (n) => ratio ** n)) < 1000;
    return {
      A: ratios.every((ratio) => isConvergent(ratio) && !isConvergent(Math.abs(ratio))),
      B: ratios.every((ratio) => !isBounded(ratio)),
      C: ratios.every((ratio) => isConvergent(Math.abs(ratio))),
      D: ratios.every((ratio) => isBounded(ratio) && !isConvergent(ratio)),
    };
  },

  'gate-2020-xe-q9': (question) => {
    const getDensity = (t) => Math.exp(-t);
    return judgeChoiceTexts(question, (text) => {
      const samples = listCombinations(listIntegers(1, 5), 2).map(([a, b]) => ({
        quantity: readChoiceValues(text, { a, b })[0],
        probability: integrateFunction(getDensity, a, b) / integrateFunction(getDensity, a, 40),
      }));
      return listCombinations(samples, 2)
        .filter(([first, second]) => first.quantity === second.quantity)
        .every(([first, second]) => isClose(first.probability, second.probability));
    });
  },

  'gate-2020-xe-q11': () => {
    const evenThrowNumbers = listIntegers(1, 200).filter((throwNumber) => throwNumber % 2 === 0);
    return sumBy(evenThrowNumbers, (throwNumber) => (5 / 6) ** (throwNumber - 1) / 6);
  },
};
