import { bindFunction } from '@/math/expression/evaluateExpression';
import type { Extremum } from '@/math/nonlinear/analyzeInterval';
import { evaluateValueAt } from '@/math/pointEvaluation';
import { sampleExpression } from '@/math/sampling/sampleCurve';

import type { Coordinates, Mark } from '../model/marks';
import type { View, ViewFit } from '../model/view';
import { fitBounds, fitGraph, fitInterval } from '../parts/fitting';
import { keepFinite } from '../parts/shapes';
import type { ConvexityProblem, PreparedGraph } from './convexityProblem';
import { slicePieces } from './slicePieces';

const MAX_LABEL_COUNT = 6;
const LABEL_MARGIN_SHARE = 0.08;

export function fitConvexityView({ state, prepared }: ConvexityProblem): ViewFit {
  const { expression, start, end, analysis } = prepared;
  const f = bindFunction(expression, {});
  const xs = [start, end, state.values.a, state.values.b];
  const bounds =
    analysis.status === 'solved'
      ? fitBounds(xs, [...xs.map((x) => f(x)), ...analysis.extrema.map(({ value }) => value)])
      : fitGraph(f, ...fitInterval(xs));
  const margin = LABEL_MARGIN_SHARE * (bounds.yMax - bounds.yMin);
  return { ...bounds, yMin: bounds.yMin - margin, yMax: bounds.yMax + 1.5 * margin };
}

/** Shades between the chord and the graph: teal under the chord, coral over it. */
function buildChordMarks({ state, prepared }: ConvexityProblem, pieces: Coordinates[]): Mark[] {
  'worklet';
  const { a, b } = state.values;
  const f = bindFunction(prepared.expression, {});
  const startY = evaluateValueAt(f, a);
  const endY = evaluateValueAt(f, b);
  const slope = (endY - startY) / (b - a);
  const spannedPieces = slicePieces(pieces, Math.min(a, b), Math.max(a, b));

  function traceSide(piece: Coordinates, sign: number): Coordinates {
    const outline = piece.slice();
    for (let index = 0; index < piece.length; index += 2) {
      const chordY = startY + slope * (piece[index] - a);
      if (sign * (piece[index + 1] - chordY) < 0) {
        outline[index + 1] = chordY;
      }
    }
    for (const x of [piece[piece.length - 2], piece[0]]) {
      outline.push(x, startY + slope * (x - a));
    }
    return outline;
  }

  const underChord = keepFinite(spannedPieces.map((piece) => traceSide(piece, -1)));
  const overChord = keepFinite(spannedPieces.map((piece) => traceSide(piece, 1)));
  return [
    { kind: 'region', pieces: underChord, color: 'teal', opacity: 0.25 },
    { kind: 'region', pieces: overChord, color: 'coral', opacity: 0.35 },
    { kind: 'curve', pieces: keepFinite([[a, startY, b, endY]]), color: 'yellow', width: 2.5 },
  ];
}

function buildGraphMarks({ start, end, analysis }: PreparedGraph, pieces: Coordinates[]): Mark[] {
  'worklet';
  const marks: Mark[] = [{ kind: 'curve', pieces, color: 'quiet', width: 1.5, opacity: 0.5 }];
  if (analysis.status !== 'solved' || analysis.bends.length === 0) {
    const innerPieces = slicePieces(pieces, start, end);
    return marks.concat({ kind: 'curve', pieces: innerPieces, color: 'ink', width: 3 });
  }
  for (const isConvex of [true, false]) {
    const bentPieces = analysis.bends
      .filter((bend) => bend.isConvex === isConvex)
      .flatMap((bend) => slicePieces(pieces, bend.start, bend.end));
    marks.push({ kind: 'curve', pieces: bentPieces, color: isConvex ? 'teal' : 'coral', width: 3 });
  }
  return marks.concat({
    kind: 'legend',
    entries: [
      { text: 'bends up', color: 'teal' },
      { text: 'bends down', color: 'coral' },
      { text: 'chord', color: 'yellow' },
    ],
  });
}

export function formatExtremumKind({ isGlobal, kind }: Extremum): string {
  'worklet';
  return `${isGlobal ? 'global' : 'local'} ${kind}`;
}

function buildExtremumMarks(extrema: Extremum[]): Mark[] {
  'worklet';
  const globalExtrema = extrema.filter(({ isGlobal }) => isGlobal);
  const localExtrema = extrema.filter(({ isGlobal }) => !isGlobal);
  const dots = [localExtrema, globalExtrema].map((group): Mark => ({
    kind: 'points',
    coordinates: group.flatMap(({ x, value }) => [x, value]),
    color: 'ink',
    radius: group === globalExtrema ? 6 : 3.5,
    repelsLabels: true,
  }));
  const labels = [...globalExtrema, ...localExtrema.filter(({ isEnd }) => !isEnd)]
    .slice(0, MAX_LABEL_COUNT)
    .map((extremum): Mark => ({
      kind: 'label',
      text: formatExtremumKind(extremum),
      x: extremum.x,
      y: extremum.value,
      color: extremum.isGlobal ? 'ink' : 'quiet',
      side: extremum.kind === 'min' ? 'below' : 'above',
    }));
  return [...dots, ...labels];
}

export function buildConvexityMarks(problem: ConvexityProblem, view: View): Mark[] {
  'worklet';
  const { expression, analysis } = problem.prepared;
  const pieces = sampleExpression(expression, {}, view);
  return [
    { kind: 'axes' },
    ...buildChordMarks(problem, pieces),
    ...buildGraphMarks(problem.prepared, pieces),
    ...(analysis.status === 'solved' ? buildExtremumMarks(analysis.extrema) : []),
  ];
}
