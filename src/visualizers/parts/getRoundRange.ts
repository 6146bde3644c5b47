import { getRoundStep, roundToStep } from '@/math/scalars';

import type { SliderRange } from '../model/controls';
import { clampMagnitude } from './snapping';

const MAX_SLIDER_STEP_COUNT = 200;

/** Spans [start, end] in round steps of at least `minStep`. */
export function getRoundRange(start: number, end: number, minStep = 0): SliderRange {
  const step = getRoundStep(Math.max(minStep, (end - start) / MAX_SLIDER_STEP_COUNT));
  return {
    min: clampMagnitude(roundToStep(start, step)),
    max: clampMagnitude(roundToStep(end, step)),
    step,
  };
}
