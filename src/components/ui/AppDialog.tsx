import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { Dialog, Portal } from 'react-native-paper';

import { usePalette } from '@/contexts/ThemeContext';
import { RADII } from '@/theme/tokens';

import { AppText } from './AppText';

interface AppDialogProps {
  title: string;
  onDismiss: () => void;
  children: ReactNode;
  /** Buttons for the bottom row. */
  actions: ReactNode;
}

/** A modal dialog, visible for as long as it is mounted. */
export function AppDialog({ title, onDismiss, children, actions }: AppDialogProps): ReactNode {
  const palette = usePalette();
  return (
    <Portal>
      <KeyboardAvoidingView behavior="padding" style={StyleSheet.absoluteFill}>
        <View className="flex-1">
          <Dialog
            visible
            onDismiss={onDismiss}
            style={[styles.dialog, { borderColor: palette.outline }]}
          >
            <View role="dialog" aria-label={title} style={styles.body}>
              <AppText role="heading" variant="heading">
                {title}
              </AppText>
              <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName="gap-3">
                {children}
              </ScrollView>
              <View className="flex-row gap-3">{actions}</View>
            </View>
          </Dialog>
        </View>
      </KeyboardAvoidingView>
    </Portal>
  );
}

const styles = StyleSheet.create({
  dialog: {
    alignSelf: 'center',
    width: '90%',
    maxWidth: 420,
    maxHeight: '90%',
    marginHorizontal: 0,
    borderRadius: RADII.card,
    borderWidth: 1,
  },
  body: { flexShrink: 1, gap: 14, padding: 20, marginTop: 0 },
});
