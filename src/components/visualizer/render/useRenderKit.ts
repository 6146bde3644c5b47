import { loadData, Skia } from '@shopify/react-native-skia';
import { useEffect, useState } from 'react';

import { useThemeName } from '@/contexts/ThemeContext';
import { FONT_ASSETS } from '@/theme/fontAssets';
import { FONT_FAMILIES, PALETTES, type ThemeName } from '@/theme/tokens';

import { createRenderKit } from './createRenderKit';
import type { RenderKit } from './renderKit';

type RenderKits = Record<ThemeName, RenderKit>;

let kitsPromise: Promise<RenderKits> | undefined;

async function loadRenderKits(): Promise<RenderKits> {
  const typeface = await loadData(FONT_ASSETS[FONT_FAMILIES.math], (data) =>
    Skia.Typeface.MakeFreeTypeFaceFromData(data),
  );
  if (!typeface) {
    throw new Error(`Skia could not decode the font ${FONT_FAMILIES.math}`);
  }
  return {
    light: createRenderKit(Skia, typeface, PALETTES.light),
    dark: createRenderKit(Skia, typeface, PALETTES.dark),
  };
}

/** Returns null until the bundled font has loaded. The kits are created once and never disposed. */
export function useRenderKit(): RenderKit | null {
  const themeName = useThemeName();
  const [kits, setKits] = useState<RenderKits | null>(null);
  useEffect(() => {
    kitsPromise ??= loadRenderKits();
    void kitsPromise.then(setKits);
  }, []);
  return kits?.[themeName] ?? null;
}
