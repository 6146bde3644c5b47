import { useCallback, useEffect, useRef, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { IconButton } from '@/components/ui/IconButton';
import { usePlatform } from '@/contexts/PlatformContext';
import type { Point } from '@/visualizers/model/marks';
import { nudgeHandle, tapTarget, zoomScene, type PointerTarget } from '@/visualizers/model/pointer';
import type { Scene } from '@/visualizers/model/scene';
import type { SceneStore } from '@/visualizers/model/SceneStore';
import type { Size } from '@/visualizers/model/view';

import { useRenderKit } from '../render/useRenderKit';
import type { LiveScene } from '../useLiveScene';
import { HandleTargets } from './HandleTargets';
import { ScenePicture } from './ScenePicture';
import { useCanvasGesture } from './useCanvasGesture';

interface CanvasCardProps {
  store: SceneStore;
  scene: Scene;
  live: LiveScene;
  size: Size;
  /** Spoken by screen readers. */
  summary: string;
}

export function CanvasCard({ store, scene, live, size, summary }: CanvasCardProps): ReactNode {
  const { panels } = store.visualizer;
  const { subscribeToWheel } = usePlatform();
  const kit = useRenderKit();
  const cardRef = useRef<View>(null);

  const handleTap = useCallback(
    (target: PointerTarget) =>
      store.applyAdjustment(() => tapTarget(panels, store.getSnapshot(), target)),
    [store, panels],
  );
  const gesture = useCanvasGesture(live, size, handleTap);

  function handleNudge(target: PointerTarget, direction: Point): void {
    store.applyAdjustment(() => nudgeHandle(panels, store.getSnapshot(), target, direction).state);
  }

  useEffect(() => {
    if (!cardRef.current) {
      return undefined;
    }
    return subscribeToWheel?.(cardRef.current, ({ factor, ...focus }) => {
      live.updateDrag(zoomScene(live.panels, live.scene.get(), size, focus, factor));
    });
  }, [subscribeToWheel, live, size]);

  return (
    <View ref={cardRef} className="overflow-hidden rounded-card" style={size}>
      <HandleTargets
        panels={panels}
        scene={scene}
        size={size}
        onTap={handleTap}
        onNudge={handleNudge}
      />
      <GestureDetector gesture={gesture}>
        <View
          testID="canvas"
          accessible
          role="img"
          aria-label={summary}
          collapsable={false}
          style={size}
        >
          {kit && <ScenePicture live={live} kit={kit} size={size} />}
        </View>
      </GestureDetector>
      <View
        className="absolute inset-0 rounded-card border border-outline"
        style={styles.untouchable}
      />
      {scene.zoomedBounds.some((bounds) => bounds !== null) && (
        <View className="absolute bottom-3 right-3 rounded-full bg-fill">
          <IconButton
            icon="scan-outline"
            label="Fit view"
            color="accent"
            onPress={() => store.fitView()}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ untouchable: { pointerEvents: 'none' } });
