import type { SkPicture } from '@shopify/react-native-skia';
import { memo, type ReactNode } from 'react';
import { useAnimatedReaction, useDerivedValue } from 'react-native-reanimated';

import { usePlatform } from '@/contexts/PlatformContext';
import { buildPictures, interpolateView, listViews } from '@/visualizers/model/scene';
import type { Size } from '@/visualizers/model/view';

import { drawPanels } from '../render/drawPanels';
import type { RenderKit } from '../render/renderKit';
import type { LiveScene } from '../useLiveScene';

interface ScenePictureProps {
  live: LiveScene;
  kit: RenderKit;
  size: Size;
}

/** Redraws on the UI thread whenever the live scene changes, with no React render. */
export const ScenePicture = memo(function ScenePicture({
  live,
  kit,
  size,
}: ScenePictureProps): ReactNode {
  const { PictureView } = usePlatform();
  const { panels, scene, transitionStart, transitionProgress } = live;

  const picture = useDerivedValue((): SkPicture => {
    const current = scene.get();
    const start = transitionStart.get();
    const progress = transitionProgress.get();
    let views = listViews(panels, current, size);
    if (start && progress < 1) {
      const startViews = listViews(panels, start, size);
      views = views.map((view, index) => interpolateView(startViews[index], view, progress));
    }
    const recorder = kit.skia.PictureRecorder();
    const canvas = recorder.beginRecording({ x: 0, y: 0, ...size });
    drawPanels(canvas, kit, buildPictures(panels, current, views), current.activeHandleId);
    const recorded = recorder.finishRecordingAsPicture();
    recorder.dispose();
    return recorded;
  }, [panels, scene, transitionStart, transitionProgress, kit, size]);

  // A replaced picture is freed a frame later, when the canvas can no longer be reading it.
  useAnimatedReaction(
    () => picture.get(),
    (current, previous) => {
      if (previous && previous !== current) {
        requestAnimationFrame(() => previous.dispose());
      }
    },
    [picture],
  );

  return <PictureView picture={picture} size={size} />;
});
