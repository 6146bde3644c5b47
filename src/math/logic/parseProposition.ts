import { parseByPrecedence, type InfixRole } from '../parsing/parseByPrecedence';
import { createAtom, createNegation, type Formula } from './formula';
import {
  AND_ROLE,
  BRACKET_AND_NEGATION_RULES,
  createInfixRole,
  createRefusalRule,
  createSpellingRule,
  OR_ROLE,
  PRECEDENCE,
  tokenizeByRules,
  type TokenRule,
} from './tokenRules';

function negateRole(role: InfixRole<Formula>): InfixRole<Formula> {
  return { ...role, build: (left, right) => createNegation(role.build(left, right)) };
}

export const CONNECTIVE_RULES: TokenRule[] = [
  ...BRACKET_AND_NEGATION_RULES,
  createSpellingRule('- −', { prefix: { precedence: PRECEDENCE.not, build: createNegation } }),
  createSpellingRule('∧ & && ^ /\\ * · ⋅ . and \\wedge \\land \\cdot', { infix: AND_ROLE }),
  createSpellingRule('∨ | || \\/ + or \\vee \\lor', { infix: OR_ROLE }),
  createSpellingRule('↑ nand', { infix: negateRole(AND_ROLE) }),
  createSpellingRule('↓ nor', { infix: negateRole(OR_ROLE) }),
  createSpellingRule('⊕ ⊻ != xor \\oplus', { infix: createInfixRole('xor', PRECEDENCE.xor) }),
  createSpellingRule('→ ⇒ ⟶ ⟹ ⊃ -> −> --> => ==> implies \\to \\rightarrow \\implies', {
    infix: createInfixRole('implies', PRECEDENCE.implies),
  }),
  createSpellingRule('↔ ⇔ ⟷ ⟺ ≡ ⊙ <-> <--> <=> = == iff xnor \\leftrightarrow \\iff \\equiv', {
    infix: createInfixRole('iff', PRECEDENCE.iff),
  }),
  // A comma separates premises, all of which hold.
  createSpellingRule(',', { infix: createInfixRole('and', PRECEDENCE.list) }),
];

const PROPOSITION_RULES: TokenRule[] = [
  ...CONNECTIVE_RULES,
  createSpellingRule('1 ⊤ true \\top', { operand: { kind: 'constant', value: true } }),
  createSpellingRule('0 ⊥ false \\bot', { operand: { kind: 'constant', value: false } }),
  // Only the capitals are constants, so that t and f can be variables.
  {
    pattern: /^[TF]/,
    getRoles: ([letter]) => ({ operand: { kind: 'constant', value: letter === 'T' } }),
  },
  createSpellingRule('v', { infix: OR_ROLE, operand: createAtom('v') }),
  createRefusalRule(/^(if|then|unless|only)\b/i, 'Write "if p then q" as p → q'),
  { pattern: /^[a-z]/i, getRoles: ([letter]) => ({ operand: createAtom(letter.toLowerCase()) }) },
];

/** Adjacent operands are joined by "and", as in pq′ + r. Throws an InputError. */
export function parseProposition(source: string): Formula {
  return parseByPrecedence(source, {
    tokenize: (text) => tokenizeByRules(text, PROPOSITION_RULES),
    implied: AND_ROLE,
  });
}
