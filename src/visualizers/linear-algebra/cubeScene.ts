import {
  addScaledVector,
  createIdentity,
  scaleVector,
  transposeMatrix,
  type Matrix,
} from '@/math/linear/realMatrix';
import { removeItemAt } from '@/math/removeItemAt';
import type { Vector3 } from '@/math/vector3';

import type { ColorRole, Coordinates, Mark } from '../model/marks';
import type { State } from '../model/state';
import type { View } from '../model/view';
import { buildSpaceAxisMarks } from '../parts/spaceAxes';
import { createSpaceCamera, projectSpaceCoordinates, type SpaceCamera } from '../parts/spaceCamera';
import { buildTurntableMarks } from '../parts/spaceTurntable';
import { COLUMN_COLORS, formatColumnName } from './columnVectors';
import type { MatrixData } from './matrixSchema';

const ORIGIN = [0, 0, 0];
/** The direction in three dimensions onto which the fourth axis is projected. */
const W_DIRECTION = [0.1, -0.6, 0.45];
/** In lengths of the camera's box. */
const W_AXIS_LENGTH = 0.7;
/** Keeps the tips of the axes, which overhang the box, in view. */
const AXIS_MARGIN_SHARE = 0.14;

function listSpaceColumns(matrix: Matrix): number[][] {
  'worklet';
  return transposeMatrix(matrix).map((column) =>
    addScaledVector(column.slice(0, 3), W_DIRECTION, column[3] ?? 0),
  );
}

/** Lists the sum of each subset of `edges`. */
function listVertices(edges: number[][]): number[][] {
  'worklet';
  let vertices = [ORIGIN];
  edges.forEach((edge) => {
    vertices = vertices.concat(vertices.map((vertex) => addScaledVector(vertex, edge, 1)));
  });
  return vertices;
}

/** Traces every edge that is parallel to `columns[index]`. */
function traceParallelEdges(
  camera: SpaceCamera,
  columns: number[][],
  index: number,
): Coordinates[] {
  'worklet';
  const otherColumns = removeItemAt(columns, index);
  return listVertices(otherColumns).map((start) =>
    projectSpaceCoordinates(camera, start.concat(addScaledVector(start, columns[index], 1))),
  );
}

/** Fills the six faces of a parallelepiped, one mark each so that their tints add up. */
function buildFaceMarks(camera: SpaceCamera, columns: number[][], color: ColorRole): Mark[] {
  'worklet';
  return columns.flatMap((offset, index) => {
    const first = columns[(index + 1) % 3];
    const second = columns[(index + 2) % 3];
    const corners = [ORIGIN, first, addScaledVector(first, second, 1), second];
    return [0, 1].map((factor): Mark => {
      const face = corners.flatMap((corner) => addScaledVector(corner, offset, factor));
      const pieces = [projectSpaceCoordinates(camera, face)];
      return { kind: 'region', pieces, color, opacity: 0.07 + 0.04 * index };
    });
  });
}

function buildWAxisMarks(camera: SpaceCamera): Mark[] {
  'worklet';
  const end = scaleVector(W_DIRECTION, W_AXIS_LENGTH * (camera.box.max[2] - camera.box.min[2]));
  const coordinates = projectSpaceCoordinates(camera, ORIGIN.concat(end));
  return [
    { kind: 'arrows', coordinates, color: 'quiet', width: 1, opacity: 0.8 },
    {
      kind: 'label',
      text: 'w',
      x: coordinates[2],
      y: coordinates[3],
      color: 'quiet',
      side: 'left',
    },
  ];
}

/** Fits the unit cube and its image under a 3×3 or 4×4 matrix. */
export function createCubeCamera({ data, values }: State<MatrixData>, view: View): SpaceCamera {
  'worklet';
  const vertices = listVertices(listSpaceColumns(data.matrix)).concat([[1, 1, 1]]);
  const coordinatesByAxis = transposeMatrix(vertices);
  const min = coordinatesByAxis.map((coordinates) => Math.min(...coordinates)) as Vector3;
  const max = coordinatesByAxis.map((coordinates) => Math.max(...coordinates)) as Vector3;
  const paddedMax = max.map(
    (bound, axis) => bound + AXIS_MARGIN_SHARE * (bound - min[axis]),
  ) as Vector3;
  const camera = createSpaceCamera({ min, max: paddedMax, equalScale: true }, values, view);
  return { ...camera, box: { min, max, equalScale: true } };
}

/** Draws the image of the unit cube, with each edge in the colour of the column that it copies. */
export function buildCubeMarks(matrix: Matrix, camera: SpaceCamera, faceColor: ColorRole): Mark[] {
  'worklet';
  const columns = listSpaceColumns(matrix);
  const marks = buildTurntableMarks(camera).concat(buildSpaceAxisMarks(camera));
  if (matrix.length === 3) {
    const axes = createIdentity(3);
    const unitEdges = axes.flatMap((_, index) => traceParallelEdges(camera, axes, index));
    marks.push(...buildFaceMarks(camera, columns, faceColor));
    marks.push({
      kind: 'curve',
      pieces: unitEdges,
      color: 'quiet',
      width: 1,
      opacity: 0.6,
      dashed: true,
    });
  } else {
    marks.push(...buildWAxisMarks(camera));
  }
  columns.forEach((_, index) => {
    const color = COLUMN_COLORS[index];
    const pieces = traceParallelEdges(camera, columns, index);
    const arrow = pieces[0];
    const side = arrow[2] < arrow[0] ? 'left' : 'right';
    marks.push(
      { kind: 'curve', pieces, color, width: 1.2, opacity: 0.6 },
      { kind: 'arrows', coordinates: arrow, color, width: 2.5 },
      { kind: 'label', text: formatColumnName(index), x: arrow[2], y: arrow[3], color, side },
    );
  });
  return marks;
}
