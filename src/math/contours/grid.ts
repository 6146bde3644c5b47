import { createZeros } from '../filledArrays';

interface GridBounds {
  xMin: number;
  xMax: number;
  yMin: number;
  yMax: number;
}

/** Evenly spaced nodes. `xs` and `ys` hold one entry per node, row by row from (xMin, yMin). */
export interface Grid extends GridBounds {
  columnCount: number;
  rowCount: number;
  xs: number[];
  ys: number[];
}

/** `columnCount` and `rowCount` count nodes, and must be at least 2. */
export function createGrid(bounds: GridBounds, columnCount: number, rowCount: number): Grid {
  'worklet';
  const { xMin, xMax, yMin, yMax } = bounds;
  const xStep = (xMax - xMin) / (columnCount - 1);
  const yStep = (yMax - yMin) / (rowCount - 1);
  const xs = createZeros(columnCount * rowCount);
  const ys = xs.concat();
  for (let row = 0; row < rowCount; row += 1) {
    const y = yMin + row * yStep;
    const rowStart = row * columnCount;
    for (let column = 0; column < columnCount; column += 1) {
      xs[rowStart + column] = xMin + column * xStep;
      ys[rowStart + column] = y;
    }
  }
  return { xMin, xMax, yMin, yMax, columnCount, rowCount, xs, ys };
}
