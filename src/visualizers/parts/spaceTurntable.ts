import { RADIANS_PER_DEGREE } from '@/math/angles';
import { roundToStep } from '@/math/scalars';

import type { ParamControl } from '../model/controls';
import type { Coordinates, Handle, Mark, Point } from '../model/marks';
import { setValues, type State } from '../model/state';
import type { SpaceCamera } from './spaceCamera';

export const TURN_HANDLE_ID = 'turn';

/** The content row declares both params: `yaw` from −π to π, and `pitch` from π/36 to π/2. */
export const CAMERA_CONTROLS: ParamControl[] = [
  { kind: 'param', key: 'yaw', color: 'quiet', isAngle: true },
  { kind: 'param', key: 'pitch', color: 'quiet', isAngle: true },
];

/** The handle's angle on the rim, from the x-axis. It is at the front left for a yaw near π/6. */
const HANDLE_ANGLE = -Math.PI / 6;
const RIM_SEGMENT_COUNT = 48;
const ARROW_TAIL_DISTANCE_PX = 14;
const ARROW_TIP_DISTANCE_PX = 28;

/** `angle` is measured anticlockwise from the point of the rim nearest to the viewer. */
function getRimPoint({ floor }: SpaceCamera, angle: number): Point {
  'worklet';
  return {
    x: floor.center.x + floor.xRadius * Math.sin(angle),
    y: floor.center.y + floor.yRadius * Math.cos(angle),
  };
}

export function getTurnHandle(camera: SpaceCamera): Handle {
  'worklet';
  const { x, y } = getRimPoint(camera, HANDLE_ANGLE - camera.yaw);
  return { id: TURN_HANDLE_ID, label: 'Turn the view', x, y, color: 'quiet' };
}

/** Traces two arrows that point away from the handle, along the rim's tangent. */
function traceHandleArrows(camera: SpaceCamera): Coordinates {
  'worklet';
  const { x, y } = getTurnHandle(camera);
  const angle = HANDLE_ANGLE - camera.yaw;
  const tangentX = camera.floor.xRadius * Math.cos(angle);
  const tangentY = -camera.floor.yRadius * Math.sin(angle);
  const length = Math.hypot(tangentX, tangentY);
  const distances = [ARROW_TAIL_DISTANCE_PX, ARROW_TIP_DISTANCE_PX];
  return [...distances, ...distances.map((distance) => -distance)].flatMap((distance) => [
    x + (distance * tangentX) / length,
    y + (distance * tangentY) / length,
  ]);
}

/** Draws the disc on which a scene stands. The turn handle runs along its rim. */
export function buildTurntableMarks(camera: SpaceCamera): Mark[] {
  'worklet';
  const rim: Coordinates = [];
  for (let index = 0; index < RIM_SEGMENT_COUNT; index += 1) {
    const point = getRimPoint(camera, (2 * Math.PI * index) / RIM_SEGMENT_COUNT);
    rim.push(point.x, point.y);
  }
  return [
    { kind: 'region', pieces: [rim], color: 'fill', opacity: 0.6 },
    { kind: 'curve', pieces: [rim], closed: true, color: 'outline', width: 1.5 },
    { kind: 'arrows', coordinates: traceHandleArrows(camera), color: 'quiet', width: 1.5 },
  ];
}

/** Sets `values.yaw`, in whole degrees, so that the turn handle follows `pixel`. */
export function turnCamera<Data>(
  state: State<Data>,
  { floor }: SpaceCamera,
  pixel: Point,
): State<Data> {
  'worklet';
  const rimAngle = Math.atan2(
    (pixel.x - floor.center.x) / floor.xRadius,
    (pixel.y - floor.center.y) / floor.yRadius,
  );
  const yaw = HANDLE_ANGLE - rimAngle;
  const wrappedYaw = yaw < -Math.PI ? yaw + 2 * Math.PI : yaw;
  return setValues(state, { yaw: roundToStep(wrappedYaw, RADIANS_PER_DEGREE) });
}
