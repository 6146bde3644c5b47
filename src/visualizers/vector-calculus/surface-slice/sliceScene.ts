import { linearizeField, type Linearization } from '@/math/fields/scalarField';
import { formatCompact } from '@/math/formatNumber';
import { sampleExpression } from '@/math/sampling/sampleCurve';

import type { ColorRole, Coordinates, Mark } from '../../model/marks';
import type { View } from '../../model/view';
import { keepFinite } from '../../parts/shapes';
import { buildSpaceAxisMarks } from '../../parts/spaceAxes';
import {
  createSpaceCamera,
  projectSpaceCoordinates,
  type SpaceCamera,
  type SpaceCoordinates,
} from '../../parts/spaceCamera';
import {
  BACK_SIDE,
  FRONT_SIDE,
  listMeshStrips,
  projectMesh,
  type MeshSide,
} from '../../parts/spaceMesh';
import { traceMeshLines } from '../../parts/spaceMeshLines';
import { buildTurntableMarks } from '../../parts/spaceTurntable';
import { getPointScope } from '../fieldInput';
import { buildTintMarks, type TintedMesh } from '../meshTints';
import { SURFACE_VARIABLES, type SliceProblem } from './sliceModel';

/** A slice is sampled as finely as a plot of this width and height. */
const SLICE_SIZE_PX = 90;
/** How far the tangent plane reaches from the point, as a share of each side of the box. */
const TANGENT_REACH_SHARE = 0.17;
const SURFACE_OPACITY = 0.45;

function buildMeshMarks(mesh: TintedMesh, camera: SpaceCamera): Mark[] {
  'worklet';
  const projected = projectMesh(camera, mesh);
  const buildSideMarks = (side: MeshSide, color: ColorRole): Mark[] => {
    const strips = listMeshStrips(projected, side, mesh.tintLevels);
    return [
      ...buildTintMarks(strips, { positive: color, negative: color }, SURFACE_OPACITY),
      { kind: 'curve', pieces: traceMeshLines(projected, side), color, width: 0.75, opacity: 0.4 },
    ];
  };
  // The grid's rows advance in y and its columns in x, so the mesh's front is the underside.
  return [...buildSideMarks(FRONT_SIDE, 'quiet'), ...buildSideMarks(BACK_SIDE, 'accent')];
}

/** Draws the curve through the point along which only the coordinate `axis` varies. */
function buildSliceMarks(
  { state, prepared }: SliceProblem,
  axis: number,
  color: ColorRole,
  camera: SpaceCamera,
): Mark[] {
  'worklet';
  const { min, max } = prepared.box;
  const scope = getPointScope(state.values);
  const plotWindow = {
    xMin: min[axis],
    xMax: max[axis],
    yMin: min[2],
    yMax: max[2],
    xScale: SLICE_SIZE_PX / (max[axis] - min[axis]),
    yScale: SLICE_SIZE_PX / (max[2] - min[2]),
  };
  const variable = SURFACE_VARIABLES[axis];
  const pieces = sampleExpression(prepared.field.expression, scope, plotWindow, { variable });
  const projectPiece = (piece: Coordinates): Coordinates => {
    const coordinates: SpaceCoordinates = [];
    for (let index = 0; index < piece.length; index += 2) {
      const x = axis === 0 ? piece[index] : scope.x;
      const y = axis === 1 ? piece[index] : scope.y;
      coordinates.push(x, y, piece[index + 1]);
    }
    return projectSpaceCoordinates(camera, coordinates);
  };
  const curves = pieces.map(projectPiece);
  const shadows = pieces.map((piece) =>
    projectPiece([piece[piece.length - 2], min[2], piece[0], min[2]]),
  );
  const sections = curves.map((curve, index) => curve.concat(shadows[index]));
  return [
    { kind: 'region', pieces: sections, color, opacity: 0.1 },
    { kind: 'curve', pieces: shadows, color, width: 1, opacity: 0.7 },
    { kind: 'curve', pieces: curves, color, width: 3 },
  ];
}

function buildTangentMarks(
  { state: { values } }: SliceProblem,
  { value, slopes }: Linearization,
  camera: SpaceCamera,
): Mark[] {
  'worklet';
  const { min, max } = camera.box;
  const [xReach, yReach] = [0, 1].map(
    (axis) =>
      TANGENT_REACH_SHARE *
      Math.min(max[axis] - min[axis], (max[2] - min[2]) / Math.abs(slopes[axis])),
  );
  const projectOffset = (dx: number, dy: number): Coordinates => {
    const z = value + slopes[0] * dx + slopes[1] * dy;
    return projectSpaceCoordinates(camera, [values.x0 + dx, values.y0 + dy, z]);
  };
  const plane = [
    ...projectOffset(-xReach, -yReach),
    ...projectOffset(xReach, -yReach),
    ...projectOffset(xReach, yReach),
    ...projectOffset(-xReach, yReach),
  ];
  const tangents = [
    [...projectOffset(-xReach, 0), ...projectOffset(xReach, 0)],
    [...projectOffset(0, -yReach), ...projectOffset(0, yReach)],
  ];
  return [
    { kind: 'region', pieces: keepFinite([plane]), color: 'yellow' },
    { kind: 'curve', pieces: keepFinite([plane]), closed: true, color: 'yellow', width: 1 },
    { kind: 'curve', pieces: keepFinite(tangents), color: 'yellow', width: 1.5 },
  ];
}

function buildPointMarks({ state }: SliceProblem, height: number, camera: SpaceCamera): Mark[] {
  'worklet';
  const { x0, y0 } = state.values;
  const dropLine = projectSpaceCoordinates(camera, [x0, y0, camera.box.min[2], x0, y0, height]);
  if (!dropLine.every(Number.isFinite)) {
    return [];
  }
  return [
    { kind: 'curve', pieces: [dropLine], color: 'yellow', width: 1.5, dashed: true },
    { kind: 'points', coordinates: dropLine.slice(2), color: 'ink', radius: 4.5 },
  ];
}

export function buildSurfaceSliceMarks(problem: SliceProblem, view: View): Mark[] {
  'worklet';
  const { values } = problem.state;
  const { field, box, mesh } = problem.prepared;
  const camera = createSpaceCamera(box, values, view);
  const linearization = linearizeField(field, getPointScope(values));
  return [
    ...buildTurntableMarks(camera),
    ...buildSpaceAxisMarks(camera),
    ...buildMeshMarks(mesh, camera),
    ...buildSliceMarks(problem, 0, 'teal', camera),
    ...buildSliceMarks(problem, 1, 'coral', camera),
    ...(linearization.isDifferentiable ? buildTangentMarks(problem, linearization, camera) : []),
    ...buildPointMarks(problem, linearization.value, camera),
    {
      kind: 'legend',
      entries: [
        { text: `y = ${formatCompact(values.y0)}`, color: 'teal' },
        { text: `x = ${formatCompact(values.x0)}`, color: 'coral' },
      ],
    },
  ];
}
