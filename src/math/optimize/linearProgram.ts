export const RELATIONS = ['<=', '>=', '='] as const;

export type Relation = (typeof RELATIONS)[number];

export interface Constraint {
  coefficients: number[];
  relation: Relation;
  limit: number;
}

export interface LinearProgram {
  sense: 'max' | 'min';
  objective: number[];
  constraints: Constraint[];
  /** True at the index of each variable that is free in sign. All others are non-negative. */
  free?: boolean[];
}

export type ProgramStatus = 'unique' | 'many' | 'unbounded' | 'infeasible';

/** Returns the factor that turns an objective with this `sense` into one to maximize. */
export function getSenseSign(sense: LinearProgram['sense']): number {
  'worklet';
  return sense === 'max' ? 1 : -1;
}
