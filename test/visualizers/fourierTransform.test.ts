import { bindSpectrum } from '@/visualizers/transforms/fourier-transform/signalProblem';

import { openQuestion, openVisualizer } from './support/openVisualizer';

const OPERATIONS = { amplitude: -1.5, scale: 1.7, delay: 0.6, carrier: 0.8, omega: 1.3 };

function openStandard(shape, values) {
  return openVisualizer('fourier-transform', { values, data: { shape } });
}

function openCustom(expr, start, end, values) {
  const data = { shape: 'custom', start, pieces: [{ expr, end }] };
  return openVisualizer('fourier-transform', { values, data });
}

/** Integrates the definitions by the midpoint rule, over the support (start, end) of `g`. */
function integrateDirectly(g, start, end) {
  const { amplitude, scale, delay, carrier, omega } = OPERATIONS;
  const { cos, sin } = Math;
  const cellCount = 100000;
  const width = (end - start) / scale / cellCount;
  const sums = { re: 0, im: 0, energy: 0 };
  for (let index = 0; index < cellCount; index += 1) {
    const t = delay + start / scale + (index + 0.5) * width;
    const x = amplitude * g(scale * (t - delay)) * cos(carrier * t);
    sums.re += x * cos(omega * t) * width;
    sums.im -= x * sin(omega * t) * width;
    sums.energy += x * x * width;
  }
  return sums;
}

function expectIntegrals({ values }, expected, decimals) {
  expect(values['Re X(ω)']).toBeCloseTo(expected.re, decimals);
  expect(values['Im X(ω)']).toBeCloseTo(expected.im, decimals);
  expect(values['Energy ∫x² dt']).toBeCloseTo(expected.energy, decimals);
}

test.each([
  ['pulse', () => 1, -1, 1, 8],
  ['triangle', (t) => 1 - Math.abs(t), -1, 1, 8],
  ['decay', (t) => Math.exp(-t), 0, 20, 7],
  ['twoSidedDecay', (t) => Math.exp(-Math.abs(t)), -20, 20, 6],
  ['gaussian', (t) => Math.exp(-t * t), -6, 6, 9],
  ['sinc', (t) => Math.sin(t) / t, -20000, 20000, 3],
  ['lorentzian', (t) => 1 / (1 + t * t), -4000, 4000, 6],
])('the closed forms of %s match direct integration', (shape, g, start, end, decimals) => {
  expectIntegrals(openStandard(shape, OPERATIONS), integrateDirectly(g, start, end), decimals);
});

test('a custom signal matches direct integration', () => {
  const expected = integrateDirectly((t) => t * t - 1, -0.5, 2);
  expectIntegrals(openCustom('t^2-1', -0.5, 2, OPERATIONS), expected, 7);
});

test.each([0, 0.024, 0.026])('the energy of a triangle is accurate with carrier %d', (carrier) => {
  const expected = openCustom('1-abs(t)', -1, 1, { carrier }).values['Energy ∫x² dt'];
  expect(openStandard('triangle', { carrier }).values['Energy ∫x² dt']).toBeCloseTo(expected, 10);
});

test.each([-9, -1.3, 0, 2, 30])('the drawn spectrum agrees with the readout at %d', (omega) => {
  const { scene, values } = openCustom('t^2-1', -0.5, 2, { ...OPERATIONS, omega });
  const { re, im } = bindSpectrum(scene)(omega);
  expect(Math.hypot(re - values['Re X(ω)'], im - values['Im X(ω)'])).toBeLessThan(0.01);
});

test('a zero of the spectrum has no phase', () => {
  expect(openStandard('pulse', { omega: Math.PI }).values['Phase, rad']).toBe('–');
});

test('a negative real value has the phase π', () => {
  expect(openCustom('1', -1, 1, { omega: 4 }).values['Phase, rad']).toBe(Math.PI);
});

test('too many cycles give a warning instead of a value', () => {
  const { values, readout } = openCustom('1', -1, 1, { omega: 1e5 });
  expect([values['|X(ω)|'], readout.message.title]).toEqual(['–', 'No reliable value']);
});

test('the width handle follows the drag', () => {
  const { visualizer, scene, pictures } = openStandard('pulse', { delay: 1 });
  const move = { handleId: 'scale', x: 3, y: 0 };
  expect(visualizer.panels[0].moveHandle(scene, move, pictures[0].view).values.scale).toBe(0.5);
});

test.each([
  ['fourier-transform-02', '|X(ω)|', Math.exp(-2) / Math.sqrt(8)],
  ['fourier-transform-02', 'Phase, rad', -2 - Math.PI / 4],
  ['fourier-transform-03', 'Im X(ω)', 0],
  ['fourier-transform-05', 'Re X(ω)', 3.813723001],
  ['fourier-transform-06', 'Re X(ω)', (Math.PI / 2) * Math.exp(-2)],
  ['gate-2023-ee-q18', 'Re X(ω)', 1],
])('%s reads %s', (id, label, expected) => {
  expect(openQuestion(id).values[label]).toBeCloseTo(expected, 8);
});
