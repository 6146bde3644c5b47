import { dragTarget, findTarget, listHandleTargets, tapTarget } from '@/visualizers/model/pointer';
import { projectPoint } from '@/visualizers/model/view';

import { openVisualizer, PHONE_CANVAS } from './openVisualizer';

// A tap or a drag takes the result of `openVisualizer` and returns the next one.

export function findHandleTarget({ visualizer, scene }, idOrLabel) {
  const targets = listHandleTargets(visualizer.panels, scene, PHONE_CANVAS);
  return targets.find(({ handle }) => [handle.id, handle.label].includes(idOrLabel));
}

export function tapPixel({ visualizer: { id, panels }, scene }, pixel) {
  return openVisualizer(
    id,
    tapTarget(panels, scene, findTarget(panels, scene, PHONE_CANVAS, pixel)),
  );
}

export function tapHandle(opened, idOrLabel) {
  return tapPixel(opened, findHandleTarget(opened, idOrLabel).pixel);
}

/** `point` is in world coordinates. */
export function dragHandle(opened, idOrLabel, point) {
  const { id, panels } = opened.visualizer;
  const target = findHandleTarget(opened, idOrLabel);
  const { state } = dragTarget(panels, opened.scene, target, projectPoint(target.view, point));
  return openVisualizer(id, state);
}

/** Drags a handle by a pixel offset, and returns its final distance from the pointer in pixels. */
export function measureDragError(opened, handleId, deltaX, deltaY) {
  const target = findHandleTarget(opened, handleId);
  const pointer = { x: target.pixel.x + deltaX, y: target.pixel.y + deltaY };
  const scene = dragTarget(opened.visualizer.panels, opened.scene, target, pointer);
  const { pixel } = findHandleTarget({ ...opened, scene }, handleId);
  return Math.hypot(pixel.x - pointer.x, pixel.y - pointer.y);
}
