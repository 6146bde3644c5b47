import { bindFunction } from '@/math/expression/evaluateExpression';
import { formatCompact } from '@/math/formatNumber';
import {
  MAX_TURNING_POINTS,
  type Extremum,
  type IntervalAnalysis,
} from '@/math/nonlinear/analyzeInterval';
import { compareChord, type ChordPosition } from '@/math/nonlinear/compareChord';
import { evaluateValueAt } from '@/math/pointEvaluation';

import type { Readout, ReadoutMessage, ReadoutTable, ReadoutValue } from '../model/readout';
import type { ConvexityProblem, PreparedGraph } from './convexityProblem';
import { formatExtremumKind } from './convexityScene';
import { describeGap } from './describeGap';

const CHORD_TEXTS: Record<ChordPosition, string> = {
  above: 'above',
  below: 'below',
  crossing: 'crosses',
  along: 'on graph',
  undefined: '–',
};

function getGlobalValue(analysis: IntervalAnalysis, kind: Extremum['kind']): ReadoutValue {
  if (analysis.status === 'solved') {
    return Math[kind](...analysis.extrema.map(({ value }) => value));
  }
  return analysis.status === 'constant' ? analysis.value : '–';
}

function getMessage({ start, end, analysis }: PreparedGraph, chord: ChordPosition): ReadoutMessage {
  if (analysis.status === 'undefined') {
    return describeGap(analysis, 'Narrow the interval.');
  }
  if (analysis.status === 'oscillating') {
    const detail = `Narrow the interval to ${MAX_TURNING_POINTS} turning points or fewer.`;
    return { tone: 'warning', title: 'Too many turns', detail };
  }
  const interval = `[${formatCompact(start, 4)}, ${formatCompact(end, 4)}]`;
  const bends = analysis.status === 'solved' ? analysis.bends : [];
  if (bends.length === 0) {
    const detail = 'A line is both convex and concave.';
    return { tone: 'info', title: `Straight on ${interval}`, detail };
  }
  if (bends.length === 1) {
    return bends[0].isConvex
      ? {
          tone: 'success',
          title: `Convex on ${interval}`,
          detail: 'No chord dips.',
        }
      : { tone: 'info', title: `Concave on ${interval}`, detail: 'No chord rises.' };
  }
  const isCounterexample = chord === 'below' || chord === 'crossing';
  const detail = isCounterexample ? 'This chord dips below f.' : 'Find a chord below f.';
  return { tone: 'info', title: 'Not convex', detail };
}

function buildExtremaTable(extrema: Extremum[]): ReadoutTable {
  return {
    title: 'Turning points and ends',
    columnLabels: ['Point', 'x', 'f(x)'],
    rows: extrema.map((extremum) => [
      extremum.isEnd && !extremum.isGlobal ? 'end' : formatExtremumKind(extremum),
      extremum.x,
      extremum.value,
    ]),
    highlightedRows: extrema.flatMap(({ isGlobal }, index) => (isGlobal ? [index] : [])),
  };
}

export function getConvexityReadout({ state, prepared }: ConvexityProblem): Readout {
  const { expression, analysis } = prepared;
  const { a, b } = state.values;
  const f = bindFunction(expression, {});
  const chord = compareChord(expression, a, b);
  const chordHeight = (evaluateValueAt(f, a) + evaluateValueAt(f, b)) / 2;
  const message = getMessage(prepared, chord);
  const isChordOutside = Math.min(a, b) < prepared.start || Math.max(a, b) > prepared.end;
  return {
    figures: [
      { label: 'Chord', value: CHORD_TEXTS[chord], color: 'yellow' },
      { label: 'Least f', value: getGlobalValue(analysis, 'min') },
      { label: 'Greatest f', value: getGlobalValue(analysis, 'max') },
    ],
    message:
      isChordOutside && message.tone !== 'warning'
        ? { ...message, detail: 'This chord leaves the interval.' }
        : message,
    details: [
      { label: 'Chord at its midpoint', value: chordHeight, color: 'yellow' },
      { label: 'f at that midpoint', value: evaluateValueAt(f, (a + b) / 2), color: 'teal' },
    ],
    tables: analysis.status === 'solved' ? [buildExtremaTable(analysis.extrema)] : [],
  };
}
