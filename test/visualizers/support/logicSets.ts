import { catalog } from '@/services/catalog';

import { openVisualizer } from './openVisualizer';

export function openPrompt(id, title) {
  const prompt = catalog.visualizerById
    .get(id)
    .prompts.find((candidate) => candidate.title === title);
  return openVisualizer(id, prompt.state);
}

export function openLinkedQuestion(questionId) {
  const question = catalog.questions.find(({ id }) => id === questionId);
  return openVisualizer(question.relatedVisualizerId, question.visualizerState);
}

function findControl({ visualizer, scene }, label) {
  const controls = visualizer.listControls(scene);
  return [...controls, ...controls.flatMap((control) => control.actions ?? [])].find(
    (control) => control.label === label,
  );
}

export function typeText(opened, label, text) {
  return openVisualizer(opened.visualizer.id, findControl(opened, label).apply(text));
}

export function selectOption(opened, label, value) {
  return openVisualizer(opened.visualizer.id, findControl(opened, label).select(value));
}

export function pressAction(opened, label) {
  return openVisualizer(opened.visualizer.id, findControl(opened, label).apply());
}
