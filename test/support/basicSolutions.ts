import { Matrix, solve } from 'ml-matrix';

import { listCombinations, listIntegers } from './enumeration';
import { computeRank } from './matrices';

const ZERO_TOLERANCE = 1e-9;

/** Lists the distinct basic feasible solutions of `rows`·x = `limits`, x ≥ 0, of full row rank. */
export function listBasicFeasibleSolutions(rows, limits) {
  const columns = listIntegers(0, rows[0].length - 1);
  const solutionBySupport = new Map();
  for (const basis of listCombinations(columns, rows.length)) {
    const basisRows = rows.map((row) => basis.map((column) => row[column]));
    if (computeRank(basisRows) < rows.length) {
      continue;
    }
    const basicValues = solve(basisRows, Matrix.columnVector(limits)).to1DArray();
    const solution = columns.map((column) => basicValues[basis.indexOf(column)] ?? 0);
    if (solution.every((value) => value > -ZERO_TOLERANCE)) {
      const support = columns.filter((column) => solution[column] > ZERO_TOLERANCE);
      solutionBySupport.set(support.join(), solution);
    }
  }
  return [...solutionBySupport.values()];
}
