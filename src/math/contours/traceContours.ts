import type { Grid } from './grid';

/** Polylines and polygons hold interleaved coordinates, and have the lower values on their left. */
export interface Contour {
  level: number;
  /** Polylines along f = level, broken at poles and gaps. A closed one repeats its first point. */
  lines: number[][];
  /** Polygons that cover f < level when filled by the non-zero winding rule. */
  polygons: number[][];
}

/** A grid's values inside a border of Infinity, which makes every contour a closed loop. */
interface PaddedField {
  values: number[];
  stride: number;
  xOrigin: number;
  yOrigin: number;
  xStep: number;
  yStep: number;
  /** For the edge to the right of each node, the index of the last level traced across it. */
  tracedLevelIndices: number[];
}

function padField(grid: Grid, gridValues: number[]): PaddedField {
  'worklet';
  const { columnCount, rowCount } = grid;
  const stride = columnCount + 2;
  const values = new Array<number>(stride * (rowCount + 2)).fill(Infinity);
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
  return {
    values,
    stride,
    xOrigin: grid.xMin - xStep,
    yOrigin: grid.yMin - yStep,
    xStep,
    yStep,
    tracedLevelIndices: new Array<number>(values.length),
  };
}

/** Lists, per level, each node that is below the level while its right neighbour is not. */
function listStartNodes(values: number[], levels: number[]): number[][] {
  'worklet';
  const startNodes = levels.map((): number[] => []);
  const levelCount = levels.length;
  let band = levelCount;
  for (let node = 1; node < values.length; node += 1) {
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

/** Cuts a closed `polygon` into polylines, leaving out the points at `gapOffsets`. */
function splitAtGaps(polygon: number[], gapOffsets: number[]): number[][] {
  'worklet';
  if (gapOffsets.length === 0) {
    return [polygon.concat(polygon[0], polygon[1])];
  }
  const lastGapOffset = gapOffsets[gapOffsets.length - 1];
  const lines = [polygon.slice(lastGapOffset + 2).concat(polygon.slice(0, gapOffsets[0]))];
  for (let index = 1; index < gapOffsets.length; index += 1) {
    const start = gapOffsets[index - 1] + 2;
    if (start < gapOffsets[index]) {
      lines.push(polygon.slice(start, gapOffsets[index]));
    }
  }
  return lines.filter((line) => line.length >= 4);
}

/** Adds one loop to `contour`. It always crosses the edge from a `low` node to a `high` node. */
function traceLoop(field: PaddedField, start: number, levelIndex: number, contour: Contour): void {
  'worklet';
  const { values, stride, xOrigin, yOrigin, xStep, yStep, tracedLevelIndices } = field;
  const { level } = contour;
  const undefinedValue = Infinity;
  const polygon: number[] = [];
  const gapOffsets: number[] = [];
  let low = start;
  let high = start + 1;
  let forward = stride;
  do {
    const across = high - low;
    const lowValue = values[low];
    const highValue = values[high];
    // Across a pole or a jump, f rises on this edge although it falls on both neighbouring edges.
    const isJump = values[low - across] > lowValue && values[high + across] < highValue;
    if (highValue === undefinedValue || isJump) {
      gapOffsets.push(polygon.length);
    }
    const fraction = (level - lowValue) / (highValue - lowValue) || 0;
    let column = low % stride;
    let row = (low - column) / stride;
    if (across === 1) {
      tracedLevelIndices[low] = levelIndex;
      column += fraction;
    } else if (across === -1) {
      column -= fraction;
    } else {
      row += across > 0 ? fraction : -fraction;
    }
    polygon.push(xOrigin + column * xStep, yOrigin + row * yStep);

    const aheadOfLow = values[low + forward];
    const aheadOfHigh = values[high + forward];
    // In a saddle cell, the mean of the corners decides whether the two low nodes are joined.
    // Summing by diagonals rounds alike from every edge; otherwise the loop might never close.
    const lowDiagonal = lowValue + aheadOfHigh;
    const highDiagonal = highValue + aheadOfLow;
    const turnsAroundHigh =
      aheadOfHigh < level && (aheadOfLow < level || lowDiagonal + highDiagonal < 4 * level);
    if (turnsAroundHigh) {
      low = high + forward;
      forward = across;
    } else if (aheadOfLow < level) {
      low += forward;
      high += forward;
    } else {
      high = low + forward;
      forward = -across;
    }
  } while (low !== start || high !== start + 1);
  contour.polygons.push(polygon);
  contour.lines.push(...splitAtGaps(polygon, gapOffsets));
}

/**
 * Traces one contour per level by marching squares. `values` holds one entry per node of `grid`,
 * non-finite where f is undefined. `levels` must be finite and increasing.
 */
export function traceContours(grid: Grid, values: number[], levels: number[]): Contour[] {
  'worklet';
  const field = padField(grid, values);
  return listStartNodes(field.values, levels).map((startNodes, levelIndex) => {
    const contour: Contour = { level: levels[levelIndex], lines: [], polygons: [] };
    for (let index = 0; index < startNodes.length; index += 1) {
      if (field.tracedLevelIndices[startNodes[index]] !== levelIndex) {
        traceLoop(field, startNodes[index], levelIndex, contour);
      }
    }
    return contour;
  });
}

/** Returns the polylines of the implicit curve f = `level`; none if `level` is not finite. */
export function traceLevelCurve(grid: Grid, values: number[], level: number): number[][] {
  'worklet';
  return Number.isFinite(level) ? traceContours(grid, values, [level])[0].lines : [];
}
