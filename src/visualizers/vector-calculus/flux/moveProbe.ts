import { clampValue, roundToStep } from '@/math/scalars';

import type { Point } from '../../model/marks';
import { setValues, type State } from '../../model/state';
import type { SpaceCamera } from '../../parts/spaceCamera';
import { FRONT_SIDE, projectMesh, type ProjectedMesh } from '../../parts/spaceMesh';
import type { FluxData, FluxProblem } from './fluxModel';

/** The search takes this many steps to each side, first over the whole mesh and then locally. */
const SEARCH_STEP_COUNTS = [3, 2, 2, 2];
const BACK_FACE_PENALTY_PX = 60;
const POSITION_STEP = 0.001;
/** Just below 1, so that the far border belongs to the last cell. */
const MAX_POSITION = 1 - 1e-9;

/** Measures from `pixel` to the point at the share `u` of the rows and `v` of the columns. */
function measureDistance(mesh: ProjectedMesh, u: number, v: number, pixel: Point): number {
  'worklet';
  const { pixels, sides, verticesPerRow } = mesh;
  const row = u * (sides.length / verticesPerRow - 1);
  const column = v * (verticesPerRow - 1);
  const rowFraction = row % 1;
  const columnFraction = column % 1;
  const cell = (row - rowFraction) * verticesPerRow + (column - columnFraction);
  const interpolateCoordinate = (upper: number): number => {
    const lower = upper + 2 * verticesPerRow;
    const upperValue = pixels[upper] + columnFraction * (pixels[upper + 2] - pixels[upper]);
    const lowerValue = pixels[lower] + columnFraction * (pixels[lower + 2] - pixels[lower]);
    return upperValue + rowFraction * (lowerValue - upperValue);
  };
  const x = interpolateCoordinate(2 * cell);
  const y = interpolateCoordinate(2 * cell + 1);
  const penalty = sides[cell] === FRONT_SIDE ? 0 : BACK_FACE_PENALTY_PX;
  return Math.hypot(x - pixel.x, y - pixel.y) + penalty;
}

/**
 * Moves the probe to the point of the top that is drawn nearest to `pixel`. The grid search runs on
 * the mesh, so its cost does not depend on the formula of the top.
 */
export function moveProbe(
  { state, prepared }: FluxProblem,
  camera: SpaceCamera,
  pixel: Point,
): State<FluxData> {
  'worklet';
  const top = projectMesh(camera, prepared.surface.meshes[0]);
  const isPeriodic = state.data.shape !== 'box';
  let best = { u: 0.5, v: 0.5, distance: Infinity };
  let reach = 0.5;
  for (const stepCount of SEARCH_STEP_COUNTS) {
    const center = best;
    const step = reach / stepCount;
    for (let row = -stepCount; row <= stepCount; row += 1) {
      const u = clampValue(center.u + row * step, 0, MAX_POSITION);
      for (let column = -stepCount; column <= stepCount; column += 1) {
        const unboundedV = center.v + column * step;
        const v = isPeriodic ? (unboundedV + 1) % 1 : clampValue(unboundedV, 0, MAX_POSITION);
        const distance = measureDistance(top, u, v, pixel);
        if (distance < best.distance) {
          best = { u, v, distance };
        }
      }
    }
    reach = step / 2;
  }
  return setValues(state, {
    probeU: roundToStep(best.u, POSITION_STEP),
    probeV: roundToStep(best.v, POSITION_STEP),
  });
}
