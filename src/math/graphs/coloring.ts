import { listIndices } from '../scalars';
import { findMaximumClique } from './cliques';
import { buildAdjacencyLists, type Graph } from './graph';

const UNCOLORED = -1;

/** Returns a proper colouring with the fewest colours, numbered from 0 by first use. */
export function findMinimumColoring(graph: Graph): number[] {
  const adjacencyLists = buildAdjacencyLists(graph);
  const clique = findMaximumClique(graph);
  // Colouring a clique and then high degrees first makes a dead end appear early.
  const otherVertices = listIndices(graph.vertexCount)
    .filter((vertex) => !clique.includes(vertex))
    .sort((first, second) => adjacencyLists[second].length - adjacencyLists[first].length);
  const order = [...clique, ...otherVertices];
  const colors = order.map(() => UNCOLORED);

  function extendColoring(position: number, usedCount: number, maxCount: number): boolean {
    if (position === order.length) {
      return true;
    }
    const vertex = order[position];
    for (let color = 0; color < Math.min(usedCount + 1, maxCount); color += 1) {
      if (adjacencyLists[vertex].every((arc) => colors[arc.to] !== color)) {
        colors[vertex] = color;
        if (extendColoring(position + 1, Math.max(usedCount, color + 1), maxCount)) {
          return true;
        }
      }
    }
    colors[vertex] = UNCOLORED;
    return false;
  }

  let colorCount = clique.length;
  while (!extendColoring(0, 0, colorCount)) {
    colorCount += 1;
  }
  const colorsByFirstUse = [...new Set(colors)];
  return colors.map((color) => colorsByFirstUse.indexOf(color));
}

/** Maps each vertex to its path from the root of a breadth-first tree of its component. */
function listTreePaths(graph: Graph): number[][] {
  const adjacencyLists = buildAdjacencyLists(graph);
  const paths = adjacencyLists.map((): number[] => []);
  for (const root of listIndices(graph.vertexCount)) {
    if (paths[root].length > 0) {
      continue;
    }
    paths[root] = [root];
    const queue = [root];
    for (const vertex of queue) {
      for (const { to } of adjacencyLists[vertex].filter((arc) => paths[arc.to].length === 0)) {
        paths[to] = [...paths[vertex], to];
        queue.push(to);
      }
    }
  }
  return paths;
}

/** Returns an odd cycle, with its first vertex repeated at the end, or null if bipartite. */
export function findOddCycle(graph: Graph): number[] | null {
  const paths = listTreePaths(graph);
  const sameLevelEdge = graph.edges.find(({ from, to }) => paths[from].length === paths[to].length);
  if (!sameLevelEdge) {
    return null;
  }
  const firstPath = paths[sameLevelEdge.from];
  const secondPath = paths[sameLevelEdge.to];
  const forkIndex = firstPath.findIndex((vertex, index) => vertex !== secondPath[index]) - 1;
  return [...firstPath.slice(forkIndex), ...secondPath.slice(forkIndex).reverse()];
}
