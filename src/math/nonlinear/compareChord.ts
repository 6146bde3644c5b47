import { bindFunction } from '../expression/evaluateExpression';
import { createBinary, createNumber, type Expression } from '../expression/expressionTree';
import { differentiateExpression } from '../expression/differentiateExpression';
import { findDomainGap } from './findDomainGap';
import { addPeakSamples } from './peakSamples';
import { findSignChanges, listScanPoints } from './signChanges';

/** Where a chord lies against the graph. It is "undefined" over a gap or with equal ends. */
export type ChordPosition = 'above' | 'below' | 'crossing' | 'along' | 'undefined';

const NOISE_RATIO = 1e-12;

export function compareChord(expression: Expression, a: number, b: number): ChordPosition {
  const xs = addPeakSamples(expression, listScanPoints(Math.min(a, b), Math.max(a, b)));
  if (a === b || findDomainGap(expression, xs) !== null) {
    return 'undefined';
  }
  const f = bindFunction(expression, {});
  const slope = (f(b) - f(a)) / (b - a);
  // The gap between the chord and the graph is extreme where their slopes are equal.
  const slopeGap = createBinary('-', differentiateExpression(expression, 'x'), createNumber(slope));
  const heights = findSignChanges(slopeGap, xs).map(({ x }) => f(a) + slope * (x - a) - f(x));
  const tolerance = NOISE_RATIO * (Math.abs(f(a)) + Math.abs(f(b)) + Math.abs(slope * a));
  const passesAbove = heights.some((height) => height > tolerance);
  const passesBelow = heights.some((height) => height < -tolerance);
  if (passesAbove) {
    return passesBelow ? 'crossing' : 'above';
  }
  return passesBelow ? 'below' : 'along';
}
