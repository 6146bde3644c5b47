import { ZERO_TOLERANCE } from '@/math/fields/pointDerivatives';

import type { ArrowsMark, ColorRole, Coordinates, CurveMark, RegionMark } from '../model/marks';

export interface SignColors {
  positive: ColorRole;
  negative: ColorRole;
}

export interface TintScale {
  colors: SignColors;
  /** The magnitude that gets `maxOpacity`. */
  reference: number;
  maxOpacity: number;
}

export const FLUX_COLORS: SignColors = { positive: 'coral', negative: 'blue' };
export const CIRCULATION_COLORS: SignColors = { positive: 'teal', negative: 'coral' };

const TINT_LEVEL_COUNT = 6;

/** Fills each outline in the colour of its value's sign, more strongly for a larger magnitude. */
export function buildSignedTints(
  outlines: Coordinates[],
  values: number[],
  { colors, reference, maxOpacity }: TintScale,
): RegionMark[] {
  'worklet';
  const marks: RegionMark[] = [];
  for (let level = -TINT_LEVEL_COUNT; level <= TINT_LEVEL_COUNT; level += 1) {
    const color = level > 0 ? colors.positive : colors.negative;
    const opacity = (maxOpacity * Math.abs(level)) / TINT_LEVEL_COUNT;
    marks.push({ kind: 'region', pieces: [], color, opacity });
  }
  for (let index = 0; index < values.length; index += 1) {
    const magnitude = Math.abs(values[index]);
    if (magnitude > ZERO_TOLERANCE) {
      const level = Math.ceil(TINT_LEVEL_COUNT * Math.min(1, magnitude / reference));
      marks[TINT_LEVEL_COUNT + (values[index] > 0 ? level : -level)].pieces.push(outlines[index]);
    }
  }
  return marks.filter(({ pieces }) => pieces.length > 0);
}

/** Groups the finite `pieces` by the sign of their values. Zero and NaN take the "quiet" colour. */
function groupBySign(
  pieces: Coordinates[],
  values: number[],
  colors: SignColors,
): { color: ColorRole; pieces: Coordinates[] }[] {
  'worklet';
  const roles: ColorRole[] = [colors.negative, 'quiet', colors.positive];
  const groups = roles.map((color) => ({ color, pieces: [] as Coordinates[] }));
  for (let index = 0; index < pieces.length; index += 1) {
    if (pieces[index].every(Number.isFinite)) {
      const sign = Math.abs(values[index]) > ZERO_TOLERANCE ? Math.sign(values[index]) : 0;
      groups[1 + sign].pieces.push(pieces[index]);
    }
  }
  return groups.filter((group) => group.pieces.length > 0);
}

export function buildSignedCurves(
  pieces: Coordinates[],
  values: number[],
  colors: SignColors,
  width: number,
): CurveMark[] {
  'worklet';
  return groupBySign(pieces, values, colors).map((group) => ({ kind: 'curve', ...group, width }));
}

/** Each of `arrows` holds four numbers. An arrow of zero length is omitted. */
export function buildSignedArrows(
  arrows: Coordinates[],
  values: number[],
  colors: SignColors,
  width: number,
): ArrowsMark[] {
  'worklet';
  return groupBySign(arrows, values, colors).map(({ color, pieces }) => ({
    kind: 'arrows',
    coordinates: pieces.filter((arrow) => arrow[0] !== arrow[2] || arrow[1] !== arrow[3]).flat(),
    color,
    width,
  }));
}
