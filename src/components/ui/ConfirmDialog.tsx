import type { ReactNode } from 'react';

import { AppDialog } from './AppDialog';
import { AppText } from './AppText';
import { Button } from './Button';

interface ConfirmDialogProps {
  title: string;
  message: string;
  confirmLabel: string;
  isDestructive?: boolean;
  onConfirm: () => void;
  /** Called after either choice. */
  onClose: () => void;
}

export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  isDestructive = false,
  onConfirm,
  onClose,
}: ConfirmDialogProps): ReactNode {
  function handleConfirm(): void {
    onClose();
    onConfirm();
  }

  const actions = (
    <>
      <Button grows variant="secondary" label="Cancel" onPress={onClose} />
      <Button
        grows
        variant={isDestructive ? 'danger' : 'primary'}
        label={confirmLabel}
        onPress={handleConfirm}
      />
    </>
  );
  return (
    <AppDialog title={title} onDismiss={onClose} actions={actions}>
      <AppText color="quiet">{message}</AppText>
    </AppDialog>
  );
}
