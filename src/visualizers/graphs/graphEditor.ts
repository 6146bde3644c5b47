import { z } from 'zod';

import { assignUnitWeights, createComplement } from '@/math/graphs/graph';

import type { Control } from '../model/controls';
import type { State } from '../model/state';
import type { Visualizer } from '../model/visualizer';
import { buildChoiceControl } from '../parts/controlBuilders';
import { buildEditActions, buildGraphExampleControl } from './editor/graphControls';
import { GRAPH_FIELDS, isValidGraph, toGraph, type GraphData } from './editor/graphData';
import { createGraphPanel } from './editor/graphPanel';
import { setDrawing } from './editor/graphTaps';
import {
  getGraphReadout,
  memoizeByStructure,
  type GraphPresentation,
  type GraphProblem,
} from './editor/presentation';
import { DEFAULT_PROPERTY_GRAPH, PROPERTY_EXAMPLES } from './graphExamples';
import { buildAdjacencyTable, listGraphFacts } from './graphFacts';
import type { PropertyView } from './propertyStyles';
import {
  presentBipartition,
  presentColoring,
  presentComponents,
  presentDegrees,
  presentMatching,
} from './propertyViews';
import { presentEulerTrail, presentHamiltonianWalk } from './tourViews';

const propertySchema = z.enum([
  'coloring',
  'degrees',
  'euler',
  'components',
  'bipartite',
  'matching',
  'hamilton',
]);

type Property = z.infer<typeof propertySchema>;

interface EditorData extends GraphData {
  property: Property;
}

const PROPERTY_LABELS: Record<Property, string> = {
  coloring: 'Colouring',
  degrees: 'Degrees',
  euler: 'Euler',
  components: 'Components',
  bipartite: 'Bipartite',
  matching: 'Matching',
  hamilton: 'Hamilton',
};

const PRESENTERS: Record<Property, (data: GraphData) => PropertyView> = {
  coloring: presentColoring,
  degrees: presentDegrees,
  euler: presentEulerTrail,
  components: presentComponents,
  bipartite: presentBipartition,
  matching: presentMatching,
  hamilton: presentHamiltonianWalk,
};

function presentProperty(data: EditorData): GraphPresentation {
  const { steps, message, badgeCaption } = PRESENTERS[data.property](data);
  const sizeFigures = [
    { label: 'Vertices', value: String(data.vertices.length) },
    { label: 'Edges', value: String(data.edges.length) },
  ];
  return {
    isWeighted: false,
    vertexRoles: [],
    steps: steps.map((step) => ({ ...step, figures: [...sizeFigures, ...step.figures] })),
    badgeCaption,
    message,
    details: listGraphFacts(data),
    tables: [buildAdjacencyTable(data)],
  };
}

function applyComplement(state: State<EditorData>): State<EditorData> {
  const { edges } = assignUnitWeights(createComplement(toGraph(state.data)));
  return setDrawing(state, { vertices: state.data.vertices, edges });
}

function listControls({ state }: GraphProblem<EditorData>): Control<EditorData>[] {
  return [
    buildChoiceControl(state, 'property', 'Show', PROPERTY_LABELS),
    buildEditActions(state, [
      { label: 'Take the complement', apply: () => applyComplement(state) },
    ]),
    buildGraphExampleControl(state, PROPERTY_EXAMPLES),
  ];
}

export const graphEditor: Visualizer<EditorData, GraphPresentation> = {
  id: 'graph-editor',
  hint: 'Drag a vertex to move it, tap two in turn to join or part them, or tap an empty spot to add one.',
  detailsLabel: 'Facts',
  data: {
    schema: z.strictObject({ ...GRAPH_FIELDS, property: propertySchema }).refine(isValidGraph),
    defaults: { ...DEFAULT_PROPERTY_GRAPH, selection: null, property: 'coloring' },
  },
  prepare: memoizeByStructure(presentProperty),
  listControls,
  getReadout: getGraphReadout,
  panels: [createGraphPanel()],
};
