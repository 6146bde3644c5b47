import { useEffect, useRef, useState, type ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { PALETTE_CELL_SIZE, QuestionPalette, type QuestionPaletteProps } from './QuestionPalette';

/** The palette on one line, scrolled to centre the current question. */
export function PaletteStrip({ session, onSelect }: QuestionPaletteProps): ReactNode {
  const scrollViewRef = useRef<ScrollView>(null);
  const [width, setWidth] = useState(0);
  const isMotionReduced = useReducedMotion();
  const scrollX = Math.max(0, (session.currentIndex + 0.5) * PALETTE_CELL_SIZE - width / 2);

  useEffect(() => {
    if (width > 0) {
      scrollViewRef.current?.scrollTo({ x: scrollX, animated: !isMotionReduced });
    }
  }, [scrollX, width, isMotionReduced]);

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="always"
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      contentContainerClassName="pl-3"
    >
      <QuestionPalette session={session} onSelect={onSelect} />
    </ScrollView>
  );
}
