import { ZERO } from '@/math/optimize/exactValues';
import type { LinearProgram } from '@/math/optimize/linearProgram';
import type { SimplexStep } from '@/math/optimize/simplex/solveSimplex';
import { getBasicPoint, getRightSide } from '@/math/optimize/simplex/tableau';

import { formatExactPoint, formatShortFraction } from '../formatExact';

function describeStart({ sense, constraints, free }: LinearProgram, phase: number): string {
  const sentences = [
    phase === 1
      ? 'Some rows have no slack to start from, so each gets an artificial a. Phase I drives their sum r to 0 by maximizing −r.'
      : 'A slack s turns each constraint into an equation. The slacks are basic, so the walk starts at the origin.',
  ];
  if (phase === 2 && sense === 'min') {
    sentences.push('To minimize z, maximize −z.');
  }
  if (constraints.some(({ limit }) => limit < 0)) {
    sentences.push('A row with a negative limit is negated first.');
  }
  if (free?.includes(true)) {
    sentences.push('A free variable is written as x⁺ − x⁻.');
  }
  return sentences.join(' ');
}

function describePivot(step: SimplexStep, columnNames: string[]): string {
  const { tableau, enteringColumn = 0, leavingRow = 0 } = step;
  const entering = columnNames[enteringColumn];
  const leaving = columnNames[tableau.basis[leavingRow]];
  const reducedCost = formatShortFraction(tableau.objectiveRow[enteringColumn]);
  const row = tableau.rows[leavingRow];
  const ratio = getRightSide(row).div(row[enteringColumn]);
  const sentences = [
    step.isOverridden
      ? `You chose ${entering} to enter: any negative reduced cost will do.`
      : `${entering} enters: its reduced cost, ${reducedCost}, is the most negative.`,
    step.hasRatioTie
      ? `Rows tie for the least ratio, ${formatShortFraction(ratio)}. ${leaving} leaves by the lexicographic rule, which prevents cycling.`
      : `${leaving} leaves: it has the least ratio, ${formatShortFraction(ratio)}, so it reaches 0 first.`,
  ];
  if (ratio.equals(ZERO)) {
    sentences.push('This pivot is degenerate: the point stays put.');
  }
  return sentences.join(' ');
}

/** Says what the method does on seeing the step's tableau, and why. */
export function describeSimplexStep(
  step: SimplexStep,
  program: LinearProgram,
  columnNames: string[],
): string {
  const { tableau, enteringColumn = 0, leavingRow = 0 } = step;
  const point = formatExactPoint(getBasicPoint(tableau));
  switch (step.kind) {
    case 'start':
      return describeStart(program, step.phase);
    case 'pivot':
      return describePivot(step, columnNames);
    case 'removeArtificial':
      return `${columnNames[tableau.basis[leavingRow]]} is 0 but still basic. ${columnNames[enteringColumn]} takes its row, so that it cannot grow again in phase II.`;
    case 'feasible':
      return `r is 0, so ${point} is feasible. Phase II drops the artificial columns and maximizes ${program.sense === 'max' ? 'z' : '−z'} from here.`;
    case 'infeasible':
      return `No reduced cost is negative, yet the artificials still add up to ${formatShortFraction(getRightSide(tableau.objectiveRow).neg())}. No point meets every constraint.`;
    case 'unbounded':
      return `${columnNames[enteringColumn]} improves z, and its column has no positive entry. No row ever stops it, so z is unbounded.`;
    case 'optimal':
      return `No reduced cost is negative, so no move improves z: ${point} is optimal.`;
  }
}
