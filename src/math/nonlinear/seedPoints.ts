import { createGrid } from '../contours/grid';
import { evaluateBatch } from '../expression/evaluateBatch';
import type { RealFunction } from '../expression/evaluateExpression';
import { measureLength, type PlanePoint } from '../planePoint';
import type { Surface } from './surface';

/** Uneven and asymmetric, so that no seed lies on an axis or a diagonal. */
const FIXED_XS = [-7.1, -1.4, 0.43, 2.3, 8.7];
const FIXED_YS = [-8.3, -2.1, -0.47, 1.5, 6.9];
export const FIXED_SEEDS: PlanePoint[] = FIXED_XS.flatMap((x) => FIXED_YS.map((y) => ({ x, y })));

/** Asymmetric, so that no node lies on an axis. */
const SCAN_BOUNDS = { xMin: -0.988, xMax: 1, yMin: -1, yMax: 0.994 };
const SCAN_SIZE = 60;
const MAX_SCAN_SEED_COUNT = 80;

/**
 * Lists the centres of the cells in which every one of `surfaces` changes sign. `getCoordinate`
 * maps evenly spaced positions in [−1, 1] to the coordinates of the grid lines.
 */
export function scanForSeeds(surfaces: Surface[], getCoordinate: RealFunction): PlanePoint[] {
  const grid = createGrid(SCAN_BOUNDS, SCAN_SIZE, SCAN_SIZE);
  const [xs, ys] = [grid.xs, grid.ys].map((ts) => ts.map(getCoordinate));
  const fields = surfaces.map(({ value }) => evaluateBatch(value, {}, { x: xs, y: ys }));
  const seeds: PlanePoint[] = [];
  for (let row = 0; row < SCAN_SIZE - 1; row += 1) {
    for (let column = 0; column < SCAN_SIZE - 1; column += 1) {
      const node = row * SCAN_SIZE + column;
      const opposite = node + SCAN_SIZE + 1;
      const hasSignChanges = fields.every((values) => {
        const value = values[node];
        return (
          value * values[node + 1] < 0 ||
          value * values[opposite - 1] < 0 ||
          value * values[opposite] < 0
        );
      });
      if (hasSignChanges) {
        seeds.push({ x: (xs[node] + xs[opposite]) / 2, y: (ys[node] + ys[opposite]) / 2 });
      }
    }
  }
  return seeds
    .sort((first, second) => measureLength(first) - measureLength(second))
    .slice(0, MAX_SCAN_SEED_COUNT);
}
