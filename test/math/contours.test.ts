import { chooseLevels } from '@/math/contours/chooseLevels';
import { createGrid } from '@/math/contours/grid';
import { traceContours, traceLevelCurve } from '@/math/contours/traceContours';

import { computeSignedArea } from '../support/computeSignedArea';
import { sumBy } from '../support/enumeration';

const GRID = createGrid({ xMin: -3, xMax: 3, yMin: -3, yMax: 3 }, 60, 50);

function sampleGrid(f) {
  return GRID.xs.map((x, index) => f(x, GRID.ys[index]));
}

function listPoints(coordinates) {
  return coordinates.flatMap((x, index) => (index % 2 === 0 ? [[x, coordinates[index + 1]]] : []));
}

describe('the contours of x² + y²', () => {
  const values = sampleGrid((x, y) => x * x + y * y);
  const contours = traceContours(GRID, values, [1, 4, 8]);

  test('lie on their circles', () => {
    for (const { level, lines } of contours) {
      const errors = listPoints(lines[0]).map(([x, y]) => Math.abs(x * x + y * y - level));
      expect(Math.max(...errors)).toBeLessThan(0.01);
    }
  });

  test('are one closed polyline each', () => {
    for (const { lines } of contours) {
      expect(lines).toHaveLength(1);
      expect(lines[0].slice(-2)).toEqual(lines[0].slice(0, 2));
    }
  });
});

test.each([
  ['a line', (x, y) => x + 2 * y, 1],
  ['a hyperbola', (x, y) => x * y - 1, 2],
  ['a circle that leaves the grid on every side', (x, y) => x * x + y * y - 12, 4],
  ['a sign change at a pole', (x) => 1 / x, 0],
  ['a curve beside an undefined half-plane', (x, y) => Math.sqrt(x) - y, 1],
  ['a function that is nowhere defined', () => NaN, 0],
])('%s has the expected number of pieces', (_description, f, expectedCount) => {
  expect(traceLevelCurve(GRID, sampleGrid(f), 0)).toHaveLength(expectedCount);
});

test.each([
  ['a half-plane', (x, y) => x + y, 18],
  ['an annulus', (x, y) => Math.abs(Math.hypot(x, y) - 1.5) - 0.5, 3 * Math.PI],
  ['the outside of a disc', (x, y) => 1 - x * x - y * y, 36 - Math.PI],
])('the polygons of %s enclose its area', (_description, f, expectedArea) => {
  const [{ polygons }] = traceContours(GRID, sampleGrid(f), [0]);
  expect(sumBy(polygons, computeSignedArea)).toBeCloseTo(expectedArea, 1);
});

test('a pole does not take every level', () => {
  const values = sampleGrid((x, y) => 1 / (x * x + y * y));
  expect(chooseLevels(values, 9)[4]).toBeLessThan(1);
});

test.each([7, NaN])('the constant %d has no levels', (value) => {
  expect(chooseLevels(new Array(100).fill(value), 9)).toEqual([]);
});

test('a saddle whose corners cancel up to rounding gives closed outlines', () => {
  const grid = createGrid({ xMin: 0, xMax: 1, yMin: 0, yMax: 1 }, 2, 2);
  const [{ polygons }] = traceContours(grid, [-0.1, 0.2, 0.3, -0.4], [0]);
  // Each of the two low nodes is enclosed by four crossings.
  expect(polygons.flatMap(listPoints)).toHaveLength(8);
});

test('a polygon has vertices only at the ends of a run along the border', () => {
  const [{ polygons }] = traceContours(
    GRID,
    sampleGrid(() => 0),
    [1],
  );
  expect(polygons.flatMap(listPoints)).toHaveLength(8);
});
