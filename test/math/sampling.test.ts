import { parseExpression } from '@/math/expression/parseExpression';
import { sampleCurve, sampleExpression } from '@/math/sampling/sampleCurve';
import { createView } from '@/visualizers/model/view';

import { createSeededRandom } from '../support/seededRandom';

const FRAME = { left: 0, top: 0, width: 390, height: 390 };

function createWindow(xLimit, yLimit) {
  return createView({ xMin: -xLimit, xMax: xLimit, yMin: -yLimit, yMax: yLimit }, FRAME, false);
}

function splitCoordinates(piece) {
  return {
    xs: piece.filter((_, index) => index % 2 === 0),
    ys: piece.filter((_, index) => index % 2 === 1),
  };
}

function sampleFunction(f, plotWindow) {
  return sampleCurve(f, (xs) => xs.map((x) => f(x)), plotWindow, {});
}

function samplePieces(source, plotWindow) {
  return sampleExpression(parseExpression(source, ['x']), {}, plotWindow).map(splitCoordinates);
}

test('tan(2x) on [−2, 2] is three pieces, split at its poles', () => {
  const pieces = samplePieces('tan(2x)', createWindow(2, 5));
  expect(pieces).toHaveLength(3);
  expect(pieces[1].xs[0]).toBeCloseTo(-0.7854, 3);
  expect(pieces[1].xs.at(-1)).toBeCloseTo(0.7854, 3);
});

test.each(['abs(x-0.37)/(x-0.37)', '|x|/x'])('%s is two flat pieces', (source) => {
  const heights = samplePieces(source, createWindow(5, 5)).map(({ ys }) => [...new Set(ys)]);
  expect(heights).toEqual([[-1], [1]]);
});

test('sqrt(x^2-0.01) leaves its gap empty and reaches the axis on both sides', () => {
  const plotWindow = createWindow(5, 5);
  const [left, right] = samplePieces('sqrt(x^2-0.01)', plotWindow);
  expect(left.xs.at(-1)).toBeLessThanOrEqual(-0.1);
  expect(right.xs[0]).toBeGreaterThanOrEqual(0.1);
  expect(left.ys.at(-1) * plotWindow.yScale).toBeLessThan(1);
  expect(right.ys[0] * plotWindow.yScale).toBeLessThan(1);
});

test('sqrt(4-x^2) is one piece that reaches the axis at both ends', () => {
  const plotWindow = createWindow(5, 3);
  const pieces = samplePieces('sqrt(4-x^2)', plotWindow);
  expect(pieces).toHaveLength(1);
  expect(pieces[0].ys[0] * plotWindow.yScale).toBeLessThan(1);
  expect(pieces[0].ys.at(-1) * plotWindow.yScale).toBeLessThan(1);
});

test.each([
  ['1/(x-0.3)', 2000],
  ['1/x', 5],
  ['1/(x-0.3)^2', 2000],
])('both branches of %s reach a frame at ±%d', (source, yLimit) => {
  const pieces = samplePieces(source, createWindow(5, yLimit));
  expect(pieces).toHaveLength(2);
  expect(Math.abs(pieces[0].ys.at(-1))).toBeGreaterThan(yLimit);
  expect(Math.abs(pieces[1].ys[0])).toBeGreaterThan(yLimit);
});

test('ln(x) runs down to the frame', () => {
  const [piece] = samplePieces('ln(x)', createWindow(5, 10));
  expect(piece.ys[0]).toBeLessThan(-10);
});

test.each(['tanh(200x)', 'x^(1/3)', '1000x', '|x|', 'sin(40x)'])(
  '%s is steep or sharp, but one piece',
  (source) => {
    expect(samplePieces(source, createWindow(5, 2))).toHaveLength(1);
  },
);

test('a spike narrower than a pixel keeps its height', () => {
  const [piece] = samplePieces('exp(-10000(x-0.513)^2)', createWindow(5, 2));
  expect(Math.max(...piece.ys)).toBeCloseTo(1, 2);
});

describe('sin(3/x)', () => {
  test('fills a band near 0', () => {
    const pieces = samplePieces('sin(3/x)', createWindow(1, 2));
    const bandYs = pieces.flatMap(({ xs, ys }) =>
      ys.filter((_, index) => Math.abs(xs[index]) < 0.05),
    );
    expect(bandYs.length).toBeGreaterThan(35);
    expect(Math.max(...bandYs) - Math.min(...bandYs)).toBeGreaterThan(1.95);
  });

  test('takes a bounded number of evaluations', () => {
    const f = jest.fn((x) => Math.sin(3 / x));
    sampleFunction(f, createWindow(1, 2));
    expect(f.mock.calls.length).toBeLessThan(2000);
  });
});

test('tan(bx + c) breaks once at each pole, for seeded b and c', () => {
  const random = createSeededRandom('poles');
  for (let run = 0; run < 200; run += 1) {
    const b = 0.5 + 4.5 * random.getFraction();
    const c = random.getFraction();
    const branchCount = Math.round((5 * b + c) / Math.PI) - Math.round((-5 * b + c) / Math.PI) + 1;
    expect(sampleFunction((x) => Math.tan(b * x + c), createWindow(5, 5))).toHaveLength(
      branchCount,
    );
  }
});

test('a jump on a sloping curve is broken, wherever it lies', () => {
  const random = createSeededRandom('jumps');
  for (let run = 0; run < 200; run += 1) {
    const jumpX = 9 * random.getFraction() - 4.5;
    const f = (x) => Math.sin(2 * x) + 0.1 * Math.sign(x - jumpX);
    expect(sampleFunction(f, createWindow(5, 3))).toHaveLength(2);
  }
});
