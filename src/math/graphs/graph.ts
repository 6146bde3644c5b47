import { listIndices } from '../scalars';

/** `from` and `to` are vertex indices. */
export interface Edge {
  from: number;
  to: number;
}

export interface WeightedEdge extends Edge {
  weight: number;
}

export interface Graph<EdgeType extends Edge = Edge> {
  vertexCount: number;
  edges: EdgeType[];
  isDirected?: boolean;
}

export type WeightedGraph = Graph<WeightedEdge>;

/** One direction in which the edge at `edgeIndex` can be traversed. */
export interface Arc extends Edge {
  edgeIndex: number;
}

/** Lists arcs in edge order. An undirected edge gives two. */
export function listArcs({ edges, isDirected }: Graph): Arc[] {
  return edges.flatMap(({ from, to }, edgeIndex) => {
    const arc = { from, to, edgeIndex };
    return isDirected ? [arc] : [arc, { from: to, to: from, edgeIndex }];
  });
}

/** Lists the outgoing arcs of each vertex, ordered by the index of their heads. */
export function buildAdjacencyLists(graph: Graph): Arc[][] {
  const adjacencyLists = listIndices(graph.vertexCount).map((): Arc[] => []);
  listArcs(graph).forEach((arc) => adjacencyLists[arc.from].push(arc));
  return adjacencyLists.map((arcs) => arcs.sort((first, second) => first.to - second.to));
}

/** Bit j of entry i is set if vertices i and j of an undirected graph are adjacent. */
export function buildNeighborMasks({ vertexCount, edges }: Graph): number[] {
  const masks = new Array<number>(vertexCount).fill(0);
  for (const { from, to } of edges) {
    masks[from] |= 1 << to;
    masks[to] |= 1 << from;
  }
  return masks;
}

/** Returns the index of the lowest set bit of a non-zero `mask`. */
export function getFirstVertex(mask: number): number {
  return 31 - Math.clz32(mask & -mask);
}

export function listDegrees(graph: Graph): number[] {
  return buildAdjacencyLists(graph).map((arcs) => arcs.length);
}

/** Returns -1 if no edge leads from `from` to `to`. */
export function findEdgeIndex({ edges, isDirected }: Graph, from: number, to: number): number {
  return edges.findIndex(
    (edge) =>
      (edge.from === from && edge.to === to) ||
      (!isDirected && edge.from === to && edge.to === from),
  );
}

/** Lists the indices of the edges between consecutive vertices of `walk`. */
export function listWalkEdges(graph: Graph, walk: number[]): number[] {
  return walk.slice(1).map((vertex, index) => findEdgeIndex(graph, walk[index], vertex));
}

export function createComplement(graph: Graph): Graph {
  const masks = buildNeighborMasks(graph);
  const vertices = listIndices(graph.vertexCount);
  const edges = vertices.flatMap((from) =>
    vertices.filter((to) => to > from && !(masks[from] & (1 << to))).map((to) => ({ from, to })),
  );
  return { vertexCount: graph.vertexCount, edges };
}

export function filterEdges<EdgeType extends Edge>(
  graph: Graph<EdgeType>,
  predicate: (edge: EdgeType, edgeIndex: number) => boolean,
): Graph<EdgeType> {
  return { ...graph, edges: graph.edges.filter(predicate) };
}

export function assignUnitWeights(graph: Graph): WeightedGraph {
  return { ...graph, edges: graph.edges.map(({ from, to }) => ({ from, to, weight: 1 })) };
}
