import { buildNeighborMasks, getFirstVertex, type Graph } from './graph';

/** Finds a path through all vertices that starts in `startMask` and ends in `endMask`. */
function findSpanningPath(
  neighborMasks: number[],
  startMask: number,
  endMask: number,
): number[] | null {
  const fullMask = 2 ** neighborMasks.length - 1;
  // For each set of unvisited vertices, those already tried as the next one. This bounds the search.
  const triedMasks = new Int32Array(fullMask + 1);

  function extendPath(unvisitedMask: number, nextMask: number): number[] | null {
    if ((unvisitedMask & endMask) === 0) {
      return null;
    }
    let candidateMask = nextMask & unvisitedMask & ~triedMasks[unvisitedMask];
    triedMasks[unvisitedMask] |= candidateMask;
    while (candidateMask !== 0) {
      const vertex = getFirstVertex(candidateMask);
      const remainingMask = unvisitedMask ^ (1 << vertex);
      const suffix = remainingMask === 0 ? [] : extendPath(remainingMask, neighborMasks[vertex]);
      if (suffix) {
        return [vertex, ...suffix];
      }
      candidateMask ^= 1 << vertex;
    }
    return null;
  }

  return extendPath(fullMask, startMask);
}

export function findHamiltonianPath(graph: Graph): number[] | null {
  const fullMask = 2 ** graph.vertexCount - 1;
  return findSpanningPath(buildNeighborMasks(graph), fullMask, fullMask);
}

/** Returns a cycle that starts and ends at vertex 0, or null if there is none. */
export function findHamiltonianCycle(graph: Graph): number[] | null {
  if (graph.vertexCount < 3) {
    return null;
  }
  const neighborMasks = buildNeighborMasks(graph);
  const path = findSpanningPath(neighborMasks, 1, neighborMasks[0]);
  return path && [...path, 0];
}
