import { formatEditable, toFraction } from '@/math/exactFraction';
import { formatCompact, formatFixed } from '@/math/formatNumber';

test.each([
  [Math.SQRT2, 4, '1.4142'],
  [-0.00001, 4, '0.0000'],
  [-2.5, 2, '−2.50'],
  [1.005, 2, '1.01'],
  [NaN, 4, 'undefined'],
  [-Infinity, 4, '−∞'],
  [123456789, 4, '1.2346×10⁸'],
])('a readout of %d to %d places is %s', (value, decimals, expected) => {
  expect(formatFixed(value, decimals)).toBe(expected);
});

test.each([
  [0.1 + 0.2, '0.3'],
  [-0, '0'],
  [12345.6, '12346'],
  [2e-7, '2×10⁻⁷'],
])('a label for %d is %s', (value, expected) => {
  expect(formatCompact(value)).toBe(expected);
});

test.each([
  [0.1, '1/10'],
  [1 / 3, '1/3'],
  [-22 / 7, '-22/7'],
  [909.8, '4549/5'],
  [1e-11, '1/100000000000'],
  [0.3333, '3333/10000'],
])('%d is recovered as %s', (value, expected) => {
  expect(toFraction(value).toFraction()).toBe(expected);
});

test.each([
  [-0.25, '−0.25'],
  [2 / 3, '2/3'],
  [Math.SQRT2, '1.4142135623731'],
])('%d is offered for editing as %s', (value, expected) => {
  expect(formatEditable(value)).toBe(expected);
});
