import { useMemo } from 'react';
import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { dragTarget, findTarget, zoomScene, type PointerTarget } from '@/visualizers/model/pointer';
import type { Size } from '@/visualizers/model/view';

import type { LiveScene } from '../useLiveScene';

/** A touch that moves less than this is a tap. */
const DRAG_THRESHOLD_PX = 6;

export function useCanvasGesture(
  live: LiveScene,
  size: Size,
  onTap: (target: PointerTarget) => void,
): ComposedGesture {
  const grabbedTarget = useSharedValue<PointerTarget | null>(null);

  return useMemo(() => {
    const { panels, scene, updateDrag, endDrag } = live;

    const pan = Gesture.Pan()
      .withTestId('canvas-pan')
      .maxPointers(1)
      .minDistance(DRAG_THRESHOLD_PX)
      .onBegin(({ x, y }) => {
        'worklet';
        grabbedTarget.set(findTarget(panels, scene.get(), size, { x, y }));
      })
      .onUpdate(({ x, y }) => {
        'worklet';
        const target = grabbedTarget.get();
        if (target) {
          updateDrag(dragTarget(panels, scene.get(), target, { x, y }));
        }
      })
      .onEnd(endDrag);

    const pinch = Gesture.Pinch()
      .withTestId('canvas-pinch')
      .onChange(({ focalX, focalY, scaleChange }) => {
        'worklet';
        // Releasing the target stops a pan that began with the first finger from undoing the zoom.
        grabbedTarget.set(null);
        const zoomed = zoomScene(panels, scene.get(), size, { x: focalX, y: focalY }, scaleChange);
        updateDrag({ ...zoomed, isDragging: true });
      })
      .onEnd(endDrag);

    const tap = Gesture.Tap()
      .withTestId('canvas-tap')
      .maxDistance(DRAG_THRESHOLD_PX)
      .onEnd(({ x, y }) => {
        'worklet';
        const target = findTarget(panels, scene.get(), size, { x, y });
        if (target) {
          scheduleOnRN(onTap, target);
        }
      });

    return Gesture.Simultaneous(pan, pinch, tap);
  }, [live, size, onTap, grabbedTarget]);
}
