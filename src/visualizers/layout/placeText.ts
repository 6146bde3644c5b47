import {
  DEFAULT_POINT_RADIUS,
  type LabelMark,
  type LabelSide,
  type LegendMark,
  type Point,
  type TextMark,
} from '../model/marks';
import type { PanelPicture } from '../model/scene';
import { containsPixel, projectPoint, type Frame, type View } from '../model/view';
import { measureText, type GlyphWidths } from './glyphs';
import { placeAxisText } from './placeAxisText';
import {
  centerText,
  collidesWith,
  fitsInFrame,
  LABEL_FONT_SIZE,
  type PlacedText,
} from './placedText';

const DEFAULT_TEXT_SIZE = 13;
const KNOB_CLEARANCE_PX = 10;
const LABEL_DISTANCES_PX = [7, 17, 28];
const LEGEND_INSET_PX = 16;
const LEGEND_GAP_PX = 12;
const LEGEND_LINE_HEIGHT_PX = 17;
const TEXT_GAP_PX = 2;
const TICK_GAP_PX = 3;

const SIDE_DIRECTIONS: Record<LabelSide, [number, number]> = {
  aboveRight: [1, -1],
  right: [1, 0],
  above: [0, -1],
  below: [0, 1],
  aboveLeft: [-1, -1],
  left: [-1, 0],
  belowRight: [1, 1],
  belowLeft: [-1, 1],
  center: [0, 0],
};

const FALLBACK_SIDES = Object.keys(SIDE_DIRECTIONS).filter(
  (side) => side !== 'center',
) as LabelSide[];

const ALIGNMENT_SHIFTS = { left: 0.5, center: 0, right: -0.5 };

function placeFixedText(mark: TextMark, view: View, glyphWidths: GlyphWidths): PlacedText {
  'worklet';
  let fontSize = mark.size ?? DEFAULT_TEXT_SIZE;
  if (mark.maxWidth !== undefined) {
    fontSize = Math.min(fontSize, mark.maxWidth / measureText(mark.text, 1, glyphWidths));
  }
  const text = centerText(mark.text, projectPoint(view, mark), fontSize, mark.color, glyphWidths);
  text.left += ALIGNMENT_SHIFTS[mark.align ?? 'center'] * text.width;
  text.opacity = mark.opacity ?? 1;
  text.hasBackdrop = mark.hasBackdrop ?? false;
  return text;
}

function placeLegend(mark: LegendMark, view: View, glyphWidths: GlyphWidths): PlacedText[] {
  'worklet';
  const rowLeft = view.left + LEGEND_INSET_PX;
  const rowRight = view.left + view.width - LEGEND_INSET_PX / 2;
  let left = rowLeft;
  let top = view.top + LEGEND_INSET_PX - LABEL_FONT_SIZE / 2;
  return mark.entries.map((entry) => {
    const text = centerText(entry.text, { x: 0, y: 0 }, LABEL_FONT_SIZE, entry.color, glyphWidths);
    if (left > rowLeft && left + text.width > rowRight) {
      left = rowLeft;
      top += LEGEND_LINE_HEIGHT_PX;
    }
    const placed = { ...text, left, top, hasBackdrop: true };
    left += text.width + LEGEND_GAP_PX;
    return placed;
  });
}

function placeLabel(
  mark: LabelMark,
  view: View,
  obstacles: Frame[],
  glyphWidths: GlyphWidths,
): PlacedText[] {
  'worklet';
  const anchor = projectPoint(view, mark);
  if (!containsPixel(view, anchor)) {
    return [];
  }
  const text = centerText(mark.text, anchor, LABEL_FONT_SIZE, mark.color, glyphWidths);
  text.hasBackdrop = mark.side !== 'center';
  // A centred label names the area under it, so it is omitted rather than moved.
  const sides =
    mark.side === 'center' ? [mark.side] : [mark.side ?? 'aboveRight', ...FALLBACK_SIDES];
  for (const side of sides) {
    const direction = SIDE_DIRECTIONS[side];
    for (const distance of LABEL_DISTANCES_PX) {
      text.left = anchor.x - text.width / 2 + direction[0] * (text.width / 2 + distance);
      text.top = anchor.y - text.height / 2 + direction[1] * (text.height / 2 + distance);
      if (fitsInFrame(text, view) && !collidesWith(text, obstacles, TEXT_GAP_PX)) {
        return [text];
      }
    }
  }
  return [];
}

function getSquareAround(point: Point, radius: number, view: View): Frame {
  'worklet';
  const { x, y } = projectPoint(view, point);
  return { left: x - radius, top: y - radius, width: 2 * radius, height: 2 * radius };
}

function listObstacles({ view, marks, handles }: PanelPicture): Frame[] {
  'worklet';
  const knobs = handles.filter((handle) => handle.color !== undefined);
  const obstacles = knobs.map((knob) => getSquareAround(knob, KNOB_CLEARANCE_PX, view));
  marks.forEach((mark) => {
    if (mark.kind === 'points' && mark.repelsLabels) {
      for (let index = 0; index < mark.coordinates.length; index += 2) {
        const point = { x: mark.coordinates[index], y: mark.coordinates[index + 1] };
        obstacles.push(getSquareAround(point, mark.radius ?? DEFAULT_POINT_RADIUS, view));
      }
    }
  });
  return obstacles;
}

/** Places a panel's text: fixed text first, then labels round it, then ticks in the space left. */
export function placeText(picture: PanelPicture, glyphWidths: GlyphWidths): PlacedText[] {
  'worklet';
  const { view, marks } = picture;
  const placedTexts: PlacedText[] = [];
  const obstacles = listObstacles(picture);

  function addText(text: PlacedText): void {
    placedTexts.push(text);
    obstacles.push(text);
  }

  function addTextIfFree(text: PlacedText): void {
    if (fitsInFrame(text, view) && !collidesWith(text, obstacles, TICK_GAP_PX)) {
      addText(text);
    }
  }

  marks.forEach((mark) => {
    if (mark.kind === 'text' && mark.text !== '') {
      addText(placeFixedText(mark, view, glyphWidths));
    } else if (mark.kind === 'legend') {
      placeLegend(mark, view, glyphWidths).forEach(addText);
    }
  });
  marks.forEach((mark) => {
    if (mark.kind === 'label') {
      placeLabel(mark, view, obstacles, glyphWidths).forEach(addText);
    }
  });
  marks.forEach((mark) => {
    if (mark.kind === 'axes') {
      placeAxisText(mark, view, glyphWidths).forEach(addTextIfFree);
    }
  });
  return placedTexts;
}
