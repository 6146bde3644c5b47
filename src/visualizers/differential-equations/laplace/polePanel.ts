import type { Complex } from '@/math/complex/complexNumber';
import { mergePoles } from '@/math/laplace/partialFractions';
import { clampValue } from '@/math/scalars';

import type { Handle, Mark } from '../../model/marks';
import { setAtPath } from '../../model/state';
import type { View, ViewFit } from '../../model/view';
import type { HandleMove } from '../../model/visualizer';
import { fitBounds } from '../../parts/fitting';
import { formatRoot } from '../../parts/formatSolution';
import { buildPoleMarks, type PoleStyle } from '../../parts/poleMarks';
import { snapRoot } from '../../parts/rootDragging';
import { getSeriesColor } from '../../parts/seriesColors';
import {
  getAbscissa,
  listModes,
  listPolePoints,
  listPoles,
  type TransformPanel,
  type TransformProblem,
  type TransformState,
} from './transformProblem';

const FRAME = { left: 0, top: 0, width: 1, height: 0.54 };
const POLE_STYLE: PoleStyle = { crossRadiusPx: 5, haloRadiusPx: 13, strokeWidth: 3 };
const MIN_HEIGHT_RATIO = 2;
const CORNER_INSET_PX = 4;
/** Room to drag into on each side, as a share of the poles' extent. */
const DRAG_MARGIN_SHARE = 0.35;

function fitView({ state, prepared }: TransformProblem): ViewFit {
  const points = [...listPoles(state.data), ...prepared.zeros];
  const xs = [0, ...points.map(({ re }) => re)];
  const ys = points.map(({ im }) => im);
  const margin = DRAG_MARGIN_SHARE * (Math.max(...[...xs, ...ys].map(Math.abs)) || 1);
  const minHeights = state.data.poles.map(({ re }) => MIN_HEIGHT_RATIO * Math.abs(re));
  const height = Math.max(...ys, ...minHeights) + margin;
  return fitBounds([Math.min(...xs) - margin, Math.max(...xs) + margin], [-height, height]);
}

function buildZeroLabels(zeros: Complex[]): Mark[] {
  'worklet';
  return zeros
    .filter(({ im }) => im >= 0)
    .map(({ re, im }) => ({
      kind: 'label',
      text: 'zero',
      x: re,
      y: im,
      color: 'quiet',
      side: 'aboveRight',
    }));
}

function buildConvergenceLabel(view: View): Mark {
  'worklet';
  const x = view.xMax - CORNER_INSET_PX / view.xScale;
  const y = view.yMin + CORNER_INSET_PX / view.yScale;
  return { kind: 'label', text: 'converges', x, y, color: 'accent', side: 'aboveLeft' };
}

function buildMarks({ state, prepared }: TransformProblem, view: View): Mark[] {
  'worklet';
  const abscissa = clampValue(getAbscissa(listModes(state.data)), view.xMin, view.xMax);
  const upperPoles = mergePoles(listPoles(state.data)).filter(({ im }) => im >= 0);
  const labels = upperPoles.map((pole): Mark => ({
    kind: 'label',
    text: formatRoot(pole) + (pole.multiplicity > 1 ? `, order ${pole.multiplicity}` : ''),
    x: pole.re,
    y: pole.im,
    color: 'ink',
    side: pole.im === 0 ? 'aboveRight' : 'left',
  }));
  const zeroCoordinates = prepared.zeros.flatMap(({ re, im }) => [re, im]);
  return [
    {
      kind: 'rects',
      coordinates: [abscissa, view.yMin, view.xMax, view.yMax],
      color: 'accent',
      opacity: 0.12,
    },
    { kind: 'axes', x: { label: 'Re s' }, hidesGrid: true },
    { kind: 'points', coordinates: zeroCoordinates, color: 'ink', radius: 6, open: true },
    ...state.data.poles.flatMap((pole, index) =>
      buildPoleMarks(listPolePoints(pole), getSeriesColor(index), POLE_STYLE, view),
    ),
    { kind: 'legend', entries: [{ text: 'Poles', color: 'ink' }] },
    ...labels,
    ...buildZeroLabels(prepared.zeros),
    ...(abscissa < view.xMax ? [buildConvergenceLabel(view)] : []),
  ];
}

/** A handle's id is its factor's index, followed by " conjugate" for the lower pole of a pair. */
function listHandles({ state }: TransformProblem): Handle[] {
  'worklet';
  return state.data.poles.flatMap(({ re, im }, index) => {
    const upper = { id: String(index), label: `Pole ${index + 1}`, x: re, y: im ?? 0 };
    const lower = {
      id: `${index} conjugate`,
      label: `${upper.label}, conjugate`,
      x: re,
      y: -upper.y,
    };
    return im === undefined ? [upper] : [upper, lower];
  });
}

function moveHandle({ state }: TransformProblem, move: HandleMove, view: View): TransformState {
  'worklet';
  const index = Number.parseInt(move.handleId, 10);
  const pole = snapRoot({ x: move.x, y: Math.abs(move.y) }, view);
  const isPair = state.data.poles[index].im !== undefined;
  return setAtPath(state, ['data', 'poles', index], isPair ? pole : { re: pole.re });
}

export const polePanel: TransformPanel = {
  frame: FRAME,
  fitView,
  buildMarks,
  listHandles,
  moveHandle,
};
