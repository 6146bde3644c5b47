import type { LinearProgram } from '@/math/optimize/linearProgram';

import type { SliderControl } from '../model/controls';
import { getSeriesColor } from '../parts/seriesColors';
import { listVariableNames } from './formatProgram';

export function listObjectiveSliders({ sense, objective }: LinearProgram): SliderControl[] {
  return listVariableNames(objective.length).map((name, index) => ({
    kind: 'slider',
    label: `${sense === 'max' ? 'Profit on' : 'Cost of'} ${name}`,
    path: ['data', 'objective', index],
    color: 'yellow',
    min: -10,
    max: 10,
    step: 0.1,
  }));
}

export function listLimitSliders({ constraints }: LinearProgram): SliderControl[] {
  return constraints.map((_, index) => ({
    kind: 'slider',
    label: `Limit ${index + 1}`,
    path: ['data', 'constraints', index, 'limit'],
    color: getSeriesColor(index),
    min: 0,
    max: 30,
    step: 0.1,
  }));
}
