import { useCallback, useEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { getStepIndex, setValues } from '@/visualizers/model/state';

import type { ControlContext } from './controlContext';
import { StateSlider } from './StateSlider';

const STEP_INTERVAL_MS = 1600;

interface StepPlayerProps {
  stepCount: number;
  sentence: string;
  context: ControlContext;
}

export function StepPlayer({
  stepCount,
  sentence,
  context: { state, store, live },
}: StepPlayerProps): ReactNode {
  const [isPlayRequested, setIsPlayRequested] = useState(false);
  const stepIndex = getStepIndex(state, stepCount);
  const lastIndex = stepCount - 1;
  const isPlaying = isPlayRequested && stepIndex < lastIndex;

  const showStep = useCallback(
    (step: number, continuesPlaying = false) => {
      store.applyAdjustment(() => setValues(store.getSnapshot().state, { step }));
      setIsPlayRequested(continuesPlaying && step < lastIndex);
    },
    [store, lastIndex],
  );

  useEffect(() => {
    if (!isPlaying) {
      return undefined;
    }
    const timeoutId = setTimeout(() => showStep(stepIndex + 1, true), STEP_INTERVAL_MS);
    return () => clearTimeout(timeoutId);
  }, [isPlaying, stepIndex, showStep]);

  return (
    <View role="group" aria-label="Steps" className="rounded-tile border border-outline px-1">
      <View className="flex-row items-center">
        <IconButton
          icon="chevron-back"
          label="Previous step"
          disabled={stepIndex === 0}
          onPress={() => showStep(stepIndex - 1)}
        />
        <IconButton
          icon={isPlaying ? 'pause' : 'play'}
          label={isPlaying ? 'Pause' : 'Play'}
          color="accent"
          onPress={() => showStep(stepIndex === lastIndex ? 0 : stepIndex, !isPlaying)}
        />
        <IconButton
          icon="chevron-forward"
          label="Next step"
          disabled={stepIndex === lastIndex}
          onPress={() => showStep(stepIndex + 1)}
        />
        <StateSlider
          slider={{
            label: 'Step',
            path: ['values', 'step'],
            color: 'accent',
            min: 0,
            max: lastIndex,
            step: 1,
          }}
          value={stepIndex}
          valueText={`${stepIndex + 1} of ${stepCount}`}
          store={store}
          live={live}
        />
        <AppText variant="captionMath" color="quiet" className="min-w-14 text-center">
          {stepIndex + 1}/{stepCount}
        </AppText>
      </View>
      <AppText aria-live="polite" variant="captionMath" className="px-3 pb-2.5">
        {sentence}
      </AppText>
    </View>
  );
}
