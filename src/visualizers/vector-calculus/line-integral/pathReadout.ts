import { ONE } from '@/math/expression/simplifyingBuilders';
import { integrateAlongCurves, measureLength } from '@/math/fields/curveIntegral';
import { addIntegrals } from '@/math/fields/integralArithmetic';
import { createSegment, type Curve, type Patch } from '@/math/fields/parametrization';
import { integrateOverPatches } from '@/math/fields/patchIntegral';
import { createFan } from '@/math/fields/planeRegions';
import { ZERO_TOLERANCE } from '@/math/fields/pointDerivatives';
import { hasSelfIntersection } from '@/math/fields/polygons';
import { restrictToField } from '@/math/fields/vectorField';
import type { Integral } from '@/math/quadrature/integralResult';
import { sumValues } from '@/math/scalars';
import type { Vector3 } from '@/math/vector3';

import type { Readout, ReadoutFigure, ReadoutMessage, ReadoutTable } from '../../model/readout';
import {
  describeFailure,
  describeMismatch,
  formatFormula,
  formatFieldIntegral,
} from '../fieldReadout';
import { createPath, getVertexName, type Path, type PathData, type PathProblem } from './pathModel';

interface GreenIntegrals {
  edgeWorks: Integral[];
  work: Integral;
  /** The work along the straight segment from the end to the start; 0 for a closed path. */
  returnWork: Integral;
  enclosedCurl: Integral;
  signedArea: Integral;
}

function listFans({ samples }: Path, loop: Curve[]): Patch[] {
  const centroid = [0, 1, 2].map(
    (axis) => sumValues(samples.map(({ point }) => point[axis])) / samples.length,
  ) as Vector3;
  return loop.map((curve) => createFan(centroid, curve));
}

function computeIntegrals({ state, prepared }: PathProblem, path: Path): GreenIntegrals {
  const { field } = prepared;
  const returnCurves = path.isClosed ? [] : [createSegment(path.end, path.start)];
  const fans = listFans(path, [...path.curves, ...returnCurves]);
  const edgeWorks = path.curves.map((curve) =>
    integrateAlongCurves(field.components, state.values, [curve]),
  );
  return {
    edgeWorks,
    work: addIntegrals(edgeWorks),
    returnWork: integrateAlongCurves(field.components, state.values, returnCurves),
    enclosedCurl: integrateOverPatches([restrictToField(field.curl[2], field)], state.values, fans),
    signedArea: integrateOverPatches([ONE], {}, fans),
  };
}

function describeAgreement({ isClosed, samples }: Path, signedArea: number): ReadoutMessage {
  if (!isClosed) {
    return { tone: 'success', title: 'Green’s theorem', detail: 'Path + back = ∬.' };
  }
  const outline = samples.map(({ point }) => point);
  if (hasSelfIntersection(outline, ZERO_TOLERANCE)) {
    return { tone: 'info', title: 'Crosses itself', detail: 'Clockwise parts count as negative.' };
  }
  return signedArea < -ZERO_TOLERANCE
    ? { tone: 'info', title: 'Clockwise', detail: 'So the area counts as negative.' }
    : { tone: 'success', title: 'Green’s theorem', detail: 'The sides agree.' };
}

function getMessage(path: Path, integrals: GreenIntegrals): ReadoutMessage {
  const { work, returnWork, enclosedCurl, signedArea } = integrals;
  return (
    describeFailure(work, 'on the path') ??
    describeMismatch(
      { integral: addIntegrals([work, returnWork]), location: 'on the way back' },
      { integral: enclosedCurl, location: 'in or near the region' },
    ) ??
    describeAgreement(path, signedArea.value)
  );
}

function listEdgeTables(data: PathData, edgeWorks: Integral[]): ReadoutTable[] {
  if (data.pathKind === 'circle' || data.pathKind === 'formula') {
    return [];
  }
  const rows = edgeWorks.map((work, rowIndex) => {
    const edgeIndex = data.isReversed ? edgeWorks.length - 1 - rowIndex : rowIndex;
    const names = [edgeIndex, (edgeIndex + 1) % data.vertices.length].map(getVertexName);
    return [(data.isReversed ? names.reverse() : names).join(' to '), formatFieldIntegral(work)];
  });
  return [{ title: 'Work along each side', columnLabels: ['Side', '∫ F·dr'], rows }];
}

export function getPathReadout(problem: PathProblem): Readout {
  const path = createPath(problem);
  const integrals = computeIntegrals(problem, path);
  const work = formatFieldIntegral(integrals.work);
  const area = { label: 'Signed area', value: formatFieldIntegral(integrals.signedArea) };
  const wayBack = { label: 'Straight back', value: formatFieldIntegral(integrals.returnWork) };
  const curl: ReadoutFigure = {
    label: '∬ curl F dA',
    value: formatFieldIntegral(integrals.enclosedCurl),
    color: 'accent',
  };
  return {
    figures: path.isClosed
      ? [{ label: '∮ F·dr', value: work, color: 'yellow' }, curl, area]
      : [{ label: '∫ F·dr', value: work, color: 'yellow' }, wayBack, curl],
    message: getMessage(path, integrals),
    details: [
      {
        label: 'curl F = ∂Q/∂x − ∂P/∂y',
        value: formatFormula(problem.prepared.field.curl[2]) ?? 'too long to show',
        color: 'accent',
      },
      { label: 'Length of the path', value: formatFieldIntegral(measureLength(path.curves)) },
      ...(path.isClosed ? [] : [area]),
    ],
    tables: listEdgeTables(problem.state.data, integrals.edgeWorks),
  };
}
