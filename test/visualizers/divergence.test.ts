import { differentiatePartially } from '../support/numerics';
import { measureDragError } from './support/canvasInput';
import { openShippedState, openVisualizer } from './support/openVisualizer';
import { compileFormula, INVERSE_SQUARE } from './support/vectorCalculus';

function openField(field, values) {
  return openVisualizer('divergence', { data: { field }, values });
}

test('the divergence matches finite differences', () => {
  const field = ['exp(x*y)*z', 'sin(y*z)+x', 'x*z^3/(1+y^2)'];
  const point = [0.4, -0.7, 1.3];
  const [px, qy, rz] = field.map((source, axis) =>
    differentiatePartially(compileFormula(source), point, axis),
  );
  expect(openField(field, { x0: 0.4, y0: -0.7, z0: 1.3 }).values['div F']).toBeCloseTo(
    px + qy + rz,
    7,
  );
});

test('the flux of (x³, y³) per area of a circle about the origin is 3r²/2', () => {
  const { values } = openField(['x^3', 'y^3', '0'], { x0: 0, y0: 0, radius: 2 });
  expect(values['Per area']).toBeCloseTo(6, 9);
});

test('a field in space is measured on a sphere', () => {
  const { values } = openField(INVERSE_SQUARE, { x0: 0.2, y0: 0, radius: 1 });
  expect(values['Sphere’s flux']).toBeCloseTo(4 * Math.PI, 8);
});

test.each([
  ['divergence-01', -12],
  ['divergence-02', 0],
  ['divergence-03', -4],
])('%s has divergence %d', (questionId, expected) => {
  expect(openShippedState('divergence', questionId).values['div F']).toBeCloseTo(expected, 10);
});

test.each([
  ['outside', 1.3, 0],
  ['inside', 0.1, 2 * Math.PI],
])('a point source %s the circle gives the flux that its prompt states', (_, x0, expected) => {
  const { values } = openShippedState('divergence', 'Spreading, yet no source', { x0 });
  expect(values['Flux out']).toBeCloseTo(expected, 8);
});

test('a pole on the circle gives no flux', () => {
  expect(openField(['1/x', '0', '0'], { x0: 0.5, radius: 1 }).values['Flux out']).toBe('undefined');
});

test.each([
  ['abs(x)', 0],
  ['ln(x)', -1],
])('P = %s has no divergence at x = %d', (p, x0) => {
  expect(openField([p, '0', '0'], { x0 }).values['div F']).toBeNaN();
});

test('the centre follows the pointer', () => {
  expect(measureDragError(openVisualizer('divergence'), 'center', -60, 45)).toBeLessThan(2);
});

test('rounding error beside a pole is not a sink', () => {
  const { readout } = openField(INVERSE_SQUARE, { x0: 0.001, y0: 0.002, z0: 0.001 });
  expect(readout.message.title).toBe('Balanced');
});

test('a divergence that underflows is not called zero', () => {
  const state = { data: { field: ['exp(-x^2-y^2)', '0', '0'] }, values: { x0: 30, y0: 1 } };
  expect(openVisualizer('divergence', state).readout.message.title).toBe('Too small to tell');
});

test('a huge partial derivative outside the divergence does not hide it', () => {
  expect(openField(['x+exp(y^2)', 'y', '0'], { x0: 1, y0: 6 }).values['div F']).toBe(2);
});
