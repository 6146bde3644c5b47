import { evaluate } from 'mathjs';

import { sampleModes } from '@/math/laplace/modes';
import { listModes } from '@/visualizers/differential-equations/laplace/transformProblem';
import {
  formatTransform,
  parseTransform,
} from '@/visualizers/differential-equations/laplace/transformText';

import { integrateFunction } from '../support/numerics';
import { createSeededRandom } from '../support/seededRandom';
import { openVisualizer } from './support/openVisualizer';

function openTransform(source, t = 1) {
  return openVisualizer('laplace', { values: { t }, data: parseTransform(source) });
}

test.each([
  ['(s+3)/(s^2+6s+34)', (t) => Math.exp(-3 * t) * Math.cos(5 * t)],
  ['(s+3)/(s(s+1)^2)', (t) => 3 - (3 + 2 * t) * Math.exp(-t)],
  ['(s+2)/(s^3-s^2)', (t) => 3 * Math.exp(t) - 3 - 2 * t],
  ['4s/(s^2+4)^2', (t) => t * Math.sin(2 * t)],
  ['120/s^6', (t) => t ** 5],
  ['1/(s^2-2)', (t) => Math.sinh(Math.SQRT2 * t) / Math.SQRT2],
  ['4/s-3/(2s+6)', (t) => 4 - 1.5 * Math.exp(-3 * t)],
])('%s inverts to its closed form', (source, getExpected) => {
  expect(openTransform(source, 1.3).values['f(t)']).toBeCloseTo(getExpected(1.3), 10);
});

test('transforming the inverse numerically gives F(s) back', () => {
  const { getInteger } = createSeededRandom('laplace');
  const createCubic = () => `(s^3+${getInteger(0, 3)}s^2+${getInteger(0, 3)}s+${getInteger(0, 3)})`;
  for (let trial = 0; trial < 25; trial += 1) {
    const source = `${createCubic()}/(${createCubic()}*${createCubic()})`;
    const modes = listModes(parseTransform(source));
    const actual = integrateFunction((t) => sampleModes(modes, [t])[0] * Math.exp(-3 * t), 0, 14);
    expect(actual).toBeCloseTo(evaluate(source, { s: 3 }), 8);
  }
});

test.each([
  ['(3s+14)/(s(s^2+3s+4))', 3.5],
  ['s/(s^2+2s+5)', 0],
])('the final value of %s is %d', (source, expected) => {
  expect(openTransform(source).values['f(∞)']).toBeCloseTo(expected, 10);
});

test.each(['s/(s^2+4)', '1/(s(s-1))', '1/s^2'])('%s has no final value', (source) => {
  expect(openTransform(source).values['f(∞)']).toBe('none');
});

test('the initial value is the limit of sF(s)', () => {
  expect(openTransform('(3s+12)/(2s(s+3))').values['f(0⁺)']).toBe(1.5);
});

test('the area under t·exp(−t)·cos 3t is −0.08', () => {
  const { values } = openTransform('((s+1)^2-9)/((s+1)^2+9)^2');
  expect(values['∫f dt from 0 to ∞']).toBeCloseTo(-0.08, 10);
});

test('a zero on a pole cancels its term', () => {
  const data = { numerator: [3, -0.3], poles: [{ re: 0.1 }, { re: -2 }] };
  expect(openVisualizer('laplace', { data }).readout.message.title).toBe('Decays');
});

test('poles too close to separate give no value', () => {
  const data = { numerator: [1], poles: [{ re: -1 }, { re: -1.0000001 }, { re: -1.0000002 }] };
  expect(openVisualizer('laplace', { data }).values['f(t)']).toBe('–');
});

test('a double pole has two partial fractions', () => {
  expect(openTransform('(s+3)/(s(s+1)^2)').readout.tables[0].rows).toEqual([
    ['0', '1', '3'],
    ['−1', '1', '−3'],
    ['−1', '2', '−2'],
  ]);
});

test('a sum is shown in lowest terms', () => {
  const transform = parseTransform('3/s-3/(s+1)-2/(s+1)^2');
  expect(formatTransform(transform, 5)).toBe('(s + 3)/(s(s + 1)²)');
});

test.each(['(s+2)/(s^2(s-1))', '-2s/(s^2+2s+5)^2', '0.00002s/((s+0.00001)(s+1))'])(
  'the editable text of %s parses to the same transform',
  (source) => {
    const text = formatTransform(parseTransform(source), 10);
    expect(formatTransform(parseTransform(text), 10)).toBe(text);
  },
);

test.each([
  ['s/(s+1)', 'impulse'],
  ['exp(-2s)/s', 'ratio of polynomials'],
  ['1/s^0.5', 'whole-number powers'],
  ['1/s^7', 'at most 6 poles'],
  ['1/(s-s)', 'divides by 0'],
])('%s is refused', (source, expectedMessage) => {
  expect(() => parseTransform(source)).toThrow(expectedMessage);
});

test('rounding in an irrational coefficient does not split a double pole', () => {
  const { values } = openVisualizer('laplace', { data: parseTransform('1/(s^2+2sqrt(2)s+2)') });
  expect(values['f(t), rounded']).toMatch(/^t\sexp\(−1.414t\)$/);
});
