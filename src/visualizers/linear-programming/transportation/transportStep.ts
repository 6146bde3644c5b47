import type { BalancedProblem, Cell, Shipment } from '@/math/optimize/transport/transportProblem';

import { formatCellName, type LineLetters } from '../cost-table/costTable';
import { formatAmount } from '../formatExact';

/** Numbers beside the rows or below the columns: Vogel's penalties, or MODI's u and v. */
export interface MarginNotes {
  title: string;
  texts: string[];
  highlightedIndex?: number;
}

/** Everything that the table shows at one step, as text. */
export interface TransportStep {
  sentence: string;
  caption: string;
  shipments: (Cell & { text: string })[];
  supply: string[];
  demand: string[];
  /** Cells whose row or column has run out while the starting plan is built. */
  closedCells?: Cell[];
  rowNotes?: MarginNotes;
  columnNotes?: MarginNotes;
  reducedCosts?: (Cell & { text: string; isNegative: boolean })[];
  /** The cell that is being filled, or is about to enter. */
  focusCell?: Cell;
  loop?: Cell[];
}

export const ROUTE_LETTERS: LineLetters = { row: 'S', column: 'D' };

export function formatRoute(cell: Cell): string {
  return formatCellName(ROUTE_LETTERS, cell);
}

export function formatPlan(
  plan: Shipment[],
  { supply, demand }: Pick<BalancedProblem, 'supply' | 'demand'>,
): Pick<TransportStep, 'shipments' | 'supply' | 'demand'> {
  return {
    shipments: plan.map(({ row, column, amount }) => ({ row, column, text: formatAmount(amount) })),
    supply: supply.map(formatAmount),
    demand: demand.map(formatAmount),
  };
}
