import type { ReactNode } from 'react';

import { AppDialog } from '@/components/ui/AppDialog';
import { Button } from '@/components/ui/Button';

interface SelectionDialogProps {
  title: string;
  onClear: () => void;
  onClose: () => void;
  children: ReactNode;
}

/** A dialog whose selection applies as it changes. */
export function SelectionDialog({
  title,
  onClear,
  onClose,
  children,
}: SelectionDialogProps): ReactNode {
  const actions = (
    <>
      <Button grows variant="secondary" label="Clear" onPress={onClear} />
      <Button grows label="Done" onPress={onClose} />
    </>
  );
  return (
    <AppDialog title={title} onDismiss={onClose} actions={actions}>
      {children}
    </AppDialog>
  );
}
