import { jStat } from 'jstat';

import { sumValues } from '@/math/scalars';

import { openVisualizer } from './support/openVisualizer';

/** Three standard errors of a proportion near 1/2 in 2,000 samples. */
const SAMPLING_TOLERANCE = 0.034;

function openSampling(values, data = {}) {
  return openVisualizer('central-limit', { values, data });
}

test('the same state gives the same picture', () => {
  expect(openSampling({ n: 7 }).pictures).toEqual(openSampling({ n: 7 }).pictures);
});

test('another seed gives another picture', () => {
  expect(openSampling({}, { seed: 2 }).pictures).not.toEqual(openSampling({}).pictures);
});

describe.each([
  ['exponential', { lambda: 0.5 }, 2, 4],
  ['uniform', { a: 1, b: 5 }, 3, 4 / 3],
  ['coin', { p: 0.25 }, 0.25, 3 / 16],
  ['die', {}, 3.5, 35 / 12],
])('the mean of 16 %s draws', (population, parameters, mean, variance) => {
  const standardError = Math.sqrt(variance / 16);
  const { values, scene } = openSampling({ ...parameters, n: 16 }, { population });

  test('has the spread σ/√n', () => {
    expect(values['Spread σ/√n']).toBeCloseTo(standardError, 12);
  });

  test('is simulated with that mean and spread', () => {
    const zScores = scene.prepared.statistics.map((value) => (value - mean) / standardError);
    expect(Math.abs(jStat.mean(zScores))).toBeLessThan(3 / Math.sqrt(zScores.length));
    expect(jStat.stdev(zScores)).toBeCloseTo(1, 1);
  });

  test('has a histogram of area 1', () => {
    expect(sumValues(scene.prepared.histogram.shares)).toBeCloseTo(1, 12);
  });
});

test('simulated sums of exponential draws follow the gamma distribution', () => {
  const { values } = openSampling({ n: 2, x2: 2 }, { statistic: 'sum', event: 'atMost' });
  expect(Math.abs(values['Simulated P'] - jStat.gamma.cdf(2, 2, 1))).toBeLessThan(
    SAMPLING_TOLERANCE,
  );
});

test.each([
  ['sum', 55, 57],
  ['mean', 0.55, 0.57],
])('the continuity correction widens an event on the %s by half a head', (statistic, x1, x2) => {
  const { values } = openSampling({ n: 100, x1, x2 }, { population: 'coin', statistic });
  const expected = jStat.normal.cdf(57.5, 50, 5) - jStat.normal.cdf(54.5, 50, 5);
  expect(values['With continuity correction']).toBeCloseTo(expected, 12);
});

test('a rare head makes 30 tosses a rough fit', () => {
  const { readout } = openSampling({ n: 30, p: 0.02 }, { population: 'coin' });
  expect(readout.message.title).toBe('A rough fit');
});
