import type { Pair } from '@/math/relations/relationMatrix';

import type { ColorRole } from '../../model/marks';
import { getTintColor, TINT_COLORS } from '../tintColors';
import {
  getCurrentStage,
  getSelectedProperty,
  type RelationProblem,
  type Stage,
} from './relationModel';

/** The colouring that the matrix and the digraph share. */
export interface PairStyles {
  /** Indexed like the matrix. Null for an unrelated pair. */
  pairColors: (ColorRole | null)[][];
  /** The pair that the selected property requires but the relation lacks. */
  missingPair: Pair | null;
  /** By element. Null unless this is an equivalence relation with a colour for every class. */
  classColors: ColorRole[] | null;
}

export const GIVEN_COLOR: ColorRole = 'teal';
export const HIGHLIGHT_COLOR: ColorRole = 'yellow';
export const MISSING_COLOR: ColorRole = 'coral';
const ADDED_COLOR: ColorRole = 'accent';

function listClassColors({ matrix, classes }: Stage): ColorRole[] | null {
  'worklet';
  if (!classes || classes.length > TINT_COLORS.length) {
    return null;
  }
  return matrix.map((_, element) =>
    getTintColor(classes.findIndex((members) => members.includes(element))),
  );
}

export function getPairStyles(problem: RelationProblem): PairStyles {
  'worklet';
  const { stages } = problem.prepared;
  const stage = getCurrentStage(problem);
  const property = getSelectedProperty(problem);
  const counterExample = property && stage.counterExamples[property];
  // A closure or a counter-example needs the same colours for other meanings.
  const classColors = stages.length > 1 || counterExample ? null : listClassColors(stage);
  const pairColors = stage.matrix.map((row, from) =>
    row.map((isRelated, to) => {
      const color = stages[0].matrix[from][to] ? GIVEN_COLOR : ADDED_COLOR;
      return isRelated ? (classColors?.[from] ?? color) : null;
    }),
  );
  for (const [from, to] of counterExample?.presentPairs ?? stage.addedPairs) {
    pairColors[from][to] = HIGHLIGHT_COLOR;
  }
  return { pairColors, missingPair: counterExample?.missingPair ?? null, classColors };
}
