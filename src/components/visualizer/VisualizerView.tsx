import { useState, type ReactNode } from 'react';
import { View, type LayoutChangeEvent } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useRecordLastOpened } from '@/hooks/useRecordLastOpened';
import type { VisualizerInfo } from '@/study/content/visualizerSchema';
import { SceneStore } from '@/visualizers/model/SceneStore';
import type { Size } from '@/visualizers/model/view';
import type { Visualizer } from '@/visualizers/model/visualizer';

import { PresetDialog } from './PresetDialog';
import { Workspace } from './Workspace';

interface VisualizerViewProps {
  visualizer: Visualizer;
  info: VisualizerInfo;
  stateJson?: string;
}

export function VisualizerView({ visualizer, info, stateJson }: VisualizerViewProps): ReactNode {
  const [store] = useState(() => new SceneStore(visualizer, info, stateJson));
  const [area, setArea] = useState<Size | null>(null);
  const [showsPresets, setShowsPresets] = useState(false);
  useRecordLastOpened('visualizer', info.id);

  function handleLayout(event: LayoutChangeEvent): void {
    const { width, height } = event.nativeEvent.layout;
    // A screen that is covered by another can report a size of zero.
    if (width > 0 && height > 0) {
      setArea({ width, height });
    }
  }

  return (
    <>
      <ScreenHeader title={info.title}>
        <IconButton showsLabel icon="refresh" label="Reset" onPress={() => store.loadOverride()} />
        <IconButton
          showsLabel
          icon="bookmark-outline"
          label="Save preset"
          onPress={() => setShowsPresets(true)}
        />
      </ScreenHeader>
      <View testID="workspace" className="flex-1" onLayout={handleLayout}>
        {area && <Workspace store={store} area={area} />}
      </View>
      {showsPresets && <PresetDialog store={store} onDismiss={() => setShowsPresets(false)} />}
    </>
  );
}
