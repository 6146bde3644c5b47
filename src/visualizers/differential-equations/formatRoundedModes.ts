import type { Mode } from '@/math/laplace/modes';

import { formatModes } from '../parts/formatSolution';

function formatFactors(mode: Mode): string {
  return formatModes([{ ...mode, cosine: 1, sine: 0 }]);
}

/** Gives no formula if two modes round alike, as cos(1.414t) − cos(√2·t) would then read as 0. */
export function formatRoundedModes(modes: Mode[]): string {
  const areDistinct = new Set(modes.map(formatFactors)).size === modes.length;
  return areDistinct ? formatModes(modes) : 'terms too close to round';
}
