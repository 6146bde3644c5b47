import type Fraction from 'fraction.js';

import { toNumber } from '@/math/bigQuotient';
import { formatFraction, toFraction } from '@/math/exactFraction';
import { sumProducts, ZERO } from '@/math/optimize/exactValues';
import type { LinearProgram, ProgramStatus } from '@/math/optimize/linearProgram';
import { findOtherOptimum, getRayPoint } from '@/math/optimize/simplex/findOtherOptimum';
import { computeRatio } from '@/math/optimize/simplex/runPhase';
import { solveSimplex, type SimplexStep } from '@/math/optimize/simplex/solveSimplex';
import {
  getBasicPoint,
  getRightSide,
  listNonArtificialColumns,
  type TableauColumn,
} from '@/math/optimize/simplex/tableau';
import { formatIndexedName } from '@/math/unicodeScripts';

import { getStepIndex, type State } from '../../model/state';
import type { Problem } from '../../model/visualizer';
import { formatExactPoint, formatShortFraction } from '../formatExact';
import { describeSimplexStep } from './describeSimplexStep';

export interface SimplexData extends LinearProgram {
  /** By step index, the column that the learner chose to enter. */
  enteringColumns?: (number | null)[];
}

export interface PreparedTableau extends Omit<SimplexStep, 'tableau'> {
  sentence: string;
  columnNames: string[];
  /** The basic variables, then the objective. */
  rowNames: string[];
  basis: number[];
  /** One row per entry of `rowNames`, each ending in its right side. */
  exactCells: string[][];
  shortCells: string[][];
  /** Empty unless the step makes a ratio test. */
  ratios: string[];
  /** The number of pivots made before this step. */
  pivotCount: number;
  point: number[];
  pointText: string;
  value: number;
  valueText: string;
}

export interface PreparedSimplex {
  status: ProgramStatus;
  tableaux: PreparedTableau[];
  /** A second point on the edge along which z is unbounded. */
  rayPoint: number[] | null;
  isDegenerate: boolean;
  optimum: { exactValue: string; prices: string[]; otherPointText: string | null } | null;
}

export type SimplexProblem = Problem<SimplexData, PreparedSimplex>;

export function getCurrentTableau({ state, prepared }: SimplexProblem): PreparedTableau {
  'worklet';
  return prepared.tableaux[getStepIndex(state, prepared.tableaux.length)];
}

function getColumnName({ kind, index }: TableauColumn, { free }: LinearProgram): string {
  if (kind === 'slack' || kind === 'artificial') {
    return formatIndexedName(kind === 'slack' ? 's' : 'a', index);
  }
  const partSign = kind === 'decision' ? '⁺' : '⁻';
  return formatIndexedName('x', index) + (free?.[index] ? partSign : '');
}

function listRatios({ kind, tableau, enteringColumn }: SimplexStep): string[] {
  if (enteringColumn === undefined || kind === 'removeArtificial') {
    return [];
  }
  return tableau.rows.map((row) => {
    const ratio = computeRatio(row, enteringColumn);
    return ratio ? formatShortFraction(ratio) : '–';
  });
}

function prepareTableau(
  step: SimplexStep,
  program: LinearProgram,
  pivotCount: number,
): PreparedTableau {
  const { tableau, ...decision } = step;
  const names = tableau.columns.map((column) => getColumnName(column, program));
  const columnCount = step.phase === 1 ? names.length : listNonArtificialColumns(tableau).length;
  const cells: Fraction[][] = [...tableau.rows, tableau.objectiveRow].map((row) => [
    ...row.slice(0, columnCount),
    getRightSide(row),
  ]);
  const objectiveName = program.sense === 'max' ? 'z' : '−z';
  const point = getBasicPoint(tableau);
  const value = sumProducts(program.objective.map(toFraction), point);
  return {
    ...decision,
    sentence: describeSimplexStep(step, program, names),
    columnNames: names.slice(0, columnCount),
    rowNames: [
      ...tableau.basis.map((column) => names[column]),
      step.phase === 1 ? '−r' : objectiveName,
    ],
    basis: tableau.basis,
    exactCells: cells.map((row) => row.map(formatFraction)),
    shortCells: cells.map((row) => row.map(formatShortFraction)),
    ratios: listRatios(step),
    pivotCount,
    point: point.map(toNumber),
    pointText: formatExactPoint(point),
    value: toNumber(value),
    valueText: formatShortFraction(value),
  };
}

function hasZeroBasicVariable({ tableau: { rows, basis, columns } }: SimplexStep): boolean {
  return rows.some(
    (row, index) => columns[basis[index]].kind !== 'artificial' && getRightSide(row).equals(ZERO),
  );
}

export function prepareSimplex({ data }: State<SimplexData>): PreparedSimplex {
  const { status, steps, optimum } = solveSimplex(data, { requestedColumns: data.enteringColumns });
  const lastStep = steps[steps.length - 1];
  const otherPoint = optimum && findOtherOptimum(optimum.tableau);
  const optimalStatus = otherPoint ? 'many' : 'unique';
  return {
    status: status === 'optimal' ? optimalStatus : status,
    tableaux: steps.map((step, index) => {
      const pivots = steps.slice(0, index).filter(({ leavingRow }) => leavingRow !== undefined);
      return prepareTableau(step, data, pivots.length);
    }),
    rayPoint:
      lastStep.enteringColumn === undefined
        ? null
        : getRayPoint(lastStep.tableau, lastStep.enteringColumn).map(toNumber),
    isDegenerate: optimum !== null && hasZeroBasicVariable(lastStep),
    optimum: optimum && {
      exactValue: formatFraction(optimum.value),
      prices: optimum.prices.map(formatShortFraction),
      otherPointText: otherPoint && formatExactPoint(otherPoint),
    },
  };
}
