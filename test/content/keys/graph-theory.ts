import { EigenvalueDecomposition, Matrix } from 'ml-matrix';

import { isClose, judgeChoices, judgeChoiceTexts, matchChoices } from '../../support/choices';
import {
  listCombinations,
  listIntegers,
  listPermutations,
  listSubsets,
  listTuples,
  sumBy,
} from '../../support/enumeration';
import {
  areAdjacent,
  buildAdjacencyMatrix,
  createCompleteGraph,
  findChromaticNumber,
  getDegree,
  isClique,
  isConnected,
  isCycleGraph,
  isIndependentSet,
  isMatching,
  isVertexCover,
  listCycles,
  listIncidentEdges,
  listSimpleGraphs,
  listSpanningTrees,
  readFigureGraph,
} from '../../support/smallGraphs';

/** Parses an edge list such as "PQ, QR", in which each vertex is one character. */
function parseGraph(edgeList) {
  const edges = edgeList.match(/\w\w/g).map(([from, to]) => ({ from, to }));
  return { vertices: [...new Set(edgeList.match(/\w/g))], edges };
}

function createGraph(vertices, hasEdge) {
  const pairs = listCombinations(vertices, 2).map(([from, to]) => ({ from, to }));
  return { vertices, edges: pairs.filter(({ from, to }) => hasEdge(from, to)) };
}

function createInducedSubgraph(graph, vertices) {
  return createGraph(vertices, (first, second) => areAdjacent(graph, first, second));
}

function listOtherVertices(graph, excludedVertices) {
  return graph.vertices.filter((vertex) => !excludedVertices.includes(vertex));
}

function listDegrees(graph) {
  return graph.vertices.map((vertex) => getDegree(graph, vertex));
}

/** Lists the graphs with non-increasing degrees, which include every isomorphism class. */
function listDegreeSortedGraphs(vertexCount) {
  return listSimpleGraphs(vertexCount).filter((graph) =>
    graph.vertices
      .slice(1)
      .every((vertex) => getDegree(graph, vertex) <= getDegree(graph, vertex - 1)),
  );
}

function hasEulerTrail(edges, start, end) {
  if (edges.length === 0) {
    return start === end;
  }
  return listIncidentEdges({ edges }, start).some((edge) => {
    const remainingEdges = edges.filter((other) => other !== edge);
    return hasEulerTrail(remainingEdges, edge.from === start ? edge.to : edge.from, end);
  });
}

function hasEulerCircuit({ vertices, edges }) {
  return hasEulerTrail(edges, vertices[0], vertices[0]);
}

function hasHamiltonianCycle(graph) {
  const [start, ...otherVertices] = graph.vertices;
  return listPermutations(otherVertices)
    .map((order) => [start, ...order])
    .some((cycle) =>
      cycle.every((vertex, index) => areAdjacent(graph, vertex, cycle.at(index - 1))),
    );
}

function findMatchingNumber({ edges }) {
  const matchings = listSubsets(edges).filter(isMatching);
  return Math.max(...matchings.map((matching) => matching.length));
}

function findVertexCoverNumber({ vertices, edges }) {
  return listIntegers(0, vertices.length).find((size) =>
    listCombinations(vertices, size).some((cover) => isVertexCover({ edges }, cover)),
  );
}

function countCliques(graph, size) {
  return listCombinations(graph.vertices, size).filter((subset) => isClique(graph, subset)).length;
}

function areIsomorphic(first, second) {
  const expectedMatrix = buildAdjacencyMatrix(first).join();
  return listPermutations(second.vertices).some(
    (vertices) => buildAdjacencyMatrix({ ...second, vertices }).join() === expectedMatrix,
  );
}

function hasK33Subgraph(graph) {
  return listCombinations(graph.vertices, 3).some((side) => {
    const commonNeighbors = listOtherVertices(graph, side).filter((vertex) =>
      side.every((member) => areAdjacent(graph, vertex, member)),
    );
    return commonNeighbors.length >= 3;
  });
}

function contractEdge(graph, { from: retained, to: removed }) {
  const edges = graph.edges.map(({ from, to }) => ({
    from: from === removed ? retained : from,
    to: to === removed ? retained : to,
  }));
  return createInducedSubgraph({ edges }, listOtherVertices(graph, [removed]));
}

/** Applies Wagner's theorem: a planar graph has neither K5 nor K3,3 as a minor. */
function isPlanar(graph) {
  if (graph.vertices.length < 5) {
    return true;
  }
  if (countCliques(graph, 5) > 0 || hasK33Subgraph(graph)) {
    return false;
  }
  return graph.edges.every((edge) => isPlanar(contractEdge(graph, edge)));
}

function createComplement(vertexNames, edgeList) {
  const graph = parseGraph(edgeList);
  return createGraph([...vertexNames], (first, second) => !areAdjacent(graph, first, second));
}

export const checks = {
  'graph-theory-01': () =>
    listIntegers(4, 34).find((routerCount) => {
      const degrees = listIntegers(1, routerCount).map((router) => (router <= 4 ? 4 : 3));
      return sumBy(degrees, Number) / 2 === 17;
    }),

  'graph-theory-02': (question) => {
    const { vertices, edges } = readFigureGraph(question.figure);
    return judgeChoiceTexts(question, ([from, to]) =>
      hasEulerCircuit({ vertices, edges: [...edges, { from, to }] }),
    );
  },

  'graph-theory-03': (question) => {
    // One graph with the stated counts: the disjoint union of K4 and K3.
    const graph = parseGraph('12 13 14 23 24 34 56 57 67');
    const cycles = listCycles(graph);
    const feedbackSets = listSubsets(graph.edges).filter((deletedEdges) =>
      cycles.every((cycle) => cycle.some((edge) => deletedEdges.includes(edge))),
    );
    return matchChoices(question, Math.min(...feedbackSets.map((edges) => edges.length)));
  },

  'graph-theory-04': () => {
    const graph = createGraph(listIntegers(1, 8), (first, second) => first <= 2 && second > 2);
    return {
      A: 2 * findMatchingNumber(graph) === graph.vertices.length,
      B: hasHamiltonianCycle(graph),
      C: hasEulerCircuit(graph),
      D: findVertexCoverNumber(graph) === 6,
    };
  },

  'graph-theory-05': (question) => {
    const sequences = listDegreeSortedGraphs(6).map((graph) => listDegrees(graph).join());
    return judgeChoices(question, (degrees) => sequences.includes(degrees.join()));
  },

  'graph-theory-06': () => {
    // The elongated square bipyramid has the stated properties. It is 3-connected,
    // so its faces are its induced non-separating cycles (Tutte's theorem).
    const graph = parseGraph('Na Nb Nc Nd ab bc cd da a1 b2 c3 d4 12 23 34 41 S1 S2 S3 S4');
    return listCombinations(graph.vertices, 4).filter(
      (face) =>
        isCycleGraph(createInducedSubgraph(graph, face)) &&
        isConnected(createInducedSubgraph(graph, listOtherVertices(graph, face))),
    ).length;
  },

  'graph-theory-07': ({ figure }) => {
    const graph = readFigureGraph(figure);
    return {
      A: findChromaticNumber(graph) === 3,
      B: countCliques(graph, 3) > 0 && countCliques(graph, 4) === 0,
      C: hasHamiltonianCycle(graph),
      D: listCombinations(graph.vertices, 3).some((subset) => isIndependentSet(graph, subset)),
    };
  },

  'graph-theory-08': (question) => {
    const graph = readFigureGraph(question.figure);
    return judgeChoiceTexts(question, (text) => areIsomorphic(graph, parseGraph(text)));
  },

  'graph-theory-09': () => findMatchingNumber(parseGraph('P1 P3 Q1 R2 R4 R5 S3 T1 T3 U3 U5 U6')),

  'graph-theory-10': (question) => {
    const ascendingSpectrum = [-2, -2, 0, 0, 1, 3];
    const graph = listDegreeSortedGraphs(6).find((candidate) => {
      const matrix = new Matrix(buildAdjacencyMatrix(candidate));
      const { realEigenvalues } = new EigenvalueDecomposition(matrix);
      return realEigenvalues.every((value, index) => isClose(value, ascendingSpectrum[index]));
    });
    return matchChoices(question, [graph.edges.length, countCliques(graph, 3)]);
  },

  'graph-theory-11': () => ({
    A: isPlanar(createComplement('123456', '12 23 13')),
    B: isPlanar(createComplement('123456', '12 34 56')),
    C: isPlanar(createComplement('123456', '12 34')),
    D: isPlanar(parseGraph('a1 a2 a3 a4 b1 b2 b3 b4 c1 c2 c3')),
  }),

  'graph-theory-12': () =>
    findChromaticNumber(
      createGraph(listIntegers(0, 10), (i, j) => Math.min(j - i, 11 + i - j) <= 3),
    ),

  'graph-theory-13': ({ figure }) => listSpanningTrees(readFigureGraph(figure)).length,

  'graph-theory-14': () => {
    const { vertices, edges } = createCompleteGraph(6);
    const graphs = listCombinations(edges, 10).map((subset) => ({ vertices, edges: subset }));
    return {
      A: graphs.every((graph) => findChromaticNumber(graph) >= 3),
      B: graphs.every((graph) => Math.max(...listDegrees(graph)) >= 4),
      C: graphs.every(isConnected),
      D: graphs.every((graph) => findVertexCoverNumber(graph) <= 3),
    };
  },

  'graph-theory-15': (question) => {
    const graph = createGraph(
      listTuples([0, 1], 5),
      (first, second) => first.filter((bit, index) => bit !== second[index]).length === 2,
    );
    return matchChoices(question, countCliques(graph, 3));
  },
};
