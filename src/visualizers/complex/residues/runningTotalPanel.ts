import { addComplex, createComplex, type Complex } from '@/math/complex/complexNumber';

import type { Mark } from '../../model/marks';
import type { ViewFit } from '../../model/view';
import { fitPoints, toCoordinates, toPieces } from '../complexPlane';
import {
  FRAMES,
  getContribution,
  INTEGRAL_COLOR,
  listEnclosed,
  RESIDUE_COLOR,
  type ResiduePanel,
  type ResidueProblem,
} from './residueProblem';

/** Lists the tail and the tip of one arrow 2πi·Res per enclosed singularity, laid end to end. */
function listArrowEnds({ state, prepared }: ResidueProblem): Complex[] {
  'worklet';
  const ends: Complex[] = [];
  let tail = createComplex(0);
  for (const { residue } of prepared.isContourSingular ? [] : listEnclosed(prepared)) {
    const tip = addComplex(tail, getContribution(residue.value, state.data));
    ends.push(tail, tip);
    tail = tip;
  }
  return ends;
}

function fitView(problem: ResidueProblem): ViewFit {
  'worklet';
  return fitPoints([...problem.prepared.integral.partialSums, ...listArrowEnds(problem)]);
}

function buildMarks(problem: ResidueProblem): Mark[] {
  'worklet';
  const { value, partialSums } = problem.prepared.integral;
  return [
    { kind: 'axes', hidesGrid: true },
    { kind: 'curve', pieces: toPieces(partialSums), color: INTEGRAL_COLOR },
    {
      kind: 'points',
      coordinates: toCoordinates([value]),
      color: INTEGRAL_COLOR,
      radius: 6,
      repelsLabels: true,
    },
    {
      kind: 'arrows',
      coordinates: toCoordinates(listArrowEnds(problem)),
      color: RESIDUE_COLOR,
      width: 2.5,
    },
    { kind: 'points', coordinates: [0, 0], color: INTEGRAL_COLOR, open: true },
    { kind: 'legend', entries: [{ text: '∫ f dz so far', color: INTEGRAL_COLOR }] },
  ];
}

export const runningTotalPanel: ResiduePanel = {
  frame: FRAMES.right,
  fitView,
  refitsLive: true,
  buildMarks,
};
