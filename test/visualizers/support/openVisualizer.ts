import { existsSync, readFileSync } from 'node:fs';

import { catalog } from '@/services/catalog';
import { summarizeReadout } from '@/visualizers/model/formatReadout';
import { loadProblem, resolveState } from '@/visualizers/model/loadProblem';
import { buildPictures, createScene, listViews } from '@/visualizers/model/scene';
import { findVisualizer } from '@/visualizers/registry';

/** The canvas sizes on 390×844 and 320×568 screens. */
export const PHONE_CANVAS = { width: 358, height: 331 };
export const SMALL_CANVAS = { width: 288, height: 240 };

/** Loads a visualizer as its screen does. Throws an InputError if `override` is refused. */
export function openVisualizer(id, override = {}, size = PHONE_CANVAS) {
  const visualizer = findVisualizer(id);
  const info = catalog.visualizerById.get(id);
  const { panels } = visualizer;
  const scene = createScene(
    panels,
    loadProblem(visualizer, info, resolveState(visualizer, info, override)),
  );
  const readout = visualizer.getReadout(scene);
  const labelledValues = [...(readout.details ?? []), ...readout.figures];
  return {
    visualizer,
    info,
    scene,
    readout,
    pictures: buildPictures(panels, scene, listViews(panels, scene, size)),
    /** The figures and details, by label. */
    values: Object.fromEntries(labelledValues.map(({ label, value }) => [label, value])),
    summary: summarizeReadout(readout, 4),
  };
}

/** Lists the default state, the prompts and the states that questions link to. */
export function listShippedStates(id) {
  const { prompts } = catalog.visualizerById.get(id);
  const questions = catalog.questions.filter(
    (question) => question.relatedVisualizerId === id && question.visualizerState,
  );
  return [
    { name: 'default', state: {} },
    ...prompts.map(({ title, state }) => ({ name: title, state })),
    ...questions.map((question) => ({ name: question.id, state: question.visualizerState })),
  ];
}

/** Lists the largest and most awkward problems that a visualizer accepts. */
export function listExtremeStates(id) {
  const path = `test/visualizers/extremeStates/${id}.json`;
  const statesByName = existsSync(path) ? JSON.parse(readFileSync(path, 'utf8')) : {};
  return Object.entries(statesByName).map(([name, state]) => ({ name, state }));
}

export function openQuestion(questionId) {
  const question = catalog.questionById.get(questionId);
  return openVisualizer(question.relatedVisualizerId, question.visualizerState);
}

/** `name` is a prompt's title or a question's id. */
export function openShippedState(id, name, values = {}) {
  const { state } = listShippedStates(id).find((shipped) => shipped.name === name);
  return openVisualizer(id, { ...state, values: { ...state.values, ...values } });
}
