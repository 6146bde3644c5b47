import type { SkColor, SkFont, Skia, SkPaint } from '@shopify/react-native-skia';

import type { ColorToken } from '@/theme/tokens';
import type { GlyphWidths } from '@/visualizers/layout/glyphs';
import type { Stroked } from '@/visualizers/model/marks';

/** Reusable Skia objects. Drawing mutates them, so a kit belongs to one thread. */
export interface RenderKit {
  skia: typeof Skia;
  font: SkFont;
  fillPaint: SkPaint;
  solidPaint: SkPaint;
  dashedPaint: SkPaint;
  colors: Record<ColorToken, SkColor>;
  glyphWidths: GlyphWidths;
  /** Multiplies stroke widths, so that a reduced thumbnail stays legible. */
  strokeScale: number;
}

export const DEFAULT_STROKE_WIDTH = 2;

function applyColor(paint: SkPaint, color: SkColor, opacity: number): SkPaint {
  'worklet';
  paint.setColor(color);
  if (opacity < 1) {
    paint.setAlphaf(opacity);
  }
  return paint;
}

export function configureFill(kit: RenderKit, color: ColorToken, opacity = 1): SkPaint {
  'worklet';
  return applyColor(kit.fillPaint, kit.colors[color], opacity);
}

export function configureStroke(kit: RenderKit, style: Stroked): SkPaint {
  'worklet';
  const paint = style.dashed ? kit.dashedPaint : kit.solidPaint;
  paint.setStrokeWidth((style.width ?? DEFAULT_STROKE_WIDTH) * kit.strokeScale);
  return applyColor(paint, kit.colors[style.color], style.opacity ?? 1);
}
