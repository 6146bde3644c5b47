import { jStat } from 'jstat';
import { det, multiply } from 'mathjs';

import { isClose, matchChoices } from '../../support/choices';
import { isContinuousAt } from '../../support/differentialCalculus';
import { listCombinations, listIntegers, listTuples, sumBy } from '../../support/enumeration';
import { computeRank, listMatrices } from '../../support/matrices';
import { integrateFunction } from '../../support/numerics';
import { createCompleteGraph, listSpanningTrees } from '../../support/smallGraphs';
import { hasSameGrowth } from '../../support/thetaChoices';
import { computeProbability } from '../../support/uniformSampleSpace';

export const checks = {
  'gate-2026-cs2-q11': () => {
    const people = [0, 1, 2];
    const relations = listMatrices([false, true], 3).filter((knows) =>
      people.every((x) => !knows[x][x]),
    );
    function hasUniversalSink(knows) {
      return people.some((person) => {
        const inDegree = knows.filter((row) => row[person]).length;
        return inDegree === people.length - 1 && !knows[person].includes(true);
      });
    }
    const holdsForAll = (predicate) => people.every(predicate);
    const holdsForSome = (predicate) => people.some(predicate);
    function matchesClaim(quantifyY, quantifyX) {
      return relations.every((knows) => {
        const isTrue = quantifyY((y) => quantifyX((x) => x === y || (knows[x][y] && !knows[y][x])));
        return isTrue === hasUniversalSink(knows);
      });
    }
    return {
      A: matchesClaim(holdsForSome, holdsForAll),
      B: matchesClaim(holdsForAll, holdsForSome),
      C: matchesClaim(holdsForSome, holdsForSome),
      D: matchesClaim(holdsForAll, holdsForAll),
    };
  },

  'gate-2026-cs2-q14': () => {
    const f = (x) => Math.exp(-(x ** 2) / 18) / (3 * Math.sqrt(2 * Math.PI));
    const mean = integrateFunction((x) => x * f(x), -40, 40);
    const variance = integrateFunction((x) => (x - mean) ** 2 * f(x), -40, 40);
    const uniformHalfWidth = Math.sqrt(3 * variance);
    // Each family is represented by its member with the same variance as f.
    const matchesDensity = (density) => [0, 1, 2, 5].every((x) => isClose(density(x), f(x)));
    return {
      A: matchesDensity((x) => jStat.exponential.pdf(x, 1 / Math.sqrt(variance))),
      B: matchesDensity((x) => jStat.normal.pdf(x, mean, Math.sqrt(variance))),
      C: matchesDensity((x) => jStat.poisson.pdf(x, variance)),
      D: matchesDensity((x) =>
        jStat.uniform.pdf(x, mean - uniformHalfWidth, mean + uniformHalfWidth),
      ),
    };
  },

  'gate-2026-cs2-q25': () => {
    function isLinear(recurrence) {
      const computeTerm = (n) => (n === 1 ? 1 : recurrence(computeTerm, n));
      return hasSameGrowth(computeTerm, (n) => n, [32, 512]);
    }
    return {
      A: isLinear((T, n) => T(n - 1) + 1),
      B: isLinear((T, n) => 2 * T(n / 2) + 1),
      C: isLinear((T, n) => 2 * T(n / 2) + n),
      D: isLinear((T, n) => T(n - 1) + n),
    };
  },

  'gate-2026-cs2-q26': () => {
    const elements = listIntegers(1, 10);
    const areRelated = (x, y) => Number.isInteger(Math.sqrt(x * y));
    const pairs = listTuples(elements, 2).filter(([x, y]) => areRelated(x, y));
    return {
      A: elements.every((x) => areRelated(x, x)),
      B: pairs.every(([x, y]) => areRelated(y, x)),
      C: pairs.every(([x, y]) => elements.every((z) => !areRelated(y, z) || areRelated(x, z))),
      D: pairs.every(([x, y]) => x === y || !areRelated(y, x)),
    };
  },

  'gate-2026-cs2-q27': () => {
    const values = [-1000, -3, 0, 0.5, 7, 1000].map((a) =>
      integrateFunction((x) => 3 * x ** 2 - a * x + 1, -1, 1),
    );
    const isConstant = values.every((value) => isClose(value, values[0]));
    return {
      A: isConstant,
      B: !isConstant,
      C: values.some((value) => value > 0),
      D: values.some((value) => value < 0),
    };
  },

  'gate-2026-cs2-q31': () => {
    const pairs = listTuples(listIntegers(-12, 12), 2).filter(([a, b]) => {
      const augmentedRows = [
        [a, 1, b],
        [16, a, 24],
      ];
      return computeRank(augmentedRows) === 1;
    });
    const products = [...new Set(pairs.map(([a, b]) => a * b))];
    expect(products).toHaveLength(1);
    return products[0];
  },

  'gate-2026-cs2-q36': (question) => {
    const n = 5;
    const treePairs = listCombinations(listSpanningTrees(createCompleteGraph(n)), 2);
    const coefficients = treePairs.map(([first, second]) => {
      const sharedEdges = first.filter((edge) => second.includes(edge));
      return sharedEdges.length / new Set([...first, ...second]).size;
    });
    return matchChoices(question, Math.min(...coefficients), { scope: { n } });
  },

  'gate-2026-cs2-q62': () => {
    const matrix = [
      [2, 1, 4, 0],
      [1, 2, 5, 7],
      [0, 0, 3, 2],
      [0, 0, 1, 1],
    ];
    expect(det(matrix)).toBeCloseTo(3);
    return det(multiply(2, matrix));
  },

  'gate-2026-cs2-q63': () => {
    const countHeads = (tosses, tossNumbers) => sumBy(tossNumbers, (number) => tosses[number - 1]);
    const outcomes = listTuples([0, 1], 6).filter(
      (tosses) => countHeads(tosses, [1, 2, 3, 5]) === 2,
    );
    return computeProbability(outcomes, (tosses) => countHeads(tosses, [2, 4, 6]) >= 2);
  },

  'gate-2026-cs2-q64': () => {
    const f = (r) => ([2, 3, 6, 7].includes(Math.floor(100 * r) % 10) ? 1 : 0);
    return listIntegers(1, 999).filter((thousandths) => !isContinuousAt(f, thousandths / 1000))
      .length;
  },
};
