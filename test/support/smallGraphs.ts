// Exhaustive algorithms for undirected graphs with few vertices.
// A graph is `{ vertices, edges }`, and an edge is `{ from, to }` with an optional `weight`.
import {
  listCombinations,
  listIntegers,
  listPermutations,
  listSubsets,
  sumBy,
} from './enumeration';

/** Converts a graph figure. An edge label is a numeric weight or a variable in `scope`. */
export function readFigureGraph({ vertices, edges }, scope = {}) {
  return {
    vertices: vertices.map((vertex) => vertex.id),
    edges: edges.map(({ from, to, label = '1' }) => ({
      from,
      to,
      weight: scope[label] ?? Number(label),
    })),
  };
}

export function createCompleteGraph(vertexCount) {
  const vertices = listIntegers(0, vertexCount - 1);
  return { vertices, edges: listCombinations(vertices, 2).map(([from, to]) => ({ from, to })) };
}

/** Lists every labelled simple graph on `vertexCount` vertices. */
export function listSimpleGraphs(vertexCount) {
  const { vertices, edges } = createCompleteGraph(vertexCount);
  return listSubsets(edges).map((edgeSubset) => ({ vertices, edges: edgeSubset }));
}

export function assignWeights({ vertices, edges }, weights) {
  return { vertices, edges: edges.map((edge, index) => ({ ...edge, weight: weights[index] })) };
}

/** Lists a weighted copy of `graph` for every strict ordering of its edges. */
export function listDistinctWeightings(graph) {
  const weightLists = listPermutations(listIntegers(1, graph.edges.length));
  return weightLists.map((weights) => assignWeights(graph, weights));
}

export function listIncidentEdges({ edges }, vertex) {
  return edges.filter(({ from, to }) => from === vertex || to === vertex);
}

export function getDegree(graph, vertex) {
  return listIncidentEdges(graph, vertex).length;
}

export function areAdjacent({ edges }, first, second) {
  return edges.some(
    ({ from, to }) => (from === first && to === second) || (from === second && to === first),
  );
}

export function buildAdjacencyMatrix(graph) {
  return graph.vertices.map((row) =>
    graph.vertices.map((column) => (areAdjacent(graph, row, column) ? 1 : 0)),
  );
}

export function isIndependentSet({ edges }, vertexSubset) {
  return !edges.some(({ from, to }) => vertexSubset.includes(from) && vertexSubset.includes(to));
}

export function isClique(graph, vertexSubset) {
  const pairs = listCombinations(vertexSubset, 2);
  return pairs.every(([first, second]) => areAdjacent(graph, first, second));
}

export function countComponents({ vertices, edges }) {
  let representatives = vertices;
  for (const { from, to } of edges) {
    const retained = representatives[vertices.indexOf(from)];
    const replaced = representatives[vertices.indexOf(to)];
    representatives = representatives.map((vertex) => (vertex === replaced ? retained : vertex));
  }
  return new Set(representatives).size;
}

export function isConnected(graph) {
  return countComponents(graph) === 1;
}

export function isCycleGraph(graph) {
  return graph.vertices.every((vertex) => getDegree(graph, vertex) === 2) && isConnected(graph);
}

/** Lists each simple cycle as an array of edges. */
export function listCycles(graph) {
  return listSubsets(graph.edges).filter((edges) => {
    const vertices = graph.vertices.filter((vertex) => getDegree({ edges }, vertex) > 0);
    return isCycleGraph({ vertices, edges });
  });
}

/** Lists each spanning tree as an array of edges. */
export function listSpanningTrees({ vertices, edges }) {
  const edgeSubsets = listCombinations(edges, vertices.length - 1);
  return edgeSubsets.filter((edgeSubset) => isConnected({ vertices, edges: edgeSubset }));
}

export function sumWeights(edges) {
  return sumBy(edges, (edge) => edge.weight);
}

/** Selects every edge array whose total weight is the minimum. */
export function selectMinimumWeightSets(edgeSets) {
  const minimumWeight = Math.min(...edgeSets.map(sumWeights));
  return edgeSets.filter((edges) => sumWeights(edges) === minimumWeight);
}

export function listMinimumSpanningTrees(graph) {
  return selectMinimumWeightSets(listSpanningTrees(graph));
}

export function sortByWeight(edges) {
  return edges.toSorted((first, second) => first.weight - second.weight);
}

/** Backtracks from `colors`, a proper coloring of the first `colors.length` vertices. */
function canExtendColoring(graph, colorCount, colors) {
  if (colors.length === graph.vertices.length) {
    return true;
  }
  const vertex = graph.vertices[colors.length];
  const neighborColors = colors.filter((_, index) =>
    areAdjacent(graph, vertex, graph.vertices[index]),
  );
  return listIntegers(1, colorCount)
    .filter((color) => !neighborColors.includes(color))
    .some((color) => canExtendColoring(graph, colorCount, [...colors, color]));
}

export function findChromaticNumber(graph) {
  const colorCounts = listIntegers(1, graph.vertices.length);
  return colorCounts.find((colorCount) => canExtendColoring(graph, colorCount, []));
}

export function isMatching(edges) {
  return new Set(edges.flatMap(({ from, to }) => [from, to])).size === 2 * edges.length;
}

export function isWalk(graph, walk) {
  return walk.slice(1).every((vertex, index) => areAdjacent(graph, walk[index], vertex));
}

/** Replaces each undirected edge with two opposite arcs. */
export function listArcs(edges, isDirected = false) {
  return isDirected
    ? edges
    : edges.flatMap((edge) => [edge, { ...edge, from: edge.to, to: edge.from }]);
}

export function isVertexCover({ edges }, vertexSubset) {
  return edges.every(({ from, to }) => vertexSubset.includes(from) || vertexSubset.includes(to));
}
