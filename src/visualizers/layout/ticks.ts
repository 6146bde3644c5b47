import { getRoundStep, roundToStep } from '@/math/scalars';

import type { AxisOptions } from '../model/marks';

const MIN_TICK_SPACING_PX = 36;

export function listTicks(
  min: number,
  max: number,
  scale: number,
  options?: AxisOptions,
): number[] {
  'worklet';
  if (options?.ticks === 'none') {
    return [];
  }
  const minStep = options?.ticks === 'integer' ? 1 : 0;
  const step = Math.max(minStep, getRoundStep(MIN_TICK_SPACING_PX / scale));
  const ticks: number[] = [];
  const start = Math.max(min, options?.minTick ?? min);
  for (let multiple = Math.ceil(start / step); multiple * step <= max; multiple += 1) {
    ticks.push(roundToStep(multiple * step, step));
  }
  return ticks;
}
