import { COMPARISONS } from './comparisons';
import type { Atom, Connective, Formula } from './formula';

interface Notation {
  symbols: Partial<Record<Connective, string>>;
  trueSymbol: string;
  falseSymbol: string;
  formatNegation: (operand: string) => string;
}

const LOGIC_NOTATION: Notation = {
  symbols: { and: '∧', or: '∨', xor: '⊕', implies: '→', iff: '↔' },
  trueSymbol: 'T',
  falseSymbol: 'F',
  formatNegation: (operand) => `¬${operand}`,
};

const SET_NOTATION: Notation = {
  symbols: { and: '∩', or: '∪', xor: 'Δ', difference: '−' },
  trueSymbol: 'U',
  falseSymbol: '∅',
  formatNegation: (operand) => `${operand}′`,
};

const ASSOCIATIVE_CONNECTIVES: Connective[] = ['and', 'or', 'xor'];

function formatAtom({ name, terms }: Atom): string {
  if (name in COMPARISONS) {
    return `(${terms[0]} ${name} ${terms[1]})`;
  }
  return terms.length === 0 ? name : `${name}(${terms.join(',')})`;
}

/** Brackets every change of connective, so that the reading never depends on precedence. */
function formatOperand(operand: Formula, notation: Notation, parent?: Connective): string {
  const text = formatNode(operand, notation);
  if (operand.kind !== 'binary') {
    return text;
  }
  const continuesChain = operand.connective === parent && ASSOCIATIVE_CONNECTIVES.includes(parent);
  return continuesChain ? text : `(${text})`;
}

function formatNode(formula: Formula, notation: Notation): string {
  switch (formula.kind) {
    case 'constant':
      return formula.value ? notation.trueSymbol : notation.falseSymbol;
    case 'atom':
      return formatAtom(formula);
    case 'not':
      return notation.formatNegation(formatOperand(formula.operand, notation));
    case 'quantified':
      return `${formula.quantifier}${formula.variable} ${formatOperand(formula.operand, notation)}`;
    case 'binary':
      return [formula.left, formula.right]
        .map((operand) => formatOperand(operand, notation, formula.connective))
        .join(` ${notation.symbols[formula.connective]} `);
  }
}

export function formatFormula(formula: Formula): string {
  return formatNode(formula, LOGIC_NOTATION);
}

export function formatSetExpression(formula: Formula): string {
  return formatNode(formula, SET_NOTATION);
}

export function formatTruthValue(value: boolean): string {
  'worklet';
  return value ? 'T' : 'F';
}
