import type { ReactNode } from 'react';
import { View } from 'react-native';

import { toggleSelection } from '@/study/selectionFilters';

import { CheckRow } from './CheckRow';
import { FilterChip } from './FilterChip';

interface OptionFilterProps<Value extends string> {
  name: string;
  labelByValue: Record<Value, string>;
  selection: Value[];
  onChange: (selection: Value[]) => void;
}

export function OptionFilter<Value extends string>({
  name,
  labelByValue,
  selection,
  onChange,
}: OptionFilterProps<Value>): ReactNode {
  const values = Object.keys(labelByValue) as Value[];
  const selectedLabels = selection.map((value) => labelByValue[value]);
  return (
    <FilterChip name={name} selectedLabels={selectedLabels} onClear={() => onChange([])}>
      <View>
        {values.map((value) => (
          <CheckRow
            key={value}
            label={labelByValue[value]}
            isChecked={selection.includes(value)}
            onPress={() => onChange(toggleSelection(selection, value))}
          />
        ))}
      </View>
    </FilterChip>
  );
}
