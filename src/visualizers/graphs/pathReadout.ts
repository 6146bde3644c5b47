import { countShortestPaths } from '@/math/graphs/bellmanFord';
import { listComponents } from '@/math/graphs/connectivity';
import { listWalkEdges } from '@/math/graphs/graph';
import { tracePath, type Labels } from '@/math/graphs/PathSearch';
import { sumEdgeWeights } from '@/math/graphs/spanningForest';
import { listIndices } from '@/math/scalars';

import type { ReadoutFigure, ReadoutMessage, ReadoutTable } from '../model/readout';
import { formatEdge, formatVertices, formatWalk, formatWeight } from './editor/formatGraph';
import type { PathProblem } from './pathProblem';
import type { SearchTrace } from './pathSteps';

function listWrongVertices({ solution }: PathProblem, { distances }: Labels): number[] {
  return listIndices(distances.length).filter(
    (vertex) => distances[vertex] !== solution.distances[vertex],
  );
}

function describeNegativeCycle({ data, graph }: PathProblem, cycle: number[]): ReadoutMessage {
  const cycleEdges = listWalkEdges(graph, cycle);
  const weight = formatWeight(sumEdgeWeights(graph, cycleEdges));
  const isSingleEdge = cycleEdges[0] === cycleEdges[1];
  const detail = isSingleEdge
    ? `${formatEdge(data, data.edges[cycleEdges[0]])} is undirected, so going there and back adds ${weight}.`
    : `Each lap of ${formatWalk(data, cycle)} adds ${weight}.`;
  return { tone: 'warning', title: 'Negative cycle', detail };
}

export function describePathCase(
  problem: PathProblem,
  trace: SearchTrace,
): ReadoutMessage | undefined {
  const { data, graph, source, solution } = problem;
  if (solution.negativeCycle) {
    return describeNegativeCycle(problem, solution.negativeCycle);
  }
  const wrongVertices = listWrongVertices(problem, trace.finalLabels);
  if (wrongVertices.length > 0) {
    const detail = `Dijkstra gets ${formatVertices(data, wrongVertices)} wrong. Use Bellman–Ford.`;
    return { tone: 'warning', title: 'Negative edge', detail };
  }
  const unreached = listIndices(graph.vertexCount).filter(
    (vertex) => solution.distances[vertex] === Infinity,
  );
  if (unreached.length > 0) {
    return {
      tone: 'warning',
      title: listComponents(graph).length > 1 ? 'Disconnected' : 'Unreachable',
      detail: `${formatVertices(data, unreached)} cannot be reached from ${data.vertices[source].name}.`,
    };
  }
  if (graph.edges.some((edge) => edge.weight < 0)) {
    const detail =
      data.algorithm === 'dijkstra'
        ? 'Dijkstra is right here, but that is not guaranteed.'
        : 'No cycle is negative, so Bellman–Ford is right.';
    return { tone: 'info', title: 'Negative edge', detail };
  }
  return undefined;
}

export function listPathDetails(
  { data, source, target, solution }: PathProblem,
  trace: SearchTrace,
): ReadoutFigure[] {
  const label = `Shortest paths to ${data.vertices[target].name}`;
  return [trace.order, { label, value: String(countShortestPaths(solution, source, target)) }];
}

export function listPathTables(problem: PathProblem, trace: SearchTrace): ReadoutTable[] {
  const names = problem.data.vertices.map(({ name }) => name);
  // The algorithm's own paths are preferred, so that ties are broken as in the picture.
  const isCorrect = listWrongVertices(problem, trace.finalLabels).length === 0;
  const trueLabels = isCorrect ? trace.finalLabels : problem.solution;
  return [
    {
      title: 'Labels',
      columnLabels: [trace.rowHeading, ...names],
      rows: trace.rows.map(({ name, labels }) => [name, ...labels.distances.map(formatWeight)]),
    },
    {
      title: `True distances from ${names[problem.source]}`,
      columnLabels: ['To', 'Distance', 'Path'],
      rows: names.map((name, vertex) => [
        name,
        formatWeight(trueLabels.distances[vertex]),
        formatWalk(problem.data, tracePath(trueLabels, vertex)),
      ]),
      highlightedRows: [problem.target],
    },
  ];
}
