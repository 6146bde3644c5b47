import type { SkPicture } from '@shopify/react-native-skia';
import { createContext, useContext, type ComponentType, type Ref } from 'react';
import type { View } from 'react-native';
import type { DerivedValue } from 'react-native-reanimated';

import type { KeyValueStorage } from '@/services/storage';
import type { Size } from '@/visualizers/model/view';

export interface PictureViewProps {
  picture: DerivedValue<SkPicture>;
  size: Size;
}

export interface WheelZoom {
  /** The pointer position within the view, in pixels. */
  x: number;
  y: number;
  factor: number;
}

export interface WebFrameHandle {
  postMessage: (message: string) => void;
}

export interface WebFrameProps {
  ref: Ref<WebFrameHandle>;
  /** The frame's name for screen readers. */
  title: string;
  html: string;
  onMessage: (message: string) => void;
}

/** Everything that differs between entry points. */
export interface AppPlatform {
  storage: KeyValueStorage;
  /** Returns the wall-clock time in milliseconds since the Unix epoch. */
  getNow: () => number;
  /** Shows a self-contained HTML page and exchanges messages with it. */
  WebFrame: ComponentType<WebFrameProps>;
  PictureView: ComponentType<PictureViewProps>;
  /** Present only where there is a mouse wheel. Returns a function that unsubscribes. */
  subscribeToWheel?: (view: View, listener: (zoom: WheelZoom) => void) => () => void;
}

export const PlatformContext = createContext<AppPlatform | null>(null);

export function usePlatform(): AppPlatform {
  const platform = useContext(PlatformContext);
  if (platform === null) {
    throw new Error('usePlatform was called outside PlatformContext');
  }
  return platform;
}
