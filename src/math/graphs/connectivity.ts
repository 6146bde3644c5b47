import { listIndices } from '../scalars';
import { filterEdges, type Edge, type Graph } from './graph';

/** Joins the components of the two ends of `edge`. A root is its component's lowest vertex. */
export function mergeComponents(roots: number[], { from, to }: Edge): number[] {
  if (roots[from] === roots[to]) {
    return roots;
  }
  const retainedRoot = Math.min(roots[from], roots[to]);
  const replacedRoot = Math.max(roots[from], roots[to]);
  return roots.map((root) => (root === replacedRoot ? retainedRoot : root));
}

/** Maps each vertex to the lowest vertex of its component. Edge directions are ignored. */
export function findComponentRoots({ vertexCount, edges }: Graph): number[] {
  return edges.reduce(mergeComponents, listIndices(vertexCount));
}

export function listComponents(graph: Graph): number[][] {
  const roots = findComponentRoots(graph);
  const vertices = listIndices(graph.vertexCount);
  return [...new Set(roots)].map((root) => vertices.filter((vertex) => roots[vertex] === root));
}

export function areConnected(graph: Graph, first: number, second: number): boolean {
  const roots = findComponentRoots(graph);
  return roots[first] === roots[second];
}

/** `edge` must be an element of `graph.edges`. */
export function isBridge(graph: Graph, edge: Edge): boolean {
  const remainder = filterEdges(graph, (other) => other !== edge);
  return !areConnected(remainder, edge.from, edge.to);
}

export function listCutVertices(graph: Graph): number[] {
  const componentCount = listComponents(graph).length;
  return listIndices(graph.vertexCount).filter((vertex) => {
    const remainder = filterEdges(graph, ({ from, to }) => from !== vertex && to !== vertex);
    // `vertex` stays in the remainder as a component of its own.
    return listComponents(remainder).length - 1 > componentCount;
  });
}
