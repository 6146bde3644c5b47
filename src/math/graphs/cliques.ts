import { sumValues } from '../scalars';
import { buildNeighborMasks, getFirstVertex, type Graph } from './graph';

export function findMaximumClique(graph: Graph): number[] {
  const neighborMasks = buildNeighborMasks(graph);

  function findCliqueWithin(mask: number): number[] {
    if (mask === 0) {
      return [];
    }
    const vertex = getFirstVertex(mask);
    const otherMask = mask ^ (1 << vertex);
    const adjacentMask = otherMask & neighborMasks[vertex];
    const withVertex = [vertex, ...findCliqueWithin(adjacentMask)];
    // A vertex adjacent to all the others extends every clique, so it is never left out.
    const withoutVertex = adjacentMask === otherMask ? [] : findCliqueWithin(otherMask);
    return withoutVertex.length > withVertex.length ? withoutVertex : withVertex;
  }

  return findCliqueWithin(2 ** graph.vertexCount - 1);
}

export function countTriangles(graph: Graph): number {
  const neighborMasks = buildNeighborMasks(graph);
  const countsByEdge = graph.edges.map(({ from, to }) => {
    const endMask = (1 << from) | (1 << to);
    return neighborMasks.filter((mask) => (mask & endMask) === endMask).length;
  });
  return sumValues(countsByEdge) / 3;
}
