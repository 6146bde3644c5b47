import type { ReactNode } from 'react';

import { useStorageStatus } from '@/contexts/RecordsContext';

import { AppText } from './AppText';
import { Screen } from './Screen';
import { StorageNotice } from './StorageNotice';

interface TabScreenProps {
  title: string;
  /** True if `children` include LoadFailureCard, which replaces the short notice. */
  hasLoadFailureCard?: boolean;
  children: ReactNode;
}

export function TabScreen({
  title,
  hasLoadFailureCard = false,
  children,
}: TabScreenProps): ReactNode {
  const isUnreadable = useStorageStatus() === 'unreadable';
  return (
    <Screen padsBottom={false}>
      <AppText
        role="heading"
        variant="title"
        maxFontSizeMultiplier={1.3}
        className="px-4 pb-2 pt-4"
      >
        {title}
      </AppText>
      {!(isUnreadable && hasLoadFailureCard) && <StorageNotice />}
      {children}
    </Screen>
  );
}
