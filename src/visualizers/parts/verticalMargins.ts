import type { Bounds } from '../model/view';

/** Adds shares of the height below and above `bounds`, to make room for a legend or a handle. */
export function addVerticalMargins(
  bounds: Bounds,
  shareBelow: number,
  shareAbove = shareBelow,
): Bounds {
  const height = bounds.yMax - bounds.yMin;
  return {
    ...bounds,
    yMin: bounds.yMin - shareBelow * height,
    yMax: bounds.yMax + shareAbove * height,
  };
}
