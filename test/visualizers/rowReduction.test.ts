import { multiply } from 'mathjs';

import { toExactMatrix, toNumberMatrix } from '@/math/linear/exactMatrix';
import { findNullSpace } from '@/math/linear/linearSystems';
import { formatReadoutValue } from '@/visualizers/model/formatReadout';

import { computeRank } from '../support/matrices';
import { expectMatrixCloseTo, listRandomMatrices } from '../support/randomMatrices';
import { tapHandle } from './support/canvasInput';
import { parseMatrix, readMatrixTable } from './support/matrixVisualizer';
import { openQuestion, openVisualizer } from './support/openVisualizer';

const RANDOM_MATRICES = listRandomMatrices('row-reduction', { maxSize: 5, isSquare: false });

function openSystem(matrix, rightSide = matrix.map(() => 0), form = 'reduced') {
  return openVisualizer('row-reduction', { data: { matrix, rightSide, form } });
}

test('both ranks agree with ml-matrix', () => {
  for (const matrix of RANDOM_MATRICES) {
    const rightSide = matrix.map((_, row) => row);
    const augmented = matrix.map((entries, row) => [...entries, rightSide[row]]);
    expect(openSystem(matrix, rightSide).values).toMatchObject({
      'Rank of A': String(computeRank(matrix)),
      'Rank of [A | b]': String(computeRank(augmented)),
    });
  }
});

test('the solution satisfies the system at every step', () => {
  for (const matrix of RANDOM_MATRICES) {
    const rightSide = matrix.map((row) => row[0] - 2 * row.at(-1));
    const { steps, solution } = openSystem(matrix, rightSide).scene.prepared;
    const residuals = steps.flatMap(({ entries }) => multiply(entries, [...solution, -1]));
    expect(Math.hypot(...residuals)).toBeLessThan(1e-9);
  }
});

test('A sends every vector of the null space basis to 0', () => {
  for (const matrix of RANDOM_MATRICES) {
    const basis = toNumberMatrix(findNullSpace(toExactMatrix(matrix)));
    expect(basis).toHaveLength(matrix[0].length - computeRank(matrix));
    expect(Math.hypot(...basis.flatMap((vector) => multiply(matrix, vector)))).toBeLessThan(1e-9);
  }
});

test('LU equals A with its rows in the stated order', () => {
  for (const matrix of RANDOM_MATRICES) {
    const opened = openSystem(matrix);
    const { title } = opened.readout.tables.find((table) => table.title.startsWith('L in'));
    const permuted = title.match(/\d/g)?.map((rowNumber) => matrix[rowNumber - 1]) ?? matrix;
    const product = multiply(readMatrixTable(opened, 'L in'), readMatrixTable(opened, 'U in'));
    expectMatrixCloseTo(product, permuted);
  }
});

test('the captions name each row operation', () => {
  const { steps } = openSystem(parseMatrix('0 -2; 1 1/3'), [4, 1]).scene.prepared;
  expect(steps.map(({ caption }) => caption)).toEqual([
    'Write as [A | b]',
    'R₁ ↔ R₂',
    'R₂ → −(1/2)R₂',
    'R₁ → R₁ − (1/3)R₂',
    '3 row operations',
  ]);
});

test('a basic unknown is given in terms of the free ones', () => {
  const { values } = openSystem(parseMatrix('1 2 1; 2 5 4; 1 4 5'), [3, 7, 5]);
  const texts = ['x', 'y', 'z'].map((name) => formatReadoutValue(values[name], 4));
  expect(texts).toEqual(['1 + 3z', '1 − 2z', 'free']);
});

test('a pivot that may be rounding error gives a warning instead of a solution', () => {
  const { readout } = openSystem(parseMatrix('1 sqrt(2); sqrt(2) 2'), [1, 1]);
  expect(readout.message.title).toBe('Too close to call');
  expect(readout.details).toBeUndefined();
});

test('taps on a column go through its row operations', () => {
  const firstTap = tapHandle(openVisualizer('row-reduction'), 'column-0');
  const secondTap = tapHandle(firstTap, 'column-0');
  expect([firstTap, secondTap].map(({ scene }) => scene.state.values.step)).toEqual([1, 2]);
});

test.each([
  ['matrices-02', 'Rank of A: 2.'],
  ['matrices-04', 'No solution'],
  ['gate-2019-xe-q5', 'Infinitely many solutions'],
  ['gate-2021-xe-q1', 'One solution'],
  ['gate-2022-cs-q45', 'x\u00a0=\u00a00,'],
  ['gate-2024-me-q14', 'Infinitely many solutions'],
])('the state of %s confirms its key', (questionId, expectedText) => {
  expect(openQuestion(questionId).summary).toContain(expectedText);
});
