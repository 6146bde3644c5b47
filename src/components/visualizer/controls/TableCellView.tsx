import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { formatEditable } from '@/math/exactFraction';
import { formatCompact } from '@/math/formatNumber';
import type { TableCell } from '@/visualizers/model/controls';
import { getAtPath } from '@/visualizers/model/state';

import type { ControlContext } from './controlContext';

const MAX_EXACT_LENGTH = 8;
const CELL_CLASSES = 'h-11 items-center justify-center rounded-xl px-1.5';

function formatCellValue(value: number): string {
  const exactText = formatEditable(value);
  return exactText.length <= MAX_EXACT_LENGTH ? exactText : `${formatCompact(value, 4)}…`;
}

export function TableCellView({
  cell,
  context,
}: {
  cell?: TableCell<unknown>;
  context: ControlContext;
}): ReactNode {
  if (cell?.kind === 'number') {
    const text = formatCellValue(getAtPath(context.state, cell.path) as number);
    const isEdited = context.editedLabel === cell.label;
    return (
      <Pressable
        ref={isEdited ? context.revealView : undefined}
        role="button"
        aria-label={`Edit ${cell.label}: ${text}`}
        onPress={() => context.startEditing(cell.label)}
        className={`${CELL_CLASSES} active:opacity-60 ${isEdited ? 'bg-accentFill' : 'bg-page'}`}
      >
        <AppText variant="mathLabel" color={isEdited ? 'onAccent' : 'ink'}>
          {text}
        </AppText>
      </Pressable>
    );
  }
  if (cell?.kind === 'button') {
    return (
      <Pressable
        role="button"
        aria-label={`${cell.label}: ${cell.text}`}
        onPress={() => context.store.applyAction(cell.apply)}
        className={`${CELL_CLASSES} border border-outline active:opacity-60`}
      >
        <AppText variant="mathLabel" color="accent">
          {cell.text}
        </AppText>
      </Pressable>
    );
  }
  return (
    <View className={CELL_CLASSES}>
      <AppText variant="mathLabel" color="quiet">
        {cell?.text}
      </AppText>
    </View>
  );
}
