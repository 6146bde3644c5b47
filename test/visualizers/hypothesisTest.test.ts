import { jStat } from 'jstat';

import { dragHandle } from './support/canvasInput';
import { openVisualizer } from './support/openVisualizer';

/** The standard error is 1, so the statistic is −1.3 and the shift is −2. */
const SAMPLE = { nullMean: 50, deviation: 3, n: 9, sampleMean: 48.7, trueMean: 48, alpha: 0.05 };

function openTest(values, data = {}) {
  return openVisualizer('hypothesis-test', { values, data });
}

describe.each([
  ['z', jStat.normal(0, 1), (x) => jStat.normal.cdf(x, -2, 1)],
  ['t', jStat.studentt(8), (x) => jStat.noncentralt.cdf(x, 8, -2)],
])('the %s test', (statistic, reference, getShiftedCdf) => {
  test.each([
    ['less', reference.cdf(-1.3)],
    ['greater', reference.cdf(1.3)],
    ['twoSided', 2 * reference.cdf(-1.3)],
  ])('has the p-value that jstat gives for the alternative %s', (alternative, expected) => {
    expect(openTest(SAMPLE, { statistic, alternative }).values['p-value']).toBeCloseTo(expected, 7);
  });

  test.each([0.0001, 0.05, 0.5])('has the critical value that jstat gives for α = %d', (alpha) => {
    const { values } = openTest({ ...SAMPLE, alpha }, { statistic, alternative: 'less' });
    expect(values['Critical value']).toBeCloseTo(reference.inv(alpha), 6);
  });

  test.each([
    ['less', 1 - getShiftedCdf(reference.inv(0.05))],
    ['twoSided', getShiftedCdf(reference.inv(0.975)) - getShiftedCdf(reference.inv(0.025))],
  ])('has the β that jstat gives for the alternative %s', (alternative, expected) => {
    expect(openTest(SAMPLE, { statistic, alternative }).values['Type II, β']).toBeCloseTo(
      expected,
      6,
    );
  });

  test('has a power of α when H₀ is true', () => {
    expect(openTest({ ...SAMPLE, trueMean: 50 }, { statistic }).values.Power).toBeCloseTo(0.05, 11);
  });

  test('has a p-value of α at the end of the confidence interval', () => {
    const data = { statistic, alternative: 'twoSided' };
    const [nullMean] = openTest(SAMPLE, data).values['95% interval'];
    expect(openTest({ ...SAMPLE, nullMean }, data).values['p-value']).toBeCloseTo(0.05, 11);
  });
});

test('the most extreme critical value matches the Cauchy quantile', () => {
  const { values } = openTest({ n: 2, alpha: 0.0001 }, { statistic: 't' });
  expect(values['Critical value']).toBeCloseTo(1 / Math.tan(Math.PI * 0.0001), 8);
});

test('there is no Type II error at a true mean for which H₁ is false', () => {
  expect(openTest(SAMPLE, { alternative: 'greater' }).values['Type II, β']).toBe('–');
});

test.each([
  ['twoSided', 'Do not reject H₀'],
  ['greater', 'Reject H₀'],
])('z = 1.8 against the alternative %s gives "%s"', (alternative, expectedTitle) => {
  expect(openTest({ sampleMean: 53.6 }, { alternative }).readout.message.title).toBe(expectedTitle);
});

test('the default power first passes 0.9 at n = 35', () => {
  expect(openTest({ n: 34 }).values.Power).toBeLessThan(0.9);
  expect(openTest({ n: 35 }).values.Power).toBeGreaterThan(0.9);
});

test('dragging the critical value to 2.326 sets α to 0.01', () => {
  expect(dragHandle(openTest({}), 'alpha', { x: 2.326, y: 0 }).scene.state.values.alpha).toBe(0.01);
});

test('dragging the statistic sets the sample mean', () => {
  expect(dragHandle(openTest({}), 'sampleMean', { x: 2, y: 0 }).scene.state.values.sampleMean).toBe(
    54,
  );
});
