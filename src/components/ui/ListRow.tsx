import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { AppText } from './AppText';
import { Icon } from './Icon';

interface ListRowProps {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  /** Shown before the chevron. */
  trailing?: ReactNode;
  disabled?: boolean;
  onPress: () => void;
}

/** A raised row that opens something. */
export function ListRow({
  title,
  subtitle,
  leading,
  trailing,
  disabled = false,
  onPress,
}: ListRowProps): ReactNode {
  return (
    <Pressable
      role="button"
      disabled={disabled}
      onPress={onPress}
      className={`min-h-16 flex-row items-center gap-3 rounded-tile bg-fill py-3 pl-4 pr-3 active:opacity-70 ${disabled ? 'opacity-50' : ''}`}
    >
      {leading}
      <View className="flex-1">
        <AppText variant="strong">{title}</AppText>
        {subtitle !== undefined && (
          <AppText variant="caption" color="quiet">
            {subtitle}
          </AppText>
        )}
      </View>
      {trailing}
      <Icon name="chevron-forward" color="quiet" size={18} />
    </Pressable>
  );
}
