import { sumValues } from '../scalars';
import { buildAdjacencyLists, listArcs, type Arc, type Graph, type WeightedGraph } from './graph';
import { PathSearch, type Labels } from './PathSearch';

/** An arc that lowered a label, and the labels just after it. */
export interface Relaxation extends Labels {
  arc: Arc;
}

export interface Pass extends Labels {
  relaxations: Relaxation[];
}

/** A distance is -Infinity where a negative cycle lies on some walk from the source. */
export interface ShortestPaths extends Labels {
  /** Ends at the first pass that changes nothing, or else at pass number `vertexCount`. */
  passes: Pass[];
  /** A reachable negative cycle, with its first vertex repeated at the end. */
  negativeCycle: number[] | null;
  /** For each vertex, the outgoing arcs with d(from) + weight = d(to). */
  tightArcs: Arc[][];
}

/** `start` must have been lowered in the last pass, so that its parent chain enters a cycle. */
function traceCycle(parentArcs: Labels['parentArcs'], start: number): number[] {
  const chain = [start];
  for (let arc = parentArcs[start]; arc; arc = parentArcs[arc.from]) {
    if (chain.includes(arc.from)) {
      return [arc.from, ...chain.slice(chain.indexOf(arc.from)).reverse()];
    }
    chain.push(arc.from);
  }
  throw new Error(`The parent chain of vertex ${start} has no cycle`);
}

function findReachableVertices(graph: Graph, sources: number[]): Set<number> {
  const adjacencyLists = buildAdjacencyLists(graph);
  const reachable = new Set(sources);
  for (const vertex of reachable) {
    adjacencyLists[vertex].forEach((arc) => reachable.add(arc.to));
  }
  return reachable;
}

function runPass(search: PathSearch, arcs: Arc[]): Pass {
  const relaxations: Relaxation[] = [];
  for (const arc of arcs) {
    if (search.relaxArc(arc)) {
      relaxations.push({ arc, ...search.getLabels() });
    }
  }
  return { relaxations, ...search.getLabels() };
}

/** Relaxes edges in list order. A lowered label takes effect at once. */
export function runBellmanFord(graph: WeightedGraph, source: number): ShortestPaths {
  const arcs = listArcs(graph);
  const search = new PathSearch(graph, source);
  const passes: Pass[] = [];
  let lastPass: Pass;
  do {
    lastPass = runPass(search, arcs);
    passes.push(lastPass);
  } while (lastPass.relaxations.length > 0 && passes.length < graph.vertexCount);

  const { distances, parentArcs, relaxations } = lastPass;
  const loweredVertices = relaxations.map(({ arc }) => arc.to);
  const unbounded = findReachableVertices(graph, loweredVertices);
  return {
    passes,
    parentArcs,
    distances: distances.map((distance, vertex) => (unbounded.has(vertex) ? -Infinity : distance)),
    negativeCycle: unbounded.size > 0 ? traceCycle(parentArcs, loweredVertices[0]) : null,
    tightArcs: buildAdjacencyLists(graph).map((list) => list.filter((arc) => search.isTight(arc))),
  };
}

/** Counts shortest paths that repeat no vertex, so that a cycle of weight 0 adds none. */
export function countShortestPaths(paths: ShortestPaths, source: number, target: number): number {
  const cache = new Map<number, number>();

  function countSuffixes(vertex: number, visitedMask: number): number {
    if (vertex === target) {
      return 1;
    }
    const key = visitedMask * paths.distances.length + vertex;
    let count = cache.get(key);
    if (count === undefined) {
      const arcs = paths.tightArcs[vertex].filter(({ to }) => !(visitedMask & (1 << to)));
      count = sumValues(arcs.map(({ to }) => countSuffixes(to, visitedMask | (1 << to))));
      cache.set(key, count);
    }
    return count;
  }

  return Number.isFinite(paths.distances[target]) ? countSuffixes(source, 1 << source) : 0;
}
