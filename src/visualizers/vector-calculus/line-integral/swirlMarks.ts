import { listIndices } from '@/math/scalars';

import type { Coordinates, Mark, Point } from '../../model/marks';
import type { View } from '../../model/view';
import { getReferenceMagnitude } from '../../parts/fieldArrows';

export interface Swirl extends Point {
  curl: number;
}

const MIN_RADIUS_PX = 4;
const MAX_RADIUS_PX = 10;
const SWEEP_ANGLE = 1.5 * Math.PI;
const SEGMENT_COUNT = 9;
const ARROW_HALF_LENGTH_SHARE = 0.7;
/** An anticlockwise arc of radius 1, traced backwards from its arrowhead at the top. */
const UNIT_ARC: Coordinates = listIndices(SEGMENT_COUNT + 1)
  .map((step) => (SWEEP_ANGLE * step) / SEGMENT_COUNT)
  .flatMap((angle) => [Math.sin(angle), Math.cos(angle)]);

/** Draws a small circular arrow at each point, with the sense and relative size of its curl. */
export function buildSwirlMarks(swirls: Swirl[], view: View): Mark[] {
  'worklet';
  const reference = getReferenceMagnitude(swirls.map(({ curl }) => curl));
  const arcs: Coordinates[] = [];
  const arrowheads: Coordinates = [];
  swirls.forEach(({ x, y, curl }) => {
    const share = Math.sqrt(Math.min(1, Math.abs(curl) / reference));
    const radius = Math.max(MIN_RADIUS_PX, share * MAX_RADIUS_PX) / view.xScale;
    const sense = Math.sign(curl);
    const arc = UNIT_ARC.concat();
    for (let index = 0; index < arc.length; index += 2) {
      arc[index] = x + sense * radius * arc[index];
      arc[index + 1] = y + radius * arc[index + 1];
    }
    arcs.push(arc);
    const halfLength = sense * ARROW_HALF_LENGTH_SHARE * radius;
    arrowheads.push(x + halfLength, y + radius, x - halfLength, y + radius);
  });
  return [
    { kind: 'curve', pieces: arcs, color: 'accent', width: 1.25 },
    { kind: 'arrows', coordinates: arrowheads, color: 'accent', width: 1.25 },
  ];
}
