import type Fraction from 'fraction.js';

import { toNumber } from '../../bigQuotient';
import { toFraction } from '../../exactFraction';
import { removeItemAt } from '../../removeItemAt';
import { listMinima, sumProducts, ZERO } from '../exactValues';
import { getSenseSign, type LinearProgram } from '../linearProgram';
import { solveSimplex, type SimplexSolution } from './solveSimplex';
import { listExactLimits } from './standardForm';
import {
  getRightSide,
  listNonArtificialColumns,
  pivotTableau,
  shiftRightSides,
  type Tableau,
} from './tableau';

/** The optimum is intercept + slope · limit from `start` to `end`. A null end is infinite. */
export interface ValuePiece {
  start: Fraction | null;
  end: Fraction | null;
  slope: Fraction;
  intercept: Fraction;
}

/** An optimal tableau at one value of the limit. */
interface Anchor {
  tableau: Tableau;
  limit: Fraction;
  /** The column of B⁻¹ that belongs to the limit. */
  unitColumn: number;
  senseSign: number;
}

/** Finds the first row that becomes infeasible as `sign` times `unitColumn` is added. */
function findBlockingRow(
  { rows, basis, columns }: Tableau,
  unitColumn: number,
  sign: number,
): { rowIndex: number; distance: Fraction } | undefined {
  const candidates = rows.flatMap((row, rowIndex) => {
    const rate = row[unitColumn].mul(sign);
    // The artificial of a redundant row may not rise above 0 either.
    const isArtificial = columns[basis[rowIndex]].kind === 'artificial';
    const isBlocking = isArtificial ? !rate.equals(ZERO) : rate.lt(ZERO);
    return isBlocking ? [{ rowIndex, distance: getRightSide(row).div(rate.abs()) }] : [];
  });
  // Bland's rule for ties, which prevents cycling.
  return listMinima(candidates, ({ distance }) => distance).sort(
    (first, second) => basis[first.rowIndex] - basis[second.rowIndex],
  )[0];
}

/** Makes a dual simplex pivot. Returns null if no column can keep `rowIndex` feasible. */
function pivotOutRow(tableau: Tableau, rowIndex: number): Tableau | null {
  const row = tableau.rows[rowIndex];
  const candidates = listNonArtificialColumns(tableau).filter((column) => row[column].lt(ZERO));
  const columns = listMinima(candidates, (column) =>
    tableau.objectiveRow[column].div(row[column].abs()),
  );
  return columns.length > 0 ? pivotTableau(tableau, rowIndex, columns[0]) : null;
}

/** Lists one piece per basis met while the limit moves in `direction`. Some may have no length. */
function traceDirection(anchor: Anchor, direction: 1 | -1): ValuePiece[] {
  const { unitColumn, senseSign } = anchor;
  const rowSign = anchor.limit.lt(ZERO) ? -1 : 1;
  const pieces: ValuePiece[] = [];
  let tableau: Tableau | null = anchor.tableau;
  let { limit } = anchor;
  while (tableau) {
    const slope = tableau.objectiveRow[unitColumn].mul(senseSign * rowSign);
    const intercept = getRightSide(tableau.objectiveRow).mul(senseSign).sub(slope.mul(limit));
    const blocking = findBlockingRow(tableau, unitColumn, direction * rowSign);
    const nextLimit = blocking ? limit.add(blocking.distance.mul(direction)) : null;
    const [start, end] = direction > 0 ? [limit, nextLimit] : [nextLimit, limit];
    pieces.push({ start, end, slope, intercept });
    if (!blocking || !nextLimit) {
      break;
    }
    const shifted = shiftRightSides(tableau, unitColumn, nextLimit.sub(limit).mul(rowSign));
    tableau = pivotOutRow(shifted, blocking.rowIndex);
    limit = nextLimit;
  }
  return pieces;
}

function mergePieces(pieces: ValuePiece[]): ValuePiece[] {
  const merged: ValuePiece[] = [];
  for (const piece of pieces.filter(({ start, end }) => !start || !end || start.lt(end))) {
    const previous = merged[merged.length - 1];
    if (previous?.slope.equals(piece.slope)) {
      previous.end = piece.end;
    } else {
      merged.push({ ...piece });
    }
  }
  // Where only one limit is feasible, the function is a single point.
  return merged.length > 0 ? merged : pieces.slice(0, 1);
}

/** Solves `program` at a feasible value of one limit. Returns null if there is no such value. */
function solveAtFeasibleLimit(
  program: LinearProgram,
  constraintIndex: number,
): { solution: SimplexSolution; limit: Fraction } | null {
  const constraint = program.constraints[constraintIndex];
  const { optimum } = solveSimplex({
    ...program,
    objective: program.objective.map(() => 0),
    constraints: removeItemAt(program.constraints, constraintIndex),
  });
  if (!optimum) {
    return null;
  }
  const limit = sumProducts(constraint.coefficients.map(toFraction), optimum.point);
  const constraints = [...program.constraints];
  const exactLimits = listExactLimits(program);
  constraints[constraintIndex] = { ...constraint, limit: toNumber(limit) };
  exactLimits[constraintIndex] = limit;
  return { solution: solveSimplex({ ...program, constraints }, { exactLimits }), limit };
}

/**
 * Lists, from left to right, the linear pieces of the optimum as a function of one limit.
 * The list is empty if no value of that limit gives an optimum.
 */
export function traceValueFunction(program: LinearProgram, constraintIndex: number): ValuePiece[] {
  const result = solveAtFeasibleLimit(program, constraintIndex);
  if (!result?.solution.optimum) {
    return [];
  }
  const anchor: Anchor = {
    tableau: result.solution.optimum.tableau,
    limit: result.limit,
    unitColumn: result.solution.steps[0].tableau.basis[constraintIndex],
    senseSign: getSenseSign(program.sense),
  };
  return mergePieces([...traceDirection(anchor, -1).reverse(), ...traceDirection(anchor, 1)]);
}
