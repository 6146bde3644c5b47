import { memo, useDeferredValue, type ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { useSettings } from '@/hooks/useSettings';
import type { ColorToken } from '@/theme/tokens';
import { formatReadoutValue } from '@/visualizers/model/formatReadout';
import type { ReadoutTable } from '@/visualizers/model/readout';

const CHARACTER_WIDTH_PX = 7.8;
const CELL_PADDING_PX = 14;
/** Longer cells wrap. */
const MAX_COLUMN_LENGTH = 22;

function getAlignmentClass(table: ReadoutTable, columnIndex: number): string {
  if (table.isMatrix) {
    return 'text-center';
  }
  return columnIndex > 0 ? 'text-right' : '';
}

const TableCard = memo(function TableCard({ table }: { table: ReadoutTable }): ReactNode {
  const { decimals } = useSettings();
  const { fontScale } = useWindowDimensions();
  if (table.rows.length === 0) {
    return null;
  }
  const rows = table.rows.map((row) => row.map((cell) => formatReadoutValue(cell, decimals)));
  const allRows = table.columnLabels ? [table.columnLabels, ...rows] : rows;
  const columnWidths = allRows[0].map((_, columnIndex) => {
    const length = Math.max(...allRows.map((row) => row[columnIndex].length));
    return Math.min(length, MAX_COLUMN_LENGTH) * CHARACTER_WIDTH_PX * fontScale + CELL_PADDING_PX;
  });

  function renderCells(cells: string[], color: ColorToken): ReactNode {
    return cells.map((text, columnIndex) => (
      <AppText
        key={columnIndex}
        role="cell"
        variant="captionMath"
        color={columnIndex === table.highlightedColumn ? 'yellow' : color}
        className={`grow px-1 py-1.5 ${getAlignmentClass(table, columnIndex)}`}
        style={{ width: columnWidths[columnIndex] }}
      >
        {text}
      </AppText>
    ));
  }

  return (
    <View className="rounded-tile border border-outline p-2">
      <AppText role="heading" variant="captionStrong" className="px-2.5 py-1">
        {table.title}
      </AppText>
      <ScrollView horizontal tabIndex={0} contentContainerClassName="grow">
        <View role="table" aria-label={table.title} className="grow">
          {table.columnLabels && (
            <View role="row" className="flex-row px-1.5">
              {renderCells(table.columnLabels, 'quiet')}
            </View>
          )}
          {rows.map((cells, rowIndex) => (
            <View
              key={rowIndex}
              role="row"
              className={`flex-row rounded-xl px-1.5 ${table.highlightedRows?.includes(rowIndex) ? 'bg-fill' : ''}`}
            >
              {renderCells(cells, 'ink')}
            </View>
          ))}
        </View>
      </ScrollView>
    </View>
  );
});

/** A long table renders at low priority, so that it does not hold up the figures during a drag. */
export function ReadoutTableView({ table }: { table: ReadoutTable }): ReactNode {
  return <TableCard table={useDeferredValue(table)} />;
}
