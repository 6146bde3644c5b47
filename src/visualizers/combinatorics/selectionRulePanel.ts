import type { SelectionRule } from '@/math/combinatorics/selectionCounts';
import { formatCompact } from '@/math/formatNumber';

import type { Handle, Mark } from '../model/marks';
import { setData, type State } from '../model/state';
import type { View } from '../model/view';
import type { CanvasTap, Panel } from '../model/visualizer';
import {
  SELECTION_RULES,
  type SelectionData,
  type SelectionPage,
  type SelectionProblem,
} from './selectionPage';

export const RULE_PANEL_HEIGHT = 0.29;

const INSET_PX = 6;
const TILE_RADIUS_PX = 18;
const COUNT_SIZE = 18;
const CAPTION_SIZE = 11;
const COUNT_Y_OFFSET_PX = -14;
const CAPTION_Y_OFFSETS_PX = [4, 16];

function listCaptions({ isOrdered, allowsRepeats }: SelectionRule): string[] {
  'worklet';
  return [isOrdered ? 'order' : 'no order', allowsRepeats ? 'repeats' : 'no repeats'];
}

export function getRuleIndex({ isOrdered, allowsRepeats }: SelectionRule): number {
  'worklet';
  return SELECTION_RULES.findIndex(
    (rule) => rule.isOrdered === isOrdered && rule.allowsRepeats === allowsRepeats,
  );
}

function getTileWidth(view: View): number {
  'worklet';
  return (view.width - 2 * INSET_PX) / SELECTION_RULES.length;
}

function buildMarks({ state, prepared }: SelectionProblem, view: View): Mark[] {
  'worklet';
  const width = getTileWidth(view);
  const maxWidth = width - INSET_PX;
  const y = view.height / 2;
  const selectedIndex = getRuleIndex(state.data);
  const selectedLeft = INSET_PX + selectedIndex * width;
  const marks: Mark[] = [
    {
      kind: 'rects',
      coordinates: [selectedLeft, INSET_PX, selectedLeft + width, view.height - INSET_PX],
      cornerRadius: TILE_RADIUS_PX,
      color: 'fill',
    },
  ];
  SELECTION_RULES.forEach((rule, index) => {
    const x = INSET_PX + (index + 0.5) * width;
    const color = index === selectedIndex ? 'accent' : 'quiet';
    const text = formatCompact(prepared.countsByRule[index]);
    marks.push({
      kind: 'text',
      x,
      y: y + COUNT_Y_OFFSET_PX,
      text,
      color,
      size: COUNT_SIZE,
      maxWidth,
    });
    listCaptions(rule).forEach((caption, line) => {
      const captionY = y + CAPTION_Y_OFFSETS_PX[line];
      marks.push({
        kind: 'text',
        x,
        y: captionY,
        text: caption,
        color,
        size: CAPTION_SIZE,
        maxWidth,
      });
    });
  });
  return marks;
}

function listHandles(_: SelectionProblem, view: View): Handle[] {
  'worklet';
  const width = getTileWidth(view);
  return SELECTION_RULES.map((rule, index) => ({
    id: `rule-${index}`,
    label: `Count with ${listCaptions(rule).join(' and ')}`,
    x: INSET_PX + (index + 0.5) * width,
    y: view.height / 2,
    isTapOnly: true,
    hitRadius: width / 2,
  }));
}

function handleTap({ state }: SelectionProblem, { handleId }: CanvasTap): State<SelectionData> {
  const rule = SELECTION_RULES.find((_, index) => handleId === `rule-${index}`);
  return rule ? setData(state, { ...rule, rank: 0 }) : state;
}

/** The four counts side by side. Tapping one lists its selections. */
export const selectionRulePanel: Panel<SelectionData, SelectionPage> = {
  frame: { left: 0, top: 0, width: 1, height: RULE_PANEL_HEIGHT },
  buildMarks,
  listHandles,
  handleTap,
};
