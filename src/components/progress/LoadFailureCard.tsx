import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { Icon } from '@/components/ui/Icon';
import { useRecordStore, useStorageStatus } from '@/contexts/RecordsContext';
import { useSessionService } from '@/hooks/useSessionService';

/** Renders nothing unless the stored records are unreadable. */
export function LoadFailureCard(): ReactNode {
  const store = useRecordStore();
  const status = useStorageStatus();
  const sessionService = useSessionService();
  const [hasRetried, setHasRetried] = useState(false);
  const [isConfirming, setIsConfirming] = useState(false);
  if (status !== 'unreadable') {
    return null;
  }

  async function retryLoad(): Promise<void> {
    await sessionService.loadAndReconcile();
    setHasRetried(true);
  }

  return (
    <View role="alert" className="gap-2.5 rounded-tile border border-coral p-4">
      <View className="flex-row items-center gap-2">
        <Icon name="warning-outline" color="coral" size={20} />
        <AppText variant="strong" color="coral" className="flex-1">
          Progress could not be loaded
        </AppText>
      </View>
      <AppText variant="caption" color="quiet">
        {hasRetried ? 'It still cannot be read. ' : 'Nothing has been deleted. '}
        You can keep studying, but new answers last only until the app closes.
      </AppText>
      <View className="flex-row flex-wrap gap-2">
        <Button isCompact label="Try again" onPress={() => void retryLoad()} />
        <Button
          isCompact
          variant="secondary"
          label="Reset local data"
          onPress={() => setIsConfirming(true)}
        />
      </View>
      {isConfirming && (
        <ConfirmDialog
          isDestructive
          title="Reset local data?"
          message="The progress, presets and settings that could not be read will be deleted for good. Answers given since you opened the app are kept."
          confirmLabel="Reset"
          onConfirm={() => store.resetLocalData()}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </View>
  );
}
