import { evaluateOnElements } from '@/math/fields/elementBatch';
import type { Element, Patch } from '@/math/fields/parametrization';
import { ZERO_TOLERANCE } from '@/math/fields/pointDerivatives';
import { computeNorm } from '@/math/linear/realMatrix';
import { clampValue, roundToStep } from '@/math/scalars';
import { normalizeVector, type Vector3 } from '@/math/vector3';

import type { ColorRole, Coordinates, Handle, Mark, Point } from '../../model/marks';
import { setValues, type State } from '../../model/state';
import {
  facesViewer,
  projectSpacePoint,
  traceSpaceArrow,
  type SpaceCamera,
} from '../../parts/spaceCamera';
import {
  createSolid,
  getFluxIntegrand,
  getInnerU,
  type FluxData,
  type FluxProblem,
} from './fluxModel';

interface ProbeSample {
  point: Vector3;
  normal: Vector3;
  vector: Vector3;
}

const NORMAL_LENGTH_PX = 46;
const VECTOR_LENGTH_PX = 68;
/** The search takes this many steps to each side, first over the whole patch and then locally. */
const SEARCH_STEP_COUNTS = [3, 2, 2, 2];
const BACK_FACE_PENALTY_PX = 60;
const POSITION_STEP = 0.001;

function getProbeElement(patch: Patch, probeU: number, probeV: number): Element {
  'worklet';
  return patch.getElement(getInnerU(patch, probeU), probeV, 0);
}

export function sampleProbe({ state, prepared }: FluxProblem): ProbeSample {
  'worklet';
  const { data } = state;
  // The prepared values keep the probe on the mesh while a slider is ahead of it.
  const values = { ...state.values, ...prepared.values };
  const { top } = createSolid({ ...state, values }, prepared.top);
  const element = getProbeElement(top, values.probeU, values.probeV);
  const components = evaluateOnElements(getFluxIntegrand(data, prepared.field), values, [element]);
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
  const { x, y } = projectSpacePoint(camera, sampleProbe(problem).point);
  return Number.isFinite(x + y)
    ? [{ id: 'probe', label: 'Point on the surface', x, y, color: 'yellow' }]
    : [];
}

/** Moves the probe to the point of the top that is drawn nearest to `pixel`, by a grid search. */
export function moveProbe(
  { state, prepared }: FluxProblem,
  camera: SpaceCamera,
  pixel: Point,
): State<FluxData> {
  'worklet';
  const { top } = createSolid(state, prepared.top);
  let best = { u: 0.5, v: 0.5, distance: Infinity };
  let reach = 0.5;
  for (const stepCount of SEARCH_STEP_COUNTS) {
    const center = best;
    const step = reach / stepCount;
    for (let row = -stepCount; row <= stepCount; row += 1) {
      for (let column = -stepCount; column <= stepCount; column += 1) {
        const u = clampValue(center.u + row * step, 0, 1);
        const unboundedV = center.v + column * step;
        const v = top.isPeriodic ? (unboundedV + 1) % 1 : clampValue(unboundedV, 0, 1);
        const { point, measure } = getProbeElement(top, u, v);
        const { x, y } = projectSpacePoint(camera, point);
        const penalty = facesViewer(camera, measure as Vector3) ? 0 : BACK_FACE_PENALTY_PX;
        const distance = Math.hypot(x - pixel.x, y - pixel.y) + penalty;
        if (distance < best.distance) {
          best = { u, v, distance };
        }
      }
    }
    reach = step / 2;
  }
  return setValues(state, {
    probeU: roundToStep(best.u, POSITION_STEP),
    probeV: roundToStep(best.v, POSITION_STEP),
  });
}
