import { getArgument, getModulus, type Complex } from '@/math/complex/complexNumber';
import { evaluateDenoisedComplex } from '@/math/complex/directionalDerivative';
import { bindComplexFunction, evaluateComplex } from '@/math/complex/evaluateComplex';
import { getDistance, samplePath } from '@/math/complex/planeShapes';

import type { Mark } from '../../model/marks';
import type { View, ViewFit } from '../../model/view';
import { BASE_POINT_COLOR, getBasePoint } from '../basePoint';
import { buildPointLabel, fitPoints, isDrawable, toCoordinates } from '../complexPlane';
import { getShape, sampleBoundary } from '../shapeEditing';
import { findCriticalPointAt, FRAMES, type MapPanel, type MapProblem } from './mapProblem';
import { buildMeshMarks, buildRightAngleMarks, listMeshFamilies } from './meshMarks';
import { traceImage } from './traceImage';

const FIT_SAMPLES_PER_PATH = 8;
/** An image point beyond this multiple of the upper quartile distance is taken to be near a pole. */
const OUTLIER_FACTOR = 2.5;
const MEDIAN = 0.5;
const UPPER_QUARTILE = 0.75;

function getQuantile(values: number[], share: number): number {
  return [...values].sort((first, second) => first - second)[Math.floor(share * values.length)];
}

function removeOutliers(points: Complex[]): Complex[] {
  const xs = points.map(({ re }) => re);
  const ys = points.map(({ im }) => im);
  const center = { re: getQuantile(xs, MEDIAN), im: getQuantile(ys, MEDIAN) };
  const distances = points.map((point) => getDistance(point, center));
  const maxDistance = OUTLIER_FACTOR * getQuantile(distances, UPPER_QUARTILE);
  return points.filter((point) => getDistance(point, center) <= maxDistance);
}

function fitView({ state, prepared }: MapProblem): ViewFit {
  const shape = getShape(state);
  const meshPoints = listMeshFamilies(shape)
    .flat()
    .flatMap((path) => samplePath(path, FIT_SAMPLES_PER_PATH));
  const images = [...sampleBoundary(shape), ...meshPoints]
    .map(bindComplexFunction(prepared.map))
    .filter(isDrawable);
  return fitPoints([
    ...removeOutliers(images),
    evaluateDenoisedComplex(prepared.map, getBasePoint(state)),
  ]);
}

function buildMarks({ state, prepared }: MapProblem, view: View): Mark[] {
  'worklet';
  const basePoint = getBasePoint(state);
  const map = bindComplexFunction(prepared.map);
  const image = map(basePoint);
  const slope = evaluateComplex(prepared.derivative, basePoint);
  const isConformal =
    !prepared.isConstant && getModulus(slope) > 0 && !findCriticalPointAt(prepared, basePoint);
  return [
    { kind: 'axes', hidesGrid: true },
    ...buildMeshMarks(getShape(state), (path) => traceImage(map, path, view)),
    ...(isConformal ? buildRightAngleMarks(image, getArgument(slope), view) : []),
    { kind: 'points', coordinates: toCoordinates([image]), color: BASE_POINT_COLOR, radius: 5 },
    { kind: 'legend', entries: [{ text: 'w-plane', color: 'ink' }] },
    ...buildPointLabel(image, 'w₀', BASE_POINT_COLOR, 'below'),
  ];
}

export const imagePanel: MapPanel = { frame: FRAMES.right, fitView, buildMarks };
