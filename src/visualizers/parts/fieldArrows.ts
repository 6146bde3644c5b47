import { evaluateBatch } from '@/math/expression/evaluateBatch';
import type { Scope } from '@/math/expression/evaluateExpression';
import type { Expression } from '@/math/expression/expressionTree';
import { createZeros } from '@/math/filledArrays';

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
  const x = createZeros(columnCount * rowCount);
  const y = x.concat();
  for (let row = 0; row < rowCount; row += 1) {
    for (let column = 0; column < columnCount; column += 1) {
      x[row * columnCount + column] = xStart + column * xStep;
      y[row * columnCount + column] = yStart + row * yStep;
    }
  }
  return { x, y };
}

/** Returns a high quantile of the finite, non-zero magnitudes, so that a pole cannot set a scale. */
export function getReferenceMagnitude(values: number[]): number {
  'worklet';
  const valueCount = values.length;
  const magnitudes = new Float64Array(valueCount);
  const upperBound = Infinity;
  let magnitudeCount = 0;
  for (let index = 0; index < valueCount; index += 1) {
    const value = values[index];
    const magnitude = value < 0 ? -value : value;
    if (magnitude > 0 && magnitude < upperBound) {
      magnitudes[magnitudeCount] = magnitude;
      magnitudeCount += 1;
    }
  }
  const sorted = magnitudes.subarray(0, magnitudeCount).sort();
  return sorted[Math.floor(magnitudeCount * REFERENCE_QUANTILE)] ?? 1;
}

/**
 * Returns the coordinates of an arrows mark, with one arrow centred on each point. Lengths grow as
 * the square root of the magnitude. Zero and undefined vectors are omitted.
 */
function traceFieldArrows(points: PlaneColumns, vectors: PlaneColumns, view: View): Coordinates {
  'worklet';
  const { x: xs, y: ys } = points;
  const { x: vectorXs, y: vectorYs } = vectors;
  const { xScale, yScale } = view;
  const pointCount = xs.length;
  const magnitudes = createZeros(pointCount);
  for (let index = 0; index < pointCount; index += 1) {
    magnitudes[index] = Math.hypot(vectorXs[index] * xScale, vectorYs[index] * yScale);
  }
  const reference = getReferenceMagnitude(magnitudes);
  const coordinates = createZeros(4 * pointCount);
  let coordinateCount = 0;
  for (let index = 0; index < pointCount; index += 1) {
    const magnitude = magnitudes[index];
    const share = magnitude > reference ? 1 : Math.sqrt(magnitude / reference);
    const lengthPx = FIELD_ARROW_LENGTH_PX * share;
    if (lengthPx >= MIN_ARROW_LENGTH_PX && magnitude < Infinity) {
      const halfX = ((vectorXs[index] / magnitude) * lengthPx) / 2;
      const halfY = ((vectorYs[index] / magnitude) * lengthPx) / 2;
      coordinates[coordinateCount] = xs[index] - halfX;
      coordinates[coordinateCount + 1] = ys[index] - halfY;
      coordinates[coordinateCount + 2] = xs[index] + halfX;
      coordinates[coordinateCount + 3] = ys[index] + halfY;
      coordinateCount += 4;
    }
  }
  coordinates.length = coordinateCount;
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
    coordinates: traceFieldArrows(points, vectors, view),
    color: 'quiet',
    width: 1,
    opacity: 0.7,
  };
}
