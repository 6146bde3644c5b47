import { erf } from 'mathjs';

import { simulateDiffusion } from '../support/diffusion';
import { openVisualizer } from './support/openVisualizer';

const { PI, exp } = Math;

function openRod(expr, values, ends = 'zero') {
  return openVisualizer('heat-equation', { expr, values, data: { ends } });
}

test.each([
  ['4sin(x)^3', 'zero', { length: PI, k: 2, x: PI / 2, t: 0.1 }, 3 * exp(-0.2) + exp(-1.8)],
  ['sin(pi x)', 'zero', { length: 2, x: 0.5, t: 1 }, exp(-(PI ** 2))],
  ['6sin(x)^2', 'insulated', { length: PI, k: 0.1, x: PI / 2, t: 2.5 * Math.log(3) }, 4],
  ['|x-1.9|/(x-1.9)', 'insulated', { x: 2, t: 0.04 }, erf(0.25)],
  ['0', 'held', { left: 20, right: 80, x: 3.8, t: 0.04 }, 80 * (1 - erf(0.5))],
  ['x^2', 'zero', { x: 3, t: 0 }, 9],
])('u(x, 0) = %s with %s ends matches its closed form', (expr, ends, values, expected) => {
  expect(openRod(expr, values, ends).values['u(x, t)']).toBeCloseTo(expected, 8);
});

test('a source term agrees with finite differences', () => {
  const getExpected = simulateDiffusion({
    getInitialValue: (x) => x * (4 - x),
    length: 4,
    endTime: 0.5,
    growthRate: -0.7,
  });
  const { values } = openRod('x(4-x)', { a: -0.7, x: 1, t: 0.5 });
  expect(values['u(x, t)']).toBeCloseTo(getExpected(1), 2);
});

test.each([
  ['0', 'held', { length: 5, left: 20, right: 80, x: 2 }, 44],
  ['25x', 'insulated', {}, 50],
  ['2sin(3x/2)cos(x/2)', 'zero', { length: PI, a: 1, x: 0.75 * PI }, Math.SQRT1_2],
  ['sin(2x)', 'zero', { length: PI, a: 2, x: 1 }, 0],
])('u(x, 0) = %s with %s ends has the expected limit', (expr, ends, values, expected) => {
  expect(openRod(expr, values, ends).values['u as t → ∞']).toBeCloseTo(expected, 8);
});

test('a growing mode has no limit', () => {
  expect(openRod('sin(x)', { length: PI, a: 2 }).values['u as t → ∞']).toBe('none');
});

test('a time too early for the truncated series gets no value', () => {
  const { values, readout } = openRod('100', { t: 1e-5 });
  expect(values['u(x, t)']).toBe('–');
  expect(readout.message.title).toBe('Too early');
});

test('an initial temperature that is undefined on part of the rod is refused', () => {
  expect(() => openRod('sqrt(x-1)', {})).toThrow('all along the rod');
});

test('a single mode has a value at a very early time', () => {
  const { values } = openRod('100sin(pi x/80)', { length: 80, k: 1, x: 40, t: 1 });
  expect(values['u(x, t)']).toBeCloseTo(100 * exp(-((PI / 80) ** 2)), 8);
});

test('the formula mentions modes that are too high to compute', () => {
  const { values } = openRod('sin(x)+sin(60x)', { length: PI, x: 1, t: 1 });
  expect(values['Solution, rounded']).toContain('+ modes above 48');
});
