import type { Pass, Relaxation } from '@/math/graphs/bellmanFord';
import type { Arc } from '@/math/graphs/graph';
import { PathSearch, type Labels } from '@/math/graphs/PathSearch';
import { runBreadthFirstSearch, runDijkstra, type Visit } from '@/math/graphs/vertexSearches';
import { sumValues } from '@/math/scalars';
import { formatList } from '@/study/formatText';

import { formatEdge, formatVertices, formatWalk, formatWeight } from './editor/formatGraph';
import type { PathProblem } from './pathProblem';
import type { SearchSnapshot, SearchTrace } from './pathSteps';

/** Above this, Bellman–Ford plays one pass per step instead of one relaxation. */
const MAX_PLAYED_RELAXATIONS = 20;

function createInitialSnapshot({ data, graph, source }: PathProblem): SearchSnapshot {
  return {
    sentence: `The start ${data.vertices[source].name} has label 0. Every other label is ∞, as no route is known yet.`,
    labels: new PathSearch(graph, source).getLabels(),
  };
}

/** Gives "d(B) to 2 + 3 = 5". `labels` holds the distances after the arc was relaxed. */
function formatImprovement({ data, graph }: PathProblem, arc: Arc, { distances }: Labels): string {
  const { weight } = graph.edges[arc.edgeIndex];
  const sum = `${formatWeight(distances[arc.from])} ${weight < 0 ? '−' : '+'} ${formatWeight(Math.abs(weight))}`;
  return `d(${data.vertices[arc.to].name}) to ${sum} = ${formatWeight(distances[arc.to])}`;
}

function traceVisits(
  problem: PathProblem,
  visits: Visit[],
  rowHeading: string,
  explainVisit: (visit: Visit, index: number) => string,
): SearchTrace {
  const { data } = problem;
  const order = visits.map(({ vertex }) => vertex);
  const snapshots = visits.map((visit, index): SearchSnapshot => ({
    sentence: explainVisit(visit, index),
    labels: visit,
    settledVertices: order.slice(0, index),
    activeVertex: visit.vertex,
    improvingArcs: visit.improvingArcs,
    tableRow: index,
  }));
  return {
    snapshots: [createInitialSnapshot(problem), ...snapshots],
    rowHeading,
    rows: visits.map((visit) => ({ name: data.vertices[visit.vertex].name, labels: visit })),
    finalLabels: visits[visits.length - 1],
    order: { label: `${rowHeading} in order`, value: formatWalk(data, order) },
  };
}

export function traceBreadthFirstSearch(problem: PathProblem): SearchTrace {
  const { data, graph, source } = problem;
  // Padding sorts "2" before "10".
  const sortKeys = data.vertices.map(({ name }) => name.padStart(2));
  const visits = runBreadthFirstSearch(graph, source, (first, second) =>
    sortKeys[first] < sortKeys[second] ? -1 : 1,
  );
  return traceVisits(problem, visits, 'Visited', ({ vertex, improvingArcs, distances }, index) => {
    const addedNames = formatVertices(
      data,
      improvingArcs.map((arc) => arc.to),
    );
    const queue = visits
      .slice(index + 1)
      .map((visit) => visit.vertex)
      .filter((laterVertex) => distances[laterVertex] < Infinity);
    const outcome =
      addedNames === ''
        ? 'It has no unseen neighbour.'
        : `It reaches ${addedNames} at level ${distances[vertex] + 1}.`;
    const queueText =
      queue.length === 0 ? 'The queue is empty.' : `Queue: ${formatWalk(data, queue)}.`;
    return `Visit ${data.vertices[vertex].name}, the oldest in the queue. ${outcome} ${queueText}`;
  });
}

export function traceDijkstra(problem: PathProblem): SearchTrace {
  const { data, graph, source } = problem;
  return traceVisits(problem, runDijkstra(graph, source), 'Settled', (visit) => {
    const improvements = visit.improvingArcs.map((arc) => formatImprovement(problem, arc, visit));
    const label = formatWeight(visit.distances[visit.vertex]);
    return `Settle ${data.vertices[visit.vertex].name}, as ${label} is the smallest unsettled label. It lowers ${formatList(improvements) || 'no unsettled label'}.`;
  });
}

function explainPass({ data }: PathProblem, { relaxations }: Pass, passNumber: number): string {
  if (relaxations.length === 0) {
    return `Pass ${passNumber} lowers nothing, so every label is final.`;
  }
  const loweredNames = formatVertices(data, [...new Set(relaxations.map(({ arc }) => arc.to))]);
  return passNumber < data.vertices.length
    ? `Pass ${passNumber} is over. It lowered ${loweredNames}, so another pass is needed.`
    : `Pass ${passNumber} is one more than any path needs, yet it lowered ${loweredNames}. Only a negative cycle can do that.`;
}

export function traceBellmanFord(problem: PathProblem): SearchTrace {
  const { data, solution } = problem;
  const { passes } = solution;
  const relaxationCount = sumValues(passes.map((pass) => pass.relaxations.length));

  function createRelaxationSnapshot(relaxation: Relaxation, passIndex: number): SearchSnapshot {
    const { arc } = relaxation;
    const improvement = formatImprovement(problem, arc, relaxation);
    return {
      sentence: `Pass ${passIndex + 1}: ${formatEdge(data, arc)} gives a shorter route, so lower ${improvement}.`,
      labels: relaxation,
      improvingArcs: [arc],
    };
  }

  const snapshots = passes.flatMap((pass, passIndex): SearchSnapshot[] => {
    const playedRelaxations = relaxationCount <= MAX_PLAYED_RELAXATIONS ? pass.relaxations : [];
    return [
      ...playedRelaxations.map((relaxation) => createRelaxationSnapshot(relaxation, passIndex)),
      { sentence: explainPass(problem, pass, passIndex + 1), labels: pass, tableRow: passIndex },
    ];
  });
  return {
    snapshots: [createInitialSnapshot(problem), ...snapshots],
    rowHeading: 'Pass',
    rows: passes.map((pass, index) => ({ name: String(index + 1), labels: pass })),
    finalLabels: solution,
    order: {
      label: 'Edge order in each pass',
      value: data.edges.map((edge) => formatEdge(data, edge)).join(', ') || 'none',
    },
  };
}
