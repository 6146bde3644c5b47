import { listIndices } from '../scalars';
import { isBridge, listComponents } from './connectivity';
import { filterEdges, listDegrees, type Arc, type Graph } from './graph';

export interface TrailArc extends Arc {
  /** Whether no other unused edge touched `from`. */
  isForced: boolean;
}

export function listOddVertices(graph: Graph): number[] {
  const degrees = listDegrees(graph);
  return listIndices(graph.vertexCount).filter((vertex) => degrees[vertex] % 2 === 1);
}

/** Whether all the edges lie in one component. Isolated vertices do not matter. */
export function hasConnectedEdges(graph: Graph): boolean {
  return listComponents(graph).filter((component) => component.length > 1).length === 1;
}

/** Fleury's algorithm. Returns null if `graph` has no edges or no Euler trail. */
export function findEulerTrail(graph: Graph): TrailArc[] | null {
  const oddVertices = listOddVertices(graph);
  if (oddVertices.length > 2 || !hasConnectedEdges(graph)) {
    return null;
  }
  const trail: TrailArc[] = [];
  let vertex = oddVertices[0] ?? graph.edges[0].from;
  let remainder = graph;
  while (remainder.edges.length > 0) {
    const candidates = remainder.edges.filter(({ from, to }) => from === vertex || to === vertex);
    const edge = candidates.find((candidate) => !isBridge(remainder, candidate)) ?? candidates[0];
    const nextVertex = edge.from === vertex ? edge.to : edge.from;
    trail.push({
      from: vertex,
      to: nextVertex,
      edgeIndex: graph.edges.indexOf(edge),
      isForced: candidates.length === 1,
    });
    remainder = filterEdges(remainder, (other) => other !== edge);
    vertex = nextVertex;
  }
  return trail;
}
