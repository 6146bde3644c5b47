import { add, det, diag, lusolve, multiply, pow, sum, trace, transpose } from 'mathjs';

import { judgeChoices, matchChoices } from '../../support/choices';
import {
  composePermutations,
  listCombinations,
  listIntegers,
  listPermutations,
  listSubsets,
  listTuples,
  sumBy,
} from '../../support/enumeration';
import { computeRank, listMatrices } from '../../support/matrices';
import {
  areAdjacent,
  buildAdjacencyMatrix,
  createCompleteGraph,
  findChromaticNumber,
  getDegree,
  isClique,
  isConnected,
  isIndependentSet,
  listCycles,
  listDistinctWeightings,
  listMinimumSpanningTrees,
  listSimpleGraphs,
  readFigureGraph,
  sortByWeight,
} from '../../support/smallGraphs';

/** Backtracks for an ordering of `items` in which every item passes `canAppend(prefix, item)`. */
function hasOrdering(items, canAppend, prefix = []) {
  if (prefix.length === items.length) {
    return true;
  }
  return items
    .filter((item) => !prefix.includes(item) && canAppend(prefix, item))
    .some((item) => hasOrdering(items, canAppend, [...prefix, item]));
}

function listCutEdges({ edges }, vertexSubset) {
  return edges.filter(({ from, to }) => vertexSubset.includes(from) !== vertexSubset.includes(to));
}

function listCuts(graph) {
  const nonEmptyProperSubsets = listSubsets(graph.vertices).slice(1, -1);
  return nonEmptyProperSubsets.map((vertexSubset) => listCutEdges(graph, vertexSubset));
}

export const checks = {
  'gate-2022-cs-q20': () => {
    function haveEqualTraces(rowCount, columnCount) {
      const matrices = listMatrices([-1, 2], rowCount, columnCount);
      const transposes = matrices.map((matrix) => transpose(matrix));
      return matrices.every((left) =>
        transposes.every((right) => trace(multiply(left, right)) === trace(multiply(right, left))),
      );
    }
    const holdsForRectangular = haveEqualTraces(1, 3);
    const holdsForSquare = haveEqualTraces(2, 2);
    return {
      A: holdsForRectangular && !holdsForSquare,
      B: !holdsForRectangular && holdsForSquare,
      C: holdsForRectangular && holdsForSquare,
      D: !holdsForRectangular && !holdsForSquare,
    };
  },

  'gate-2022-cs-q27': () => {
    const permutations = listPermutations([0, 1, 2]).map((images) => images.join(''));
    const holdsForPairs = (elements, predicate) =>
      listTuples(elements, 2).every(([x, y]) => predicate(x, y));
    const groups = listSubsets(permutations)
      .filter((subset) => subset.length > 0)
      .filter((subset) =>
        holdsForPairs(subset, (x, y) => subset.includes(composePermutations(x, y))),
      );
    const computeSquare = (x) => composePermutations(x, x);
    const isAbelian = (group) =>
      holdsForPairs(group, (x, y) => composePermutations(x, y) === composePermutations(y, x));
    const preservesProduct = (x, y) =>
      computeSquare(composePermutations(x, y)) ===
      composePermutations(computeSquare(x), computeSquare(y));
    const listSubgroups = (group) =>
      groups.filter((subset) => subset.every((x) => group.includes(x)));
    return {
      A: groups.filter((group) => holdsForPairs(group, preservesProduct)).every(isAbelian),
      B: groups.filter((group) => group.every((x) => computeSquare(x) === '012')).every(isAbelian),
      C: groups.filter((group) => group.length === 2).every(isAbelian),
      D: !groups.filter(isAbelian).flatMap(listSubgroups).every(isAbelian),
    };
  },

  'gate-2022-cs-q30': () => {
    const graph = createCompleteGraph(10);
    return Math.max(...listCuts(graph).map((cut) => graph.edges.length - cut.length));
  },

  'gate-2022-cs-q32': () => {
    const placements = listTuples(listIntegers(0, 6), 3).filter((counts) => sum(counts) === 6);
    return new Set(placements.map((counts) => counts.toSorted().join())).size;
  },

  'gate-2022-cs-q34': () => {
    const x = 1e-12;
    return Math.sqrt(x) / (1 - Math.exp(2 * Math.sqrt(x)));
  },

  'gate-2022-cs-q36': (question) => {
    const x = 0.3;
    const seriesSum = sumBy(listIntegers(0, 60), (n) => (n % 2 === 1 ? n + 1 : 1) * x ** n);
    return matchChoices(question, seriesSum, { scope: { x } });
  },

  'gate-2022-cs-q37': (question) => {
    const { vertices, edges } = createCompleteGraph(6);
    const graph = { vertices, edges: edges.slice(2) };
    const triangles = listCombinations(vertices, 3).filter((triple) => isClique(graph, triple));
    const choices = question.choices.map(({ key, text }) => ({
      key,
      text: text.replace('\\operatorname{tr}(A^3)', 't'),
    }));
    const scope = { t: trace(pow(buildAdjacencyMatrix(graph), 3)) };
    return matchChoices({ choices }, triangles.length, { scope });
  },

  'gate-2022-cs-q45': (question) => {
    const matrix = [
      [1, 1, -2],
      [1, 3, -1],
      [2, 1, -5],
    ];
    // Each entry of a Doolittle factorization is a ratio of minors.
    const computeMinor = (rows) => det(rows.map((row) => matrix[row].slice(0, rows.length)));
    const l32 = computeMinor([0, 2]) / computeMinor([0, 1]);
    const u33 = det(matrix) / computeMinor([0, 1]);
    const [[x1]] = lusolve(matrix, [4, 7, 7]);
    return matchChoices(question, [l32, u33, x1]);
  },

  'gate-2022-cs-q49': () => {
    const cases = listDistinctWeightings(createCompleteGraph(4)).map((graph) => ({
      graph,
      trees: listMinimumSpanningTrees(graph),
    }));
    const holdsForEveryTree = (predicate) =>
      cases.every(({ graph, trees }) => trees.every((tree) => predicate(tree, graph)));
    return {
      A: holdsForEveryTree((tree) => tree.some(({ weight }) => weight === 2)),
      B: holdsForEveryTree((tree) => tree.some(({ weight }) => weight === 3 || weight === 4)),
      C: holdsForEveryTree((tree, graph) =>
        listCuts(graph).every((cut) => tree.includes(sortByWeight(cut)[0])),
      ),
      D: cases.some(({ trees }) => trees.length > 1),
    };
  },

  'gate-2022-cs-q50': ({ figure }) => {
    const graph = readFigureGraph(figure);
    const numberedVertices = graph.vertices.filter((vertex) => /\d/.test(vertex));
    const letteredVertices = graph.vertices.filter((vertex) => /[a-z]/.test(vertex));
    const extendsPath = (path, vertex) =>
      path.length === 0 || areAdjacent(graph, path.at(-1), vertex);
    function extendsIsomorphism(images, nextImage) {
      const nextVertex = numberedVertices[images.length];
      return images.every(
        (image, index) =>
          areAdjacent(graph, image, nextImage) ===
          areAdjacent(graph, numberedVertices[index], nextVertex),
      );
    }
    const independentSets = listSubsets(numberedVertices).filter((subset) =>
      isIndependentSet(graph, subset),
    );
    return {
      A: findChromaticNumber({ ...graph, vertices: numberedVertices }) === 3,
      B: hasOrdering(numberedVertices, extendsPath),
      C: hasOrdering(letteredVertices, extendsIsomorphism),
      D: Math.max(...independentSets.map((subset) => subset.length)) === 3,
    };
  },

  'gate-2022-cs-q51': () => {
    function computeTerm(n) {
      if (n === 1) {
        return 1;
      }
      return n % 2 === 0 ? 2 * computeTerm(n / 2) - 1 : 2 * computeTerm((n - 1) / 2) + 1;
    }
    const exponents = listIntegers(1, 20);
    return {
      A: exponents.every((n) => computeTerm(2 ** n - 1) === 2 ** n - 1),
      B: exponents.every((n) => computeTerm(2 ** n) === 1),
      C: exponents.every((n) => computeTerm(5 * 2 ** n) === 2 ** (n + 1) + 1),
      D: exponents.every((n) => computeTerm(2 ** n + 1) === 2 ** n + 1),
    };
  },

  'gate-2022-cs-q52': () => {
    const n = 4;
    const identity = diag(Array(n).fill(1));
    const graphs = listSimpleGraphs(n).map((graph) => ({
      ...graph,
      matrix: buildAdjacencyMatrix(graph),
    }));
    return {
      A: graphs.every((graph) =>
        diag(pow(graph.matrix, 2)).every((entry, vertex) => entry === getDegree(graph, vertex)),
      ),
      B: graphs
        .filter(isConnected)
        .every(({ matrix }) => add(pow(matrix, n - 1), identity).every((row) => !row.includes(0))),
      C: graphs
        .filter(({ matrix }) => sum(matrix) <= 2 * (n - 1))
        .every((graph) => listCycles(graph).length === 0),
      D: graphs.filter(({ matrix }) => matrix.every((row) => row.includes(1))).every(isConnected),
    };
  },

  'gate-2022-cs-q53': (question) => {
    const matrix = [
      [-9, -6, -2, -4],
      [-8, -6, -3, -1],
      [20, 15, 8, 5],
      [32, 21, 7, 12],
    ];
    return judgeChoices(
      question,
      (vector) => computeRank([vector, multiply(matrix, vector)]) === 1,
    );
  },

  'gate-2022-cs-q58': ({ figure }) => {
    const { vertices, edges } = readFigureGraph(figure);
    // The figure is acyclic, so this recursion terminates.
    const isReachable = (arcs, vertex) =>
      vertex === '5' || arcs.some(({ from, to }) => to === vertex && isReachable(arcs, from));
    const arcSubsets = listCombinations(edges, vertices.length - 1);
    return arcSubsets.filter((arcs) => vertices.every((vertex) => isReachable(arcs, vertex)))
      .length;
  },
};
