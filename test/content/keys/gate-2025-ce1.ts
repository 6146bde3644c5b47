import { jStat } from 'jstat';
import { add, diag, dot, eigs, multiply, subtract } from 'mathjs';

import { isClose, judgeChoiceTexts, matchChoices, readChoiceValues } from '../../support/choices';
import { listIntegers, listTuples, sumBy } from '../../support/enumeration';
import { computeRank } from '../../support/matrices';
import { findMaximum, integrateFunction, solveOde } from '../../support/numerics';

export const checks = {
  'gate-2025-ce1-q11': (question) => {
    const matrix = [
      [4, 1],
      [1, 7],
    ];
    const [{ value: lambda, vector }] = eigs(matrix).eigenvectors;
    const image = multiply(subtract(matrix, diag([2, 2])), vector);
    return matchChoices(question, dot(vector, image) / dot(vector, vector), { scope: { lambda } });
  },

  'gate-2025-ce1-q12': (question) => {
    const matrix = [
      [1, 1],
      [1, 3],
      [-2, -3],
    ];
    function isConsistent(b) {
      const augmentedRows = matrix.map((row, index) => [...row, b[index]]);
      return computeRank(augmentedRows) === computeRank(matrix);
    }
    return judgeChoiceTexts(question, (text) => {
      return listTuples(listIntegers(-2, 2), 3).every((b) => {
        const equation = text.replace(/b_(\d)/g, (_, subscript) => `(${b[subscript - 1]})`);
        const [leftSide, rightSide] = readChoiceValues(equation.replace('=', ','));
        return isClose(leftSide, rightSide) === isConsistent(b);
      });
    });
  },

  'gate-2025-ce1-q13': ({ choices }) => {
    const k = 1.7;
    const x = 0.3;
    const f = (t) => (Math.abs(t) < 1 ? 2 * k : 0);
    function evaluateHarmonic(order) {
      const frequency = (order * Math.PI) / 2;
      return sumBy([Math.cos, Math.sin], (basisFunction) => {
        const coefficient =
          integrateFunction((t) => f(t) * basisFunction(frequency * t), -2, 2) / 2;
        return coefficient * basisFunction(frequency * x);
      });
    }
    const partialSum =
      integrateFunction(f, -2, 2) / 4 + sumBy(listIntegers(1, 5), evaluateHarmonic);
    const truncatedChoices = choices.map(({ key, text }) => ({
      key,
      text: text.replace(/-\\cdots|\\big/g, ''),
    }));
    return matchChoices({ choices: truncatedChoices }, partialSum, { scope: { k, x } });
  },

  'gate-2025-ce1-q14': (question) => {
    const equallyLikelyValues = [0, 0, 0, 0, 1, 1, 1, 7, 11, 12];
    return matchChoices(question, jStat.variance(equallyLikelyValues));
  },

  'gate-2025-ce1-q28': () => {
    const [c, x, y] = [1.5, 0.4, 0.9];
    // `getResidual` takes the first derivatives [ut, ux] and the second [utt, uxx, uyy, uzz].
    function isSecondOrderLinearHomogeneous(getResidual) {
      const u = { first: [1, 2], second: [3, 5, 7, 11] };
      const v = { first: [-4, 6], second: [2, -1, 8, 3] };
      const residualOfU = getResidual(u.first, u.second);
      const residualOfV = getResidual(v.first, v.second);
      const residualOfSum = getResidual(add(u.first, v.first), add(u.second, v.second));
      const isSecondOrder = !isClose(getResidual(u.first, v.second), residualOfU);
      return isSecondOrder && isClose(residualOfSum, residualOfU + residualOfV);
    }
    return {
      A: isSecondOrderLinearHomogeneous((_, [utt, uxx, uyy]) => utt - c ** 2 * (uxx + uyy) - x * y),
      B: isSecondOrderLinearHomogeneous((_, [, uxx, uyy, uzz]) => uxx + uyy + uzz),
      C: isSecondOrderLinearHomogeneous(([ut, ux]) => ut - c * ux),
      D: isSecondOrderLinearHomogeneous((_, [utt, uxx]) => utt ** 2 - c ** 2 * uxx),
    };
  },

  'gate-2025-ce1-q36': (question) => {
    const x = 1e7;
    return matchChoices(question, x - Math.sqrt(x ** 2 + x));
  },

  'gate-2025-ce1-q47': () =>
    solveOde((_, [y, slope]) => [slope, -0.8 * slope - 0.16 * y], 0, [3, 4.5], 1)[0],

  'gate-2025-ce1-q48': () => findMaximum((x) => 2 * x ** 2 - x ** 3, -1, 1.5).value,

  'gate-2025-ce1-q49': () => {
    const step = 0.5;
    let y = 1;
    for (let x = 0; x < 1; x += step) {
      y += step * (y + 2 * x - x ** 2);
    }
    return y;
  },

  'gate-2025-ce1-q63': () => {
    const getDensity = (speed) =>
      0.3 * jStat.uniform.pdf(speed, 30, 60) + 0.7 * jStat.uniform.pdf(speed, 40, 80);
    return 100 * integrateFunction(getDensity, 50, 100);
  },
};
