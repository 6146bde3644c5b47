import { FULL_TURN } from '@/math/angles';
import { multiplyComplex, type Complex } from '@/math/complex/complexNumber';
import {
  FAILED_INTEGRAL,
  integrateAroundShape,
  reverseIntegral,
  type ContourIntegral,
} from '@/math/complex/contourIntegral';
import { COINCIDENCE_DISTANCE, getInteriorDepth, type Shape } from '@/math/complex/planeShapes';
import { combinePoles, type PoleFactor } from '@/math/complex/poleFactors';
import {
  analyzeSingularity,
  checkIsolatedSingularities,
  listDivisorFactors,
  type Singularity,
} from '@/math/complex/singularities';
import { findSingularPoints } from '@/math/complex/singularPoints';
import type { Expression } from '@/math/expression/expressionTree';
import { parseExpression } from '@/math/expression/parseExpression';

import type { ColorRole } from '../../model/marks';
import type { State } from '../../model/state';
import type { Panel, Problem } from '../../model/visualizer';
import { COMPLEX_VARIABLES, splitCanvas } from '../complexPlane';
import { getShape, type ShapeData } from '../shapeEditing';

/** The integrand is `state.expr` divided by each of `poles`. Only those poles can be dragged. */
export interface ResidueData extends ShapeData {
  poles: PoleFactor[];
  direction: 'anticlockwise' | 'clockwise';
}

export type Location = 'inside' | 'boundary' | 'outside';

export interface LocatedSingularity extends Singularity {
  location: Location;
  /** The first matching index in `data.poles`, or −1 for a singularity of `state.expr` alone. */
  poleIndex: number;
}

export interface PreparedResidues {
  integrand: Expression;
  /** The innermost come first. */
  singularities: LocatedSingularity[];
  /** True if the contour encloses more singularities than are listed. */
  isTruncated: boolean;
  /** False if the search may have missed a singularity inside the contour. */
  isSearchComplete: boolean;
  /** True if `data.poles` holds every singularity, so that no search could have missed one. */
  isExhaustive: boolean;
  isContourSingular: boolean;
  integral: ContourIntegral;
}

export type ResidueState = State<ResidueData>;
export type ResidueProblem = Problem<ResidueData, PreparedResidues>;
export type ResiduePanel = Panel<ResidueData, PreparedResidues>;

export const FRAMES = splitCanvas(0.64);
export const INTEGRAL_COLOR: ColorRole = 'yellow';
export const RESIDUE_COLOR: ColorRole = 'teal';
export const MAX_SINGULARITY_COUNT = 16;

export function locatePoint(shape: Shape, point: Complex): Location {
  'worklet';
  const depth = getInteriorDepth(shape, point);
  if (Math.abs(depth) <= COINCIDENCE_DISTANCE) {
    return 'boundary';
  }
  return depth > 0 ? 'inside' : 'outside';
}

export function listEnclosed({ singularities }: PreparedResidues): LocatedSingularity[] {
  'worklet';
  return singularities.filter(({ location }) => location === 'inside');
}

/** Multiplies `residue` by 2πi, or by −2πi for a clockwise contour. */
export function getContribution(residue: Complex, { direction }: ResidueData): Complex {
  'worklet';
  return multiplyComplex(residue, {
    re: 0,
    im: direction === 'clockwise' ? -FULL_TURN : FULL_TURN,
  });
}

export function prepareResidues(state: ResidueState): PreparedResidues {
  const { poles, direction } = state.data;
  const cofactor = parseExpression(state.expr, COMPLEX_VARIABLES);
  checkIsolatedSingularities(cofactor);
  const integrand = combinePoles({ cofactor, poles });
  const shape = getShape(state);
  const { points, isComplete } = findSingularPoints(cofactor, poles, shape, MAX_SINGULARITY_COUNT);
  points.sort((first, second) => getInteriorDepth(shape, second) - getInteriorDepth(shape, first));
  const singularities = points.slice(0, MAX_SINGULARITY_COUNT).map((point) => ({
    ...analyzeSingularity(integrand, point, points),
    location: locatePoint(shape, point),
    poleIndex: poles.findIndex(({ re, im }) => re === point.re && im === point.im),
  }));
  const isContourSingular = singularities.some(
    ({ location, kind }) => location === 'boundary' && kind !== 'removable',
  );
  const integral = isContourSingular ? FAILED_INTEGRAL : integrateAroundShape(integrand, shape);
  const omittedPoints = points.slice(MAX_SINGULARITY_COUNT);
  return {
    integrand,
    singularities,
    isTruncated: omittedPoints.some((point) => locatePoint(shape, point) !== 'outside'),
    isSearchComplete: isComplete,
    isExhaustive: listDivisorFactors(cofactor).length === 0,
    isContourSingular,
    integral: direction === 'clockwise' ? reverseIntegral(integral) : integral,
  };
}
