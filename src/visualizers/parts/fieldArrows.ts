import { evaluateBatch } from '@/math/expression/evaluateBatch';
import type { Scope } from '@/math/expression/evaluateExpression';
import type { Expression } from '@/math/expression/expressionTree';

import type { ArrowsMark, Coordinates } from '../model/marks';
import type { View } from '../model/view';

/** The x and y of many points or vectors. It serves as the `columns` of `evaluateBatch`. */
export type PlaneColumns = { x: number[]; y: number[] };

export const FIELD_SPACING_PX = 32;
const FIELD_ARROW_LENGTH_PX = 25;

const REFERENCE_QUANTILE = 0.9;
const MIN_ARROW_LENGTH_PX = 2;

/** Lists the centres of square cells that cover the view. The cells move with a pan. */
export function listFieldGrid(view: View, spacingPx: number): PlaneColumns {
  'worklet';
  const xStep = spacingPx / view.xScale;
  const yStep = spacingPx / view.yScale;
  // The half step keeps the points off the axes, where singularities tend to be.
  const xStart = (Math.floor(view.xMin / xStep) + 0.5) * xStep;
  const yStart = (Math.floor(view.yMin / yStep) + 0.5) * yStep;
  const columnCount = Math.ceil((view.xMax - xStart) / xStep + 0.5);
  const rowCount = Math.ceil((view.yMax - yStart) / yStep + 0.5);
  const grid: PlaneColumns = { x: [], y: [] };
  for (let row = 0; row < rowCount; row += 1) {
    for (let column = 0; column < columnCount; column += 1) {
      grid.x.push(xStart + column * xStep);
      grid.y.push(yStart + row * yStep);
    }
  }
  return grid;
}

/** Returns a high quantile of the finite, non-zero magnitudes, so that a pole cannot set a scale. */
export function getReferenceMagnitude(values: number[]): number {
  'worklet';
  const magnitudes: number[] = [];
  for (let index = 0; index < values.length; index += 1) {
    const magnitude = Math.abs(values[index]);
    if (magnitude > 0 && magnitude < Infinity) {
      magnitudes.push(magnitude);
    }
  }
  const sorted = new Float64Array(magnitudes).sort();
  return sorted[Math.floor(sorted.length * REFERENCE_QUANTILE)] ?? 1;
}

/**
 * Returns the coordinates of an arrows mark, with one arrow centred on each point. Lengths grow as
 * the square root of the magnitude, up to `maxLengthPx`; with `isUniform` all have that length.
 * Zero and undefined vectors are omitted.
 */
function traceFieldArrows(
  points: PlaneColumns,
  vectors: PlaneColumns,
  view: View,
  options: { maxLengthPx: number; isUniform?: boolean },
): Coordinates {
  'worklet';
  const magnitudes: number[] = [];
  for (let index = 0; index < points.x.length; index += 1) {
    magnitudes.push(Math.hypot(vectors.x[index] * view.xScale, vectors.y[index] * view.yScale));
  }
  const reference = options.isUniform ? 0 : getReferenceMagnitude(magnitudes);
  const coordinates: Coordinates = [];
  for (let index = 0; index < magnitudes.length; index += 1) {
    const magnitude = magnitudes[index];
    const lengthPx = options.maxLengthPx * Math.sqrt(Math.min(1, magnitude / reference));
    if (lengthPx >= MIN_ARROW_LENGTH_PX && magnitude < Infinity) {
      const x = points.x[index];
      const y = points.y[index];
      const halfX = ((vectors.x[index] / magnitude) * lengthPx) / 2;
      const halfY = ((vectors.y[index] / magnitude) * lengthPx) / 2;
      coordinates.push(x - halfX, y - halfY, x + halfX, y + halfY);
    }
  }
  return coordinates;
}

/** Draws a plane field as a quiet background. `components` are expressions in x and y. */
export function buildFieldArrows(
  components: Expression[],
  parameters: Scope,
  points: PlaneColumns,
  view: View,
): ArrowsMark {
  'worklet';
  const vectors = {
    x: evaluateBatch(components[0], parameters, points),
    y: evaluateBatch(components[1], parameters, points),
  };
  return {
    kind: 'arrows',
    coordinates: traceFieldArrows(points, vectors, view, { maxLengthPx: FIELD_ARROW_LENGTH_PX }),
    color: 'quiet',
    width: 1,
    opacity: 0.7,
  };
}
