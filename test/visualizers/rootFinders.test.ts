import { polynomialRoot } from 'mathjs';

import { createSeededRandom } from '../support/seededRandom';
import { openVisualizer } from './support/openVisualizer';

test('Newton–Raphson finds √2 from 1 in five iterations', () => {
  const { values } = openVisualizer('newton-raphson', { expr: 'x²−2', values: { x0: 1 } });
  expect(values.Root).toBeCloseTo(Math.SQRT2, 12);
  expect(values.Iterations).toBe('5');
});

test.each([
  ['bisection', 'x²+1', { a: -1, b: 1 }, 'Interval does not bracket a root'],
  ['bisection', 'tan(x)', { a: 1, b: 2 }, 'Closed in on a pole'],
  ['bisection', '1/x', { a: -1, b: 1 }, 'Closed in on a pole'],
  ['bisection', '|x|/x', { a: -1, b: 2 }, 'Closed in on a jump'],
  ['newton-raphson', 'x²−2', { x0: 0 }, 'Derivative near zero'],
  ['newton-raphson', 'x*exp(-x)', { x0: 2 }, 'Derivative near zero'],
  ['newton-raphson', 'x*exp(-x)', { x0: 1.001 }, 'Stalled'],
  ['newton-raphson', 'x^3-2x+2', { x0: 0 }, 'No convergence in 50 iterations'],
  ['newton-raphson', 'x^3-15x', { x0: Math.sqrt(3) }, 'No convergence in 50 iterations'],
  ['newton-raphson', 'ln(x)', { x0: 3 }, 'Left the domain'],
  ['secant', 'exp(x)-5', { x0: 50, x1: 1 }, 'Stalled'],
  ['secant', 'x²−2', { x0: -1, x1: 1 }, 'Stalled'],
])('%s on %s from %j claims no root and says "%s"', (id, expr, starts, expectedTitle) => {
  const { values, readout } = openVisualizer(id, { expr, values: starts });
  expect(values.Root).toBeUndefined();
  expect(readout.message.title).toBe(expectedTitle);
});

test.each([
  ['bisection', '1e-200(x-1)', { a: 0, b: 3 }],
  ['bisection', '(x-1)^(1/3)', { a: 3, b: 0 }],
  ['newton-raphson', '(x-1)²', { x0: 3 }],
  ['newton-raphson', '1e12(x²-1)', { x0: 3 }],
  ['secant', '(x-1)²', { x0: 3, x1: 2.5 }],
])('%s on %s from %j finds the root 1', (id, expr, starts) => {
  expect(openVisualizer(id, { expr, values: starts }).values.Root).toBeCloseTo(1, 6);
});

test.each([
  ['bisection', { a: -10, b: 10 }],
  ['newton-raphson', { x0: 4 }],
  ['secant', { x0: 5, x1: 4 }],
])('%s agrees with mathjs on seeded increasing cubics', (id, starts) => {
  const random = createSeededRandom(id);
  for (let run = 0; run < 50; run += 1) {
    const linear = random.getInteger(2, 9);
    const constant = random.getInteger(-20, 20);
    const expected = polynomialRoot(constant, linear, 0, 1).find(
      (root) => Math.abs(root.im ?? 0) < 1e-9,
    );
    const { values } = openVisualizer(id, { expr: `x^3+${linear}x+${constant}`, values: starts });
    expect(values.Root).toBeCloseTo(expected.re ?? expected, 7);
  }
});

test.each(['(x-1)^3', '(x-1)^4'])('Newton–Raphson on %s points to a repeated root', (expr) => {
  const { summary } = openVisualizer('newton-raphson', { expr, values: { x0: 2 } });
  expect(summary).toContain('beside a repeated root');
});

test('bisection names an end that is already a root', () => {
  const { summary } = openVisualizer('bisection', { expr: 'x^2-4', values: { a: 2, b: 5 } });
  expect(summary).toContain('Its end 2.0000 is already a root.');
});

test('a jump with unequal sides is not called a pole', () => {
  const { readout } = openVisualizer('bisection', { expr: '|x|/x+0.9', values: { a: -1, b: 2 } });
  expect(readout.message.title).toBe('Closed in on a jump');
});

test('rounding does not hide a root at the end of an interval', () => {
  const { summary } = openVisualizer('bisection', { expr: 'x²−0.01', values: { a: 0.1, b: 1 } });
  expect(summary).toContain('already a root');
});

test('the secant method reports the first guess if f is undefined there', () => {
  const { values } = openVisualizer('secant', { expr: 'ln(x)', values: { x0: -1, x1: 2 } });
  expect(values['Last iterate']).toBe(-1);
});

test('a secant that is level up to rounding takes no step', () => {
  const state = { expr: 'sin(x)−2', values: { x0: 1, x1: Math.PI - 1 } };
  expect(openVisualizer('secant', state).values.Iterations).toBe('0');
});

test('Newton–Raphson names a repeated root as a cause of small steps that never pass the test', () => {
  const state = { expr: 'x^4-5x^3+6x^2+4x-8', values: { x0: 3 } };
  expect(openVisualizer('newton-raphson', state).readout.message.detail).toMatch(/repeated root/);
});
