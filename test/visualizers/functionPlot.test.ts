import { openVisualizer } from './support/openVisualizer';

test('the readout of a·sin(bx) matches its closed forms', () => {
  const { values } = openVisualizer('function-plot', { values: { a: 2, b: 3, x0: 1, h: 0.5 } });
  expect(values['f(x₀)']).toBeCloseTo(2 * Math.sin(3), 12);
  expect(values['f′(x₀)']).toBeCloseTo(6 * Math.cos(3), 12);
  expect(values['Secant slope']).toBeCloseTo(4 * (Math.sin(4.5) - Math.sin(3)), 12);
});

test.each([
  ['|x|', 0, 'Not differentiable'],
  ['x^(1/3)', 0, 'Not differentiable'],
  ['|sin(x)|', Math.PI, 'Not differentiable'],
  ['ln(x)', -1, 'Outside the domain'],
  ['tan(x)', Math.PI / 2, 'Outside the domain'],
  ['ln(sin(x))', Math.PI, 'Outside the domain'],
])('%s has no slope at %d', (expr, x0, expectedTitle) => {
  const { values, readout } = openVisualizer('function-plot', { expr, values: { x0 } });
  expect(values['f′(x₀)']).toBeNaN();
  expect(readout.message.title).toBe(expectedTitle);
});

test('x·|x| has slope 0 at 0, where its derivative formula is undefined', () => {
  const { values } = openVisualizer('function-plot', { expr: 'x|x|', values: { x0: 0 } });
  expect(values['f′(x₀)']).toBeCloseTo(0, 12);
});

test('the view fits a narrow peak', () => {
  const [{ view }] = openVisualizer('function-plot', { expr: '50exp(-10000(x-0.513)^2)' }).pictures;
  expect(view.yMax).toBeGreaterThan(50);
});

test('the view ignores a pole', () => {
  const [{ view }] = openVisualizer('function-plot', { expr: 'tan(x)' }).pictures;
  expect(view.yMax).toBeLessThan(15);
});

test.each([
  ['sqrt(x^4+x^6)', 0],
  ['(x^5)^(1/5)', 1],
])('%s has slope %d at 0, although its derivative formula underflows', (expr, expected) => {
  const { values } = openVisualizer('function-plot', { expr, values: { x0: 0 } });
  expect(values['f′(x₀)']).toBeCloseTo(expected, 9);
});

test('a divisor that overflows gives the value 0 and the slope 0', () => {
  const { values } = openVisualizer('function-plot', { expr: '1/(1+exp(1000x))' });
  expect(values).toMatchObject({ 'f(x₀)': 0, 'f′(x₀)': 0 });
});
