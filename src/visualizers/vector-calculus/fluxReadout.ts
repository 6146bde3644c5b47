import { addIntegrals } from '@/math/fields/integralArithmetic';
import { ZERO_TOLERANCE } from '@/math/fields/pointDerivatives';
import type { Integral } from '@/math/quadrature/integralResult';
import { computeDotProduct3 } from '@/math/vector3';

import type { Readout, ReadoutFigure, ReadoutMessage } from '../model/readout';
import { describeMismatch, formatFormula, formatIntegral, formatVector } from './fieldReadout';
import { createSolid, samplePatch, type FluxProblem } from './fluxModel';
import { sampleProbe } from './fluxProbe';

const HEIGHT_CHECK_CELL_COUNT = 12;

function listProbeDetails(problem: FluxProblem, vectorName: string): ReadoutFigure[] {
  const { point, normal, vector } = sampleProbe(problem);
  return [
    { label: 'Point', value: formatVector(point), color: 'yellow' },
    { label: 'n there', value: formatVector(normal) },
    { label: `${vectorName}·n there`, value: computeDotProduct3(vector, normal) },
  ];
}

function describeEmptyCap({ state: { values, data } }: FluxProblem): ReadoutMessage | undefined {
  return data.shape === 'cap' && values.base >= values.z0 + values.radius
    ? { tone: 'warning', title: 'Nothing left', detail: 'The base is above the sphere.' }
    : undefined;
}

function describeGauss({ state, prepared }: FluxProblem, flux: Integral): ReadoutMessage {
  const mismatch = describeMismatch(
    { integral: flux, location: 'on the surface' },
    { integral: prepared.integrals.counterpart, location: 'in the solid' },
  );
  if (mismatch) {
    return mismatch;
  }
  const { top, sides } = createSolid(state, prepared.top);
  const samples = samplePatch(top, HEIGHT_CHECK_CELL_COUNT, HEIGHT_CHECK_CELL_COUNT);
  const isInverted = samples.some(({ point }) => point[2] < state.values.base - ZERO_TOLERANCE);
  return sides.length > 0 && isInverted
    ? { tone: 'warning', title: 'Top below the base', detail: 'That part counts as negative.' }
    : { tone: 'success', title: 'Gauss', detail: 'Flux out = sources inside.' };
}

function describeStokes({ state, prepared }: FluxProblem, flux: Integral): ReadoutMessage {
  const mismatch = describeMismatch(
    { integral: prepared.integrals.counterpart, location: 'on the edge' },
    { integral: flux, location: 'on the surface' },
  );
  if (mismatch) {
    return mismatch;
  }
  return createSolid(state, prepared.top).edge.length === 0
    ? { tone: 'info', title: 'No edge', detail: 'So both sides are 0.' }
    : { tone: 'success', title: 'Stokes', detail: 'Flux of curl = circulation.' };
}

function getGaussReadout(problem: FluxProblem): Readout {
  const { field, integrals } = problem.prepared;
  const { faces, counterpart, counterpartSize } = integrals;
  const flux = addIntegrals(faces.map((face) => face.flux));
  return {
    figures: [
      { label: '∬ F·n dS', value: formatIntegral(flux), color: 'coral' },
      { label: '∭ div F dV', value: formatIntegral(counterpart), color: 'accent' },
      { label: 'Volume', value: formatIntegral(counterpartSize) },
    ],
    message: describeEmptyCap(problem) ?? describeGauss(problem, flux),
    details: [
      {
        label: 'div F',
        value: formatFormula(field.divergence) ?? 'too long to show',
        color: 'accent',
      },
      ...listProbeDetails(problem, 'F'),
    ],
    tables: [
      {
        title: 'Face by face',
        columnLabels: ['Face', 'Flux out', 'Area'],
        rows: faces.map((face) => [
          face.name,
          formatIntegral(face.flux),
          formatIntegral(face.area),
        ]),
      },
    ],
  };
}

function getStokesReadout(problem: FluxProblem): Readout {
  const { field, integrals } = problem.prepared;
  const [{ flux, area }] = integrals.faces;
  const formulas = field.curl.map((component) => formatFormula(component) ?? '…');
  return {
    figures: [
      { label: '∬ curl F·n dS', value: formatIntegral(flux), color: 'teal' },
      { label: '∮ F·dr', value: formatIntegral(integrals.counterpart), color: 'accent' },
      { label: 'Area', value: formatIntegral(area) },
    ],
    message: describeEmptyCap(problem) ?? describeStokes(problem, flux),
    details: [
      { label: 'curl F', value: `(${formulas.join(', ')})`, color: 'teal' },
      { label: 'Length of the edge', value: formatIntegral(integrals.counterpartSize) },
      ...listProbeDetails(problem, 'curl F'),
    ],
  };
}

export function getFluxReadout(problem: FluxProblem): Readout {
  return problem.state.data.theorem === 'gauss'
    ? getGaussReadout(problem)
    : getStokesReadout(problem);
}
