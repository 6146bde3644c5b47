import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { useRecordStore, useStorageStatus } from '@/contexts/RecordsContext';
import type { StorageStatus } from '@/services/records/RecordStore';

import { AppText } from './AppText';
import { Icon } from './Icon';

const MESSAGES: Partial<Record<StorageStatus, string>> = {
  writeFailed: 'Could not save. Your work is kept while the app is open.',
  unreadable: 'Your work is not being saved. Fix this in the Progress tab.',
};

/** A short inline warning while changes are held only in memory. Otherwise it renders nothing. */
export function StorageNotice(): ReactNode {
  const store = useRecordStore();
  const status = useStorageStatus();
  const message = MESSAGES[status];
  if (message === undefined) {
    return null;
  }
  return (
    <View role="alert" className="flex-row items-center gap-2 px-4 py-1">
      <Icon name="warning-outline" color="coral" size={18} />
      <AppText variant="caption" color="coral" className="flex-1">
        {message}
      </AppText>
      {status === 'writeFailed' && (
        <Pressable
          role="button"
          onPress={() => void store.saveRecords()}
          className="min-h-11 min-w-11 items-end justify-center active:opacity-60"
        >
          <AppText variant="captionStrong" color="accent">
            Retry
          </AppText>
        </Pressable>
      )}
    </View>
  );
}
