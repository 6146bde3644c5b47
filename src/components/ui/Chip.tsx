import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { TOUCH_TARGET } from '@/theme/tokens';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface ChipProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  role?: 'checkbox' | 'radio' | 'button';
  trailingIcon?: IconName;
}

// Built on Paper's TouchableRipple because Paper's Chip cannot report a checked state.
export function Chip({
  label,
  isSelected,
  onPress,
  role = 'checkbox',
  trailingIcon,
}: ChipProps): ReactNode {
  const color = isSelected ? 'onAccent' : 'ink';
  const paddingClass = trailingIcon ? 'pl-3 pr-2' : 'px-3.5';
  return (
    <TouchableRipple
      borderless
      role={role}
      aria-label={label}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={() => onPress()}
      style={styles.touchable}
    >
      <View
        className={`min-h-11 min-w-11 flex-row items-center justify-center gap-1 ${paddingClass} ${isSelected ? 'bg-accentFill' : 'bg-fill'}`}
      >
        <AppText color={color} className="shrink">
          {label}
        </AppText>
        {trailingIcon && <Icon name={trailingIcon} color={color} size={16} />}
      </View>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  touchable: { borderRadius: TOUCH_TARGET / 2, maxWidth: '100%' },
});
