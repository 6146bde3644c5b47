import { jStat } from 'jstat';
import { dot, eigs, transpose } from 'mathjs';

import {
  isClose,
  judgeChoices,
  judgeChoiceTexts,
  matchChoices,
  readChoiceValues,
} from '../../support/choices';
import { isStrictLocalMaximum, isStrictLocalMinimum } from '../../support/differentialCalculus';
import { listSubsets, listTuples } from '../../support/enumeration';
import { differentiateFunction, integrateFunction } from '../../support/numerics';

export const checks = {
  'gate-2025-ce2-q11': (question) => {
    const matrix = [
      [2, 3, 4],
      [1, 4, 5],
      [4, 3, 2],
    ];
    return matchChoices(question, transpose(matrix));
  },

  'gate-2025-ce2-q12': (question) => {
    return judgeChoiceTexts(question, (text) => {
      const evaluateChoice = (x) => readChoiceValues(text, { x, C: 3 })[0];
      return [0.5, 2, 7].every((x) =>
        isClose(differentiateFunction(evaluateChoice, x), Math.log(x)),
      );
    });
  },

  'gate-2025-ce2-q21': () => {
    const [ux, uy, vx, vy] = [2, 3, 7, 13];
    const evaluateField = (x, y) => [ux * x + uy * y, vx * x + vy * y];
    // For a linear field, curl and divergence equal circulation and flux per unit of enclosed area.
    function integrateComponentPerArea(getDirection) {
      function getComponent(angle) {
        const point = [Math.cos(angle), Math.sin(angle)];
        return dot(evaluateField(...point), getDirection(...point));
      }
      return integrateFunction(getComponent, 0, 2 * Math.PI) / Math.PI;
    }
    const curl = integrateComponentPerArea((x, y) => [-y, x]);
    const divergence = integrateComponentPerArea((x, y) => [x, y]);
    return {
      A: isClose(curl, vx - uy),
      B: isClose(curl, ux - vy),
      C: isClose(divergence, ux + vy),
      D: isClose(divergence, uy + vx),
    };
  },

  'gate-2025-ce2-q22': () => {
    const sampleSpace = [1, 2, 3, 4];
    const events = listSubsets(sampleSpace).filter((event) => event.length > 0);
    const pairs = listTuples(events, 2).map(([eventA, eventB]) => ({
      isBSubsetOfA: eventB.every((outcome) => eventA.includes(outcome)),
      pA: eventA.length / sampleSpace.length,
      pB: eventB.length / sampleSpace.length,
      pIntersection:
        eventA.filter((outcome) => eventB.includes(outcome)).length / sampleSpace.length,
      pUnion: new Set([...eventA, ...eventB]).size / sampleSpace.length,
    }));
    const disjointPairs = pairs.filter(({ pIntersection }) => pIntersection === 0);
    const nestedPairs = pairs.filter(({ isBSubsetOfA }) => isBSubsetOfA);
    const independentPairs = pairs.filter(({ pA, pB, pIntersection }) => pIntersection === pA * pB);
    return {
      A: disjointPairs.every(({ pA, pB, pIntersection }) => pIntersection === pA * pB),
      B: nestedPairs.every(({ pB, pIntersection }) => pIntersection / pB === 1),
      C: disjointPairs.every(({ pA, pB, pUnion }) => pUnion === pA + pB),
      D: independentPairs.every(({ pIntersection }) => pIntersection === 0),
    };
  },

  'gate-2025-ce2-q36': (question) => {
    return judgeChoiceTexts(question, (text) => {
      return listTuples([0.3, 1.2], 2).every(([sampleX, C]) => {
        function evaluateY(x) {
          const [rightSide] = readChoiceValues(text, { x, C });
          return text.startsWith('$\\ln y=') ? Math.exp(rightSide) : rightSide;
        }
        return isClose(
          differentiateFunction(evaluateY, sampleX),
          Math.exp(sampleX - evaluateY(sampleX)),
        );
      });
    });
  },

  'gate-2025-ce2-q44': () => {
    const f = (x) => x ** 3 - 7.5 * x ** 2 + 18 * x + 20;
    return {
      A: isStrictLocalMinimum(f, 3),
      B: isStrictLocalMaximum(f, 3),
      C: isStrictLocalMinimum(f, 2),
      D: isStrictLocalMaximum(f, 2),
    };
  },

  'gate-2025-ce2-q45': (question) => {
    const { values: eigenvalues } = eigs([
      [6, 8],
      [4, 2],
    ]);
    return judgeChoices(question, ([value]) =>
      eigenvalues.some((eigenvalue) => isClose(value, eigenvalue)),
    );
  },

  'gate-2025-ce2-q51': () => {
    const equallyLikelyValues = [1, 1, 1, 2, 4, 4, 4, 8, 8, 8];
    return jStat.stdev(equallyLikelyValues);
  },
};
