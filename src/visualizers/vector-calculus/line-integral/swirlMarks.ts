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
    const arc: Coordinates = [];
    // The arc is traced backwards from its arrowhead, which is at the top.
    for (let step = 0; step <= SEGMENT_COUNT; step += 1) {
      const angle = (SWEEP_ANGLE * step) / SEGMENT_COUNT;
      arc.push(x + sense * radius * Math.sin(angle), y + radius * Math.cos(angle));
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
