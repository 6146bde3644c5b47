export const COMPARISONS: Record<string, (left: number, right: number) => boolean> = {
  '=': (left, right) => left === right,
  '≠': (left, right) => left !== right,
  '<': (left, right) => left < right,
  '≤': (left, right) => left <= right,
  '>': (left, right) => left > right,
  '≥': (left, right) => left >= right,
};

const SYMBOL_BY_SPELLING: Record<string, string> = {
  '==': '=',
  '!=': '≠',
  '<=': '≤',
  '>=': '≥',
  '\\neq': '≠',
  '\\ne': '≠',
  '\\leq': '≤',
  '\\le': '≤',
  '\\geq': '≥',
  '\\ge': '≥',
};

/** Regular expression source. The longer spellings are first, so "<=" is not read as "<". */
export const COMPARISON_PATTERN = [
  ...Object.keys(SYMBOL_BY_SPELLING).map((spelling) => spelling.replace('\\', '\\\\')),
  ...Object.keys(COMPARISONS),
].join('|');

/** Converts a match of COMPARISON_PATTERN to a key of COMPARISONS. */
export function normalizeComparison(spelling: string): string {
  return SYMBOL_BY_SPELLING[spelling] ?? spelling;
}
