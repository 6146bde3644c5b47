import type Fraction from 'fraction.js';

import { ONE, ZERO } from '../exactValues';
import { runPhase } from './runPhase';
import {
  getBasicPoint,
  listColumnProfits,
  listNonArtificialColumns,
  priceTableau,
  shiftRightSides,
  type Tableau,
} from './tableau';

/** Returns the point reached by raising the non-basic `column` from 0 to 1. */
export function getRayPoint(tableau: Tableau, column: number): Fraction[] {
  const point = getBasicPoint(shiftRightSides(tableau, column, ONE.neg()));
  const { kind, index } = tableau.columns[column];
  if (kind === 'decision' || kind === 'negativePart') {
    point[index] = point[index].add(kind === 'decision' ? 1 : -1);
  }
  return point;
}

/**
 * Returns a second optimal point, or null. A zero reduced cost alone does not prove that there is
 * one (the pivot may be degenerate), so each variable is pushed both ways over the optimal face.
 */
export function findOtherOptimum(optimal: Tableau): Fraction[] | null {
  const faceColumns = listNonArtificialColumns(optimal).filter((column) =>
    optimal.objectiveRow[column].equals(ZERO),
  );
  if (faceColumns.every((column) => optimal.basis.includes(column))) {
    return null;
  }
  const optimum = getBasicPoint(optimal);
  const objectives = optimum.flatMap((_, variable) =>
    [ONE, ONE.neg()].map((sign) => optimum.map((__, index) => (index === variable ? sign : ZERO))),
  );
  for (const objective of objectives) {
    const profits = listColumnProfits(optimal.columns, objective);
    const steps = runPhase(priceTableau(optimal, profits), faceColumns);
    const { tableau, enteringColumn } = steps[steps.length - 1];
    const point =
      enteringColumn === undefined ? getBasicPoint(tableau) : getRayPoint(tableau, enteringColumn);
    if (point.some((value, index) => !value.equals(optimum[index]))) {
      return point;
    }
  }
  return null;
}
