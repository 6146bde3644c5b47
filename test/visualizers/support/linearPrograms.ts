import { catalog } from '@/services/catalog';
import { dragTarget, listHandleTargets, tapTarget } from '@/visualizers/model/pointer';
import { projectPoint } from '@/visualizers/model/view';

import { solveWithHighs } from '../../support/linearProgram';
import { createSeededRandom } from '../../support/seededRandom';
import { openVisualizer, PHONE_CANVAS } from './openVisualizer';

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

export function openQuestionLink(questionId) {
  const question = catalog.questions.find(({ id }) => id === questionId);
  return openVisualizer(question.relatedVisualizerId, question.visualizerState);
}

function findHandleTarget({ visualizer, scene }, label) {
  return listHandleTargets(visualizer.panels, scene, PHONE_CANVAS).find(
    ({ handle }) => handle.label === label,
  );
}

/** Returns the visualizer after a tap on the handle with this `label`. */
export function tapHandle(opened, label) {
  const { id, panels } = opened.visualizer;
  return openVisualizer(id, tapTarget(panels, opened.scene, findHandleTarget(opened, label)));
}

/** Returns the visualizer after the handle with this `label` is dragged to the world `point`. */
export function dragHandle(opened, label, point) {
  const { id, panels } = opened.visualizer;
  const target = findHandleTarget(opened, label);
  return openVisualizer(
    id,
    dragTarget(panels, opened.scene, target, projectPoint(target.view, point)).state,
  );
}
