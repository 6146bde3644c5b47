import { deepEqual, det, diag, mean, pow, trace, transpose } from 'mathjs';

import { isClose, matchChoices } from '../../support/choices';
import { listIntegers, listPermutations, listTuples } from '../../support/enumeration';
import { listMatrices } from '../../support/matrices';
import { integrateFunction } from '../../support/numerics';
import {
  assignWeights,
  buildAdjacencyMatrix,
  findChromaticNumber,
  getDegree,
  isClique,
  isConnected,
  isCycleGraph,
  listCycles,
  listMinimumSpanningTrees,
  listSimpleGraphs,
  listSpanningTrees,
  readFigureGraph,
  sumWeights,
} from '../../support/smallGraphs';
import { matchThetaChoices } from '../../support/thetaChoices';
import { computeProbability } from '../../support/uniformSampleSpace';

export const checks = {
  'gate-2024-cs2-q12': () => {
    const evaluateImplication = (premise, conclusion) => !premise || conclusion;
    // The rule forbids only the case in which both p and q hold.
    const matchesRule = (formula) =>
      listTuples([false, true], 2).every(([p, q]) => formula(p, q) === !(p && q));
    return {
      A: matchesRule((p, q) => evaluateImplication(q, !p)),
      B: matchesRule((p, q) => evaluateImplication(q, p)),
      C: matchesRule((p, q) => evaluateImplication(p, q)),
      D: matchesRule((p, q) => evaluateImplication(!p, q)),
    };
  },

  'gate-2024-cs2-q15': (question) => {
    const terms = [1, 2];
    while (terms.length <= 30) {
      terms.push(5 * terms.at(-1) - 6 * terms.at(-2));
    }
    return matchThetaChoices(question, (n) => terms[n], [15, 30]);
  },

  'gate-2024-cs2-q16': (question) => {
    // For any positive g, this f satisfies f(x) + f(2 - x) = 1.
    const g = (x) => Math.exp(x) + x ** 2;
    const f = (x) => g(x) / (g(x) + g(2 - x));
    return matchChoices(question, integrateFunction(f, 0, 2));
  },

  'gate-2024-cs2-q17': () => {
    const graphs = [2, 3, 4].flatMap(listSimpleGraphs).filter((graph) => {
      const identity = diag(graph.vertices.map(() => 1));
      return deepEqual(pow(buildAdjacencyMatrix(graph), 2), identity);
    });
    return {
      A: graphs.every(isCycleGraph),
      B: graphs.every((graph) => graph.vertices.every((vertex) => getDegree(graph, vertex) === 1)),
      C: graphs.every((graph) => isClique(graph, graph.vertices)),
      D: graphs.length === 0,
    };
  },

  'gate-2024-cs2-q18': (question) => {
    const rolls = listTuples(listIntegers(1, 6), 6);
    const probability = computeProbability(rolls, (faces) => new Set(faces).size === 6);
    return matchChoices(question, probability);
  },

  'gate-2024-cs2-q34': () => {
    const pairs = [
      [1, 2],
      [3, 2],
      [3, 4],
    ];
    return listPermutations([1, 2, 3, 4]).filter((order) =>
      pairs.every(([lower, upper]) => order.indexOf(lower) < order.indexOf(upper)),
    ).length;
  },

  'gate-2024-cs2-q44': () => {
    // Each joint distribution has two equally likely points (x, y).
    const distributions = listMatrices([0, 0.5, 1], 2);
    const means = distributions.map((points) => ({
      x: mean(points.map(([x]) => x)),
      y: mean(points.map(([, y]) => y)),
      z: mean(points.map(([x, y]) => x * y)),
    }));
    return {
      A: means.every(({ x, y, z }) => z === x * y),
      B: means.every(({ x, y, z }) => z <= x * y),
      C: means.every(({ x, y, z }) => z >= x * y),
      D: means.every(({ x, z }) => z <= x),
    };
  },

  'gate-2024-cs2-q47': () => {
    const matrices = listMatrices([-1, 0, 1, 2], 2);
    const isPreserved = (property) =>
      matrices.filter(property).every((matrix) => property(matrix.toReversed()));
    return {
      A: matrices.every((matrix) => isClose(det(matrix.toReversed()), -det(matrix))),
      B: isPreserved((matrix) => !isClose(det(matrix), 0)),
      C: isPreserved((matrix) => deepEqual(matrix, transpose(matrix))),
      D: isPreserved((matrix) => trace(matrix) === 0),
    };
  },

  'gate-2024-cs2-q51': () => {
    const graphs = listSimpleGraphs(4)
      .filter(isConnected)
      .flatMap((graph) =>
        listTuples([1, 2], graph.edges.length).map((weights) => assignWeights(graph, weights)),
      )
      .filter((graph) => listSpanningTrees(graph).every((tree) => sumWeights(tree) % 2 === 0));
    const cycles = graphs.flatMap(listCycles);
    const areAllEven = (edges) => edges.every(({ weight }) => weight % 2 === 0);
    const haveSameParity = (edges) => new Set(edges.map(({ weight }) => weight % 2)).size === 1;
    return {
      A: graphs.every(({ edges }) => areAllEven(edges)),
      B: graphs.every(({ edges }) => haveSameParity(edges)),
      C: cycles.every(areAllEven),
      D: cycles.every(haveSameParity),
    };
  },

  'gate-2024-cs2-q59': ({ figure }) => listMinimumSpanningTrees(readFigureGraph(figure)).length,

  'gate-2024-cs2-q60': ({ figure }) => findChromaticNumber(readFigureGraph(figure)),

  'gate-2024-cs2-q63': () => {
    const moduli = [2, 3, 4];
    const elements = listTuples([0, 1, 2, 3], 3).filter((tuple) =>
      tuple.every((value, index) => value < moduli[index]),
    );
    return elements.filter((element) =>
      element.every((value, index) => (value + value) % moduli[index] === 0),
    ).length;
  },
};
