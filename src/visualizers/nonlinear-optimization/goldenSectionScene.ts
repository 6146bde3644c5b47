import { bindFunction } from '@/math/expression/evaluateExpression';
import type { Reduction } from '@/math/nonlinear/goldenSection';
import { evaluateValueAt } from '@/math/pointEvaluation';
import { sampleExpression } from '@/math/sampling/sampleCurve';
import { interpolateValue, listIndices } from '@/math/scalars';

import type { Coordinates, Mark } from '../model/marks';
import type { View, ViewFit } from '../model/view';
import { fitInterval } from '../parts/fitting';
import { runSearch, type SectionProblem } from './goldenSectionProblem';
import { slicePieces } from './slicePieces';

/** Later brackets are only a few pixels wide. */
const MAX_BAR_COUNT = 6;
const BAR_SPACING_SHARE = 0.045;
const BARS_HEADROOM_SHARE = 0.38;
const FIT_CELL_COUNT = 37;
const MARGIN_SHARE = 0.1;

export function fitSectionView(problem: SectionProblem): ViewFit {
  const { initial } = runSearch(problem);
  const f = bindFunction(problem.prepared, {});
  const values = listIndices(FIT_CELL_COUNT + 1).map((index) =>
    evaluateValueAt(f, interpolateValue(initial.start, initial.end, index / FIT_CELL_COUNT)),
  );
  const [yMin, yMax] = fitInterval(values);
  const margin = MARGIN_SHARE * (initial.end - initial.start) || 1;
  return {
    xMin: initial.start - margin,
    xMax: initial.end + margin,
    yMin: yMin - MARGIN_SHARE * (yMax - yMin),
    yMax: yMax + BARS_HEADROOM_SHARE * (yMax - yMin),
  };
}

function getBarY(barIndex: number, view: View): number {
  'worklet';
  return view.yMax - (barIndex + 1.3) * BAR_SPACING_SHARE * (view.yMax - view.yMin);
}

/** Stacks one bar per reduction. A reused inner point lines up with itself in the bar above. */
function buildBarMarks(reductions: Reduction[], view: View): Mark[] {
  'worklet';
  const keptBars: Coordinates[] = [];
  const discardedBars: Coordinates[] = [];
  const innerPoints: Coordinates = [];
  reductions.slice(0, MAX_BAR_COUNT).forEach(({ kept, discarded, x1, x2 }, index) => {
    const y = getBarY(index, view);
    keptBars.push([kept.start, y, kept.end, y]);
    discardedBars.push([discarded.start, y, discarded.end, y]);
    innerPoints.push(x1, y, x2, y);
  });
  return [
    { kind: 'curve', pieces: discardedBars, color: 'quiet', width: 4, opacity: 0.3 },
    { kind: 'curve', pieces: keptBars, color: 'accent', width: 4 },
    { kind: 'points', coordinates: innerPoints, color: 'ink', radius: 3.5, repelsLabels: true },
  ];
}

function buildProbeMarks({ x1, x2, f1, f2, winner }: Reduction, barY: number): Mark[] {
  'worklet';
  const probes = [
    { text: 'x₁', x: x1, y: f1, side: 'belowLeft', color: winner === 'x1' ? 'yellow' : 'ink' },
    { text: 'x₂', x: x2, y: f2, side: 'belowRight', color: winner === 'x1' ? 'ink' : 'yellow' },
  ] as const;
  return probes.flatMap(({ text, x, y, side, color }): Mark[] => [
    { kind: 'curve', pieces: [[x, barY, x, y]], color, width: 1, dashed: true },
    { kind: 'points', coordinates: [x, y], color, radius: 5, repelsLabels: true },
    { kind: 'label', text, x, y, side, color },
  ]);
}

export function buildSectionMarks(problem: SectionProblem, view: View): Mark[] {
  'worklet';
  const { initial, shownReductions } = runSearch(problem);
  const pieces = sampleExpression(problem.prepared, {}, view);
  // The tints overlap, so the colour deepens towards the newest bracket.
  const tints = shownReductions.slice(0, MAX_BAR_COUNT).map(({ kept }, index): Mark => ({
    kind: 'rects',
    coordinates: [kept.start, view.yMin, kept.end, getBarY(index, view)],
    color: 'accent',
    opacity: index === shownReductions.length - 1 ? 0.2 : 0.06,
  }));
  const marks: Mark[] = [
    { kind: 'axes', hidesGrid: true },
    ...tints,
    { kind: 'curve', pieces, color: 'quiet', width: 1.5, opacity: 0.5 },
    {
      kind: 'curve',
      pieces: slicePieces(pieces, initial.start, initial.end),
      color: 'teal',
      width: 3,
    },
    ...buildBarMarks(shownReductions, view),
  ];
  const lastIndex = shownReductions.length - 1;
  const barY = getBarY(Math.min(lastIndex, MAX_BAR_COUNT - 1), view);
  return lastIndex < 0 ? marks : marks.concat(buildProbeMarks(shownReductions[lastIndex], barY));
}
