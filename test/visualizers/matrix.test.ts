import { det, inv } from 'mathjs';
import { EigenvalueDecomposition } from 'ml-matrix';

import { findEigenvalues } from '@/math/linear/eigenspaces';
import { toExactMatrix } from '@/math/linear/exactMatrix';
import { formatReadoutValue } from '@/visualizers/model/formatReadout';

import { computeRank } from '../support/matrices';
import { expectMatrixCloseTo, listRandomMatrices } from '../support/randomMatrices';
import { dragHandle, findHandleTarget } from './support/canvasInput';
import { parseMatrix, readMatrixTable } from './support/matrixVisualizer';
import { openVisualizer } from './support/openVisualizer';

const SINGULAR_TITLE = 'Singular – no inverse';
const RANDOM_MATRICES = listRandomMatrices('matrix');

function openMatrix(matrix, values = {}) {
  return openVisualizer('matrix', { data: { matrix }, values });
}

test.each([
  ['4 3; 0 4', 4, '4.0000, 4.0000'],
  ['0 1 0; 0 0 1; 27 -27 9', 8, '3.00000000, 3.00000000, 3.00000000'],
  ['0 1 0 0; 0 0 1 0; 0 0 0 1; 1 0 0 0', 2, '1.00, 0.00 ± 1.00i, −1.00'],
  ['0 -2; 2 0', 2, '0.00 ± 2.00i'],
  ['0 0 0 0; 0 0 0 0; 0 0 0 0; 0 0 0 0', 2, '\nEigenvalues 0.00, 0.00, 0.00, 0.00'],
  ['1 0.000001; -0.000001 1', 2, '1.00 ± 1×10⁻⁶i'],
])('the message lists the eigenvalues of [%s]', (source, decimals, expectedText) => {
  const { message } = openMatrix(parseMatrix(source)).readout;
  expect(formatReadoutValue(message.detail, decimals)).toBe(expectedText);
});

test.each([
  ['1 2; 2 4', '1'],
  ['1/3 1/7; 7 3', '1'],
  ['101.1 202.3 303.7; 404.9 505.3 606.1; 506 707.6 909.8', '2'],
  ['1 sqrt(2); sqrt(2) 2', '1'],
])('[%s] is singular, with rank %s', (source, expectedRank) => {
  const opened = openMatrix(parseMatrix(source));
  expect(opened.values).toMatchObject({ Determinant: 0, Rank: expectedRank });
  expect(opened.readout.message.title).toBe(SINGULAR_TITLE);
  expect(readMatrixTable(opened, 'Inverse')).toBeUndefined();
});

test('a non-zero determinant below 10⁻¹⁰ is given on a second line and counts as 0', () => {
  const { readout, summary } = openMatrix(parseMatrix('0.000001 0; 0 0.000002'));
  expect(readout.message.title).toBe(SINGULAR_TITLE);
  expect(summary).toContain('\nThe determinant, 2×10⁻¹², is within 10⁻¹⁰ of 0, so it counts as 0.');
});

test('a determinant of exactly 10⁻¹⁰ is invertible and does not read as 0', () => {
  const { readout, values } = openMatrix(parseMatrix('0.00001 0; 0 0.00001'));
  expect(readout.message.title).not.toBe(SINGULAR_TITLE);
  expect(values.Determinant).toBe('1×10⁻¹⁰');
});

test('determinants agree with mathjs', () => {
  for (const matrix of RANDOM_MATRICES) {
    expect(openMatrix(matrix).values.Determinant).toBeCloseTo(det(matrix), 9);
  }
});

test('inverses agree with mathjs', () => {
  for (const matrix of RANDOM_MATRICES.filter((candidate) => det(candidate) !== 0)) {
    expectMatrixCloseTo(readMatrixTable(openMatrix(matrix), 'Inverse'), inv(matrix));
  }
});

test('ranks agree with ml-matrix', () => {
  for (const matrix of RANDOM_MATRICES) {
    expect(openMatrix(matrix).values.Rank).toBe(String(computeRank(matrix)));
  }
});

test('eigenvalues and their multiplicities agree with ml-matrix', () => {
  for (const matrix of RANDOM_MATRICES) {
    const { realEigenvalues, imaginaryEigenvalues } = new EigenvalueDecomposition(matrix);
    for (const { re, im, multiplicity } of findEigenvalues(toExactMatrix(matrix))) {
      // Floating point keeps only 1/m of the digits of an eigenvalue of multiplicity m.
      const tolerance = 1e-10 ** (1 / multiplicity);
      const matches = realEigenvalues.filter(
        (real, index) => Math.hypot(real - re, imaginaryEigenvalues[index] - im) < tolerance,
      );
      expect(matches).toHaveLength(multiplicity);
    }
  }
});

test('a dragged column follows the finger, even part of the way from I to A', () => {
  const opened = openMatrix(parseMatrix('2 1; 1 2'), { progress: 0.5 });
  const dragged = dragHandle(opened, 'column-2', { x: -1, y: 3 });
  expect(dragged.scene.state.data.matrix).toEqual(parseMatrix('2 -1; 1 3'));
  expect(findHandleTarget(dragged, 'column-2').handle).toMatchObject({ x: -1, y: 3 });
});

test.each([
  ['1 2 3; 4 5 6', 'Use a square matrix'],
  ['1 2; 3 4 5', 'Give every row the same number of entries'],
  ['1', 'Use 2 to 4 rows and columns'],
])('[%s] is refused', (source, expectedMessage) => {
  expect(() => openMatrix(parseMatrix(source))).toThrow(expectedMessage);
});

test('a singular matrix with rounded entries shows no rounding error', () => {
  const { message } = openMatrix(parseMatrix('sqrt(2) 2; 1 sqrt(2)')).readout;
  expect(formatReadoutValue(message.detail, 2)).toBe('\nEigenvalues 2.83, 0.00');
});

test('a rounded entry does not split a repeated eigenvalue of 0', () => {
  const matrix = [
    [Math.SQRT2, 2],
    [-1, -Math.SQRT2],
  ];
  expect(openVisualizer('matrix', { data: { matrix } }).summary).toContain(
    'Eigenvalues 0.0000, 0.0000',
  );
});

test('a small rounded entry beside a large one does not make a matrix singular', () => {
  const { values } = openMatrix(parseMatrix('1e6 0; 0 sqrt(2)*1e-8'));
  expect(values.Determinant).toBeCloseTo(Math.SQRT2 / 100, 12);
});
