import { useState, type ReactNode } from 'react';

import { Chip } from '@/components/ui/Chip';

import { SelectionDialog } from './SelectionDialog';

interface FilterChipProps {
  /** The chip's label while nothing is selected, and the dialog's title. */
  name: string;
  selectedLabels: string[];
  onClear: () => void;
  /** The dialog's options. */
  children: ReactNode;
}

export function FilterChip({
  name,
  selectedLabels,
  onClear,
  children,
}: FilterChipProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const [firstLabel = name, ...otherLabels] = selectedLabels;
  return (
    <>
      <Chip
        role="button"
        label={otherLabels.length > 0 ? `${firstLabel} +${otherLabels.length}` : firstLabel}
        isSelected={selectedLabels.length > 0}
        trailingIcon="chevron-down"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <SelectionDialog title={name} onClear={onClear} onClose={() => setIsOpen(false)}>
          {children}
        </SelectionDialog>
      )}
    </>
  );
}
