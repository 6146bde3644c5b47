import { measureDistance } from '@/math/planePoint';
import { clampValue } from '@/math/scalars';

import type { Handle, Point } from './marks';
import { listViews, type Scene } from './scene';
import { setAtPath } from './state';
import {
  containsPixel,
  panBounds,
  projectPoint,
  unprojectPoint,
  zoomBounds,
  type Size,
  type View,
} from './view';
import type { AnyPanel, AnyState } from './visualizer';

/** What lies under a pointer at the moment that it goes down. */
export interface PointerTarget {
  pixel: Point;
  panelIndex: number;
  view: View;
  handle: Handle | null;
}

const DEFAULT_HIT_RADIUS = 24;
/** A dragged handle stops this many pixels inside the frame, where it can be grabbed again. */
const FRAME_MARGIN = 10;

function findNearestHandle(handles: Handle[], view: View, pixel: Point): Handle | null {
  'worklet';
  let nearest: Handle | null = null;
  let nearestDistance = Infinity;
  for (const handle of handles) {
    const center = projectPoint(view, handle);
    const distance = measureDistance(center, pixel);
    if (distance <= (handle.hitRadius ?? DEFAULT_HIT_RADIUS) && distance < nearestDistance) {
      nearest = handle;
      nearestDistance = distance;
    }
  }
  return nearest;
}

export function findTarget(
  panels: AnyPanel[],
  scene: Scene,
  size: Size,
  pixel: Point,
): PointerTarget | null {
  'worklet';
  const views = listViews(panels, scene, size);
  // The last panel is drawn on top.
  const panelIndex = views.map((view) => containsPixel(view, pixel)).lastIndexOf(true);
  if (panelIndex === -1) {
    return null;
  }
  const view = views[panelIndex];
  const handles = panels[panelIndex].listHandles?.(scene, view) ?? [];
  return { pixel, panelIndex, view, handle: findNearestHandle(handles, view, pixel) };
}

/** Moves the target's handle, or else pans its panel, so that it follows the pointer at `pixel`. */
export function dragTarget(
  panels: AnyPanel[],
  scene: Scene,
  target: PointerTarget,
  pixel: Point,
): Scene {
  'worklet';
  const { view, handle, panelIndex } = target;
  const panel = panels[panelIndex];
  const deltaX = pixel.x - target.pixel.x;
  const deltaY = pixel.y - target.pixel.y;
  if (handle && !handle.isTapOnly && panel.moveHandle) {
    const start = projectPoint(view, handle);
    const point = unprojectPoint(view, {
      x: clampValue(
        start.x + deltaX,
        view.left + FRAME_MARGIN,
        view.left + view.width - FRAME_MARGIN,
      ),
      y: clampValue(
        start.y + deltaY,
        view.top + FRAME_MARGIN,
        view.top + view.height - FRAME_MARGIN,
      ),
    });
    const state = panel.moveHandle(scene, { handleId: handle.id, ...point }, view);
    // A panel that refits live is held at the view in which the drag began.
    const fits = panel.refitsLive ? setAtPath(scene.fits, [panelIndex], view) : scene.fits;
    return { ...scene, state, fits, isDragging: true, activeHandleId: handle.id };
  }
  if (view.isDiagram) {
    return scene;
  }
  return setAtPath(
    { ...scene, isDragging: true },
    ['zoomedBounds', panelIndex],
    panBounds(view, deltaX, deltaY),
  );
}

export function zoomScene(
  panels: AnyPanel[],
  scene: Scene,
  size: Size,
  focus: Point,
  factor: number,
): Scene {
  'worklet';
  const target = findTarget(panels, scene, size, focus);
  if (!target || target.view.isDiagram) {
    return scene;
  }
  return setAtPath(
    scene,
    ['zoomedBounds', target.panelIndex],
    zoomBounds(target.view, focus, factor),
  );
}

/** Moves a handle by the smallest of a few distances that changes the state, as handles snap. */
export function nudgeHandle(
  panels: AnyPanel[],
  scene: Scene,
  target: PointerTarget,
  direction: Point,
): Scene {
  const currentJson = JSON.stringify(scene.state);
  for (const distance of [8, 16, 32, 64, 128]) {
    const pixel = {
      x: target.pixel.x + direction.x * distance,
      y: target.pixel.y + direction.y * distance,
    };
    const moved = dragTarget(panels, scene, target, pixel);
    if (JSON.stringify(moved.state) !== currentJson) {
      return moved;
    }
  }
  return scene;
}

/** Lists a target at the centre of every handle that is in view. */
export function listHandleTargets(
  panels: AnyPanel[],
  scene: Scene,
  size: Size,
): (PointerTarget & { handle: Handle })[] {
  return listViews(panels, scene, size).flatMap((view, panelIndex) => {
    const handles = panels[panelIndex].listHandles?.(scene, view) ?? [];
    return handles
      .map((handle) => ({ pixel: projectPoint(view, handle), panelIndex, view, handle }))
      .filter(({ pixel }) => containsPixel(view, pixel));
  });
}

export function tapTarget(
  panels: AnyPanel[],
  scene: Scene,
  { pixel, panelIndex, view, handle }: PointerTarget,
): AnyState {
  const tap = { handleId: handle?.id ?? null, ...unprojectPoint(view, pixel) };
  return panels[panelIndex].handleTap?.(scene, tap, view) ?? scene.state;
}
