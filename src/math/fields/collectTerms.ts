import { toFraction } from '../exactFraction';
import {
  createBinary,
  createNegation,
  createNumber,
  hasValue,
  type Expression,
} from '../expression/expressionTree';
import { buildProduct, buildSum, ONE, ZERO } from '../expression/simplifyingBuilders';

/** A coefficient times a product of factors, over a product of divisors. */
interface Term {
  coefficient: number;
  factors: Expression[];
  divisors: Expression[];
}

const MAX_DENOMINATOR = 12;
const CANCELLATION_TOLERANCE = 1e-14;

function scaleTerms(terms: Term[], factor: number): Term[] {
  return terms.map((term) => ({ ...term, coefficient: term.coefficient * factor }));
}

function getProductKey(factors: Expression[]): string {
  return factors
    .map((factor) => JSON.stringify(factor))
    .sort()
    .join();
}

function mergeLikeTerms(terms: Term[]): Term[] {
  const termsByKey = new Map<string, Term>();
  for (const { coefficient, factors, divisors } of terms) {
    const key = `${getProductKey(factors)}/${getProductKey(divisors)}`;
    const sum = coefficient + (termsByKey.get(key)?.coefficient ?? 0);
    const isCancelled = Math.abs(sum) < CANCELLATION_TOLERANCE * Math.abs(coefficient);
    termsByKey.set(key, { coefficient: isCancelled ? 0 : sum, factors, divisors });
  }
  return [...termsByKey.values()].filter(({ coefficient }) => coefficient !== 0);
}

function buildTerm({ coefficient, factors, divisors }: Term): Expression {
  const magnitude = Math.abs(coefficient);
  const exactDenominator = Number.isFinite(magnitude) ? Number(toFraction(magnitude).d) : 1;
  const denominator = exactDenominator <= MAX_DENOMINATOR ? exactDenominator : 1;
  const product = [createNumber(magnitude * denominator), ...factors].reduce(buildProduct, ONE);
  const divisor = [createNumber(denominator), ...divisors].reduce(buildProduct, ONE);
  const term = hasValue(divisor, 1) ? product : createBinary('/', product, divisor);
  return coefficient < 0 ? createNegation(term) : term;
}

function buildTermSum(terms: Term[]): Expression {
  return terms.map(buildTerm).reduce(buildSum, ZERO);
}

/** A sum becomes one bracketed factor, so that products are never expanded. */
function toSingleTerm(terms: Term[]): Term {
  return terms.length === 1
    ? terms[0]
    : { coefficient: 1, factors: [buildTermSum(terms)], divisors: [] };
}

function multiplyTerms(first: Term, second: Term): Term {
  return {
    coefficient: first.coefficient * second.coefficient,
    factors: [...first.factors, ...second.factors],
    divisors: [...first.divisors, ...second.divisors],
  };
}

function invertTerm({ coefficient, factors, divisors }: Term): Term {
  return { coefficient: 1 / coefficient, factors: divisors, divisors: factors };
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
    if (operator === '^') {
      const power = createBinary('^', left, buildTermSum(listTerms(right)));
      return [{ coefficient: 1, factors: [power], divisors: [] }];
    }
    const first = toSingleTerm(listTerms(left));
    const second = toSingleTerm(listTerms(right));
    return [multiplyTerms(first, operator === '*' ? second : invertTerm(second))];
  }
  return isPlainNumber(expression)
    ? [{ coefficient: expression.value, factors: [], divisors: [] }]
    : [{ coefficient: 1, factors: [expression], divisors: [] }];
}

/** Tidies a derivative for display by folding numbers and merging like terms: 2·x/2 − (−1) is x + 1. */
export function collectTerms(expression: Expression): Expression {
  return buildTermSum(listTerms(expression));
}
