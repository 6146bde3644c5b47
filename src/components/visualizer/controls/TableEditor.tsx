import { useState, type ReactNode } from 'react';
import { Pressable, ScrollView, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { listIndices } from '@/math/scalars';
import type { TableControl } from '@/visualizers/model/controls';

import { ActionRow } from './ActionRow';
import type { ControlContext } from './controlContext';
import { TableCellView } from './TableCellView';

interface TableEditorProps {
  table: TableControl<unknown>;
  context: ControlContext;
}

/** Outside the scrolling grid, so that a wide table keeps its row labels in view. */
function RowLabels({ rows }: Pick<TableControl<unknown>, 'rows'>): ReactNode {
  return (
    <View className="gap-1">
      {rows.map((row, rowIndex) => (
        <View key={rowIndex} className="h-11 justify-center px-1.5">
          <AppText variant="mathLabel" color={row.color ?? 'quiet'}>
            {row.label}
          </AppText>
        </View>
      ))}
    </View>
  );
}

/** Lays the table out by column, so that each column is as wide as its widest cell. */
function TableGrid({ table: { rows, columnLabels }, context }: TableEditorProps): ReactNode {
  const columnCount = Math.max(0, ...rows.map((row) => row.cells.length));
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="always"
      contentContainerClassName="grow items-end gap-1"
    >
      {listIndices(columnCount).map((columnIndex) => (
        <View key={columnIndex} className="min-w-11 grow gap-1">
          {columnLabels && (
            <AppText variant="captionMath" color="quiet" className="text-center">
              {columnLabels[columnIndex]}
            </AppText>
          )}
          {rows.map((row, rowIndex) => (
            <TableCellView key={rowIndex} cell={row.cells[columnIndex]} context={context} />
          ))}
        </View>
      ))}
      {rows.some((row) => row.remove) && (
        <View className="gap-1">
          {rows.map(({ remove }, rowIndex) => (
            <View key={rowIndex} className="h-11">
              {remove && (
                <IconButton
                  icon="remove-circle-outline"
                  color="quiet"
                  label={remove.label}
                  onPress={() => context.store.applyAction(remove.apply)}
                />
              )}
            </View>
          ))}
        </View>
      )}
    </ScrollView>
  );
}

export function TableEditor({ table, context }: TableEditorProps): ReactNode {
  const [isExpanded, setIsExpanded] = useState(table.collapsedNote === undefined);
  return (
    <View className="rounded-control bg-fill">
      <Pressable
        role="button"
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        className="min-h-12 flex-row items-center gap-2.5 px-4 py-2 active:opacity-60"
      >
        <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-2">
          <AppText variant="mathLabel">{table.label}</AppText>
          <AppText variant="caption" color="quiet">
            {table.collapsedNote}
          </AppText>
        </View>
        <Icon name={isExpanded ? 'chevron-up' : 'pencil'} color="accent" size={18} />
      </Pressable>
      {isExpanded && (
        <View className="gap-2 px-2 pb-2">
          <View className="flex-row items-end gap-1">
            {table.rows.some((row) => row.label) && <RowLabels rows={table.rows} />}
            <TableGrid table={table} context={context} />
          </View>
          {table.actions && (
            <ActionRow label={table.label} actions={table.actions} context={context} />
          )}
        </View>
      )}
    </View>
  );
}
