import { evaluateDenoised } from '../expression/denoisedArithmetic';
import { differentiateExpression } from '../expression/differentiateExpression';
import type { Expression } from '../expression/expressionTree';
import {
  listAbsOperands,
  listPowerBases,
  listRadicandFactors,
} from '../expression/singularFactors';
import { substituteVariable, X_VARIABLE } from '../expression/substituteVariable';
import { findSignChanges, listTurningXs } from '../nonlinear/signChanges';
import { listIndices, roundToStep } from '../scalars';

export interface Equilibrium {
  y: number;
  behavior: 'attracts' | 'repels' | 'semi-stable';
}

const INTERVAL_COUNT = 400;
const RESOLUTION = 1e-6;
/** A candidate is a zero if |f| there is below this share of |f| beside it. */
const ZERO_SHARE = 1e-3;
/** Zeros that are closer together than this count as one. */
const PROBE_OFFSET = 9e-5;
const RADIUS_FACTOR = 10;
const MAX_RADIUS = 1e6;
/** The search stops widening at this count, as a periodic f has infinitely many zeros. */
const SUFFICIENT_COUNT = 4;

function sortAscending(values: number[]): number[] {
  return [...values].sort((first, second) => first - second);
}

function listSamples(radius: number): number[] {
  const spacing = (2 * radius) / INTERVAL_COUNT;
  // The irrational offset keeps round zeros off the ends of the intervals.
  return listIndices(INTERVAL_COUNT + 2).map((index) => -radius + (index - Math.SQRT1_2) * spacing);
}

/** Lists the points at which `f` crosses 0, or could touch it: turns, corners and domain edges. */
function listCandidates(f: Expression, samples: number[]): number[] {
  const turns = listTurningXs(f, samples);
  // A turn separates two zeros that lie in one interval.
  const crossings = findSignChanges(f, sortAscending([...samples, ...turns]));
  const operands = [...listRadicandFactors(f), ...listPowerBases(f), ...listAbsOperands(f)];
  const operandZeros = operands.flatMap((operand) => findSignChanges(operand, samples));
  return [...operandZeros, ...crossings].map(({ x }) => x).concat(turns);
}

/** Lists the speed at which a solution moves away from `y`, on each side where `f` is defined. */
function listOutwardSpeeds(f: Expression, y: number): number[] {
  const slopeBelow = evaluateDenoised(f, y - PROBE_OFFSET);
  const slopeAbove = evaluateDenoised(f, y + PROBE_OFFSET);
  return [-slopeBelow, slopeAbove].filter(Number.isFinite);
}

/** Returns null unless `y` is an isolated zero of `f`. */
function classifyCandidate(f: Expression, y: number): Equilibrium['behavior'] | null {
  const speeds = listOutwardSpeeds(f, y);
  const tolerance = ZERO_SHARE * Math.min(...speeds.map(Math.abs));
  const isIsolatedZero = speeds.length > 0 && Math.abs(evaluateDenoised(f, y)) < tolerance;
  if (!isIsolatedZero) {
    return null;
  }
  if (speeds.every((speed) => speed < 0)) {
    return 'attracts';
  }
  return speeds.every((speed) => speed > 0) ? 'repels' : 'semi-stable';
}

/**
 * Finds isolated constant solutions of y′ = `slope`, a function of y alone, from the highest down.
 * The search covers |y| ≤ `minRadius` and then widens.
 */
export function findEquilibria(slope: Expression, minRadius: number): Equilibrium[] {
  const f = substituteVariable(slope, X_VARIABLE);
  const equilibria: Equilibrium[] = [];

  function addEquilibria(candidates: number[]): void {
    for (const y of candidates) {
      const behavior = classifyCandidate(f, y);
      if (behavior && equilibria.every((known) => Math.abs(known.y - y) > PROBE_OFFSET)) {
        equilibria.push({ y: roundToStep(y, RESOLUTION), behavior });
      }
    }
  }

  const samples = listSamples(minRadius);
  // An inflection separates two turns that lie in one interval.
  const inflections = listTurningXs(differentiateExpression(f, 'x'), samples);
  addEquilibria(listCandidates(f, sortAscending([...samples, ...inflections])));
  let radius = minRadius;
  while (radius < MAX_RADIUS && equilibria.length < SUFFICIENT_COUNT) {
    const candidates = listCandidates(f, listSamples(RADIUS_FACTOR * radius));
    addEquilibria(candidates.filter((y) => Math.abs(y) > radius));
    radius *= RADIUS_FACTOR;
  }
  return equilibria.sort((first, second) => second.y - first.y);
}
