import type Fraction from 'fraction.js';

import { toNumber } from '@/math/bigQuotient';
import { toFraction } from '@/math/exactFraction';
import type { LinearProgram } from '@/math/optimize/linearProgram';
import {
  createDual,
  toLinearProgram,
  type VariableSign,
} from '@/math/optimize/simplex/dualProgram';
import { solveSimplex, type SimplexSolution } from '@/math/optimize/simplex/solveSimplex';
import { traceValueFunction, type ValuePiece } from '@/math/optimize/simplex/valueFunction';

import type { State } from '../../model/state';
import type { Problem } from '../../model/visualizer';
import { formatExactPoint, formatShortFraction } from '../formatExact';
import { abridgeProgram, writeProgram, type WrittenProgram } from './writeProgram';

/** A ValuePiece in plain numbers. */
export interface CurvePiece {
  start: number | null;
  end: number | null;
  slope: number;
  intercept: number;
  slopeText: string;
  /** True if the present limit lies on this piece, ends included. */
  isCurrent: boolean;
}

interface SolvedProgram extends WrittenProgram {
  status: SimplexSolution['status'];
  value: number | null;
  pointText: string | null;
}

export interface ProgramPair {
  primal: WrittenProgram;
  dual: WrittenProgram;
}

export interface PreparedDuality {
  primal: SolvedProgram;
  dual: SolvedProgram;
  /** For a canvas too narrow for the programs in full. */
  abridged: ProgramPair;
  /** The constraint whose limit the curve varies. */
  constraintIndex: number;
  pieces: CurvePiece[];
  price: { value: number; rangeText: string } | null;
}

export type DualityProblem = Problem<LinearProgram, PreparedDuality>;

function containsLimit({ start, end }: ValuePiece, limit: Fraction): boolean {
  return !start?.gt(limit) && !end?.lt(limit);
}

/** Describes the limits for which `price` stays optimal. */
function describeRange(pieces: ValuePiece[], limit: Fraction, price: Fraction): string {
  const { start, end } = pieces.find(
    (piece) => containsLimit(piece, limit) && piece.slope.equals(price),
  ) ?? { start: limit, end: limit };
  if (!start) {
    return end ? `≤ ${formatShortFraction(end)}` : 'any';
  }
  if (!end) {
    return `≥ ${formatShortFraction(start)}`;
  }
  return start.equals(end)
    ? `${formatShortFraction(start)} only`
    : `${formatShortFraction(start)} to ${formatShortFraction(end)}`;
}

function summarizeProgram(
  program: LinearProgram & { signs: VariableSign[] },
  letter: string,
  { status, optimum }: SimplexSolution,
  point: Fraction[] | undefined,
): SolvedProgram {
  return {
    ...writeProgram(program, letter, point),
    status,
    value: optimum && toNumber(optimum.value),
    pointText: point ? formatExactPoint(point) : null,
  };
}

export function prepareDuality({ data, values }: State<LinearProgram>): PreparedDuality {
  const constraintIndex = Math.min(values.constraint, data.constraints.length) - 1;
  const limit = toFraction(data.constraints[constraintIndex].limit);
  const signs = data.objective.map((_, index) => (data.free?.[index] ? 'free' : 'nonNegative'));
  const dual = createDual(data);
  const solution = solveSimplex(data);
  const { point, prices } = solution.optimum ?? {};
  const pieces = traceValueFunction(data, constraintIndex);
  const price = prices?.[constraintIndex];
  const solvedPrimal = summarizeProgram({ ...data, signs }, 'x', solution, point);
  const solvedDual = summarizeProgram(dual, 'y', solveSimplex(toLinearProgram(dual)), prices);
  return {
    primal: solvedPrimal,
    dual: solvedDual,
    abridged: { primal: abridgeProgram(solvedPrimal), dual: abridgeProgram(solvedDual) },
    constraintIndex,
    pieces: pieces.map((piece) => ({
      start: piece.start && toNumber(piece.start),
      end: piece.end && toNumber(piece.end),
      slope: toNumber(piece.slope),
      intercept: toNumber(piece.intercept),
      slopeText: formatShortFraction(piece.slope),
      isCurrent: containsLimit(piece, limit),
    })),
    price: price
      ? { value: toNumber(price), rangeText: describeRange(pieces, limit, price) }
      : null,
  };
}
