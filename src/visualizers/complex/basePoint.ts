import type { Complex } from '@/math/complex/complexNumber';

import type { ParamControl } from '../model/controls';
import type { ColorRole, Handle } from '../model/marks';
import type { State } from '../model/state';

export const BASE_POINT_COLOR: ColorRole = 'yellow';

/** The content row declares the params `x0` and `y0` of the point z₀. */
export const BASE_POINT_SLIDERS: ParamControl[] = [
  { kind: 'param', key: 'x0', color: BASE_POINT_COLOR },
  { kind: 'param', key: 'y0', color: BASE_POINT_COLOR },
];

export function getBasePoint({ values }: State<unknown>): Complex {
  'worklet';
  return { re: values.x0, im: values.y0 };
}

export function getBasePointHandle({ values }: State<unknown>): Handle {
  'worklet';
  return { id: 'z0', label: 'The point z₀', x: values.x0, y: values.y0, color: BASE_POINT_COLOR };
}
