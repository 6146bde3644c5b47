import { dragTarget, findTarget, listHandleTargets, tapTarget } from '@/visualizers/model/pointer';
import { projectPoint } from '@/visualizers/model/view';

import { openVisualizer, PHONE_CANVAS } from './openVisualizer';

// Each exported function takes the result of `openVisualizer` and returns the next one.

function findHandleTarget({ visualizer, scene }, handleId) {
  const targets = listHandleTargets(visualizer.panels, scene, PHONE_CANVAS);
  return targets.find(({ handle }) => handle.id === handleId);
}

export function tapPixel({ visualizer: { id, panels }, scene }, pixel) {
  return openVisualizer(
    id,
    tapTarget(panels, scene, findTarget(panels, scene, PHONE_CANVAS, pixel)),
  );
}

export function tapHandle(opened, handleId) {
  return tapPixel(opened, findHandleTarget(opened, handleId).pixel);
}

/** `point` is in world coordinates. */
export function dragHandle(opened, handleId, point) {
  const { id, panels } = opened.visualizer;
  const target = findHandleTarget(opened, handleId);
  const { state } = dragTarget(panels, opened.scene, target, projectPoint(target.view, point));
  return openVisualizer(id, state);
}
