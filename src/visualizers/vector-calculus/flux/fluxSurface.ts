import type { Coordinates, Mark } from '../../model/marks';
import { facesViewer, traceSpaceArrow, type SpaceCamera } from '../../parts/spaceCamera';
import {
  BACK_SIDE,
  FRONT_SIDE,
  listMeshStrips,
  projectMesh,
  type MeshSide,
} from '../../parts/spaceMesh';
import { traceMeshLines } from '../../parts/spaceMeshLines';
import { buildTintMarks } from '../meshTints';
import { buildSignedArrows, type SignColors } from '../signedMarks';
import type { ArrowSite, FluxProblem } from './fluxModel';

const ARROW_LENGTH_PX = 26;
const TINT_OPACITY = 0.42;
/** How much a face hides of what is behind it. */
const FACE_OPACITY = 0.75;

/** An inward arrow ends on the surface, so that the surface does not hide it. */
function buildNormalArrows(sites: ArrowSite[], colors: SignColors, camera: SpaceCamera): Mark[] {
  'worklet';
  const arrows = sites.map(({ point, normal, lengthShare }): Coordinates => {
    const arrow = traceSpaceArrow(camera, point, normal, ARROW_LENGTH_PX * Math.abs(lengthShare));
    return lengthShare > 0 ? arrow : [arrow[2], arrow[3], arrow[0], arrow[1]];
  });
  const lengthShares = sites.map(({ lengthShare }) => lengthShare);
  return buildSignedArrows(arrows, lengthShares, colors, 1.5);
}

/** Draws the faces from back to front, tinted by the normal component of the field. */
export function buildSurfaceMarks(
  { state: { data }, prepared }: FluxProblem,
  colors: SignColors,
  camera: SpaceCamera,
): Mark[] {
  'worklet';
  const { meshes, arrowSites } = prepared.surface;
  const faces = meshes.map((mesh) => projectMesh(camera, mesh));
  const buildSideMarks = (side: MeshSide): Mark[] => {
    const strips = faces.flatMap((face, index) =>
      listMeshStrips(face, side, meshes[index].tintLevels),
    );
    const lines = faces.flatMap((face) => traceMeshLines(face, side));
    return [
      ...buildTintMarks(strips, colors, TINT_OPACITY),
      { kind: 'curve', pieces: lines, color: 'quiet', width: 0.75, opacity: 0.4 },
    ];
  };
  const frontOutlines = faces
    .flatMap((face) => listMeshStrips(face, FRONT_SIDE, face.sides))
    .map(({ outline }) => outline);
  const isOpen = data.theorem === 'stokes' && data.shape !== 'sphere';
  const frontSites = arrowSites.filter(({ normal }) => facesViewer(camera, normal));
  const backSites = arrowSites.filter(({ normal }) => !facesViewer(camera, normal));
  return [
    ...buildNormalArrows(backSites, colors, camera),
    ...(isOpen ? buildSideMarks(BACK_SIDE) : []),
    { kind: 'region', pieces: frontOutlines, color: 'page', opacity: FACE_OPACITY },
    ...buildSideMarks(FRONT_SIDE),
    ...buildNormalArrows(frontSites, colors, camera),
  ];
}
