import { formatReadoutValue } from '@/visualizers/model/formatReadout';

import { differentiateFunction } from '../support/numerics';
import { createSeededRandom } from '../support/seededRandom';
import { openShippedState, openVisualizer } from './support/openVisualizer';
import { compileFormula } from './support/vectorCalculus';

test.each([1, 2, 3, 4])('the rate along u matches a finite difference (seed %d)', (seed) => {
  const random = createSeededRandom(seed);
  const [x0, y0, ux, uy] = Array.from({ length: 4 }, () => 4 * random.getFraction() - 2);
  const expr = 'sin(x*y)+x^3/(2+y^2)';
  const f = compileFormula(expr);
  const expected =
    differentiateFunction((t) => f(x0 + t * ux, y0 + t * uy), 0) / Math.hypot(ux, uy);
  const { values } = openVisualizer('gradient', { expr, values: { x0, y0, ux, uy } });
  expect(values['Rate along u']).toBeCloseTo(expected, 7);
});

test.each([
  ['gradient-02', 'Rate along u', 2.2],
  ['gradient-09', 'Rate along u', 6.788225099],
  ['gradient-10', '|grad f|', Math.sqrt(8 / Math.E)],
  ['gate-2023-ee-q65', '|grad f|', 10],
  ['gate-2024-ee-q36', 'Rate along u', 7],
  ['gate-2025-me-q46', 'Rate along u', 1],
  ['Along the level curve', 'Rate along u', 0],
])('%s: %s is %d', (name, label, expected) => {
  expect(openShippedState('gradient', name).values[label]).toBeCloseTo(expected, 8);
});

test('a level surface gets its tangent plane', () => {
  const { values } = openShippedState('gradient', 'gradient-04');
  expect(formatReadoutValue(values['Tangent plane'], 1)).toBe('4.0x + 1.0y + 6.0z = 12.0');
});

test.each(['sqrt(x^2+y^2)', '(x^3+y^3)^(1/3)', 'sqrt(abs(xy))'])(
  '%s is not differentiable at the origin',
  (expr) => {
    const { readout } = openVisualizer('gradient', { expr, values: { x0: 0, y0: 0 } });
    expect(readout.message.title).toBe('Not differentiable');
  },
);

test('x·|y| has a zero gradient at the origin, where its derivative formula is undefined', () => {
  const { values } = openVisualizer('gradient', { expr: 'x|y|', values: { x0: 0, y0: 0 } });
  expect(values['|grad f|']).toBe(0);
});

test('a zero direction has no rate', () => {
  expect(openVisualizer('gradient', { values: { ux: 0, uy: 0 } }).values['Rate along u']).toBeNaN();
});

test('a rate can exist along u without a gradient', () => {
  const { values } = openVisualizer('gradient', {
    expr: 'abs(x)+y',
    values: { x0: 0, ux: 0, uy: 1 },
  });
  expect(values['Rate along u']).toBe(1);
});

test('a tiny gradient is not called zero', () => {
  const { readout } = openVisualizer('gradient', { expr: 'exp(-x^2-y^2)', values: { x0: 5 } });
  expect(readout.message.title).toBe('grad f');
});

test('a gradient that underflows is not called zero', () => {
  const state = { expr: 'exp(-x^2-y^2)', values: { x0: 30, y0: 0 } };
  expect(openVisualizer('gradient', state).readout.message.title).toBe('Too small to tell');
});

test('a value that overflows is unknown, not undefined', () => {
  const state = { expr: 'exp(xy)', values: { x0: 100, y0: 100 } };
  expect(openVisualizer('gradient', state).values.f).toBe('unknown');
});
