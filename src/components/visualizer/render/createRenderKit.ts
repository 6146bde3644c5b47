import {
  PaintStyle,
  Skia,
  StrokeCap,
  StrokeJoin,
  type SkFont,
  type SkPaint,
  type SkTypeface,
} from '@shopify/react-native-skia';

import type { Palette } from '@/theme/tokens';
import { CANVAS_GLYPHS, type GlyphWidths } from '@/visualizers/layout/glyphs';

import type { RenderKit } from './renderKit';

const MEASURING_FONT_SIZE = 100;
const DASH_INTERVALS = [6, 5];

function createStrokePaint(): SkPaint {
  const paint = Skia.Paint();
  paint.setStyle(PaintStyle.Stroke);
  paint.setStrokeJoin(StrokeJoin.Round);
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

export function createRenderKit(
  typeface: SkTypeface,
  palette: Palette,
  strokeScale = 1,
): RenderKit {
  const font = Skia.Font(typeface, MEASURING_FONT_SIZE);
  font.setLinearMetrics(true);
  const solidPaint = createStrokePaint();
  solidPaint.setStrokeCap(StrokeCap.Round);
  const dashedPaint = createStrokePaint();
  dashedPaint.setPathEffect(Skia.PathEffect.MakeDash(DASH_INTERVALS));
  const colorEntries = Object.entries(palette).map(([role, color]) => [role, Skia.Color(color)]);
  return {
    skia: Skia,
    font,
    fillPaint: Skia.Paint(),
    solidPaint,
    dashedPaint,
    colors: Object.fromEntries(colorEntries),
    glyphWidths: measureGlyphs(font),
    strokeScale,
  };
}
