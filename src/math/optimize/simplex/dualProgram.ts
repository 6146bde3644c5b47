import type { LinearProgram, Relation } from '../linearProgram';

export type VariableSign = 'nonNegative' | 'nonPositive' | 'free';

interface DualProgram extends Omit<LinearProgram, 'free'> {
  signs: VariableSign[];
}

const DUAL_SIGNS: Record<LinearProgram['sense'], Record<Relation, VariableSign>> = {
  max: { '<=': 'nonNegative', '>=': 'nonPositive', '=': 'free' },
  min: { '<=': 'nonPositive', '>=': 'nonNegative', '=': 'free' },
};

export function createDual({ sense, objective, constraints, free }: LinearProgram): DualProgram {
  const inequality = sense === 'max' ? '>=' : '<=';
  return {
    sense: sense === 'max' ? 'min' : 'max',
    objective: constraints.map(({ limit }) => limit),
    constraints: objective.map((limit, variable) => ({
      coefficients: constraints.map(({ coefficients }) => coefficients[variable]),
      relation: free?.[variable] ? '=' : inequality,
      limit,
    })),
    signs: constraints.map(({ relation }) => DUAL_SIGNS[sense][relation]),
  };
}

/** Substitutes −y for each non-positive variable y, which keeps the status and the optimal value. */
export function toLinearProgram({
  sense,
  objective,
  constraints,
  signs,
}: DualProgram): LinearProgram {
  function substituteSigns(coefficients: number[]): number[] {
    return coefficients.map((value, index) => (signs[index] === 'nonPositive' ? -value : value));
  }
  return {
    sense,
    objective: substituteSigns(objective),
    constraints: constraints.map((constraint) => ({
      ...constraint,
      coefficients: substituteSigns(constraint.coefficients),
    })),
    free: signs.map((sign) => sign === 'free'),
  };
}
