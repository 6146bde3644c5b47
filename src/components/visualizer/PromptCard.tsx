import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import type { Prompt } from '@/study/content/visualizerSchema';

interface PromptCardProps {
  prompt: Prompt;
  isLoaded: boolean;
  onPress: () => void;
}

export function PromptCard({ prompt, isLoaded, onPress }: PromptCardProps): ReactNode {
  return (
    <Pressable
      role="button"
      onPress={onPress}
      className={`flex-row items-center gap-3 rounded-tile border-2 bg-fill px-3.5 py-2.5 active:opacity-70 ${isLoaded ? 'border-accent' : 'border-fill'}`}
    >
      <View className="flex-1">
        <AppText variant="strong">{prompt.title}</AppText>
        <AppText variant="captionMath" color="quiet">
          {prompt.text}
        </AppText>
      </View>
      <Icon name={isLoaded ? 'checkmark-circle' : 'play-circle'} color="accent" size={28} />
    </Pressable>
  );
}
