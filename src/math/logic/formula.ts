export type Connective = 'and' | 'or' | 'xor' | 'implies' | 'iff' | 'difference';

export type Quantifier = '∀' | '∃';

/** A proposition or a set has no terms. A predicate or a comparison has one or two. */
export interface Atom {
  kind: 'atom';
  name: string;
  terms: string[];
}

export interface QuantifiedFormula {
  kind: 'quantified';
  quantifier: Quantifier;
  variable: string;
  operand: Formula;
}

/** A set expression is the formula that says whether an element belongs to it. */
export type Formula =
  | Atom
  | QuantifiedFormula
  | { kind: 'constant'; value: boolean }
  | { kind: 'not'; operand: Formula }
  | { kind: 'binary'; connective: Connective; left: Formula; right: Formula };

export interface Interpretation {
  domain: number[];
  isAtomTrue: (name: string, elements: number[]) => boolean;
}

/** The element of the domain that each variable stands for. */
export type Bindings = Record<string, number>;

const TRUTH_FUNCTIONS: Record<Connective, (left: boolean, right: boolean) => boolean> = {
  and: (left, right) => left && right,
  or: (left, right) => left || right,
  xor: (left, right) => left !== right,
  implies: (left, right) => !left || right,
  iff: (left, right) => left === right,
  difference: (left, right) => left && !right,
};

export function createAtom(name: string, terms: string[] = []): Atom {
  return { kind: 'atom', name, terms };
}

export function createNegation(operand: Formula): Formula {
  return { kind: 'not', operand };
}

export function createBinary(connective: Connective, left: Formula, right: Formula): Formula {
  return { kind: 'binary', connective, left, right };
}

export function evaluateFormula(
  formula: Formula,
  interpretation: Interpretation,
  bindings: Bindings = {},
): boolean {
  switch (formula.kind) {
    case 'constant':
      return formula.value;
    case 'atom': {
      const elements = formula.terms.map((term) => bindings[term]);
      return interpretation.isAtomTrue(formula.name, elements);
    }
    case 'not':
      return !evaluateFormula(formula.operand, interpretation, bindings);
    case 'binary':
      return TRUTH_FUNCTIONS[formula.connective](
        evaluateFormula(formula.left, interpretation, bindings),
        evaluateFormula(formula.right, interpretation, bindings),
      );
    case 'quantified': {
      const { quantifier, variable, operand } = formula;
      const { domain } = interpretation;
      const isTrueFor = (element: number): boolean =>
        evaluateFormula(operand, interpretation, { ...bindings, [variable]: element });
      return quantifier === '∀' ? domain.every(isTrueFor) : domain.some(isTrueFor);
    }
  }
}

export function listOperands(formula: Formula): Formula[] {
  if (formula.kind === 'binary') {
    return [formula.left, formula.right];
  }
  return 'operand' in formula ? [formula.operand] : [];
}

/** Lists the nodes in post-order, so `formula` itself is last. */
export function listSubformulas(formula: Formula): Formula[] {
  return [...listOperands(formula).flatMap(listSubformulas), formula];
}

export function listAtoms(formulas: Formula[]): Atom[] {
  return formulas.flatMap((formula) =>
    formula.kind === 'atom' ? [formula] : listAtoms(listOperands(formula)),
  );
}

/** Lists the distinct names in alphabetical order. */
export function listAtomNames(formulas: Formula[]): string[] {
  return [...new Set(listAtoms(formulas).map((atom) => atom.name))].sort();
}
