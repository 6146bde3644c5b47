import { createContext, useContext, type ComponentType, type Ref } from 'react';
import type { View } from 'react-native';

import type { KeyValueStorage } from '@/services/storage';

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
