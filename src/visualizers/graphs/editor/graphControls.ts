import { formatCount } from '@/study/formatText';

import type { Action, ActionsControl, SliderControl, TableControl } from '../../model/controls';
import { clearStep, type State } from '../../model/state';
import { buildExampleControl, listDataExamples } from '../../parts/exampleControl';
import { formatEdge } from './formatGraph';
import type { Drawing, GraphData } from './graphData';
import {
  addVertex,
  arrangeInRing,
  createBlankDrawing,
  findFreePosition,
  removeEdge,
} from './graphEdits';
import { setDrawing, setSelection } from './graphTaps';

const WEIGHT_RANGE = { min: -10, max: 20, step: 1 };

/** Returns a slider for the weight of the selected edge, if there is one. */
export function listWeightSliders({ data }: State<GraphData>): SliderControl[] {
  if (data.selection?.kind !== 'edge') {
    return [];
  }
  const path = ['data', 'edges', data.selection.index, 'weight'];
  return [{ kind: 'slider', label: 'Edge weight', path, color: 'yellow', ...WEIGHT_RANGE }];
}

export function buildWeightTable<Data extends GraphData>(state: State<Data>): TableControl<Data> {
  const { data } = state;
  return {
    kind: 'table',
    label: 'Weights',
    collapsedNote: formatCount(data.edges.length, 'edge'),
    rows: data.edges.map((edge, index) => {
      const name = formatEdge(data, edge);
      return {
        label: name,
        cells: [
          { kind: 'number', label: `Weight of ${name}`, path: ['data', 'edges', index, 'weight'] },
        ],
        remove: {
          label: `Remove ${name}`,
          apply: () => setDrawing(state, removeEdge(data, index)),
        },
      };
    }),
  };
}

export function buildEditActions<Data extends GraphData>(
  state: State<Data>,
  extraActions: Action<Data>[] = [],
): ActionsControl<Data> {
  const { data } = state;
  return {
    kind: 'actions',
    label: 'Edit the graph',
    actions: [
      {
        label: 'Add vertex',
        apply: () => setDrawing(state, addVertex(data, findFreePosition(data))),
      },
      { label: 'Ring layout', apply: () => setDrawing(state, arrangeInRing(data)) },
      { label: 'Clear', apply: () => setDrawing(state, createBlankDrawing()) },
      ...extraActions,
    ],
  };
}

/** `examples` maps each button's label to a drawing and any other fields that go with it. */
export function buildGraphExampleControl<Data extends GraphData>(
  state: State<Data>,
  examples: Record<string, Drawing & Partial<Data>>,
): ActionsControl<Data> {
  return buildExampleControl(
    clearStep(setSelection(state, null)),
    listDataExamples<Data>(examples),
  );
}
