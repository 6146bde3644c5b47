import type { State } from '../model/state';
import type { View } from '../model/view';
import type { HandleMove } from '../model/visualizer';
import { moveAlongXAxis } from '../parts/graphHandles';

/** Like `moveAlongXAxis`, for a time or a frequency, which cannot be negative. */
export function moveAlongPositiveAxis<Data>(
  problem: { state: State<Data> },
  move: HandleMove,
  view: View,
): State<Data> {
  'worklet';
  return moveAlongXAxis(problem, { ...move, x: Math.max(0, move.x) }, view);
}
