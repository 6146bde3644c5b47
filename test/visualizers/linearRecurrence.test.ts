import { compile } from 'mathjs';

import { flattenSuperscripts } from '@/math/unicodeScripts';
import { formatReadoutValue } from '@/visualizers/model/formatReadout';

import { listIntegers, sumBy } from '../support/enumeration';
import { createSeededRandom } from '../support/seededRandom';
import { dragHandle } from './support/canvasInput';
import { openVisualizer } from './support/openVisualizer';

const LAST_INDEX = 7;

function openRecurrence(coefficients, initialValues, forcing = { constant: 0, slope: 0, base: 1 }) {
  const data = { coefficients, initialValues, forcing };
  return openVisualizer('linear-recurrence', { values: { n: LAST_INDEX }, data });
}

function iterateRecurrence({ coefficients, initialValues, forcing }, lastIndex) {
  const terms = [...initialValues];
  for (const n of listIntegers(terms.length, lastIndex)) {
    const forcingValue = (forcing.constant + forcing.slope * n) * forcing.base ** n;
    terms.push(
      sumBy(coefficients, (coefficient, index) => coefficient * terms[n - 1 - index]) +
        forcingValue,
    );
  }
  return terms;
}

/** Compiles a formula, as the learner sees it, with mathjs. */
function compileDisplayedFormula(text) {
  return compile(
    text
      .replace(/ (cos|sin) ([\d.]+)n/g, '*$1($2*n)')
      .replace(/[²³⁴⁵]/g, (exponent) => `^${flattenSuperscripts(exponent)}`)
      .replaceAll('ⁿ(', 'ⁿ*(')
      .replaceAll('ⁿ', '^n')
      .replaceAll('·', '*')
      .replaceAll('−', '-'),
  );
}

describe('on 300 seeded recurrences', () => {
  const { getInteger, pickItem } = createSeededRandom('linear-recurrence');
  const cases = Array.from({ length: 300 }, () => {
    const lags = listIntegers(1, getInteger(1, 3));
    const forcing = {
      constant: pickItem([0, 0, 1, -2]),
      slope: pickItem([0, 0, 1]),
      base: getInteger(-2, 2),
    };
    return openRecurrence(
      lags.map(() => getInteger(-3, 3)),
      lags.map(() => getInteger(-3, 3)),
      forcing,
    );
  });

  test('the terms match direct iteration', () => {
    for (const { scene, readout } of cases) {
      const expected = iterateRecurrence(scene.state.data, LAST_INDEX).map(String);
      expect(readout.tables[0].rows.map(([, term]) => term.replace('−', '-'))).toEqual(expected);
    }
  });

  test('the displayed closed form reproduces the terms', () => {
    for (const { scene, readout } of cases) {
      const text = formatReadoutValue(readout.message.detail, 13).replace(/^aₙ . /, '');
      const [formulaText, firstIndex = '0'] = text.split(' for n ≥ ');
      const formula = compileDisplayedFormula(formulaText);
      const terms = iterateRecurrence(scene.state.data, LAST_INDEX);
      for (const n of listIntegers(Number(firstIndex), LAST_INDEX)) {
        expect(formula.evaluate({ n })).toBeCloseTo(terms[n], 6);
      }
    }
  });

  test('the displayed generating function sums the series', () => {
    const x = 0.1;
    for (const { scene, values } of cases) {
      const expected = sumBy(iterateRecurrence(scene.state.data, 40), (term, n) => term * x ** n);
      expect(compileDisplayedFormula(values['Generating function']).evaluate({ x })).toBeCloseTo(
        expected,
        10,
      );
    }
  });
});

test.each([
  [[6, -9], [1, 6], 'Θ(n·3ⁿ). Repeated root. aₙ = 3ⁿ + n·3ⁿ'],
  [[6, -11, 6], [2, 5, 15], 'Θ(3ⁿ). Closed form. aₙ = 2·3ⁿ − 2ⁿ + 1'],
  [[10 / 3, -1], [1, 1 / 3], 'Θ((1/3)ⁿ). Largest root drops out. aₙ = (1/3)ⁿ'],
  [[0, 4], [2, 0], 'O(2ⁿ). Closed form. aₙ = 2ⁿ + (−2)ⁿ'],
])('coefficients %j from %j read "%s"', (coefficients, initialValues, expected) => {
  expect(openRecurrence(coefficients, initialValues).summary).toContain(expected);
});

test.each([
  [[1, 1], '(1 ± √5)/2'],
  [[2, 1], '1 ± √2'],
  [[0, -1], '±i'],
  [[-1, -1], '(−1 ± i√3)/2'],
])('coefficients %j have the roots %s', (coefficients, expected) => {
  expect(formatReadoutValue(openRecurrence(coefficients, [0, 1]).values.Roots, 4)).toBe(expected);
});

test('dragging a root along the axis keeps the other root', () => {
  const { values } = dragHandle(openRecurrence([1, 2], [0, 1]), 'root-0', { x: 0.5, y: 0 });
  expect(formatReadoutValue(values.Roots, 4)).toBe('0.5, −1');
});

test('dragging a root off the axis gives a conjugate pair', () => {
  const { values } = dragHandle(openRecurrence([1, 2], [0, 1]), 'root-0', { x: 1, y: 1 });
  expect(formatReadoutValue(values.Roots, 4)).toBe('1 ± i');
});

test('a coefficient with too many decimal places is refused', () => {
  expect(() => openRecurrence([1.00001], [1])).toThrow('Use at most 3 decimal places');
});

test('complex roots on the unit circle give bounded growth', () => {
  const data = { coefficients: [1, -1], initialValues: [1, 2] };
  expect(openVisualizer('linear-recurrence', { data }).summary).toContain('O(1).');
});
