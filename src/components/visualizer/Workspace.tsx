import { useMemo, useSyncExternalStore, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/components/ui/Button';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useSettings } from '@/hooks/useSettings';
import { GUTTER } from '@/theme/tokens';
import { resolveControls } from '@/visualizers/model/fields';
import { formatReadoutValue, summarizeReadout } from '@/visualizers/model/formatReadout';
import type { SceneStore } from '@/visualizers/model/SceneStore';
import { getStepIndex } from '@/visualizers/model/state';
import type { Size } from '@/visualizers/model/view';

import { CanvasCard } from './canvas/CanvasCard';
import type { ControlContext } from './controls/controlContext';
import { FieldEditor } from './controls/FieldEditor';
import { StepPlayer } from './controls/StepPlayer';
import { DragMemo } from './DragMemo';
import { Headline } from './readout/Headline';
import { MessageLine } from './readout/MessageLine';
import { useEditedField } from './useEditedField';
import { useLiveScene } from './useLiveScene';
import { useRevealScroll } from './useRevealScroll';
import { VisualizerTabs } from './VisualizerTabs';
import { getCanvasSize, getEditingScale, isWideLayout } from './workspaceLayout';

/** The canvas and its figures, which stay in view, and the controls that scroll beside or below. */
export function Workspace({ store, area }: { store: SceneStore; area: Size }): ReactNode {
  const { visualizer, info } = store;
  const navigation = useAppNavigation();
  const insets = useSafeAreaInsets();
  const { decimals, angleUnit } = useSettings();
  const usesDegrees = angleUnit === 'degrees';
  const scene = useSyncExternalStore(store.subscribe, store.getSnapshot);
  const live = useLiveScene(store);
  const readout = useMemo(() => visualizer.getReadout(scene), [visualizer, scene]);
  const controls = resolveControls(visualizer, info, scene);
  const { field, nextLabel, selectField } = useEditedField(controls, scene.state, usesDegrees);
  const { scrollRef, contentRef, revealView } = useRevealScroll();

  const canvasSize = useMemo(() => getCanvasSize(area), [area]);
  const scale = field ? getEditingScale(area, insets.bottom) : 1;
  const isWide = isWideLayout(area);
  const steps = readout.steps ?? [];
  const context: ControlContext = {
    state: scene.state,
    store,
    live,
    isDragging: scene.isDragging,
    usesDegrees,
    editedLabel: field?.label ?? null,
    startEditing: selectField,
    revealView,
  };

  return (
    <View className={`flex-1 ${isWide ? 'flex-row' : ''}`}>
      <View className="ml-4 pb-2" style={{ width: canvasSize.width }}>
        <View
          style={{
            height: canvasSize.height * scale,
            transform: [{ scale }],
            transformOrigin: 'top',
          }}
        >
          <CanvasCard
            store={store}
            scene={scene}
            live={live}
            size={canvasSize}
            summary={`${info.title}. ${summarizeReadout(readout, decimals)}`}
          />
        </View>
        {(isWide || !field) && <Headline readout={readout} width={canvasSize.width} />}
        {scene.notice !== null && <MessageLine tone="warning" title={scene.notice} />}
      </View>
      <View className="flex-1">
        <ScrollView ref={scrollRef} testID="controls" keyboardShouldPersistTaps="always">
          <View
            ref={contentRef}
            collapsable={false}
            className="gap-2 px-4"
            style={{ paddingBottom: insets.bottom + GUTTER }}
          >
            {steps.length > 0 && (
              <StepPlayer
                stepCount={steps.length}
                sentence={formatReadoutValue(
                  steps[getStepIndex(scene.state, steps.length)],
                  decimals,
                )}
                context={context}
              />
            )}
            <VisualizerTabs controls={controls} readout={readout} context={context} />
            <DragMemo isDragging={scene.isDragging}>
              <Button
                variant="secondary"
                label="Practice this topic"
                onPress={() => navigation.navigate('PracticeSetup', { topicId: info.topicId })}
              />
            </DragMemo>
          </View>
        </ScrollView>
        {field && (
          <FieldEditor
            key={field.label}
            field={field}
            nextLabel={nextLabel}
            store={store}
            onSelectField={selectField}
          />
        )}
      </View>
    </View>
  );
}
