import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { usePalette } from '@/contexts/ThemeContext';
import { RADII, type ColorToken } from '@/theme/tokens';

import { AppText } from './AppText';

/** "inset" is the secondary button for use on a raised fill. */
export type ButtonVariant = 'primary' | 'secondary' | 'inset' | 'danger';

const VARIANT_COLORS: Record<
  ButtonVariant | 'disabled',
  { background: ColorToken; text: ColorToken }
> = {
  primary: { background: 'accentFill', text: 'onAccent' },
  secondary: { background: 'fill', text: 'ink' },
  inset: { background: 'page', text: 'ink' },
  danger: { background: 'coral', text: 'page' },
  disabled: { background: 'outline', text: 'quiet' },
};

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  disabled?: boolean;
  isCompact?: boolean;
  /** Shares a row's width with its siblings. */
  grows?: boolean;
  accessibilityLabel?: string;
}

// Built on Paper's TouchableRipple because Paper's Button truncates its label to one line.
export function Button({
  label,
  onPress,
  variant = 'primary',
  disabled = false,
  isCompact = false,
  grows = false,
  accessibilityLabel,
}: ButtonProps): ReactNode {
  const palette = usePalette();
  const { fontScale } = useWindowDimensions();
  const colors = VARIANT_COLORS[disabled ? 'disabled' : variant];
  // With large text, an equal share of the row can be narrower than one word.
  const growingStyle = fontScale > 1 ? styles.proportionalWidth : styles.equalWidth;
  const heightClass = isCompact ? 'min-h-11' : 'min-h-[52px]';
  const paddingClass = grows ? 'px-2' : 'px-3.5';
  return (
    <TouchableRipple
      borderless
      role="button"
      aria-label={accessibilityLabel}
      disabled={disabled}
      onPress={() => onPress()}
      style={[
        styles.button,
        { backgroundColor: palette[colors.background] },
        grows && growingStyle,
      ]}
    >
      <View className={`justify-center py-1.5 ${heightClass} ${paddingClass}`}>
        <AppText
          variant={isCompact ? 'captionStrong' : 'strong'}
          color={colors.text}
          maxFontSizeMultiplier={1.5}
          className="text-center"
        >
          {label}
        </AppText>
      </View>
    </TouchableRipple>
  );
}

// Paper's components ignore className.
const styles = StyleSheet.create({
  button: { justifyContent: 'center', borderRadius: RADII.control },
  equalWidth: { flex: 1 },
  proportionalWidth: { flexGrow: 1, flexShrink: 1 },
});
