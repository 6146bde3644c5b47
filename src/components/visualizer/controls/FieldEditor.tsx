import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { MathEntry } from '@/components/keypad/MathEntry';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { DockedPanel } from '@/components/ui/DockedPanel';
import { IconButton } from '@/components/ui/IconButton';
import { catchInputError } from '@/math/InputError';
import type { Field } from '@/visualizers/model/fields';
import type { SceneStore } from '@/visualizers/model/SceneStore';

interface FieldEditorProps {
  field: Field;
  /** The label of the following table cell, if there is one. */
  nextLabel?: string;
  store: SceneStore;
  /** Moves the keypad to another field, or closes it for null. */
  onSelectField: (label: string | null) => void;
}

export function FieldEditor({
  field,
  nextLabel,
  store,
  onSelectField,
}: FieldEditorProps): ReactNode {
  const [text, setText] = useState(field.text);
  const [error, setError] = useState<string | null>(null);
  const reading = catchInputError(() => field.interpret(text));
  // Half-typed input is not an error until the learner applies it.
  const hint = reading.ok ? `Reads as ${reading.value}` : reading.message;

  function handleChangeText(nextText: string): void {
    setText(nextText);
    setError(null);
  }

  function applyText(followingLabel: string | null): void {
    // Reapplying unchanged text would round a value that the field shows to fewer digits.
    const message = text === field.text ? null : store.applyEdit(() => field.apply(text));
    setError(message);
    if (message === null) {
      onSelectField(followingLabel);
    }
  }

  return (
    <DockedPanel>
      <View className="mb-2 flex-row items-center gap-1.5">
        <IconButton icon="close" label="Cancel" color="quiet" onPress={() => onSelectField(null)} />
        <AppText variant="mathLabel" numberOfLines={2} className="flex-1">
          {field.label}
        </AppText>
        {nextLabel !== undefined && (
          <Button isCompact variant="inset" label="Next" onPress={() => applyText(nextLabel)} />
        )}
        <Button isCompact label="Apply" onPress={() => applyText(null)} />
      </View>
      <MathEntry
        label={field.label}
        text={text}
        onChangeText={handleChangeText}
        onSubmit={() => applyText(nextLabel ?? null)}
        layout={field.keypad}
        selectsAll={field.keypad.kind === 'number'}
        feedback={{ text: error ?? hint, isError: error !== null }}
      >
        <IconButton
          icon="close-circle-outline"
          label="Clear"
          color="quiet"
          onPress={() => handleChangeText('')}
        />
      </MathEntry>
    </DockedPanel>
  );
}
