import type { View } from 'react-native';

import type { WheelZoom } from '@/contexts/PlatformContext';

const ZOOM_PER_WHEEL_PIXEL = 0.002;

export function subscribeToWheel(view: View, listener: (zoom: WheelZoom) => void): () => void {
  // In react-native-web, a View's ref is its DOM element.
  const element = view as unknown as HTMLElement;

  function handleWheel(event: WheelEvent): void {
    event.preventDefault();
    const { left, top } = element.getBoundingClientRect();
    const factor = Math.exp(-event.deltaY * ZOOM_PER_WHEEL_PIXEL);
    listener({ x: event.clientX - left, y: event.clientY - top, factor });
  }

  element.addEventListener('wheel', handleWheel, { passive: false });
  return () => element.removeEventListener('wheel', handleWheel);
}
