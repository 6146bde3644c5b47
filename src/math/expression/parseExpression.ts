import { InputError } from '../InputError';
import { parseByPrecedence, type Token } from '../parsing/parseByPrecedence';
import {
  rejectAmbiguousDenominators,
  rejectAmbiguousExponents,
  rejectTrailingNumerals,
} from './ambiguityChecks';
import { evaluateDenoised } from './denoisedArithmetic';
import type { Expression } from './expressionTree';
import { createInfixRole } from './operators';
import { tokenizeExpression } from './tokenizeExpression';

type TokenCheck = (tokens: Token<Expression>[]) => void;

const EXPRESSION_CHECKS = [rejectTrailingNumerals, rejectAmbiguousExponents];

function parseWithChecks(
  source: string,
  variables: readonly string[],
  checks: TokenCheck[],
): Expression {
  return parseByPrecedence(source, {
    implied: createInfixRole('*'),
    tokenize: (text) => {
      const tokens = tokenizeExpression(text, variables);
      checks.forEach((check) => check(tokens));
      return tokens;
    },
  });
}

/** `variables` are lowercase letters or words. Throws an InputError for invalid `source`. */
export function parseExpression(source: string, variables: readonly string[]): Expression {
  return parseWithChecks(source, variables, EXPRESSION_CHECKS);
}

/** Reads a typed number such as "3/8" or "sqrt(2)/2". Throws an InputError if it is not finite. */
export function parseNumber(source: string): number {
  const checks = [...EXPRESSION_CHECKS, rejectAmbiguousDenominators];
  const value = evaluateDenoised(parseWithChecks(source, [], checks), NaN);
  if (!Number.isFinite(value)) {
    throw new InputError('Not a number: this has no finite value');
  }
  return value;
}
