import { evaluateOnElements, multiplyByMeasures } from '@/math/fields/elementBatch';
import type { Patch } from '@/math/fields/parametrization';
import { ZERO_TOLERANCE } from '@/math/fields/pointDerivatives';
import type { Solid } from '@/math/fields/solids';
import type { VectorField } from '@/math/fields/vectorField';
import { computeNorm } from '@/math/linear/realMatrix';
import { normalizeVector, type Vector3 } from '@/math/vector3';

import type { State } from '../../model/state';
import { getReferenceMagnitude } from '../../parts/fieldArrows';
import type { SpaceMesh } from '../../parts/spaceMesh';
import { createTintedMesh } from '../meshTints';
import {
  getFluxIntegrand,
  samplePatch,
  type ArrowSite,
  type FluxData,
  type FluxSurface,
} from './fluxModel';

interface FaceSamples {
  mesh: SpaceMesh;
  /** The normal component of the field at each vertex. */
  densities: number[];
  arrows: { point: Vector3; normal: Vector3; density: number }[];
}

const ROUND_COLUMN_COUNT = 24;
const FLAT_COLUMN_COUNT = 8;
const SIDE_ROW_COUNT = 4;
const TOP_ROW_COUNTS = { sphere: 12, cap: 8, cylinder: 6, box: 8 };

/** Lists the vertices that carry an arrow: those of every second row, and fewer near a pole. */
function listArrowIndices(isRound: boolean, rowCount: number, columnCount: number): number[] {
  const indices: number[] = [];
  for (let row = 1; row < rowCount; row += 2) {
    const stride = isRound && row === 1 ? 6 : 3;
    for (let column = 1; column < columnCount; column += stride) {
      indices.push(row * (columnCount + 1) + column);
    }
  }
  return indices;
}

function sampleFace(
  { values, data }: State<FluxData>,
  field: VectorField,
  solid: Solid,
  patch: Patch,
): FaceSamples {
  const isTop = patch === solid.top;
  const rowCount = isTop ? TOP_ROW_COUNTS[data.shape] : SIDE_ROW_COUNT;
  const columnCount = patch.isPeriodic ? ROUND_COLUMN_COUNT : FLAT_COLUMN_COUNT;
  const elements = samplePatch(patch, rowCount, columnCount);
  const areaVectors = elements.map(({ measure }) => measure as Vector3);
  const components = evaluateOnElements(getFluxIntegrand(data, field), values, elements);
  const densities = multiplyByMeasures(components, elements).map((flux, index) => {
    const area = computeNorm(areaVectors[index]);
    return area > 0 ? flux / area : 0;
  });
  const arrows = listArrowIndices(isTop && patch.isPeriodic, rowCount, columnCount)
    .filter((index) => Math.abs(densities[index]) > ZERO_TOLERANCE)
    .map((index) => ({
      point: elements[index].point,
      normal: normalizeVector(areaVectors[index]),
      density: densities[index],
    }));
  const coordinates = elements.flatMap(({ point }) => point);
  return { mesh: { coordinates, verticesPerRow: columnCount + 1 }, densities, arrows };
}

/** Tints and arrows have one scale on all of `patches`, which are faces of `solid`. */
export function createFluxSurface(
  state: State<FluxData>,
  field: VectorField,
  solid: Solid,
  patches: Patch[],
): FluxSurface {
  const faces = patches.map((patch) => sampleFace(state, field, solid, patch));
  const arrows = faces.flatMap((face) => face.arrows);
  const reference = getReferenceMagnitude(arrows.map(({ density }) => density));
  return {
    meshes: faces.map(({ mesh, densities }) => createTintedMesh(mesh, densities, reference)),
    arrowSites: arrows.map(({ point, normal, density }): ArrowSite => ({
      point,
      normal,
      lengthShare: Math.sign(density) * Math.sqrt(Math.min(1, Math.abs(density) / reference)),
    })),
  };
}
