import { getModulus } from '@/math/complex/complexNumber';
import { clampValue } from '@/math/scalars';
import { isRadiusBelow } from '@/math/transforms/inverseZTransform';

import type {
  Transform,
  TransformState,
} from '../../differential-equations/laplace/transformProblem';
import type { ChoiceControl } from '../../model/controls';
import { MAX_MAGNITUDE } from '../../model/loadProblem';
import { setValues } from '../../model/state';
import { getSequence, MIN_RADIUS } from './sequenceProblem';
import { formatRegion } from './sequenceText';

/** In the outermost ring, z sits at this multiple of the inner radius. */
const OUTER_RING_FACTOR = 1.3;

/** Prefers the unit circle, where X is the discrete-time Fourier transform. */
function chooseRadius(innerRadius: number, outerRadius: number): number {
  if (isRadiusBelow(innerRadius, 1) && isRadiusBelow(1, outerRadius)) {
    return 1;
  }
  const radius = Number.isFinite(outerRadius)
    ? (innerRadius + outerRadius) / 2
    : OUTER_RING_FACTOR * innerRadius;
  return clampValue(radius, MIN_RADIUS, MAX_MAGNITUDE);
}

/** Offers every ring between the poles. Choosing one moves the point z into it. */
export function buildRegionControl(state: TransformState): ChoiceControl<Transform> {
  const { rightSided, leftSided, innerRadius } = getSequence(state);
  const moduli = [...rightSided, ...leftSided].map(({ pole }) => getModulus(pole));
  const innerRadii = [0, ...moduli]
    .sort((first, second) => first - second)
    .filter((radius, index, radii) => index === 0 || isRadiusBelow(radii[index - 1], radius));
  const ringStates = innerRadii.map((radius, index) =>
    setValues(state, { radius: chooseRadius(radius, innerRadii[index + 1] ?? Infinity) }),
  );
  return {
    kind: 'choice',
    label: 'Region of convergence',
    options: ringStates.map((ringState, index) => ({
      value: String(index),
      label: formatRegion(getSequence(ringState)),
    })),
    selected: String(innerRadii.filter((radius) => isRadiusBelow(radius, innerRadius)).length),
    select: (value) => ringStates[Number(value)],
  };
}
