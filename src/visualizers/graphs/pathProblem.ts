import { runBellmanFord, type ShortestPaths } from '@/math/graphs/bellmanFord';
import { assignUnitWeights, type WeightedGraph } from '@/math/graphs/graph';

import { findVertexIndex, toGraph, type GraphData } from './editor/graphData';

export const PATH_ALGORITHMS = ['bfs', 'dijkstra', 'bellmanFord'] as const;

/** `source` and `target` are vertex names. */
export interface PathData extends GraphData {
  algorithm: (typeof PATH_ALGORITHMS)[number];
  isDirected: boolean;
  source: string;
  target: string;
}

export interface PathProblem {
  data: PathData;
  /** Has unit weights for breadth-first search. */
  graph: WeightedGraph;
  source: number;
  target: number;
  /** The true distances, whichever algorithm is shown. */
  solution: ShortestPaths;
}

export function solvePathProblem(data: PathData): PathProblem {
  const graph = data.algorithm === 'bfs' ? assignUnitWeights(toGraph(data)) : toGraph(data);
  const source = findVertexIndex(data, data.source, 0);
  const target = findVertexIndex(data, data.target, data.vertices.length - 1);
  return { data, graph, source, target, solution: runBellmanFord(graph, source) };
}
