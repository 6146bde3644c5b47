import type { View } from '../model/view';

/** Returns the distance on screen between two points in world coordinates. */
export function measurePixels(start: number[], end: number[], view: View): number {
  'worklet';
  return Math.hypot((end[0] - start[0]) * view.xScale, (end[1] - start[1]) * view.yScale);
}
