import type { LinearProgram } from '@/math/optimize/linearProgram';
import { removeItemAt } from '@/math/removeItemAt';

import type { SliderControl, SliderRange } from '../model/controls';
import { MAX_MAGNITUDE } from '../model/loadProblem';
import { getSeriesColor } from '../parts/seriesColors';

const OBJECTIVE_RANGE: SliderRange = { min: -10, max: 10, step: 0.1 };
const LIMIT_RANGE: SliderRange = { min: 0, max: 30, step: 0.1 };

/**
 * Widens `range` by a power of ten to suit `values`. The slider's own value, at `index`, is left
 * out, so that the range holds still while it is dragged.
 */
export function scaleSliderRange(range: SliderRange, values: number[], index: number): SliderRange {
  const magnitudes = removeItemAt(values, index).map(Math.abs);
  const factor = 10 ** Math.ceil(Math.log10(Math.max(range.max, ...magnitudes) / range.max));
  return {
    min: range.min * factor,
    max: Math.min(range.max * factor, MAX_MAGNITUDE),
    step: range.step * factor,
  };
}

export function listObjectiveSliders(
  { sense, objective }: LinearProgram,
  names: string[],
): SliderControl[] {
  return names.map((name, index) => ({
    kind: 'slider',
    label: `${sense === 'max' ? 'Profit on' : 'Cost of'} ${name}`,
    path: ['data', 'objective', index],
    color: 'yellow',
    ...scaleSliderRange(OBJECTIVE_RANGE, objective, index),
  }));
}

export function listLimitSliders({ constraints }: LinearProgram): SliderControl[] {
  const limits = constraints.map(({ limit }) => limit);
  return limits.map((_, index) => ({
    kind: 'slider',
    label: `Limit ${index + 1}`,
    path: ['data', 'constraints', index, 'limit'],
    color: getSeriesColor(index),
    ...scaleSliderRange(LIMIT_RANGE, limits, index),
  }));
}
