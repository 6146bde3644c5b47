import type { PlotWindow } from '@/math/sampling/samples';

import type { View } from '../model/view';

const DRAG_COARSENESS = 3;

/** Returns the window in which to sample a graph: `view`, at a lower resolution during a drag. */
export function getSamplingWindow(view: View): PlotWindow {
  'worklet';
  return view.isDragging
    ? { ...view, xScale: view.xScale / DRAG_COARSENESS, yScale: view.yScale / DRAG_COARSENESS }
    : view;
}
