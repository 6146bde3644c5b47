import { createInterpretation } from '@/math/logic/finiteModels';
import { formatFormula, formatTruthValue } from '@/math/logic/formatFormula';
import { evaluateFormula, type QuantifiedFormula } from '@/math/logic/formula';
import { parseSentence } from '@/math/logic/parseSentence';

import type { Readout, ReadoutFigure, ReadoutMessage, ReadoutTable } from '../../model/readout';
import type { Instance, QuantifiersProblem, Sentence } from './quantifiersModel';

const PREFIXES = ['∀x ∀y', '∃y ∀x', '∀x ∃y', '∃x ∀y', '∀y ∃x', '∃x ∃y'];

function formatQuantifier(formula: QuantifiedFormula | null): string {
  return formula ? `${formula.quantifier}${formula.variable}` : '';
}

function buildVerdictFigure({ name, color, isTrue, outer, inner }: Sentence): ReadoutFigure {
  const label = outer
    ? `${name}: ${formatQuantifier(outer)} ${formatQuantifier(inner)}`.trim()
    : name;
  return { label, value: isTrue ? 'True' : 'False', color };
}

function explainQuantifier(
  { quantifier, variable }: QuantifiedFormula,
  decidingElement: number | null,
): string {
  if (decidingElement === null) {
    return quantifier === '∀' ? `every ${variable} works` : `no ${variable} works`;
  }
  return `${variable} = ${decidingElement} ${quantifier === '∀' ? 'fails' : 'works'}`;
}

function explainSentence({ name, isTrue, outer, instances }: Sentence): string {
  if (!outer) {
    return `${name} is ${isTrue}.`;
  }
  const decidingValue = outer.quantifier === '∃';
  const decidingInstance = instances.find((instance) => instance.isTrue === decidingValue);
  return `In ${name}, ${explainQuantifier(outer, decidingInstance?.element ?? null)}.`;
}

function hasSwappedQuantifiers(first: Sentence, second: Sentence): boolean {
  return (
    first.inner !== null &&
    second.inner !== null &&
    formatQuantifier(first.outer) === formatQuantifier(second.inner) &&
    formatQuantifier(first.inner) === formatQuantifier(second.outer) &&
    formatFormula(first.inner.operand) === formatFormula(second.inner.operand)
  );
}

function getMessage(sentences: Sentence[]): ReadoutMessage {
  const [first, second] = sentences;
  const detail = sentences.map(explainSentence).join(' ');
  if (!second) {
    return { tone: 'info', title: first.isTrue ? 'True here' : 'False here', detail };
  }
  if (first.isTrue === second.isTrue) {
    return { tone: 'info', title: `Both ${first.isTrue} here`, detail };
  }
  const title = hasSwappedQuantifiers(first, second) ? 'Order matters' : 'Not equivalent';
  return { tone: 'warning', title, detail };
}

function listInstanceTables({ name, outer, inner, instances }: Sentence): ReadoutTable[] {
  if (!outer) {
    return [];
  }
  const buildRow = ({ element, isTrue, decidingElement }: Instance): string[] => [
    `${outer.variable} = ${element}`,
    inner ? explainQuantifier(inner, decidingElement) : '',
    formatTruthValue(isTrue),
  ];
  return [{ title: `${name}, one ${outer.variable} at a time`, rows: instances.map(buildRow) }];
}

function listPrefixTables({ state, prepared }: QuantifiersProblem): ReadoutTable[] {
  const { binaryAtom, domainSize } = prepared;
  if (!binaryAtom) {
    return [];
  }
  const interpretation = createInterpretation(domainSize, state.data);
  const rows = PREFIXES.map((prefix) => {
    const source = `${prefix} ${binaryAtom.name}(x,y)`;
    return [source, formatTruthValue(evaluateFormula(parseSentence(source), interpretation))];
  });
  return [{ title: 'Every order on this grid', rows }];
}

export function getQuantifiersReadout(problem: QuantifiersProblem): Readout {
  const { sentences } = problem.prepared;
  return {
    figures: sentences.map(buildVerdictFigure),
    message: getMessage(sentences),
    tables: [...sentences.flatMap(listInstanceTables), ...listPrefixTables(problem)],
  };
}
