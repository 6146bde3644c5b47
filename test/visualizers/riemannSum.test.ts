import { openVisualizer } from './support/openVisualizer';

function openSum(expr, a, b, n, samplePosition = 'left') {
  return openVisualizer('riemann-sum', { expr, values: { a, b, n }, data: { samplePosition } });
}

test('the area under sqrt(x − 1) from 1 to 5 is 16/3', () => {
  expect(openSum('sqrt(x-1)', 1, 5, 8).values.Integral).toBeCloseTo(16 / 3, 9);
});

test('the shading under sqrt(x − 1) starts at (1, 0)', () => {
  const [{ marks }] = openSum('sqrt(x-1)', 1, 5, 8).pictures;
  const [shading] = marks.find((mark) => mark.kind === 'region').pieces;
  expect(shading.slice(0, 2)).toEqual([1, 0]);
});

describe.each([1, 7, 200])('with %d strips', (n) => {
  test.each([
    ['left', ((n - 1) * (2 * n - 1)) / (6 * n * n)],
    ['right', ((n + 1) * (2 * n + 1)) / (6 * n * n)],
    ['midpoint', 1 / 3 - 1 / (12 * n * n)],
  ])('the %s sum of x² on [0, 1] matches its closed form', (position, expected) => {
    expect(openSum('x^2', 0, 1, n, position).values.Sum).toBeCloseTo(expected, 12);
  });
});

test('the left sum of x² + 2x on [0, 2] with four strips is 4.75', () => {
  expect(openSum('x^2+2x', 0, 2, 4).values.Sum).toBe(4.75);
});

test('reversing the limits negates the sum', () => {
  expect(openSum('x^2+2x', 2, 0, 4).values.Sum).toBe(-4.75);
});

test.each([
  ['x/sqrt(4x^2+9)', 0, 2, 0.5],
  ['x^3 cos(x)+3|x|', -2, 2, 12],
  ['|x^3-2x^2-3x|', -1, 3, 71 / 6],
  ['x ln(x)', 1, Math.sqrt(Math.E), 0.25],
])('the integral of %s from %d to %d matches its closed form', (expr, a, b, expected) => {
  expect(openSum(expr, a, b, 10).values.Integral).toBeCloseTo(expected, 9);
});

test('the total area counts the part below the axis as positive', () => {
  expect(openSum('sin(x)', 0, 2 * Math.PI, 10).values['Total area, ∫|f|']).toBeCloseTo(4, 9);
});

test('an integral across a pole shows no number', () => {
  const { values } = openSum('1/x', -1, 1, 4, 'midpoint');
  expect(values).toMatchObject({ Integral: 'diverges', Error: '–' });
});

test('a sample point outside the domain is named', () => {
  expect(openSum('1/sqrt(x)', 0, 1, 4).readout.message.title).toBe('A strip has no height');
});

test('an integral short of 8 decimals is marked as an estimate', () => {
  expect(openSum('sin(1/x)', 0, 1, 4).values.Integral).toEqual(['≈ ', expect.closeTo(0.504, 3)]);
});

test('the total area stays positive when the limits are reversed', () => {
  expect(openSum('x^2', 3, 0, 3).values['Total area, ∫|f|']).toBeCloseTo(9, 9);
});
