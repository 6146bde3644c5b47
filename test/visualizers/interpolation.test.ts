import { createNaturalSpline } from '@/math/interpolation/interpolants';
import { listIndices, sumValues } from '@/math/scalars';

import { createInterpolant } from '../support/polynomialInterpolant';
import { createSeededRandom } from '../support/seededRandom';
import { openVisualizer } from './support/openVisualizer';

function createNodes(xs, ys) {
  return xs.map((x, index) => ({ x, y: ys[index] }));
}

function openNodes(xs, ys, x = xs[0]) {
  return openVisualizer('interpolation', { values: { x }, data: { nodes: createNodes(xs, ys) } });
}

test('P(x) matches the solution of the Vandermonde system', () => {
  const random = createSeededRandom('interpolation');
  for (let nodeCount = 2; nodeCount <= 9; nodeCount += 1) {
    const xs = listIndices(nodeCount).map((index) => 4 - index - random.getFraction() / 2);
    const ys = xs.map(() => 10 * random.getFraction());
    expect(openNodes(xs, ys, 2.7).values['P(x)']).toBeCloseTo(createInterpolant(xs, ys)(2.7), 8);
  }
});

test.each([
  ['Linear', [10, 25, 45], [42, 51, 67], 32, 56.6],
  ['P(x)', [-1, 0, 2, 5], [6, 1, 3, 66], 4, 103 / 3],
  ['P(x)', [1, 2, 4, 5], [2, 5, 31, 58], 3, 14],
  ['P(x)', [0, 1, 2, 3], [2, 3, 2, 5], 2.5, 2.625],
  ['P(x)', [1, 2, 3], [0, 0.301, 0.4771], 1.5, 0.1661125],
  ['Spline', [0, 1, 2, 3], [2, 5, 3, 1], 1.5, 4.375],
  ['Spline', [3, 0, 1], [21, 0, 3], 0.5, 1.125],
])('"%s" through %j and %j at %d matches the hand result', (label, xs, ys, x, expected) => {
  expect(openNodes(xs, ys, x).values[label]).toBeCloseTo(expected, 12);
});

test('the spline has one slope at each unevenly spaced join', () => {
  const xs = [0, 0.5, 2, 2.7, 5, 6];
  const spline = createNaturalSpline(createNodes(xs, [1, 3, -2, 0, 4, 1]));
  const step = 1e-7;
  for (const x of xs.slice(1, -1)) {
    const leftSlope = (spline(x) - spline(x - step)) / step;
    expect((spline(x + step) - spline(x)) / step).toBeCloseTo(leftSlope, 4);
  }
});

test.each([
  [[0, 1, 3], [1, 3, 13], 'x² + x + 1'],
  [[0, 2, 5], [0, 1, 0], '−(1/6)x² + (5/6)x'],
  [[0, 1, 2, 4], [-8, -7, -6, 20], 'x³ − 3x² + 3x − 8'],
  [[0, 1], [0, 0], '0'],
])('the polynomial through %j and %j is expanded exactly', (xs, ys, expected) => {
  expect(openNodes(xs, ys).values.P).toBe(expected);
});

test('rounding does not raise the degree of decimal data', () => {
  expect(openNodes([0.1, 0.2, 0.3, 0.7], [0.01, 0.04, 0.09, 0.49]).values.Degree).toBe('2');
});

test("the first row of the difference table holds Newton's coefficients", () => {
  const [table] = openNodes([0, 1, 3], [1, 3, 13]).readout.tables;
  expect(table.rows[0].slice(1)).toEqual(['1', '2', '1']);
});

test("Lagrange's terms add up to P(x)", () => {
  const { rows } = openNodes([0, 1, 3], [1, 3, 13], 2).readout.tables[1];
  expect(sumValues(rows.map((row) => row[2]))).toBeCloseTo(7, 12);
});

test("Newton's second step reads the line through the first two points", () => {
  const data = { nodes: createNodes([0, 1, 3], [1, 3, 13]), display: 'newton' };
  expect(openVisualizer('interpolation', { values: { x: 2, step: 1 }, data }).values['P₁(x)']).toBe(
    5,
  );
});

test.each([
  [[0, 1, 2], 5, 'Extrapolating'],
  [[0, 1, 1], 0.5, 'Repeated x'],
])('the nodes %j read at %d are named "%s"', (xs, x, expectedTitle) => {
  expect(openNodes(xs, [1, 3, 2], x).readout.message.title).toBe(expectedTitle);
});

test('a tenth point is refused', () => {
  expect(() => openNodes(listIndices(10), listIndices(10))).toThrow('Use at most 9 points');
});

test("a dragged point skips another point's x", () => {
  const { visualizer, scene, pictures } = openNodes([0, 1, 2], [1, 3, 2]);
  const move = { handleId: '0', x: 1, y: 2 };
  expect(visualizer.panels[0].moveHandle(scene, move, pictures[0].view)).toBe(scene.state);
});

test('a tap on an empty spot adds a point', () => {
  const { visualizer, scene, pictures } = openNodes([0, 1, 2], [1, 3, 2]);
  const tap = { handleId: null, x: 1.5, y: 1 };
  const { data } = visualizer.panels[0].handleTap(scene, tap, pictures[0].view);
  expect(data.nodes.at(-1)).toEqual({ x: 1.5, y: 1 });
});

test('rounding in irrational nodes does not raise the degree', () => {
  const ys = [0, 1, 2, 3];
  const xs = ys.map((y) => y * Math.PI);
  expect(openNodes(xs, ys).values.Degree).toBe('1');
});
