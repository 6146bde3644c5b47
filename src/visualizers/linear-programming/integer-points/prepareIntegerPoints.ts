import type Fraction from 'fraction.js';

import { toNumber } from '@/math/bigQuotient';
import { toFraction } from '@/math/exactFraction';
import { sumProducts } from '@/math/optimize/exactValues';
import type { Vector2 } from '@/math/optimize/halfPlanes';
import type { LinearProgram } from '@/math/optimize/linearProgram';
import {
  isFeasiblePoint,
  solveIntegerProgram,
  type IntegerSolution,
} from '@/math/optimize/solveIntegerProgram';

import type { State } from '../../model/state';
import type { Problem } from '../../model/visualizer';
import { formatExactPoint } from '../formatExact';

export interface Candidate {
  point: Vector2;
  pointText: string;
  value: number;
  isFeasible: boolean;
}

export interface PreparedIntegerPoints {
  status: IntegerSolution['status'];
  hasRegion: boolean;
  /** Up to two optimal lattice points. */
  optima: Candidate[];
  relaxed: Candidate | null;
  /** The lattice point nearest to `relaxed`. */
  rounded: Candidate | null;
  /** Every way to round each coordinate of `relaxed` up or down. */
  roundings: Candidate[];
}

export type IntegerProblem = Problem<LinearProgram, PreparedIntegerPoints>;

function listRoundings(point: Fraction[]): Fraction[][] {
  const [xs, ys] = point.map((value) =>
    value.equals(value.floor()) ? [value] : [value.floor(), value.ceil()],
  );
  return xs.flatMap((x) => ys.map((y) => [x, y]));
}

export function prepareIntegerPoints({ data }: State<LinearProgram>): PreparedIntegerPoints {
  const { status, relaxation, points } = solveIntegerProgram(data);
  const relaxedPoint = relaxation.optimum?.point;

  function createCandidate(point: Fraction[]): Candidate {
    return {
      point: [toNumber(point[0]), toNumber(point[1])],
      pointText: formatExactPoint(point),
      value: toNumber(sumProducts(data.objective.map(toFraction), point)),
      isFeasible: isFeasiblePoint(data, point),
    };
  }

  return {
    status,
    hasRegion: relaxation.status !== 'infeasible',
    optima: points.map(createCandidate),
    relaxed: relaxedPoint ? createCandidate(relaxedPoint) : null,
    rounded: relaxedPoint ? createCandidate(relaxedPoint.map((value) => value.round())) : null,
    roundings: relaxedPoint ? listRoundings(relaxedPoint).map(createCandidate) : [],
  };
}
