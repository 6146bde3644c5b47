import { solveWithHighs } from '../../support/linearProgram';
import { createSeededRandom } from '../../support/seededRandom';

/** Each row lists its coefficients, then its relation, then its limit. */
export function createProgram(sense, objective, ...rows) {
  const constraints = rows.map((row) => ({
    coefficients: row.slice(0, -2),
    relation: row.at(-2),
    limit: row.at(-1),
  }));
  return { sense, objective, constraints, free: [] };
}

/** Small integers make ties, degenerate corners and empty regions common. */
export function listSeededPrograms(seed, count, maxVariableCount) {
  const random = createSeededRandom(seed);
  return Array.from({ length: count }, () => {
    const length = random.getInteger(2, maxVariableCount);
    const createVector = () => Array.from({ length }, () => random.getInteger(-2, 5));
    const rows = Array.from({ length: random.getInteger(1, 6) }, () => [
      ...createVector(),
      random.pickItem(['<=', '<=', '<=', '<=', '>=', '=']),
      random.getInteger(-2, 14),
    ]);
    const free = Array.from({ length }, () => random.getFraction() < 0.15);
    return { ...createProgram(random.pickItem(['max', 'min']), createVector(), ...rows), free };
  });
}

export function listConstraintRows({ constraints }) {
  return constraints.map(({ coefficients, relation, limit }) => [coefficients, relation, limit]);
}

export function solveProgramWithHighs(program) {
  const free = program.free.flatMap((isFree, index) => (isFree ? [index] : []));
  return solveWithHighs(program.sense, program.objective, listConstraintRows(program), { free });
}
