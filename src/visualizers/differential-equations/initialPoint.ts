import type { Point } from '../model/marks';
import { setValues, type State } from '../model/state';
import type { View } from '../model/view';
import type { HandleMove } from '../model/visualizer';
import { moveAlongXAxis } from '../parts/graphHandles';
import { snapPoint } from '../parts/snapping';

export function setInitialPoint<Data>(
  { state }: { state: State<Data> },
  point: Point,
  view: View,
): State<Data> {
  'worklet';
  const { x, y } = snapPoint(point, view);
  return setValues(state, { x0: x, y0: y });
}

/** A `moveHandle` that moves "start" freely and every other handle along the x-axis. */
export function moveInitialValueHandle<Data>(
  problem: { state: State<Data> },
  move: HandleMove,
  view: View,
): State<Data> {
  'worklet';
  return move.handleId === 'start'
    ? setInitialPoint(problem, move, view)
    : moveAlongXAxis(problem, move, view);
}
