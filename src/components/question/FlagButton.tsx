import type { ReactNode } from 'react';

import { IconButton } from '@/components/ui/IconButton';
import { usePlatform } from '@/contexts/PlatformContext';
import { useRecordSelector, useRecordStore } from '@/contexts/RecordsContext';
import { isFlagged, toggleFlag } from '@/study/review';

export function FlagButton({ questionId }: { questionId: string }): ReactNode {
  const store = useRecordStore();
  const { getNow } = usePlatform();
  const flags = useRecordSelector((records) => records.flags);
  const hasFlag = isFlagged(flags, questionId);
  return (
    <IconButton
      showsLabel
      icon={hasFlag ? 'flag' : 'flag-outline'}
      color={hasFlag ? 'yellow' : 'ink'}
      label={hasFlag ? 'Unflag' : 'Flag'}
      onPress={() => store.updateRecords({ flags: toggleFlag(flags, questionId, getNow()) })}
    />
  );
}
