import { z } from 'zod';

import { listAtomNames } from '@/math/logic/formula';
import { listIntersections, listRegions } from '@/math/logic/inclusionExclusion';
import { parseSetExpression } from '@/math/logic/parseSetExpression';
import { listDifferingAssignments, listTruthValues } from '@/math/logic/truthValues';

import type { ColorRole } from '../../model/marks';
import { getStepIndex, type State } from '../../model/state';
import type { Problem } from '../../model/visualizer';
import { listFormulaSources } from '../formulaPair';

export const vennSchema = z.object({
  comparison: z.string(),
  mode: z.enum(['shade', 'count']),
  /** C is also drawn whenever an expression names it. */
  sets: z.enum(['AB', 'ABC']),
});

export type VennData = z.infer<typeof vennSchema>;

export interface Shading {
  name: string;
  color: ColorRole;
  /** Whether each of `regions` is shaded. */
  values: boolean[];
}

export interface VennDiagram {
  setNames: string[];
  isThirdSetNamed: boolean;
  regions: string[];
  intersections: string[];
  /** X, and Y if there is a comparison. */
  shadings: Shading[];
  differingRegions: string[];
}

export type VennState = State<VennData>;
export type VennProblem = Problem<VennData, VennDiagram>;

export const SET_COLORS: Record<string, ColorRole> = { A: 'teal', B: 'blue', C: 'yellow' };

export const SHADING_STYLES = [
  { name: 'X', color: 'accent' },
  { name: 'Y', color: 'accent' },
] as const;

export function prepareDiagram(state: VennState): VennDiagram {
  const formulas = listFormulaSources(state).map(parseSetExpression);
  const isThirdSetNamed = listAtomNames(formulas).includes('C');
  const setNames = [...(isThirdSetNamed ? 'ABC' : state.data.sets)];
  const regions = listRegions(setNames);
  const shadings = formulas.map((formula, index) => ({
    ...SHADING_STYLES[index],
    values: listTruthValues(formula, setNames),
  }));
  const [first, second = first] = shadings;
  return {
    setNames,
    isThirdSetNamed,
    regions,
    intersections: listIntersections(setNames),
    shadings,
    differingRegions: listDifferingAssignments(first.values, second.values).map(
      (index) => regions[index],
    ),
  };
}

export function describeRegion(region: string, setCount: number): string {
  'worklet';
  if (region.length === setCount) {
    return setCount === 2 ? 'both sets' : 'all three sets';
  }
  return region === '' ? 'no set' : `${region.split('').join(' and ')} only`;
}

/** Lists the inclusion–exclusion terms summed so far, or returns null while X is on show. */
export function listSummedTerms({ state, prepared }: VennProblem): string[] | null {
  'worklet';
  const { intersections } = prepared;
  const stepIndex = getStepIndex(state, intersections.length + 1);
  const isSumming = state.data.mode === 'count' && stepIndex < intersections.length;
  return isSumming ? intersections.slice(0, stepIndex + 1) : null;
}
