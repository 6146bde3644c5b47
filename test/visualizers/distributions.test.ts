import { jStat } from 'jstat';

import { listIndices, sumValues } from '@/math/scalars';

import { dragHandle } from './support/canvasInput';
import { findMark } from './support/findMark';
import { openVisualizer } from './support/openVisualizer';

function openFamily(family, values, data = {}) {
  return openVisualizer('distributions', { values, data: { family, ...data } });
}

function openFormula(expr, start, end, values = {}) {
  return openVisualizer('distributions', {
    expr,
    values,
    data: { family: 'formula', support: { start, end } },
  });
}

describe.each([
  ['binomial', { n: 12, p: 0.35 }, 13, (k) => jStat.binomial.pdf(k, 12, 0.35)],
  ['poisson', { lambda: 4.2 }, 60, (k) => jStat.poisson.pdf(k, 4.2)],
  ['geometric', { p: 0.3 }, 120, (k) => (k === 0 ? 0 : jStat.negbin.pdf(k - 1, 1, 0.3))],
])('the %s family', (family, parameters, termCount, getMass) => {
  function computeExpectation(getValue) {
    return sumValues(listIndices(termCount).map((k) => getValue(k) * getMass(k)));
  }

  test.each([
    ['between', 3, 6, (k) => k >= 3 && k <= 6],
    ['between', 6.5, 2.5, (k) => k >= 3 && k <= 6],
    ['between', 4, 4, (k) => k === 4],
    ['atMost', 3, 6, (k) => k <= 6],
    ['atLeast', 3, 6, (k) => k >= 3],
  ])('matches jstat for the event %s with bounds %d and %d', (event, x1, x2, isInEvent) => {
    const { values } = openFamily(family, { ...parameters, x1, x2 }, { event });
    expect(values.Probability).toBeCloseTo(
      computeExpectation((k) => Number(isInEvent(k))),
      10,
    );
  });

  test('has the moments of its mass function', () => {
    const { values } = openFamily(family, parameters);
    const mean = computeExpectation((k) => k);
    expect(values['Mean μ']).toBeCloseTo(mean, 9);
    expect(values.Variance).toBeCloseTo(
      computeExpectation((k) => (k - mean) ** 2),
      9,
    );
  });
});

describe.each([
  ['uniform', { a: 1, b: 5 }, jStat.uniform(1, 5)],
  ['exponential', { lambda: 0.7 }, jStat.exponential(0.7)],
  ['normal', { mu: 1, sigma: 2 }, jStat.normal(1, 2)],
])('the %s family', (family, parameters, reference) => {
  test('matches jstat on an interval', () => {
    const { values } = openFamily(family, { ...parameters, x1: -0.5, x2: 2.5 });
    expect(values.Probability).toBeCloseTo(reference.cdf(2.5) - reference.cdf(-0.5), 12);
  });

  test('has the summary statistics that jstat gives', () => {
    const { values } = openFamily(family, parameters);
    expect(values['Mean μ']).toBeCloseTo(reference.mean(), 12);
    expect(values.Variance).toBeCloseTo(reference.variance(), 12);
    expect(reference.cdf(values.Median)).toBeCloseTo(0.5, 12);
  });
});

test('9,999 fair trials have fewer successes than failures half the time', () => {
  const { values } = openFamily('binomial', { n: 9999, p: 0.5, x2: 4999 }, { event: 'atMost' });
  expect(values.Probability).toBeCloseTo(0.5, 9);
});

test('a Poisson variable with an integer mean has two modes', () => {
  expect(openFamily('poisson', { lambda: 3 }).values.Mode).toBe('2, 3');
});

test('the median is the first value at which the CDF reaches exactly 1/2', () => {
  expect(openFamily('binomial', { n: 5, p: 0.5 }).values.Median).toBe(2);
});

test('a table that does not add up to 1 is scaled, with a warning', () => {
  const rows = [
    { x: 0, weight: 3 },
    { x: 8, weight: 1 },
  ];
  const { values, readout } = openFamily('table', {}, { rows });
  expect(values['Mean μ']).toBe(2);
  expect(readout.message.title).toBe('The total is not 1');
});

test('table rows with the same value pool their probabilities', () => {
  const rows = [
    { x: 2, weight: 0.3 },
    { x: 1, weight: 0.4 },
    { x: 2, weight: 0.3 },
  ];
  expect(openFamily('table', {}, { rows }).values.Mode).toBe('2');
});

test('a dragged bound of a discrete variable snaps to an integer', () => {
  const dragged = dragHandle(openFamily('binomial', {}), 'x2', { x: 7.3, y: 0.1 });
  expect(dragged.scene.state.values.x2).toBe(7);
});

test('the typed density cx on [0, 3] matches its closed forms', () => {
  const { values } = openFormula('x', 0, 3, { x1: 1, x2: 1.7 });
  expect(values).toMatchObject({
    'Constant c': expect.closeTo(2 / 9, 10),
    'Mean μ': expect.closeTo(2, 10),
    Variance: expect.closeTo(0.5, 10),
    Probability: expect.closeTo((1.7 ** 2 - 1) / 9, 10),
    Median: ['≈ ', expect.closeTo(Math.sqrt(4.5), 9)],
    Mode: '≈ 3',
  });
});

test('a typed density with two equal peaks has no unique mode', () => {
  expect(openFormula('x²', -1, 1).values.Mode).toBe('not unique');
});

test.each([
  ['x−1', 'cannot be negative'],
  ['0', '0 throughout'],
  ['1/x', 'defined and finite'],
  ['1/(x−sqrt(2))²', 'cannot be found accurately'],
  ['exp(−1000x)', 'too narrow'],
])('the typed density %s on [0, 3] is refused', (expr, expectedMessage) => {
  expect(() => openFormula(expr, 0, 3)).toThrow(expectedMessage);
});

test('a binomial probability of 21/32 rounds up to 0.6563', () => {
  const { summary } = openFamily('binomial', { n: 10, p: 0.5, x1: 4, x2: 6 });
  expect(summary).toContain('Probability: 0.6563.');
});

test('two equal peaks between grid points give no unique mode', () => {
  const data = { family: 'formula', support: { start: 0, end: 7 } };
  const { values } = openVisualizer('distributions', { expr: 'sin(x)^2', data });
  expect(values.Mode).toBe('not unique');
});

test('a thinned staircase follows the CDF to within a pixel', () => {
  const state = { values: { p: 0.001 }, data: { family: 'geometric', display: 'cdf' } };
  const [picture] = openVisualizer('distributions', state).pictures;
  const [x, level] = findMark(picture, 'curve', 'teal').pieces[0].slice(-4);
  expect(level).toBeCloseTo(1 - 0.999 ** x, 3);
});
