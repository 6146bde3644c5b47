import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useSettings } from '@/hooks/useSettings';
import { clampValue, sumValues } from '@/math/scalars';
import { formatReadoutValue } from '@/visualizers/model/formatReadout';
import type { Readout } from '@/visualizers/model/readout';

import { AppText } from '../../ui/AppText';
import { MessageLine } from './MessageLine';

const MAX_FONT_SIZE = 22;
const MIN_FONT_SIZE = 13;
/** An upper bound on a digit's width, per pixel of font size. */
const DIGIT_WIDTH_SHARE = 0.6;
/** Shorter values still get a column this many characters wide, so that columns hold still. */
const MIN_COLUMN_LENGTH = 8;

export function Headline({
  readout: { figures, message },
  width,
}: {
  readout: Readout;
  width: number;
}): ReactNode {
  const { decimals } = useSettings();
  const texts = figures.map((figure) => formatReadoutValue(figure.value, decimals));
  const columnLengths = texts.map((text) => Math.max(MIN_COLUMN_LENGTH, text.length) + 1);
  const totalLength = sumValues(columnLengths);
  const fontSize = clampValue(
    Math.floor(width / (totalLength * DIGIT_WIDTH_SHARE)),
    MIN_FONT_SIZE,
    MAX_FONT_SIZE,
  );

  return (
    <View testID="readout" className="gap-1 pt-2">
      <View className="flex-row">
        {figures.map(({ label, color }, index) => (
          <View
            key={index}
            accessible
            className="items-center"
            style={{ flex: columnLengths[index] }}
          >
            <AppText
              variant="figure"
              color={color}
              maxFontSizeMultiplier={1.1}
              className="text-center"
              style={{ fontSize }}
            >
              {texts[index]}
            </AppText>
            <AppText
              variant="captionMath"
              color="quiet"
              maxFontSizeMultiplier={1.3}
              className="text-center"
            >
              {label}
            </AppText>
          </View>
        ))}
      </View>
      {message && (
        <MessageLine
          tone={message.tone}
          title={message.title}
          detail={formatReadoutValue(message.detail ?? '', decimals)}
        />
      )}
    </View>
  );
}
