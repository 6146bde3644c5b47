import { evaluateExpression } from '../expression/evaluateExpression';
import type { Expression } from '../expression/expressionTree';
import { parseExpression } from '../expression/parseExpression';
import { InputError } from '../InputError';
import { COMPARISON_PATTERN, COMPARISONS, normalizeComparison } from '../logic/comparisons';
import { parseElementName } from './parseElements';
import { createRelation, type RelationMatrix } from './relationMatrix';

export type NamedPair = [string, string];

/** A condition on x and y. `symbol` is a key of COMPARISONS, or "|" for "divides". */
interface RelationRule {
  left: Expression;
  symbol: string;
  right: Expression;
}

export const PAIR_PATTERN = /\(([^(),]*),([^(),]*)\)/g;

const RULE_SYMBOL_PATTERN = new RegExp(`(${COMPARISON_PATTERN})`);
const RULE_VARIABLES = ['x', 'y'];

/** Parses a list such as "{(1,2), (2,3)}". Blank text is the empty relation. */
export function parsePairs(source: string): NamedPair[] {
  const unparsedText = source.replace(PAIR_PATTERN, '').replace(/[\s,;{}∅]/g, '');
  if (unparsedText !== '') {
    throw new InputError('Write each pair in brackets, as in (1,2), (2,3)');
  }
  return [...source.matchAll(PAIR_PATTERN)].map(([, from, to]) => [
    parseElementName(from),
    parseElementName(to),
  ]);
}

export function createRelationFromPairs(names: string[], pairs: NamedPair[]): RelationMatrix {
  const unknownName = pairs.flat().find((name) => !names.includes(name));
  if (unknownName !== undefined) {
    throw new InputError(`${unknownName} is not in the set. Add it there first`);
  }
  const matrix = createRelation(names.length, () => false);
  for (const [from, to] of pairs) {
    matrix[names.indexOf(from)][names.indexOf(to)] = true;
  }
  return matrix;
}

export function parseRule(source: string): RelationRule {
  // Next to a comparison, bars are an absolute value, as in |x − y| ≤ 1.
  const parts = source.split(RULE_SYMBOL_PATTERN.test(source) ? RULE_SYMBOL_PATTERN : /(\|)/);
  if (parts.length !== 3) {
    throw new InputError('Write one comparison, such as x ≤ y, or 3 | x − y for "divides"');
  }
  return {
    left: parseExpression(parts[0], RULE_VARIABLES),
    symbol: normalizeComparison(parts[1]),
    right: parseExpression(parts[2], RULE_VARIABLES),
  };
}

/** Refuses fractions and very large values, for which floating-point comparison is not exact. */
export function evaluateInteger(expression: Expression, scope: Record<string, number>): number {
  const value = evaluateExpression(expression, scope);
  if (!Number.isSafeInteger(value)) {
    const bindings = Object.entries(scope).map(([name, integer]) => `${name} = ${integer}`);
    throw new InputError(
      `At ${bindings.join(', ')} the value is not a whole number of up to 15 digits`,
    );
  }
  return value;
}

function isDivisor(divisor: number, multiple: number): boolean {
  return multiple === 0 || multiple % divisor === 0;
}

export function createRelationFromRule(names: string[], rule: RelationRule): RelationMatrix {
  const integers = names.map(Number);
  if (integers.some(Number.isNaN)) {
    throw new InputError('A rule needs a set of numbers, not letters');
  }
  const compareValues = rule.symbol === '|' ? isDivisor : COMPARISONS[rule.symbol];
  return createRelation(names.length, (from, to) => {
    const scope = { x: integers[from], y: integers[to] };
    return compareValues(evaluateInteger(rule.left, scope), evaluateInteger(rule.right, scope));
  });
}
