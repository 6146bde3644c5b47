import { FULL_TURN } from '@/math/angles';
import { addComplex, createComplex, getModulus } from '@/math/complex/complexNumber';
import { getDistance } from '@/math/complex/planeShapes';
import { classifyComplexAccuracy, type BoundedComplex } from '@/math/complex/principalPart';
import { sumValues } from '@/math/scalars';

import type { Readout, ReadoutMessage, ReadoutTable } from '../../model/readout';
import {
  getContribution,
  INTEGRAL_COLOR,
  listEnclosed,
  MAX_SINGULARITY_COUNT,
  RESIDUE_COLOR,
  type LocatedSingularity,
  type Location,
  type PreparedResidues,
  type ResidueProblem,
} from './residueProblem';
import { formatBounded, listPointNames, UNKNOWN } from './residueText';

const LOCATION_NAMES: Record<Location, string> = {
  inside: 'inside',
  boundary: 'on C',
  outside: 'outside',
};
const AGREEMENT_TOLERANCE = 1e-9;
const ERROR_SAFETY_FACTOR = 10;

function sumResidues(singularities: LocatedSingularity[]): BoundedComplex {
  return {
    value: singularities.map(({ residue }) => residue.value).reduce(addComplex, createComplex(0)),
    error: sumValues(singularities.map(({ residue }) => residue.error)),
  };
}

/** The two sides of the theorem are computed independently, so a gap reveals a missed residue. */
function isSumIncomplete(
  { integral, isTruncated, isSearchComplete, isExhaustive }: PreparedResidues,
  prediction: BoundedComplex,
): boolean {
  const tolerance =
    AGREEMENT_TOLERANCE * Math.max(1, getModulus(integral.value)) +
    ERROR_SAFETY_FACTOR * (integral.error + prediction.error);
  const hasGap = getDistance(integral.value, prediction.value) > tolerance;
  const isUnchecked = !isExhaustive && classifyComplexAccuracy(integral) === 'unreliable';
  return (
    isTruncated ||
    !isSearchComplete ||
    hasGap ||
    isUnchecked ||
    classifyComplexAccuracy(prediction) === 'unreliable'
  );
}

function getMessage(prepared: PreparedResidues, isIncomplete: boolean): ReadoutMessage | undefined {
  if (prepared.isContourSingular) {
    return {
      tone: 'warning',
      title: 'Singularity on C',
      detail: 'The integral does not exist. Move the contour off it.',
    };
  }
  if (classifyComplexAccuracy(prepared.integral) === 'unreliable') {
    return {
      tone: 'warning',
      title: 'No reliable integral',
      detail: 'f is too large or changes too fast along C.',
    };
  }
  if (isIncomplete) {
    const detail = prepared.isTruncated
      ? `Only ${MAX_SINGULARITY_COUNT} are worked out. Shrink the contour.`
      : 'Not every residue inside C could be found. Try a smaller contour.';
    return { tone: 'warning', title: 'Residues missing', detail };
  }
  const enclosed = listEnclosed(prepared).filter(({ kind }) => kind !== 'removable');
  if (enclosed.length === 0) {
    return {
      tone: 'info',
      title: 'Cauchy’s theorem',
      detail: prepared.isExhaustive
        ? 'No pole is inside C, so the integral is 0.'
        : 'No pole was found inside C, and the integral is 0.',
    };
  }
  const { value, error } = sumResidues(enclosed);
  if (getModulus(value) <= ERROR_SAFETY_FACTOR * error) {
    return {
      tone: 'info',
      title: 'Residues total 0',
      detail: 'The integral is 0 although f is singular inside C.',
    };
  }
  return undefined;
}

function buildKindTable(
  { singularities, isTruncated, isSearchComplete }: PreparedResidues,
  pointNames: string[],
): ReadoutTable {
  const isPartial = isTruncated || !isSearchComplete;
  return {
    title: isPartial ? 'Some of the singular points' : 'Singular points found',
    columnLabels: ['z', 'Kind', 'Where'],
    rows: singularities.map(({ kind, order, location }, index) => [
      pointNames[index],
      kind === 'pole' ? `pole, order ${order}` : kind,
      LOCATION_NAMES[location],
    ]),
    highlightedRows: singularities.flatMap(({ location }, index) =>
      location === 'inside' ? [index] : [],
    ),
  };
}

export function getResidueReadout({ state, prepared }: ResidueProblem): Readout {
  const { singularities, integral, isContourSingular } = prepared;
  const sum = sumResidues(listEnclosed(prepared));
  const prediction = {
    value: getContribution(sum.value, state.data),
    error: FULL_TURN * sum.error,
  };
  const isIncomplete = isSumIncomplete(prepared, prediction);
  const predictionValue = isIncomplete ? UNKNOWN : formatBounded(prediction);
  const pointNames = listPointNames(singularities);
  const sign = state.data.direction === 'clockwise' ? '−' : '';
  return {
    figures: [
      {
        label: '∮ f(z) dz',
        value: isContourSingular ? NaN : formatBounded(integral),
        color: INTEGRAL_COLOR,
      },
      {
        label: `${sign}2πi ΣRes`,
        value: isContourSingular ? '–' : predictionValue,
        color: RESIDUE_COLOR,
      },
    ],
    message: getMessage(prepared, isIncomplete),
    details: [
      {
        label: 'ΣRes inside C',
        value: isIncomplete ? UNKNOWN : formatBounded(sum),
        color: RESIDUE_COLOR,
      },
      ...singularities.map(({ residue }, index) => ({
        label: `Res at ${pointNames[index]}`,
        value: formatBounded(residue),
      })),
    ],
    tables: singularities.length > 0 ? [buildKindTable(prepared, pointNames)] : [],
  };
}
