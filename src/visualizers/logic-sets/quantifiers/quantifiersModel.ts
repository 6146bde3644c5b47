import { z } from 'zod';

import {
  createInterpretation,
  findDecidingElement,
  readSignature,
  type Signature,
} from '@/math/logic/finiteModels';
import {
  evaluateFormula,
  type Formula,
  type Interpretation,
  type QuantifiedFormula,
} from '@/math/logic/formula';
import { parseSentence } from '@/math/logic/parseSentence';

import type { ColorRole } from '../../model/marks';
import type { State } from '../../model/state';
import type { Problem } from '../../model/visualizer';
import { listFormulaSources } from '../formulaPair';

export const MAX_DOMAIN_SIZE = 6;

const elementSchema = z.number().int().min(1).max(MAX_DOMAIN_SIZE);

export const quantifiersSchema = z.object({
  comparison: z.string(),
  pairs: z.array(z.tuple([elementSchema, elementSchema])),
  members: z.array(z.tuple([z.string(), elementSchema])),
});

export type QuantifiersData = z.infer<typeof quantifiersSchema>;

/** The operand of the outer quantifier, at one element of the domain. */
export interface Instance {
  element: number;
  isTrue: boolean;
  /** The witness or the counter-example of the inner quantifier. */
  decidingElement: number | null;
}

export interface Sentence {
  name: string;
  color: ColorRole;
  formula: Formula;
  isTrue: boolean;
  /** The leading quantifier, and the one directly after it. */
  outer: QuantifiedFormula | null;
  inner: QuantifiedFormula | null;
  /** Empty if `outer` is null. */
  instances: Instance[];
}

export interface Evaluation extends Signature {
  domainSize: number;
  sentences: Sentence[];
}

export type QuantifiersState = State<QuantifiersData>;
export type QuantifiersProblem = Problem<QuantifiersData, Evaluation>;

export const SENTENCE_STYLES = [
  { name: 'A', color: 'teal' },
  { name: 'B', color: 'yellow' },
] as const;

function evaluateSentence(
  formula: Formula,
  interpretation: Interpretation,
): Omit<Sentence, 'name' | 'color'> {
  const isTrue = evaluateFormula(formula, interpretation);
  if (formula.kind !== 'quantified') {
    return { formula, isTrue, outer: null, inner: null, instances: [] };
  }
  const inner = formula.operand.kind === 'quantified' ? formula.operand : null;
  const instances = interpretation.domain.map((element) => {
    const bindings = { [formula.variable]: element };
    return {
      element,
      isTrue: evaluateFormula(formula.operand, interpretation, bindings),
      decidingElement: inner && findDecidingElement(inner, interpretation, bindings),
    };
  });
  return { formula, isTrue, outer: formula, inner, instances };
}

export function prepareEvaluation(state: QuantifiersState): Evaluation {
  const { domainSize } = state.values;
  const formulas = listFormulaSources(state).map(parseSentence);
  const interpretation = createInterpretation(domainSize, state.data);
  return {
    ...readSignature(formulas),
    domainSize,
    sentences: formulas.map((formula, index) => ({
      ...SENTENCE_STYLES[index],
      ...evaluateSentence(formula, interpretation),
    })),
  };
}
