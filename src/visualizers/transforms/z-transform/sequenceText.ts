import {
  divideComplex,
  getArgument,
  getModulus,
  raiseToIntegerPower,
  scaleComplex,
} from '@/math/complex/complexNumber';
import { removeNoise } from '@/math/expression/denoisedArithmetic';
import { formatCompact } from '@/math/formatNumber';
import type { PartialFraction } from '@/math/laplace/partialFractions';
import { computeFactorial, listIndices } from '@/math/scalars';
import { isCausal, type Impulse, type Sequence } from '@/math/transforms/inverseZTransform';

import { formatCall } from '../../parts/formatSolution';
import { formatTerms, type Term } from '../../parts/formatSum';

const BASE_DIGITS = 4;

function formatGeometricFactor(base: number): string {
  return removeNoise(base - 1, 1) === 0 ? '' : `(${formatCompact(base, BASE_DIGITS)})ⁿ`;
}

/** Writes sign·A·C(n, k − 1)·p^(n − k + 1) and its conjugate in real form. */
function listFractionTerms({ pole, order, coefficient }: PartialFraction, sign: number): Term[] {
  const offsets = listIndices(order - 1);
  const polynomial = offsets.map((offset) => (offset === 0 ? 'n' : `(n − ${offset})`)).join('');
  const quotient = divideComplex(coefficient, raiseToIntegerPower(pole, order - 1));
  const weight = scaleComplex(quotient, sign / computeFactorial(order - 1));
  if (pole.im === 0) {
    return [{ coefficient: weight.re, factor: polynomial + formatGeometricFactor(pole.re) }];
  }
  const envelope = polynomial + formatGeometricFactor(getModulus(pole));
  return Object.entries({ cos: weight.re, sin: -weight.im }).map(([name, part]) => ({
    coefficient: 2 * removeNoise(part, getModulus(weight)),
    factor: envelope + formatCall(name, getArgument(pole), 'n'),
  }));
}

function createImpulseTerm({ index, value }: Impulse): Term {
  const argument = formatTerms([
    { coefficient: 1, factor: 'n' },
    { coefficient: -index, factor: '' },
  ]);
  return { coefficient: value, factor: `δ[${argument}]` };
}

/** Formats x[n] for n ≥ 0 ("right") or for n < 0 ("left"). */
export function formatSequence(sequence: Sequence, side: 'left' | 'right'): string {
  const isRight = side === 'right';
  const fractions = isRight ? sequence.rightSided : sequence.leftSided;
  const impulses = sequence.impulses.filter(({ index }) => (isRight ? index >= 0 : index < 0));
  return formatTerms([
    ...impulses.map(createImpulseTerm),
    ...fractions.flatMap((fraction) => listFractionTerms(fraction, isRight ? 1 : -1)),
  ]);
}

export function formatRegion(sequence: Sequence): string {
  'worklet';
  const { innerRadius, outerRadius, impulses } = sequence;
  const containsOrigin = innerRadius === 0 && impulses.every(({ index }) => index <= 0);
  if (isCausal(sequence)) {
    return containsOrigin ? 'all z' : `|z| > ${formatCompact(innerRadius)}`;
  }
  const upperBound = `|z| < ${Number.isFinite(outerRadius) ? formatCompact(outerRadius) : '∞'}`;
  return containsOrigin ? upperBound : `${formatCompact(innerRadius)} < ${upperBound}`;
}
