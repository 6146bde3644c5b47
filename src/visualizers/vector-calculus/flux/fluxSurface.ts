import type { Coordinates, Mark } from '../../model/marks';
import { getReferenceMagnitude } from '../../parts/fieldArrows';
import {
  facesViewer,
  projectSpaceCoordinates,
  traceSpaceArrow,
  type SpaceCamera,
} from '../../parts/spaceCamera';
import { listMeshCells, type MeshCells } from '../../parts/spaceMesh';
import type { ArrowSite, FluxProblem } from './fluxModel';
import {
  buildSignedArrows,
  buildSignedTints,
  type SignColors,
  type TintScale,
} from '../signedMarks';

const ARROW_LENGTH_PX = 26;
const TINT_OPACITY = 0.42;
/** How much a face hides of what is behind it. */
const FACE_OPACITY = 0.75;

function buildCellMarks(cellGroups: MeshCells[], scale: TintScale): Mark[] {
  'worklet';
  const outlines = cellGroups.flatMap((cells) => cells.outlines);
  const densities = cellGroups.flatMap((cells) => cells.values);
  return [
    ...buildSignedTints(outlines, densities, scale),
    { kind: 'curve', pieces: outlines, closed: true, color: 'quiet', width: 0.75, opacity: 0.4 },
  ];
}

/** An inward arrow ends on the surface, so that the surface does not hide it. */
function buildNormalArrows(sites: ArrowSite[], scale: TintScale, camera: SpaceCamera): Mark[] {
  'worklet';
  const arrows = sites.map(({ point, normal, density }): Coordinates => {
    const lengthPx = ARROW_LENGTH_PX * Math.sqrt(Math.min(1, Math.abs(density) / scale.reference));
    const arrow = traceSpaceArrow(camera, point, normal, lengthPx);
    return density > 0 ? arrow : [arrow[2], arrow[3], arrow[0], arrow[1]];
  });
  const densities = sites.map(({ density }) => density);
  return buildSignedArrows(arrows, densities, scale.colors, 1.5);
}

/** Draws the faces from back to front, tinted by the normal component of the field. */
export function buildSurfaceMarks(
  { state: { data }, prepared: { meshes } }: FluxProblem,
  colors: SignColors,
  camera: SpaceCamera,
): Mark[] {
  'worklet';
  const faces = meshes.map(({ coordinates, densities, verticesPerRow }) =>
    listMeshCells(projectSpaceCoordinates(camera, coordinates), densities, verticesPerRow),
  );
  const frontCells = faces.map((face) => face.front);
  const isOpen = data.theorem === 'stokes' && data.shape !== 'sphere';
  const backCells = isOpen ? faces.map((face) => face.back) : [];
  const sites = meshes.flatMap((mesh) => mesh.arrowSites);
  const frontSites = sites.filter(({ normal }) => facesViewer(camera, normal));
  const backSites = sites.filter(({ normal }) => !facesViewer(camera, normal));
  const reference = getReferenceMagnitude(sites.map(({ density }) => density));
  const scale = { colors, reference, maxOpacity: TINT_OPACITY };
  const frontOutlines = frontCells.flatMap((cells) => cells.outlines);
  return [
    ...buildNormalArrows(backSites, scale, camera),
    ...buildCellMarks(backCells, scale),
    { kind: 'region', pieces: frontOutlines, color: 'page', opacity: FACE_OPACITY },
    ...buildCellMarks(frontCells, scale),
    ...buildNormalArrows(frontSites, scale, camera),
  ];
}
