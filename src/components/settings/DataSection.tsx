import { useState, type ReactNode } from 'react';

import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { useRecordStore, useStorageStatus } from '@/contexts/RecordsContext';
import { useFocusedRecords } from '@/hooks/useFocusedRecords';
import { formatCount } from '@/study/formatText';

export function DataSection(): ReactNode {
  const store = useRecordStore();
  const { history, flags, presets } = useFocusedRecords();
  // Unreadable data is deleted only by "Reset local data".
  const isUnreadable = useStorageStatus() === 'unreadable';
  const [openDialog, setOpenDialog] = useState<'progress' | 'presets' | null>(null);
  const hasProgress = [history.attempts, history.sessions, flags].some((list) => list.length > 0);
  return (
    <Section title="Your data" hint="Kept on this device, and never sent anywhere">
      <ListRow
        title="Reset progress"
        subtitle={hasProgress ? 'Attempts, sessions and flags' : 'Nothing recorded'}
        leading={<Icon name="refresh-outline" color="coral" />}
        disabled={isUnreadable || !hasProgress}
        onPress={() => setOpenDialog('progress')}
      />
      <ListRow
        title="Delete presets"
        subtitle={presets.length > 0 ? formatCount(presets.length, 'saved preset') : 'None saved'}
        leading={<Icon name="trash-outline" color="coral" />}
        disabled={isUnreadable || presets.length === 0}
        onPress={() => setOpenDialog('presets')}
      />
      {openDialog === 'progress' && (
        <ConfirmDialog
          isDestructive
          title="Reset progress?"
          message="All attempts, sessions and flags will be deleted for good. Presets and settings are kept."
          confirmLabel="Reset"
          onConfirm={() => store.resetProgress()}
          onClose={() => setOpenDialog(null)}
        />
      )}
      {openDialog === 'presets' && (
        <ConfirmDialog
          isDestructive
          title="Delete presets?"
          message="The saved presets of every visualizer will be deleted for good."
          confirmLabel="Delete"
          onConfirm={() => store.deletePresets()}
          onClose={() => setOpenDialog(null)}
        />
      )}
    </Section>
  );
}
