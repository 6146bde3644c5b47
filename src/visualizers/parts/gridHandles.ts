import type { Handle } from '../model/marks';
import { getCellFrame, type Grid, type GridCell } from './gridLayout';

/** Creates a tap target that covers a cell. `label` is what a screen reader speaks. */
export function createCellHandle(grid: Grid, cell: GridCell, label: string): Handle {
  'worklet';
  const { left, top, width, height } = getCellFrame(grid, cell);
  return {
    id: `cell-${cell.row}-${cell.column}`,
    label,
    x: left + width / 2,
    y: top + height / 2,
    isTapOnly: true,
    hitRadius: Math.hypot(width, height) / 2,
  };
}

/** Returns the cell of a handle from `createCellHandle`, or null for any other `handleId`. */
export function parseCellHandleId(handleId: string | null): GridCell | null {
  'worklet';
  const parts = (handleId ?? '').split('-');
  return parts[0] === 'cell' ? { row: Number(parts[1]), column: Number(parts[2]) } : null;
}
