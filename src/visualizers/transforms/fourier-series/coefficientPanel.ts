import { clampValue } from '@/math/scalars';
import { MAX_HARMONIC } from '@/math/transforms/fourierSeries';

import type { ColorRole, Coordinates, Handle, Mark, Point } from '../../model/marks';
import { setValues } from '../../model/state';
import type { View, ViewFit } from '../../model/view';
import { fitInterval } from '../../parts/fitting';
import { addTextMargins, LOWER_FRAME } from '../../parts/panelLayout';
import { addVerticalMargins } from '../../parts/verticalMargins';
import type { SeriesPanel, SeriesProblem, SeriesState } from './seriesProblem';

const BAR_RADIUS = 0.36;
const MIN_VISIBLE_HARMONIC = 20;
/** The room to drag into, as a multiple of the harmonic count. */
const DRAG_ROOM_FACTOR = 1.5;
const SIDE_MARGIN_SHARE = 0.1;
const VERTICAL_MARGIN_SHARE = 0.1;
const HANDLE_HEIGHT_SHARE = 0.58;
/** The cutoff lies between the last kept harmonic and the next. */
const CUTOFF_OFFSET = 0.5;

function fitView({ state, prepared: { series } }: SeriesProblem): ViewFit {
  const lastHarmonic = clampValue(
    DRAG_ROOM_FACTOR * state.values.harmonics,
    MIN_VISIBLE_HARMONIC,
    MAX_HARMONIC,
  );
  const margin = SIDE_MARGIN_SHARE * lastHarmonic;
  const [yMin, yMax] = fitInterval([0, ...series.cosines, ...series.sines]);
  const bounds = { xMin: -margin, xMax: lastHarmonic + margin, yMin, yMax };
  return addTextMargins(addVerticalMargins(bounds, VERTICAL_MARGIN_SHARE), LOWER_FRAME);
}

/** A bar takes the `side` half of its slot where `otherCoefficients` needs the other half. */
function buildBars(
  coefficients: number[],
  otherCoefficients: number[],
  { side, color, harmonicCount }: { side: 1 | -1; color: ColorRole; harmonicCount: number },
): Mark[] {
  'worklet';
  const kept: Coordinates = [];
  const omitted: Coordinates = [];
  coefficients.forEach((coefficient, n) => {
    if (coefficient !== 0) {
      const innerX = otherCoefficients[n] === 0 ? n - side * BAR_RADIUS : n;
      (n <= harmonicCount ? kept : omitted).push(innerX, 0, n + side * BAR_RADIUS, coefficient);
    }
  });
  return [
    { kind: 'rects', coordinates: omitted, color, opacity: 0.35 },
    { kind: 'rects', coordinates: kept, color },
  ];
}

function getCutoffPoint({ values }: SeriesState, view: View): Point {
  'worklet';
  return {
    x: values.harmonics + CUTOFF_OFFSET,
    y: view.yMin + HANDLE_HEIGHT_SHARE * (view.yMax - view.yMin),
  };
}

function buildMarks({ state, prepared }: SeriesProblem, view: View): Mark[] {
  'worklet';
  const { cosines, sines } = prepared.series;
  const harmonicCount = state.values.harmonics;
  const { x, y } = getCutoffPoint(state, view);
  return [
    { kind: 'axes', x: { label: 'n', ticks: 'integer', minTick: 0 }, hidesGrid: true },
    ...buildBars(cosines, sines, { side: -1, color: 'blue', harmonicCount }),
    ...buildBars(sines, cosines, { side: 1, color: 'teal', harmonicCount }),
    { kind: 'curve', pieces: [[x, view.yMin, x, view.yMax]], color: 'accent', width: 1.5 },
    {
      kind: 'legend',
      entries: [
        { text: 'aₙ cos', color: 'blue' },
        { text: 'bₙ sin', color: 'teal' },
      ],
    },
    { kind: 'label', text: `N = ${harmonicCount}`, x, y, color: 'accent', side: 'right' },
  ];
}

function listHandles({ state }: SeriesProblem, view: View): Handle[] {
  'worklet';
  return [
    { id: 'harmonics', label: 'Last harmonic', color: 'accent', ...getCutoffPoint(state, view) },
  ];
}

function moveCutoff({ state }: SeriesProblem, { x }: Point): SeriesState {
  'worklet';
  return setValues(state, {
    harmonics: clampValue(Math.round(x - CUTOFF_OFFSET), 0, MAX_HARMONIC),
  });
}

export const coefficientPanel: SeriesPanel = {
  frame: LOWER_FRAME,
  fitView,
  buildMarks,
  listHandles,
  moveHandle: moveCutoff,
};
