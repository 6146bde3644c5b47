import { identity, multiply, norm, subtract, transpose } from 'mathjs';
import { pseudoInverse, SingularValueDecomposition } from 'ml-matrix';

import { expectMatrixCloseTo, listRandomMatrices } from '../support/randomMatrices';
import { dragHandle, findHandleTarget, tapHandle } from './support/canvasInput';
import { parseMatrix, readMatrixTable } from './support/matrixVisualizer';
import { openQuestion, openVisualizer } from './support/openVisualizer';

const RANK_ONE_MATRIX = parseMatrix('3 4; 6 8');
const MATRICES = [
  RANK_ONE_MATRIX,
  ...['0 0; 0 0', '0 1; 1 0', '1 1; 1 -1', '0 0 0; 0 0 0'].map(parseMatrix),
  ...listRandomMatrices('planar svd', { count: 30, maxSize: 2 }),
  ...listRandomMatrices('svd', { count: 60, maxSize: 5, isSquare: false }),
];

function openSvd(matrix, values = {}) {
  return openVisualizer('svd', { data: { matrix }, values });
}

test('[3 4; 6 8] has the singular values 11.1803 and 0', () => {
  const { values } = openSvd(RANK_ONE_MATRIX);
  expect(values['σ₁']).toBeCloseTo(5 * Math.sqrt(5), 12);
  expect(values['σ₂']).toBe(0);
});

test('singular values agree with ml-matrix', () => {
  for (const matrix of MATRICES) {
    const { diagonal } = new SingularValueDecomposition(matrix, { autoTranspose: true });
    expectMatrixCloseTo([openSvd(matrix).scene.prepared.values], [diagonal], 11);
  }
});

test.each(['U', 'V'])('%s is orthonormal', (name) => {
  for (const matrix of MATRICES) {
    const factor = readMatrixTable(openSvd(matrix), name);
    expectMatrixCloseTo(multiply(transpose(factor), factor), identity(factor.length).toArray(), 12);
  }
});

test('UᵀAV is Σ', () => {
  for (const matrix of MATRICES) {
    const opened = openSvd(matrix);
    const product = multiply(
      transpose(readMatrixTable(opened, 'U')),
      matrix,
      readMatrixTable(opened, 'V'),
    );
    const expected = matrix.map((entries, row) =>
      entries.map((_, column) => (row === column ? opened.scene.prepared.values[row] : 0)),
    );
    expectMatrixCloseTo(product, expected, 11);
  }
});

test('the rank is the number of singular values that are not exactly 0', () => {
  for (const matrix of MATRICES) {
    const { values, rank } = openSvd(matrix).scene.prepared;
    expect(values.filter((value) => value !== 0)).toHaveLength(rank);
  }
});

test('pseudoinverses agree with ml-matrix', () => {
  for (const matrix of MATRICES) {
    const expected = pseudoInverse(matrix, 1e-10).to2DArray();
    expectMatrixCloseTo(readMatrixTable(openSvd(matrix), 'Pseudoinverse'), expected, 7);
  }
});

test('a singular value 10¹² times smaller than the largest is kept', () => {
  const { values } = openSvd(parseMatrix('1 1000000; 0 1'));
  expect(values['σ₁'] * values['σ₂']).toBeCloseTo(1, 9);
});

test('the error norm is the Frobenius distance from A to the kept terms', () => {
  const matrix = parseMatrix('3 1 4; 1 5 9; 2 6 5');
  const opened = openSvd(matrix, { termCount: 2 });
  const difference = subtract(matrix, readMatrixTable(opened, 'Sum of the kept terms'));
  expect(opened.values['Error norm']).toBeCloseTo(norm(difference, 'fro'), 11);
});

test('the three stages carry x to Ax', () => {
  const angle = 1;
  for (const matrix of MATRICES.filter((candidate) => candidate.flat().length === 4)) {
    const { x, y } = findHandleTarget(openSvd(matrix, { angle, stage: 3 }), 'angle').handle;
    expectMatrixCloseTo([[x, y]], [multiply(matrix, [Math.cos(angle), Math.sin(angle)])]);
  }
});

test('dragging Ax to the image of a unit vector selects that vector', () => {
  const dragged = dragHandle(openSvd(parseMatrix('1 2; 1 -1')), 'angle', { x: 2, y: -1 });
  expect(dragged.scene.state.values.angle).toBeCloseTo(Math.PI / 2, 9);
});

test('tapping a thumbnail selects its stage', () => {
  expect(tapHandle(openVisualizer('svd'), 'cell-1-0').scene.state.values.stage).toBe(1);
});

test.each([
  ['svd-01', 'σ₁', 5],
  ['svd-02', 'Sum of σ²', 31],
  ['svd-04', 'σ₂', Math.sqrt(5)],
  ['svd-07', 'Error norm', 5],
  ['gate-2024-da-q61', 'σ₁', 55],
])('the state of %s gives its key', (questionId, label, expected) => {
  expect(Number(openQuestion(questionId).values[label])).toBeCloseTo(expected, 9);
});
