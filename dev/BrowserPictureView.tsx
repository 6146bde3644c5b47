import { SkiaPictureView, type SkPicture } from '@shopify/react-native-skia';
import { useRef, type ReactNode } from 'react';
import { useAnimatedReaction } from 'react-native-reanimated';

import type { PictureViewProps } from '@/contexts/PlatformContext';

/** Skia's types describe the native view; the web view's handle also has this method. */
type WebPictureView = SkiaPictureView & { setPicture: (picture: SkPicture) => void };

/** Stands in for Skia's Canvas, which in a browser leaks two paints on every frame. */
export function BrowserPictureView({ picture, size }: PictureViewProps): ReactNode {
  const viewRef = useRef<WebPictureView>(null);
  useAnimatedReaction(
    () => picture.get(),
    (current) => viewRef.current?.setPicture(current),
    [picture],
  );
  return <SkiaPictureView ref={viewRef} style={size} />;
}
