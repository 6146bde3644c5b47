import { evaluateBatch } from '@/math/expression/evaluateBatch';
import type { Scope } from '@/math/expression/evaluateExpression';
import type { Expression } from '@/math/expression/expressionTree';
import { ZERO_TOLERANCE } from '@/math/fields/pointDerivatives';

import type { Coordinates, Mark } from '../model/marks';
import type { View } from '../model/view';
import { getReferenceMagnitude, type PlaneColumns } from '../parts/fieldArrows';

const MIN_RADIUS_PX = 4;
const MAX_RADIUS_PX = 10;
const SWEEP_ANGLE = 1.5 * Math.PI;
const SEGMENT_COUNT = 9;
const ARROW_HALF_LENGTH_SHARE = 0.7;

/** Draws a small circular arrow at each point, with the sense and relative size of `curl`. */
export function buildSwirlMarks(
  curl: Expression,
  parameters: Scope,
  points: PlaneColumns,
  view: View,
): Mark[] {
  'worklet';
  const values = evaluateBatch(curl, parameters, points);
  const reference = getReferenceMagnitude(values);
  const arcs: Coordinates[] = [];
  const arrowheads: Coordinates = [];
  values.forEach((value, index) => {
    if (!(Math.abs(value) > ZERO_TOLERANCE)) {
      return;
    }
    const share = Math.sqrt(Math.min(1, Math.abs(value) / reference));
    const radius = Math.max(MIN_RADIUS_PX, share * MAX_RADIUS_PX) / view.xScale;
    const sense = Math.sign(value);
    const x = points.x[index];
    const y = points.y[index];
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
