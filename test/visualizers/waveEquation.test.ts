import { interpolatePolyline } from '@/visualizers/parts/polylines';

import { createSeededRandom } from '../support/seededRandom';
import { findMark } from './support/findMark';
import { openVisualizer } from './support/openVisualizer';

const { PI, cos, exp, sin } = Math;

function openString(expr, velocity, ends, values) {
  return openVisualizer('wave-equation', { expr, values, data: { ends, velocity } });
}

describe.each([
  ['2x', '3x^2', 'endless', { c: 2, x: 1, t: 1 }, 9],
  ['exp(-x^2)', '2x exp(-x^2)', 'endless', { x: 2.5, t: 2 }, exp(-0.25)],
  ['x+2-2|x-1|', '0', 'fixed', { c: 2, length: 4, x: 3, t: 1.75 }, -2],
  ['0', '1', 'fixed', { length: 4, x: 1, t: 6 }, -1],
])('f = %s and g = %s with %s ends', (expr, velocity, ends, values, expected) => {
  test('has the expected displacement', () => {
    expect(openString(expr, velocity, ends, values).values['u(x, t)']).toBeCloseTo(expected, 8);
  });

  test('is drawn within a pixel of it', () => {
    const [picture] = openString(expr, velocity, ends, values).pictures;
    const drawn = interpolatePolyline(findMark(picture, 'curve', 'ink').pieces[0], values.x);
    expect(Math.abs(drawn - expected) * picture.view.yScale).toBeLessThan(1);
  });
});

test('a fixed string agrees with its normal modes through many reflections', () => {
  const { getFraction } = createSeededRandom('wave-equation');
  for (let trial = 0; trial < 20; trial += 1) {
    const x = PI * getFraction();
    const t = 30 * getFraction();
    const { values } = openString('sin(2x)', 'sin(3x)', 'fixed', { length: PI, c: 2, x, t });
    const expected = sin(2 * x) * cos(4 * t) + (sin(3 * x) * sin(6 * t)) / 6;
    expect(values['u(x, t)']).toBeCloseTo(expected, 8);
  }
});

test('a characteristic reflects at a fixed end', () => {
  const { pictures } = openString('0', '0', 'fixed', { length: 4, c: 2, x: 1, t: 2 });
  expect(findMark(pictures[1], 'curve', 'coral').pieces).toEqual([[1, 2, 0, 1.5, 3, 0]]);
});

test('a divergent velocity integral gives no value', () => {
  expect(openString('0', '1/x', 'endless', { x: 1, t: 2 }).values['u(x, t)']).toBe('–');
});

test('a shape that misses a fixed end is named', () => {
  expect(openString('x', '0', 'fixed', {}).readout.message.title).toBe('Jump at an end');
});

test.each([
  [3, 2],
  [15, 0],
])('sin(2πx) up to t = %d is shaded in %d layers, as the grid allows', (t, expectedCount) => {
  const { scene } = openVisualizer('wave-equation', { expr: 'sin(2πx)', values: { t } });
  expect(scene.prepared.crestLayers).toHaveLength(expectedCount);
});
