import { det, diag, mean, pow, subtract, sum } from 'mathjs';

import { isClose, matchChoices } from '../../support/choices';
import {
  isContinuousAt,
  isDifferentiableAt,
  isStrictLocalMaximum,
  isStrictLocalMinimum,
} from '../../support/differentialCalculus';
import {
  listCombinations,
  listEvenlySpaced,
  listPermutations,
  listSubsets,
  listTuples,
  sumBy,
} from '../../support/enumeration';
import { computeRank, listMatrices } from '../../support/matrices';
import { differentiateFunction } from '../../support/numerics';
import {
  createCompleteGraph,
  getDegree,
  isClique,
  isVertexCover,
  isWalk,
  listCycles,
  listDistinctWeightings,
  listIncidentEdges,
  listMinimumSpanningTrees,
  listSimpleGraphs,
  readFigureGraph,
  sortByWeight,
} from '../../support/smallGraphs';
import { matchThetaChoices } from '../../support/thetaChoices';
import { computeProbability } from '../../support/uniformSampleSpace';

function listMinimumVertexCovers({ vertices, edges }) {
  const covers = listSubsets(vertices).filter((subset) => isVertexCover({ edges }, subset));
  const minimumSize = Math.min(...covers.map((cover) => cover.length));
  return covers.filter((cover) => cover.length === minimumSize);
}

/** Lists each simple path with `edgeCount` edges as an array of vertices. */
function listPaths(graph, edgeCount) {
  return listCombinations(graph.vertices, edgeCount + 1)
    .flatMap(listPermutations)
    .filter((path) => isWalk(graph, path));
}

export const checks = {
  'gate-2026-cs1-q11': (question) => {
    const listNextUrns = (urn) => urn.map((ball) => [...urn, ball]);
    const urns = listNextUrns(['red', 'blue']).flatMap(listNextUrns);
    const isBalanced = (urn) => urn.filter((ball) => ball === 'red').length === urn.length / 2;
    return matchChoices(question, computeProbability(urns, isBalanced));
  },

  'gate-2026-cs1-q12': (question) => {
    const hasEvenParity = (bits) => sumBy(bits, Number) % 2 === 0;
    const evenRows = listTuples([0, 1], 4).filter(hasEvenParity);
    const matrices = listTuples(evenRows, 4).filter((rows) =>
      [0, 1, 2, 3].every((column) => hasEvenParity(rows.map((row) => row[column]))),
    );
    return matchChoices(question, matrices.length);
  },

  'gate-2026-cs1-q13': (question) => {
    const n = 3;
    // The algebraic multiplicity of the eigenvalue 1 is the nullity of (A - I)^n.
    const multiplicities = listMatrices([0, 1], n).map(
      (matrix) => n - computeRank(pow(subtract(matrix, diag([1, 1, 1])), n)),
    );
    return matchChoices(question, Math.max(...multiplicities), { scope: { n } });
  },

  'gate-2026-cs1-q17': (question) => {
    const computeT2 = (n) => (n <= 1 ? 1 : 5 * computeT2(n / 4) + Math.log2(n));
    const computeT1 = (n) => (n <= 1 ? 1 : 4 * computeT1(n / 2) + computeT2(n));
    return matchThetaChoices(question, computeT1, [4 ** 8, 4 ** 16]);
  },

  'gate-2026-cs1-q20': () => {
    const isInNullSpace = (matrix, vector) =>
      matrix.every((row) => sumBy(row, (entry, index) => entry * vector[index]) === 0);
    const matrices = listMatrices([0, 1], 3).filter((matrix) => isInNullSpace(matrix, [0, 1, 0]));
    const nonZeroVectors = listTuples([-1, 0, 1], 3).filter((vector) => vector.some(Boolean));
    return {
      A: matrices.every((matrix) => isClose(det(matrix), 1)),
      B: matrices.every((matrix) => isClose(det(matrix), 0)),
      C: matrices.every((matrix) => computeRank(matrix) === 1),
      D: matrices.every(
        (matrix) => nonZeroVectors.filter((vector) => isInNullSpace(matrix, vector)).length >= 2,
      ),
    };
  },

  'gate-2026-cs1-q32': () => {
    const constants = listTuples(listEvenlySpaced(-5, 5, 21), 2).find(([c1, c2]) =>
      isContinuousAt((x) => (x > 0 ? c1 * Math.exp(x) - c2 * Math.log(1 / x) : 3), 0),
    );
    return sum(constants);
  },

  'gate-2026-cs1-q46': () => {
    const f = (x) => (Math.abs(x) / 2 - x) * (x - Math.abs(x) / 2);
    const computeSlope = (x) => differentiateFunction(f, x, 1e-8);
    const points = listEvenlySpaced(-3, 3, 25);
    return {
      A: points.some((x) => isStrictLocalMaximum(f, x)),
      B: points.some((x) => isStrictLocalMinimum(f, x)),
      C: points.every((x) => isDifferentiableAt(f, x) && isContinuousAt(computeSlope, x)),
      D: !isDifferentiableAt(computeSlope, 0),
    };
  },

  'gate-2026-cs1-q47': () => {
    function guaranteesMembership(selectVertices) {
      return listSimpleGraphs(4).every((graph) =>
        listMinimumVertexCovers(graph).every((cover) =>
          selectVertices(graph, cover.length).every((vertex) => cover.includes(vertex)),
        ),
      );
    }
    return {
      A: guaranteesMembership((graph, k) =>
        graph.vertices.filter((vertex) => getDegree(graph, vertex) >= k + 1),
      ),
      B: guaranteesMembership((graph, k) => listPaths(graph, k + 1).flat()),
      C: guaranteesMembership((graph, k) => {
        const cycles = listCycles(graph).filter((cycle) => cycle.length === k + 1);
        return cycles.flat().flatMap(({ from, to }) => [from, to]);
      }),
      D: guaranteesMembership((graph, k) =>
        listCombinations(graph.vertices, k)
          .filter((subset) => isClique(graph, subset))
          .flat(),
      ),
    };
  },

  'gate-2026-cs1-q49': () => {
    const cases = listDistinctWeightings(createCompleteGraph(4)).map((graph) => ({
      trees: listMinimumSpanningTrees(graph),
      cycles: listCycles(graph).map(sortByWeight),
      stars: graph.vertices.map((vertex) => sortByWeight(listIncidentEdges(graph, vertex))),
    }));
    const isInEveryTree = (edge, trees) => trees.every((tree) => tree.includes(edge));
    const isInNoTree = (edge, trees) => trees.every((tree) => !tree.includes(edge));
    return {
      A: cases.every(({ cycles, trees }) =>
        cycles.every((cycle) => isInNoTree(cycle.at(-1), trees)),
      ),
      B: cases.every(({ cycles, trees }) =>
        cycles.every((cycle) => isInEveryTree(cycle[0], trees)),
      ),
      C: cases.every(({ stars, trees }) => stars.every((star) => isInNoTree(star.at(-1), trees))),
      D: cases.every(({ stars, trees }) => stars.every((star) => isInEveryTree(star[0], trees))),
    };
  },

  'gate-2026-cs1-q57': ({ figure }) => {
    const graph = readFigureGraph(figure);
    const isMatching = (edges) =>
      graph.vertices.every((vertex) => getDegree({ edges }, vertex) <= 1);
    return listSubsets(graph.edges).filter(isMatching).length;
  },

  // Twelve equally likely outcomes: a value with probability 1/6 appears twice.
  'gate-2026-cs1-q58': () => mean([1, 1, 2, 2, 5, 5, 7, 7, 3, 4, 6, 8]),
};
