import type { Grid } from './grid';
import { listStartNodes, padField, type PaddedField } from './paddedField';

/** Polylines and polygons hold interleaved coordinates, and have the lower values on their left. */
export interface Contour {
  level: number;
  /** Polylines along f = level, broken at poles and gaps. A closed one repeats its first point. */
  lines: number[][];
  /** Polygons that cover f < level when filled by the non-zero winding rule. */
  polygons: number[][];
}

/** The working memory that all the loops of one field share. */
interface Tracer {
  field: PaddedField;
  /** For the edge to the right of each node, the index of the last level traced across it. */
  tracedLevelIndices: Float64Array;
  /** Holds the current loop. On Hermes, overwriting an element is far cheaper than appending one. */
  buffer: number[];
}

/** Adds a closed `polygon` to `lines` as polylines, leaving out the points at `gapOffsets`. */
function addLines(lines: number[][], polygon: number[], gapOffsets: number[]): void {
  'worklet';
  if (gapOffsets.length === 0) {
    lines.push(polygon.concat([polygon[0], polygon[1]]));
    return;
  }
  const lastGapOffset = gapOffsets[gapOffsets.length - 1];
  const wrappedLine = polygon.slice(lastGapOffset + 2).concat(polygon.slice(0, gapOffsets[0]));
  if (wrappedLine.length >= 4) {
    lines.push(wrappedLine);
  }
  for (let index = 1; index < gapOffsets.length; index += 1) {
    const start = gapOffsets[index - 1] + 2;
    if (gapOffsets[index] - start >= 4) {
      lines.push(polygon.slice(start, gapOffsets[index]));
    }
  }
}

/** Adds one loop to `contour`. It always crosses the edge from a `low` node to a `high` node. */
function traceLoop(tracer: Tracer, start: number, levelIndex: number, contour: Contour): void {
  'worklet';
  const { field, tracedLevelIndices, buffer } = tracer;
  const { values, stride, xOrigin, yOrigin, xStep, yStep } = field;
  const { level } = contour;
  const undefinedValue = Infinity;
  const gapOffsets: number[] = [];
  let coordinateCount = 0;
  let low = start;
  let high = start + 1;
  let forward = stride;
  let arrivesAlongBorder = false;
  do {
    const across = high - low;
    const lowValue = values[low];
    const highValue = values[high];
    const aheadOfLow = values[low + forward];
    const aheadOfHigh = values[high + forward];
    if (across === 1) {
      tracedLevelIndices[low] = levelIndex;
    }

    // A straight run along the border of the domain needs only its two ends.
    const isOnBorder = highValue === undefinedValue;
    const leavesAlongBorder = isOnBorder && aheadOfHigh === undefinedValue && aheadOfLow < level;
    if (!arrivesAlongBorder || !leavesAlongBorder) {
      // Across a pole or a jump, f rises on this edge although it falls on both neighbouring edges.
      if (isOnBorder || (values[low - across] > lowValue && values[high + across] < highValue)) {
        gapOffsets.push(coordinateCount);
      }
      const fraction = (level - lowValue) / (highValue - lowValue) || 0;
      const offset = across > 0 ? fraction : -fraction;
      const isHorizontal = across === 1 || across === -1;
      const column = low % stride;
      const row = (low - column) / stride;
      buffer[coordinateCount] = xOrigin + (isHorizontal ? column + offset : column) * xStep;
      buffer[coordinateCount + 1] = yOrigin + (isHorizontal ? row : row + offset) * yStep;
      coordinateCount += 2;
    }
    arrivesAlongBorder = leavesAlongBorder;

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
  const polygon = buffer.slice(0, coordinateCount);
  contour.polygons.push(polygon);
  addLines(contour.lines, polygon, gapOffsets);
}

/**
 * Traces one contour per level by marching squares. `values` holds one entry per node of `grid`,
 * non-finite where f is undefined. `levels` must be finite and increasing.
 */
export function traceContours(grid: Grid, values: number[], levels: number[]): Contour[] {
  'worklet';
  const field = padField(grid, values);
  const tracedLevelIndices = new Float64Array(field.values.length).fill(-1);
  const tracer: Tracer = { field, tracedLevelIndices, buffer: [] };
  return listStartNodes(field, levels).map((startNodes, levelIndex) => {
    const contour: Contour = { level: levels[levelIndex], lines: [], polygons: [] };
    for (let index = 0; index < startNodes.length; index += 1) {
      if (tracedLevelIndices[startNodes[index]] !== levelIndex) {
        traceLoop(tracer, startNodes[index], levelIndex, contour);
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
