import { formatSuperscript } from '../unicodeScripts';
import type { BinaryOperator, Expression } from './expressionTree';
import { ATOM_PRECEDENCE, BINARY_PRECEDENCE } from './operators';

const SUM_PRECEDENCE = BINARY_PRECEDENCE['+'];
const PRODUCT_PRECEDENCE = BINARY_PRECEDENCE['*'];
const POWER_PRECEDENCE = BINARY_PRECEDENCE['^'];
const MAX_SUPERSCRIPT = 1000;

function formatLiteral(value: number): string {
  const sign = value < 0 ? '−' : '';
  const magnitude = Math.abs(value);
  if (magnitude === Math.PI) {
    return `${sign}π`;
  }
  return sign + (magnitude === Math.E ? 'e' : String(Number(magnitude.toPrecision(12))));
}

/** Brackets an operand that binds more loosely than `minPrecedence`. */
function formatLeadingOperand(operand: Expression, minPrecedence: number): string {
  const text = formatExpression(operand);
  const isLoose = operand.kind === 'binary' && BINARY_PRECEDENCE[operand.operator] < minPrecedence;
  return isLoose ? `(${text})` : text;
}

/** Like `formatLeadingOperand`, and also brackets an operand that begins with a sign. */
function formatOperand(operand: Expression, minPrecedence: number): string {
  const text = formatLeadingOperand(operand, minPrecedence);
  return text.startsWith('−') ? `(${text})` : text;
}

function formatExponent(exponent: Expression): string {
  if (
    exponent.kind === 'number' &&
    Number.isInteger(exponent.value) &&
    Math.abs(exponent.value) < MAX_SUPERSCRIPT
  ) {
    return formatSuperscript(exponent.value);
  }
  return `^${formatOperand(exponent, ATOM_PRECEDENCE)}`;
}

function formatBinary(operator: BinaryOperator, left: Expression, right: Expression): string {
  switch (operator) {
    case '+':
      return `${formatExpression(left)} + ${formatOperand(right, SUM_PRECEDENCE)}`;
    case '-':
      return `${formatExpression(left)} − ${formatOperand(right, PRODUCT_PRECEDENCE)}`;
    case '*': {
      // Bracketing a leading quotient shows that "3/4x" was read as (3/4)·x.
      const isQuotient = left.kind === 'binary' && left.operator === '/';
      const leftText = formatLeadingOperand(
        left,
        isQuotient ? POWER_PRECEDENCE : PRODUCT_PRECEDENCE,
      );
      return `${leftText}·${formatOperand(right, PRODUCT_PRECEDENCE)}`;
    }
    case '/':
      return `${formatLeadingOperand(left, PRODUCT_PRECEDENCE)}/${formatOperand(right, POWER_PRECEDENCE)}`;
    case '^':
      return formatOperand(left, ATOM_PRECEDENCE) + formatExponent(right);
  }
}

/** Formats `expression` with every product explicit, to show how the input was read. */
export function formatExpression(expression: Expression): string {
  switch (expression.kind) {
    case 'number':
      return formatLiteral(expression.value);
    case 'variable':
      return expression.name;
    case 'negate':
      return `−${formatOperand(expression.operand, PRODUCT_PRECEDENCE)}`;
    case 'call': {
      const name = expression.name === 'sqrt' ? '√' : expression.name;
      return `${name}(${formatExpression(expression.operand)})`;
    }
    case 'binary':
      return formatBinary(expression.operator, expression.left, expression.right);
  }
}
