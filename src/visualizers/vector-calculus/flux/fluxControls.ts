import type { ChoiceControl, Control, TableControl } from '../../model/controls';
import { setData, type State } from '../../model/state';
import { buildChoiceControl, buildExpressionControl } from '../../parts/controlBuilders';
import { buildExampleControl, type Example } from '../../parts/exampleControl';
import { CAMERA_CONTROLS } from '../../parts/spaceTurntable';
import {
  listComponentControls,
  listConstantSliders,
  listSliders,
  PLANE_VARIABLES,
  SPACE_VARIABLES,
} from '../fieldInput';
import type { FluxData, FluxProblem } from './fluxModel';

const THEOREM_LABELS = { gauss: 'Gauss', stokes: 'Stokes' };
const SHAPE_LABELS = { sphere: 'Sphere', cap: 'Cap', cylinder: 'Cylinder', box: 'Box' };
const ON_ORIGIN = { x0: 0, y0: 0, z0: 0, base: 0 };

const EXAMPLES: Example<FluxData>[] = [
  {
    label: 'Flat top',
    expr: '3',
    data: { shape: 'cylinder' },
    values: { ...ON_ORIGIN, radius: 2 },
  },
  {
    label: 'Cone',
    expr: '2−sqrt(x²+y²)',
    data: { shape: 'cylinder' },
    values: { ...ON_ORIGIN, radius: 2 },
  },
  {
    label: 'Paraboloid',
    expr: '4−x²−y²',
    data: { shape: 'cylinder' },
    values: { ...ON_ORIGIN, radius: 2 },
  },
  {
    label: 'Unit cube',
    expr: '1',
    data: { shape: 'box', xRange: [0, 1], yRange: [0, 1] },
    values: ON_ORIGIN,
  },
];

const RANGE_TABLE: TableControl<FluxData> = {
  kind: 'table',
  label: 'Rectangle',
  columnLabels: ['From', 'To'],
  rows: ['x', 'y'].map((axisName) => ({
    label: axisName,
    cells: ['Least', 'Greatest'].map((boundName, index) => ({
      kind: 'number',
      label: `${boundName} ${axisName}`,
      path: ['data', `${axisName}Range`, index],
    })),
  })),
};

/** A whole sphere has no edge, so choosing Stokes opens it into a cap. */
function buildTheoremChoice(state: State<FluxData>): ChoiceControl<FluxData> {
  const choice = buildChoiceControl(state, 'theorem', 'Theorem', THEOREM_LABELS);
  function selectTheorem(theorem: string): State<FluxData> {
    const needsEdge = theorem === 'stokes' && state.data.shape === 'sphere';
    return setData(choice.select(theorem), { shape: needsEdge ? 'cap' : state.data.shape });
  }
  return { ...choice, select: selectTheorem };
}

function listShapeControls(state: State<FluxData>): Control<FluxData>[] {
  const topControl = buildExpressionControl(state, { label: 'Top z', variables: PLANE_VARIABLES });
  switch (state.data.shape) {
    case 'sphere':
      return listSliders(['radius', 'x0', 'y0', 'z0'], 'accent');
    case 'cap':
      return listSliders(['base', 'radius', 'x0', 'y0', 'z0'], 'accent');
    case 'cylinder':
      return [topControl, ...listSliders(['base', 'radius', 'x0', 'y0'], 'accent')];
    case 'box':
      return [topControl, ...listSliders(['base'], 'accent'), RANGE_TABLE];
  }
}

export function listFluxControls({ state, prepared }: FluxProblem): Control<FluxData>[] {
  const hasTypedTop = state.data.shape === 'cylinder' || state.data.shape === 'box';
  const topFormulas = hasTypedTop ? [prepared.top.expression] : [];
  return [
    buildTheoremChoice(state),
    buildChoiceControl(state, 'shape', 'Surface', SHAPE_LABELS),
    ...listConstantSliders([...prepared.field.components, ...topFormulas]),
    ...listComponentControls(state, SPACE_VARIABLES),
    ...listShapeControls(state),
    ...CAMERA_CONTROLS,
    buildExampleControl(state, EXAMPLES),
  ];
}
