import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useDerivedValue,
  useSharedValue,
} from 'react-native-reanimated';

import { usePalette } from '@/contexts/ThemeContext';
import { clampValue, interpolateValue, roundToStep } from '@/math/scalars';
import type { SliderControl } from '@/visualizers/model/controls';
import type { SceneStore } from '@/visualizers/model/SceneStore';
import { getAtPath, setAtPath } from '@/visualizers/model/state';

import { createArrowKeyProps } from '../arrowKeys';
import type { LiveScene } from '../useLiveScene';

const THUMB_SIZE = 22;
const TRACK_HEIGHT = 6;
const DRAG_THRESHOLD_PX = 4;
/** A touch that first moves this far vertically scrolls the page instead. */
const SCROLL_THRESHOLD_PX = 10;
const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface StateSliderProps {
  slider: Omit<SliderControl, 'kind'>;
  value: number;
  valueText: string;
  store: SceneStore;
  live: LiveScene;
}

/** A track and a thumb that edit one number of the live scene on the UI thread. */
export function StateSlider({
  slider,
  value,
  valueText,
  store,
  live,
}: StateSliderProps): ReactNode {
  const { label, min, max, step } = slider;
  const { scene, updateDrag, endDrag } = live;
  const backgroundColor = usePalette()[slider.color];
  const travel = useSharedValue(0);
  // Controls are rebuilt on every render, so the path is memoized by value to keep the gesture.
  const pathKey = slider.path.join('/');
  const path = useMemo(() => pathKey.split('/'), [pathKey]);

  const gesture = useMemo(() => {
    function moveThumb({ x }: { x: number }): void {
      'worklet';
      const fraction = (x - THUMB_SIZE / 2) / travel.get();
      const next = clampValue(roundToStep(interpolateValue(min, max, fraction), step), min, max);
      const current = scene.get();
      if (next !== getAtPath(current.state, path)) {
        updateDrag({ ...current, state: setAtPath(current.state, path, next), isDragging: true });
      }
    }
    const pan = Gesture.Pan()
      .withTestId(`slider-pan-${pathKey}`)
      .activeOffsetX([-DRAG_THRESHOLD_PX, DRAG_THRESHOLD_PX])
      .failOffsetY([-SCROLL_THRESHOLD_PX, SCROLL_THRESHOLD_PX])
      .onUpdate(moveThumb)
      .onEnd(endDrag);
    const tap = Gesture.Tap().maxDistance(SCROLL_THRESHOLD_PX).onStart(moveThumb).onEnd(endDrag);
    return Gesture.Race(pan, tap);
  }, [path, pathKey, min, max, step, travel, scene, updateDrag, endDrag]);

  const fraction = useDerivedValue(() => {
    // The step player's value is absent while it shows the last step.
    const liveValue = (getAtPath(scene.get().state, path) as number | undefined) ?? max;
    return max > min ? clampValue((liveValue - min) / (max - min), 0, 1) : 0;
  }, [scene, path, min, max]);
  const fillStyle = useAnimatedStyle(() => ({ transform: [{ scaleX: fraction.get() }] }));
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: fraction.get() * travel.get() }],
  }));

  function adjustValue(stepCount: number): void {
    const next = clampValue(
      roundToStep(value + stepCount * step, step),
      Math.min(min, value),
      Math.max(max, value),
    );
    store.applyAdjustment(() => setAtPath(store.getSnapshot().state, path, next));
  }

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View
        accessible
        role="slider"
        aria-label={label}
        // Native accessibility values are integers, so they count steps.
        aria-valuemin={0}
        aria-valuemax={Math.round((max - min) / step)}
        aria-valuenow={Math.round((clampValue(value, min, max) - min) / step)}
        aria-valuetext={valueText}
        accessibilityActions={ADJUST_ACTIONS}
        onAccessibilityAction={(event) =>
          adjustValue(event.nativeEvent.actionName === 'increment' ? 1 : -1)
        }
        {...createArrowKeyProps(({ x, y }) => adjustValue(x - y))}
        onLayout={(event) => travel.set(event.nativeEvent.layout.width - THUMB_SIZE)}
        collapsable={false}
        style={styles.slider}
      >
        <View className="overflow-hidden rounded-full bg-fill" style={styles.track}>
          <Animated.View style={[styles.fill, { backgroundColor }, fillStyle]} />
        </View>
        <Animated.View style={[styles.thumb, { backgroundColor }, thumbStyle]} />
      </View>
    </GestureDetector>
  );
}

// Animated.View ignores className.
const styles = StyleSheet.create({
  slider: { flex: 1, height: 44, justifyContent: 'center' },
  track: { height: TRACK_HEIGHT },
  fill: { flex: 1, transformOrigin: 'left' },
  thumb: {
    position: 'absolute',
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: THUMB_SIZE / 2,
  },
});
