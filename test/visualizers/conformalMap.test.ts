import { expectComplexCloseTo } from './support/expectComplex';
import { findMark } from './support/findMark';
import { openVisualizer } from './support/openVisualizer';

function openAt(expr, x0, y0) {
  return openVisualizer('conformal-map', { expr, values: { x0, y0 } });
}

function openDisc(expr, centerRe, radius) {
  const values = { centerRe, centerIm: 0, radius };
  return openVisualizer('conformal-map', { expr, values, data: { shape: 'circle' } });
}

function getBoundaryImagePieces({ pictures }) {
  return findMark(pictures[1], 'curve', 'accent').pieces;
}

test.each([
  ['z^2+2z', 2, 4, 10],
  ['(z-1-2i)/(z-1+2i)', 0, 1, 0.4],
  ['exp(z)', 1, 2, Math.E],
])('%s at (%d, %d) stretches by %d', (expr, x0, y0, expectedStretch) => {
  expect(openAt(expr, x0, y0).values['Stretch |f′(z₀)|']).toBeCloseTo(expectedStretch, 10);
});

test('1/z² turns directions at 1 + i by π/4', () => {
  expect(openAt('1/z^2', 1, 1).values['Turn in radians']).toBeCloseTo(Math.PI / 4, 10);
});

test.each([
  ['z^3+12z', 0, 2, 2],
  ['z^4', 0, 0, 4],
  ['sin(z)', Math.PI / 2, 0, 2],
])('%s at (%d, %d) multiplies angles by %d', (expr, x0, y0, factor) => {
  expect(openAt(expr, x0, y0).readout.message.detail).toContain(`multiplied by ${factor}`);
});

test('a pole is not listed as a critical point', () => {
  expect(openAt('1/z^2', 1, 1).readout.tables).toEqual([]);
});

test('a point on a branch cut has no derivative', () => {
  expect(openAt('sqrt(z)', -1, 0).readout.message.title).toBe('No derivative');
});

test.each([
  ['2iz+3', 1, 2, { re: 3, im: 2, radius: 4 }],
  ['(z+2)/(z-1)', 0, 2, { re: 2, im: 0, radius: 2 }],
])('%s maps |z − %d| = %d onto the expected circle', (expr, centerRe, radius, expected) => {
  const { values } = openDisc(expr, centerRe, radius);
  expectComplexCloseTo(values['Image circle’s centre'], expected.re, expected.im);
  expect(values['Image circle’s radius']).toBeCloseTo(expected.radius, 8);
});

test('a circle through the pole of a Möbius map becomes a line', () => {
  expect(openDisc('(z+2)/(z-1)', 0, 1).values['Image of the circle']).toBe('on a straight line');
});

test('a cardioid is not reported as a circle', () => {
  expect(openDisc('z^2', 1, 1).values['Image circle’s radius']).toBeUndefined();
});

test('the drawn image does not join the two sides of a branch cut', () => {
  const pieces = getBoundaryImagePieces(openDisc('ln(z)', -2, 1));
  const spansRealAxis = (piece) => {
    const ys = piece.filter((_, index) => index % 2 === 1);
    return Math.min(...ys) < 0 && Math.max(...ys) > 0;
  };
  expect(pieces.map(spansRealAxis)).toEqual([false, false]);
});

test('a modulus is refused', () => {
  expect(() => openAt('z|z|', 1, 1)).toThrow('not analytic');
});

describe('a map in which z cancels', () => {
  const { values } = openDisc('(2z+4)/(z+2)', 0, 1);

  test('sends the circle to a point', () => {
    expect(values['Image of the circle']).toBe('a single point');
  });

  test('has no turn', () => {
    expect(values['Turn in radians']).toBeNaN();
  });
});

test('a half turn has the principal argument π', () => {
  expect(openAt('exp(z)', 0, -Math.PI).values['Turn in radians']).toBe(Math.PI);
});
