import { formatReadoutValue } from '@/visualizers/model/formatReadout';

import { createSeededRandom } from '../support/seededRandom';
import { openVisualizer } from './support/openVisualizer';

function openSearch(expr, values, sense = 'min') {
  return openVisualizer('golden-section', { expr, values, data: { sense } });
}

test('the last bracket holds the minimum of random unimodal functions', () => {
  const random = createSeededRandom('unimodal');
  for (let trial = 0; trial < 50; trial += 1) {
    const slope = random.getInteger(2, 40);
    const { values } = openSearch(`exp(x)-${slope}x`, { a: 5, b: -1, tolerance: 0.001 });
    expect(Math.abs(values.Midpoint - Math.log(slope))).toBeLessThanOrEqual(values.Length / 2);
  }
});

test('seven reductions leave 0.618⁷ of the length', () => {
  const { values } = openSearch('(x-1)^2', { a: 0, b: 4, tolerance: 0.01, step: 6 });
  expect(values.Length).toBeCloseTo(4 * ((Math.sqrt(5) - 1) / 2) ** 7, 12);
});

test('two reductions of x + 8/x on [1, 6] leave [2.18, 4.09]', () => {
  const { values } = openSearch('x+8/x', { a: 1, b: 6, step: 1 });
  expect(formatReadoutValue(values.Bracket, 2)).toBe('[2.18, 4.09]');
});

test.each([
  [0.4, '6'],
  [0.05, '11'],
  [0.04, '11'],
  [4, '0'],
])('a length of %d on [0, 4] takes %s evaluations', (tolerance, expectedCount) => {
  expect(openSearch('(x-1)^2', { a: 0, b: 4, tolerance }).values.Evaluations).toBe(expectedCount);
});

test('maximizing closes in on the peak', () => {
  const { values } = openSearch('x(12-2x)^2', { a: 0, b: 6, tolerance: 0.0001 }, 'max');
  expect(values.Midpoint).toBeCloseTo(2, 4);
});

test('a tie keeps the right part', () => {
  const { values } = openSearch('x^2', { a: -1, b: 1, step: 0 });
  expect(formatReadoutValue(values.Bracket, 3)).toBe('[−0.236, 1.000]');
});

test.each([
  ['x^4-4x^2+x', 2.5, 'The search loses the global minimum at x = −1.4730.'],
  ['x^4-4x^2+x', 1, 'The global minimum survives'],
  ['x', 2, 'Best at an end'],
  ['1/(x-1)', 2, 'A break in the graph'],
])('%s on [−2, %d] says "%s"', (expr, b, expectedText) => {
  expect(openSearch(expr, { a: -2, b }).summary).toContain(expectedText);
});

test('a pole at an end raises no warning when the minimum is interior', () => {
  expect(openSearch('x^2+54/x', { a: 0, b: 5 }).readout.message).toBeUndefined();
});

test('a pole at the end that the search approaches is reported', () => {
  expect(openSearch('ln(x)', { a: 0, b: 1 }).readout.message.title).toBe('A break in the graph');
});
