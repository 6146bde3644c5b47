import { useRef, useState, type ReactNode } from 'react';
import { TextInput, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { usePalette } from '@/contexts/ThemeContext';
import type { KeypadLayout } from '@/visualizers/model/controls';

import { applyKey, type Selection } from './keyEdits';
import { MathKeypad } from './MathKeypad';

interface MathEntryProps {
  label: string;
  text: string;
  onChangeText: (text: string) => void;
  /** Called for the hardware Enter key. */
  onSubmit: () => void;
  layout: KeypadLayout;
  /** How the text was read, or why it could not be. */
  feedback: { text: string; isError: boolean };
  /** Selects the initial text, so that the first key replaces it. */
  selectsAll?: boolean;
  /** Buttons beside the field. */
  children?: ReactNode;
}

/** A text field above the maths keypad, for use on a raised fill. */
export function MathEntry({
  label,
  text,
  onChangeText,
  onSubmit,
  layout,
  feedback,
  selectsAll = false,
  children,
}: MathEntryProps): ReactNode {
  const palette = usePalette();
  const inputRef = useRef<TextInput>(null);
  const [selection, setSelection] = useState<Selection>({
    start: selectsAll ? 0 : text.length,
    end: text.length,
  });

  function handleKey(key: string): void {
    const edit = applyKey(text, selection, key);
    onChangeText(edit.text);
    setSelection({ start: edit.caret, end: edit.caret });
    inputRef.current?.focus();
  }

  return (
    <View>
      <View className="flex-row items-center gap-1.5 px-0.5">
        <TextInput
          ref={inputRef}
          aria-label={label}
          placeholder={label}
          placeholderTextColor={palette.quiet}
          cursorColor={palette.accent}
          value={text}
          onChangeText={onChangeText}
          selection={selection}
          onSelectionChange={(event) => setSelection(event.nativeEvent.selection)}
          onSubmitEditing={() => onSubmit()}
          submitBehavior="submit"
          inputMode="none"
          autoFocus
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
          className={`min-h-11 min-w-0 flex-1 rounded-control border-2 bg-page px-3 py-1 font-math text-[18px] text-ink outline-none placeholder:text-quiet ${feedback.isError ? 'border-coral' : 'border-accent'}`}
        />
        {children}
      </View>
      <AppText
        role={feedback.isError ? 'alert' : undefined}
        aria-live="polite"
        variant="captionMath"
        color={feedback.isError ? 'coral' : 'quiet'}
        className="min-h-7 px-2 py-1"
      >
        {feedback.text}
      </AppText>
      <MathKeypad layout={layout} onPressKey={handleKey} />
    </View>
  );
}
