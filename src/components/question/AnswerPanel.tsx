import type { ReactNode } from 'react';
import { View } from 'react-native';

import { DockedPanel } from '@/components/ui/DockedPanel';
import type { Question } from '@/study/content/questionSchema';

import { NumericAnswer } from './NumericAnswer';

interface AnswerPanelProps {
  question: Question;
  input: string;
  onChangeInput: (input: string) => void;
  /** Called for the hardware Enter key. */
  onSubmit: () => void;
  /** The row of buttons. */
  children: ReactNode;
}

export function AnswerPanel({ children, ...answerProps }: AnswerPanelProps): ReactNode {
  const { question } = answerProps;
  return (
    <DockedPanel>
      <View className="gap-2 p-1">
        {question.type === 'numeric' && <NumericAnswer key={question.id} {...answerProps} />}
        <View className="flex-row items-center gap-3">{children}</View>
      </View>
    </DockedPanel>
  );
}
