import type Fraction from 'fraction.js';

import { sumProducts, ZERO } from '../exactValues';

/** A free variable is its "decision" column minus its "negativePart" column. */
export interface TableauColumn {
  kind: 'decision' | 'negativePart' | 'slack' | 'artificial';
  /** The index of the variable, or of the constraint for a slack or an artificial. */
  index: number;
}

/** A maximization. Every row has one entry per column, followed by its right side. */
export interface Tableau {
  columns: TableauColumn[];
  rows: Fraction[][];
  /** The reduced costs zⱼ − cⱼ, followed by the objective's value. */
  objectiveRow: Fraction[];
  /** The basic column of each row. */
  basis: number[];
}

export function getRightSide(row: Fraction[]): Fraction {
  return row[row.length - 1];
}

export function pivotTableau(tableau: Tableau, rowIndex: number, column: number): Tableau {
  const pivot = tableau.rows[rowIndex][column];
  const pivotRow = tableau.rows[rowIndex].map((entry) => entry.div(pivot));

  function eliminateColumn(row: Fraction[]): Fraction[] {
    const factor = row[column];
    if (factor.equals(ZERO)) {
      return row;
    }
    return row.map((entry, index) =>
      pivotRow[index].equals(ZERO) ? entry : entry.sub(factor.mul(pivotRow[index])),
    );
  }

  return {
    columns: tableau.columns,
    rows: tableau.rows.map((row, index) => (index === rowIndex ? pivotRow : eliminateColumn(row))),
    objectiveRow: eliminateColumn(tableau.objectiveRow),
    basis: tableau.basis.map((basicColumn, index) => (index === rowIndex ? column : basicColumn)),
  };
}

/** Sets the objective row for maximizing `profits`, which has one entry per column. */
export function priceTableau(tableau: Omit<Tableau, 'objectiveRow'>, profits: Fraction[]): Tableau {
  const basicProfits = tableau.basis.map((column) => profits[column]);
  const objectiveRow = [...profits, ZERO].map((profit, column) => {
    const entries = tableau.rows.map((row) => row[column]);
    return sumProducts(basicProfits, entries).sub(profit);
  });
  return { ...tableau, objectiveRow };
}

/** Expands one profit per variable to one per column. */
export function listColumnProfits(columns: TableauColumn[], objective: Fraction[]): Fraction[] {
  return columns.map(({ kind, index }) => {
    if (kind === 'decision') {
      return objective[index];
    }
    return kind === 'negativePart' ? objective[index].neg() : ZERO;
  });
}

/** Adds `amount` times `column` to the right sides. */
export function shiftRightSides(tableau: Tableau, column: number, amount: Fraction): Tableau {
  function shiftRow(row: Fraction[]): Fraction[] {
    return [...row.slice(0, -1), getRightSide(row).add(amount.mul(row[column]))];
  }
  return {
    ...tableau,
    rows: tableau.rows.map(shiftRow),
    objectiveRow: shiftRow(tableau.objectiveRow),
  };
}

/** Returns the program's own variables at the tableau's basic solution. */
export function getBasicPoint({ columns, rows, basis }: Tableau): Fraction[] {
  const point = columns.filter(({ kind }) => kind === 'decision').map(() => ZERO);
  basis.forEach((column, rowIndex) => {
    const { kind, index } = columns[column];
    if (kind === 'decision') {
      point[index] = getRightSide(rows[rowIndex]);
    } else if (kind === 'negativePart') {
      point[index] = getRightSide(rows[rowIndex]).neg();
    }
  });
  return point;
}

export function listNonArtificialColumns({ columns }: Tableau): number[] {
  return columns.flatMap(({ kind }, column) => (kind === 'artificial' ? [] : [column]));
}
