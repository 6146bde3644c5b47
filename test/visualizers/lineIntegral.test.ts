import { integrateAlongPolyline } from '../support/parametricIntegrals';
import { createSeededRandom } from '../support/seededRandom';
import { measureDragError } from './support/canvasInput';
import { openShippedState, openVisualizer } from './support/openVisualizer';
import { compileFormula, VORTEX } from './support/vectorCalculus';

const SQUARE = [
  [0, 0],
  [1, 0],
  [1, 1],
  [0, 1],
];

function openPolygon(field, points, data = {}) {
  const vertices = points.map(([x, y]) => ({ x, y }));
  return openVisualizer('line-integral', { data: { field, vertices, ...data } });
}

function openFormula(curve, tStart, tEnd) {
  return openVisualizer('line-integral', {
    values: { tStart, tEnd },
    data: { field: ['0', 'x'], pathKind: 'formula', curve },
  });
}

describe.each(['∮ F·dr', '∬ curl F dA'])('%s', (label) => {
  test.each([1, 2, 3])(
    'matches an independent quadrature on a random pentagon (seed %d)',
    (seed) => {
      const random = createSeededRandom(seed);
      const points = Array.from({ length: 5 }, () => [
        random.getInteger(-3, 3),
        random.getInteger(-3, 3),
      ]);
      const field = ['y^2*cos(x)', 'exp(x/3)*y+x^3'];
      const [p, q] = field.map(compileFormula);
      const expected = integrateAlongPolyline((x, y) => [p(x, y), q(x, y)], [...points, points[0]]);
      expect(openPolygon(field, points).values[label]).toBeCloseTo(expected, 6);
    },
  );

  test('changes sign when the path is reversed', () => {
    expect(openPolygon(['0', 'x'], SQUARE, { isReversed: true }).values[label]).toBeCloseTo(-1, 10);
  });
});

test.each([
  ['line-integrals-01', '∫ F·dr', 24],
  ['line-integrals-03', '∫ F·dr', 19],
  ['line-integrals-04', '∮ F·dr', -6],
  ['line-integrals-05', 'Signed area', 4.5 * Math.PI],
  ['line-integrals-09', '∮ F·dr', 4 * Math.PI],
  ['line-integrals-10', '∫ F·dr', 12 * Math.PI - 16 / 3],
  ['gate-2021-xe-q2', '∬ curl F dA', 6],
  ['gate-2022-xe-q14', '∮ F·dr', 36 * Math.PI],
  ['gate-2023-ee-q62', '∮ F·dr', 3 * Math.PI],
  ['gate-2025-xe-q15', '∮ F·dr', 8 / 3],
  ['Two routes, two answers', 'Straight back', -2.5],
])('%s: %s is %d', (name, label, expected) => {
  expect(openShippedState('line-integral', name).values[label]).toBeCloseTo(expected, 8);
});

test('a reversed path lists its edges in the order travelled', () => {
  const [{ rows }] = openPolygon(['0', 'x'], SQUARE, { isReversed: true }).readout.tables;
  expect(rows[2]).toEqual(['C to B', expect.closeTo(-1, 10)]);
});

test.each([
  ['Green’s theorem', SQUARE],
  ['Clockwise', [...SQUARE].reverse()],
  ['Crosses itself', [SQUARE[0], SQUARE[2], SQUARE[1], SQUARE[3]]],
])('a loop is named "%s"', (expectedTitle, points) => {
  expect(openPolygon(['0', 'x'], points).readout.message.title).toBe(expectedTitle);
});

test('a singular point inside makes the two sides differ', () => {
  const { readout } = openShippedState('line-integral', 'Where Green fails');
  expect(readout.message.title).toBe('The sides differ');
});

test('a segment through a vortex has no integral, although F·dr is 0', () => {
  const { readout } = openPolygon(
    VORTEX,
    [
      [-1, 0],
      [2, 0],
    ],
    { pathKind: 'open' },
  );
  expect(readout.message.title).toBe('Pole on the path');
});

test.each(['vertex-1', 'bend-2'])('the handle %s follows the pointer', (handleId) => {
  expect(measureDragError(openVisualizer('line-integral'), handleId, -30, -20)).toBeLessThan(2);
});

test('a seventh vertex is refused', () => {
  expect(() => openPolygon(['0', 'x'], [...SQUARE, ...SQUARE.slice(1)])).toThrow('up to 6 corners');
});

test.each([
  ['2 turns', ['cos(2t)', 'sin(2t)']],
  ['7 clockwise turns', ['cos(7t)', '-sin(7t)']],
  ['Overlaps itself', ['(1+2cos(t))cos(t)', '(1+2cos(t))sin(t)']],
])('a typed loop is named "%s"', (expectedTitle, curve) => {
  expect(openFormula(curve, 0, 2 * Math.PI).readout.message.title).toBe(expectedTitle);
});

test.each([
  ['vertical tangents', 'sqrt(1-t^2)', -Math.PI / 2],
  ['a corner', 'abs(t-0.5)', 0.75],
])('the double integral has a value inside a path with %s', (_description, y, expected) => {
  expect(openFormula(['t', y], -1, 1).values['∬ curl F dA']).toBeCloseTo(expected, 8);
});

test('the double integral is withheld if a pole is on the path', () => {
  expect(openPolygon(VORTEX, SQUARE).values['∬ curl F dA']).toBe('–');
});
