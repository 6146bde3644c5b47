import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { sumValues } from '@/math/scalars';
import type { ChoiceControl } from '@/visualizers/model/controls';

import type { ControlContext } from './controlContext';

/** The characters that fit across a 320 px screen, where each option's padding counts as three. */
const SEGMENTED_CAPACITY = 38;
const OPTION_PADDING = 3;

export function ChoiceRow({
  control,
  context,
}: {
  control: ChoiceControl<unknown>;
  context: ControlContext;
}): ReactNode {
  const { label, options, selected } = control;

  function handleSelect(value: string): void {
    context.store.applyAction(() => control.select(value));
  }

  if (
    sumValues(options.map((option) => option.label.length + OPTION_PADDING)) <= SEGMENTED_CAPACITY
  ) {
    return (
      <SegmentedControl
        label={label}
        options={options}
        selected={selected}
        onSelect={handleSelect}
      />
    );
  }
  return (
    <View role="radiogroup" aria-label={label} className="flex-row flex-wrap gap-2">
      {options.map((option) => (
        <Chip
          key={option.value}
          role="radio"
          label={option.label}
          isSelected={option.value === selected}
          onPress={() => handleSelect(option.value)}
        />
      ))}
    </View>
  );
}
