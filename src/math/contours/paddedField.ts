import type { Grid } from './grid';

/** A grid's values inside a border of Infinity, which makes every contour a closed loop. */
export interface PaddedField {
  values: Float64Array;
  stride: number;
  xOrigin: number;
  yOrigin: number;
  xStep: number;
  yStep: number;
}

export function padField(grid: Grid, gridValues: number[]): PaddedField {
  'worklet';
  const { columnCount, rowCount } = grid;
  const stride = columnCount + 2;
  const values = new Float64Array(stride * (rowCount + 2)).fill(Infinity);
  const lowerBound = -Infinity;
  for (let row = 0; row < rowCount; row += 1) {
    const sourceStart = row * columnCount;
    const targetStart = (row + 1) * stride + 1;
    for (let column = 0; column < columnCount; column += 1) {
      const value = gridValues[sourceStart + column];
      // NaN fails this comparison, so an undefined node stays at Infinity.
      if (value > lowerBound) {
        values[targetStart + column] = value;
      }
    }
  }
  const xStep = (grid.xMax - grid.xMin) / (columnCount - 1);
  const yStep = (grid.yMax - grid.yMin) / (rowCount - 1);
  return { values, stride, xOrigin: grid.xMin - xStep, yOrigin: grid.yMin - yStep, xStep, yStep };
}

/** Lists, per level, each node that is below the level while its right neighbour is not. */
export function listStartNodes({ values }: PaddedField, levels: number[]): number[][] {
  'worklet';
  const startNodes = levels.map((): number[] => []);
  const levelCount = levels.length;
  const nodeCount = values.length;
  let band = levelCount;
  for (let node = 1; node < nodeCount; node += 1) {
    const value = values[node];
    while (band > 0 && value < levels[band - 1]) {
      band -= 1;
    }
    while (band < levelCount && value >= levels[band]) {
      startNodes[band].push(node - 1);
      band += 1;
    }
  }
  return startNodes;
}
