import { toFraction } from '../exactFraction';
import {
  createBinary,
  createNegation,
  createNumber,
  type Expression,
} from '../expression/expressionTree';
import { buildProduct, buildSum, ONE, ZERO } from '../expression/simplifyingBuilders';

/** A coefficient times a product of factors. */
interface Term {
  coefficient: number;
  factors: Expression[];
}

const MAX_DENOMINATOR = 12;
const CANCELLATION_TOLERANCE = 1e-14;

function scaleTerms(terms: Term[], factor: number): Term[] {
  return terms.map((term) => ({ ...term, coefficient: term.coefficient * factor }));
}

function mergeLikeTerms(terms: Term[]): Term[] {
  const termsByKey = new Map<string, Term>();
  for (const { coefficient, factors } of terms) {
    const key = factors
      .map((factor) => JSON.stringify(factor))
      .sort()
      .join();
    const sum = coefficient + (termsByKey.get(key)?.coefficient ?? 0);
    const isCancelled = Math.abs(sum) < CANCELLATION_TOLERANCE * Math.abs(coefficient);
    termsByKey.set(key, { coefficient: isCancelled ? 0 : sum, factors });
  }
  return [...termsByKey.values()].filter(({ coefficient }) => coefficient !== 0);
}

function buildTerm({ coefficient, factors }: Term): Expression {
  const magnitude = Math.abs(coefficient);
  const exactDenominator = Number.isFinite(magnitude) ? Number(toFraction(magnitude).d) : 1;
  const denominator = exactDenominator <= MAX_DENOMINATOR ? exactDenominator : 1;
  const product = [createNumber(magnitude * denominator), ...factors].reduce(buildProduct, ONE);
  const term = denominator === 1 ? product : createBinary('/', product, createNumber(denominator));
  return coefficient < 0 ? createNegation(term) : term;
}

function buildTermSum(terms: Term[]): Expression {
  return terms.map(buildTerm).reduce(buildSum, ZERO);
}

/** A sum becomes one bracketed factor, so that products are never expanded. */
function toSingleTerm(terms: Term[]): Term {
  return terms.length === 1 ? terms[0] : { coefficient: 1, factors: [buildTermSum(terms)] };
}

function isPlainNumber(
  expression: Expression,
): expression is Extract<Expression, { kind: 'number' }> {
  return expression.kind === 'number' && ![Math.PI, Math.E].includes(Math.abs(expression.value));
}

function listTerms(expression: Expression): Term[] {
  if (expression.kind === 'negate') {
    return scaleTerms(listTerms(expression.operand), -1);
  }
  if (expression.kind === 'binary') {
    const { operator, left, right } = expression;
    if (operator === '+' || operator === '-') {
      const rightTerms = scaleTerms(listTerms(right), operator === '+' ? 1 : -1);
      return mergeLikeTerms([...listTerms(left), ...rightTerms]);
    }
    if (operator === '*') {
      const first = toSingleTerm(listTerms(left));
      const second = toSingleTerm(listTerms(right));
      const factors = [...first.factors, ...second.factors];
      return [{ coefficient: first.coefficient * second.coefficient, factors }];
    }
    if (operator === '/' && isPlainNumber(right)) {
      return scaleTerms(listTerms(left), 1 / right.value);
    }
  }
  return isPlainNumber(expression)
    ? [{ coefficient: expression.value, factors: [] }]
    : [{ coefficient: 1, factors: [expression] }];
}

/** Tidies a derivative for display by folding numbers and merging like terms: 2·x/2 − (−1) is x + 1. */
export function collectTerms(expression: Expression): Expression {
  return buildTermSum(listTerms(expression));
}
