import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';
import { IconButton } from './IconButton';

interface StepperProps {
  /** A plural noun, read as "More <noun>" and "Fewer <noun>". */
  noun: string;
  value: number;
  min: number;
  max: number;
  onChange: (value: number) => void;
}

export function Stepper({ noun, value, min, max, onChange }: StepperProps): ReactNode {
  return (
    <View role="group" aria-label={noun} className="flex-row items-center rounded-control bg-fill">
      <IconButton
        icon="remove"
        color="accent"
        label={`Fewer ${noun}`}
        disabled={value <= min}
        onPress={() => onChange(value - 1)}
      />
      <AppText aria-live="polite" variant="strong" className="min-w-8 text-center">
        {value}
      </AppText>
      <IconButton
        icon="add"
        color="accent"
        label={`More ${noun}`}
        disabled={value >= max}
        onPress={() => onChange(value + 1)}
      />
    </View>
  );
}
