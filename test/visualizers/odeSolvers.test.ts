import { formatReadoutValue } from '@/visualizers/model/formatReadout';

import { findControl } from './support/controlInput';
import { openVisualizer } from './support/openVisualizer';

function openSolver(method, expr, values) {
  return openVisualizer('ode-solvers', { expr, values, data: { method } });
}

function typeStepSize(text) {
  return findControl(openSolver('euler', 'y', { xEnd: 1 }), 'h').apply(text).values;
}

test.each([
  ['euler', 'x^2-y', { x0: 1, y0: 2, xEnd: 2, stepCount: 2 }, 1.875],
  ['euler', '3y+2x', { y0: 4, xEnd: 1, stepCount: 2 }, 25.5],
  ['euler', 'y+2x-x^2', { y0: 1, xEnd: 1, stepCount: 2 }, 2.625],
  ['heun', '2x-y^2', { y0: 2, xEnd: 0.2, stepCount: 1 }, 1.496],
  ['rk4', '1+xy', { y0: 1, xEnd: 0.4, stepCount: 1 }, 1.505275733],
  ['backward', 'x-y^2', { y0: 2, xEnd: 1, stepCount: 2 }, 1.165736771],
])('%s on y′ = %s gives the worked answer', (method, expr, values, expected) => {
  expect(openSolver(method, expr, values).readout.figures[0].value).toBeCloseTo(expected, 8);
});

test.each([
  ['euler', (z) => 1 + z],
  ['heun', (z) => 1 + z + z ** 2 / 2],
  ['rk4', (z) => 1 + z + z ** 2 / 2 + z ** 3 / 6 + z ** 4 / 24],
  ['backward', (z) => 1 / (1 - z)],
  ['trapezoidal', (z) => (2 + z) / (2 - z)],
])('%s multiplies y by its amplification factor on y′ = −10y', (method, getFactor) => {
  const { readout } = openSolver(method, '-10y', { xEnd: 0.75, stepCount: 3 });
  expect(readout.figures[0].value).toBeCloseTo(getFactor(-2.5) ** 3, 10);
});

test.each([
  ['backward', '1.0'],
  ['trapezoidal', '2.0'],
])('the observed orders are 1, 2 and 4, and that of %s is %s', (method, expectedOrder) => {
  const { rows } = openSolver(method, 'y', { xEnd: 1 }).readout.tables[0];
  expect(rows.at(-1)).toEqual(['Order', '1.0', '2.0', '4.0', expectedOrder]);
});

test('a method that is exact has no observed order', () => {
  const { rows } = openSolver('heun', '4x-1', { xEnd: 1 }).readout.tables[0];
  expect(rows.at(-1)).toEqual(['Order', '1.0', '–', '–']);
});

test('the error belongs to the selected step', () => {
  const { values } = openSolver('euler', 'y', { xEnd: 2, stepCount: 4, step: 1 });
  expect(values.Error).toBeCloseTo(Math.E - 2.25, 8);
});

test('an RK4 step names its four slopes', () => {
  const { steps } = openSolver('rk4', 'x-2y', { xEnd: 0.2, stepCount: 1 }).readout;
  expect(formatReadoutValue(steps[0], 2)).toContain('−2.00, −1.50, −1.60, −1.16');
});

test.each([
  ['y^2', 0.5],
  ['y', 1],
])('an unsolvable implicit step on y′ = %s is reported', (expr, xEnd) => {
  const { readout } = openSolver('backward', expr, { xEnd, stepCount: 1 });
  expect(readout.message.title).toBe('Step 1 fails');
});

test('stepping past a blow-up has no error to report', () => {
  expect(openSolver('euler', 'y^2', { xEnd: 2 }).values.Error).toBeNaN();
});

test('a typed h that does not divide the interval moves the end point', () => {
  expect(typeStepSize('0.3')).toMatchObject({ stepCount: 3, xEnd: expect.closeTo(0.9, 12) });
});

test('a typed h that needs too many steps is refused', () => {
  expect(() => typeStepSize('0.001')).toThrow('steps');
});

test('there is no exact value beyond a point where the equation is undefined', () => {
  const { values } = openSolver('euler', 'y/x', { x0: 1, xEnd: -1, stepCount: 3 });
  expect(values['Exact y']).toBeNaN();
});

test.each([
  ['backward', 'y(1-y)', 0.1, 2, (1 + Math.sqrt(1.8)) / 4],
  ['trapezoidal', 'y(1-y)', 0.1, 4, 0.7],
  ['backward', '-sqrt(y)', 1, 3, (11 - 3 * Math.sqrt(13)) / 2],
])('a long %s step on y′ = %s takes the root that tends to y₀', (method, expr, y0, h, expected) => {
  const { readout } = openSolver(method, expr, { y0, xEnd: h, stepCount: 1 });
  expect(readout.figures[0].value).toBeCloseTo(expected, 10);
});

test('a node that misses a pole only by rounding fails its step', () => {
  const { steps } = openSolver('euler', '1/(x-0.3)', { xEnd: 0.4, stepCount: 4 }).readout;
  expect(steps[3]).toContain('failed in step 4');
});

test('an unstable method has no observed order', () => {
  const { rows } = openSolver('euler', '-1000y', { xEnd: 1 }).readout.tables[0];
  expect(rows.at(-1)).toEqual(['Order', '–', '–', '–']);
});
