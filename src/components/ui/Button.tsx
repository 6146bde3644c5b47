import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button as PaperButton } from 'react-native-paper';

import { usePalette } from '@/contexts/ThemeContext';
import { FONT_FAMILIES, RADII, TOUCH_TARGET, type ColorToken } from '@/theme/tokens';

import type { IconName } from './Icon';

/** "inset" is the secondary button for use on a raised fill. */
type ButtonVariant = 'primary' | 'secondary' | 'inset' | 'danger';

const VARIANT_COLORS: Record<ButtonVariant, { background: ColorToken; text: ColorToken }> = {
  primary: { background: 'accentFill', text: 'onAccent' },
  secondary: { background: 'fill', text: 'ink' },
  inset: { background: 'page', text: 'ink' },
  danger: { background: 'coral', text: 'page' },
};

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: IconName;
  disabled?: boolean;
  isCompact?: boolean;
  /** Shares a row's width with its siblings. */
  grows?: boolean;
  accessibilityLabel?: string;
}

export function Button({
  label,
  variant = 'primary',
  isCompact = false,
  grows = false,
  onPress,
  ...buttonProps
}: ButtonProps): ReactNode {
  const palette = usePalette();
  const colors = VARIANT_COLORS[variant];
  return (
    <PaperButton
      mode="contained"
      buttonColor={palette[colors.background]}
      textColor={palette[colors.text]}
      style={[styles.button, grows && styles.growing]}
      contentStyle={isCompact ? styles.compactContent : styles.content}
      labelStyle={[
        styles.label,
        isCompact && styles.compactLabel,
        buttonProps.icon && styles.labelAfterIcon,
      ]}
      onPress={() => onPress()}
      {...buttonProps}
    >
      {label}
    </PaperButton>
  );
}

// Paper's Button ignores className.
const styles = StyleSheet.create({
  button: { borderRadius: RADII.control },
  growing: { flex: 1 },
  content: { minHeight: 52 },
  compactContent: { minHeight: TOUCH_TARGET },
  label: { fontFamily: FONT_FAMILIES.semibold, fontSize: 15, lineHeight: 22, marginHorizontal: 14 },
  compactLabel: { fontSize: 13 },
  labelAfterIcon: { marginLeft: 22 },
});
