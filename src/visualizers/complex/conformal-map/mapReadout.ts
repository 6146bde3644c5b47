import { DEGREES_PER_RADIAN } from '@/math/angles';
import { findCircleImage } from '@/math/complex/circleImage';
import { createComplex, getArgument, getModulus, type Complex } from '@/math/complex/complexNumber';
import { classifyDifferentiability, getPartialDerivative } from '@/math/complex/differentiability';
import { evaluateDenoisedComplex } from '@/math/complex/directionalDerivative';
import type { Zero } from '@/math/complex/findZeros';
import { removeNoise } from '@/math/expression/denoisedArithmetic';

import type { Readout, ReadoutFigure, ReadoutMessage, ReadoutTable } from '../../model/readout';
import { BASE_POINT_COLOR, getBasePoint } from '../basePoint';
import { getShape, SHAPE_COLOR } from '../shapeEditing';
import { findCriticalPointAt, type MapProblem, type PreparedMap } from './mapProblem';

/** Returns NaN at a pole and on a branch cut. */
function getDerivativeAt(prepared: PreparedMap, z: Complex): Complex {
  if (classifyDifferentiability(prepared.map, z) === 'singular') {
    return createComplex(NaN, NaN);
  }
  return findCriticalPointAt(prepared, z)
    ? createComplex(0)
    : getPartialDerivative(prepared.map, z, createComplex(1));
}

function getMessage({ state, prepared }: MapProblem, stretch: number): ReadoutMessage | undefined {
  if (Number.isNaN(stretch)) {
    return {
      tone: 'warning',
      title: 'No derivative',
      detail: 'The formula breaks down at z₀, as at a pole or a branch cut.',
    };
  }
  if (stretch > 0) {
    return undefined;
  }
  if (prepared.isConstant) {
    return {
      tone: 'warning',
      title: 'Constant map',
      detail: 'z cancels, so every point goes to w₀.',
    };
  }
  const criticalPoint = findCriticalPointAt(prepared, getBasePoint(state));
  const effect = criticalPoint ? `multiplied by ${criticalPoint.multiplicity + 1}` : 'not kept';
  return {
    tone: 'warning',
    title: 'Not conformal',
    detail: `f′(z₀) = 0, so angles at z₀ are ${effect}.`,
  };
}

function listCircleImageDetails({ state, prepared }: MapProblem): ReadoutFigure[] {
  const shape = getShape(state);
  if (shape.kind !== 'circle') {
    return [];
  }
  if (prepared.isConstant) {
    return [{ label: 'Image of the circle', value: 'a single point', color: SHAPE_COLOR }];
  }
  const image = findCircleImage(prepared.map, shape);
  if (image === null) {
    return [];
  }
  if (image.kind === 'line') {
    return [{ label: 'Image of the circle', value: 'on a straight line', color: SHAPE_COLOR }];
  }
  return [
    { label: 'Image circle’s centre', value: image.center, color: SHAPE_COLOR },
    { label: 'Image circle’s radius', value: image.radius, color: SHAPE_COLOR },
  ];
}

function buildCriticalTable(criticalPoints: Zero[]): ReadoutTable {
  return {
    title: 'Critical points found nearby',
    columnLabels: ['z', 'Angles'],
    rows: criticalPoints.map(({ re, im, multiplicity }) => [{ re, im }, `× ${multiplicity + 1}`]),
  };
}

export function getMapReadout(problem: MapProblem): Readout {
  const { state, prepared } = problem;
  const basePoint = getBasePoint(state);
  const derivative = getDerivativeAt(prepared, basePoint);
  const stretch = getModulus(derivative);
  // Rounding error in the imaginary part would make a half turn −180° instead of 180°.
  const turn =
    stretch > 0 ? getArgument({ ...derivative, im: removeNoise(derivative.im, stretch) }) : NaN;
  return {
    figures: [
      { label: 'Stretch |f′(z₀)|', value: stretch, color: BASE_POINT_COLOR },
      {
        label: 'Turn arg f′(z₀)',
        value: stretch > 0 ? [turn * DEGREES_PER_RADIAN, '°'] : NaN,
        color: BASE_POINT_COLOR,
      },
    ],
    message: getMessage(problem, stretch),
    details: [
      { label: 'w₀ = f(z₀)', value: evaluateDenoisedComplex(prepared.map, basePoint) },
      { label: 'f′(z₀)', value: derivative },
      { label: 'Turn in radians', value: turn },
      { label: 'Area scale |f′(z₀)|²', value: stretch * stretch },
      ...listCircleImageDetails(problem),
    ],
    tables: prepared.criticalPoints.length > 0 ? [buildCriticalTable(prepared.criticalPoints)] : [],
  };
}
