import { derivative } from 'mathjs';

import { formatReadoutValue } from '@/visualizers/model/formatReadout';

import { measureDragError } from './support/canvasInput';
import { openShippedState, openVisualizer } from './support/openVisualizer';

function openSurface(expr, x0, y0) {
  return openVisualizer('surface-slice', { expr, values: { x0, y0 } });
}

test.each([
  ['∂f/∂x', ['x']],
  ['∂f/∂y', ['y']],
  ['∂²f/∂x²', ['x', 'x']],
  ['∂²f/∂y∂x', ['x', 'y']],
  ['∂²f/∂y²', ['y', 'y']],
])('%s matches mathjs', (name, variables) => {
  const expr = 'exp(x*y)*sin(x+y^2)';
  const expected = variables.reduce((formula, variable) => derivative(formula, variable), expr);
  const { details } = openSurface(expr, 0.7, -0.4).readout;
  const { value } = details.find(({ label }) => label.startsWith(name));
  expect(value).toBeCloseTo(expected.evaluate({ x: 0.7, y: -0.4 }), 10);
});

test('multivariable-01 has the slope 10 along y', () => {
  expect(openShippedState('surface-slice', 'multivariable-01').values['∂f/∂y']).toBeCloseTo(10, 10);
});

test('the tangent plane of a bowl has its closed form', () => {
  const { values } = openSurface('x^2+y^2', 1, -2);
  expect(formatReadoutValue(values['Tangent plane'], 0)).toBe('z = −5 + 2x − 4y');
});

test.each([
  ['x^3-12x+y^2+2y', 2, -1, 'Local minimum'],
  ['x^3-12x+y^2+2y', -2, -1, 'Saddle'],
  ['sin(x)cos(y)', Math.PI / 2, 0, 'Local maximum'],
  ['x^4+y^4', 0, 0, 'Critical point'],
  ['sqrt(abs(xy))', 0, 0, 'Not differentiable'],
  ['ln(x)+y', -1, 0, 'Outside the domain'],
  ['ln(-x)+exp(xy)', 100, 100, 'Outside the domain'],
  ['exp(xy)', 100, 100, 'Too large to compute'],
  ['exp(-x^2-y^2)', 30, 0, 'Too small to tell'],
])('%s at (%d, %d) is named "%s"', (expr, x0, y0, expectedTitle) => {
  expect(openSurface(expr, x0, y0).readout.message.title).toBe(expectedTitle);
});

test('a nearly flat tail is not a critical point', () => {
  expect(openSurface('exp(-x^2-y^2)', 5, 5).readout.message).toBeUndefined();
});

test('curvature along y does not make a flat tail along x critical', () => {
  expect(openSurface('exp(-x^2)+y^2', 5, 0).readout.message).toBeUndefined();
});

test('a Hessian determinant that overflows is unknown', () => {
  expect(openSurface('exp(xy)', 20, 20).values['Hessian determinant D']).toBe('unknown');
});

test('a partial derivative can exist without a tangent plane', () => {
  expect(openSurface('sqrt(abs(xy))', 0, 0).values['∂f/∂x']).toBe(0);
});

test('the point follows the pointer', () => {
  expect(measureDragError(openVisualizer('surface-slice'), 'point', -40, -15)).toBeLessThan(3);
});

test('the point follows the pointer in a window far from the origin', () => {
  expect(measureDragError(openSurface('xy', 40, -70), 'point', 20, 10)).toBeLessThan(3);
});

test.each([
  ['sqrt(1-x^2-y^2)', 0.6, 0.8, 0],
  ['ln(x+y-0.3)', 0.1, 0.2, NaN],
])('rounding does not decide the domain of %s at (%d, %d)', (expr, x0, y0, expected) => {
  expect(openSurface(expr, x0, y0).values.f).toBe(expected);
});

test('a second derivative has a value where its formula is 0/0', () => {
  expect(openSurface('abs(x)^3+x^2+y^2', 0, 0).values['Hessian determinant D']).toBeCloseTo(4, 8);
});

test.each([
  ['(x^3+y^3)^(1/3)', 0],
  ['(x^3+y^3)^(1/3)+x^2', 2],
])('at the origin, %s has the second x-derivative %d', (expr, expected) => {
  const { details } = openSurface(expr, 0, 0).readout;
  expect(details.find(({ label }) => label.startsWith('∂²f/∂x²')).value).toBeCloseTo(expected, 8);
});

test('the D test does not depend on the scale of an axis', () => {
  expect(openSurface('1e6x^2+1e-8y^2', 0, 0).readout.message.title).toBe('Local minimum');
});
