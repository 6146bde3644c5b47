import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { formatCompact } from '@/math/formatNumber';
import type { SliderControl } from '@/visualizers/model/controls';
import { getDisplayUnit } from '@/visualizers/model/fields';
import { getAtPath } from '@/visualizers/model/state';

import type { ControlContext } from './controlContext';
import { StateSlider } from './StateSlider';

const VALUE_DIGITS = 4;

interface SliderRowProps {
  slider: SliderControl;
  labelWidth: number;
  context: ControlContext;
}

export function SliderRow({ slider, labelWidth, context }: SliderRowProps): ReactNode {
  const value = getAtPath(context.state, slider.path) as number;
  const { factor, suffix } = getDisplayUnit(slider, context.usesDegrees);
  const valueText = formatCompact(value * factor, VALUE_DIGITS) + suffix;
  return (
    <View className="flex-row items-center gap-2.5">
      <AppText aria-hidden variant="mathLabel" style={{ width: labelWidth }}>
        {slider.label}
      </AppText>
      <StateSlider
        slider={slider}
        value={value}
        valueText={valueText}
        store={context.store}
        live={context.live}
      />
      <Pressable
        role="button"
        aria-label={`Edit ${slider.label}: ${valueText}`}
        onPress={() => context.startEditing(slider.label)}
        className="min-h-11 min-w-16 items-center justify-center rounded-control bg-fill px-2 active:opacity-60"
      >
        <AppText variant="mathLabel">{valueText}</AppText>
      </Pressable>
    </View>
  );
}
