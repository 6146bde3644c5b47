import { getRoundStep, roundToStep } from '@/math/scalars';

import type { SliderRange } from '../model/controls';

const MAX_NOTCH_COUNT = 400;

/** Fits a slider with a round step into [0, `limit`]. */
export function fitSliderRange(limit: number): SliderRange {
  const step = getRoundStep(limit / MAX_NOTCH_COUNT);
  const nearest = roundToStep(limit, step);
  return { min: 0, max: nearest > limit ? roundToStep(limit - step, step) : nearest, step };
}
