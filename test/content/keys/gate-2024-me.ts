import { complex, dot, im, re } from 'mathjs';
import { EVD } from 'ml-matrix';

import {
  isClose,
  judgeChoices,
  judgeChoiceTexts,
  matchChoices,
  readChoiceValues,
} from '../../support/choices';
import { computeGradient, computeJacobian } from '../../support/differentialCalculus';
import { listTuples } from '../../support/enumeration';
import {
  listCorners,
  NON_NEGATIVE_XY,
  solveTransportationWithHighs,
} from '../../support/linearProgram';
import { computeRank } from '../../support/matrices';
import { findRoot, integrateFunction, solveOde } from '../../support/numerics';

export const checks = {
  'gate-2024-me-q11': (question) => {
    // The scheme is linear, so every step changes the sign of y if the first step does.
    function solveFirstStep(timeStep) {
      return findRoot((nextY) => (nextY - 1) / timeStep + (nextY + 1) / 2, -2, 2);
    }
    return matchChoices(question, findRoot(solveFirstStep, 0.1, 10));
  },

  'gate-2024-me-q12': (question) => {
    const radius = 1.7;
    function computeBandFlux(polarAngle) {
      const z = radius * Math.cos(polarAngle);
      const normalZ = z / radius;
      const areaPerRadian = 2 * Math.PI * radius ** 2 * Math.sin(polarAngle);
      return z * normalZ * areaPerRadian;
    }
    return matchChoices(question, integrateFunction(computeBandFlux, 0, Math.PI), {
      scope: { R: radius },
    });
  },

  'gate-2024-me-q13': (question) => {
    const points = listTuples([-0.8, 0.3, 1.1], 2);
    return judgeChoiceTexts(question, (text) => {
      function evaluateParts(x, y) {
        const [value] = readChoiceValues(text, { x, y, z: complex(x, y) });
        return [re(value), im(value)];
      }
      return points.every(([x, y]) => {
        const [[ux, uy], [vx, vy]] = computeJacobian(evaluateParts, [x, y]);
        const isAnalytic = isClose(ux, vy, 1e-4) && isClose(uy, -vx, 1e-4);
        const hasGivenRealPart = isClose(evaluateParts(x, y)[0], Math.cosh(x) * Math.cos(y));
        const isRealOnAxis = isClose(evaluateParts(x, 0)[1], 0);
        return isAnalytic && hasGivenRealPart && isRealOnAxis;
      });
    });
  },

  'gate-2024-me-q14': (question) =>
    judgeChoices(question, ([a, b]) => {
      const augmentedRows = [
        [1, 2, 1, 5],
        [2, a, 4, 12],
        [2, 4, 6, b],
      ];
      const coefficientRank = computeRank(augmentedRows.map((row) => row.slice(0, 3)));
      const augmentedRank = computeRank(augmentedRows);
      return coefficientRank < 3 && augmentedRank === coefficientRank;
    }),

  'gate-2024-me-q15': () => {
    const functionsWithMinimumAtOrigin = [
      (x, y) => x ** 2 + x * y + y ** 2,
      (x, y) => x ** 4 + y ** 4,
      (x, y) => Math.cosh(x) - Math.cos(y),
    ];
    const expansions = functionsWithMinimumAtOrigin.flatMap((f) =>
      listTuples([-0.1, 0.05, 0.2], 2).map((p) => {
        const linearTerm = dot(computeGradient(f, [0, 0]), p);
        return { linearTerm, remainder: f(...p) - f(0, 0) - linearTerm };
      }),
    );
    return {
      A: expansions.every(({ linearTerm, remainder }) => linearTerm > 0 && isClose(remainder, 0)),
      B: expansions.every(({ linearTerm, remainder }) => isClose(linearTerm, 0) && remainder > 0),
      C: expansions.every(
        ({ linearTerm, remainder }) => isClose(linearTerm, 0) && isClose(remainder, 0),
      ),
      D: expansions.every(({ linearTerm, remainder }) => isClose(linearTerm, 0) && remainder < 0),
    };
  },

  'gate-2024-me-q36': (question) => {
    function findSmallestEigenvalue(a) {
      const matrix = [
        [1, a],
        [8, 3],
      ];
      return Math.min(...new EVD(matrix).realEigenvalues);
    }
    return matchChoices(question, findRoot(findSmallestEigenvalue, 0, 10));
  },

  'gate-2024-me-q39': (question) => {
    const objective = [-1, -2];
    const constraints = [
      [[-2, 1], '<=', 2],
      [[-1, 2], '<=', 7],
      [[1, 0], '<=', 3],
    ];
    function appendSlacks(point) {
      const slacks = constraints.map(([coefficients, , limit]) => limit - dot(coefficients, point));
      return [...point, ...slacks];
    }
    // The current corner is the origin, so the adjacent corners lie on the axes.
    const [bestCorner] = listCorners([...constraints, ...NON_NEGATIVE_XY])
      .filter((corner) => corner.includes(0))
      .sort((first, second) => dot(objective, first) - dot(objective, second));
    const cornerVariables = appendSlacks(bestCorner);
    return judgeChoiceTexts(question, (text) => {
      const subscripts = [...text.matchAll(/x_(\d)/g)].map((match) => Number(match[1]));
      const usesOnlyNonBasicVariables = subscripts.every(
        (subscript) => cornerVariables[subscript - 1] === 0,
      );
      const equalsObjective = listTuples([0, 1], 2).every((point) => {
        const variables = appendSlacks(point);
        const formula = text.replace(/x_(\d)/g, (_, subscript) => `(${variables[subscript - 1]})`);
        return isClose(readChoiceValues(formula)[0], dot(objective, point));
      });
      return usesOnlyNonBasicVariables && equalsObjective;
    });
  },

  'gate-2024-me-q42': () => {
    const integral = integrateFunction(
      (x) => integrateFunction((y) => 1 / (x + y) ** 2, 1, 2, 20),
      3,
      4,
      20,
    );
    return 24 * Math.exp(integral);
  },

  'gate-2024-me-q43': () => solveOde((t, [x]) => [(x - t) / t], 1, [0], 2)[0],

  'gate-2024-me-q44': () => integrateFunction((x) => Math.log(x + 1), 0, 1),

  'gate-2024-me-q65': async () => {
    const costs = [
      [11, 16, 19, 13],
      [5, 10, 7, 8],
      [12, 14, 17, 11],
      [8, 15, 11, 9],
    ];
    const quantities = [300, 300, 300, 300];
    const { value } = await solveTransportationWithHighs(costs, quantities, quantities);
    return value;
  },
};
