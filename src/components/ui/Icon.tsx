import Ionicons from '@expo/vector-icons/Ionicons';
import { memo, type ReactNode } from 'react';

import { usePalette } from '@/contexts/ThemeContext';
import type { ColorToken } from '@/theme/tokens';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  color?: ColorToken;
  size?: number;
}

export const Icon = memo(function Icon({ name, color = 'ink', size = 22 }: IconProps): ReactNode {
  const palette = usePalette();
  return <Ionicons aria-hidden name={name} color={palette[color]} size={size} />;
});
