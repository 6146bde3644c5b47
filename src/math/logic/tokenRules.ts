import { InputError } from '../InputError';
import type { InfixRole, Token, TokenRoles } from '../parsing/parseByPrecedence';
import { createBinary, createNegation, type Connective, type Formula } from './formula';

export interface TokenRule {
  /** Anchored at the start of the remaining source. */
  pattern: RegExp;
  getRoles: (match: RegExpExecArray) => TokenRoles<Formula>;
}

export const PRECEDENCE = { list: 1, iff: 2, implies: 3, or: 4, xor: 5, and: 6, not: 7, prime: 8 };

/** Whitespace, and the delimiters and spacing commands of pasted TeX. */
const IGNORED_PREFIX = /^(\s|\$|\\[,;]|\\(left|right)(?![a-z]))+/;

/** `spellings` is a space-separated list, matched in any letter case. */
export function createSpellingRule(spellings: string, roles: TokenRoles<Formula>): TokenRule {
  const alternatives = spellings
    .split(' ')
    .sort((first, second) => second.length - first.length)
    .map((spelling) => spelling.replace(/[\\^$.*+?()[\]{}|]/g, '\\$&'));
  return { pattern: new RegExp(`^(${alternatives.join('|')})`, 'i'), getRoles: () => roles };
}

/** Refuses text that matches `pattern`, with a `message` that says what to type instead. */
export function createRefusalRule(pattern: RegExp, message: string): TokenRule {
  return {
    pattern,
    getRoles: () => {
      throw new InputError(message);
    },
  };
}

export function createInfixRole(connective: Connective, precedence: number): InfixRole<Formula> {
  return {
    precedence,
    isRightAssociative: connective === 'implies',
    build: (left, right) => createBinary(connective, left, right),
  };
}

export const AND_ROLE = createInfixRole('and', PRECEDENCE.and);
export const OR_ROLE = createInfixRole('or', PRECEDENCE.or);
export const PRIME_ROLE = { precedence: PRECEDENCE.prime, build: createNegation };

export const BRACKET_AND_NEGATION_RULES: TokenRule[] = [
  createSpellingRule('(', { group: { closer: ')' } }),
  createSpellingRule('[', { group: { closer: ']' } }),
  createSpellingRule('{', { group: { closer: '}' } }),
  createSpellingRule(') ] }', {}),
  createSpellingRule('¬ ~ ∼ ! not \\neg \\lnot \\sim \\overline \\bar', {
    prefix: { precedence: PRECEDENCE.not, build: createNegation },
  }),
  createSpellingRule("′ ' ’ ‘ `", { postfix: PRIME_ROLE }),
];

/** The longest match wins, so "->" is not read as "-". The earlier rule wins a tie. */
function readToken(remainder: string, start: number, rules: TokenRule[]): Token<Formula> {
  let longest: { rule: TokenRule; match: RegExpExecArray } | null = null;
  for (const rule of rules) {
    const match = rule.pattern.exec(remainder);
    if (match && (!longest || match[0].length > longest.match[0].length)) {
      longest = { rule, match };
    }
  }
  if (!longest) {
    throw new InputError(`Unknown symbol "${[...remainder][0]}" at character ${start + 1}`);
  }
  return { ...longest.rule.getRoles(longest.match), text: longest.match[0], start };
}

export function tokenizeByRules(source: string, rules: TokenRule[]): Token<Formula>[] {
  const tokens: Token<Formula>[] = [];
  let remainder = source.replace(IGNORED_PREFIX, '');
  while (remainder !== '') {
    const token = readToken(remainder, source.length - remainder.length, rules);
    tokens.push(token);
    remainder = remainder.slice(token.text.length).replace(IGNORED_PREFIX, '');
  }
  return tokens;
}
