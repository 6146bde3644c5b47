import type { Complex } from '@/math/complex/complexNumber';
import { formatCompact } from '@/math/formatNumber';
import { testEigenvector, type VectorTest } from '@/math/linear/eigenlines';
import {
  computeCharacteristicPolynomial,
  findEigenspaces,
  type Eigenspace,
} from '@/math/linear/eigenspaces';
import { computeTrace, toExactMatrix } from '@/math/linear/exactMatrix';
import type { Matrix } from '@/math/linear/realMatrix';
import {
  computeIntendedDeterminant,
  findIntendedEigenvalues,
  mayHideRepeatedEigenvalue,
} from '@/math/linear/roundedEntries';
import { listIndices, sumValues } from '@/math/scalars';
import { formatSubscript } from '@/math/unicodeScripts';

import type {
  Readout,
  ReadoutFigure,
  ReadoutMessage,
  ReadoutTable,
  ReadoutValue,
} from '../../model/readout';
import { composeSentence } from '../../parts/composeSentence';
import { composeVector } from '../../parts/readoutValues';
import { getInputVector, IMAGE_COLOR } from '../inputVector';
import {
  composeEigenvalue,
  composeEigenvalues,
  composeExact,
  composeExactSum,
} from '../matrixText';
import { EIGENSPACE_COLORS, type EigenAnalysis, type EigenProblem } from './eigenModel';

type Diagonalizability = 'real' | 'complex' | 'defective' | 'uncertain';

const POWER_NAMES = ['λ⁴', 'λ³', 'λ²', 'λ', ''];
const MAX_FIGURE_COUNT = 3;

const DIAGONALIZABILITY_TEXTS: Record<Diagonalizability, string> = {
  real: 'Yes',
  complex: 'Only with complex numbers',
  defective: 'No',
  uncertain: 'Too close to call with rounded entries',
};

function classifyMatrix(matrix: Matrix, eigenspaces: Eigenspace[]): Diagonalizability {
  const eigenvalues = eigenspaces.map(({ eigenvalue }) => eigenvalue);
  if (mayHideRepeatedEigenvalue(matrix, eigenvalues)) {
    return 'uncertain';
  }
  if (sumValues(eigenspaces.map(({ basis }) => basis.length)) < matrix.length) {
    return 'defective';
  }
  return eigenvalues.every(({ im }) => im === 0) ? 'real' : 'complex';
}

/** Gives each eigenspace a figure, labelled with the eigenvalues that it stands for: "λ₂, λ₃". */
function listFigures(eigenspaces: Eigenspace[]): ReadoutFigure[] {
  const eigenvalues = eigenspaces.map(({ eigenvalue }) => eigenvalue);
  if (eigenvalues.length > MAX_FIGURE_COUNT) {
    return [{ label: 'Eigenvalues', value: composeEigenvalues(eigenvalues) }];
  }
  const counts = eigenvalues.map(({ im, multiplicity }) => (im === 0 ? 1 : 2) * multiplicity);
  return eigenvalues.map((eigenvalue, index) => {
    const firstNumber = 1 + sumValues(counts.slice(0, index));
    const names = listIndices(counts[index]).map(
      (offset) => `λ${formatSubscript(firstNumber + offset)}`,
    );
    return {
      label: names.join(', '),
      value: composeEigenvalue(eigenvalue),
      color: eigenvalue.im === 0 ? EIGENSPACE_COLORS[index] : 'ink',
    };
  });
}

function composeEntry(entry: Complex): ReadoutValue {
  return entry.im === 0 && Number.isInteger(entry.re) ? formatCompact(entry.re, 8) : entry;
}

function listTables(eigenspaces: Eigenspace[]): ReadoutTable[] {
  const vectorRows = eigenspaces.flatMap(({ eigenvalue, basis }) =>
    basis.map((vector) => [composeEntry(eigenvalue), composeVector(vector.map(composeEntry))]),
  );
  const multiplicityRows = eigenspaces.map(({ eigenvalue, basis }) => [
    composeEntry(eigenvalue),
    String(eigenvalue.multiplicity),
    String(basis.length),
  ]);
  return [
    { title: 'Eigenvectors', columnLabels: ['λ', 'v'], rows: vectorRows },
    {
      title: 'Multiplicities',
      columnLabels: ['λ', 'Algebraic', 'Geometric'],
      rows: multiplicityRows,
    },
  ];
}

function getMatrixMessage(
  eigenspaces: Eigenspace[],
  diagonalizability: Diagonalizability,
): ReadoutMessage | undefined {
  if (diagonalizability === 'uncertain') {
    return {
      tone: 'warning',
      title: 'Too close to call',
      detail: 'Rounded entries may have split a repeated eigenvalue.',
    };
  }
  if (diagonalizability === 'defective') {
    return { tone: 'warning', title: 'Too few eigenvectors to diagonalize' };
  }
  if (eigenspaces.every(({ eigenvalue }) => eigenvalue.im !== 0)) {
    return { tone: 'info', title: 'No real eigenvector', detail: 'A turns every x.' };
  }
  return undefined;
}

function toIntendedEigenspaces(matrix: Matrix, eigenspaces: Eigenspace[]): Eigenspace[] {
  const eigenvalues = findIntendedEigenvalues(
    matrix,
    eigenspaces.map(({ eigenvalue }) => eigenvalue),
  );
  return eigenspaces.map(({ basis }, index) => ({ eigenvalue: eigenvalues[index], basis }));
}

export function analyzeMatrix(matrix: Matrix): EigenAnalysis {
  const exactMatrix = toExactMatrix(matrix);
  const polynomial = computeCharacteristicPolynomial(exactMatrix);
  const allEigenspaces = toIntendedEigenspaces(matrix, findEigenspaces(exactMatrix, polynomial));
  const eigenspaces = allEigenspaces.filter(({ eigenvalue }) => eigenvalue.im >= 0);
  const diagonalizability = classifyMatrix(matrix, allEigenspaces);
  const determinant = computeIntendedDeterminant(matrix);
  const coefficients = determinant.equals(0) ? polynomial.slice(0, -1) : polynomial;
  const equation = [composeExactSum(coefficients, POWER_NAMES.slice(-polynomial.length)), ' = 0'];
  const readout: Readout = {
    figures: listFigures(eigenspaces),
    message: getMatrixMessage(eigenspaces, diagonalizability),
    details: [
      { label: 'Characteristic equation', value: equation },
      { label: 'Sum (trace)', value: composeExact(computeTrace(exactMatrix)) },
      { label: 'Product (determinant)', value: composeExact(determinant) },
      { label: 'Diagonalizable', value: DIAGONALIZABILITY_TEXTS[diagonalizability] },
    ],
    // The two halves of a split eigenvalue can give one vector twice, each with multiplicity 1.
    tables: diagonalizability === 'uncertain' ? [] : listTables(allEigenspaces),
  };
  return { eigenspaces, readout };
}

function getTurnMessage({ turnAngle }: VectorTest): ReadoutMessage {
  const detail = Number.isNaN(turnAngle)
    ? 'The zero vector never counts.'
    : composeSentence`turned ${(turnAngle * 180) / Math.PI}°`;
  return { tone: 'info', title: 'Not an eigenvector', detail };
}

export function getReadout({ state, prepared: { readout } }: EigenProblem): Readout {
  const vectorTest = testEigenvector(state.data.matrix, getInputVector(state));
  const { image, isEigenvector, scaleFactor } = vectorTest;
  return {
    ...readout,
    message: isEigenvector
      ? { tone: 'success', title: 'An eigenvector', detail: composeSentence`Ax = ${scaleFactor} x` }
      : (readout.message ?? getTurnMessage(vectorTest)),
    details: [
      { label: 'Ax', value: composeVector(image), color: IMAGE_COLOR },
      ...(readout.details ?? []),
    ],
  };
}
