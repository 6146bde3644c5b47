import { formatCompact } from '@/math/formatNumber';
import type { Interval } from '@/math/statistics/distribution';
import {
  createStatisticDensity,
  findAcceptanceRegion,
  getExtremeness,
  getLessExtremeInterval,
} from '@/math/statistics/meanTest';

import type { Coordinates, Mark } from '../../model/marks';
import type { View } from '../../model/view';
import { getReachableX } from '../../parts/graphHandles';
import { closeToAxis } from '../../parts/shapes';
import { traceSmoothGraph } from '../../parts/smoothGraph';
import { buildAreaMarks } from '../densityMarks';
import { CRITICAL_LINE_TOP_Y, NULL_BASELINE_Y, SAMPLE_HANDLE_Y } from './testLayout';
import { createTest, standardizeMean, type TestProblem, type TestState } from './testProblem';

const CAPTION_INSET_PX = 16;
const CAPTION_LINE_HEIGHT_PX = 17;
const CAPTION_TOP_GAP_PX = 32;
const CAPTION_SIZE_PX = 12;
const HATCH_SPACING_PX = 4;
const MEAN_DIGITS = 6;
const CRITICAL_VALUE_DIGITS = 4;

function traceTails(
  getDensity: (x: number) => number,
  { start, end }: Interval,
  view: View,
): Coordinates[] {
  'worklet';
  return [
    ...traceSmoothGraph(getDensity, -Infinity, start, view),
    ...traceSmoothGraph(getDensity, end, Infinity, view),
  ];
}

function raiseToNullBaseline(pieces: Coordinates[]): Coordinates[] {
  'worklet';
  return pieces.map((piece) =>
    piece.map((value, index) => (index % 2 === 0 ? value : value + NULL_BASELINE_Y)),
  );
}

/** Draws the critical values across both curves, and names the side that rejects. */
function buildRejectionMarks({ start, end }: Interval, view: View): Mark[] {
  'worklet';
  const criticalValues = [start, end].filter((x) => x > view.xMin && x < view.xMax);
  const labels = criticalValues.flatMap((x): Mark[] => {
    const label = { kind: 'label', x, y: NULL_BASELINE_Y, color: 'coral' } as const;
    const text = formatCompact(x, CRITICAL_VALUE_DIGITS);
    return x === end
      ? [
          { ...label, text, side: 'belowLeft' },
          { ...label, text: 'reject →', side: 'belowRight' },
        ]
      : [
          { ...label, text, side: 'belowRight' },
          { ...label, text: '← reject', side: 'belowLeft' },
        ];
  });
  const pieces = criticalValues.map((x) => [x, 0, x, CRITICAL_LINE_TOP_Y]);
  return [{ kind: 'curve', pieces, color: 'coral', width: 1.5, dashed: true }, ...labels];
}

/** Traces vertical lines that fill the area under the density outside `interval`. */
function traceTailHatching(
  getDensity: (x: number) => number,
  { start, end }: Interval,
  view: View,
): Coordinates[] {
  'worklet';
  const lines: Coordinates[] = [];
  for (let offsetPx = 0; offsetPx <= view.width; offsetPx += HATCH_SPACING_PX) {
    const x = view.xMin + offsetPx / view.xScale;
    if (x <= start || x >= end) {
      lines.push([x, NULL_BASELINE_Y, x, NULL_BASELINE_Y + getDensity(x)]);
    }
  }
  return lines;
}

/** The areas α and p overlap, so one is tinted and the other hatched. */
function buildNullMarks(state: TestState, acceptance: Interval, view: View): Mark[] {
  'worklet';
  const test = createTest(state);
  const getDensity = createStatisticDensity(test, 0);
  const statistic = standardizeMean(state, state.values.sampleMean);
  const lessExtreme = getLessExtremeInterval(test, getExtremeness(test, statistic));
  const alphaAreas = raiseToNullBaseline(closeToAxis(traceTails(getDensity, acceptance, view)));
  const hatching = traceTailHatching(getDensity, lessExtreme, view);
  const graph = raiseToNullBaseline(traceSmoothGraph(getDensity, -Infinity, Infinity, view));
  const x = getReachableX(statistic, view);
  const text = `${state.data.statistic} = ${formatCompact(statistic)}`;
  return [
    {
      kind: 'curve',
      pieces: raiseToNullBaseline([[view.xMin, 0, view.xMax, 0]]),
      color: 'quiet',
      width: 1,
    },
    { kind: 'region', pieces: alphaAreas, color: 'coral', opacity: 0.6 },
    { kind: 'curve', pieces: hatching, color: 'yellow', width: 1.25 },
    { kind: 'curve', pieces: graph, color: 'ink', width: 1.5 },
    {
      kind: 'curve',
      pieces: x === statistic ? [[x, NULL_BASELINE_Y, x, SAMPLE_HANDLE_Y]] : [],
      color: 'yellow',
      width: 2,
    },
    {
      kind: 'label',
      text,
      x,
      y: SAMPLE_HANDLE_Y,
      color: 'yellow',
      side: statistic < 0 ? 'left' : 'right',
    },
  ];
}

/** Draws the statistic's density at the true mean, with a colour key on its emptier side. */
function buildTrueMeanMarks(state: TestState, acceptance: Interval, view: View): Mark[] {
  'worklet';
  const { trueMean } = state.values;
  const shift = standardizeMean(state, trueMean);
  const getDensity = createStatisticDensity(createTest(state), shift);
  const inset = CAPTION_INSET_PX / view.xScale;
  const entries = [
    { text: `If μ = ${formatCompact(trueMean, MEAN_DIGITS)}`, color: 'ink' },
    { text: 'Type II, β', color: 'accent' },
    { text: 'Power', color: 'teal' },
  ] as const;
  const captions = entries.map((entry, index): Mark => ({
    kind: 'text',
    ...entry,
    x: shift >= 0 ? view.xMin + inset : view.xMax - inset,
    y: NULL_BASELINE_Y - (CAPTION_TOP_GAP_PX + index * CAPTION_LINE_HEIGHT_PX) / view.yScale,
    align: shift >= 0 ? 'left' : 'right',
    size: CAPTION_SIZE_PX,
    hasBackdrop: true,
  }));
  return [
    ...buildAreaMarks(
      traceSmoothGraph(getDensity, acceptance.start, acceptance.end, view),
      'accent',
      0.4,
    ),
    ...buildAreaMarks(traceTails(getDensity, acceptance, view), 'teal', 0.3),
    ...captions,
  ];
}

export function buildTestMarks({ state }: TestProblem, view: View): Mark[] {
  'worklet';
  const acceptance = findAcceptanceRegion(createTest(state));
  return [
    ...buildRejectionMarks(acceptance, view),
    { kind: 'axes', x: { label: state.data.statistic }, y: { ticks: 'none' }, hidesGrid: true },
    ...buildNullMarks(state, acceptance, view),
    ...buildTrueMeanMarks(state, acceptance, view),
    {
      kind: 'legend',
      entries: [
        { text: `H₀: μ = ${formatCompact(state.values.nullMean, MEAN_DIGITS)}`, color: 'ink' },
        { text: 'Type I, α', color: 'coral' },
        { text: 'p-value', color: 'yellow' },
      ],
    },
  ];
}
