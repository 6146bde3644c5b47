import { ZERO_TOLERANCE } from '@/math/fields/pointDerivatives';

import type { RegionMark } from '../model/marks';
import type { MeshStrip, SpaceMesh } from '../parts/spaceMesh';
import type { SignColors } from './signedMarks';

export interface TintedMesh extends SpaceMesh {
  /** For each cell, an integer that has the sign of its value and grows with its magnitude. */
  tintLevels: number[];
}

const MAX_TINT_LEVEL = 6;

/** `values` has one entry per vertex. A magnitude of `reference` or more gets the deepest tint. */
export function createTintedMesh(mesh: SpaceMesh, values: number[], reference: number): TintedMesh {
  const tintLevels = values.map((value, cell) => {
    const below = cell + mesh.verticesPerRow;
    const mean = (value + values[cell + 1] + values[below] + values[below + 1]) / 4;
    const level = Math.ceil(MAX_TINT_LEVEL * Math.min(1, Math.abs(mean) / reference));
    return Math.abs(mean) > ZERO_TOLERANCE ? Math.sign(mean) * level : 0;
  });
  return { ...mesh, tintLevels };
}

/** Fills `strips`, whose keys are tint levels, with one mark per level. */
export function buildTintMarks(
  strips: MeshStrip[],
  colors: SignColors,
  maxOpacity: number,
): RegionMark[] {
  'worklet';
  const marks: RegionMark[] = [];
  for (let level = -MAX_TINT_LEVEL; level <= MAX_TINT_LEVEL; level += 1) {
    const color = level > 0 ? colors.positive : colors.negative;
    const opacity = (maxOpacity * Math.abs(level)) / MAX_TINT_LEVEL;
    marks.push({ kind: 'region', pieces: [], color, opacity });
  }
  for (let index = 0; index < strips.length; index += 1) {
    const { key: level, outline } = strips[index];
    if (level !== 0) {
      marks[MAX_TINT_LEVEL + level].pieces.push(outline);
    }
  }
  return marks.filter(({ pieces }) => pieces.length > 0);
}
