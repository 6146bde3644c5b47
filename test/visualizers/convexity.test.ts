import { createSeededRandom } from '../support/seededRandom';
import { openVisualizer } from './support/openVisualizer';

function openGraph(expr, values = {}) {
  return openVisualizer('convexity', { expr, values });
}

test('the extremes of random cubics match their ends and closed-form turning points', () => {
  const random = createSeededRandom('cubics');
  for (let trial = 0; trial < 60; trial += 1) {
    const [first, second] = [0, 1].map(() => random.getInteger(-30, 30) / 7);
    const f = (x) => x ** 3 / 3 - ((first + second) / 2) * x ** 2 + first * second * x;
    const expr = `x^3/3-(${(first + second) / 2})x^2+(${first * second})x`;
    const heights = [-3, 4, first, second].filter((x) => x >= -3 && x <= 4).map(f);

    const { values } = openGraph(expr, { from: -3, to: 4 });

    expect(values['Least f']).toBeCloseTo(Math.min(...heights), 9);
    expect(values['Greatest f']).toBeCloseTo(Math.max(...heights), 9);
  }
});

test('the table tells local extrema from global ones', () => {
  const { rows } = openGraph('x^3-12x+5', { from: -3, to: 5 }).readout.tables[0];
  expect(rows).toEqual([
    ['end', -3, 14],
    ['local max', -2, 21],
    ['global min', 2, -11],
    ['global max', 5, 70],
  ]);
});

test.each([
  ['exp(x)-2x', Math.LN2],
  ['|x-1|+x^2/4', 1],
  ['x^(2/3)', 0],
  ['x^4-4x^3+6x^2-4x+1', 1],
  ['-exp(-10000(x-0.513)^2)', 0.513],
])('the global minimum of %s is at %d', (expr, expectedX) => {
  const [, x] = openGraph(expr).readout.tables[0].rows.find(([kind]) => kind === 'global min');
  expect(x).toBeCloseTo(expectedX, 10);
});

test.each([
  ['x^2+cos(x)', 'Convex on [−2, 3]'],
  ['x^4-3x', 'Convex on [−2, 3]'],
  ['|x|', 'Convex on [−2, 3]'],
  ['sqrt(x+2)', 'Concave on [−2, 3]'],
  ['(x+1)^2-x^2', 'Straight on [−2, 3]'],
  ['x^3', 'Not convex'],
  ['x^2-|x|', 'Not convex'],
  ['x^4-0.0001x^2', 'Not convex'],
  ['sin(40x)', 'Too many turns'],
])('%s is named "%s"', (expr, expectedTitle) => {
  expect(openGraph(expr).readout.message.title).toBe(expectedTitle);
});

test.each(['1/(x-0.3)^2', 'tan(x)', 'abs(x-0.37)/(x-0.37)', 'ln(x)', 'sqrt(x^2-0.000001)'])(
  '%s has a break, so no extreme value is given',
  (expr) => {
    expect(openGraph(expr).summary).toContain('Least f: –. Greatest f: –. A break in the graph.');
  },
);

test.each([
  [0.5, 2, 'above'],
  [-2, -0.5, 'below'],
  [2, -2, 'crosses'],
  [1, 1, '–'],
])('the chord of x³ from %d to %d reads "%s"', (a, b, expectedText) => {
  expect(openGraph('x^3', { a, b }).values.Chord).toBe(expectedText);
});

test('a chord that dips outside the interval is not described by the verdict', () => {
  const { summary } = openGraph('x^3', { from: 0, to: 1, a: -3, b: 0 });
  expect(summary).toContain('Convex on [0, 1]. This chord leaves the interval.');
});

test.each([50, 1000])('the tail of x·exp(−x) at %d does not tie with the minimum at 0', (to) => {
  const { rows } = openGraph('x exp(-x)', { from: 0, to }).readout.tables[0];
  expect(rows.map(([kind]) => kind)).toEqual(['global min', 'global max', 'end']);
});

test('zeros that differ only by rounding are all global minima', () => {
  const { rows } = openGraph('sin(x)^2', { from: 0, to: 7 }).readout.tables[0];
  expect(rows.filter(([kind]) => kind === 'global min')).toHaveLength(3);
});

test('a bell curve far narrower than the scan cells is found', () => {
  const { values } = openGraph('exp(-1000(x-500)^2)', { from: 0, to: 1000 });
  expect(values['Greatest f']).toBeCloseTo(1, 10);
});

test('an overflow is not called a break in the graph', () => {
  const { readout } = openGraph('exp(x)', { from: 0, to: 1000 });
  expect(readout.message.title).toBe('Numbers too large');
});
