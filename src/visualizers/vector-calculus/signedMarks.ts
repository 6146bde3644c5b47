import { ZERO_TOLERANCE } from '@/math/fields/pointDerivatives';

import type { ArrowsMark, ColorRole, Coordinates, CurveMark } from '../model/marks';

export interface SignColors {
  positive: ColorRole;
  negative: ColorRole;
}

export const FLUX_COLORS: SignColors = { positive: 'coral', negative: 'blue' };
export const CIRCULATION_COLORS: SignColors = { positive: 'teal', negative: 'coral' };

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
