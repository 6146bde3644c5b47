import { addIntegrals } from '@/math/fields/integralArithmetic';
import { ZERO_TOLERANCE } from '@/math/fields/pointDerivatives';
import { computeInnerProduct } from '@/math/linear/realMatrix';
import type { Integral } from '@/math/quadrature/integralResult';

import type { Readout, ReadoutFigure, ReadoutMessage } from '../../model/readout';
import { composeVector } from '../../parts/readoutValues';
import {
  describeMismatch,
  formatFieldIntegral,
  formatFormula,
  formatInteriorIntegral,
} from '../fieldReadout';
import { createSolid, samplePatch, type FluxProblem } from './fluxModel';
import { sampleProbe } from './fluxProbe';

const CHECK_CELL_COUNT = 12;

function listProbeDetails(problem: FluxProblem, vectorName: string): ReadoutFigure[] {
  const { point, normal, vector } = sampleProbe(problem);
  return [
    { label: 'Point', value: composeVector(point), color: 'yellow' },
    { label: 'n there', value: composeVector(normal) },
    { label: `${vectorName}·n there`, value: computeInnerProduct(vector, normal) },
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
  const { top, sides, base } = createSolid(state, prepared.top);
  const samples = samplePatch(top, CHECK_CELL_COUNT, CHECK_CELL_COUNT);
  const isInverted = samples.some(({ point }) => point[2] < state.values.base - ZERO_TOLERANCE);
  if (sides.length > 0 && isInverted) {
    return {
      tone: 'warning',
      title: 'Top below the base',
      detail: 'That part counts as negative.',
    };
  }
  // Many problems ask for the flux through the open top alone.
  const topFlux = formatFieldIntegral(prepared.integrals.faces[0].flux);
  const detail = base.length > 0 ? ['Top alone: ', topFlux] : 'The sides agree.';
  return { tone: 'success', title: 'Gauss’s theorem', detail };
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
    : { tone: 'success', title: 'Stokes’ theorem', detail: 'The sides agree.' };
}

function getGaussReadout(problem: FluxProblem): Readout {
  const { field, integrals } = problem.prepared;
  const { faces, counterpart, counterpartSize } = integrals;
  const flux = addIntegrals(faces.map((face) => face.flux));
  return {
    figures: [
      { label: '∬ F·n dS', value: formatFieldIntegral(flux), color: 'coral' },
      { label: '∭ div F dV', value: formatInteriorIntegral(counterpart, flux), color: 'accent' },
      { label: 'Volume', value: formatFieldIntegral(counterpartSize) },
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
          formatFieldIntegral(face.flux),
          formatFieldIntegral(face.area),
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
      {
        label: '∬ curl F·n dS',
        value: formatInteriorIntegral(flux, integrals.counterpart),
        color: 'teal',
      },
      { label: '∮ F·dr', value: formatFieldIntegral(integrals.counterpart), color: 'accent' },
      { label: 'Area', value: formatFieldIntegral(area) },
    ],
    message: describeEmptyCap(problem) ?? describeStokes(problem, flux),
    details: [
      { label: 'curl F', value: `(${formulas.join(', ')})`, color: 'teal' },
      { label: 'Length of the edge', value: formatFieldIntegral(integrals.counterpartSize) },
      ...listProbeDetails(problem, 'curl F'),
    ],
  };
}

export function getFluxReadout(problem: FluxProblem): Readout {
  return problem.state.data.theorem === 'gauss'
    ? getGaussReadout(problem)
    : getStokesReadout(problem);
}
