import { judgeChoiceTexts, matchChoices } from '../../support/choices';
import { findMinimumBy, listCombinations, listPermutations } from '../../support/enumeration';
import {
  areAdjacent,
  assignWeights,
  createCompleteGraph,
  listArcs,
  listMinimumSpanningTrees,
  listSpanningTrees,
  readFigureGraph,
  selectMinimumWeightSets,
  sortByWeight,
  sumWeights,
} from '../../support/smallGraphs';

/** Converts a map such as `{ SA: 3 }` to edges, in key order. */
function createEdges(weightByName) {
  return Object.entries(weightByName).map(([[from, to], weight]) => ({ from, to, weight }));
}

function createWeightedCompleteGraph(vertexCount, getWeight) {
  const graph = createCompleteGraph(vertexCount);
  const weights = graph.edges.map(({ from, to }) => getWeight(from, to));
  return assignWeights(graph, weights);
}

/** Lists each simple directed path as an array of arcs. */
function listPaths(arcs, source, target) {
  if (source === target) {
    return [[]];
  }
  const remainingArcs = arcs.filter(({ from, to }) => from !== source && to !== source);
  return arcs
    .filter((arc) => arc.from === source)
    .flatMap((arc) => listPaths(remainingArcs, arc.to, target).map((suffix) => [arc, ...suffix]));
}

function findDistance(arcs, source, target, getPathCost = sumWeights) {
  return Math.min(...listPaths(arcs, source, target).map(getPathCost));
}

function getMaximumWeight(edges) {
  return Math.max(...edges.map((edge) => edge.weight));
}

function listNeighbors(graph, vertex) {
  return graph.vertices.filter((other) => areAdjacent(graph, vertex, other));
}

function listPrimEdges({ vertices, edges }, start) {
  const treeVertices = new Set([start]);
  const treeEdges = [];
  while (treeVertices.size < vertices.length) {
    const edge = sortByWeight(edges).find(
      ({ from, to }) => treeVertices.has(from) !== treeVertices.has(to),
    );
    treeVertices.add(edge.from).add(edge.to);
    treeEdges.push(edge);
  }
  return treeEdges;
}

/** Lists vertices in preorder, trying neighbors in the order of `graph.vertices`. */
function listDepthFirstOrder(graph, start) {
  const visited = [];
  function visitVertex(vertex) {
    if (!visited.includes(vertex)) {
      visited.push(vertex);
      listNeighbors(graph, vertex).forEach(visitVertex);
    }
  }
  visitVertex(start);
  return visited;
}

/** Runs Dijkstra's algorithm on a directed graph, never updating a settled vertex. */
function computeDijkstraLabels({ vertices, edges }, source) {
  const labels = Object.fromEntries(vertices.map((vertex) => [vertex, Infinity]));
  labels[source] = 0;
  const unsettled = new Set(vertices);
  while (unsettled.size > 0) {
    const nearest = findMinimumBy([...unsettled], (vertex) => labels[vertex]);
    unsettled.delete(nearest);
    for (const { from, to, weight } of edges) {
      if (from === nearest && unsettled.has(to)) {
        labels[to] = Math.min(labels[to], labels[from] + weight);
      }
    }
  }
  return labels;
}

function matchVertexOrders(question, orders) {
  return judgeChoiceTexts(question, (text) => orders.some((order) => order.join(', ') === text));
}

/** Evaluates the four statements of graph-algorithms-12 on one graph. */
function judgeTreeStatements(graph) {
  const [tree] = listMinimumSpanningTrees(graph);
  const graphArcs = listArcs(graph.edges);
  const treeArcs = listArcs(tree);
  function isShortestPath({ from, to, weight }) {
    return weight === findDistance(graphArcs, from, to);
  }
  function isTreePathOptimal(source, target, getPathCost) {
    const minimumCost = findDistance(graphArcs, source, target, getPathCost);
    return findDistance(treeArcs, source, target, getPathCost) === minimumCost;
  }
  return {
    A: tree.every(isShortestPath),
    B: graph.edges.filter(isShortestPath).every((edge) => tree.includes(edge)),
    C: listCombinations(graph.vertices, 2).every(([source, target]) =>
      isTreePathOptimal(source, target, getMaximumWeight),
    ),
    D: graph.vertices.some((source) =>
      graph.vertices.every((target) => isTreePathOptimal(source, target, sumWeights)),
    ),
  };
}

export const checks = {
  'graph-algorithms-01': (question) => {
    const graph = readFigureGraph(question.figure);
    const queue = ['P'];
    for (const vertex of queue) {
      const unseen = listNeighbors(graph, vertex).filter((neighbor) => !queue.includes(neighbor));
      queue.push(...unseen.sort());
    }
    return matchVertexOrders(question, [queue]);
  },

  'graph-algorithms-02': ({ figure }) =>
    sumWeights(listMinimumSpanningTrees(readFigureGraph(figure))[0]),

  'graph-algorithms-03': (question) => {
    // An arc from the source s represents the route behind each finite label.
    const arcs = createEdges({ su: 5, sx: 9, sy: 8, ux: 2, uy: 4, uz: 6 });
    const distances = ['x', 'y', 'z'].map((target) => findDistance(arcs, 's', target));
    return matchChoices(question, distances);
  },

  'graph-algorithms-04': (question) =>
    judgeChoiceTexts(question, (order) =>
      question.figure.edges.every(({ from, to }) => order.indexOf(from) < order.indexOf(to)),
    ),

  'graph-algorithms-05': (question) => {
    const { vertices, edges } = readFigureGraph(question.figure);
    const order = vertices.toSorted(
      (first, second) => findDistance(edges, 'S', first) - findDistance(edges, 'S', second),
    );
    return matchVertexOrders(question, [order]);
  },

  'graph-algorithms-06': (question) => {
    const { from, to } = listPrimEdges(readFigureGraph(question.figure), 'P')[3];
    return judgeChoiceTexts(question, (text) => text.includes(from) && text.includes(to));
  },

  'graph-algorithms-07': () => {
    const arcs = createEdges({ CT: 1, AC: 3, BA: -4, SA: 3, SB: 5, AT: 7 });
    // A path needs another pass wherever its next arc comes earlier in the relaxation order.
    function countPasses(path) {
      const arcIndices = path.map((arc) => arcs.indexOf(arc));
      return 1 + arcIndices.slice(1).filter((arcIndex, step) => arcIndex < arcIndices[step]).length;
    }
    const paths = listPaths(arcs, 'S', 'T').filter((path) => countPasses(path) <= 2);
    return Math.min(...paths.map(sumWeights));
  },

  'graph-algorithms-08': (question) => {
    const graph = readFigureGraph(question.figure);
    const orders = listPermutations(graph.vertices).map((vertices) =>
      listDepthFirstOrder({ ...graph, vertices }, 'P'),
    );
    return matchVertexOrders(question, orders);
  },

  'graph-algorithms-09': ({ figure }) => {
    const arcs = listArcs(readFigureGraph(figure).edges);
    return selectMinimumWeightSets(listPaths(arcs, 'S', 'T')).length;
  },

  'graph-algorithms-10': (question) => {
    // The label uses U+2212, which Number() does not parse.
    const graph = readFigureGraph(question.figure, { '−4': -4 });
    const labels = computeDijkstraLabels(graph, 'S');
    return matchChoices(question, [labels.T, findDistance(graph.edges, 'S', 'T')]);
  },

  'graph-algorithms-11': () => {
    const graph = createWeightedCompleteGraph(7, (i, j) => ((i - j) % 3 === 0 ? 1 : 2));
    return listMinimumSpanningTrees(graph).length;
  },

  'graph-algorithms-12': ({ choices }) => {
    const verdictsByGraph = listPermutations([5, 6, 7, 8, 9, 10])
      .concat(listPermutations([1, 2, 4, 8, 16, 32]))
      .map((weights) => judgeTreeStatements(assignWeights(createCompleteGraph(4), weights)));
    return Object.fromEntries(
      choices.map(({ key }) => [key, verdictsByGraph.every((verdicts) => verdicts[key])]),
    );
  },

  'graph-algorithms-13': ({ figure }) => {
    const arcs = listArcs(readFigureGraph(figure).edges);
    return findDistance(arcs, 'S', 'T', (path) => sumWeights(path) - getMaximumWeight(path) / 2);
  },

  'graph-algorithms-14': () => {
    const graph = createWeightedCompleteGraph(20, (i, j) => 20 - Math.abs(i - j));
    return sumWeights(listPrimEdges(graph, graph.vertices[0]));
  },

  'graph-algorithms-15': (question) => {
    const treeWeights = listSpanningTrees(readFigureGraph(question.figure)).map(sumWeights);
    return matchChoices(question, treeWeights.sort((first, second) => first - second)[1]);
  },
};
