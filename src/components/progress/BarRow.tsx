import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

import { AppText } from '@/components/ui/AppText';
import { usePalette } from '@/contexts/ThemeContext';
import type { ColorToken } from '@/theme/tokens';

const BAR_HEIGHT = 8;
const BAR_SHAPE = { height: BAR_HEIGHT, rx: BAR_HEIGHT / 2 };

interface BarRowProps {
  label: string;
  valueText: string;
  /** The bar's length, from 0 to 1. */
  ratio: number;
  color: ColorToken;
}

/** One bar of a horizontal bar chart. The label sits above it, so that a long one fits. */
export function BarRow({ label, valueText, ratio, color }: BarRowProps): ReactNode {
  const palette = usePalette();
  return (
    <View accessible role="img" aria-label={`${label}: ${valueText}`} className="gap-1">
      <View className="flex-row gap-3">
        <AppText variant="caption" color="quiet" className="flex-1">
          {label}
        </AppText>
        <AppText variant="captionStrong">{valueText}</AppText>
      </View>
      <Svg width="100%" height={BAR_HEIGHT}>
        <Rect {...BAR_SHAPE} width="100%" fill={palette.fill} />
        <Rect {...BAR_SHAPE} width={`${ratio * 100}%`} fill={palette[color]} />
      </Svg>
    </View>
  );
}
