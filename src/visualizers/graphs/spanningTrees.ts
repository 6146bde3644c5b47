import { z } from 'zod';

import { sortEdgeIndices } from '@/math/graphs/spanningForest';

import type { Control } from '../model/controls';
import type { Visualizer } from '../model/visualizer';
import { buildChoiceControl } from '../parts/controlBuilders';
import {
  buildEditActions,
  buildGraphExampleControl,
  buildWeightTable,
  listWeightSliders,
} from './editor/graphControls';
import {
  findVertexIndex,
  isValidGraph,
  toGraph,
  WEIGHTED_GRAPH_FIELDS,
  type GraphData,
} from './editor/graphData';
import { createGraphPanel } from './editor/graphPanel';
import {
  getGraphReadout,
  memoizeByStructure,
  type GraphPresentation,
  type GraphProblem,
} from './editor/presentation';
import { DEFAULT_TREE_GRAPH, TREE_EXAMPLES } from './graphExamples';
import { describeForest } from './treeReadout';
import { buildForestStep, createFinalSnapshot, traceKruskal, tracePrim } from './treeSteps';

interface TreeData extends GraphData {
  algorithm: 'kruskal' | 'prim';
  /** The name of the vertex where Prim's algorithm starts. */
  source: string;
}

function presentForest(data: TreeData): GraphPresentation {
  const isPrim = data.algorithm === 'prim';
  const snapshots = isPrim
    ? tracePrim(data, findVertexIndex(data, data.source, 0))
    : traceKruskal(data);
  const finalSnapshot = createFinalSnapshot(data, snapshots[snapshots.length - 1]);
  const sortedEdges = sortEdgeIndices(toGraph(data));
  return {
    isWeighted: true,
    vertexRoles: isPrim ? [{ key: 'source', label: 'Start' }] : [],
    steps: [...snapshots, finalSnapshot].map((snapshot) =>
      buildForestStep(data, snapshot, sortedEdges),
    ),
    ...describeForest(data, finalSnapshot.forestEdges),
  };
}

function listControls({ state }: GraphProblem<TreeData>): Control<TreeData>[] {
  return [
    ...listWeightSliders(state),
    buildChoiceControl(state, 'algorithm', 'Algorithm', { kruskal: 'Kruskal', prim: 'Prim' }),
    buildWeightTable(state),
    buildEditActions(state),
    buildGraphExampleControl(state, TREE_EXAMPLES),
  ];
}

export const spanningTrees: Visualizer<TreeData, GraphPresentation> = {
  id: 'spanning-trees',
  hint: 'Tap an edge to change its weight, tap two vertices in turn to join them, or tap an empty spot to add one.',
  detailsLabel: 'Edges',
  data: {
    schema: z
      .strictObject({
        ...WEIGHTED_GRAPH_FIELDS,
        algorithm: z.enum(['kruskal', 'prim']),
        source: z.string(),
      })
      .refine(isValidGraph),
    defaults: { ...DEFAULT_TREE_GRAPH, selection: null, algorithm: 'kruskal', source: 'A' },
  },
  prepare: memoizeByStructure(presentForest),
  listControls,
  getReadout: getGraphReadout,
  panels: [createGraphPanel()],
};
