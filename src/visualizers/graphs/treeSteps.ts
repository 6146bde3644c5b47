import { listComponents } from '@/math/graphs/connectivity';
import {
  runKruskal,
  runPrim,
  sumEdgeWeights,
  type PrimAddition,
} from '@/math/graphs/spanningForest';
import { formatCount } from '@/study/formatText';

import type { ColorRole } from '../model/marks';
import { formatEdge, formatVertices, formatWeight } from './editor/formatGraph';
import { toGraph, type GraphData } from './editor/graphData';
import { EDGE_STYLES, VERTEX_STYLES } from './editor/graphStyles';
import type { EdgeStyle, GraphStep, VertexStyle } from './editor/presentation';

/** The state of a growing forest at one step. */
interface ForestSnapshot {
  sentence: string;
  /** In the order in which they were added. */
  forestEdges: number[];
  /** The edge that this step decides. */
  activeEdge?: number;
  /** The vertex that this step adds to a tree. */
  activeVertex?: number;
  rejectedEdges?: number[];
  candidateEdges?: number[];
}

/** Accent and coral are left for the active and the rejected edges. */
const TREE_COLORS: ColorRole[] = ['teal', 'blue', 'ink', 'quiet'];

function formatWeightedEdge(data: GraphData, edgeIndex: number): string {
  const edge = data.edges[edgeIndex];
  return `${formatEdge(data, edge)} (${formatWeight(edge.weight)})`;
}

export function traceKruskal(data: GraphData): ForestSnapshot[] {
  const sentence =
    'Each vertex starts as a piece of its own. Take the edges from lightest to heaviest.';
  const snapshots: ForestSnapshot[] = [{ sentence, forestEdges: [] }];
  const forestEdges: number[] = [];
  const rejectedEdges: number[] = [];
  for (const { edgeIndex, isAccepted } of runKruskal(toGraph(data))) {
    const { from, to } = data.edges[edgeIndex];
    const edgeText = formatWeightedEdge(data, edgeIndex);
    (isAccepted ? forestEdges : rejectedEdges).push(edgeIndex);
    snapshots.push({
      sentence: isAccepted
        ? `Accept ${edgeText}: no edge left is lighter, and it joins two separate pieces.`
        : `Skip ${edgeText}: ${formatVertices(data, [from, to])} are already connected, so it would close a cycle.`,
      forestEdges: [...forestEdges],
      rejectedEdges: [...rejectedEdges],
      activeEdge: edgeIndex,
    });
  }
  return snapshots;
}

function explainAddition(data: GraphData, additions: PrimAddition[], index: number): string {
  const { vertex, edgeIndex } = additions[index];
  const { name } = data.vertices[vertex];
  if (index === 0) {
    return `Start the tree at ${name}. The edges that leave the tree are dashed.`;
  }
  if (edgeIndex === null) {
    return `No edge leaves the tree, so start another one at ${name}.`;
  }
  const candidateCount = additions[index - 1].crossingEdges.length;
  const reason =
    candidateCount === 1
      ? 'it was the only edge leaving the tree'
      : `none of the ${candidateCount} edges leaving the tree was lighter`;
  return `Add ${formatWeightedEdge(data, edgeIndex)} to reach ${name}: ${reason}.`;
}

export function tracePrim(data: GraphData, source: number): ForestSnapshot[] {
  const additions = runPrim(toGraph(data), source);
  return additions.map(({ vertex, edgeIndex, crossingEdges }, index) => ({
    sentence: explainAddition(data, additions, index),
    forestEdges: additions.slice(0, index + 1).flatMap((addition) => addition.edgeIndex ?? []),
    activeEdge: edgeIndex ?? undefined,
    activeVertex: vertex,
    candidateEdges: crossingEdges,
  }));
}

export function createFinalSnapshot(
  data: GraphData,
  { forestEdges, rejectedEdges }: ForestSnapshot,
): ForestSnapshot {
  const treeCount = data.vertices.length - forestEdges.length;
  const sentence =
    treeCount === 1
      ? `Stop at ${formatCount(forestEdges.length, 'edge')}: every vertex is connected, so one more would close a cycle.`
      : `No edge joins the ${treeCount} pieces, so the result is a minimum spanning forest.`;
  return { sentence, forestEdges, rejectedEdges };
}

/** Gives each tree of two or more vertices a colour. */
function listTreeStyles(data: GraphData, forestEdges: number[]): VertexStyle[] {
  const edges = forestEdges.map((index) => data.edges[index]);
  const components = listComponents({ vertexCount: data.vertices.length, edges });
  // Ordering trees by their first edge keeps their colours as newer trees appear.
  const trees = [
    ...new Set(edges.map(({ from }) => components.find((tree) => tree.includes(from)))),
  ];
  return data.vertices.map((_, vertex) => {
    const treeIndex = trees.findIndex((tree) => tree?.includes(vertex));
    return treeIndex === -1
      ? VERTEX_STYLES.plain
      : { color: TREE_COLORS[treeIndex % TREE_COLORS.length], isFilled: true };
  });
}

function getEdgeStyle(
  snapshot: ForestSnapshot,
  edgeIndex: number,
  treeColor: ColorRole,
): EdgeStyle {
  const isInForest = snapshot.forestEdges.includes(edgeIndex);
  if (edgeIndex === snapshot.activeEdge) {
    return isInForest ? EDGE_STYLES.active : EDGE_STYLES.conflict;
  }
  if (isInForest) {
    return { ...EDGE_STYLES.tree, color: treeColor };
  }
  if (snapshot.rejectedEdges?.includes(edgeIndex)) {
    return EDGE_STYLES.rejected;
  }
  return snapshot.candidateEdges?.includes(edgeIndex) ? EDGE_STYLES.candidate : EDGE_STYLES.unused;
}

/** `sortedEdges` lists the edge indices in the order of the rows of the edge table. */
export function buildForestStep(
  data: GraphData,
  snapshot: ForestSnapshot,
  sortedEdges: number[],
): GraphStep {
  const { sentence, forestEdges, activeEdge, activeVertex } = snapshot;
  const treeStyles = listTreeStyles(data, forestEdges);
  const weight = sumEdgeWeights(toGraph(data), forestEdges);
  return {
    sentence,
    figures: [
      { label: 'Total weight', value: formatWeight(weight), color: 'teal' },
      { label: 'Edges chosen', value: `${forestEdges.length} of ${data.vertices.length - 1}` },
    ],
    vertexStyles: treeStyles.map((style, vertex) =>
      vertex === activeVertex ? VERTEX_STYLES.active : style,
    ),
    edgeStyles: data.edges.map(({ from }, index) =>
      getEdgeStyle(snapshot, index, treeStyles[from].color),
    ),
    tableRow: activeEdge === undefined ? undefined : sortedEdges.indexOf(activeEdge),
  };
}
