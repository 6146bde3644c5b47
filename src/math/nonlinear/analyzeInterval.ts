import { evaluateDenoised } from '../expression/denoisedArithmetic';
import { differentiateExpression } from '../expression/differentiateExpression';
import { evaluateBatch } from '../expression/evaluateBatch';
import { evaluateExpression } from '../expression/evaluateExpression';
import type { Expression } from '../expression/expressionTree';
import { overflowsAt, underflowsAt } from '../numericRange';
import { findDomainGap } from './findDomainGap';
import { addPeakSamples } from './peakSamples';
import { findSignChanges, listScanPoints, type SignChange } from './signChanges';

export interface Extremum {
  x: number;
  value: number;
  kind: 'min' | 'max';
  isGlobal: boolean;
  isEnd: boolean;
}

/** A stretch on which the slope only rises (convex) or only falls. */
interface Bend {
  start: number;
  end: number;
  isConvex: boolean;
}

export type IntervalAnalysis =
  | { status: 'solved'; extrema: Extremum[]; bends: Bend[] }
  | { status: 'constant'; value: number }
  | { status: 'undefined'; x: number; isOverflow: boolean }
  | { status: 'oscillating' };

export const MAX_TURNING_POINTS = 24;

const NOISE_RATIO = 1e-13;
const TIE_RATIO = 1e-12;
/** Keeps a tail such as x·exp(−x) at 50 from tying with an exact 0. */
const MAX_RELATIVE_TIE_GAP = 1e-6;
const END_MARGIN_SHARE = 1e-9;

function listBends(derivative: Expression, xs: number[]): Bend[] {
  const samples = evaluateBatch(derivative, {}, { x: xs })
    .map((slope, index) => ({ x: xs[index], slope }))
    .filter(({ slope }) => Number.isFinite(slope));
  const bends: Bend[] = [];
  for (let index = 1; index < samples.length; index += 1) {
    const previous = samples[index - 1];
    const change = samples[index].slope - previous.slope;
    const isConvex = change > 0;
    const lastBend = bends.at(-1);
    const isNoise = Math.abs(change) <= NOISE_RATIO * Math.abs(previous.slope);
    if (isNoise || lastBend?.isConvex === isConvex) {
      continue;
    }
    if (lastBend) {
      lastBend.end = previous.x;
    }
    bends.push({ start: lastBend?.end ?? xs[0], end: xs[xs.length - 1], isConvex });
  }
  return bends;
}

/** Returns exactly 0 for a value that is 0 but for rounding, as for sin(π). */
function evaluateExtremum(expression: Expression, x: number): number {
  return evaluateDenoised(expression, x) === 0 ? 0 : evaluateExpression(expression, { x });
}

/** Minima and maxima alternate, so each end is the opposite of the turning point next to it. */
function listExtrema(expression: Expression, xs: number[], turns: SignChange[]): Extremum[] {
  const candidateXs = [xs[0], ...turns.map(({ x }) => x), xs[xs.length - 1]];
  const values = candidateXs.map((x) => evaluateExtremum(expression, x));
  const startsAtMinimum = turns.length > 0 ? !turns[0].isRising : values[0] < values[1];
  const bestValues = { min: Math.min(...values), max: Math.max(...values) };
  const isUnderflow = candidateXs.map(
    (x, index) => values[index] === 0 && underflowsAt(expression, { x }),
  );
  const hasExactZero = values.some((value, index) => value === 0 && !isUnderflow[index]);
  return candidateXs.map((x, index) => {
    const kind = (index % 2 === 0) === startsAtMinimum ? 'min' : 'max';
    const value = values[index];
    const neighborValues = [values[index - 1] ?? Infinity, values[index + 1] ?? Infinity];
    const scale = Math.abs(value) + Math.min(...neighborValues.map(Math.abs));
    const tolerance = Math.min(TIE_RATIO * scale, MAX_RELATIVE_TIE_GAP * Math.abs(value));
    const isFalseTie = isUnderflow[index] && hasExactZero;
    const isGlobal = Math.abs(value - bestValues[kind]) <= tolerance && !isFalseTie;
    return { x, value, kind, isGlobal, isEnd: index === 0 || index === values.length - 1 };
  });
}

/** Finds the extrema and the convex and concave stretches of `expression` on [start, end]. */
export function analyzeInterval(
  expression: Expression,
  start: number,
  end: number,
): IntervalAnalysis {
  const scanXs = addPeakSamples(expression, listScanPoints(start, end));
  const gapX = findDomainGap(expression, scanXs);
  if (gapX !== null) {
    return { status: 'undefined', x: gapX, isOverflow: overflowsAt(expression, { x: gapX }) };
  }
  const values = evaluateBatch(expression, {}, { x: scanXs });
  if (values.every((value) => Math.abs(value - values[0]) <= NOISE_RATIO * Math.abs(value))) {
    return { status: 'constant', value: values[0] };
  }
  const margin = END_MARGIN_SHARE * (end - start);
  const isInner = ({ x }: SignChange): boolean => x > start + margin && x < end - margin;
  const derivative = differentiateExpression(expression, 'x');
  // An inflection lies between any two turning points, so sampling there separates close pairs.
  const inflections = findSignChanges(differentiateExpression(derivative, 'x'), scanXs);
  const xs = [...scanXs, ...inflections.filter(isInner).map(({ x }) => x)];
  xs.sort((first, second) => first - second);
  const turns = findSignChanges(derivative, xs).filter(isInner);
  if (turns.length > MAX_TURNING_POINTS) {
    return { status: 'oscillating' };
  }
  return {
    status: 'solved',
    extrema: listExtrema(expression, xs, turns),
    bends: listBends(derivative, xs),
  };
}
