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
