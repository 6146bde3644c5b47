import type { State } from '../model/state';
import type { View } from '../model/view';
import type { HandleMove } from '../model/visualizer';
import { moveAlongXAxis, moveBasePoint } from '../parts/graphHandles';

/** A `moveHandle` that moves "start" freely and every other handle along the x-axis. */
export function moveInitialValueHandle<Data>(
  problem: { state: State<Data> },
  move: HandleMove,
  view: View,
): State<Data> {
  'worklet';
  return move.handleId === 'start'
    ? moveBasePoint(problem, move, view)
    : moveAlongXAxis(problem, move, view);
}
