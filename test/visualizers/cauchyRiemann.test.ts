import { complex, derivative, evaluate } from 'mathjs';

import { expectComplexCloseTo } from './support/expectComplex';
import { openVisualizer } from './support/openVisualizer';

const ANALYTIC_FORMULAS = [
  'sin(z)*cosh(z)',
  'tan(z)/(z+i)',
  'sqrt(z)+sinh(z)',
  'z^(1+i)',
  'tanh(z)-cos(z)^3',
  'exp(-z^2)',
  'z^z',
];

function openAt(expr, x0, y0) {
  return openVisualizer('cauchy-riemann', { expr, values: { x0, y0 } });
}

test.each(ANALYTIC_FORMULAS)('the value of %s matches mathjs', (expr) => {
  const { re, im } = evaluate(expr, { z: complex(-0.7, 1.2) });
  expectComplexCloseTo(openAt(expr, -0.7, 1.2).values['f(z₀) = u + iv'], re, im);
});

test.each(ANALYTIC_FORMULAS)('the derivative of %s matches mathjs', (expr) => {
  const { re, im } = derivative(expr, 'z').evaluate({ z: complex(-0.7, 1.2) });
  expectComplexCloseTo(openAt(expr, -0.7, 1.2).values['f′(z₀)'], re, im);
});

test.each([
  ['x^3+y^2+i(3y-2x)', -1, 1, 3, -2],
  ['(x^3-3xy^2+2y)+i(3x^2y-y^3-2x)', 1, 2, -9, 10],
  ['z|z|', 0, 0, 0, 0],
])('%s at (%d, %d) has the expected derivative', (expr, x0, y0, re, im) => {
  expectComplexCloseTo(openAt(expr, x0, y0).values['f′(z₀)'], re, im);
});

test('the conjugate has the limit 1 along x and −1 along y', () => {
  const { values } = openAt('x-iy', 0.3, 2);
  expectComplexCloseTo(values['Limit along x'], 1, 0);
  expectComplexCloseTo(values['Limit along y'], -1, 0);
});

test.each([
  ['(2x-5y)+i(5x+2y)', 1, 1, 'Analytic'],
  ['cosh(x)cos(y)+i·sinh(x)sin(y)', 0, 0, 'Analytic'],
  ['(x-iy)/|z|^2', 0.3, 0.7, 'Analytic'],
  ['|x|+i|y|', 0.1, 0.1, 'Differentiable'],
  ['|z|^2', 0, 0, 'Differentiable, not analytic'],
  ['x^2+iy^2', 0.35, 0.35, 'Differentiable, not analytic'],
  ['(x-iy)exp(-|z|^2)', 0.6, 0.8, 'Differentiable, not analytic'],
  ['(x-iy)exp(-|z|^2)', 6, 0, 'No derivative'],
  ['|z|', 0, 0, 'No derivative'],
  ['exp(z)+x', 30, 0, 'No derivative'],
  ['exp(x+iy)', 40, 0, 'Analytic'],
  ['exp(x+iy)+x', 40, 0, 'Too close to call'],
  ['z+x·exp(-z)', 800, 0, 'Too close to call'],
  ['ln(z)', -1, 0, 'Cannot test here'],
  ['1/z', 0, 0, 'Cannot test here'],
  ['1/sin(pi·z)', 1, 0, 'Cannot test here'],
  ['tan(z)', Math.PI / 2, 0, 'Cannot test here'],
])('%s at (%d, %d) reads "%s"', (expr, x0, y0, expectedTitle) => {
  expect(openAt(expr, x0, y0).readout.message.title).toBe(expectedTitle);
});

test.each([
  ['a pole that rounding misses', '1/(exp(z)+1)', Math.PI],
  ['a branch point', 'z^1.5', 0],
])('%s is not called analytic', (_description, expr, y0) => {
  expect(openAt(expr, 0, y0).readout.message.title).toBe('Cannot test here');
});

test('the expansion of (z − 1)³ in x and y is analytic at 1', () => {
  const expr = 'x^3-3xy^2-3x^2+3y^2+3x-1+i(3x^2y-y^3-6xy+3y)';
  expect(openAt(expr, 1, 0).readout.message.title).toBe('Analytic');
});

test('a large analytic term does not hide an equation that fails', () => {
  const [{ rows }] = openAt('exp(z)+x', 30, 0).readout.tables;
  expect(rows.map((row) => row.at(-1))).toEqual(['no', 'yes']);
});

describe('√|xy| at 0', () => {
  const { readout } = openAt('sqrt(abs(xy))', 0, 0);

  test('satisfies both equations', () => {
    expect(readout.tables[0].rows.map((row) => row.at(-1))).toEqual(['yes', 'yes']);
  });

  test('has no derivative', () => {
    expect(readout.message.title).toBe('No derivative');
  });
});
