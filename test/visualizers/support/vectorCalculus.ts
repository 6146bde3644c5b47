import { compile } from 'mathjs';

import { dragTarget, listHandleTargets } from '@/visualizers/model/pointer';

import { listShippedStates, openVisualizer, PHONE_CANVAS } from './openVisualizer';

export const VORTEX = ['-y/(x^2+y^2)', 'x/(x^2+y^2)'];
export const INVERSE_SQUARE = ['x', 'y', 'z'].map((name) => `${name}/(x^2+y^2+z^2)^1.5`);

/** Compiles `source` with mathjs, independently of the app's parser. */
export function compileFormula(source) {
  const formula = compile(source);
  return (x, y, z = 0) => formula.evaluate({ x, y, z });
}

/** `name` is a prompt's title or a question's id. */
export function openShippedState(id, name, values = {}) {
  const { state } = listShippedStates(id).find((shipped) => shipped.name === name);
  return openVisualizer(id, { ...state, values: { ...state.values, ...values } });
}

function findHandleTarget({ visualizer, scene }, handleId) {
  const targets = listHandleTargets(visualizer.panels, scene, PHONE_CANVAS);
  return targets.find(({ handle }) => handle.id === handleId);
}

/** Drags a handle by a pixel offset, and returns its final distance from the pointer in pixels. */
export function measureDragError(opened, handleId, deltaX, deltaY) {
  const target = findHandleTarget(opened, handleId);
  const pointer = { x: target.pixel.x + deltaX, y: target.pixel.y + deltaY };
  const scene = dragTarget(opened.visualizer.panels, opened.scene, target, pointer);
  const { pixel } = findHandleTarget({ ...opened, scene }, handleId);
  return Math.hypot(pixel.x - pointer.x, pixel.y - pointer.y);
}
