import type { Expression } from '../expression/expressionTree';

/** Rewrites `node` from the root down. Where `findReplacement` returns null, it recurses. */
export function replaceNodes(
  node: Expression,
  findReplacement: (node: Expression) => Expression | null,
): Expression {
  const replacement = findReplacement(node);
  if (replacement) {
    return replacement;
  }
  if (node.kind === 'binary') {
    return {
      ...node,
      left: replaceNodes(node.left, findReplacement),
      right: replaceNodes(node.right, findReplacement),
    };
  }
  return 'operand' in node
    ? { ...node, operand: replaceNodes(node.operand, findReplacement) }
    : node;
}
