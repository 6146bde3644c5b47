import {
  bindFunctionOfXY,
  evaluateExpression,
  type FunctionOfXY,
  type Scope,
} from '../expression/evaluateExpression';
import type { Expression } from '../expression/expressionTree';
import { ZERO } from '../expression/simplifyingBuilders';
import type { Curve } from './parametrization';
import { replaceNodes } from './replaceNodes';

/** Arbitrary values of the curve's parameter. */
const CHECK_POSITIONS = [0.137, 0.419, 0.863];
/** A share of the length of the curve. */
const REFERENCE_INSET_SHARE = 1e-3;
const RELATIVE_ZERO_TOLERANCE = 1e-9;

/** Returns null unless `node` is a square root or has a constant, positive, fractional exponent. */
function matchRadicand(node: Expression, parameters: Scope): Expression | null {
  if (node.kind === 'binary' && node.operator === '^') {
    const exponent = evaluateExpression(node.right, { ...parameters, x: NaN, y: NaN });
    return exponent > 0 && !Number.isInteger(exponent) ? node.left : null;
  }
  return node.kind === 'call' && node.name === 'sqrt' ? node.operand : null;
}

/** Whether `f` on `curve` is only rounding error, compared with its value just to the left. */
function isZeroAlong(f: FunctionOfXY, curve: Curve): boolean {
  return CHECK_POSITIONS.map(curve).every(({ point: [x, y], measure: [dx, dy] }) => {
    const reference = f(x - REFERENCE_INSET_SHARE * dy, y + REFERENCE_INSET_SHARE * dx);
    return Math.abs(f(x, y)) <= RELATIVE_ZERO_TOLERANCE * Math.abs(reference);
  });
}

/**
 * Replaces by 0 each root whose radicand is 0 all along `curve`. Evaluating it would give NaN, or
 * magnify the rounding error: the fourth root of 10⁻¹⁶ is 10⁻⁴.
 */
export function removeVanishingRoots(
  expression: Expression,
  parameters: Scope,
  curve: Curve,
): Expression {
  return replaceNodes(expression, (node) => {
    const radicand = matchRadicand(node, parameters);
    return radicand && isZeroAlong(bindFunctionOfXY(radicand, parameters), curve) ? ZERO : null;
  });
}
