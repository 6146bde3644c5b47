import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

interface ChipRowProps {
  label: string;
  /** Keeps the chips on one line that scrolls to the screen's edges. Otherwise they wrap. */
  scrolls?: boolean;
  children: ReactNode;
}

export function ChipRow({ label, scrolls = false, children }: ChipRowProps): ReactNode {
  return (
    <View role="group" aria-label={label}>
      {scrolls ? (
        <ScrollView
          horizontal
          keyboardShouldPersistTaps="handled"
          showsHorizontalScrollIndicator={false}
          contentContainerClassName="gap-2 px-4"
        >
          {children}
        </ScrollView>
      ) : (
        <View className="flex-row flex-wrap gap-2 px-4">{children}</View>
      )}
    </View>
  );
}
