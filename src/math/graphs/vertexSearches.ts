import { listIndices } from '../scalars';
import {
  assignUnitWeights,
  buildAdjacencyLists,
  type Arc,
  type Graph,
  type WeightedGraph,
} from './graph';
import { PathSearch, type Labels } from './PathSearch';

/** One vertex taken from the queue or settled, and the labels after its arcs were examined. */
export interface Visit extends Labels {
  vertex: number;
  improvingArcs: Arc[];
}

/** `compareVertices` sets the order in which the neighbours of a vertex join the queue. */
export function runBreadthFirstSearch(
  graph: Graph,
  source: number,
  compareVertices: (first: number, second: number) => number,
): Visit[] {
  const adjacencyLists = buildAdjacencyLists(graph);
  const search = new PathSearch(assignUnitWeights(graph), source);
  const visits: Visit[] = [];
  const queue = [source];
  for (const vertex of queue) {
    const improvingArcs = adjacencyLists[vertex]
      .filter((arc) => search.relaxArc(arc))
      .sort((first, second) => compareVertices(first.to, second.to));
    queue.push(...improvingArcs.map((arc) => arc.to));
    visits.push({ vertex, improvingArcs, ...search.getLabels() });
  }
  return visits;
}

/** Never changes a settled label, so its result can be wrong if a weight is negative. */
export function runDijkstra(graph: WeightedGraph, source: number): Visit[] {
  const adjacencyLists = buildAdjacencyLists(graph);
  const search = new PathSearch(graph, source);
  const visits: Visit[] = [];
  const unsettled = new Set(listIndices(graph.vertexCount));
  let vertex: number | null = source;
  while (vertex !== null) {
    unsettled.delete(vertex);
    const improvingArcs = adjacencyLists[vertex].filter(
      (arc) => unsettled.has(arc.to) && search.relaxArc(arc),
    );
    visits.push({ vertex, improvingArcs, ...search.getLabels() });
    vertex = search.findNearest([...unsettled]);
  }
  return visits;
}
