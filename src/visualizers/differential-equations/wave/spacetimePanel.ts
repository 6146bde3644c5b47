import type { ColorRole, Coordinates, Handle, LegendMark, Mark, Point } from '../../model/marks';
import { setValues } from '../../model/state';
import type { View, ViewFit } from '../../model/view';
import { fitInterval } from '../../parts/fitting';
import { snapPoint } from '../../parts/snapping';
import { clampToString, type WavePanel, type WaveProblem, type WaveState } from './waveProblem';

const MAX_REFLECTION_COUNT = 24;
const LAYER_OPACITY = 0.3;
const LOWER_MARGIN_SHARE = 0.14;
const UPPER_MARGIN_SHARE = 0.32;
const SHADING_ENTRIES: LegendMark['entries'] = [
  { text: 'u > 0', color: 'teal' },
  { text: 'u < 0', color: 'accent' },
];

function fitView({ prepared: { domain } }: WaveProblem): ViewFit {
  const [xMin, xMax] = fitInterval([domain.xMin, domain.xMax]);
  const duration = domain.yMax;
  return {
    xMin,
    xMax,
    yMin: -LOWER_MARGIN_SHARE * duration,
    yMax: (1 + UPPER_MARGIN_SHARE) * duration,
  };
}

/** Follows the wave that arrives travelling in `direction` back to t = 0, through its reflections. */
function buildCharacteristicMarks(state: WaveState, direction: number, color: ColorRole): Mark[] {
  'worklet';
  const { c } = state.values;
  let x = clampToString(state, state.values.x);
  let t = state.values.t;
  let heading = -direction;
  const path = [x, t];
  for (let count = 0; count <= MAX_REFLECTION_COUNT && t > 0; count += 1) {
    const unreflectedX = x + heading * c * t;
    const nextX = clampToString(state, unreflectedX);
    t = Math.abs(unreflectedX - nextX) / c;
    x = nextX;
    heading = -heading;
    path.push(x, t);
  }
  return [
    { kind: 'curve', pieces: [path], color },
    { kind: 'points', coordinates: t === 0 ? [x, 0] : [], color },
  ];
}

function buildLayerMarks(layers: Coordinates[][], color: ColorRole): Mark[] {
  'worklet';
  return layers.map((pieces) => ({ kind: 'region', pieces, color, opacity: LAYER_OPACITY }));
}

function buildMarks({ state, prepared }: WaveProblem): Mark[] {
  'worklet';
  const { t } = state.values;
  const { xMin, xMax, yMax } = prepared.domain;
  const shadingEntries = prepared.crestLayers.length > 0 ? SHADING_ENTRIES : [];
  return [
    ...buildLayerMarks(prepared.crestLayers, 'teal'),
    ...buildLayerMarks(prepared.troughLayers, 'accent'),
    { kind: 'rects', coordinates: [xMin, 0, xMax, yMax], color: 'outline', outlineWidth: 1 },
    { kind: 'axes', x: { ticks: 'none' }, hidesGrid: true },
    { kind: 'curve', pieces: [[xMin, t, xMax, t]], color: 'ink', width: 1, dashed: true },
    ...buildCharacteristicMarks(state, 1, 'coral'),
    ...buildCharacteristicMarks(state, -1, 'blue'),
    { kind: 'legend', entries: [{ text: 'time t ↑', color: 'ink' }, ...shadingEntries] },
  ];
}

function listHandles({ state }: WaveProblem): Handle[] {
  'worklet';
  const x = clampToString(state, state.values.x);
  return [{ id: 'event', label: 'Place and time', x, y: state.values.t, color: 'yellow' }];
}

function moveProbe({ state }: WaveProblem, point: Point, view: View): WaveState {
  'worklet';
  const { x, y } = snapPoint(point, view);
  return setValues(state, { x: clampToString(state, x), t: Math.max(0, y) });
}

/** The x–t plane, with the two characteristics that meet at the selected point. */
export const spacetimePanel: WavePanel = {
  frame: { left: 0, top: 0.5, width: 1, height: 0.5 },
  fitView,
  buildMarks,
  listHandles,
  moveHandle: moveProbe,
  handleTap: moveProbe,
};
