import type {
  PaintStyle,
  SkFont,
  Skia,
  SkPaint,
  SkTypeface,
  StrokeCap,
  StrokeJoin,
} from '@shopify/react-native-skia';

import type { Palette } from '@/theme/tokens';
import { CANVAS_GLYPHS, type GlyphWidths } from '@/visualizers/layout/glyphs';

import type { RenderKit } from './renderKit';

const STROKE: PaintStyle.Stroke = 1;
const ROUND_CAP: StrokeCap.Round = 1;
const ROUND_JOIN: StrokeJoin.Round = 1;

const MEASURING_FONT_SIZE = 100;
const DASH_INTERVALS = [6, 5];

function createStrokePaint(skia: typeof Skia): SkPaint {
  const paint = skia.Paint();
  paint.setStyle(STROKE);
  paint.setStrokeJoin(ROUND_JOIN);
  return paint;
}

/** Measures every glyph once, so that laying out text makes no native call. */
function measureGlyphs(font: SkFont): GlyphWidths {
  const widths = font.getGlyphWidths(font.getGlyphIDs(CANVAS_GLYPHS));
  const entries = [...CANVAS_GLYPHS].map((glyph, index) => [
    glyph,
    widths[index] / MEASURING_FONT_SIZE,
  ]);
  return Object.fromEntries(entries);
}

/** `skia` is an argument because the thumbnail build passes Skia's headless API. */
export function createRenderKit(
  skia: typeof Skia,
  typeface: SkTypeface,
  palette: Palette,
  strokeScale = 1,
): RenderKit {
  const font = skia.Font(typeface, MEASURING_FONT_SIZE);
  font.setLinearMetrics(true);
  const solidPaint = createStrokePaint(skia);
  solidPaint.setStrokeCap(ROUND_CAP);
  const dashedPaint = createStrokePaint(skia);
  dashedPaint.setPathEffect(skia.PathEffect.MakeDash(DASH_INTERVALS));
  const colorEntries = Object.entries(palette).map(([role, color]) => [role, skia.Color(color)]);
  return {
    skia,
    font,
    fillPaint: skia.Paint(),
    solidPaint,
    dashedPaint,
    colors: Object.fromEntries(colorEntries),
    glyphWidths: measureGlyphs(font),
    strokeScale,
  };
}
