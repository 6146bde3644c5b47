import type { SkPicture } from '@shopify/react-native-skia';
import type { SkPicture as CanvasKitPicture } from 'canvaskit-wasm';
import { useRef, type ReactNode } from 'react';
import { useAnimatedReaction } from 'react-native-reanimated';

import type { PictureViewProps } from '@/contexts/PlatformContext';
import { usePalette } from '@/contexts/ThemeContext';

/** In a browser, a Skia object wraps a CanvasKit one. */
type WebPicture = SkPicture & { ref: CanvasKitPicture };

const BYTES_PER_PIXEL = 4;

function paintPicture(element: HTMLCanvasElement, picture: WebPicture, pageColor: string): void {
  const { width, height } = element;
  const pixels = CanvasKit.Malloc(Uint8Array, width * height * BYTES_PER_PIXEL);
  // Premultiplied pixels blend several times faster, and over an opaque page need no conversion.
  const imageInfo = {
    width,
    height,
    colorType: CanvasKit.ColorType.RGBA_8888,
    alphaType: CanvasKit.AlphaType.Premul,
    colorSpace: CanvasKit.ColorSpace.SRGB,
  };
  const surface = CanvasKit.MakeRasterDirectSurface(imageInfo, pixels, width * BYTES_PER_PIXEL);
  if (!surface) {
    throw new Error(`CanvasKit could not create a ${width}×${height} raster surface`);
  }
  const canvas = surface.getCanvas();
  canvas.clear(CanvasKit.parseColorString(pageColor));
  canvas.scale(window.devicePixelRatio, window.devicePixelRatio);
  canvas.drawPicture(picture.ref);
  const image = new ImageData(new Uint8ClampedArray(pixels.toTypedArray()), width, height);
  element.getContext('2d')?.putImageData(image, 0, 0);
  surface.delete();
  CanvasKit.Free(pixels);
}

/**
 * Stands in for Skia's Canvas, which in a browser leaks two paints on every frame and needs a GPU
 * to be fast. This draws the same pictures with Skia's raster backend.
 */
export function BrowserPictureView({ picture, size }: PictureViewProps): ReactNode {
  const elementRef = useRef<HTMLCanvasElement>(null);
  const pageColor = usePalette().page;
  useAnimatedReaction(
    () => picture.get() as WebPicture,
    (current) => elementRef.current && paintPicture(elementRef.current, current, pageColor),
    [picture, pageColor],
  );
  const width = Math.round(size.width * window.devicePixelRatio);
  const height = Math.round(size.height * window.devicePixelRatio);
  return <canvas ref={elementRef} width={width} height={height} style={size} />;
}
