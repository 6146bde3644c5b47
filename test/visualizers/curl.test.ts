import { computeCirculation } from '../support/parametricIntegrals';
import { findMark } from './support/findMark';
import { openShippedState, openVisualizer } from './support/openVisualizer';
import { compileFormula, VORTEX } from './support/vectorCalculus';

function openPlaneField(components, values) {
  return openVisualizer('curl', { data: { field: [...components, '0'] }, values });
}

test('the circulation matches an independent quadrature', () => {
  const components = ['exp(x/2)*y^2', 'sin(x*y)'];
  const [p, q] = components.map(compileFormula);
  const expected = computeCirculation((x, y) => [p(x, y), q(x, y)], [0.5, -1], 1.5);
  const { values } = openPlaneField(components, { x0: 0.5, y0: -1, radius: 1.5 });
  expect(values.Circulation).toBeCloseTo(expected, 7);
});

test('a field in space shows all three components', () => {
  expect(openShippedState('curl', 'curl-01').summary).toContain('(2.0000, −6.0000, −1.0000)');
});

test.each([
  ['curl-02', 'Wheel’s angular velocity ω', -3],
  ['curl-04', 'Length of curl F', 0],
  ['curl-06', 'Component along n', 4],
  ['curl-08', 'Length of curl F', Math.sqrt(117)],
  ['curl-09', 'Circulation', Math.PI / 2],
  ['gate-2023-xe-q17', 'curl F', 0],
])('%s: %s is %d', (questionId, label, expected) => {
  expect(openShippedState('curl', questionId).values[label]).toBeCloseTo(expected, 8);
});

test('a shear flow turns the wheel clockwise', () => {
  const [picture] = openPlaneField(['y', '0'], { x0: 0, y0: 0, time: 2 }).pictures;
  const { coordinates } = findMark(picture, 'arrows', 'yellow');
  expect(Math.atan2(coordinates[3], coordinates[2])).toBeCloseTo(-1, 10);
});

test('a vortex has no spin away from its centre', () => {
  expect(openPlaneField(VORTEX, { x0: 1.5, y0: 0.6 }).readout.message.title).toBe('No spin');
});

test('a circle round a vortex has circulation 2π', () => {
  const { values } = openPlaneField(VORTEX, { x0: 0.99, y0: 0, radius: 1 });
  expect(values.Circulation).toBeCloseTo(2 * Math.PI, 8);
});

test('a circle through a vortex has no circulation, although F·dr is bounded', () => {
  const { values } = openPlaneField(VORTEX, { x0: 1, y0: 0, radius: 1 });
  expect(values.Circulation).toBe('undefined');
});

test('rounding error beside a pole is not a spin', () => {
  const spiral = ['(x-y)/(x^2+y^2)', '(x+y)/(x^2+y^2)'];
  expect(openPlaneField(spiral, { x0: 0.0001, y0: 0.0003 }).readout.message.title).toBe('No spin');
});

test('a curl that underflows is not called zero', () => {
  const state = { data: { field: ['exp(-x^2-y^2)', '0', '0'] }, values: { x0: 30, y0: 1 } };
  expect(openVisualizer('curl', state).readout.message.title).toBe('Too small to tell');
});

test('a huge partial derivative outside the curl does not hide it', () => {
  const { readout } = openPlaneField(['exp(x^2)', 'x'], { x0: 6, y0: 1 });
  expect(readout.figures[0].value).toBe(1);
});
