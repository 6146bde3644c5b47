import { derivative, parse } from 'mathjs';

import { openVisualizer } from './support/openVisualizer';

function openTaylor(expr, a, n, x = a) {
  return openVisualizer('taylor', { expr, values: { a, n, x } });
}

function listShownDerivatives({ readout }) {
  return readout.tables[0].rows.map((row) => row[1]);
}

test.each(['tan(x)*exp(-x)', 'sqrt(1+x^3)/cosh(x)', 'x^x', 'tanh(sin(x))-abs(x-3)', '2^x*sinh(x)'])(
  'the derivatives of %s match mathjs',
  (expr) => {
    let node = parse(expr);
    for (const shown of listShownDerivatives(openTaylor(expr, 0.7, 3))) {
      expect(shown).toBeCloseTo(node.evaluate({ x: 0.7 }), 9);
      node = derivative(node, 'x', { simplify: false });
    }
  },
);

test.each([
  ['sin(x)', 0, 7, 'x − (1/6)x³ + (1/120)x⁵ − (1/5040)x⁷'],
  ['(2+x)exp(3x)', 0, 3, '2 + 7x + 12x² + (27/2)x³'],
  ['sin(x)/x', 0, 4, '1 − (1/6)x² + (1/120)x⁴'],
  ['x^3', -1, 5, '−1 + 3(x + 1) − 3(x + 1)² + (x + 1)³'],
  ['sqrt(x)', 4, 2, '2 + (1/4)(x − 4) − (1/64)(x − 4)²'],
  ['sin(x)', Math.PI, 2, '−(x − 3.1416)'],
  ['0', 0, 3, '0'],
])('%s about %d to degree %d is written out', (expr, a, n, expected) => {
  expect(openTaylor(expr, a, n).values['P(x)']).toBe(expected);
});

test('P₂(1.6) for x·ln x about 1 is 0.78', () => {
  expect(openTaylor('x ln(x)', 1, 2, 1.6).values['P₂(x)']).toBeCloseTo(0.78, 12);
});

test.each([
  ['x^2 ln(1+2x^2)', 6, -1440],
  ['sinh(x)', 10, 0],
])('the derivative of %s of order %d at 0 is %d', (expr, n, expected) => {
  expect(listShownDerivatives(openTaylor(expr, 0, n))[n]).toBeCloseTo(expected, 9);
});

test('the error of a geometric series matches its closed form', () => {
  expect(openTaylor('1/(1-x)', 0, 20, 0.8).values.Error).toBeCloseTo(-(0.8 ** 21) / 0.2, 12);
});

test.each([
  ['ln(1+x)', 0, 1],
  ['sqrt(x)', 4, 4],
  ['tan(x)', 0, Math.PI / 2],
  ['tanh(x)', 1, Math.hypot(1, Math.PI / 2)],
  ['1/(1+x^2)', 0, 1],
  ['1/(1+x^2)', 2, Math.sqrt(5)],
  ['1/(3-x)^4', 0, 3],
])('the radius of convergence of %s about %d is within 2%%', (expr, a, expected) => {
  const { radius } = openTaylor(expr, a, 3).scene.prepared;
  expect(Math.abs(radius / expected - 1)).toBeLessThan(0.02);
});

test('an entire function has an infinite radius', () => {
  expect(openTaylor('x^2 exp(-x)/2', 1, 3).values['Radius of convergence']).toBe('∞');
});

test.each([0.1, 1, 4])('a removable singularity sets no radius about %d', (a) => {
  expect(openTaylor('sin(x)/x', a, 3).values['Radius of convergence']).toBe('not found');
});

test.each([
  ['|x|', 0],
  ['sqrt(x)', 0],
  ['1/x', 0],
  ['ln(x)', -1],
  ['tan(x)', Math.PI / 2],
])('%s has no series about %d', (expr, a) => {
  expect(openTaylor(expr, a, 3).readout.message.title).toBe('No Taylor series');
});

test('a point beyond the radius is named', () => {
  expect(openTaylor('ln(1+x)', 0, 5, 1.5).readout.message.title).toBe('Beyond the radius');
});

test('terms lost to rounding near a removable singularity are named', () => {
  expect(openTaylor('sin(x)/x', 0.05, 15).readout.message.title).toBe('Rounding error');
});
