import { evaluateOnElements } from '@/math/fields/elementBatch';
import type { Element } from '@/math/fields/parametrization';
import { ZERO_TOLERANCE } from '@/math/fields/pointDerivatives';
import { computeNorm } from '@/math/linear/realMatrix';
import { normalizeVector, type Vector3 } from '@/math/vector3';

import type { ColorRole, Coordinates, Handle, Mark } from '../../model/marks';
import { projectSpacePoint, traceSpaceArrow, type SpaceCamera } from '../../parts/spaceCamera';
import { createTopFace, getFluxIntegrand, getInnerU, type FluxProblem } from './fluxModel';

interface ProbeSample {
  point: Vector3;
  normal: Vector3;
  vector: Vector3;
}

const NORMAL_LENGTH_PX = 46;
const VECTOR_LENGTH_PX = 68;

function getProbeElement({ state, prepared }: FluxProblem): Element {
  'worklet';
  // The prepared values keep the probe on the mesh while a slider is ahead of it.
  const top = createTopFace({ ...state, values: prepared.values }, prepared.top);
  return top.getElement(getInnerU(top, state.values.probeU), state.values.probeV, 0);
}

export function sampleProbe(problem: FluxProblem): ProbeSample {
  'worklet';
  const { state, prepared } = problem;
  const element = getProbeElement(problem);
  const integrand = getFluxIntegrand(state.data, prepared.field);
  const components = evaluateOnElements(integrand, prepared.values, [element]);
  return {
    point: element.point,
    normal: normalizeVector(element.measure as Vector3),
    vector: components.flat() as Vector3,
  };
}

function buildNamedArrow(coordinates: Coordinates, text: string, color: ColorRole): Mark[] {
  'worklet';
  if (!coordinates.every(Number.isFinite)) {
    return [];
  }
  const side = coordinates[2] < coordinates[0] ? 'left' : 'right';
  return [
    { kind: 'arrows', coordinates, color, width: 2.5 },
    { kind: 'label', text, x: coordinates[2], y: coordinates[3], color, side },
  ];
}

export function buildProbeMarks(problem: FluxProblem, camera: SpaceCamera): Mark[] {
  'worklet';
  const { point, normal, vector } = sampleProbe(problem);
  const name = problem.state.data.theorem === 'gauss' ? 'F' : 'curl F';
  const vectorArrow = traceSpaceArrow(camera, point, vector, VECTOR_LENGTH_PX);
  return [
    ...(computeNorm(vector) > ZERO_TOLERANCE ? buildNamedArrow(vectorArrow, name, 'yellow') : []),
    ...buildNamedArrow(traceSpaceArrow(camera, point, normal, NORMAL_LENGTH_PX), 'n', 'ink'),
  ];
}

export function listProbeHandles(problem: FluxProblem, camera: SpaceCamera): Handle[] {
  'worklet';
  const { x, y } = projectSpacePoint(camera, getProbeElement(problem).point);
  return Number.isFinite(x + y)
    ? [{ id: 'probe', label: 'Point on the surface', x, y, color: 'yellow' }]
    : [];
}
