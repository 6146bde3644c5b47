import { InputError } from '@/math/InputError';

import type { ParamControl } from '../model/controls';
import type { ColorRole } from '../model/marks';
import { getRoundRange } from '../parts/getRoundRange';

/** The least standard deviation, rate or interval width that a plot can resolve. */
export const MIN_SCALE = 1e-6;

const UNIFORM_STEP = 0.1;
const UNIFORM_SLIDER_SPAN = 10;

export function checkUniformEnds({ a, b }: Record<string, number>): void {
  if (b - a < MIN_SCALE) {
    throw new InputError('The end b must be greater than the start a');
  }
}

/** Lists sliders for the ends of a uniform distribution, with ranges that keep a below b. */
export function listUniformSliders(
  { a, b }: Record<string, number>,
  color: ColorRole,
): ParamControl[] {
  const startRange = getRoundRange(b - UNIFORM_SLIDER_SPAN, b - UNIFORM_STEP, UNIFORM_STEP);
  const endRange = getRoundRange(a + UNIFORM_STEP, a + UNIFORM_SLIDER_SPAN, UNIFORM_STEP);
  return [
    { kind: 'param', key: 'a', color, ...startRange },
    { kind: 'param', key: 'b', color, ...endRange },
  ];
}
