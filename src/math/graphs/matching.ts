import { buildAdjacencyLists, getFirstVertex, type Graph } from './graph';

interface MatchingSummary {
  /** The edge indices of one maximum matching. */
  maximumMatching: number[];
  /** Includes the empty matching. */
  matchingCount: number;
}

/** Works on any simple graph, by dynamic programming over subsets of its vertices. */
export function summarizeMatchings(graph: Graph): MatchingSummary {
  const adjacencyLists = buildAdjacencyLists(graph);
  const cache = new Map<number, MatchingSummary>([[0, { maximumMatching: [], matchingCount: 1 }]]);

  function summarizeSubset(mask: number): MatchingSummary {
    const cached = cache.get(mask);
    if (cached) {
      return cached;
    }
    // The first vertex is either unmatched or matched to one of its neighbours.
    const vertex = getFirstVertex(mask);
    const otherMask = mask ^ (1 << vertex);
    const summary = { ...summarizeSubset(otherMask) };
    for (const { to, edgeIndex } of adjacencyLists[vertex]) {
      if (otherMask & (1 << to)) {
        const remainder = summarizeSubset(otherMask ^ (1 << to));
        summary.matchingCount += remainder.matchingCount;
        if (remainder.maximumMatching.length >= summary.maximumMatching.length) {
          summary.maximumMatching = [edgeIndex, ...remainder.maximumMatching];
        }
      }
    }
    cache.set(mask, summary);
    return summary;
  }

  return summarizeSubset(2 ** graph.vertexCount - 1);
}
