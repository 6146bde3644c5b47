import { toFraction } from '../exactFraction';
import { sumFractions } from '../linear/exactMatrix';
import { listIndices } from '../scalars';
import { areConnected, mergeComponents } from './connectivity';
import { filterEdges, type WeightedGraph } from './graph';

interface KruskalDecision {
  edgeIndex: number;
  isAccepted: boolean;
}

export interface PrimAddition {
  vertex: number;
  /** Null for the first vertex of a tree. */
  edgeIndex: number | null;
  /** The edges that leave the tree once `vertex` is in it, lightest first. */
  crossingEdges: number[];
}

/** The minimum spanning forests that contain an edge. */
type Membership = 'all' | 'some' | 'none';

/** Tied edges keep their list order. */
export function sortEdgeIndices({ edges }: WeightedGraph): number[] {
  return listIndices(edges.length).sort(
    (first, second) => edges[first].weight - edges[second].weight || first - second,
  );
}

/** Stops as soon as one tree spans the graph. */
export function runKruskal(graph: WeightedGraph): KruskalDecision[] {
  const decisions: KruskalDecision[] = [];
  let roots = listIndices(graph.vertexCount);
  for (const edgeIndex of sortEdgeIndices(graph)) {
    if (roots.every((root) => root === 0)) {
      break;
    }
    const edge = graph.edges[edgeIndex];
    const isAccepted = roots[edge.from] !== roots[edge.to];
    roots = mergeComponents(roots, edge);
    decisions.push({ edgeIndex, isAccepted });
  }
  return decisions;
}

/** Starts a new tree at the lowest unreached vertex whenever no edge leaves the current one. */
export function runPrim(graph: WeightedGraph, source: number): PrimAddition[] {
  const { edges, vertexCount } = graph;
  const sortedEdges = sortEdgeIndices(graph);
  const isReached = new Array<boolean>(vertexCount).fill(false);
  const additions: PrimAddition[] = [];

  function addVertex(vertex: number, edgeIndex: number | null): void {
    isReached[vertex] = true;
    const crossingEdges = sortedEdges.filter(
      (index) => isReached[edges[index].from] !== isReached[edges[index].to],
    );
    additions.push({ vertex, edgeIndex, crossingEdges });
  }

  addVertex(source, null);
  while (additions.length < vertexCount) {
    const { crossingEdges } = additions[additions.length - 1];
    if (crossingEdges.length === 0) {
      addVertex(isReached.indexOf(false), null);
    } else {
      const { from, to } = edges[crossingEdges[0]];
      addVertex(isReached[from] ? to : from, crossingEdges[0]);
    }
  }
  return additions;
}

/** Returns the edge indices of a minimum spanning forest. */
function findMinimumForest(graph: WeightedGraph): number[] {
  return runKruskal(graph).flatMap(({ edgeIndex, isAccepted }) => (isAccepted ? [edgeIndex] : []));
}

/** Adds in exact fractions, so that the result carries no binary noise. */
export function sumEdgeWeights({ edges }: WeightedGraph, edgeIndices: number[]): number {
  return sumFractions(edgeIndices.map((index) => toFraction(edges[index].weight))).valueOf();
}

/** Returns the weight of the second-lightest spanning forest, or null if there is only one. */
export function findSecondForestWeight(graph: WeightedGraph): number | null {
  const forest = findMinimumForest(graph);
  const weights = forest.flatMap((omittedIndex) => {
    const remainder = filterEdges(graph, (_, index) => index !== omittedIndex);
    const alternative = findMinimumForest(remainder);
    return alternative.length === forest.length ? [sumEdgeWeights(remainder, alternative)] : [];
  });
  return weights.length > 0 ? Math.min(...weights) : null;
}

/** Applies the cycle rule and the cut rule to the edge at `edgeIndex`. */
export function classifyEdge(graph: WeightedGraph, edgeIndex: number): Membership {
  const { from, to, weight } = graph.edges[edgeIndex];
  const lighter = filterEdges(graph, (edge) => edge.weight < weight);
  if (areConnected(lighter, from, to)) {
    return 'none';
  }
  const noHeavier = filterEdges(
    graph,
    (edge, index) => index !== edgeIndex && edge.weight <= weight,
  );
  return areConnected(noHeavier, from, to) ? 'some' : 'all';
}
