import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G } from 'react-native-svg';

import { AppText } from '@/components/ui/AppText';
import { usePalette } from '@/contexts/ThemeContext';
import { formatPercent } from '@/study/formatText';

const SIZE = 92;
const THICKNESS = 7;
const CENTER = SIZE / 2;
const RING = { cx: CENTER, cy: CENTER, r: CENTER - THICKNESS / 2 };
const CIRCUMFERENCE = 2 * Math.PI * RING.r;

export function ScoreRing({ ratio, label }: { ratio: number; label: string }): ReactNode {
  const palette = usePalette();
  return (
    <View accessible role="img" aria-label={`${formatPercent(ratio)} ${label}`}>
      <Svg width={SIZE} height={SIZE}>
        <G fill="none" strokeWidth={THICKNESS} transform={`rotate(-90 ${CENTER} ${CENTER})`}>
          <Circle {...RING} stroke={palette.fill} />
          {ratio > 0 && (
            <Circle
              {...RING}
              stroke={palette.accent}
              strokeLinecap="round"
              strokeDasharray={[ratio * CIRCUMFERENCE, CIRCUMFERENCE]}
            />
          )}
        </G>
      </Svg>
      <View className="absolute inset-0 items-center justify-center">
        <AppText variant="heading" maxFontSizeMultiplier={1.2}>
          {formatPercent(ratio)}
        </AppText>
        <AppText variant="caption" color="quiet" maxFontSizeMultiplier={1} className="-mt-1">
          {label}
        </AppText>
      </View>
    </View>
  );
}
