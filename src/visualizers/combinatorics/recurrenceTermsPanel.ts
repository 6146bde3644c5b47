import { estimateTerms, type Recurrence } from '@/math/combinatorics/recurrenceTerms';
import { formatCompact } from '@/math/formatNumber';
import { clampValue, getRoundStep, roundToStep } from '@/math/scalars';
import { formatSubscript } from '@/math/unicodeScripts';

import type { Handle, LabelMark, Mark } from '../model/marks';
import { setAtPath, type State } from '../model/state';
import type { View, ViewFit } from '../model/view';
import type { HandleMove, Panel } from '../model/visualizer';
import { clampMagnitude } from '../parts/snapping';
import {
  TERMS_PANEL_HEIGHT,
  type RecurrenceProblem,
  type RecurrenceSolution,
} from './recurrenceProblem';

const LEFT_MARGIN_SHARE = 0.1;
const RIGHT_MARGIN_SHARE = 0.16;
/** Leaves room for a label beyond the tallest stem. */
const Y_MARGIN_SHARE = 0.32;
const MIN_VALUE_STEP = 0.1;
const MIN_SNAP_PX = 2;
/** With less room per term, only the last one is labelled. */
const MIN_LABEL_SPACING_PX = 23;
const MAX_SHORT_LABEL_LENGTH = 4;

function listVisibleTerms({ state, prepared }: RecurrenceProblem): number[] {
  'worklet';
  const termCount = state.values.n + 1;
  const isPreparedCurrent = JSON.stringify(state.data) === prepared.recurrenceJson;
  return isPreparedCurrent
    ? prepared.terms.slice(0, termCount)
    : estimateTerms(state.data, termCount);
}

function fitView(problem: RecurrenceProblem): ViewFit {
  'worklet';
  const { n } = problem.state.values;
  const terms = listVisibleTerms(problem);
  const min = Math.min(0, ...terms);
  const max = Math.max(1, ...terms);
  const yMargin = Y_MARGIN_SHARE * (max - min);
  return {
    xMin: -LEFT_MARGIN_SHARE * n,
    xMax: (1 + RIGHT_MARGIN_SHARE) * n,
    yMin: min - yMargin,
    yMax: max + yMargin,
  };
}

function buildLabelMarks(terms: number[], view: View): Mark[] {
  'worklet';
  const labels = terms.map((y, x): LabelMark => ({
    kind: 'label',
    x,
    y,
    text: formatCompact(y),
    color: 'ink',
    side: y < 0 ? 'below' : 'above',
  }));
  const hasRoom = view.xScale >= MIN_LABEL_SPACING_PX;
  return labels
    .reverse()
    .filter(({ text }, index) => index === 0 || (hasRoom && text.length <= MAX_SHORT_LABEL_LENGTH));
}

function buildMarks(problem: RecurrenceProblem, view: View): Mark[] {
  'worklet';
  const terms = listVisibleTerms(problem);
  // While a drag holds the view, a term can lie too far outside it for the renderer.
  const ySpan = view.yMax - view.yMin;
  const ys = terms.map((term) => clampValue(term, view.yMin - ySpan, view.yMax + ySpan));
  return [
    {
      kind: 'axes',
      x: { label: 'n', ticks: 'integer', minTick: 0 },
      y: { ticks: 'none' },
      hidesGrid: true,
    },
    {
      kind: 'curve',
      pieces: ys.map((y, x) => [x, 0, x, y]),
      color: 'accent',
      width: 2,
      opacity: 0.55,
    },
    {
      kind: 'points',
      coordinates: ys.flatMap((y, x) => [x, y]),
      color: 'accent',
      radius: 3.5,
      repelsLabels: true,
    },
    ...buildLabelMarks(terms, view),
  ];
}

function listHandles({ state }: RecurrenceProblem): Handle[] {
  'worklet';
  return state.data.initialValues.map((y, x) => ({
    id: `initial-${x}`,
    label: `Initial value a${formatSubscript(x)}`,
    x,
    y,
    color: 'teal',
  }));
}

function moveHandle(problem: RecurrenceProblem, move: HandleMove, view: View): State<Recurrence> {
  'worklet';
  const index = listHandles(problem).findIndex(({ id }) => id === move.handleId);
  const step = Math.max(MIN_VALUE_STEP, getRoundStep(MIN_SNAP_PX / view.yScale));
  const value = clampMagnitude(roundToStep(move.y, step));
  return setAtPath(problem.state, ['data', 'initialValues', index], value);
}

export const recurrenceTermsPanel: Panel<Recurrence, RecurrenceSolution> = {
  frame: { left: 0, top: 0, width: 1, height: TERMS_PANEL_HEIGHT },
  fitView,
  refitsLive: true,
  buildMarks,
  listHandles,
  moveHandle,
};
