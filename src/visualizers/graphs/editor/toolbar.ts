import type { ColorRole, Handle, Mark } from '../../model/marks';
import type { View } from '../../model/view';
import { formatEdge } from './formatGraph';
import { TOOLBAR_HEIGHT_PX } from './graphLayout';
import type { GraphProblem } from './presentation';

/** The id is a vertex role's key, or else one of the commands in graphTaps. */
interface ToolbarButton {
  id: string;
  text: string;
  label: string;
  width: number;
  color: ColorRole;
}

interface PlacedButton extends ToolbarButton {
  x: number;
}

const NARROW_BUTTON_PX = 46;
const WIDE_BUTTON_PX = 64;
const BUTTON_HALF_HEIGHT_PX = 14;
const BUTTON_GAP_PX = 4;
const RIGHT_INSET_PX = 10;
const LEFT_INSET_PX = 16;
const TEXT_SIZE = 12;
const MIN_FULL_CAPTION_PX = 120;

function listButtons({ state: { data }, prepared }: GraphProblem): ToolbarButton[] {
  'worklet';
  if (!data.selection) {
    return [];
  }
  const buttons: ToolbarButton[] = [];
  function addButton(id: string, text: string, label: string): void {
    buttons.push({ id, text, label, width: NARROW_BUTTON_PX, color: 'accent' });
  }
  const { kind } = data.selection;
  if (kind === 'vertex') {
    prepared.vertexRoles.forEach(({ key, label }) => addButton(key, label, `${label} here`));
  }
  if (kind === 'edge' && prepared.isWeighted) {
    addButton('decrease', '−1', 'Decrease the weight');
    addButton('increase', '+1', 'Increase the weight');
  }
  if (kind === 'edge' && data.isDirected) {
    addButton('reverse', 'Flip', 'Reverse the edge');
  }
  const label = `Remove the ${kind}`;
  return [
    ...buttons,
    { id: 'remove', text: 'Remove', label, width: WIDE_BUTTON_PX, color: 'coral' },
  ];
}

/** Right-aligns the buttons for the current selection. */
function placeButtons(problem: GraphProblem, view: View): PlacedButton[] {
  'worklet';
  const placedButtons: PlacedButton[] = [];
  let right = view.width - RIGHT_INSET_PX;
  for (const button of listButtons(problem).reverse()) {
    placedButtons.unshift({ ...button, x: right - button.width / 2 });
    right -= button.width + BUTTON_GAP_PX;
  }
  return placedButtons;
}

function getToolbarY(view: View): number {
  'worklet';
  return view.height - TOOLBAR_HEIGHT_PX + BUTTON_HALF_HEIGHT_PX;
}

function getCaption({ state: { data }, prepared }: GraphProblem, availableWidth: number): string {
  'worklet';
  if (!data.selection) {
    return prepared.badgeCaption
      ? `${prepared.badgeCaption} · Tap to edit`
      : 'Tap a vertex, an edge or an empty spot';
  }
  const { kind, index } = data.selection;
  const isWide = availableWidth >= MIN_FULL_CAPTION_PX;
  if (kind === 'edge') {
    const name = formatEdge(data, data.edges[index]);
    return isWide ? `Edge ${name}` : name;
  }
  const { name } = data.vertices[index];
  return isWide ? `Tap a vertex to join ${name}` : `Join ${name} to…`;
}

/** Draws the row along the bottom of the canvas that acts on the selected vertex or edge. */
export function buildToolbarMarks(problem: GraphProblem, view: View): Mark[] {
  'worklet';
  const buttons = placeButtons(problem, view);
  const y = getToolbarY(view);
  const hasButtons = buttons.length > 0;
  const captionRight = hasButtons ? buttons[0].x - buttons[0].width / 2 : view.width;
  const maxWidth = captionRight - LEFT_INSET_PX - BUTTON_GAP_PX;
  const caption: Mark = {
    kind: 'text',
    x: hasButtons ? LEFT_INSET_PX : view.width / 2,
    y,
    text: getCaption(problem, maxWidth),
    align: hasButtons ? 'left' : 'center',
    color: hasButtons ? 'yellow' : 'quiet',
    size: TEXT_SIZE,
    maxWidth,
  };
  const buttonMarks = buttons.flatMap(({ x, width, text, color }): Mark[] => [
    {
      kind: 'rects',
      coordinates: [
        x - width / 2,
        y - BUTTON_HALF_HEIGHT_PX,
        x + width / 2,
        y + BUTTON_HALF_HEIGHT_PX,
      ],
      cornerRadius: BUTTON_HALF_HEIGHT_PX,
      color: 'fill',
    },
    { kind: 'text', x, y, text, color, size: TEXT_SIZE },
  ]);
  return [caption, ...buttonMarks];
}

export function listToolbarHandles(problem: GraphProblem, view: View): Handle[] {
  'worklet';
  const y = getToolbarY(view);
  return placeButtons(problem, view).map(({ id, label, x, width }) => ({
    id,
    label,
    x,
    y,
    isTapOnly: true,
    hitRadius: (width + BUTTON_GAP_PX) / 2,
  }));
}
