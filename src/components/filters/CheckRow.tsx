import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';

interface CheckRowProps {
  label: string;
  hint?: string;
  isChecked: boolean;
  onPress: () => void;
}

export function CheckRow({ label, hint, isChecked, onPress }: CheckRowProps): ReactNode {
  return (
    <Pressable
      role="checkbox"
      aria-label={label}
      aria-checked={isChecked}
      onPress={onPress}
      className="min-h-11 flex-row items-center gap-3 py-1 active:opacity-60"
    >
      <Icon
        name={isChecked ? 'checkbox' : 'square-outline'}
        color={isChecked ? 'accent' : 'quiet'}
        size={24}
      />
      <View className="flex-1">
        <AppText>{label}</AppText>
        {hint !== undefined && (
          <AppText variant="caption" color="quiet">
            {hint}
          </AppText>
        )}
      </View>
    </Pressable>
  );
}
