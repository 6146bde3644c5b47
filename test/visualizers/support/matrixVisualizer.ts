import { parseNumber } from '@/math/expression/parseExpression';

/** Reads, as numbers, the table whose title starts with `titlePrefix`. */
export function readMatrixTable({ readout }, titlePrefix) {
  const table = readout.tables.find(({ title }) => title.startsWith(titlePrefix));
  return table?.rows.map((row) =>
    row.map((cell) => (typeof cell === 'string' ? parseNumber(cell) : cell)),
  );
}

/** Parses rows such as "1 2; 3/4 sqrt(2)". */
export function parseMatrix(source) {
  return source.split(';').map((row) => row.trim().split(' ').map(parseNumber));
}
