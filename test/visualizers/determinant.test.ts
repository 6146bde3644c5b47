import { det, identity, multiply } from 'mathjs';

import { parseNumber } from '@/math/expression/parseExpression';

import { expectMatrixCloseTo, listRandomMatrices } from '../support/randomMatrices';
import { dragHandle, tapHandle } from './support/canvasInput';
import { pressAction } from './support/controlInput';
import { parseMatrix, readMatrixTable } from './support/matrixVisualizer';
import { openQuestion, openVisualizer } from './support/openVisualizer';

const RANDOM_MATRICES = listRandomMatrices('determinant', { count: 45 });

function openDeterminant(matrix, data = {}) {
  return openVisualizer('determinant', { data: { matrix, ...data } });
}

test.each(['row', 'column'])(
  'the products along every %s add up to the determinant of mathjs',
  (axis) => {
    for (const matrix of RANDOM_MATRICES) {
      for (const index of matrix.keys()) {
        const { terms } = openDeterminant(matrix, { line: { axis, index } }).scene.prepared
          .expansion;
        const sumText = terms.map(({ productText }) => productText).join(' ');
        expect(parseNumber(sumText)).toBeCloseTo(det(matrix), 9);
      }
    }
  },
);

test('A times its adjugate is det A times the identity', () => {
  for (const matrix of RANDOM_MATRICES) {
    const adjugate = readMatrixTable(openDeterminant(matrix), 'Adjugate');
    const expected = multiply(det(matrix), identity(matrix.length).toArray());
    expectMatrixCloseTo(multiply(matrix, adjugate), expected);
  }
});

test.each([
  ['Swap rows 1 and 2', -6],
  ['Add row 1 to row 2', 6],
  ['Double row 1', 12],
  ['Double A', 48],
  ['Transpose', 6],
])('"%s" turns a 3×3 determinant of 6 into %d', (actionLabel, expected) => {
  const opened = openDeterminant(parseMatrix('2 0 0; 0 2 1; 0 0 1.5'));
  expect(pressAction(opened, actionLabel).values.Determinant).toBe(expected);
});

test('dragging column 2 parallel to column 1 keeps the area', () => {
  const dragged = dragHandle(openDeterminant(parseMatrix('3 1; 0 2')), 'column-2', {
    x: 3.4,
    y: 2.02,
  });
  expect(dragged.values.Determinant).toBe(6);
});

test('tapping an entry shows its term in the expansion along its row', () => {
  const opened = openDeterminant(parseMatrix('2 -1 3; 0 4 1; 5 2 -2'), { picture: 'cofactors' });
  const { scene } = tapHandle(opened, 'cell-2-1');
  expect(scene.prepared.expansion.terms[scene.state.values.step].productText).toBe('−2 × 2');
});

test.each([
  ['determinants-01', -85],
  ['determinants-06', 15],
  ['gate-2024-da-q35', 0],
])('the state of %s gives its key', (questionId, expected) => {
  expect(openQuestion(questionId).values.Determinant).toBe(expected);
});

test('a singular matrix with rounded entries has det A = 0', () => {
  expect(openDeterminant(parseMatrix('sqrt(3) 3; 1 sqrt(3)')).values['det A']).toBe('0');
});
