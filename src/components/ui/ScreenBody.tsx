import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';

/** The scrolling column of sections between a screen's header and footer. */
export function ScreenBody({ children }: { children: ReactNode }): ReactNode {
  return <ScrollView contentContainerClassName="grow gap-5 px-4 pb-6 pt-1">{children}</ScrollView>;
}
