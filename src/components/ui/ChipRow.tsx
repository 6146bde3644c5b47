import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

/** One line of chips that scrolls sideways to the screen's edges. */
export function ChipRow({ label, children }: { label: string; children: ReactNode }): ReactNode {
  return (
    <View role="group" aria-label={label}>
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        contentContainerClassName="gap-2 px-4"
      >
        {children}
      </ScrollView>
    </View>
  );
}
