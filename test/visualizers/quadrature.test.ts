import { openVisualizer } from './support/openVisualizer';

function openFormula(expr, a, b, n) {
  return openVisualizer('quadrature', { expr, values: { a, b, n } });
}

function openTable(ordinates, a, b) {
  return openVisualizer('quadrature', { values: { a, b }, data: { source: 'table', ordinates } });
}

test.each([
  ['Trapezoidal', '1/x', 1, 3, 4, 67 / 60],
  ['Simpson 1/3', '1/x', 1, 3, 4, 1.1],
  ['Integral', '1/x', 1, 3, 4, Math.log(3)],
  ['Trapezoidal', 'sqrt(1+x^3)', 0, 3, 3, 7.559964873],
  ['Trapezoidal', 'exp(-x^2)', 0, 0.5, 4, 0.4602656185],
  ['Trapezoidal', '2^(0.5x)', 4, 0, 2, -9],
  ['Simpson 3/8', '1/(1+x)', 0, 6, 3, 72 / 35],
  ['Simpson 3/8', 'x^3', 0, 2, 9, 4],
  ['Two-point Gauss', '1/x', 1, 5, 2, 36 / 23],
  ['Midpoint', 'x^2', 0, 2, 2, 2.5],
])(
  '"%s" for %s on [%d, %d] with n = %d matches the hand result',
  (label, expr, a, b, n, expected) => {
    expect(openFormula(expr, a, b, n).values[label]).toBeCloseTo(expected, 8);
  },
);

test.each([2, 7, 200])('the trapezoidal error for x² with n = %d is h²/6', (n) => {
  expect(openFormula('x^2', 0, 1, n).values.Trapezoidal).toBeCloseTo(1 / 3 + 1 / (6 * n ** 2), 13);
});

test.each([2, 8, 200])("Simpson's error for x⁴ with n = %d is 2h⁴/15", (n) => {
  const expected = 1 / 5 + 2 / (15 * n ** 4);
  expect(openFormula('x^4', 0, 1, n).values['Simpson 1/3']).toBeCloseTo(expected, 13);
});

test.each([3, 199])("Simpson's rule rounds n = %d up to an even number", (n) => {
  const expected = openFormula('exp(x)', 0, 3, n + 1).values['Simpson 1/3'];
  expect(openFormula('exp(x)', 0, 3, n).values['Simpson 1/3']).toBe(expected);
});

test("an odd n is announced with the n that Simpson's rule uses", () => {
  expect(openFormula('exp(x)', 0, 3, 5).summary).toContain(
    'Simpson needs an even n. It uses n = 6.',
  );
});

test.each([
  [1, 'n must be at least 2'],
  [201, 'n must be at most 200'],
  [2.5, 'n must be a whole number'],
])('n = %d is refused', (n, expectedMessage) => {
  expect(() => openFormula('x', 0, 1, n)).toThrow(expectedMessage);
});

test.each([
  [[0, 5, 8, 10, 11], 12, 87],
  [[0.9, 2, 1.5, 1.8, 0.4], 1, 1.625],
])("Simpson's rule integrates the table %j", (ordinates, b, expected) => {
  expect(openTable(ordinates, 0, b).values['Simpson 1/3']).toBeCloseTo(expected, 12);
});

test("a table with an odd n has no value for Simpson's 1/3 rule", () => {
  expect(openTable([1, 2, 4, 8], 0, 3).values['Simpson 1/3']).toBe('–');
});

test.each([
  ['1/(x-0.3)', 'The integral diverges'],
  ['sin(x)/x', 'Undefined at a node'],
  ['sqrt(x-0.5)', 'Outside the domain'],
])('%s on [0, 1] is named "%s"', (expr, expectedTitle) => {
  expect(openFormula(expr, 0, 1, 4).readout.message.title).toBe(expectedTitle);
});

test('the drawn parabolas coincide with a quadratic integrand', () => {
  const { marks } = openFormula('x^2', -1, 3, 4).pictures[1];
  const [edge] = marks.findLast((mark) => mark.kind === 'curve' && mark.color === 'accent').pieces;
  for (let index = 0; index < edge.length; index += 2) {
    expect(edge[index + 1]).toBeCloseTo(edge[index] ** 2, 12);
  }
});

test('the integral includes a narrow peak far from the origin', () => {
  const { values } = openFormula('exp(-(x-5000)^2)', 0, 10000, 4);
  expect(values.Integral).toBeCloseTo(Math.sqrt(Math.PI), 8);
});
