import { formatCompact } from '@/math/formatNumber';

import type { ColorRole, Handle, Mark, Point } from '../model/marks';
import { setData, type State } from '../model/state';
import type { View } from '../model/view';
import type { CanvasTap, Panel } from '../model/visualizer';
import {
  CELL_GAP,
  formatSelection,
  ITEM_NAMES,
  type SelectionCell,
  type SelectionData,
  type SelectionPage,
  type SelectionProblem,
} from './selectionPage';
import { RULE_PANEL_HEIGHT } from './selectionRulePanel';

/** A handle that highlights the selection at `rank`. */
interface RankHandle extends Handle {
  rank: number;
}

const ITEM_COLORS: ColorRole[] = ['teal', 'coral', 'blue', 'yellow', 'accent', 'ink'];
const INSET_PX = 8;
const FOOTER_HEIGHT_PX = 34;
const PAGE_BUTTON_INSET_PX = 36;
const MAX_ITEM_WIDTH_PX = 32;
const MIN_ITEM_TEXT_SIZE = 9.5;
const ITEM_HEIGHT_SHARE = 0.74;
const HIGHLIGHT_PADDING_PX = 2.5;
const UNCOUNTED_OPACITY = 0.16;
const REORDERING_OPACITY = 0.45;

function getCellSize({ columnCount, rowCount }: SelectionPage, view: View): Point {
  'worklet';
  return {
    x: (view.width - 2 * INSET_PX) / columnCount,
    y: (view.height - INSET_PX - FOOTER_HEIGHT_PX) / rowCount,
  };
}

function getCellCenter(page: SelectionPage, index: number, view: View): Point {
  'worklet';
  const size = getCellSize(page, view);
  return {
    x: INSET_PX + ((index % page.columnCount) + 0.5) * size.x,
    y: INSET_PX + (Math.floor(index / page.columnCount) + 0.5) * size.y,
  };
}

function buildItemMarks({ items, rank }: SelectionCell, center: Point, itemWidth: number): Mark[] {
  'worklet';
  const isCounted = rank !== null;
  const { y } = center;
  return items.flatMap((item, position): Mark[] => {
    const x = center.x + (position - (items.length - 1) / 2) * itemWidth;
    return [
      {
        kind: 'points',
        coordinates: [x, y],
        radius: (itemWidth - 1) / 2,
        color: ITEM_COLORS[item % ITEM_COLORS.length],
        opacity: isCounted ? 1 : UNCOUNTED_OPACITY,
      },
      {
        kind: 'text',
        x,
        y,
        text: ITEM_NAMES[item],
        size: Math.max(MIN_ITEM_TEXT_SIZE, 0.6 * itemWidth),
        color: isCounted ? 'page' : 'quiet',
      },
    ];
  });
}

function buildCellMarks(page: SelectionPage, index: number, view: View): Mark[] {
  'worklet';
  const cell = page.cells[index];
  const size = getCellSize(page, view);
  const { x, y } = getCellCenter(page, index, view);
  const itemWidth = Math.min(
    MAX_ITEM_WIDTH_PX,
    size.x / (cell.items.length + CELL_GAP),
    size.y * ITEM_HEIGHT_SHARE,
  );
  const marks = buildItemMarks(cell, { x, y }, itemWidth);
  if (cell.items.length === 0) {
    marks.push({ kind: 'text', x, y, text: '∅', size: itemWidth, color: 'ink' });
  } else if (page.reorderingIndices.includes(index)) {
    const halfWidth = (cell.items.length * itemWidth) / 2 + HIGHLIGHT_PADDING_PX;
    const halfHeight = itemWidth / 2 + HIGHLIGHT_PADDING_PX;
    const coordinates = [x - halfWidth, y - halfHeight, x + halfWidth, y + halfHeight];
    marks.push({
      kind: 'rects',
      coordinates,
      cornerRadius: halfHeight,
      outlineWidth: 1.5,
      opacity: cell.rank === page.selectedRank ? 1 : REORDERING_OPACITY,
      color: 'ink',
    });
  }
  return marks;
}

function listPageButtons(
  { firstRank, cells, count, columnCount, rowCount }: SelectionPage,
  view: View,
): RankHandle[] {
  'worklet';
  const y = view.height - FOOTER_HEIGHT_PX / 2;
  const buttons = [
    {
      id: 'previous',
      label: 'Previous page',
      x: PAGE_BUTTON_INSET_PX,
      rank: firstRank - columnCount * rowCount,
    },
    {
      id: 'next',
      label: 'Next page',
      x: view.width - PAGE_BUTTON_INSET_PX,
      rank: firstRank + cells.length,
    },
  ];
  return buttons
    .filter(({ rank }) => rank >= 0 && rank < count)
    .map((button) => ({ ...button, y, isTapOnly: true }));
}

function formatFooter({ firstRank, cells, count }: SelectionPage): string {
  'worklet';
  if (count === 0) {
    return 'Nothing to list';
  }
  if (count < cells.length) {
    return `${count} of the ${cells.length} sequences are counted`;
  }
  return count === cells.length
    ? `All ${count} listed`
    : `${firstRank + 1}–${firstRank + cells.length} of ${formatCompact(count)}`;
}

function buildMarks({ prepared: page }: SelectionProblem, view: View): Mark[] {
  'worklet';
  const marks = page.cells.flatMap((_, index) => buildCellMarks(page, index, view));
  const footerY = view.height - FOOTER_HEIGHT_PX / 2;
  marks.push({
    kind: 'text',
    x: view.width / 2,
    y: footerY,
    text: formatFooter(page),
    size: 12,
    color: 'quiet',
  });
  for (const { id, x, y } of listPageButtons(page, view)) {
    marks.push(
      { kind: 'points', coordinates: [x, y], radius: 13, color: 'fill' },
      { kind: 'text', x, y, text: id === 'next' ? '→' : '←', size: 15, color: 'accent' },
    );
  }
  return marks;
}

function listHandles({ prepared: page }: SelectionProblem, view: View): RankHandle[] {
  'worklet';
  const cellHandles = page.cells.flatMap(({ items, rank }, index): RankHandle[] => {
    const label = `Selection ${formatSelection(items)}`;
    const center = getCellCenter(page, index, view);
    return rank === null
      ? []
      : [{ id: `selection-${rank}`, label, rank, isTapOnly: true, ...center }];
  });
  return cellHandles.concat(listPageButtons(page, view));
}

function handleTap(
  problem: SelectionProblem,
  { handleId }: CanvasTap,
  view: View,
): State<SelectionData> {
  const handle = listHandles(problem, view).find(({ id }) => id === handleId);
  return handle ? setData(problem.state, { rank: handle.rank }) : problem.state;
}

/** One page of selections, each a row of coloured items. */
export const selectionListPanel: Panel<SelectionData, SelectionPage> = {
  frame: { left: 0, top: RULE_PANEL_HEIGHT, width: 1, height: 1 - RULE_PANEL_HEIGHT },
  buildMarks,
  listHandles,
  handleTap,
};
