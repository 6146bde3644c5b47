import { InputError } from '../InputError';
import { parseByPrecedence } from '../parsing/parseByPrecedence';
import { COMPARISON_PATTERN, normalizeComparison } from './comparisons';
import { createAtom, listOperands, type Formula, type Quantifier } from './formula';
import { CONNECTIVE_RULES } from './parseProposition';
import {
  createRefusalRule,
  createSpellingRule,
  OR_ROLE,
  PRECEDENCE,
  tokenizeByRules,
  type TokenRule,
} from './tokenRules';

/** A quantifier binds like ¬. After "." or ":" its scope extends as far right as possible. */
function createQuantifierRule(quantifier: Quantifier, spellingPattern: string): TokenRule {
  return {
    pattern: new RegExp(`^(?:${spellingPattern})\\s*([xyz])\\s*([.:])?`, 'i'),
    getRoles: ([, letter, scopeMarker]) => ({
      prefix: {
        precedence: scopeMarker ? PRECEDENCE.iff : PRECEDENCE.not,
        build: (operand) => ({
          kind: 'quantified',
          quantifier,
          variable: letter.toLowerCase(),
          operand,
        }),
      },
    }),
  };
}

const SENTENCE_RULES: TokenRule[] = [
  ...CONNECTIVE_RULES,
  createSpellingRule('v', { infix: OR_ROLE }),
  createQuantifierRule('∀', '∀|\\\\forall|for ?all|all|every|A'),
  createQuantifierRule('∃', '∃|\\\\exists|there exists|exists|some|E'),
  {
    pattern: /^([a-z])\(\s*([xyz])\s*(?:,\s*([xyz])\s*)?\)/i,
    getRoles: ([, name, ...letters]) => {
      const terms = letters.filter(Boolean).map((letter) => letter.toLowerCase());
      return { operand: createAtom(name.toUpperCase(), terms) };
    },
  },
  {
    pattern: new RegExp(`^([xyz])\\s*(${COMPARISON_PATTERN})\\s*([xyz])`),
    getRoles: ([, left, spelling, right]) => ({
      operand: createAtom(normalizeComparison(spelling), [left, right]),
    }),
  },
  createRefusalRule(/^[∀∃]/, 'Follow each quantifier with x, y or z'),
  createRefusalRule(/^[a-z]/i, 'Write a predicate as P(x,y) or Q(x), using x, y and z'),
];

/** Refusing to rebind a variable also limits the nesting depth, and so the work, to three loops. */
function checkBindings(formula: Formula, boundVariables: string[]): void {
  if (formula.kind === 'atom') {
    const freeVariable = formula.terms.find((term) => !boundVariables.includes(term));
    if (freeVariable) {
      throw new InputError(
        `No quantifier covers ${freeVariable}. Add one, or use brackets: ∀${freeVariable} (…)`,
      );
    }
  } else if (formula.kind === 'quantified') {
    if (boundVariables.includes(formula.variable)) {
      throw new InputError(`${formula.variable} is quantified twice. Use another letter inside`);
    }
    checkBindings(formula.operand, [...boundVariables, formula.variable]);
  } else {
    listOperands(formula).forEach((operand) => checkBindings(operand, boundVariables));
  }
}

/** Parses a first-order formula with no free variable. Throws an InputError. */
export function parseSentence(source: string): Formula {
  const sentence = parseByPrecedence(source, {
    tokenize: (text) => tokenizeByRules(text, SENTENCE_RULES),
  });
  checkBindings(sentence, []);
  return sentence;
}
