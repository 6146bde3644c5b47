import type { ReactNode } from 'react';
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
  return (
    <View className="mx-4 flex-row items-center gap-2 rounded-control bg-fill pl-4">
      <Icon name="search-outline" color="quiet" size={20} />
      <TextInput
        role="searchbox"
        aria-label={LABEL}
        placeholder={LABEL}
        cursorColor={palette.accent}
        value={query}
        onChangeText={onChange}
        enterKeyHint="search"
        autoCapitalize="none"
        autoCorrect={false}
        className="min-h-12 min-w-0 flex-1 font-regular text-[15px] text-ink outline-none placeholder:text-quiet"
      />
      {query !== '' && (
        <IconButton icon="close" color="quiet" label="Clear search" onPress={() => onChange('')} />
      )}
    </View>
  );
}
