import type { ReactNode } from 'react';
import { Pressable, Text } from 'react-native';

import type { ColorToken } from '@/theme/tokens';

import { Icon, type IconName } from './Icon';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  /** Prints `label` under the icon. */
  showsLabel?: boolean;
  color?: ColorToken;
  disabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  showsLabel = false,
  color,
  disabled = false,
}: IconButtonProps): ReactNode {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      onPress={onPress}
      className={`min-h-11 min-w-11 items-center justify-center px-1 active:opacity-60 ${disabled ? 'opacity-30' : ''}`}
    >
      <Icon name={icon} color={color} size={showsLabel ? 20 : 24} />
      {showsLabel && (
        <Text maxFontSizeMultiplier={1.3} className="font-regular text-[11px] text-quiet">
          {label}
        </Text>
      )}
    </Pressable>
  );
}
