import { complex, multiply, norm, subtract } from 'mathjs';

import { findEigenlines } from '@/math/linear/eigenlines';
import { formatReadoutValue } from '@/visualizers/model/formatReadout';

import { listRandomMatrices } from '../support/randomMatrices';
import { dragHandle, tapHandle } from './support/canvasInput';
import { parseMatrix } from './support/matrixVisualizer';
import { openQuestion, openVisualizer } from './support/openVisualizer';

const RANDOM_MATRICES = listRandomMatrices('eigenvectors');

function openEigenvectors(matrix, values = {}) {
  return openVisualizer('eigenvectors', { data: { matrix }, values });
}

function listEigenspaces(matrix) {
  return openEigenvectors(matrix).scene.prepared.eigenspaces;
}

test('every listed vector is non-zero and satisfies Av = λv in mathjs', () => {
  for (const matrix of RANDOM_MATRICES) {
    for (const { eigenvalue, basis } of listEigenspaces(matrix)) {
      for (const entries of basis) {
        const vector = entries.map(({ re, im }) => complex(re, im));
        const scaled = multiply(complex(eigenvalue.re, eigenvalue.im), vector);
        expect(norm(subtract(multiply(matrix, vector), scaled)) / norm(vector)).toBeLessThan(1e-11);
      }
    }
  }
});

test('the lines drawn in the plane match the exact real eigenvalues', () => {
  for (const matrix of listRandomMatrices('eigenlines', { maxSize: 2 })) {
    const expected = listEigenspaces(matrix)
      .filter(({ eigenvalue, basis }) => eigenvalue.im === 0 && basis.length === 1)
      .map(({ eigenvalue }) => expect.closeTo(eigenvalue.re, 10));
    expect(findEigenlines(matrix).map(({ eigenvalue }) => eigenvalue)).toEqual(expected);
  }
});

test.each(['4 3; 0 4', '0.5 -0.9; 0.1 -0.1'])('[%s] is drawn with one direction', (source) => {
  expect(findEigenlines(parseMatrix(source))).toHaveLength(1);
});

test.each([
  ['4 3; 0 4', [1], 'No'],
  ['4 0; 0 4', [2], 'Yes'],
  ['0 1 0; 0 0 1; 27 -27 9', [1], 'No'],
  ['0 2 0 0; 1 0 0 0; 0 0 0 2; 0 0 1 0', [2, 2], 'Yes'],
  ['0 2 1 0; 1 0 0 1; 0 0 0 2; 0 0 1 0', [1, 1], 'No'],
  ['0 -1 0 0; 1 0 0 0; 0 0 0 -1; 0 0 1 0', [2], 'Only with complex numbers'],
])('[%s] has the geometric multiplicities %j', (source, expectedCounts, expectedVerdict) => {
  const { scene, values } = openEigenvectors(parseMatrix(source));
  expect(scene.prepared.eigenspaces.map(({ basis }) => basis.length)).toEqual(expectedCounts);
  expect(values.Diagonalizable).toBe(expectedVerdict);
});

test('a repeated eigenvalue that rounding has split gives a warning', () => {
  const { readout } = openEigenvectors(parseMatrix('sqrt(2) 2; -1 -sqrt(2)'));
  expect(readout.message.title).toBe('Too close to call');
});

test('the zero vector is not an eigenvector', () => {
  const { readout } = openEigenvectors(parseMatrix('2 0; 0 2'), { x1: 0, x2: 0 });
  expect(readout.message.title).toBe('Not an eigenvector');
});

test('a drag near an eigenline of irrational slope lands on it', () => {
  const dragged = dragHandle(openEigenvectors(parseMatrix('1 1; 1 0')), 'x', { x: 1.6, y: 1 });
  expect(dragged.summary).toContain('Ax = 1.6180 x');
});

test('tapping a real eigenvalue sets x to an eigenvector', () => {
  for (const matrix of RANDOM_MATRICES) {
    const opened = openEigenvectors(matrix);
    for (const { id } of opened.pictures[0].handles.filter((handle) => handle.isTapOnly)) {
      expect(tapHandle(opened, id).readout.message.title).toBe('An eigenvector');
    }
  }
});

test('a second tap on a repeated eigenvalue gives its other eigenvector', () => {
  const firstTap = tapHandle(openEigenvectors(parseMatrix('2 1 1; 1 2 1; 1 1 2')), 'eigenvalue-2');
  const directions = [firstTap, tapHandle(firstTap, 'eigenvalue-2')].map(({ scene }) => {
    const { x1, x2, x3 } = scene.state.values;
    return [1, x2 / x1, x3 / x1];
  });
  expect(directions).toEqual(parseMatrix('1 -1 0; 1 0 -1'));
});

test.each([
  ['eigenvalues-04', 'Characteristic equation', 'λ² − 3λ + 4 = 0'],
  ['eigenvalues-07', 'λ₁', '6.00'],
  ['eigenvalues-08', 'Diagonalizable', 'Yes'],
  ['gate-2023-xe-q18', 'Diagonalizable', 'No'],
  ['gate-2024-ce1-q36', 'λ₁', '5.00'],
  ['gate-2024-cs1-q12', 'Product (determinant)', '0'],
  ['gate-2025-ce2-q45', 'λ₂', '−2.00'],
])('the state of %s confirms its key', (questionId, label, expectedText) => {
  expect(formatReadoutValue(openQuestion(questionId).values[label], 2)).toBe(expectedText);
});

test('a singular matrix with rounded entries has the eigenvalue 0', () => {
  const { values } = openEigenvectors(parseMatrix('2 sqrt(2); sqrt(2) 1'));
  expect(values).toMatchObject({ 'λ₂': 0, 'Product (determinant)': '0' });
});

test('no eigenvectors are listed when rounding may have split an eigenvalue', () => {
  const { readout } = openEigenvectors(parseMatrix('2 sqrt(2) 0; sqrt(2) 1 0; 0 0 3'));
  expect(readout.tables).toEqual([]);
});
