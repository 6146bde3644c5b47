import { toExactMatrix } from '../linear/exactMatrix';
import { computeDeterminant } from '../linear/linearSystems';
import { listIndices } from '../scalars';
import { findComponentRoots } from './connectivity';
import { filterEdges, type Graph, type WeightedGraph } from './graph';

/**
 * Counts the ways to choose one spanning tree in each component, by Kirchhoff's theorem.
 * Parallel edges are distinct, and loops are ignored.
 */
export function countSpanningForests(graph: Graph): number {
  const vertices = listIndices(graph.vertexCount);
  const laplacian = vertices.map(() => vertices.map(() => 0));
  for (const { from, to } of graph.edges) {
    laplacian[from][from] += 1;
    laplacian[to][to] += 1;
    laplacian[from][to] -= 1;
    laplacian[to][from] -= 1;
  }
  const roots = findComponentRoots(graph);
  const nonRoots = vertices.filter((vertex) => roots[vertex] !== vertex);
  const minor = nonRoots.map((row) => nonRoots.map((column) => laplacian[row][column]));
  return minor.length === 0 ? 1 : computeDeterminant(toExactMatrix(minor)).valueOf();
}

/** The edges of each weight independently merge the components that lighter edges have formed. */
export function countMinimumForests(graph: WeightedGraph): number {
  let count = 1;
  for (const weight of new Set(graph.edges.map((edge) => edge.weight))) {
    const roots = findComponentRoots(filterEdges(graph, (edge) => edge.weight < weight));
    const edges = graph.edges
      .filter((edge) => edge.weight === weight)
      .map(({ from, to }) => ({ from: roots[from], to: roots[to] }));
    count *= countSpanningForests({ vertexCount: graph.vertexCount, edges });
  }
  return count;
}
