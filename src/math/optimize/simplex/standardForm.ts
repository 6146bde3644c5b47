import type Fraction from 'fraction.js';

import { toFraction } from '../../exactFraction';
import { ONE, ZERO } from '../exactValues';
import type { Constraint, LinearProgram, Relation } from '../linearProgram';
import type { Tableau, TableauColumn } from './tableau';

const REVERSED_RELATIONS: Record<Relation, Relation> = { '<=': '>=', '>=': '<=', '=': '=' };

function makeLimitNonNegative(constraint: Constraint): Constraint {
  if (constraint.limit >= 0) {
    return constraint;
  }
  return {
    coefficients: constraint.coefficients.map((coefficient) => -coefficient),
    relation: REVERSED_RELATIONS[constraint.relation],
    limit: -constraint.limit,
  };
}

function listColumns({ objective, constraints, free }: LinearProgram): TableauColumn[] {
  const columns: TableauColumn[] = [];
  objective.forEach((_, index) => {
    columns.push({ kind: 'decision', index });
    if (free?.[index]) {
      columns.push({ kind: 'negativePart', index });
    }
  });
  constraints.forEach(({ relation }, index) => {
    if (relation !== '=') {
      columns.push({ kind: 'slack', index });
    }
  });
  constraints.forEach(({ relation }, index) => {
    if (relation !== '<=') {
      columns.push({ kind: 'artificial', index });
    }
  });
  return columns;
}

function getEntry(constraint: Constraint, rowIndex: number, column: TableauColumn): Fraction {
  if (column.kind === 'decision') {
    return toFraction(constraint.coefficients[column.index]);
  }
  if (column.kind === 'negativePart') {
    return toFraction(constraint.coefficients[column.index]).neg();
  }
  if (column.index !== rowIndex) {
    return ZERO;
  }
  const isSurplus = column.kind === 'slack' && constraint.relation === '>=';
  return isSurplus ? ONE.neg() : ONE;
}

export function listExactLimits({ constraints }: LinearProgram): Fraction[] {
  return constraints.map(({ limit }) => toFraction(limit));
}

/** Writes `program` as equations whose basis is the identity. Artificial columns come last. */
export function createStandardForm(
  program: LinearProgram,
  exactLimits: Fraction[],
): Omit<Tableau, 'objectiveRow'> {
  const constraints = program.constraints.map(makeLimitNonNegative);
  const columns = listColumns({ ...program, constraints });
  const rows = constraints.map((constraint, rowIndex) => [
    ...columns.map((column) => getEntry(constraint, rowIndex, column)),
    exactLimits[rowIndex].abs(),
  ]);
  const basis = constraints.map(({ relation }, rowIndex) => {
    const basicKind = relation === '<=' ? 'slack' : 'artificial';
    return columns.findIndex(({ kind, index }) => kind === basicKind && index === rowIndex);
  });
  return { columns, rows, basis };
}
