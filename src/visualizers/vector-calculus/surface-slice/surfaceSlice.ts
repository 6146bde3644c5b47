import { clampValue } from '@/math/scalars';

import type { Control } from '../../model/controls';
import type { Handle } from '../../model/marks';
import { setValues, type NoData, type State } from '../../model/state';
import type { View } from '../../model/view';
import type { HandleMove, Visualizer } from '../../model/visualizer';
import { buildExpressionControl } from '../../parts/controlBuilders';
import { buildExampleControl, type Example } from '../../parts/exampleControl';
import { snapValue } from '../../parts/snapping';
import { createSpaceCamera, projectSpacePoint, unprojectAtHeight } from '../../parts/spaceCamera';
import {
  CAMERA_CONTROLS,
  getTurnHandle,
  TURN_HANDLE_ID,
  turnCamera,
} from '../../parts/spaceTurntable';
import {
  prepareSurface,
  SURFACE_VARIABLES,
  type PreparedSurface,
  type SliceProblem,
} from './sliceModel';
import { getSliceReadout } from './sliceReadout';
import { buildSurfaceSliceMarks } from './sliceScene';

/** A dragged point snaps to at most this many positions across the window. */
const SNAP_POSITION_COUNT = 100;
/** A drag stops this share of the width inside the window, since crossing its edge moves it. */
const WINDOW_MARGIN_SHARE = 0.02;

const EXAMPLE_VALUES = { x0: 1, y0: 0.5, halfWidth: 2 };

const EXAMPLES: Example<NoData>[] = [
  { label: 'Bowl', expr: 'x²+y²', values: EXAMPLE_VALUES },
  { label: 'Saddle', expr: 'y²−x²', values: EXAMPLE_VALUES },
  { label: 'Waves', expr: 'sin(x)cos(y)', values: EXAMPLE_VALUES },
  { label: 'Cubic', expr: 'x³−12x+y²+2y', values: { x0: 2, y0: -1, halfWidth: 4 } },
];

function listControls({ state }: SliceProblem): Control<NoData>[] {
  return [
    buildExpressionControl(state, {
      label: 'f(x, y)',
      variables: SURFACE_VARIABLES,
      color: 'accent',
    }),
    { kind: 'param', key: 'x0', color: 'teal' },
    { kind: 'param', key: 'y0', color: 'coral' },
    { kind: 'param', key: 'halfWidth', color: 'accent' },
    ...CAMERA_CONTROLS,
    buildExampleControl(state, EXAMPLES),
  ];
}

function listHandles({ state: { values }, prepared: { box } }: SliceProblem, view: View): Handle[] {
  'worklet';
  const camera = createSpaceCamera(box, values, view);
  const foot = projectSpacePoint(camera, [values.x0, values.y0, box.min[2]]);
  return [{ id: 'point', label: 'Point', ...foot, color: 'yellow' }, getTurnHandle(camera)];
}

function snapInsideWindow(value: number, min: number, max: number): number {
  'worklet';
  const margin = WINDOW_MARGIN_SHARE * (max - min);
  return snapValue(
    clampValue(value, min + margin, max - margin),
    SNAP_POSITION_COUNT / (max - min),
  );
}

function moveHandle(
  { state, prepared: { box } }: SliceProblem,
  move: HandleMove,
  view: View,
): State {
  'worklet';
  const camera = createSpaceCamera(box, state.values, view);
  if (move.handleId === TURN_HANDLE_ID) {
    return turnCamera(state, camera, move);
  }
  const { x, y } = unprojectAtHeight(camera, move, box.min[2]);
  return setValues(state, {
    x0: snapInsideWindow(x, box.min[0], box.max[0]),
    y0: snapInsideWindow(y, box.min[1], box.max[1]),
  });
}

export const surfaceSlice: Visualizer<NoData, PreparedSurface> = {
  id: 'surface-slice',
  hint: 'Drag the yellow point across the floor, or the grey knob round it to turn the surface.',
  detailsLabel: 'Working',
  valueLimits: { halfWidth: { min: 0.001, max: 1000 } },
  preparedValueKeys: ['x0', 'y0', 'halfWidth'],
  prepare: prepareSurface,
  listControls,
  getReadout: getSliceReadout,
  panels: [{ buildMarks: buildSurfaceSliceMarks, listHandles, moveHandle }],
};
