import { formatCompact } from '@/math/formatNumber';
import { listWalkEdges, type Arc } from '@/math/graphs/graph';
import { tracePath, type Labels } from '@/math/graphs/PathSearch';

import type { ReadoutFigure } from '../model/readout';
import { formatWalk, formatWeight, listNames } from './editor/formatGraph';
import { WEIGHT_DIGITS } from './editor/graphLayout';
import { EDGE_STYLES, VERTEX_STYLES } from './editor/graphStyles';
import type { EdgeStyle, GraphStep, VertexStyle } from './editor/presentation';
import type { PathProblem } from './pathProblem';

/** The state of a search at one step. */
export interface SearchSnapshot {
  sentence: string;
  labels: Labels;
  settledVertices?: number[];
  activeVertex?: number;
  /** The arcs that lowered a label in this step. */
  improvingArcs?: Arc[];
  tableRow?: number;
}

/** One run of an algorithm, ready to be drawn and tabulated. */
export interface SearchTrace {
  snapshots: SearchSnapshot[];
  /** The heading of the first column of the table of labels. */
  rowHeading: string;
  rows: { name: string; labels: Labels }[];
  finalLabels: Labels;
  order: ReadoutFigure;
}

function getVertexStyle(snapshot: SearchSnapshot, vertex: number): VertexStyle {
  if (vertex === snapshot.activeVertex) {
    return VERTEX_STYLES.active;
  }
  if (snapshot.settledVertices?.includes(vertex)) {
    return VERTEX_STYLES.visited;
  }
  return snapshot.labels.distances[vertex] < Infinity ? VERTEX_STYLES.pending : VERTEX_STYLES.plain;
}

function getEdgeStyle(
  { labels, improvingArcs = [] }: SearchSnapshot,
  edgeIndex: number,
): EdgeStyle {
  if (improvingArcs.some((arc) => arc.edgeIndex === edgeIndex)) {
    return EDGE_STYLES.active;
  }
  const isTreeEdge = labels.parentArcs.some((arc) => arc?.edgeIndex === edgeIndex);
  return isTreeEdge ? EDGE_STYLES.tree : EDGE_STYLES.unused;
}

export function buildSearchStep(
  { data, target }: PathProblem,
  snapshot: SearchSnapshot,
): GraphStep {
  const { sentence, labels, improvingArcs = [], tableRow } = snapshot;
  const reachedCount = labels.distances.filter((distance) => distance < Infinity).length;
  return {
    sentence,
    tableRow,
    figures: [
      {
        label: `d(${data.vertices[target].name}) so far`,
        value: formatWeight(labels.distances[target]),
      },
      { label: 'Reached', value: `${reachedCount} of ${data.vertices.length}`, color: 'teal' },
    ],
    vertexStyles: data.vertices.map((_, vertex) => getVertexStyle(snapshot, vertex)),
    edgeStyles: data.edges.map((_, index) => getEdgeStyle(snapshot, index)),
    badges: labels.distances.map((distance, vertex) => ({
      text: formatCompact(distance, WEIGHT_DIGITS),
      isHighlighted: improvingArcs.some((arc) => arc.to === vertex),
    })),
  };
}

function explainResult({ data, source, target, solution }: PathProblem, labels: Labels): string {
  const [sourceName, targetName] = listNames(data, [source, target]);
  const distance = labels.distances[target];
  if (distance !== solution.distances[target]) {
    return `Dijkstra ends with d(${targetName}) = ${formatWeight(distance)}. That is too high, because it never reopens a settled vertex.`;
  }
  if (distance === Infinity) {
    return `No path leads from ${sourceName} to ${targetName}, so its label stays ∞.`;
  }
  if (distance === -Infinity) {
    return `A route to ${targetName} can lap a negative cycle as often as it likes, so none is shortest.`;
  }
  return source === target
    ? `${targetName} is both the start and the goal. Tap another vertex, then Goal.`
    : `Trace the last improvements back from ${targetName} to ${sourceName} to read off a shortest path.`;
}

function listResultFigures(
  { data, source, target, solution }: PathProblem,
  labels: Labels,
): ReadoutFigure[] {
  const [sourceName, targetName] = listNames(data, [source, target]);
  const trueDistance = formatWeight(solution.distances[target]);
  if (labels.distances[target] !== solution.distances[target]) {
    return [
      {
        label: `Dijkstra’s d(${targetName})`,
        value: formatWeight(labels.distances[target]),
        color: 'coral',
      },
      { label: 'True distance', value: trueDistance, color: 'accent' },
    ];
  }
  return [
    { label: `Distance ${sourceName} to ${targetName}`, value: trueDistance, color: 'accent' },
    { label: 'Shortest path', value: formatWalk(data, tracePath(labels, target)) },
  ];
}

/** Shows the path found. A path that is not shortest, or a negative cycle, is drawn as a conflict. */
export function buildResultStep(
  problem: PathProblem,
  { finalLabels: labels, rows }: SearchTrace,
): GraphStep {
  const { graph, target, solution } = problem;
  const step = buildSearchStep(problem, {
    sentence: explainResult(problem, labels),
    labels,
    settledVertices: labels.distances.flatMap((distance, vertex) =>
      Number.isFinite(distance) ? [vertex] : [],
    ),
    tableRow: rows.length - 1,
  });

  function highlightWalk(walk: number[], style: 'active' | 'conflict'): void {
    for (const vertex of walk) {
      step.vertexStyles[vertex] = VERTEX_STYLES[style];
    }
    for (const edgeIndex of listWalkEdges(graph, walk)) {
      step.edgeStyles[edgeIndex] = EDGE_STYLES[style];
    }
  }

  if (labels.distances[target] === solution.distances[target]) {
    highlightWalk(tracePath(labels, target), 'active');
  } else if (!solution.negativeCycle) {
    highlightWalk(tracePath(labels, target), 'conflict');
    highlightWalk(tracePath(solution, target), 'active');
  }
  highlightWalk(solution.negativeCycle ?? [], 'conflict');
  return { ...step, figures: listResultFigures(problem, labels) };
}
