import { createZeros } from '@/math/filledArrays';

import type { Coordinates } from '../model/marks';
import type { MeshSide, ProjectedMesh } from './spaceMesh';

function traceLine(
  pixels: Coordinates,
  start: number,
  step: number,
  edgeCount: number,
): Coordinates {
  'worklet';
  const line = createZeros(2 * (edgeCount + 1));
  for (let index = 0; index <= edgeCount; index += 1) {
    const vertex = start + index * step;
    line[2 * index] = pixels[2 * vertex];
    line[2 * index + 1] = pixels[2 * vertex + 1];
  }
  return line;
}

/** `step` is the index offset to the next vertex on a line, and `across` to the next line. */
function traceParallelLines(
  { pixels, sides }: ProjectedMesh,
  side: MeshSide,
  step: number,
  across: number,
): Coordinates[] {
  'worklet';
  const vertexCount = sides.length;
  // 1 for each vertex whose edge to the next vertex is still to be traced.
  const pendingEdges = createZeros(vertexCount);
  const lines: Coordinates[] = [];
  for (let cell = 0; cell < vertexCount; cell += 1) {
    if (sides[cell] === side) {
      pendingEdges[cell] = 1;
      pendingEdges[cell + across] = 1;
    }
  }
  for (let start = 0; start < vertexCount; start += 1) {
    if (pendingEdges[start] === 1) {
      let edgeCount = 0;
      while (pendingEdges[start + edgeCount * step] === 1) {
        pendingEdges[start + edgeCount * step] = 0;
        edgeCount += 1;
      }
      lines.push(traceLine(pixels, start, step, edgeCount));
    }
  }
  return lines;
}

/** Traces each edge of the cells that show `side` once, joined into polylines. */
export function traceMeshLines(mesh: ProjectedMesh, side: MeshSide): Coordinates[] {
  'worklet';
  const rowLines = traceParallelLines(mesh, side, 1, mesh.verticesPerRow);
  return rowLines.concat(traceParallelLines(mesh, side, mesh.verticesPerRow, 1));
}
