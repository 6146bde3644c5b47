import { FULL_TURN } from '@/math/angles';
import { clampValue, listIndices } from '@/math/scalars';

import type { Coordinates, Mark, Point } from '../../model/marks';
import { traceArc } from '../../parts/shapes';

const BLADE_COUNT = 4;
/** Where a blade starts along its spoke, as a share of the wheel's radius. */
const BLADE_START_SHARE = 0.62;
const ARROWHEAD_ANGLE = 0.4;

/** Draws a wheel that has turned anticlockwise by `angle`, and the sector that one blade swept. */
export function buildPaddleWheel(center: Point, radius: number, angle: number): Mark[] {
  'worklet';
  const getPosition = (share: number, heading: number): Coordinates => [
    center.x + share * radius * Math.cos(heading),
    center.y + share * radius * Math.sin(heading),
  ];
  const headings = listIndices(BLADE_COUNT).map(
    (index) => angle + (FULL_TURN * index) / BLADE_COUNT,
  );
  const traceSpokes = (startShare: number): Coordinates[] =>
    headings.map((heading) => [...getPosition(startShare, heading), ...getPosition(1, heading)]);
  const sweep = clampValue(angle, -FULL_TURN, FULL_TURN);
  const arc = traceArc(center, radius, angle - sweep, sweep);
  const headStart = angle - clampValue(sweep, -ARROWHEAD_ANGLE, ARROWHEAD_ANGLE);
  const arrowhead = [...getPosition(1, headStart), ...getPosition(1, angle)];
  return [
    { kind: 'region', pieces: [[center.x, center.y, ...arc]], color: 'yellow', opacity: 0.2 },
    { kind: 'curve', pieces: traceSpokes(0), color: 'ink', width: 1.5 },
    { kind: 'curve', pieces: traceSpokes(BLADE_START_SHARE), color: 'ink', width: 5 },
    { kind: 'curve', pieces: [arc], color: 'yellow' },
    { kind: 'arrows', coordinates: arrowhead, color: 'yellow' },
  ];
}
