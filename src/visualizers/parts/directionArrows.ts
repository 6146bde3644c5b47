import type { ColorRole, Coordinates, RegionMark } from '../model/marks';
import { keepFinite } from './shapes';

const HALF_SIZE_PX = 6;

/** Draws arrowheads along a polyline. `scale` is the pixels per unit of its coordinates. */
export function buildDirectionArrows(
  polyline: Coordinates,
  arrowheadCount: number,
  scale: number,
  color: ColorRole,
): RegionMark {
  'worklet';
  const segmentCount = polyline.length / 2 - 1;
  const triangles: Coordinates[] = [];
  for (let arrowIndex = 0; arrowIndex < arrowheadCount; arrowIndex += 1) {
    const index = 2 * Math.floor((segmentCount * (arrowIndex + 0.5)) / arrowheadCount);
    const x = polyline[index];
    const y = polyline[index + 1];
    const runX = polyline[index + 2] - x;
    const runY = polyline[index + 3] - y;
    const factor = HALF_SIZE_PX / scale / Math.hypot(runX, runY);
    const dx = factor * runX;
    const dy = factor * runY;
    triangles.push([x + dx, y + dy, x - dx - dy, y - dy + dx, x - dx + dy, y - dy - dx]);
  }
  return { kind: 'region', pieces: keepFinite(triangles), color, opacity: 1 };
}
