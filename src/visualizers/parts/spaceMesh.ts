import type { Coordinates } from '../model/marks';

export interface MeshCells {
  /** One quadrilateral per cell, in pixels. */
  outlines: Coordinates[];
  /** The mean of the values at each cell's corners. */
  values: number[];
}

/** In square pixels. */
const MIN_CELL_AREA = 1e-3;

/**
 * Splits a projected grid into cells, omitting those that are empty or undefined. `pixels` and
 * `values` list the vertices row by row. The front of the surface is the side on which the
 * direction to the next row turns anticlockwise into the direction to the next column.
 */
export function listMeshCells(
  pixels: Coordinates,
  values: number[],
  columnCount: number,
): { front: MeshCells; back: MeshCells } {
  'worklet';
  const front: MeshCells = { outlines: [], values: [] };
  const back: MeshCells = { outlines: [], values: [] };
  for (let rowStart = 0; rowStart + columnCount < values.length; rowStart += columnCount) {
    for (let index = rowStart; index < rowStart + columnCount - 1; index += 1) {
      const below = index + columnCount;
      const x1 = pixels[2 * index];
      const y1 = pixels[2 * index + 1];
      const x2 = pixels[2 * below];
      const y2 = pixels[2 * below + 1];
      const x3 = pixels[2 * below + 2];
      const y3 = pixels[2 * below + 3];
      const x4 = pixels[2 * index + 2];
      const y4 = pixels[2 * index + 3];
      const clockwiseArea = ((x3 - x1) * (y4 - y2) - (y3 - y1) * (x4 - x2)) / 2;
      const size = Math.abs(clockwiseArea);
      if (size > MIN_CELL_AREA && size < Infinity) {
        const cells = clockwiseArea < 0 ? front : back;
        cells.outlines.push([x1, y1, x2, y2, x3, y3, x4, y4]);
        cells.values.push(
          (values[index] + values[index + 1] + values[below] + values[below + 1]) / 4,
        );
      }
    }
  }
  return { front, back };
}
