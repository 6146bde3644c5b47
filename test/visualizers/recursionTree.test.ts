import { createSeededRandom } from '../support/seededRandom';
import { tapHandle } from './support/canvasInput';
import { openVisualizer } from './support/openVisualizer';

function evaluateRecursively(values, n) {
  const { a, b, d, k } = values;
  return n === 1 ? 1 : a * evaluateRecursively(values, n / b) + n ** d * Math.log2(n) ** k;
}

test('the total work equals T(n) evaluated by recursion', () => {
  const { getInteger } = createSeededRandom('recursion-tree');
  for (let trial = 0; trial < 100; trial += 1) {
    const values = {
      a: getInteger(1, 9),
      b: getInteger(2, 6),
      d: getInteger(0, 6) / 2,
      k: getInteger(0, 2),
      depth: getInteger(1, 6),
    };
    const total = Number(openVisualizer('recursion-tree', { values }).values['Total work']);
    expect(total / evaluateRecursively(values, values.b ** values.depth)).toBeCloseTo(1, 12);
  }
});

test.each([
  [{ a: 1, b: 2, d: 0 }, 'Θ(log n)'],
  [{ a: 1, b: 1.5, d: 1 }, 'Θ(n)'],
  [{ a: 2, b: 2, d: 1 }, 'Θ(n log n)'],
  [{ a: 2, b: 4, d: 0.5 }, 'Θ(√n log n)'],
  [{ a: 2, b: 4, d: 0.51 }, 'Θ(n^0.51)'],
  [{ a: 7, b: 2, d: 2 }, 'Θ(n^log₂7)'],
  [{ a: 27, b: 3, d: 2 }, 'Θ(n³)'],
  [{ a: 4, b: 8, d: 2 / 3 }, 'Θ(n^(2/3) log n)'],
  [{ a: 3, b: 4, d: 1, k: 1 }, 'Θ(n log n)'],
  [{ a: 2, b: 2, d: 1, k: 1 }, 'Θ(n log² n)'],
  [{ a: 4, b: 2, d: 1, k: 2 }, 'Θ(n²)'],
])('the master theorem for %j gives %s', (values, expected) => {
  expect(openVisualizer('recursion-tree', { values }).values.Growth).toBe(expected);
});

test('tapping a level shows its step', () => {
  expect(tapHandle(openVisualizer('recursion-tree'), 'level-2').scene.state.values.step).toBe(2);
});

test.each([
  [{ a: 4, b: 8, d: 0 }, 'Growth', 'Θ(n^(2/3))'],
  [{ a: 1, b: 4 / 3, d: 1 }, 'Recurrence', 'T(n) = T(3n/4) + n'],
])('%j writes its %s with an exact fraction', (values, label, expected) => {
  expect(openVisualizer('recursion-tree', { values }).values[label]).toBe(expected);
});
