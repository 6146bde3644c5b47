import { InputError } from '../InputError';
import type { Token } from '../parsing/parseByPrecedence';
import { flattenSuperscripts } from '../unicodeScripts';
import { createBinary, createNumber, type Expression } from './expressionTree';
import { ATOM_PRECEDENCE, getSymbolRoles } from './operators';
import { readNameToken } from './readNameToken';

/** A leading "=", "y =", "f(x) =", "y' =" or "dy/dx =". */
const DEFINITION_PREFIX = /^\s*(d[a-z]\/d[a-z]|[a-z]['′]?\s*(\([a-z,\s]+\))?)?\s*=/i;
const NUMBER = /^[.,]?\d[\d.,]*(e[-−+]?\d+)?/i;
const THOUSANDS_OR_DECIMAL = /^[1-9]\d{0,2},\d{3}$/;
const SUPERSCRIPT = /^⁻?[⁰¹²³⁴⁵⁶⁷⁸⁹]+/;
const LETTERS = /^[a-z]+/i;
/** Includes the zero-width characters that pasted text carries. */
const WHITESPACE = /[\s\u200b-\u200f\u2060-\u2062]/;

function readNumber(text: string): number {
  if (THOUSANDS_OR_DECIMAL.test(text)) {
    throw new InputError(
      `"${text}" is ambiguous. Write ${text.replace(',', '')} or ${text.replace(',', '.')}`,
    );
  }
  const value = Number(text.replace(',', '.').replace('−', '-'));
  if (Number.isNaN(value)) {
    throw new InputError(`Write "${text}" with one decimal point and no other separator`);
  }
  if (!Number.isFinite(value)) {
    throw new InputError(`"${text}" is too large`);
  }
  return value;
}

function readToken(source: string, start: number, variables: readonly string[]): Token<Expression> {
  const remainder = source.slice(start);
  const numberText = NUMBER.exec(remainder)?.[0];
  if (numberText) {
    return { text: numberText, start, operand: createNumber(readNumber(numberText)) };
  }
  const superscript = SUPERSCRIPT.exec(remainder)?.[0];
  if (superscript) {
    const exponent = createNumber(Number(flattenSuperscripts(superscript)));
    const build = (base: Expression): Expression => createBinary('^', base, exponent);
    return { text: superscript, start, postfix: { precedence: ATOM_PRECEDENCE, build } };
  }
  const letters = LETTERS.exec(remainder)?.[0];
  if (letters) {
    return readNameToken(source, start, letters, variables);
  }
  const [character] = remainder;
  const symbol = remainder.startsWith('**') ? '**' : character;
  const roles = getSymbolRoles(symbol);
  if (!roles) {
    throw new InputError(`Unknown symbol "${symbol}"`);
  }
  return { text: symbol, start, ...roles };
}

export function tokenizeExpression(
  source: string,
  variables: readonly string[],
): Token<Expression>[] {
  const tokens: Token<Expression>[] = [];
  let offset = DEFINITION_PREFIX.exec(source)?.[0].length ?? 0;
  while (offset < source.length) {
    if (WHITESPACE.test(source[offset])) {
      offset += 1;
    } else {
      const token = readToken(source, offset, variables);
      tokens.push(token);
      offset += token.text.length;
    }
  }
  return tokens;
}
