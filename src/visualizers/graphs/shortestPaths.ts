import { z } from 'zod';

import { findEdgeIndex } from '@/math/graphs/graph';
import { InputError } from '@/math/InputError';

import type { ChoiceControl, Control } from '../model/controls';
import { setData, type State } from '../model/state';
import type { Visualizer } from '../model/visualizer';
import { buildChoiceControl } from '../parts/controlBuilders';
import { formatVertices } from './editor/formatGraph';
import {
  buildEditActions,
  buildGraphExampleControl,
  buildWeightTable,
  listWeightSliders,
} from './editor/graphControls';
import { isValidGraph, toGraph, WEIGHTED_GRAPH_FIELDS } from './editor/graphData';
import { createGraphPanel } from './editor/graphPanel';
import {
  getGraphReadout,
  memoizeByStructure,
  type GraphPresentation,
  type GraphProblem,
} from './editor/presentation';
import { DEFAULT_PATH_GRAPH, PATH_EXAMPLES } from './graphExamples';
import { PATH_ALGORITHMS, solvePathProblem, type PathData } from './pathProblem';
import { describePathCase, listPathDetails, listPathTables } from './pathReadout';
import { buildResultStep, buildSearchStep } from './pathSteps';
import { traceBellmanFord, traceBreadthFirstSearch, traceDijkstra } from './pathTraces';

const ALGORITHM_LABELS = { bfs: 'BFS', dijkstra: 'Dijkstra', bellmanFord: 'Bellman–Ford' };

const TRACERS = {
  bfs: traceBreadthFirstSearch,
  dijkstra: traceDijkstra,
  bellmanFord: traceBellmanFord,
};

function presentPaths(data: PathData): GraphPresentation {
  const problem = solvePathProblem(data);
  const trace = TRACERS[data.algorithm](problem);
  return {
    isWeighted: data.algorithm !== 'bfs',
    vertexRoles: [
      { key: 'source', label: 'Start' },
      { key: 'target', label: 'Goal' },
    ],
    steps: [
      ...trace.snapshots.map((snapshot) => buildSearchStep(problem, snapshot)),
      buildResultStep(problem, trace),
    ],
    badgeCaption: 'Badges show distances',
    message: describePathCase(problem, trace),
    details: listPathDetails(problem, trace),
    tables: listPathTables(problem, trace),
  };
}

function removeDirections(state: State<PathData>): State<PathData> {
  const graph = toGraph(state.data);
  const twoWayEdge = graph.edges.find(
    ({ from, to }, index) => findEdgeIndex(graph, to, from) > index,
  );
  if (twoWayEdge) {
    const ends = formatVertices(state.data, [twoWayEdge.from, twoWayEdge.to]);
    throw new InputError(`First remove one of the two arrows between ${ends}`);
  }
  return setData(state, { isDirected: false });
}

function buildDirectionChoice(state: State<PathData>): ChoiceControl<PathData> {
  return {
    kind: 'choice',
    label: 'Edges',
    options: [
      { value: 'undirected', label: 'Undirected' },
      { value: 'directed', label: 'Directed' },
    ],
    selected: state.data.isDirected ? 'directed' : 'undirected',
    select: (value) =>
      value === 'directed' ? setData(state, { isDirected: true }) : removeDirections(state),
  };
}

function listControls({ state, prepared }: GraphProblem<PathData>): Control<PathData>[] {
  return [
    ...(prepared.isWeighted ? listWeightSliders(state) : []),
    buildChoiceControl(state, 'algorithm', 'Algorithm', ALGORITHM_LABELS),
    buildDirectionChoice(state),
    ...(prepared.isWeighted ? [buildWeightTable(state)] : []),
    buildEditActions(state),
    buildGraphExampleControl(state, PATH_EXAMPLES),
  ];
}

export const shortestPaths: Visualizer<PathData, GraphPresentation> = {
  id: 'shortest-paths',
  hint: 'Tap an edge to change it, or tap a vertex to join it to another or make it the start or the goal.',
  detailsLabel: 'Labels',
  data: {
    schema: z
      .strictObject({
        ...WEIGHTED_GRAPH_FIELDS,
        algorithm: z.enum(PATH_ALGORITHMS),
        isDirected: z.boolean(),
        source: z.string(),
        target: z.string(),
      })
      .refine(isValidGraph),
    defaults: { ...DEFAULT_PATH_GRAPH, selection: null, algorithm: 'dijkstra' },
  },
  prepare: memoizeByStructure(presentPaths),
  listControls,
  getReadout: getGraphReadout,
  panels: [createGraphPanel()],
};
