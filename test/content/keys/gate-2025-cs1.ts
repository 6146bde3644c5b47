import { add, deepEqual, eigs, pow } from 'mathjs';

import { matchChoices } from '../../support/choices';
import { isDifferentiableAt } from '../../support/differentialCalculus';
import { listEvenlySpaced, listIntegers, listTuples, sumBy } from '../../support/enumeration';
import { computeRank } from '../../support/matrices';
import { integrateFunction } from '../../support/numerics';
import { areAdjacent, listMinimumSpanningTrees, readFigureGraph } from '../../support/smallGraphs';
import { matchThetaChoices } from '../../support/thetaChoices';

export const checks = {
  'gate-2025-cs1-q17': () => {
    // A function is the array of its values. Here |A| = |B| = 3 and |C| = 2.
    const countImage = (values) => new Set(values).size;
    const outerSurjections = listTuples([0, 1], 3).filter((f) => countImage(f) === 2);
    const innerFunctions = listTuples([0, 1, 2], 3).filter((g) =>
      outerSurjections.some((f) => countImage(g.map((value) => f[value])) === 2),
    );
    const isSurjective = (g) => [0, 1, 2].every((value) => g.includes(value));
    const isInjective = (g) => countImage(g) === g.length;
    return {
      A: innerFunctions.every(isSurjective),
      B: innerFunctions.every(isInjective),
      C: innerFunctions.every((g) => isSurjective(g) && isInjective(g)),
      D: innerFunctions.some((g) => !isSurjective(g) && !isInjective(g)),
    };
  },

  'gate-2025-cs1-q20': (question) => {
    const computeTerm = (n) => (n === 0 ? 1 : 2 * computeTerm(n - 1) + n * 2 ** n);
    return matchThetaChoices(question, computeTerm, [100, 400]);
  },

  'gate-2025-cs1-q23': () => {
    const solutionCounts = listEvenlySpaced(-5, 5, 41).map((k) => {
      const augmentedRows = [
        [1, k, 1],
        [k, 1, -1],
      ];
      const rank = computeRank(augmentedRows.map((row) => row.slice(0, 2)));
      if (computeRank(augmentedRows) > rank) {
        return 0;
      }
      return rank === 2 ? 1 : Infinity;
    });
    const countSystems = (solutionCount) =>
      solutionCounts.filter((count) => count === solutionCount).length;
    return {
      A: countSystems(0) === 1,
      B: countSystems(0) > 1,
      C: countSystems(1) === 1,
      D: countSystems(Infinity) === 1,
    };
  },

  'gate-2025-cs1-q30': () =>
    listTuples(['a', 'b', 'c'], 5).filter((letters) => /aa|bb|cc/.test(letters.join(''))).length,

  'gate-2025-cs1-q31': () => {
    const [, intercept] = listTuples(listEvenlySpaced(-10, 10, 41), 2).find(([a, b]) =>
      isDifferentiableAt((x) => (x < 1 ? a * x + b : x ** 3 + x ** 2 + 1), 1),
    );
    return intercept;
  },

  'gate-2025-cs1-q32': () => {
    const fairCoin = ['H', 'T'];
    const fakeCoin = ['H', 'H'];
    const coins = [fairCoin, fairCoin, fairCoin, fairCoin, fakeCoin];
    const countDoubleHeads = (coin) =>
      listTuples(coin, 2).filter((faces) => !faces.includes('T')).length;
    return countDoubleHeads(fakeCoin) / sumBy(coins, countDoubleHeads);
  },

  'gate-2025-cs1-q41': (question) => {
    const matrix = [
      [1, 1],
      [1, -1],
    ];
    const { values } = eigs(pow(matrix, 13));
    return matchChoices(question, [Math.max(...values), Math.min(...values)]);
  },

  'gate-2025-cs1-q48': () => {
    // Every formula starts with ∀x, so it suffices to vary mother(y, x) over y for one x.
    const people = [0, 1, 2];
    function meansExactlyOne(formula) {
      return listTuples([false, true], people.length).every(
        (mother) => formula(mother) === (mother.filter(Boolean).length === 1),
      );
    }
    return {
      A: meansExactlyOne((mother) =>
        people.some((y) => people.some((z) => mother[y] && !mother[z])),
      ),
      B: meansExactlyOne((mother) =>
        people.some((y) => mother[y] && people.every((z) => z === y || !mother[z])),
      ),
      C: meansExactlyOne((mother) =>
        people.every((y) => !mother[y] || people.some((z) => mother[z] && z === y)),
      ),
      D: meansExactlyOne((mother) =>
        people.some((y) => mother[y] && !people.some((z) => z !== y && mother[z])),
      ),
    };
  },

  'gate-2025-cs1-q49': () => {
    // Each sampled function is the array of its values at n = 0 and n = 1.
    const functions = listTuples([0, 1, 2], 2);
    const identity = functions.find((e) => functions.every((f) => deepEqual(add(f, e), f)));
    const isAssociative = listTuples(functions, 3).every(([f, g, h]) =>
      deepEqual(add(add(f, g), h), add(f, add(g, h))),
    );
    const isAbelian = listTuples(functions, 2).every(([f, g]) => deepEqual(add(f, g), add(g, f)));
    const isMonoid = isAssociative && identity !== undefined;
    const isGroup =
      isMonoid && functions.every((f) => functions.some((g) => deepEqual(add(f, g), identity)));
    return {
      A: isGroup && isAbelian,
      B: isMonoid && isAbelian,
      C: isGroup && !isAbelian,
      D: isMonoid && !isAbelian,
    };
  },

  'gate-2025-cs1-q56': () => {
    const errorPatterns = listTuples([0, 1], 5).filter((flips) => flips.includes(1));
    const errorProbability = sumBy(errorPatterns, (flips) =>
      flips.reduce((probability, flip) => probability * (flip === 1 ? 0.01 : 0.99), 1),
    );
    return 1 - errorProbability;
  },

  'gate-2025-cs1-q58': () =>
    integrateFunction((x) => x * x, 2, 3) / integrateFunction((x) => x * x, 1, 4),

  'gate-2025-cs1-q64': ({ figure }) =>
    listIntegers(0, 20).findLast((x) => {
      const trees = listMinimumSpanningTrees(readFigureGraph(figure, { x }));
      return trees.every((edges) => areAdjacent({ edges }, 'B', 'C'));
    }),
};
