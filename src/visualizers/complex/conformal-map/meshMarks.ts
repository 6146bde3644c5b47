import { addComplex, createFromPolar, type Complex } from '@/math/complex/complexNumber';
import {
  getPathPoint,
  listBoundaryPaths,
  samplePath,
  type Path,
  type Shape,
} from '@/math/complex/planeShapes';
import { listIndices } from '@/math/scalars';

import type { Coordinates, Mark } from '../../model/marks';
import type { View } from '../../model/view';
import { BASE_POINT_COLOR } from '../basePoint';
import { toCoordinates, toPieces } from '../complexPlane';
import { SHAPE_COLOR } from '../shapeEditing';

const CELLS_PER_SIDE = 6;
const RING_COUNT = 4;
const SPOKE_COUNT = 12;
const ARROW_LENGTH_PX = 36;
const RIGHT_ANGLE_PX = 16;

function listInteriorFractions(intervalCount: number): number[] {
  'worklet';
  return listIndices(intervalCount - 1).map((index) => (index + 1) / intervalCount);
}

/** Joins two opposite sides of a rectangle, which run in opposite directions. */
function listCrossLines(side: Path, oppositeSide: Path): Path[] {
  'worklet';
  return listInteriorFractions(CELLS_PER_SIDE).map((fraction) => ({
    kind: 'segment',
    start: getPathPoint(side, fraction),
    end: getPathPoint(oppositeSide, 1 - fraction),
  }));
}

/** Lists two families of paths that cross at right angles inside `shape`. */
export function listMeshFamilies(shape: Shape): [Path[], Path[]] {
  'worklet';
  if (shape.kind === 'rectangle') {
    const sides = listBoundaryPaths(shape);
    return [listCrossLines(sides[1], sides[3]), listCrossLines(sides[0], sides[2])];
  }
  return [
    samplePath(shape, SPOKE_COUNT).map((end) => ({ kind: 'segment', start: shape.center, end })),
    listInteriorFractions(RING_COUNT).map((share) => ({ ...shape, radius: share * shape.radius })),
  ];
}

/** Draws the mesh and boundary of `shape`, in the same colours in both planes. */
export function buildMeshMarks(shape: Shape, tracePath: (path: Path) => Coordinates[]): Mark[] {
  'worklet';
  const families = listMeshFamilies(shape);
  return [
    { kind: 'curve', pieces: families[0].flatMap(tracePath), color: 'teal', width: 1.25 },
    { kind: 'curve', pieces: families[1].flatMap(tracePath), color: 'coral', width: 1.25 },
    { kind: 'curve', pieces: listBoundaryPaths(shape).flatMap(tracePath), color: SHAPE_COLOR },
  ];
}

/** Draws an arrow from `origin` at `angle`, and a second one a quarter turn further. */
export function buildRightAngleMarks(origin: Complex, angle: number, view: View): Mark[] {
  'worklet';
  const getOffsetPoint = (lengthPx: number, turn: number): Complex =>
    addComplex(origin, createFromPolar(lengthPx / view.xScale, angle + turn));
  const square = [
    origin,
    getOffsetPoint(RIGHT_ANGLE_PX, 0),
    getOffsetPoint(Math.SQRT2 * RIGHT_ANGLE_PX, Math.PI / 4),
    getOffsetPoint(RIGHT_ANGLE_PX, Math.PI / 2),
  ];
  const firstArrow = toCoordinates([origin, getOffsetPoint(ARROW_LENGTH_PX, 0)]);
  const secondArrow = toCoordinates([origin, getOffsetPoint(ARROW_LENGTH_PX, Math.PI / 2)]);
  return [
    { kind: 'region', pieces: toPieces(square), color: BASE_POINT_COLOR, opacity: 0.4 },
    { kind: 'arrows', coordinates: firstArrow, color: BASE_POINT_COLOR, width: 2.5 },
    { kind: 'arrows', coordinates: secondArrow, color: 'ink', width: 2.5 },
  ];
}
