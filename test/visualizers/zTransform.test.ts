import { complex } from 'mathjs';

import {
  formatZTransform,
  parseZTransform,
} from '@/visualizers/transforms/z-transform/rationalText';

import { openQuestion, openVisualizer } from './support/openVisualizer';

const MIXED_SOURCE = '(z^8+2z^3-z+1)/(z(z-0.5)(z^2-2z+2)^2)';

function openTransform(source, values = {}) {
  return openVisualizer('z-transform', { values, data: parseZTransform(source) });
}

function evaluateMixedTransform(z) {
  const numerator = z.pow(8).add(z.pow(3).mul(2)).sub(z).add(1);
  return numerator.div(z.mul(z.sub(0.5)).mul(z.mul(z.sub(2)).add(2).pow(2)));
}

/** Evaluates the inversion integral round |z| = radius by the trapezoidal rule. */
function integrateInverse(radius, n) {
  const pointCount = 256;
  let sum = 0;
  for (let index = 0; index < pointCount; index += 1) {
    const z = complex({ r: radius, phi: (2 * Math.PI * index) / pointCount });
    sum += evaluateMixedTransform(z).mul(z.pow(n)).re;
  }
  return sum / pointCount;
}

test.each([0.35, 1, 1.8])('x[n] matches the inversion integral at radius %d', (radius) => {
  for (let n = -6; n <= 6; n += 1) {
    const { readout } = openTransform(MIXED_SOURCE, { radius, n });
    expect(readout.figures[2].value).toBeCloseTo(integrateInverse(radius, n), 8);
  }
});

test('X at the point z matches the typed formula', () => {
  const { re, im } = evaluateMixedTransform(complex({ r: 0.8, phi: 2 }));
  const { values } = openTransform(MIXED_SOURCE, { radius: 0.8, angle: 2 });
  expect(values['X at the point z']).toEqual({
    re: expect.closeTo(re, 9),
    im: expect.closeTo(im, 9),
  });
});

test.each([
  ['z/(z-0.5)', 1, 'Causal, stable'],
  ['z/(z-0.5)', 0.2, 'Left-sided, unstable'],
  ['z/(z-2)', 1, 'Left-sided, stable'],
  ['z/(z^2-z+1)', 2, 'Causal, unstable'],
  ['z/((z-0.5)(z-2))', 1, 'Two-sided, stable'],
  ['z^2/(z-0.5)', 1, 'Right-sided, stable'],
  ['z+1/z', 1, 'Finite, stable'],
])('%s at radius %d is %s', (source, radius, expected) => {
  expect(openTransform(source, { radius }).readout.message.title).toBe(expected);
});

test.each([
  ['3', ['all z']],
  ['1/z', ['|z| > 0']],
  ['z+1/z', ['0 < |z| < ∞']],
  ['z/((z^2-0.25)(z-3))', ['|z| < 0.5', '0.5 < |z| < 3', '|z| > 3']],
])('%s offers its regions of convergence', (source, expected) => {
  const { visualizer, scene } = openTransform(source);
  const { options } = visualizer.listControls(scene).find(({ kind }) => kind === 'choice');
  expect(options.map(({ label }) => label)).toEqual(expected);
});

test.each([
  ['z(z+4)/((z-2)(z+1))', '2(2)ⁿ − (−1)ⁿ'],
  ['z/(z-1)^2', 'n'],
  ['z/(z-2)^3', '0.125n(n − 1)(2)ⁿ'],
  ['z/(z^2+1)', 'sin(1.571n)'],
  ['1+2/z', 'δ[n] + 2δ[n − 1]'],
])('the causal inverse of %s reads %s', (source, expected) => {
  expect(openTransform(source, { radius: 4 }).values['x[n] for n ≥ 0, rounded']).toBe(expected);
});

test('a cancelled pole does not bound the region', () => {
  const data = { numerator: [1, -2], poles: [{ re: 2 }, { re: 0.5 }] };
  expect(openVisualizer('z-transform', { data }).values['ROC to']).toBe('∞');
});

test.each(['z/(z+1)', 'z/(z-1)^2', 'z/(z-2)', 'z/(z^2+1)'])('%s has no final value', (source) => {
  expect(openTransform(source, { radius: 3 }).values['Final value']).toBe('none');
});

test('the sum diverges on the circle through a pole', () => {
  expect(openTransform('z/(z-0.5)', { radius: 0.5 }).values['X at the point z']).toBe('diverges');
});

test.each([MIXED_SOURCE, 'z^2-3', '1/(1-0.5z^(-1))'])('%s survives formatting', (source) => {
  const transform = parseZTransform(source);
  expect(parseZTransform(formatZTransform(transform, 10))).toEqual(transform);
});

test('a pole dragged near the unit circle snaps to it', () => {
  const { visualizer, scene, pictures } = openTransform('z/(z^2-z+0.5)');
  const move = { handleId: '0', x: 0.61, y: 0.81 };
  const [{ re, im }] = visualizer.panels[0].moveHandle(scene, move, pictures[0].view).data.poles;
  expect(Math.hypot(re, im)).toBeCloseTo(1, 14);
});

test.each([
  ['z-transform-01', 'x[1]', 3],
  ['z-transform-02', 'x[2]', -1],
  ['z-transform-03', 'x[−1]', 0.25],
  ['z-transform-03', 'ROC to', 4],
  ['z-transform-04', 'x[2]', 36],
  ['z-transform-04', 'X at the point z', 15],
  ['z-transform-05', 'x[3]', 17],
  ['z-transform-06', 'Final value', 5],
  ['z-transform-07', 'X at the point z', 0],
  ['z-transform-08', 'x[1]', -4],
  ['z-transform-10', 'Sum of x[n]', 2],
  ['z-transform-10', 'X at the point z', 0.4],
  ['gate-2023-ee-q19', 'ROC from', 2 / 3],
  ['gate-2024-ec-q24', 'x[0]', 2],
])('%s reads %s', (id, label, expected) => {
  expect(openQuestion(id).values[label]).toBeCloseTo(expected, 8);
});
