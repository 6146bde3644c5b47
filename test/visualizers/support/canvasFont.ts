import initializeCanvasKit from 'canvaskit-wasm';
import { readFileSync } from 'node:fs';

import { CANVAS_GLYPHS } from '@/visualizers/layout/glyphs';

const FONT_PATH = 'node_modules/@expo-google-fonts/inter/500Medium/Inter_500Medium.ttf';
const FONT_SIZE = 100;

/** Reads the bundled canvas font with CanvasKit. */
export async function loadCanvasFont() {
  const canvasKit = await initializeCanvasKit();
  const typeface = canvasKit.Typeface.MakeTypefaceFromData(readFileSync(FONT_PATH));
  const font = new canvasKit.Font(typeface, FONT_SIZE);
  const glyphIds = font.getGlyphIDs(CANVAS_GLYPHS);
  const widths = font.getGlyphWidths(glyphIds);
  const glyphs = [...CANVAS_GLYPHS];
  return {
    missingGlyphs: glyphs.filter((_, index) => glyphIds[index] === 0),
    glyphWidths: Object.fromEntries(
      glyphs.map((glyph, index) => [glyph, widths[index] / FONT_SIZE]),
    ),
  };
}
