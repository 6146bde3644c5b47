import { InputError } from '../InputError';
import { startsOperand, type Token } from '../parsing/parseByPrecedence';
import type { Expression } from './expressionTree';
import { BINARY_PRECEDENCE, getSymbolRoles } from './operators';

type Tokens = Token<Expression>[];

function isNumeral(token: Token<Expression>): boolean {
  return /^[\d.,½¼¾]/.test(token.text);
}

function isPowerOperator(token: Token<Expression> | undefined): boolean {
  return token?.infix?.precedence === BINARY_PRECEDENCE['^'];
}

function joinTokens(tokens: Tokens, start: number, end: number): string {
  return tokens
    .slice(start, end)
    .map((token) => token.text)
    .join('');
}

/** Returns the index after the operand or bracketed group that begins at `start`. */
function skipAtom(tokens: Tokens, start: number): number {
  const closer = tokens[start]?.group?.closer;
  let index = start + 1;
  if (closer === undefined) {
    return index;
  }
  while (index < tokens.length && tokens[index].text !== closer) {
    index = skipAtom(tokens, index);
  }
  return index + 1;
}

/** Returns the index after the factor that begins at `start`, including its signs and powers. */
function skipFactor(tokens: Tokens, start: number): number {
  let index = start;
  while (tokens[index]?.prefix) {
    index += 1;
  }
  index = skipAtom(tokens, index);
  while (tokens[index]?.postfix) {
    index += 1;
  }
  return isPowerOperator(tokens[index]) ? skipFactor(tokens, index + 1) : index;
}

/** Returns the texts of the two factors of an implied product that begins at `start`. */
function readImpliedProduct(tokens: Tokens, start: number): [string, string] | null {
  const middle = skipFactor(tokens, start);
  if (middle >= tokens.length || !startsOperand(tokens[middle])) {
    return null;
  }
  const earlierBarCount = tokens.slice(0, middle).filter((token) => token.text === '|').length;
  const closesAbsoluteValue = tokens[middle].text === '|' && earlierBarCount % 2 === 1;
  if (closesAbsoluteValue) {
    return null;
  }
  return [
    joinTokens(tokens, start, middle),
    joinTokens(tokens, middle, skipFactor(tokens, middle)),
  ];
}

/** Rejects "2 3", "1 1/2" and "x2", none of which is meant as a product. */
export function rejectTrailingNumerals(tokens: Tokens): void {
  tokens.forEach((token, index) => {
    const previous = tokens[index - 1];
    if (previous?.operand && isNumeral(token)) {
      throw new InputError(`Missing an operator between "${previous.text}" and "${token.text}"`);
    }
  });
}

/** Rejects "e^2x". "e^(2)x" and "e^x sin(x)" have only one usual reading, so they pass. */
export function rejectAmbiguousExponents(tokens: Tokens): void {
  tokens.forEach((token, index) => {
    const isPowerOfE = token.text === 'e' && isPowerOperator(tokens[index + 1]);
    const factors = isPowerOfE ? readImpliedProduct(tokens, index + 2) : null;
    if (factors === null || tokens[index + 2].group) {
      return;
    }
    const [exponent, factor] = factors;
    const isFunctionAfterVariable = /[a-z]/.test(exponent) && /^[a-z]{2,}.*\)/.test(factor);
    if (!isFunctionAfterVariable) {
      throw new InputError(`Add brackets: e^(${exponent}${factor}) or (e^${exponent})${factor}`);
    }
  });
}

/** Rejects "1/2pi". */
export function rejectAmbiguousDenominators(tokens: Tokens): void {
  const divisionRole = getSymbolRoles('/')?.infix;
  tokens.forEach((token, index) => {
    const factors = token.infix === divisionRole ? readImpliedProduct(tokens, index + 1) : null;
    if (factors !== null) {
      const numerator = joinTokens(tokens, 0, index);
      const [denominator, factor] = factors;
      throw new InputError(
        `Add brackets: ${numerator}/(${denominator}${factor}), or write ${numerator}/${denominator}×${factor}`,
      );
    }
  });
}
