import { EigenvalueDecomposition, Matrix } from 'ml-matrix';

import { createSeededRandom } from '../support/seededRandom';
import { openShippedState, openVisualizer } from './support/openVisualizer';

function openProblem(expr, constraint, values) {
  return openVisualizer('lagrange', { expr, data: { constraint }, values });
}

function listCandidates(expr, constraint, c) {
  const { rows } = openProblem(expr, constraint, { c }).readout.tables[0];
  return rows.map(([kind, value, , , multiplier]) => ({ kind, value, multiplier }));
}

function dragDefaultPoint(x, y) {
  const { visualizer, scene, pictures } = openVisualizer('lagrange');
  const move = { handleId: 'point', x, y };
  return visualizer.panels[0].moveHandle(scene, move, pictures[0].view);
}

test('the multipliers of a quadratic form on a circle are its eigenvalues', () => {
  const random = createSeededRandom('forms');
  for (let trial = 0; trial < 20; trial += 1) {
    const [xx, xy, yy, c] = [0, 1, 2, 3].map(() => random.getInteger(1, 9));
    const matrix = new Matrix([
      [xx, xy],
      [xy, yy],
    ]);
    const [smaller, larger] = new EigenvalueDecomposition(matrix).realEigenvalues;

    const candidates = listCandidates(`${xx}x^2+${2 * xy}xy+${yy}y^2`, 'x^2+y^2', c);

    expect(candidates.map(({ multiplier }) => multiplier)).toEqual(
      [larger, larger, smaller, smaller].map((value) => expect.closeTo(value, 9)),
    );
  }
});

test.each([
  ['xy', '2x+3y', 36, 'max', 54],
  ['x^2+2y^2', 'x+y', 6, 'min', 24],
  ['3x+2y', 'x^2+4y^2', 40, 'max', 20],
  ['49-x^2-y^2', 'x+3y', 10, 'max', 39],
  ['3x^2+8xy', 'x^2+4y^2', 1, 'max', 4],
  ['sqrt(x^2+y^2)', '7x^2+4xy+4y^2', 24, 'max', Math.sqrt(8)],
  ['x^(1/4)y^(3/4)', '100x+200y', 40000, 'max', 100 ** 0.25 * 150 ** 0.75],
  ['y', 'y-x^4', 0, 'min', 0],
])('%s on %s = %d has a %s of %d', (expr, constraint, c, kind, expectedValue) => {
  const [highest] = listCandidates(expr, constraint, c);
  expect(highest).toMatchObject({ kind, value: expect.closeTo(expectedValue, 9) });
});

test('λ is the derivative of the maximum 4c³/27 of x²y on x + y = c', () => {
  expect(openProblem('x^2y', 'x+y', { c: 9, x: 6, y: 3 }).values['λ']).toBeCloseTo(36, 10);
});

test('a dragged point stays on the constraint', () => {
  const { x, y } = dragDefaultPoint(-2, -9).values;
  expect(x ** 2 / 9 + y ** 2 / 4).toBeCloseTo(8, 10);
});

test('a drag that ends near a candidate shows its multiplier', () => {
  expect(openVisualizer('lagrange', dragDefaultPoint(6.2, 3.9)).values['λ']).toBeCloseTo(3, 10);
});

test.each([
  ['default', 'λ: –. Not lined up.'],
  ['λ is a price', 'λ: 5.0000. Lined up. A local maximum'],
  ['Opposite arrows count too', 'λ: −0.2500. Lined up. A local minimum'],
  ['Lined up, but no optimum', 'no maximum or minimum'],
  ['Where the method fails', 'λ: undefined. The method fails.'],
])('the state "%s" reads "%s"', (stateName, expectedText) => {
  expect(openShippedState('lagrange', stateName).summary).toContain(expectedText);
});

test.each([
  ['x^2+y^2', -1, 'No curve'],
  ['x+y', 3, 'No candidate found'],
])('x on %s = %d is named "%s"', (constraint, c, expectedTitle) => {
  expect(openProblem('x', constraint, { c }).readout.message.title).toBe(expectedTitle);
});

test('a constant constraint is refused', () => {
  expect(() => openProblem('x', '3', {})).toThrow('The constraint needs an x or a y');
});

test('a constraint is found when a full Newton step would leave its domain', () => {
  expect(listCandidates('x+y', 'sqrt(x)+sqrt(y)', 1)).toEqual([
    { kind: 'min', value: expect.closeTo(0.5, 9), multiplier: expect.closeTo(1, 9) },
  ]);
});

test('both extrema are found on a small circle far from the origin', () => {
  const values = listCandidates('x+y', '(x-50)^2+(y-70)^2', 1).map(({ value }) => value);
  expect(values).toEqual([
    expect.closeTo(120 + Math.SQRT2, 9),
    expect.closeTo(120 - Math.SQRT2, 9),
  ]);
});

test('the highest candidate is listed when many others are nearer the origin', () => {
  const [highest] = listCandidates('y/10+sin(3y)', 'x^2+y^2/4', 25);
  const peakY = (8 * Math.PI + Math.acos(-1 / 30)) / 3;
  expect(highest.value).toBeCloseTo(peakY / 10 + Math.sin(3 * peakY), 9);
});

test('a large constant in f does not hide a minimum', () => {
  expect(listCandidates('x^2+y^2+1000000', 'x+y', 0.01)).toMatchObject([{ kind: 'min' }]);
});

test('a candidate is found in a domain that is 0.003 wide', () => {
  expect(listCandidates('ln(x)+2ln(y)', 'x+y', 0.003)).toMatchObject([
    { kind: 'max', multiplier: expect.closeTo(1000, 6) },
  ]);
});

test('the candidates on a tiny circle stay distinct', () => {
  expect(listCandidates('xy', 'x^2+y^2', 1e-10)).toHaveLength(4);
});

test.each([
  ['y', 'xy'],
  ['x^2y', 'xy'],
  ['y', 'x^2y'],
])('%s has no candidate along an asymptote of %s = 1', (expr, constraint) => {
  expect(listCandidates(expr, constraint, 1)).toEqual([]);
});
