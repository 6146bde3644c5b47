import { createFromPolar } from '@/math/complex/complexNumber';
import { mergePoles } from '@/math/laplace/partialFractions';
import type { Sequence } from '@/math/transforms/inverseZTransform';

import {
  listPolePoints,
  listPoles,
  type TransformProblem,
} from '../../differential-equations/laplace/transformProblem';
import type { Mark } from '../../model/marks';
import type { View } from '../../model/view';
import { buildPoleMarks, type PoleStyle } from '../../parts/poleMarks';
import { getSeriesColor } from '../../parts/seriesColors';
import { traceArc, traceCircle } from '../../parts/shapes';
import { getSequence } from './sequenceProblem';
import { formatRegion } from './sequenceText';

const ORIGIN = { x: 0, y: 0 };
const POLE_STYLE: PoleStyle = { crossRadiusPx: 4.5, haloRadiusPx: 12, strokeWidth: 3 };

function buildRegionMarks({ innerRadius, outerRadius }: Sequence, view: View): Mark[] {
  'worklet';
  const coveringRadius = 2 * Math.max(-view.xMin, view.xMax, -view.yMin, view.yMax);
  const outerEdge = traceCircle(ORIGIN, Math.min(outerRadius, coveringRadius));
  // The opposite winding cuts the hole.
  const innerEdge = traceArc(ORIGIN, Math.min(innerRadius, coveringRadius), 2 * Math.PI, 0);
  const edges = [innerRadius, outerRadius]
    .filter((radius) => radius > 0 && radius < coveringRadius)
    .map((radius) => traceCircle(ORIGIN, radius));
  return [
    { kind: 'region', pieces: [outerEdge.concat(innerEdge)], color: 'accent', opacity: 0.18 },
    { kind: 'curve', pieces: edges, color: 'accent', width: 1.5 },
  ];
}

export function buildPlaneMarks({ state, prepared }: TransformProblem, view: View): Mark[] {
  'worklet';
  const sequence = getSequence(state);
  const point = createFromPolar(state.values.radius, state.values.angle);
  const orderLabels = mergePoles(listPoles(state.data))
    .filter(({ im, multiplicity }) => im >= 0 && multiplicity > 1)
    .map(({ re, im, multiplicity }): Mark => ({
      kind: 'label',
      text: `order ${multiplicity}`,
      x: re,
      y: im,
      color: 'ink',
      side: 'above',
    }));
  const zeroCoordinates = prepared.zeros.flatMap(({ re, im }) => [re, im]);
  return [
    ...buildRegionMarks(sequence, view),
    { kind: 'axes', x: { label: 'Re z' }, y: { ticks: 'none' }, hidesGrid: true },
    { kind: 'curve', pieces: [traceCircle(ORIGIN, 1)], color: 'ink', width: 1.25, dashed: true },
    { kind: 'points', coordinates: zeroCoordinates, color: 'ink', radius: 5, open: true },
    ...state.data.poles.flatMap((pole, index) =>
      buildPoleMarks(listPolePoints(pole), getSeriesColor(index), POLE_STYLE, view),
    ),
    { kind: 'legend', entries: [{ text: formatRegion(sequence), color: 'accent' }] },
    { kind: 'label', text: 'z', x: point.re, y: point.im, color: 'yellow', side: 'left' },
    ...orderLabels,
  ];
}
