import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { SessionHeader } from '@/components/practice/SessionHeader';
import { AnswerPanel } from '@/components/question/AnswerPanel';
import { QuestionBody } from '@/components/question/QuestionBody';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { StorageNotice } from '@/components/ui/StorageNotice';
import { useSessionService } from '@/hooks/useSessionService';
import type { Question } from '@/study/content/questionSchema';
import type { Session } from '@/study/records/recordSchemas';
import { getDraft } from '@/study/sessions/paper';
import { isOnLastQuestion } from '@/study/sessions/session';

import { HandInDialog } from './HandInDialog';
import { PaletteStrip } from './PaletteStrip';

interface PaperSittingProps {
  session: Session;
  question: Question;
}

export function PaperSitting({ session, question }: PaperSittingProps): ReactNode {
  const sessionService = useSessionService();
  const [isHandingIn, setIsHandingIn] = useState(false);
  const { currentIndex } = session;
  const { input } = getDraft(session, question.id);

  function saveInput(newInput: string): void {
    sessionService.saveDraft(session, newInput);
  }

  function goToQuestion(questionIndex: number): void {
    setIsHandingIn(false);
    sessionService.goToQuestion(session, questionIndex);
  }

  function handleNext(): void {
    if (isOnLastQuestion(session)) {
      setIsHandingIn(true);
    } else {
      goToQuestion(currentIndex + 1);
    }
  }

  const inputProps = { question, input, onChangeInput: saveInput };
  return (
    <Screen padsBottom={false}>
      <SessionHeader session={session} />
      <View className="flex-row items-center gap-2 pr-4">
        <PaletteStrip session={session} onSelect={goToQuestion} />
        <Button
          isCompact
          variant="secondary"
          label="Hand in"
          onPress={() => setIsHandingIn(true)}
        />
      </View>
      <QuestionBody {...inputProps} />
      <StorageNotice />
      <AnswerPanel {...inputProps} onSubmit={handleNext}>
        <IconButton
          showsLabel
          icon="close-circle-outline"
          label="Clear"
          disabled={input === ''}
          onPress={() => saveInput('')}
        />
        <Button
          grows
          variant="inset"
          label="Previous"
          disabled={currentIndex === 0}
          onPress={() => goToQuestion(currentIndex - 1)}
        />
        <Button grows label={isOnLastQuestion(session) ? 'Finish' : 'Next'} onPress={handleNext} />
      </AnswerPanel>
      {isHandingIn && (
        <HandInDialog
          session={session}
          onSelect={goToQuestion}
          onHandIn={() => sessionService.handInPaper(session)}
          onClose={() => setIsHandingIn(false)}
        />
      )}
    </Screen>
  );
}
