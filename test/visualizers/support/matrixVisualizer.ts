import { parseNumber } from '@/math/expression/parseExpression';
import { catalog } from '@/services/catalog';

import { openVisualizer } from './openVisualizer';

export function openQuestion(questionId) {
  const question = catalog.questions.find(({ id }) => id === questionId);
  return openVisualizer(question.relatedVisualizerId, question.visualizerState);
}

/** Reads, as numbers, the table whose title starts with `titlePrefix`. */
export function readMatrixTable({ readout }, titlePrefix) {
  const table = readout.tables.find(({ title }) => title.startsWith(titlePrefix));
  return table?.rows.map((row) =>
    row.map((cell) => (typeof cell === 'string' ? parseNumber(cell) : cell)),
  );
}

export function findHandle({ visualizer, pictures }, handleId) {
  const panelIndex = pictures.findIndex(({ handles }) => handles.some(({ id }) => id === handleId));
  const { view, handles } = pictures[panelIndex];
  return {
    panel: visualizer.panels[panelIndex],
    view,
    handle: handles.find(({ id }) => id === handleId),
  };
}

/** Reopens the visualizer after a handle is dragged to `point`, in world coordinates. */
export function dragHandle(opened, handleId, point) {
  const { panel, view } = findHandle(opened, handleId);
  return openVisualizer(
    opened.visualizer.id,
    panel.moveHandle(opened.scene, { handleId, ...point }, view),
  );
}

export function tapHandle(opened, handleId) {
  const { panel, view, handle } = findHandle(opened, handleId);
  const tap = { handleId, x: handle.x, y: handle.y };
  return openVisualizer(opened.visualizer.id, panel.handleTap(opened.scene, tap, view));
}

/** Parses rows such as "1 2; 3/4 sqrt(2)". */
export function parseMatrix(source) {
  return source.split(';').map((row) => row.trim().split(' ').map(parseNumber));
}
