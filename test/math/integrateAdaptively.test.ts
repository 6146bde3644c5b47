import { bindFunction } from '@/math/expression/evaluateExpression';
import { parseExpression } from '@/math/expression/parseExpression';
import { integrateAdaptively } from '@/math/quadrature/integrateAdaptively';

import { createSeededRandom } from '../support/seededRandom';

function integrateSource(source, a, b) {
  return integrateAdaptively(bindFunction(parseExpression(source, ['x']), {}), a, b);
}

test.each([
  ['x^2', 3, 0, -9],
  ['sqrt(x-1)', 1, 5, 16 / 3],
  ['sin(50x)', 0, 3, (1 - Math.cos(150)) / 50],
  ['sin(x)/x', -1, 1, 1.892166140734366],
  ['(1-cos(x))/x^2', 0, 1, 0.4863853762353227],
  ['ln(x)', 0, 1, -1],
  ['ln(x)/sqrt(x)', 0, 1, -4],
  ['x^(-0.9)', 0, 1, 10],
  ['1/sqrt(1-x^2)', -1, 1, Math.PI],
  ['1/sqrt(2-x^2)', 0, Math.SQRT2, Math.PI / 2],
  ['1/sqrt(abs(x-0.3))', 0, 1, 2 * (Math.sqrt(0.3) + Math.sqrt(0.7))],
  ['(x-1)^(-2/3)', 0, 9, 9],
  ['sqrt(tan(x))', 0, Math.PI / 2, Math.PI / Math.SQRT2],
  ['1/(x^2+1e-8)', -1, 1, 2e4 * Math.atan(1e4)],
  ['exp(-10000(x-0.513)^2)', -5, 5, Math.sqrt(Math.PI) / 100],
  ['exp(-x^2)', -1e6, 1e6, Math.sqrt(Math.PI)],
  ['sin(x)^2+cos(x)^2-1', 0, 5, 0],
])('the integral of %s from %d to %d is right to 8 decimals', (source, a, b, expected) => {
  expect(integrateSource(source, a, b)).toMatchObject({
    status: 'converged',
    value: expect.closeTo(expected, 8),
  });
});

test('a jump at any position is integrated to 8 decimals', () => {
  const random = createSeededRandom('jumps');
  for (let trial = 0; trial < 200; trial += 1) {
    const jumpX = 5 * random.getFraction();
    const { value } = integrateAdaptively((x) => (x < jumpX ? 3 : 0), 0, 5);
    expect(value).toBeCloseTo(3 * jumpX, 8);
  }
});

test.each([
  ['1/x', -1, 1, 0],
  ['1/x', 0, 1, 0],
  ['1/x^2', -1, 1, 0],
  ['1/(x-0.3)', -4, 5, 0.3],
  ['1/(x-1)', 0, 2, 1],
  ['tan(x)', 0, Math.PI / 2, Math.PI / 2],
  ['tan(x)', 0, Math.PI, Math.PI / 2],
  ['1/(1-cos(x))', -1, 2, 0],
  ['ln(x)/x', 0, 1, 0],
])('the integral of %s from %d to %d diverges', (source, a, b, poleX) => {
  expect(integrateSource(source, a, b)).toMatchObject({
    status: 'divergent',
    value: NaN,
    poleX: expect.closeTo(poleX, 6),
  });
});

test.each([
  ['sqrt(x)', -1, 1, 'undefined'],
  ['sqrt(x-1)', 0.999, 5, 'undefined'],
  ['exp(x^4)', 0, 10, 'unresolved'],
  ['sin(x^2)', 0, 1e5, 'unresolved'],
  ['1/(x ln(x))', 0, 0.5, 'unresolved'],
])('the integral of %s from %d to %d is %s and has no value', (source, a, b, status) => {
  expect(integrateSource(source, a, b)).toMatchObject({ status, value: NaN });
});

test('endless oscillation gives an estimate within its stated error', () => {
  const { status, value, error } = integrateSource('sin(1/x)', 0, 1);
  expect(status).toBe('estimate');
  expect(Math.abs(value - 0.5040670619069283)).toBeLessThan(error);
});

test('the evaluation count is bounded', () => {
  const f = jest.fn((x) => Math.tan(1000 * x));
  integrateAdaptively(f, -100, 100);
  expect(f.mock.calls.length).toBeLessThan(16000);
});
