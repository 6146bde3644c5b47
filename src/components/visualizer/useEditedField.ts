import { useEffect, useState } from 'react';
import { BackHandler, Platform } from 'react-native';

import { listFields, type Field, type ResolvedControl } from '@/visualizers/model/fields';
import type { AnyState } from '@/visualizers/model/visualizer';

interface EditedField {
  field?: Field;
  nextLabel?: string;
  selectField: (label: string | null) => void;
}

/** Tracks the field that the keypad is editing. Android's Back closes the keypad first. */
export function useEditedField(
  controls: ResolvedControl[],
  state: AnyState,
  usesDegrees: boolean,
): EditedField {
  const [label, selectField] = useState<string | null>(null);
  const isEditing = label !== null;

  useEffect(() => {
    if (!isEditing || Platform.OS !== 'android') {
      return undefined;
    }
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      selectField(null);
      return true;
    });
    return () => subscription.remove();
  }, [isEditing]);

  for (const control of isEditing ? controls : []) {
    const fields = listFields(control, state, usesDegrees);
    const index = fields.findIndex((field) => field.label === label);
    if (index !== -1) {
      return { field: fields[index], nextLabel: fields[index + 1]?.label, selectField };
    }
  }
  return { selectField };
}
