import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppDialog } from '@/components/ui/AppDialog';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { catalog } from '@/services/catalog';
import { hasGradableDraft } from '@/study/sessions/paper';
import { listSessionQuestions } from '@/study/sessions/session';

import { QuestionPalette, type QuestionPaletteProps } from './QuestionPalette';

interface HandInDialogProps extends QuestionPaletteProps {
  onHandIn: () => void;
  onClose: () => void;
}

export function HandInDialog({
  session,
  onSelect,
  onHandIn,
  onClose,
}: HandInDialogProps): ReactNode {
  const questions = listSessionQuestions(catalog, session);
  const answeredCount = questions.filter((question) => hasGradableDraft(session, question)).length;
  const actions = (
    <>
      <Button grows variant="secondary" label="Not yet" onPress={onClose} />
      <Button grows label="Hand in" onPress={onHandIn} />
    </>
  );
  return (
    <AppDialog title="Hand in the paper?" onDismiss={onClose} actions={actions}>
      <AppText color="quiet">
        {`You have answered ${answeredCount} of ${questions.length}. Tap a number to go back to it.`}
      </AppText>
      <View className="flex-row flex-wrap">
        <QuestionPalette session={session} onSelect={onSelect} />
      </View>
    </AppDialog>
  );
}
