import { loadData, Skia, type SkTypeface } from '@shopify/react-native-skia';
import { useEffect, useState } from 'react';

import { useThemeName } from '@/contexts/ThemeContext';
import { FONT_ASSETS } from '@/theme/fontAssets';
import { FONT_FAMILIES, PALETTES, type ThemeName } from '@/theme/tokens';

import { createRenderKit } from './createRenderKit';
import type { RenderKit } from './renderKit';
import { THUMBNAIL_STROKE_SCALE } from './renderThumbnail';

/** A canvas draws on the UI thread and a thumbnail on the JS thread, so they share no kit. */
type KitPurpose = 'canvas' | 'thumbnail';
type RenderKits = Record<KitPurpose, Record<ThemeName, RenderKit>>;

let kitsPromise: Promise<RenderKits> | undefined;

function createThemeKits(typeface: SkTypeface, strokeScale: number): Record<ThemeName, RenderKit> {
  return {
    light: createRenderKit(typeface, PALETTES.light, strokeScale),
    dark: createRenderKit(typeface, PALETTES.dark, strokeScale),
  };
}

async function loadRenderKits(): Promise<RenderKits> {
  const typeface = await loadData(FONT_ASSETS[FONT_FAMILIES.math], (data) =>
    Skia.Typeface.MakeFreeTypeFaceFromData(data),
  );
  if (!typeface) {
    throw new Error(`Skia could not decode the font ${FONT_FAMILIES.math}`);
  }
  return {
    canvas: createThemeKits(typeface, 1),
    thumbnail: createThemeKits(typeface, THUMBNAIL_STROKE_SCALE),
  };
}

/** Returns null until the bundled font has loaded. The kits are created once and never disposed. */
export function useRenderKit(purpose: KitPurpose): RenderKit | null {
  const themeName = useThemeName();
  const [kits, setKits] = useState<RenderKits | null>(null);
  useEffect(() => {
    kitsPromise ??= loadRenderKits();
    void kitsPromise.then(setKits);
  }, []);
  return kits?.[purpose][themeName] ?? null;
}
