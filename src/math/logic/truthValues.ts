// An assignment is an integer whose bits are the variables' values, the first variable highest.
import { listIndices } from '../scalars';
import { evaluateFormula, type Formula } from './formula';

export function isVariableTrue(
  assignment: number,
  variableIndex: number,
  variableCount: number,
): boolean {
  'worklet';
  return ((assignment >> (variableCount - 1 - variableIndex)) & 1) === 1;
}

export function formatBits(value: number, bitCount: number): string {
  'worklet';
  return bitCount === 0 ? '' : value.toString(2).padStart(bitCount, '0');
}

/** Returns the value of `formula`, indexed by assignment. */
export function listTruthValues(formula: Formula, variables: string[]): boolean[] {
  return listIndices(2 ** variables.length).map((assignment) =>
    evaluateFormula(formula, {
      domain: [],
      isAtomTrue: (name) => isVariableTrue(assignment, variables.indexOf(name), variables.length),
    }),
  );
}

export function listTrueAssignments(values: boolean[]): number[] {
  'worklet';
  return listIndices(values.length).filter((assignment) => values[assignment]);
}

export function listDifferingAssignments(first: boolean[], second: boolean[]): number[] {
  return listIndices(first.length).filter((assignment) => first[assignment] !== second[assignment]);
}

export function isImplicationValid(premise: boolean[], conclusion: boolean[]): boolean {
  return listTrueAssignments(premise).every((assignment) => conclusion[assignment]);
}

export function toggleTruthValue(values: boolean[], assignment: number): boolean[] {
  return values.map((value, index) => (index === assignment ? !value : value));
}
