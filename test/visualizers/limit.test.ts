import { setValues } from '@/visualizers/model/state';

import { openVisualizer } from './support/openVisualizer';

function openLimit(expr, a, epsilon = 0.5) {
  if (Number.isFinite(a)) {
    return openVisualizer('limit', { expr, values: { a, epsilon } });
  }
  const target = a > 0 ? 'positiveInfinity' : 'negativeInfinity';
  return openVisualizer('limit', { expr, values: { epsilon }, data: { target } });
}

function listDrawnPoints(marks) {
  return marks.filter((mark) => mark.kind === 'points' && mark.coordinates.length > 0);
}

test('(x² − 9)/(x − 3) is undefined at 3 and has the limit 6', () => {
  expect(openLimit('(x^2-9)/(x-3)', 3).summary).toContain('Limit: 6.0000. f(a): undefined.');
});

test('(x² − 9)/(x − 3) is drawn with only an open circle at (3, 6)', () => {
  const [{ marks }] = openLimit('(x^2-9)/(x-3)', 3).pictures;
  expect(listDrawnPoints(marks)).toMatchObject([{ open: true, coordinates: [3, 6] }]);
});

test.each([
  ['(2x^2-x-6)/(x^2+x-6)', 2, 7 / 5],
  ['(exp(7x)-1)/tan(4x)', 0, 1.75],
  ['(exp(2x)-(1+x)/(1-x))/x^3', 0, -2 / 3],
  ['ln((x^2+1)cos(x))/x^2', 0, 0.5],
  ['sqrt(x)/(1-exp(2sqrt(x)))', 0, -0.5],
  ['(sin(tan(x))-tan(sin(x)))/x^7', 0, -1 / 30],
  ['1/x^2-1/sin(x)^2', 0, -1 / 3],
  ['(x^(1/3)-2)/(x-8)', 8, 1 / 12],
  ['(x-0.1)/(x^2-0.01)', 0.1, 5],
  ['(x-pi)/sin(x)', Math.PI, -1],
  ['(pi/2-x)tan(x)', Math.PI / 2, 1],
  ['(2^x-1)/log(1+x)', 0, Math.LN2 * Math.LN10],
  ['(sinh(x)-tanh(x))/x^3', 0, 0.5],
  ['(1+3x)^(1/x)', 0, Math.exp(3)],
  ['x ln(x)', 0, 0],
  ['x^x', 0, 1],
  ['1/ln(x)', 0, 0],
  ['x^0.01', 0, 0],
  ['ln(tan(2x))/ln(tan(3x))', 0, 1],
  ['x sin(1/x)', 0, 0],
  ['exp(-1/x^2)', 0, 0],
  ['(1-cos(x))/x^2+x ln(|x|)', 0, 0.5],
  ['sqrt(4x^2+6x)+2x', -Infinity, -1.5],
  ['((3x+5)/(3x-1))^(2x)', Infinity, Math.exp(4)],
  ['x-sqrt(x^2+x)', Infinity, -0.5],
  ['x^(1/x)', Infinity, 1],
  ['sin(x)/x', Infinity, 0],
  ['tanh(x)', -Infinity, -1],
])('the limit of %s at %d is exact', (expr, a, expected) => {
  expect(openLimit(expr, a).values.Limit).toBeCloseTo(expected, 10);
});

test.each([
  ['x^2/exp(x)', Infinity, 0],
  ['(x+sin(x))/x', Infinity, 1],
  ['(exp(x)+1)/(exp(x)-1)', Infinity, 1],
  ['ln(2x+1)-ln(x)', Infinity, Math.LN2],
])('the sampled limit of %s at %d is marked as an estimate', (expr, a, expected) => {
  expect(openLimit(expr, a).values.Limit).toEqual(['≈ ', expect.closeTo(expected, 5)]);
});

test.each([
  ['|x|/x', 0, -1, 1],
  ['1/(x-1)', 1, -Infinity, Infinity],
  ['tan(x)', Math.PI / 2, Infinity, -Infinity],
  ['1/(1+exp(1/x))', 0, 1, 0],
])('the two sides of %s at %d disagree', (expr, a, left, right) => {
  const expected = { Limit: 'none', 'Left limit': left, 'Right limit': right };
  expect(openLimit(expr, a).values).toMatchObject(expected);
});

test.each([
  ['x^2', 3, 'Continuous'],
  ['|x|', 0, 'Continuous'],
  ['x^(1/3)', 0, 'Continuous'],
  ['x^x-27', 3.0001, 'Continuous'],
  ['(x-pi)/sin(x)', Math.PI, 'Removable discontinuity'],
  ['sqrt(x)', 0, 'One-sided limit'],
  ['|x|/x', 0, 'Jump'],
  ['1/x^2', 0, 'Unbounded'],
  ['ln(x)', 0, 'Unbounded'],
  ['sin(pi/x)', 0, 'Oscillates'],
  ['2+cos(x)', Infinity, 'Oscillates'],
  ['sin(1/x)/x', 0, 'No limit found'],
  ['sin(pi/x)^2', 0, 'No limit found'],
  ['sqrt(x)', -1, 'Outside the domain'],
])('%s at %d is named "%s"', (expr, a, expectedTitle) => {
  expect(openLimit(expr, a).readout.message.title).toBe(expectedTitle);
});

test.each([
  ['2x+1', 'Jump'],
  ['2.5x+1', 'Continuous'],
])('%s joined to a piece that tends to 6 at 2 is named "%s"', (expr, expectedTitle) => {
  const data = { rightExpr: '(x-2)/(sqrt(x+7)-3)' };
  const { readout } = openVisualizer('limit', { expr, values: { a: 2 }, data });
  expect(readout.message.title).toBe(expectedTitle);
});

test.each([
  ['sqrt(2x+1)', 4, 0.5, 1.375],
  ['(x^2-9)/(x-3)', 3, 0.01, 0.01],
  ['x^2', 2, 1, Math.sqrt(5) - 2],
  ['(1-cos(x)^2)/sin(x)^2+x', 0, 0.25, 0.25],
])(
  'the largest δ for %s at %d with ε = %d matches its closed form',
  (expr, a, epsilon, expected) => {
    expect(openLimit(expr, a, epsilon).values['Largest δ']).toEqual([
      '≈ ',
      expect.closeTo(expected, 8),
    ]);
  },
);

test('rounding noise beyond a stretch of exact cancellation does not bound δ', () => {
  const f = (x) => (Math.sin(Math.tan(x)) - Math.tan(Math.sin(x))) / x ** 7;
  const [, delta] = openLimit('(sin(tan(x))-tan(sin(x)))/x^7', 0, 0.1).values['Largest δ'];
  expect(f(delta)).toBeCloseTo(-1 / 30 - 0.1, 8);
});

test('any δ serves a constant function', () => {
  expect(openLimit('3', 1).values['Largest δ']).toBe('any > 0');
});

test('1/x stays within ε of 0 beyond N = 1/ε', () => {
  expect(openLimit('1/x', Infinity, 0.04).values['Least N']).toEqual(['≈ ', expect.closeTo(25, 8)]);
});

test('the marked point follows a drag of a before the limit is prepared again', () => {
  const { visualizer, scene, pictures } = openLimit('x^2', 1);
  const dragged = { ...scene, state: setValues(scene.state, { a: 1.5 }) };
  const marks = visualizer.panels[0].buildMarks(dragged, pictures[0].view);
  expect(listDrawnPoints(marks).at(-1).coordinates).toEqual([1.5, 2.25]);
});
