import { listIndices } from '@/math/scalars';

import type { TableCell, TableControl } from '../model/controls';
import type { State } from '../model/state';
import { formatNames } from './formatElements';

interface ElementTableOptions<Data> {
  label: string;
  names: string[];
  selectedIndices: number[];
  select: (name: string) => State<Data>;
}

/** The buttons that fit across a 320 px screen. */
const COLUMN_COUNTS = { shortNames: 5, longNames: 3 };
const MAX_SHORT_NAME_LENGTH = 4;

/** Builds a thumb-sized button for each element, as a large set leaves little room on the canvas. */
export function buildElementTable<Data>({
  label,
  names,
  selectedIndices,
  select,
}: ElementTableOptions<Data>): TableControl<Data> {
  const hasShortNames = names.every((name) => name.length <= MAX_SHORT_NAME_LENGTH);
  const columnCount = hasShortNames ? COLUMN_COUNTS.shortNames : COLUMN_COUNTS.longNames;
  const cells = names.map((name, index): TableCell<Data> => ({
    kind: 'button',
    label: `Element ${index + 1} of ${names.length}`,
    text: name,
    apply: () => select(name),
  }));
  return {
    kind: 'table',
    label,
    collapsedNote: formatNames(names, selectedIndices),
    rows: listIndices(Math.ceil(cells.length / columnCount)).map((row) => ({
      cells: cells.slice(row * columnCount, (row + 1) * columnCount),
    })),
  };
}
