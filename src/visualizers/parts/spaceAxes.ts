import { clampValue } from '@/math/scalars';
import type { Vector3 } from '@/math/vector3';

import type { Coordinates, Mark } from '../model/marks';
import { projectSpacePoint, type SpaceCamera } from './spaceCamera';

const AXIS_NAMES = ['x', 'y', 'z'];
/** How far an axis reaches past the box, as a share of the box's side. */
const OVERHANG_SHARE = 0.16;
/** The z-axis stops this far below the top of the panel, clear of a legend. */
const MIN_Z_TIP_PX = 28;

/** Draws the three named axes through the point of the camera's box nearest to the origin. */
export function buildSpaceAxisMarks(camera: SpaceCamera): Mark[] {
  'worklet';
  const { min, max } = camera.box;
  const crossing = min.map((lowerBound, axis) => clampValue(0, lowerBound, max[axis]));
  const coordinates: Coordinates = [];
  const labels = AXIS_NAMES.map((text, axis): Mark => {
    const start = crossing.slice() as Vector3;
    const end = crossing.slice() as Vector3;
    start[axis] = min[axis];
    end[axis] = max[axis] + OVERHANG_SHARE * (max[axis] - min[axis]);
    const tail = projectSpacePoint(camera, start);
    const tip = projectSpacePoint(camera, end);
    if (text === 'z') {
      tip.y = Math.max(tip.y, Math.min(tail.y, MIN_Z_TIP_PX));
    }
    coordinates.push(tail.x, tail.y, tip.x, tip.y);
    return { kind: 'label', text, ...tip, color: 'quiet', side: tip.x < tail.x ? 'left' : 'right' };
  });
  return [{ kind: 'arrows', coordinates, color: 'quiet', width: 1, opacity: 0.8 }, ...labels];
}
