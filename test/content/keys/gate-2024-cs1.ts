import { prod } from 'mathjs';
import { EigenvalueDecomposition } from 'ml-matrix';

import { isClose, matchChoices } from '../../support/choices';
import { isDifferentiableAt } from '../../support/differentialCalculus';
import {
  listEvenlySpaced,
  listIntegers,
  listPermutations,
  listSubsets,
  listTuples,
  sumBy,
} from '../../support/enumeration';
import { computeRank, listMatrices } from '../../support/matrices';
import {
  countComponents,
  findChromaticNumber,
  getDegree,
  isClique,
  isIndependentSet,
  listSimpleGraphs,
  listSpanningTrees,
  readFigureGraph,
} from '../../support/smallGraphs';
import { matchThetaChoices } from '../../support/thetaChoices';
import { areIndependent, computeProbability } from '../../support/uniformSampleSpace';

/** Lists the solutions in {-1, 0, 1}^m of Ax = 0, for each n × m matrix A of zeros and ones. */
function listHomogeneousSystems(n, m) {
  const vectors = listTuples([-1, 0, 1], m);
  return listMatrices([0, 1], n, m).map((rows) => {
    const solutions = vectors.filter((x) =>
      rows.every((row) => sumBy(row, (entry, index) => entry * x[index]) === 0),
    );
    const nonZeroCounts = solutions.map((x) => x.filter((entry) => entry !== 0).length);
    return { n, m, nullity: computeRank(solutions), nonZeroCounts };
  });
}

export const checks = {
  'gate-2024-cs1-q11': (question) => {
    const f = (x) => Math.max(x, x ** 3);
    const corners = listEvenlySpaced(-4, 4, 33).filter((x) => !isDifferentiableAt(f, x));
    return matchChoices(question, corners);
  },

  'gate-2024-cs1-q12': (question) => {
    const { realEigenvalues } = new EigenvalueDecomposition([
      [1, 2, 3],
      [4, 5, 6],
      [7, 8, 9],
    ]);
    return matchChoices(question, prod(realEigenvalues));
  },

  'gate-2024-cs1-q14': () => {
    const orders = listPermutations(listIntegers(1, 5));
    const isInX = (order) => order.indexOf(1) < order.indexOf(2);
    const isInY = (order) => order.indexOf(3) < order.indexOf(4);
    return {
      A: !orders.some((order) => isInX(order) && isInY(order)),
      B: areIndependent(orders, isInX, isInY),
      C: orders.every((order) => isInX(order) || isInY(order)),
      D: computeProbability(orders, isInX) > computeProbability(orders, isInY),
    };
  },

  'gate-2024-cs1-q27': () => {
    // Of ten outcomes, A has three, B has five, and they share one.
    const outcomes = listIntegers(1, 10);
    const isInA = (outcome) => outcome <= 3;
    const isInB = (outcome) => outcome >= 3 && outcome <= 7;
    const hasProbability = (expected, event) =>
      isClose(computeProbability(outcomes, event), expected);
    return {
      A: areIndependent(outcomes, isInA, isInB),
      B: hasProbability(0.7, (outcome) => isInA(outcome) || isInB(outcome)),
      C: hasProbability(0.2, (outcome) => isInA(outcome) && !isInB(outcome)),
      D: hasProbability(0.4, (outcome) => !isInA(outcome) && !isInB(outcome)),
    };
  },

  'gate-2024-cs1-q32': () => {
    const nonEmptySets = listSubsets(listIntegers(1, 7)).slice(1);
    const validPairs = listTuples(nonEmptySets, 2).filter(
      ([a, b]) => a.length === b.length && a.length ** 2 === new Set([...a, ...b]).size,
    );
    return new Set(validPairs.map(([a]) => a.length)).size;
  },

  'gate-2024-cs1-q34': ({ figure }) => listSpanningTrees(readFigureGraph(figure)).length,

  'gate-2024-cs1-q42': (question) => {
    const computeTerm = (n) => (n <= 2 ? 1 : Math.sqrt(n) * computeTerm(Math.sqrt(n)) + n);
    return matchThetaChoices(question, computeTerm, [2 ** 32, 2 ** 256]);
  },

  'gate-2024-cs1-q49': () => {
    const systems = [...listHomogeneousSystems(1, 2), ...listHomogeneousSystems(2, 3)];
    return {
      A: systems.every(({ n, m, nullity }) => nullity >= m - n),
      B: systems.every(({ n, m, nullity }) => nullity <= m - n),
      C: systems.every(({ n, m, nonZeroCounts }) =>
        nonZeroCounts.some((count) => count > 0 && m - count >= m - n),
      ),
      D: systems.every(({ n, nonZeroCounts }) => nonZeroCounts.some((count) => count >= n)),
    };
  },

  'gate-2024-cs1-q51': () => {
    const n = 5;
    const subsets = listSubsets(listIntegers(0, n - 1));
    const cases = listSimpleGraphs(n).map((graph) => ({ graph, k: findChromaticNumber(graph) }));
    return {
      A: cases.every(({ graph, k }) =>
        subsets.some((subset) => subset.length === k && isClique(graph, subset)),
      ),
      B: cases.every(({ graph, k }) =>
        subsets.some((subset) => subset.length >= n / k && isIndependentSet(graph, subset)),
      ),
      C: cases.every(({ graph, k }) => graph.edges.length >= (k * (k - 1)) / 2),
      D: cases.every(({ graph, k }) =>
        graph.vertices.some((vertex) => getDegree(graph, vertex) >= k),
      ),
    };
  },

  'gate-2024-cs1-q52': () => {
    const applyDiamond = (a, b) => a + 2 * b;
    const applySquare = (a, b) => a * b;
    const triples = listTuples(listIntegers(1, 5), 3);
    const isAssociative = (operation) =>
      triples.every(([a, b, c]) => operation(operation(a, b), c) === operation(a, operation(b, c)));
    const isDistributive = (outer, inner) =>
      triples.every(
        ([a, b, c]) =>
          outer(a, inner(b, c)) === inner(outer(a, b), outer(a, c)) &&
          outer(inner(b, c), a) === inner(outer(b, a), outer(c, a)),
      );
    return {
      A: isAssociative(applyDiamond),
      B: isAssociative(applySquare),
      C: isDistributive(applyDiamond, applySquare),
      D: isDistributive(applySquare, applyDiamond),
    };
  },

  'gate-2024-cs1-q60': () => {
    // Joining each of 40 vertices to one smaller vertex gives a forest with 40 edges.
    const edges = listIntegers(41, 80).map((vertex) => ({
      from: vertex,
      to: Math.floor(vertex / 3),
    }));
    return countComponents({ vertices: listIntegers(1, 100), edges });
  },

  'gate-2024-cs1-q63': () => {
    const isRed = (ball) => ball <= 10;
    const draws = listTuples(listIntegers(1, 25), 2).filter(
      ([first, second]) => first !== second && isRed(first),
    );
    return computeProbability(draws, (balls) => balls.every(isRed));
  },
};
