import type { ReactNode } from 'react';
import { Text, type TextProps } from 'react-native';

import type { ColorToken } from '@/theme/tokens';

const VARIANT_CLASSES = {
  title: 'font-bold text-[28px] leading-[38px]',
  figure: 'font-medium text-[22px] leading-[30px]',
  heading: 'font-semibold text-[18px] leading-[26px]',
  strong: 'font-semibold text-[15px] leading-[22px]',
  label: 'font-medium text-[15px] leading-[22px]',
  body: 'font-regular text-[15px] leading-[22px]',
  math: 'font-math text-[15px] leading-[22px]',
  mathLabel: 'font-math text-[14px] leading-[20px]',
  captionStrong: 'font-semibold text-[13px] leading-[19px]',
  captionLabel: 'font-medium text-[13px] leading-[19px]',
  caption: 'font-regular text-[13px] leading-[19px]',
  captionMath: 'font-math text-[13px] leading-[19px]',
};

const COLOR_CLASSES: Record<ColorToken, string> = {
  page: 'text-page',
  fill: 'text-fill',
  outline: 'text-outline',
  ink: 'text-ink',
  quiet: 'text-quiet',
  accentFill: 'text-accentFill',
  onAccent: 'text-onAccent',
  accent: 'text-accent',
  teal: 'text-teal',
  coral: 'text-coral',
  yellow: 'text-yellow',
  blue: 'text-blue',
};

export type TextVariant = keyof typeof VARIANT_CLASSES;

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorToken;
}

export function AppText({
  variant = 'body',
  color = 'ink',
  className = '',
  ...textProps
}: AppTextProps): ReactNode {
  const classes = `${VARIANT_CLASSES[variant]} ${COLOR_CLASSES[color]} ${className}`;
  return <Text className={classes} {...textProps} />;
}
