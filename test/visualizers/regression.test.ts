import { jStat } from 'jstat';
import { Matrix, solve } from 'ml-matrix';

import { listIndices, sumValues } from '@/math/scalars';

import { createSeededRandom } from '../support/seededRandom';
import { dragHandle } from './support/canvasInput';
import { openVisualizer } from './support/openVisualizer';

function openFit(xs, ys, model = 'linear') {
  const points = xs.map((x, index) => ({ x, y: ys[index] }));
  return openVisualizer('regression', { data: { points, model, line: 'best' } });
}

/** Lists the size of each drawn square, in world units. */
function listSquareSizes({ marks }) {
  const { coordinates } = marks.find((mark) => mark.kind === 'rects');
  return listIndices(coordinates.length / 4).map((index) => {
    const [x1, y1, x2, y2] = coordinates.slice(4 * index);
    return { width: Math.abs(x2 - x1), height: Math.abs(y2 - y1) };
  });
}

describe.each([3, 8, 20])('%d random points', (pointCount) => {
  const random = createSeededRandom(pointCount);
  const xs = listIndices(pointCount).map(() => random.getInteger(-50, 50) / 10);
  const ys = listIndices(pointCount).map(() => random.getInteger(1, 200) / 10);

  test.each([
    ['linear', (x) => [x, 1], (y) => y],
    ['proportional', (x) => [x], (y) => y],
    ['quadratic', (x) => [x * x], (y) => y],
    ['exponential', (x) => [x, 1], Math.log],
  ])('give the %s model the slope that ml-matrix finds', (model, getRow, getTarget) => {
    const solution = solve(new Matrix(xs.map(getRow)), Matrix.columnVector(ys.map(getTarget)));
    expect(openFit(xs, ys, model).values['Best b']).toBeCloseTo(solution.get(0, 0), 10);
  });

  test('have the correlation that jstat gives', () => {
    expect(openFit(xs, ys).values['Correlation r']).toBeCloseTo(jStat.corrcoeff(xs, ys), 12);
  });
});

test('the drawn squares add up to the figure', () => {
  const { pictures, values } = openVisualizer('regression');
  const areas = listSquareSizes(pictures[0]).map(({ height }) => height ** 2);
  expect(sumValues(areas)).toBeCloseTo(values['Σ residual²'], 10);
});

test('the squares are square on the screen when the axes have different scales', () => {
  const [picture] = openFit([1, 2, 3], [200, 500, 500]).pictures;
  for (const { width, height } of listSquareSizes(picture)) {
    expect(width * picture.view.xScale).toBeCloseTo(height * picture.view.yScale, 8);
  }
});

test('x values far from 0 lose no accuracy', () => {
  expect(openFit([999997, 999998, 999999], [2, 5, 5]).values['Best b']).toBeCloseTo(1.5, 12);
});

test('equal x values have no best line, although their mean would round', () => {
  expect(openFit([0.1, 0.1, 0.1], [1, 2, 4]).readout.message.title).toBe('No best line');
});

test('equal y values have no correlation', () => {
  expect(openFit([1, 2, 4], [0.1, 0.1, 0.1]).values['Correlation r']).toBeNaN();
});

test('an exponential model refuses a y of 0', () => {
  expect(() => openFit([1, 2], [0, 1], 'exponential')).toThrow('positive');
});

test('dragging one end of the best line turns it about the other end', () => {
  const opened = openFit([1, 2, 3], [2, 5, 5]);
  const dragged = dragHandle(opened, 'right', { x: 3, y: 3 });
  const getHandleY = ({ pictures }, id) => pictures[0].handles.find((handle) => handle.id === id).y;
  expect(getHandleY(dragged, 'right')).toBeCloseTo(3, 1);
  expect(getHandleY(dragged, 'left')).toBeCloseTo(getHandleY(opened, 'left'), 2);
});

test('a point dragged on the log scale stores its y', () => {
  const dragged = dragHandle(openFit([0, 1, 2], [2, 4, 16], 'exponential'), 'point-1', {
    x: 1,
    y: 2,
  });
  expect(dragged.scene.state.data.points[1]).toEqual({ x: 1, y: 7.39 });
});

test('a factor that would overflow is written as an exponential', () => {
  const { values } = openFit([2001, 2002, 2003], [4, 2, 1], 'exponential');
  expect(values['Best a']).toEqual(['exp(', expect.closeTo(2003 * Math.LN2, 8), ')']);
});

test('the equation keeps more digits when x is far from 0', () => {
  const [{ marks }] = openFit([2000, 2003], [1, 2]).pictures;
  const { entries } = marks.find((mark) => mark.kind === 'legend');
  expect(entries[0].text).toBe('Best: y = −665.667 + 0.333333x');
});
