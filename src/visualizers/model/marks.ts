/** Names a colour of the current theme. "page", "fill" and "outline" are background tones. */
export type ColorRole =
  'ink' | 'quiet' | 'accent' | 'teal' | 'coral' | 'yellow' | 'blue' | 'page' | 'fill' | 'outline';

export interface Point {
  x: number;
  y: number;
}

/** Interleaved coordinates: [x0, y0, x1, y1, …]. */
export type Coordinates = number[];

interface Colored {
  color: ColorRole;
  opacity?: number;
}

export interface Stroked extends Colored {
  /** In pixels. */
  width?: number;
  dashed?: boolean;
}

export interface AxisOptions {
  label?: string;
  /** "integer" never subdivides 1; "none" hides the ticks and their grid lines. */
  ticks?: 'auto' | 'integer' | 'none';
  /** Omits the ticks below this value, such as negative times. */
  minTick?: number;
}

/** A grid, both axes and round ticks. */
export interface AxesMark {
  kind: 'axes';
  x?: AxisOptions;
  y?: AxisOptions;
  hidesGrid?: boolean;
}

/** One polyline per piece. A piece of four numbers is a segment. */
export interface CurveMark extends Stroked {
  kind: 'curve';
  pieces: Coordinates[];
  closed?: boolean;
}

/** One filled polygon per piece. The default opacity is a light tint. */
export interface RegionMark extends Colored {
  kind: 'region';
  pieces: Coordinates[];
}

/** Four numbers per arrow: tail x, tail y, tip x, tip y. */
export interface ArrowsMark extends Stroked {
  kind: 'arrows';
  coordinates: Coordinates;
}

export const DEFAULT_POINT_RADIUS = 4;

export interface PointsMark extends Colored {
  kind: 'points';
  coordinates: Coordinates;
  /** In pixels. */
  radius?: number;
  /** Draws a ring filled with the page colour. */
  open?: boolean;
  /** Keeps labels and ticks off these points. */
  repelsLabels?: boolean;
}

/** Four numbers per rectangle: two opposite corners. For bars and table cells. */
export interface RectsMark extends Colored {
  kind: 'rects';
  coordinates: Coordinates;
  /** In pixels. */
  cornerRadius?: number;
  /** Strokes an outline of this pixel width instead of filling. */
  outlineWidth?: number;
}

export type LabelSide =
  | 'center'
  | 'above'
  | 'below'
  | 'left'
  | 'right'
  | 'aboveLeft'
  | 'aboveRight'
  | 'belowLeft'
  | 'belowRight';

/**
 * An annotation beside a point. The renderer tries `side` first, moves the label to avoid handles,
 * text and earlier labels, and omits it if no side is free or the point is out of view.
 */
export interface LabelMark extends Point {
  kind: 'label';
  text: string;
  color: ColorRole;
  side?: LabelSide;
}

/** Text that is always drawn exactly at its point, such as a table cell or a vertex name. */
export interface TextMark extends Point, Colored {
  kind: 'text';
  text: string;
  /** In pixels. */
  size?: number;
  align?: 'left' | 'center' | 'right';
  /** The font shrinks until the text fits this pixel width. */
  maxWidth?: number;
  /** Covers the lines under the text with the page colour. */
  hasBackdrop?: boolean;
}

/** A row of colour-keyed names along the top of the panel. It also serves as a panel's title. */
export interface LegendMark {
  kind: 'legend';
  entries: { text: string; color: ColorRole }[];
}

/** Shapes are drawn in list order; text and labels are drawn above all shapes. */
export type Mark =
  | AxesMark
  | CurveMark
  | RegionMark
  | ArrowsMark
  | PointsMark
  | RectsMark
  | LabelMark
  | TextMark
  | LegendMark;

export interface Handle extends Point {
  /** Unique within a panel, and stable during a drag. */
  id: string;
  /** The name that a screen reader speaks. */
  label: string;
  /** The colour of the knob. Omit it where the marks already show the target. */
  color?: ColorRole;
  /** A handle that can be tapped but not dragged. */
  isTapOnly?: boolean;
  /** In pixels. The default gives a 48 px target; where targets overlap, the nearest wins. */
  hitRadius?: number;
}
