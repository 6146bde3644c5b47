import type Fraction from 'fraction.js';

import { toFraction } from '../../exactFraction';
import { listIndices } from '../../scalars';
import { ONE, ZERO } from '../exactValues';
import { getSenseSign, type LinearProgram } from '../linearProgram';
import { runPhase, type TableauStep } from './runPhase';
import { createStandardForm, listExactLimits } from './standardForm';
import {
  getBasicPoint,
  getRightSide,
  listColumnProfits,
  listNonArtificialColumns,
  pivotTableau,
  priceTableau,
  type Tableau,
} from './tableau';

export interface SimplexStep extends TableauStep {
  phase: 1 | 2;
}

interface SimplexOptimum {
  tableau: Tableau;
  point: Fraction[];
  value: Fraction;
  /** An optimal dual solution: the change in `value` per unit of each constraint's limit. */
  prices: Fraction[];
}

export interface SimplexSolution {
  status: 'optimal' | 'unbounded' | 'infeasible';
  steps: SimplexStep[];
  optimum: SimplexOptimum | null;
}

interface SimplexOptions {
  /** By step index, a column to enter instead of the standard rule's. */
  requestedColumns?: (number | null)[];
  /** The constraints' limits, where a double cannot hold them exactly. */
  exactLimits?: Fraction[];
}

/** Pivots out the artificials that are basic at 0. One in a redundant row stays, and is inert. */
function removeArtificials(feasibleTableau: Tableau): TableauStep[] {
  const steps: TableauStep[] = [];
  const realColumns = listNonArtificialColumns(feasibleTableau);
  let tableau = feasibleTableau;
  feasibleTableau.basis.forEach((basicColumn, leavingRow) => {
    const row = tableau.rows[leavingRow];
    const enteringColumn = realColumns.find((column) => !row[column].equals(ZERO));
    if (!realColumns.includes(basicColumn) && enteringColumn !== undefined) {
      steps.push({ kind: 'removeArtificial', tableau, enteringColumn, leavingRow });
      tableau = pivotTableau(tableau, leavingRow, enteringColumn);
    }
  });
  return [...steps, { kind: 'feasible', tableau }];
}

/** The last step is "feasible" or "infeasible". */
function runPhaseOne(initialTableau: Tableau, requestedColumns: (number | null)[]): TableauStep[] {
  const allColumns = listIndices(initialTableau.columns.length);
  const steps = runPhase(initialTableau, allColumns, requestedColumns);
  const { tableau } = steps[steps.length - 1];
  const pivots = steps.slice(0, -1);
  return getRightSide(tableau.objectiveRow).equals(ZERO)
    ? [...pivots, ...removeArtificials(tableau)]
    : [...pivots, { kind: 'infeasible', tableau }];
}

function readOptimum(
  program: LinearProgram,
  tableau: Tableau,
  initialBasis: number[],
): SimplexOptimum {
  const senseSign = getSenseSign(program.sense);
  const prices = program.constraints.map(({ limit }, index) => {
    // The standard form negates a row whose limit is negative.
    const rowSign = limit < 0 ? -1 : 1;
    return tableau.objectiveRow[initialBasis[index]].mul(senseSign * rowSign);
  });
  const value = getRightSide(tableau.objectiveRow).mul(senseSign);
  return { tableau, point: getBasicPoint(tableau), value, prices };
}

/** Runs the two-phase simplex method in exact fractions. */
export function solveSimplex(
  program: LinearProgram,
  { requestedColumns = [], exactLimits = listExactLimits(program) }: SimplexOptions = {},
): SimplexSolution {
  const form = createStandardForm(program, exactLimits);
  const gains = program.objective.map((cost) => toFraction(cost).mul(getSenseSign(program.sense)));
  const profits = listColumnProfits(form.columns, gains);
  const steps: SimplexStep[] = [];

  function appendSteps(phase: 1 | 2, phaseSteps: TableauStep[]): TableauStep {
    steps.push(...phaseSteps.map((step) => ({ ...step, phase })));
    return steps[steps.length - 1];
  }

  if (form.columns.some(({ kind }) => kind === 'artificial')) {
    const penalties = form.columns.map(({ kind }) => (kind === 'artificial' ? ONE.neg() : ZERO));
    const { tableau } = appendSteps(1, [{ kind: 'start', tableau: priceTableau(form, penalties) }]);
    const { kind } = appendSteps(1, runPhaseOne(tableau, requestedColumns.slice(steps.length)));
    if (kind === 'infeasible') {
      return { status: 'infeasible', steps, optimum: null };
    }
  } else {
    appendSteps(2, [{ kind: 'start', tableau: priceTableau(form, profits) }]);
  }

  const feasibleTableau = priceTableau(steps[steps.length - 1].tableau, profits);
  const realColumns = listNonArtificialColumns(feasibleTableau);
  const phaseTwoSteps = runPhase(
    feasibleTableau,
    realColumns,
    requestedColumns.slice(steps.length),
  );
  const { kind, tableau } = appendSteps(2, phaseTwoSteps);
  return kind === 'unbounded'
    ? { status: 'unbounded', steps, optimum: null }
    : { status: 'optimal', steps, optimum: readOptimum(program, tableau, form.basis) };
}
