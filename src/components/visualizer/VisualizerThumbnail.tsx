import { useMemo, type ReactNode } from 'react';
import { Image, View } from 'react-native';

import { catalog } from '@/services/catalog';
import type { StateOverride } from '@/study/content/visualizerSchema';
import { loadLinkedProblem } from '@/visualizers/model/loadProblem';
import { findVisualizer } from '@/visualizers/registry';

import { renderThumbnail } from './render/renderThumbnail';
import { useRenderKit } from './render/useRenderKit';

interface VisualizerThumbnailProps {
  visualizerId: string;
  state?: StateOverride;
  size: number;
}

/** A still image of a visualizer's scene. A list cannot hold live canvases: GPU contexts are few. */
export function VisualizerThumbnail({
  visualizerId,
  state,
  size,
}: VisualizerThumbnailProps): ReactNode {
  const kit = useRenderKit('thumbnail');
  const uri = useMemo(() => {
    const visualizer = findVisualizer(visualizerId);
    const info = catalog.visualizerById.get(visualizerId);
    if (!kit || !visualizer || !info) {
      return null;
    }
    const { problem } = loadLinkedProblem(visualizer, info, JSON.stringify(state ?? {}));
    return renderThumbnail(visualizer, problem, kit);
  }, [kit, visualizerId, state]);

  const dimensions = { width: size, height: size };
  return (
    <View aria-hidden className="overflow-hidden rounded-xl bg-page" style={dimensions}>
      {uri !== null && <Image source={{ uri }} style={dimensions} />}
    </View>
  );
}
