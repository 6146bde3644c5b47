import { AlphaType, ColorType, Skia, type SkPicture } from '@shopify/react-native-skia';
import { useRef, type ReactNode } from 'react';
import { useAnimatedReaction } from 'react-native-reanimated';

import type { PictureViewProps } from '@/contexts/PlatformContext';

function paintPicture(element: HTMLCanvasElement, picture: SkPicture): void {
  const { width, height } = element;
  const surface = Skia.Surface.Make(width, height);
  if (!surface) {
    throw new Error(`Skia could not allocate a ${width}×${height} raster surface`);
  }
  const canvas = surface.getCanvas();
  canvas.clear(Skia.Color('transparent'));
  canvas.scale(window.devicePixelRatio, window.devicePixelRatio);
  canvas.drawPicture(picture);
  const imageInfo = {
    width,
    height,
    colorType: ColorType.RGBA_8888,
    alphaType: AlphaType.Unpremul,
  };
  const pixels = new Uint8ClampedArray(canvas.readPixels(0, 0, imageInfo) ?? []);
  element.getContext('2d')?.putImageData(new ImageData(pixels, width, height), 0, 0);
  surface.dispose();
}

/**
 * Stands in for Skia's Canvas, which in a browser leaks two paints on every frame and needs a GPU
 * to be fast. This draws the same pictures with Skia's raster backend.
 */
export function BrowserPictureView({ picture, size }: PictureViewProps): ReactNode {
  const elementRef = useRef<HTMLCanvasElement>(null);
  useAnimatedReaction(
    () => picture.get(),
    (current) => elementRef.current && paintPicture(elementRef.current, current),
    [picture],
  );
  const width = Math.round(size.width * window.devicePixelRatio);
  const height = Math.round(size.height * window.devicePixelRatio);
  return <canvas ref={elementRef} width={width} height={height} style={size} />;
}
