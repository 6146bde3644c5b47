import type Fraction from 'fraction.js';

import { toNumber } from '../bigQuotient';
import { toFraction } from '../exactFraction';
import { ONE, sumProducts, ZERO } from './exactValues';
import { getSenseSign, type LinearProgram, type ProgramStatus } from './linearProgram';
import { solveSimplex, type SimplexSolution } from './simplex/solveSimplex';
import { getBasicPoint } from './simplex/tableau';

export interface IntegerSolution {
  /** "undecided" means that the search stopped at MAX_SEARCH_RADIUS without a proof. */
  status: ProgramStatus | 'undecided';
  relaxation: SimplexSolution;
  /** An optimal lattice point, followed by a second one if the status is "many". */
  points: Fraction[][];
}

/** a·x + b·y ≤ limit. */
interface Inequality {
  a: Fraction;
  b: Fraction;
  limit: Fraction;
}

/** The feasible y at one x. A null bound is infinite. */
interface Slice {
  min: Fraction | null;
  max: Fraction | null;
}

export const MAX_SEARCH_RADIUS = 300;

function listInequalities({ constraints, free }: LinearProgram): Inequality[] {
  const signInequalities = [
    { a: ONE.neg(), b: ZERO, limit: ZERO },
    { a: ZERO, b: ONE.neg(), limit: ZERO },
  ];
  const inequalities = signInequalities.filter((_, axis) => !free?.[axis]);
  for (const constraint of constraints) {
    const [a, b, limit] = [...constraint.coefficients, constraint.limit].map(toFraction);
    if (constraint.relation !== '>=') {
      inequalities.push({ a, b, limit });
    }
    if (constraint.relation !== '<=') {
      inequalities.push({ a: a.neg(), b: b.neg(), limit: limit.neg() });
    }
  }
  return inequalities;
}

function sliceRegion(inequalities: Inequality[], x: Fraction): Slice | null {
  const slice: Slice = { min: null, max: null };
  for (const { a, b, limit } of inequalities) {
    const slack = limit.sub(a.mul(x));
    if (b.gt(ZERO)) {
      const bound = slack.div(b);
      slice.max = slice.max?.lt(bound) ? slice.max : bound;
    } else if (b.lt(ZERO)) {
      const bound = slack.div(b);
      slice.min = slice.min?.gt(bound) ? slice.min : bound;
    } else if (slack.lt(ZERO)) {
      return null;
    }
  }
  return slice;
}

/** Returns a y that maximizes gain · y, which must be bounded on `slice`, or null if it is empty. */
function findBestY({ min, max }: Slice, gain: Fraction): Fraction | null {
  if (min && max && min.gt(max)) {
    return null;
  }
  return (gain.gt(ZERO) ? max : (min ?? max)) ?? ZERO;
}

/**
 * By the proximity theorem of Cook et al., an integer optimum lies within 2Δ of the relaxed one,
 * and a tie within 2Δ of that, where Δ bounds the subdeterminants of the integer-scaled rows.
 */
function computeProofRadius(inequalities: Inequality[]): number {
  const maxEntries = inequalities.map(({ a, b }) => {
    const divisor = a.gcd(b);
    return divisor.equals(ZERO)
      ? 0
      : Math.max(toNumber(a.div(divisor).abs()), toNumber(b.div(divisor).abs()));
  });
  const determinantBound = 2 * Math.max(1, ...maxEntries) ** 2;
  return 4 * determinantBound;
}

/** Scans x outwards from `centerX` until the relaxed bound at x cannot improve on the best point. */
function searchLattice(
  inequalities: Inequality[],
  gains: Fraction[],
  centerX: Fraction,
): { points: Fraction[][]; isProven: boolean } {
  const proofRadius = computeProofRadius(inequalities);
  // Every lattice point's value is a multiple of this.
  const valueStep = gains[0].gcd(gains[1]);
  let points: Fraction[][] = [];

  /** Rounds the value of `point` down to one that a lattice point could have. */
  function getLatticeValue(point: Fraction[]): Fraction {
    const value = sumProducts(gains, point);
    return valueStep.equals(ZERO) ? value : value.div(valueStep).floor().mul(valueStep);
  }

  function compareWithBest(point: Fraction[]): number {
    return points.length === 0 ? 1 : getLatticeValue(point).compare(sumProducts(gains, points[0]));
  }

  function isUseful(point: Fraction[]): boolean {
    const comparison = compareWithBest(point);
    return comparison > 0 || (comparison === 0 && points.length === 1);
  }

  /** Returns false once nothing at or beyond `x` can matter, as the bound is concave in x. */
  function scanColumn(x: Fraction): boolean {
    const slice = sliceRegion(inequalities, x);
    const relaxedY = slice && findBestY(slice, gains[1]);
    if (!relaxedY || !isUseful([x, relaxedY])) {
      return false;
    }
    const integerSlice = { min: slice.min?.ceil() ?? null, max: slice.max?.floor() ?? null };
    const bestY = findBestY(integerSlice, gains[1]);
    // The neighbours tie if y has no gain.
    for (const y of bestY ? [bestY, bestY.add(1), bestY.sub(1)] : []) {
      if (!slice.min?.gt(y) && !slice.max?.lt(y) && isUseful([x, y])) {
        points = compareWithBest([x, y]) > 0 ? [[x, y]] : [...points, [x, y]];
      }
    }
    return true;
  }

  let isLeftOpen = true;
  let isRightOpen = true;
  for (let offset = 0; offset <= Math.min(proofRadius, MAX_SEARCH_RADIUS); offset += 1) {
    isLeftOpen = isLeftOpen && scanColumn(centerX.floor().sub(offset));
    isRightOpen = isRightOpen && scanColumn(centerX.floor().add(offset + 1));
  }
  return { points, isProven: proofRadius <= MAX_SEARCH_RADIUS || !(isLeftOpen || isRightOpen) };
}

/** Solves a two-variable program over the integers, exactly. */
export function solveIntegerProgram(program: LinearProgram): IntegerSolution {
  const relaxation = solveSimplex(program);
  if (relaxation.status === 'infeasible') {
    return { status: 'infeasible', relaxation, points: [] };
  }
  // With rational data, an unbounded relaxation stays unbounded if it has any lattice point.
  const isUnbounded = relaxation.status === 'unbounded';
  const gainSign = isUnbounded ? 0 : getSenseSign(program.sense);
  const gains = program.objective.map((profit) => toFraction(profit).mul(gainSign));
  const [centerX] = getBasicPoint(relaxation.steps[relaxation.steps.length - 1].tableau);
  const { points, isProven } = searchLattice(listInequalities(program), gains, centerX);
  if (isUnbounded && points.length > 0) {
    return { status: 'unbounded', relaxation, points: [] };
  }
  if (!isProven || points.length === 0) {
    return { status: isProven ? 'infeasible' : 'undecided', relaxation, points: [] };
  }
  return { status: points.length > 1 ? 'many' : 'unique', relaxation, points };
}

export function isFeasiblePoint(program: LinearProgram, point: Fraction[]): boolean {
  return listInequalities(program).every(({ a, b, limit }) =>
    sumProducts([a, b], point).lte(limit),
  );
}
