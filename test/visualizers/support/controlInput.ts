import { openVisualizer } from './openVisualizer';

export function findControl({ visualizer, scene }, label) {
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
