import type { InfixRole, TokenRoles } from '../parsing/parseByPrecedence';
import {
  createBinary,
  createCall,
  createNegation,
  createNumber,
  type BinaryOperator,
  type Expression,
} from './expressionTree';

export const BINARY_PRECEDENCE: Record<BinaryOperator, number> = {
  '+': 1,
  '-': 1,
  '*': 2,
  '/': 2,
  '^': 4,
};

/** Between products and powers, so that -x^2 is -(x^2) and 2^-x*3 is (2^-x)*3. */
const PREFIX_PRECEDENCE = 3;
export const ATOM_PRECEDENCE = 5;

export function createInfixRole(operator: BinaryOperator): InfixRole<Expression> {
  return {
    precedence: BINARY_PRECEDENCE[operator],
    isRightAssociative: operator === '^',
    build: (left, right) => createBinary(operator, left, right),
  };
}

/** Each entry lists the spellings of one symbol, then its roles. */
const SYMBOLS: [string[], TokenRoles<Expression>][] = [
  [
    ['+'],
    {
      infix: createInfixRole('+'),
      prefix: { precedence: PREFIX_PRECEDENCE, build: (operand) => operand },
    },
  ],
  [
    ['-', '−', '–', '—'],
    {
      infix: createInfixRole('-'),
      prefix: { precedence: PREFIX_PRECEDENCE, build: createNegation },
    },
  ],
  [['*', '×', '·', '⋅', '∗'], { infix: createInfixRole('*') }],
  [['/', '÷', '⁄', '∕'], { infix: createInfixRole('/') }],
  [['^', '**'], { infix: createInfixRole('^') }],
  [
    ['√'],
    { prefix: { precedence: PREFIX_PRECEDENCE, build: (operand) => createCall('sqrt', operand) } },
  ],
  [['|'], { group: { closer: '|', build: (operand) => createCall('abs', operand) } }],
  [['('], { group: { closer: ')' } }],
  [['['], { group: { closer: ']' } }],
  [['{'], { group: { closer: '}' } }],
  [[')', ']', '}'], {}],
  [['π'], { operand: createNumber(Math.PI) }],
  [['½'], { operand: createNumber(0.5) }],
  [['¼'], { operand: createNumber(0.25) }],
  [['¾'], { operand: createNumber(0.75) }],
];

export function getSymbolRoles(symbol: string): TokenRoles<Expression> | undefined {
  return SYMBOLS.find(([spellings]) => spellings.includes(symbol))?.[1];
}
