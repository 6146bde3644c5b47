import type Fraction from 'fraction.js';

import { toFraction } from '@/math/exactFraction';
import { sumProducts, ZERO } from '@/math/optimize/exactValues';
import type { LinearProgram } from '@/math/optimize/linearProgram';
import type { VariableSign } from '@/math/optimize/simplex/dualProgram';
import { listIndexedNames } from '@/math/unicodeScripts';

import { formatLinearSum } from '../../parts/formatSum';
import { formatShortFraction } from '../formatExact';
import { formatCoefficient, formatConstraint } from '../formatProgram';

/** A constraint or a variable's sign restriction, written out. */
export interface Condition {
  text: string;
  /** The constraint's slack or the variable's value at the optimum, if there is one. */
  amount: string | null;
  isTight: boolean;
}

export interface WrittenProgram {
  objective: string;
  constraints: Condition[];
  variables: Condition[];
}

const SIGN_TEXTS: Record<VariableSign, string> = {
  nonNegative: '≥ 0',
  nonPositive: '≤ 0',
  free: 'free',
};

const MAX_UNABRIDGED_LENGTH = 20;
const MIN_ABRIDGED_TERM_COUNT = 3;

/** Shortens "2x₁ + x₂ + 3x₃ + x₄ ≥ 11" to "2x₁ + … + x₄ ≥ 11". */
function abridgeSum(text: string): string {
  const terms = text.split(/ (?=[+−] )/);
  return text.length > MAX_UNABRIDGED_LENGTH && terms.length >= MIN_ABRIDGED_TERM_COUNT
    ? `${terms[0]} + … ${terms[terms.length - 1]}`
    : text;
}

/** Omits the middle terms of each long sum. */
export function abridgeProgram({
  objective,
  constraints,
  variables,
}: WrittenProgram): WrittenProgram {
  return {
    objective: abridgeSum(objective),
    constraints: constraints.map((constraint) => ({
      ...constraint,
      text: abridgeSum(constraint.text),
    })),
    variables,
  };
}

function createCondition(text: string, amount: Fraction | undefined): Condition {
  return {
    text,
    amount: amount ? formatShortFraction(amount) : null,
    isTight: amount?.equals(ZERO) ?? false,
  };
}

/** Writes out `program` in variables named by `letter`, and evaluates it at `point`. */
export function writeProgram(
  { sense, objective, constraints, signs }: LinearProgram & { signs: VariableSign[] },
  letter: string,
  point: Fraction[] | undefined,
): WrittenProgram {
  const names = listIndexedNames(letter, objective.length);
  return {
    objective: `${sense} ${formatLinearSum(objective, names, formatCoefficient)}`,
    constraints: constraints.map((constraint) => {
      const total = point && sumProducts(constraint.coefficients.map(toFraction), point);
      const slack = total?.sub(toFraction(constraint.limit)).abs();
      return createCondition(formatConstraint(constraint, names, formatCoefficient), slack);
    }),
    variables: names.map((name, index) =>
      createCondition(`${name} ${SIGN_TEXTS[signs[index]]}`, point?.[index]),
    ),
  };
}
