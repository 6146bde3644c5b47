import { useState, type ReactNode } from 'react';
import { Pressable } from 'react-native';

import { MathEntry } from '@/components/keypad/MathEntry';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import type { Question } from '@/study/content/questionSchema';
import { formatResponse, gradeInput } from '@/study/grading';

const LABEL = 'Your answer';

interface NumericAnswerProps {
  question: Question;
  input: string;
  onChangeInput: (input: string) => void;
  onSubmit: () => void;
}

function describeInput(question: Question, input: string): { text: string; isError: boolean } {
  if (input.trim() === '') {
    return { text: 'A number, or an expression such as 3/8', isError: false };
  }
  const result = gradeInput(question, input);
  return result.ok
    ? { text: `= ${formatResponse(question, result.value.response)}`, isError: false }
    : { text: result.message, isError: true };
}

/** Starts closed, so that the keypad does not cover a stem that has not been read. */
export function NumericAnswer({
  question,
  input,
  onChangeInput,
  onSubmit,
}: NumericAnswerProps): ReactNode {
  const [isKeypadOpen, setIsKeypadOpen] = useState(false);
  const feedback = describeInput(question, input);
  if (isKeypadOpen) {
    return (
      <MathEntry
        label={LABEL}
        layout={{ kind: 'number' }}
        text={input}
        onChangeText={onChangeInput}
        onSubmit={onSubmit}
        feedback={feedback}
      >
        <IconButton
          icon="chevron-down"
          label="Hide keypad"
          onPress={() => setIsKeypadOpen(false)}
        />
      </MathEntry>
    );
  }
  return (
    <>
      <Pressable
        role="button"
        aria-label={input === '' ? LABEL : `${LABEL}: ${input}`}
        onPress={() => setIsKeypadOpen(true)}
        className={`min-h-[52px] flex-row items-center gap-2 rounded-control border-2 bg-page px-4 active:opacity-70 ${feedback.isError ? 'border-coral' : 'border-accent'}`}
      >
        <AppText
          variant={input === '' ? 'body' : 'math'}
          color={input === '' ? 'quiet' : 'ink'}
          numberOfLines={1}
          className="flex-1"
        >
          {input || LABEL}
        </AppText>
        <Icon name="keypad-outline" color="accent" size={20} />
      </Pressable>
      {feedback.isError && (
        <AppText role="alert" variant="captionMath" color="coral" className="px-2">
          {feedback.text}
        </AppText>
      )}
    </>
  );
}
