import { createZeros } from '@/math/filledArrays';

import type { Coordinates } from '../model/marks';
import { projectSpaceCoordinates, type SpaceCamera, type SpaceCoordinates } from './spaceCamera';

/** A grid of quadrilateral cells. A cell has the index of its first vertex. */
export interface SpaceMesh {
  /** The vertices, row by row. */
  coordinates: SpaceCoordinates;
  verticesPerRow: number;
}

export interface ProjectedMesh {
  pixels: Coordinates;
  verticesPerRow: number;
  /** The side of each cell that the viewer sees; 0 if the cell is empty, undefined or absent. */
  sides: number[];
}

/** Neighbouring cells of one row that have the same key. */
export interface MeshStrip {
  key: number;
  outline: Coordinates;
}

/** Seen from the front, the direction to the next row turns anticlockwise to the next column. */
export const FRONT_SIDE = 1;
export const BACK_SIDE = -1;

export type MeshSide = typeof FRONT_SIDE | typeof BACK_SIDE;

/** In square pixels. */
const MIN_CELL_AREA = 1e-3;

export function projectMesh(camera: SpaceCamera, mesh: SpaceMesh): ProjectedMesh {
  'worklet';
  const { verticesPerRow } = mesh;
  const pixels = projectSpaceCoordinates(camera, mesh.coordinates);
  const sides = createZeros(pixels.length / 2);
  const maxArea = Infinity;
  for (let rowEnd = verticesPerRow; rowEnd < sides.length; rowEnd += verticesPerRow) {
    for (let cell = rowEnd - verticesPerRow; cell < rowEnd - 1; cell += 1) {
      const upper = 2 * cell;
      const lower = upper + 2 * verticesPerRow;
      const diagonalX = pixels[lower + 2] - pixels[upper];
      const diagonalY = pixels[lower + 3] - pixels[upper + 1];
      const antidiagonalX = pixels[upper + 2] - pixels[lower];
      const antidiagonalY = pixels[upper + 3] - pixels[lower + 1];
      const signedArea = (diagonalY * antidiagonalX - diagonalX * antidiagonalY) / 2;
      const side = signedArea > 0 ? FRONT_SIDE : BACK_SIDE;
      const area = side * signedArea;
      if (area > MIN_CELL_AREA && area < maxArea) {
        sides[cell] = side;
      }
    }
  }
  return { pixels, verticesPerRow, sides };
}

/** Returns the outline of the cells of one row from `start` up to, but excluding, `end`. */
function traceStrip(
  { pixels, verticesPerRow }: ProjectedMesh,
  start: number,
  end: number,
): Coordinates {
  'worklet';
  const columnCount = end - start + 1;
  const outline = createZeros(4 * columnCount);
  for (let column = 0; column < columnCount; column += 1) {
    const upper = 2 * (start + column);
    const lower = upper + 2 * verticesPerRow;
    const returnOffset = outline.length - 2 * (column + 1);
    outline[2 * column] = pixels[upper];
    outline[2 * column + 1] = pixels[upper + 1];
    outline[returnOffset] = pixels[lower];
    outline[returnOffset + 1] = pixels[lower + 1];
  }
  return outline;
}

/** Joins the cells that show `side` into strips, which have far fewer vertices to draw. */
export function listMeshStrips(
  mesh: ProjectedMesh,
  side: MeshSide,
  cellKeys: number[],
): MeshStrip[] {
  'worklet';
  const { sides } = mesh;
  const cellCount = sides.length;
  const strips: MeshStrip[] = [];
  let start = 0;
  while (start < cellCount) {
    let end = start + 1;
    if (sides[start] === side) {
      const key = cellKeys[start];
      while (sides[end] === side && cellKeys[end] === key) {
        end += 1;
      }
      strips.push({ key, outline: traceStrip(mesh, start, end) });
    }
    start = end;
  }
  return strips;
}
