import { interpolatePolyline } from '@/visualizers/parts/polylines';

import { findMark } from './support/findMark';
import { openVisualizer } from './support/openVisualizer';

function openField(expr, x0, y0, x) {
  return openVisualizer('slope-field', { expr, values: { x0, y0, x } });
}

function getSolutionPieces({ pictures }) {
  return findMark(pictures[0], 'curve', 'yellow').pieces;
}

test.each([
  ['y(1-y/3)', 0, 0.5, 3, 3 / (1 + 5 * Math.exp(-3))],
  ['x-y', 0, 3, -2, -3 + 4 * Math.exp(2)],
  ['y^2', 0, 1, 0.9, 10],
  ['(x+1)/y', 0, -2, 2, -Math.sqrt(12)],
  ['y/x+exp(-y/x)', 1, 0, Math.E, Math.E * Math.LN2],
  ['x^2y^2-y/x', 1, 2 / 11, 2, 0.125],
  ['y/(2x+y^3)', 2, 1, 36, 3],
  ['y-2sin(x)', 0, 2, Math.PI, Math.exp(Math.PI) - 1],
  ['0.01-y/(6000+x)', 0, 0, 3000, 25],
  ['(y-x)/x', 1, 0, 2, -2 * Math.LN2],
  ['2/x', 1, 2, 2, 2 + Math.log(4)],
  ['|x-1|', 0, 0, 3, 2.5],
  ['sqrt(x)', 0, 0, 4, 16 / 3],
  ['x+sqrt(y)', 0, 0, 2, 4],
  ['-sqrt(y)', 0, 0, 2, 0],
  ['1+y^(2/3)', 0, -1, 6 - 1.5 * Math.PI, 1],
])('y′ = %s from (%d, %d) matches its closed form at x = %d', (expr, x0, y0, x, expected) => {
  expect(openField(expr, x0, y0, x).values['y(x)']).toBeCloseTo(expected, 8);
});

test.each([
  ['y^2', 0, 1, 1.5, '1'],
  ['1+y^2', 0, 0, 2, '1.571'],
  ['-x/y', 0, 2, 3, '2'],
  ['1/x', 1, 0, -1, '0'],
  ['sqrt(1-x)', 0, 0, 2, '1'],
  ['y/x', 1, 1, -1, '0'],
  ['2y/x', 1, 1, -1, '0'],
  ['x/y', 1, 1, -1, '0'],
  ['-y tan(x)', 0, 1, 3, '1.571'],
  ['2xy/(x^2+y^2)', 1, 1, -1.3, '0'],
])('y′ = %s from (%d, %d) ends before x = %d', (expr, x0, y0, x, expectedEnd) => {
  const { values, readout } = openField(expr, x0, y0, x);
  expect(values['y(x)']).toBeNaN();
  expect(readout.message.detail).toContain(`x = ${expectedEnd} `);
});

test('a solution that amplifies rounding error gets no value', () => {
  const { values, readout } = openField('y-2sin(x)', 0, 1, 45);
  expect(values['y(x)']).toBe('–');
  expect(readout.message.title).toBe('No reliable value');
});

test('equilibria are classified by the slopes beside them', () => {
  expect(openField('y(y-1)(3-y)(y+2)^2', 0, 0.5, 1).values).toMatchObject({
    'Equilibrium y = 3': 'attracts',
    'Equilibrium y = 1': 'repels',
    'Equilibrium y = 0': 'attracts',
    'Equilibrium y = −2': 'semi-stable',
  });
});

test('a pole is not an equilibrium', () => {
  expect(openField('1/y', 0, 1, 1).scene.prepared.equilibria).toEqual([]);
});

test('the drawn curve follows the solution', () => {
  const [, forwardPiece] = getSolutionPieces(openField('x-y', 0, 3, 5));
  expect(interpolatePolyline(forwardPiece, 2)).toBeCloseTo(1 + 4 * Math.exp(-2), 2);
});

test('the drawn curve stops at a vertical tangent', () => {
  const coordinates = getSolutionPieces(openField('-x/y', -1.6, 1.2, 3)).flat();
  const xs = coordinates.filter((_, index) => index % 2 === 0);
  expect(Math.max(...xs)).toBeCloseTo(2, 2);
});

test('the coarser curve during a drag stays within a pixel of the solution', () => {
  const { visualizer, scene, pictures } = openField('x-y', 0, 3, 5);
  const view = { ...pictures[0].view, isDragging: true };
  const marks = visualizer.panels[0].buildMarks(scene, view);
  const [, forwardPiece] = getSolutionPieces({ pictures: [{ marks }] });
  const error = interpolatePolyline(forwardPiece, 2) - (1 + 4 * Math.exp(-2));
  expect(Math.abs(error) * view.yScale).toBeLessThan(1);
});

test('a carrying capacity far above the initial value is listed', () => {
  expect(openField('0.08y(1-y/1000)', 0, 100, 40).values['Equilibrium y = 1000']).toBe('attracts');
});

test('a draining tank levels off when it is empty', () => {
  expect(openField('-sqrt(y)', 0, 1, 3).summary).toContain('Levels off. Near x = 2 ');
});

test.each([false, true])('the curve of y′ = y/x stops at x = 0 (isDragging: %s)', (isDragging) => {
  const { visualizer, scene, pictures } = openField('y/x', 1, 1, -1);
  const marks = visualizer.panels[0].buildMarks(scene, { ...pictures[0].view, isDragging });
  const [backwardPiece] = getSolutionPieces({ pictures: [{ marks }] });
  expect(backwardPiece.at(-2)).toBeCloseTo(0, 2);
});

test.each([
  ['sqrt(y)', 0, 0],
  ['x sqrt(y)', 0, 0],
  ['1+3(y-x)^(2/3)', -1, -2],
])('y′ = %s from (%d, %d) is reported as not unique', (expr, x0, y0) => {
  expect(openField(expr, x0, y0, 1).summary).toContain('y(x): –. Not unique.');
});

test.each([
  ['3y^(2/3)', -1, '1'],
  ['sqrt(|y|)', -1, '2'],
  ['sqrt(1-y^2)', 0, '1.571'],
])('y′ = %s is not followed past a constant solution', (expr, y0, expectedEnd) => {
  expect(openField(expr, 0, y0, 4).summary).toContain(`Levels off. Near x = ${expectedEnd} `);
});

test('a very steep start is not reported as the end of the solution', () => {
  expect(openField('-y^3', 0, 1e6, 1).readout.message.title).toBe('No reliable value');
});

test('two equilibria within one search interval are both listed', () => {
  const { equilibria } = openField('y(0.02-y)', 0, 0.5, 1).scene.prepared;
  expect(equilibria.map(({ y }) => y)).toEqual([0.02, 0]);
});

test('a gap in the domain is not an equilibrium', () => {
  expect(openField('y^2/y', 0, 1, 1).scene.prepared.equilibria).toEqual([]);
});

test('three equilibria within one search interval are all listed', () => {
  const { equilibria } = openField('y^3-0.0001y', 0, 0.5, 1).scene.prepared;
  expect(equilibria.map(({ y }) => y)).toEqual([0.01, 0, -0.01]);
});

test.each([
  ['sqrt(y)', 0, 'repels'],
  ['sqrt(2-y)', 2, 'attracts'],
  ['-y^(3/2)', 0, 'attracts'],
  ['|y|', 0, 'semi-stable'],
])('y′ = %s has an equilibrium at the domain edge or corner y = %d', (expr, y, behavior) => {
  expect(openField(expr, 0, 1, 1).scene.prepared.equilibria).toEqual([{ y, behavior }]);
});

test.each([
  ['-sqrt(y)', 0],
  ['sqrt(1-y^2)', 1],
])('y′ = %s keeps the constant value %d that it cannot leave', (expr, expected) => {
  expect(openField(expr, 0, 0.5, 4).values['y(x)']).toBeCloseTo(expected, 8);
});

test.each([
  ['sqrt(|y|)', -0.1],
  ['(x-2)sqrt(y)', 0.1],
])('y′ = %s has no known value after a constant solution that it can leave', (expr, y0) => {
  expect(openField(expr, 0, y0, 4).values['y(x)']).toBe('–');
});

test.each([false, true])(
  'the reading point follows a levelled curve (isDragging: %s)',
  (isDragging) => {
    const { visualizer, scene, pictures } = openField('sqrt(1-y^2)', 0, 0, 3);
    const handles = visualizer.panels[0].listHandles(scene, { ...pictures[0].view, isDragging });
    expect(handles.find(({ id }) => id === 'x').y).toBeCloseTo(1, 6);
  },
);
