import { parseByPrecedence } from '../parsing/parseByPrecedence';
import { createAtom, type Formula } from './formula';
import {
  AND_ROLE,
  BRACKET_AND_NEGATION_RULES,
  createInfixRole,
  createRefusalRule,
  createSpellingRule,
  OR_ROLE,
  PRECEDENCE,
  PRIME_ROLE,
  tokenizeByRules,
  type TokenRule,
} from './tokenRules';

const UNIVERSE: Formula = { kind: 'constant', value: true };
const EMPTY_SET: Formula = { kind: 'constant', value: false };

const SET_RULES: TokenRule[] = [
  ...BRACKET_AND_NEGATION_RULES,
  createSpellingRule('ᶜ ^c ^{c}', { postfix: PRIME_ROLE }),
  createSpellingRule('∩ ⋂ ∧ & && * · n and intersect intersection \\cap', { infix: AND_ROLE }),
  createSpellingRule('∪ ⋃ ∨ | || + or union \\cup', { infix: OR_ROLE }),
  // U is a union after an operand, and the universe anywhere else.
  createSpellingRule('U', { infix: OR_ROLE, operand: UNIVERSE }),
  createSpellingRule('− - – \\ ∖ minus \\setminus', {
    infix: createInfixRole('difference', PRECEDENCE.or),
  }),
  createSpellingRule('Δ ∆ △ ⊕ xor \\triangle \\Delta \\oplus', {
    infix: createInfixRole('xor', PRECEDENCE.or),
  }),
  createSpellingRule('Ω', { operand: UNIVERSE }),
  createSpellingRule('∅ Ø φ ϕ {} 0 \\emptyset \\varnothing', { operand: EMPTY_SET }),
  { pattern: /^[abc]/i, getRoles: ([letter]) => ({ operand: createAtom(letter.toUpperCase()) }) },
  createRefusalRule(/^[a-z]/i, 'Use up to three sets, named A, B and C'),
];

/** ∩ binds more tightly than ∪, − and Δ, which group left to right. Throws an InputError. */
export function parseSetExpression(source: string): Formula {
  return parseByPrecedence(source, {
    tokenize: (text) => tokenizeByRules(text, SET_RULES),
    implied: AND_ROLE,
  });
}
