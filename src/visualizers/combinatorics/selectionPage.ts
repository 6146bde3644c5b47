import {
  countSelections,
  getSelectionAtRank,
  isValidSelection,
  type SelectionRule,
} from '@/math/combinatorics/selectionCounts';
import { clampValue, listIndices } from '@/math/scalars';

import type { State } from '../model/state';
import type { Problem } from '../model/visualizer';

export interface SelectionData extends SelectionRule {
  /** The index of the highlighted selection in the full list. */
  rank: number;
}

export interface SelectionCell {
  items: number[];
  /** Null for a sequence that the current rule does not count. */
  rank: number | null;
}

/** The page of the list that holds the highlighted selection. */
export interface SelectionPage {
  /** One count per entry of SELECTION_RULES. A large one is rounded. */
  countsByRule: number[];
  count: number;
  cells: SelectionCell[];
  columnCount: number;
  rowCount: number;
  firstRank: number;
  selectedRank: number;
  /** The indices of the cells that hold the highlighted items, in any order. */
  reorderingIndices: number[];
}

export type SelectionProblem = Problem<SelectionData, SelectionPage>;

export const SELECTION_RULES: SelectionRule[] = [
  { isOrdered: true, allowsRepeats: true },
  { isOrdered: true, allowsRepeats: false },
  { isOrdered: false, allowsRepeats: false },
  { isOrdered: false, allowsRepeats: true },
];

export const ITEM_NAMES = 'ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz';
/** The gap between two selections, in item widths. */
export const CELL_GAP = 0.7;

const MAX_ROWS = 5;
const ITEMS_PER_ROW = 15;

export function formatSelection(items: number[]): string {
  'worklet';
  return items.map((item) => ITEM_NAMES[item]).join('');
}

/** Lists all n² pairs, so that each rule shows as a part of one square. */
function listPairCells(n: number, rule: SelectionRule): SelectionCell[] {
  const pairs = listIndices(n).flatMap((first) => listIndices(n).map((second) => [first, second]));
  const validPairs = pairs.filter((pair) => isValidSelection(pair, rule));
  return pairs.map((items) => ({
    items,
    rank: validPairs.includes(items) ? validPairs.indexOf(items) : null,
  }));
}

function listPage({
  values: { n, k },
  data,
}: State<SelectionData>): Omit<SelectionPage, 'reorderingIndices'> {
  const countsByRule = SELECTION_RULES.map((rule) => Number(countSelections(n, k, rule)));
  const count = Number(countSelections(n, k, data));
  const selectedRank = data.rank < count ? data.rank : 0;
  const summary = { countsByRule, count, selectedRank };
  if (k === 2 && n <= MAX_ROWS) {
    return { ...summary, cells: listPairCells(n, data), columnCount: n, rowCount: n, firstRank: 0 };
  }
  const fittingColumnCount = Math.floor(ITEMS_PER_ROW / (k + CELL_GAP));
  const columnCount = Math.max(1, Math.min(fittingColumnCount, Math.ceil(count / MAX_ROWS)));
  const rowCount = clampValue(Math.ceil(count / columnCount), 1, MAX_ROWS);
  const pageSize = columnCount * rowCount;
  const firstRank = selectedRank - (selectedRank % pageSize);
  const cells = listIndices(Math.min(pageSize, count - firstRank)).map((index) => ({
    items: getSelectionAtRank(n, k, data, firstRank + index),
    rank: firstRank + index,
  }));
  return { ...summary, cells, columnCount, rowCount, firstRank };
}

export function prepareSelectionPage(state: State<SelectionData>): SelectionPage {
  const page = listPage(state);
  const keys = page.cells.map(({ items }) => [...formatSelection(items)].sort().join(''));
  const selectedKey = keys[page.cells.findIndex(({ rank }) => rank === page.selectedRank)];
  return {
    ...page,
    reorderingIndices: listIndices(keys.length).filter((index) => keys[index] === selectedKey),
  };
}
