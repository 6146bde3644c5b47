import { ONE } from '@/math/expression/simplifyingBuilders';
import { integrateAlongCurves, measureLength } from '@/math/fields/curveIntegral';
import { integrateInsideLoop } from '@/math/fields/enclosedIntegral';
import { addIntegrals } from '@/math/fields/integralArithmetic';
import { createSegment } from '@/math/fields/parametrization';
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
  formatInteriorIntegral,
} from '../fieldReadout';
import { describeLoop } from './describeLoop';
import { createPath, getVertexName, type Path, type PathData, type PathProblem } from './pathModel';

interface GreenIntegrals {
  edgeWorks: Integral[];
  work: Integral;
  /** The work along the straight segment from the end to the start; 0 for a closed path. */
  returnWork: Integral;
  loopWork: Integral;
  enclosedCurl: Integral;
  signedArea: Integral;
}

function getCentroid({ samples }: Path): Vector3 {
  return [0, 1, 2].map(
    (axis) => sumValues(samples.map(({ point }) => point[axis])) / samples.length,
  ) as Vector3;
}

function computeIntegrals({ state, prepared }: PathProblem, path: Path): GreenIntegrals {
  const { field } = prepared;
  const returnCurves = path.isClosed ? [] : [createSegment(path.end, path.start)];
  const loop = [...path.curves, ...returnCurves];
  const centroid = getCentroid(path);
  const edgeWorks = path.curves.map((curve) =>
    integrateAlongCurves(field.components, state.values, [curve]),
  );
  const work = addIntegrals(edgeWorks);
  const returnWork = integrateAlongCurves(field.components, state.values, returnCurves);
  const curl = restrictToField(field.curl[2], field);
  return {
    edgeWorks,
    work,
    returnWork,
    loopWork: addIntegrals([work, returnWork]),
    enclosedCurl: integrateInsideLoop(curl, state.values, centroid, loop),
    signedArea: integrateInsideLoop(ONE, {}, centroid, loop),
  };
}

function getMessage(path: Path, integrals: GreenIntegrals): ReadoutMessage {
  const { work, loopWork, enclosedCurl, signedArea } = integrals;
  const caveat =
    describeFailure(work, 'on the path') ??
    describeMismatch(
      { integral: loopWork, location: 'on the way back' },
      { integral: enclosedCurl, location: 'in or near the region' },
    );
  if (caveat) {
    return caveat;
  }
  return path.isClosed
    ? describeLoop(path, signedArea.value)
    : { tone: 'success', title: 'Green’s theorem', detail: 'Path + back = ∬.' };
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
    value: formatInteriorIntegral(integrals.enclosedCurl, integrals.loopWork),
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
