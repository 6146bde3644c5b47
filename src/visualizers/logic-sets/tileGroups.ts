import type { ColorRole } from '../model/marks';
import type { GridCell } from '../parts/gridLayout';

interface TileGroup {
  color: ColorRole;
  cells: GridCell[];
}

/** Groups the body cells of a grid with headers. A null in `colors` gives the "fill" tone. */
export function groupCellsByColor(colors: (ColorRole | null)[][]): TileGroup[] {
  'worklet';
  const groups: Record<string, TileGroup> = {};
  for (let row = 0; row < colors.length; row += 1) {
    for (let column = 0; column < colors[row].length; column += 1) {
      const color = colors[row][column] ?? 'fill';
      if (!groups[color]) {
        groups[color] = { color, cells: [] };
      }
      groups[color].cells.push({ row: row + 1, column: column + 1 });
    }
  }
  return Object.values(groups);
}
