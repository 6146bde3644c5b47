import { useEffect, useMemo } from 'react';
import { useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN, scheduleOnUI } from 'react-native-worklets';

import { selectWorklets, type Scene } from '@/visualizers/model/scene';
import type { SceneStore } from '@/visualizers/model/SceneStore';
import type { AnyPanel } from '@/visualizers/model/visualizer';

/** The UI thread's copy of a scene. Every field can be captured by a worklet. */
export interface LiveScene {
  panels: AnyPanel[];
  scene: SharedValue<Scene>;
  /** The scene that an eased change of view starts from, and the change's progress from 0 to 1. */
  transitionStart: SharedValue<Scene | null>;
  transitionProgress: SharedValue<number>;
  /** A worklet: draws `next` and reports it to the store. */
  updateDrag: (next: Scene) => void;
  /** A worklet. */
  endDrag: () => void;
}

const TRANSITION_MS = 260;

export function useLiveScene(store: SceneStore): LiveScene {
  const scene = useSharedValue<Scene>(store.getSnapshot());
  const transitionStart = useSharedValue<Scene | null>(null);
  const transitionProgress = useSharedValue(1);

  useEffect(() => {
    function applyPatch(patch: Partial<Scene>, animatesView: boolean): void {
      'worklet';
      if (animatesView) {
        transitionStart.set(scene.get());
        transitionProgress.set(0);
        transitionProgress.set(withTiming(1, { duration: TRANSITION_MS }));
      }
      scene.set({ ...scene.get(), ...patch });
    }
    store.setPublisher((patch, animatesView) => scheduleOnUI(applyPatch, patch, animatesView));
    return () => store.setPublisher(null);
  }, [store, scene, transitionStart, transitionProgress]);

  return useMemo(() => {
    const { receiveDrag } = store;
    function updateDrag(next: Scene): void {
      'worklet';
      scene.set(next);
      scheduleOnRN(receiveDrag, {
        state: next.state,
        zoomedBounds: next.zoomedBounds,
        isDragging: next.isDragging,
      });
    }
    function endDrag(): void {
      'worklet';
      updateDrag({ ...scene.get(), isDragging: false, activeHandleId: null });
    }
    const panels = store.visualizer.panels.map(selectWorklets);
    return { panels, scene, transitionStart, transitionProgress, updateDrag, endDrag };
  }, [store, scene, transitionStart, transitionProgress]);
}
