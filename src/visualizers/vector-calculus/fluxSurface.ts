import { evaluateOnElements, multiplyByMeasures } from '@/math/fields/elementBatch';
import type { Element, Patch } from '@/math/fields/parametrization';
import { ZERO_TOLERANCE } from '@/math/fields/pointDerivatives';
import type { Vector3 } from '@/math/vector3';

import type { Coordinates, Mark } from '../model/marks';
import { getReferenceMagnitude } from '../parts/fieldArrows';
import {
  facesViewer,
  projectSpaceCoordinates,
  type SpaceCamera,
  type SpaceCoordinates,
} from '../parts/spaceCamera';
import { listMeshCells, type MeshCells } from '../parts/spaceMesh';
import { getFluxIntegrand, samplePatch, type FluxProblem } from './fluxModel';
import { traceSpaceArrow } from './fluxProbe';
import {
  buildSignedArrows,
  buildSignedTints,
  type SignColors,
  type TintScale,
} from './signedMarks';

/** The counts are of cells. An arrow stands on every `arrowStride`-th row and column. */
interface MeshSize {
  rowCount: number;
  columnCount: number;
  arrowStride: number;
}

interface ArrowSite {
  element: Element;
  /** The normal component of the field. */
  density: number;
}

interface PatchMesh {
  front: MeshCells;
  back: MeshCells;
  arrowSites: ArrowSite[];
}

/** For each shape, the mesh of the top and then the mesh of each side. */
const MESH_SIZES: Record<string, MeshSize[]> = {
  sphere: [{ rowCount: 10, columnCount: 20, arrowStride: 2 }],
  cap: [{ rowCount: 8, columnCount: 20, arrowStride: 2 }],
  cylinder: [
    { rowCount: 6, columnCount: 21, arrowStride: 3 },
    { rowCount: 3, columnCount: 21, arrowStride: 3 },
  ],
  box: [
    { rowCount: 6, columnCount: 6, arrowStride: 2 },
    { rowCount: 4, columnCount: 6, arrowStride: 2 },
  ],
};

const ARROW_LENGTH_PX = 26;
const TINT_OPACITY = 0.5;

function createPatchMesh(
  { state, prepared }: FluxProblem,
  patch: Patch,
  { rowCount, columnCount, arrowStride }: MeshSize,
  camera: SpaceCamera,
): PatchMesh {
  'worklet';
  const elements = samplePatch(patch, rowCount, columnCount);
  const integrand = getFluxIntegrand(state.data, prepared.field);
  const densities = multiplyByMeasures(
    evaluateOnElements(integrand, state.values, elements),
    elements,
  );
  const coordinates: SpaceCoordinates = [];
  for (let index = 0; index < elements.length; index += 1) {
    const { point, measure } = elements[index];
    densities[index] /= Math.hypot(measure[0], measure[1], measure[2]);
    coordinates.push(point[0], point[1], point[2]);
  }
  const cells = listMeshCells(
    projectSpaceCoordinates(camera, coordinates),
    densities,
    columnCount + 1,
  );
  const arrowSites: ArrowSite[] = [];
  // A side has no cells where the top meets the base, as in a cone.
  const hasCells = cells.front.values.length + cells.back.values.length > 0;
  for (let row = 1; hasCells && row < rowCount; row += arrowStride) {
    for (let column = 1; column < columnCount; column += arrowStride) {
      const index = row * (columnCount + 1) + column;
      arrowSites.push({ element: elements[index], density: densities[index] });
    }
  }
  return { ...cells, arrowSites };
}

function buildCellMarks(cellGroups: MeshCells[], scale: TintScale): Mark[] {
  'worklet';
  const outlines = cellGroups.flatMap((cells) => cells.outlines);
  const densities = cellGroups.flatMap((cells) => cells.values);
  return [
    { kind: 'region', pieces: outlines, color: 'page', opacity: 0.8 },
    ...buildSignedTints(outlines, densities, scale),
    { kind: 'curve', pieces: outlines, closed: true, color: 'quiet', width: 0.75, opacity: 0.4 },
  ];
}

/** An inward arrow ends on the surface, so that the surface does not hide it. */
function buildNormalArrows(sites: ArrowSite[], scale: TintScale, camera: SpaceCamera): Mark[] {
  'worklet';
  const visibleSites = sites.filter(
    ({ element, density }) =>
      Math.abs(density) > ZERO_TOLERANCE && facesViewer(camera, element.measure as Vector3),
  );
  const arrows = visibleSites.map(({ element, density }): Coordinates => {
    const lengthPx = ARROW_LENGTH_PX * Math.sqrt(Math.min(1, Math.abs(density) / scale.reference));
    const arrow = traceSpaceArrow(camera, element.point, element.measure as Vector3, lengthPx);
    return density > 0 ? arrow : [arrow[2], arrow[3], arrow[0], arrow[1]];
  });
  return buildSignedArrows(
    arrows,
    visibleSites.map(({ density }) => density),
    scale.colors,
    1.5,
  );
}

/** Draws `patches`, the top first, tinted by the normal component of the field. */
export function buildSurfaceMarks(
  problem: FluxProblem,
  patches: Patch[],
  colors: SignColors,
  camera: SpaceCamera,
): { back: Mark[]; front: Mark[] } {
  'worklet';
  const { shape, theorem } = problem.state.data;
  const meshes = patches.map((patch, index) =>
    createPatchMesh(problem, patch, MESH_SIZES[shape][Math.min(index, 1)], camera),
  );
  const sites = meshes.flatMap((mesh) => mesh.arrowSites);
  const reference = getReferenceMagnitude(sites.map(({ density }) => density));
  const scale = { colors, reference, maxOpacity: TINT_OPACITY };
  const backCells = meshes.map((mesh) => mesh.back);
  const frontCells = meshes.map((mesh) => mesh.front);
  return {
    // A closed surface hides its own back.
    back: theorem === 'stokes' && shape !== 'sphere' ? buildCellMarks(backCells, scale) : [],
    front: [...buildCellMarks(frontCells, scale), ...buildNormalArrows(sites, scale, camera)],
  };
}
