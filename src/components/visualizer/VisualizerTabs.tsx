import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import type { Prompt } from '@/study/content/visualizerSchema';
import type { ResolvedControl } from '@/visualizers/model/fields';
import type { Readout } from '@/visualizers/model/readout';
import type { AnyState } from '@/visualizers/model/visualizer';

import type { ControlContext } from './controls/controlContext';
import { ControlList } from './controls/ControlList';
import { DragMemo } from './DragMemo';
import { PromptCard } from './PromptCard';
import { ReadoutDetails } from './readout/ReadoutDetails';
import { ReadoutTableView } from './readout/ReadoutTableView';

type Tab = 'controls' | 'details' | 'prompts';

interface VisualizerTabsProps {
  controls: ResolvedControl[];
  readout: Readout;
  context: ControlContext;
}

export function VisualizerTabs({ controls, readout, context }: VisualizerTabsProps): ReactNode {
  const { store } = context;
  const [tab, setTab] = useState<Tab>('controls');
  const [loaded, setLoaded] = useState<{ prompt: Prompt; state: AnyState } | null>(null);
  const options: { value: Tab; label: string }[] = [
    { value: 'controls', label: 'Controls' },
    { value: 'details', label: store.visualizer.detailsLabel },
    { value: 'prompts', label: 'Try this' },
  ];

  function loadPrompt(prompt: Prompt): void {
    store.loadOverride(prompt.state);
    setLoaded({ prompt, state: store.getSnapshot().state });
  }

  return (
    <View className="gap-2">
      <DragMemo isDragging={context.isDragging} contentKey={tab}>
        <SegmentedControl label="Section" options={options} selected={tab} onSelect={setTab} />
      </DragMemo>
      {tab === 'controls' && (
        <>
          <ControlList controls={controls} context={context} />
          {readout.tables?.map(
            (table, index) =>
              table.showsWithControls && <ReadoutTableView key={index} table={table} />,
          )}
          <AppText variant="caption" color="quiet" className="px-2 py-1 text-center">
            {store.visualizer.hint}
          </AppText>
        </>
      )}
      {tab === 'details' && <ReadoutDetails readout={readout} />}
      {tab === 'prompts' &&
        store.info.prompts.map((prompt) => (
          <PromptCard
            key={prompt.title}
            prompt={prompt}
            isLoaded={loaded?.prompt === prompt && loaded.state === context.state}
            onPress={() => loadPrompt(prompt)}
          />
        ))}
    </View>
  );
}
