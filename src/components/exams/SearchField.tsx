import { startTransition, useOptimistic, type ReactNode } from 'react';
import { TextInput, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { usePalette } from '@/contexts/ThemeContext';

const LABEL = 'Search questions';

interface SearchFieldProps {
  query: string;
  onChange: (query: string) => void;
}

export function SearchField({ query, onChange }: SearchFieldProps): ReactNode {
  const palette = usePalette();
  const [text, setText] = useOptimistic(query);

  // The field shows a keystroke at once; the rows follow in an interruptible render.
  function changeText(newText: string): void {
    startTransition(() => {
      setText(newText);
      onChange(newText);
    });
  }

  return (
    <View className="mx-4 flex-row items-center gap-2 rounded-control bg-fill pl-4">
      <Icon name="search-outline" color="quiet" size={20} />
      <TextInput
        role="searchbox"
        aria-label={LABEL}
        placeholder={LABEL}
        cursorColor={palette.accent}
        value={text}
        onChangeText={changeText}
        enterKeyHint="search"
        autoCapitalize="none"
        autoCorrect={false}
        className="min-h-12 min-w-0 flex-1 font-regular text-[15px] text-ink outline-none placeholder:text-quiet"
      />
      {text !== '' && (
        <IconButton
          icon="close"
          color="quiet"
          label="Clear search"
          onPress={() => changeText('')}
        />
      )}
    </View>
  );
}
