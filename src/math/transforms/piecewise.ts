import type { BoundedValue } from '../boundedValue';
import type { Complex } from '../complex/complexNumber';
import { evaluateDenoised } from '../expression/denoisedArithmetic';
import { bindFunction } from '../expression/evaluateExpression';
import { createNegation, type Expression } from '../expression/expressionTree';
import { listAbsOperands, listSingularFactors } from '../expression/singularFactors';
import { substituteVariable, X_VARIABLE } from '../expression/substituteVariable';
import { findSignChanges } from '../nonlinear/signChanges';
import { listNodes } from '../quadrature/compositeRules';
import { integrateAdaptively } from '../quadrature/integrateAdaptively';
import { sumValues } from '../scalars';

/** A function of x on the interval (start, end). */
export interface Piece {
  expression: Expression;
  start: number;
  end: number;
}

/** `error` bounds the absolute error of each part and of the modulus. */
export interface BoundedComplex extends Complex {
  error: number;
}

const SCAN_INTERVAL_COUNT = 400;
/** Breakpoints closer than this share of a piece's width coincide. */
const BREAKPOINT_TOLERANCE = 1e-9;
const BASE_PANEL_COUNT = 4;
/** Half a cycle per panel is accurate without any splitting. */
const PANELS_PER_CYCLE = 2;
const MAX_CYCLE_COUNT = 200;
const MAX_SPLIT_COUNT = 120;

/** Lists the expressions whose zeros can be poles, jumps or corners. */
function listBreakpointSources(expression: Expression): Expression[] {
  return [...listSingularFactors(expression), ...listAbsOperands(expression)];
}

/** Splits a piece at the jumps and corners inside its formula, as in abs(x)/x. */
export function splitAtBreakpoints({ expression, start, end }: Piece): Piece[] {
  const scanXs = listNodes(start, end, SCAN_INTERVAL_COUNT);
  const tolerance = BREAKPOINT_TOLERANCE * (end - start);
  const breakpoints = listBreakpointSources(expression)
    .flatMap((source) => findSignChanges(source, scanXs).map(({ x }) => x))
    .sort((first, second) => first - second)
    .filter((x, index, xs) => x - (xs[index - 1] ?? start) > tolerance && end - x > tolerance);
  return [start, ...breakpoints].map((x, index) => ({
    expression,
    start: x,
    end: breakpoints[index] ?? end,
  }));
}

/** Keeps the part of `pieces` with x > 0, and extends it to an even or an odd function. */
export function extendBySymmetry(pieces: Piece[], parity: 'even' | 'odd'): Piece[] {
  const rightPieces = pieces
    .filter(({ end }) => end > 0)
    .map((piece) => ({ ...piece, start: Math.max(0, piece.start) }));
  const leftPieces = rightPieces.map(({ expression, start, end }) => {
    const reflection = substituteVariable(expression, createNegation(X_VARIABLE));
    return {
      expression: parity === 'even' ? reflection : createNegation(reflection),
      start: -end,
      end: -start,
    };
  });
  return [...leftPieces.reverse(), ...rightPieces];
}

/**
 * Integrates integrand(f(x), x), which oscillates at the angular `frequency`. The value is NaN if
 * the integral fails or a piece spans more than MAX_CYCLE_COUNT cycles.
 */
export function integratePiecewise(
  pieces: Piece[],
  integrand: (y: number, x: number) => number,
  frequency = 0,
): BoundedValue {
  const integrals = pieces.map(({ expression, start, end }): BoundedValue => {
    const cycleCount = Math.ceil((Math.abs(frequency) * (end - start)) / (2 * Math.PI));
    if (cycleCount > MAX_CYCLE_COUNT) {
      return { value: NaN, error: NaN };
    }
    const evaluateInside = bindFunction(expression, {});
    // Rounding can put an endpoint across a jump. Denoising leaves f undefined there instead.
    const f = (x: number): number =>
      x === start || x === end ? evaluateDenoised(expression, x) : evaluateInside(x);
    return integrateAdaptively((x) => integrand(f(x), x), start, end, {
      initialPanelCount: BASE_PANEL_COUNT + PANELS_PER_CYCLE * cycleCount,
      maxSplitCount: MAX_SPLIT_COUNT + cycleCount,
    });
  });
  return {
    value: sumValues(integrals.map(({ value }) => value)),
    error: sumValues(integrals.map(({ error }) => error)),
  };
}

/** Integrates f(x)·e^(−i·frequency·x) over `pieces`. */
export function computeFourierIntegral(pieces: Piece[], frequency: number): BoundedComplex {
  const cosine = integratePiecewise(pieces, (y, x) => y * Math.cos(frequency * x), frequency);
  const sine = integratePiecewise(pieces, (y, x) => y * Math.sin(frequency * x), frequency);
  return { re: cosine.value, im: -sine.value, error: cosine.error + sine.error };
}
