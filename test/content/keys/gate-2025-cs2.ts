import {
  add,
  complex,
  deepEqual,
  det,
  diag,
  lsolve,
  multiply,
  pow,
  subtract,
  transpose,
  usolve,
} from 'mathjs';

import { isClose, matchChoices } from '../../support/choices';
import { listIntegers, listTuples } from '../../support/enumeration';
import { findRoot, integrateFunction } from '../../support/numerics';
import {
  assignWeights,
  createCompleteGraph,
  listCycles,
  listMinimumSpanningTrees,
  selectMinimumWeightSets,
} from '../../support/smallGraphs';
import { computeProbability } from '../../support/uniformSampleSpace';

/** Lists the shortest paths between the two ends of the first edge of `graph`. */
function listShortestPaths(graph) {
  const [directEdge] = graph.edges;
  const indirectPaths = listCycles(graph)
    .filter((cycle) => cycle.includes(directEdge))
    .map((cycle) => cycle.filter((edge) => edge !== directEdge));
  return selectMinimumWeightSets([[directEdge], ...indirectPaths]);
}

export const checks = {
  'gate-2025-cs2-q11': (question) => {
    const matrix = [
      [1, 2],
      [2, -1],
    ];
    return matchChoices(question, pow(matrix, 8));
  },

  'gate-2025-cs2-q12': (question) => {
    const upperLimit = findRoot(
      (x) => integrateFunction((t) => t * Math.log(t), 1, x) - 1 / 4,
      1,
      10,
    );
    return matchChoices(question, upperLimit);
  },

  'gate-2025-cs2-q14': (question) => {
    // The square of a 3-cycle's permutation matrix is its inverse.
    const matrix = [
      [0, 1, 0],
      [0, 0, 1],
      [1, 0, 0],
    ];
    return matchChoices(question, det(subtract(pow(matrix, 8), pow(matrix, 2))));
  },

  'gate-2025-cs2-q15': () => {
    // The domain is truncated to 0..6, and 3 represents the interior base case 1000.
    const domain = listIntegers(0, 6);
    function isValidInduction(base, step) {
      const stepSources = domain.filter((x) => domain.includes(x + step));
      return listTuples([false, true], domain.length)
        .filter((p) => p[base] && stepSources.every((x) => !p[x] || p[x + step]))
        .every((p) => p.every(Boolean));
    }
    return {
      A: isValidInduction(0, 1),
      B: isValidInduction(0, -1),
      C: isValidInduction(3, -1),
      D: isValidInduction(3, 1),
    };
  },

  'gate-2025-cs2-q37': () => {
    function serializeOptima(listOptima, weights) {
      const graph = assignWeights(createCompleteGraph(4), weights);
      return JSON.stringify(listOptima(graph), ['from', 'to']);
    }
    function isPreserved(listOptima) {
      return listTuples([1, 3], 6).every((weights) => {
        const raisedWeights = weights.map((weight) => weight + 2);
        return serializeOptima(listOptima, weights) === serializeOptima(listOptima, raisedWeights);
      });
    }
    const preservesTrees = isPreserved(listMinimumSpanningTrees);
    const preservesPaths = isPreserved(listShortestPaths);
    return {
      A: preservesTrees && preservesPaths,
      B: !preservesTrees && preservesPaths,
      C: preservesTrees && !preservesPaths,
      D: !preservesTrees && !preservesPaths,
    };
  },

  'gate-2025-cs2-q42': () => {
    const functions = listTuples([0, 1], 3);
    const pairs = listTuples(functions, 2);
    const isBelow = (f, g) => f.every((value, x) => value <= g[x]);
    const isAbove = (f, g) => isBelow(g, f);
    function hasSupremum(pair, relation) {
      const bounds = functions.filter((bound) => pair.every((f) => relation(f, bound)));
      return bounds.some((candidate) => bounds.every((bound) => relation(candidate, bound)));
    }
    const relatedPairs = pairs.filter(([f, g]) => isBelow(f, g));
    const isReflexive = functions.every((f) => isBelow(f, f));
    const isSymmetric = relatedPairs.every(([f, g]) => isBelow(g, f));
    const isAntisymmetric = relatedPairs.every(([f, g]) => f === g || !isBelow(g, f));
    const isTransitive = relatedPairs.every(([f, g]) =>
      functions.every((h) => !isBelow(g, h) || isBelow(f, h)),
    );
    const isPartialOrder = isReflexive && isAntisymmetric && isTransitive;
    return {
      A: isSymmetric,
      B: isPartialOrder,
      C:
        isPartialOrder &&
        pairs.every((pair) => hasSupremum(pair, isBelow) && hasSupremum(pair, isAbove)),
      D: isReflexive && isSymmetric && isTransitive,
    };
  },

  'gate-2025-cs2-q44': () => {
    const factorizations = listTuples([0, 1], 9).map(
      ([l21, l31, l32, u11, u12, u13, u22, u23, u33]) => {
        const lower = [
          [1, 0, 0],
          [l21, 1, 0],
          [l31, l32, 1],
        ];
        const upper = [
          [u11, u12, u13],
          [0, u22, u23],
          [0, 0, u33],
        ];
        return { lower, upper, product: multiply(lower, upper) };
      },
    );
    const rightSide = [[2], [-3], [5]];
    const isInvertible = (matrix) => !isClose(det(matrix), 0);
    const isSymmetric = (matrix) => deepEqual(matrix, transpose(matrix));
    const invertibleCases = factorizations.filter(({ product }) => isInvertible(product));
    const singularCases = factorizations.filter(({ product }) => !isInvertible(product));
    const symmetricCases = factorizations.filter(({ product }) => isSymmetric(product));
    return {
      A: invertibleCases.every(({ lower, upper, product }) =>
        deepEqual(multiply(product, usolve(upper, lsolve(lower, rightSide))), rightSide),
      ),
      B: invertibleCases.every(({ lower, upper }) => isInvertible(lower) && isInvertible(upper)),
      C: singularCases.every(({ upper }) => diag(upper).includes(0)),
      D: symmetricCases.every(({ lower, upper }) => isSymmetric(lower) && isSymmetric(upper)),
    };
  },

  'gate-2025-cs2-q64': () => {
    // Squaring permutes the roots, so each is 0 or a root of unity.
    const rootsOfUnity = listIntegers(0, 59).map((index) =>
      complex({ r: 1, phi: (2 * Math.PI * index) / 60 }),
    );
    const roots = [complex(0), ...rootsOfUnity];
    const unorderedPairs = roots.flatMap((alpha, index) =>
      roots.slice(index).map((beta) => [alpha, beta]),
    );
    const invariantPairs = unorderedPairs.filter((pair) => {
      const squares = pair.map((root) => multiply(root, root));
      return (
        isClose(add(...pair), add(...squares)) && isClose(multiply(...pair), multiply(...squares))
      );
    });
    return computeProbability(invariantPairs, ([alpha, beta]) => alpha === beta);
  },

  'gate-2025-cs2-q65': () => {
    function measureContainingPiece(cut) {
      const pieces = [
        [0, cut],
        [cut, 1],
      ];
      const [start, end] = pieces.find(([left, right]) => left <= 0.4 && right >= 0.4);
      return end - start;
    }
    return integrateFunction(measureContainingPiece, 0, 1);
  },
};
