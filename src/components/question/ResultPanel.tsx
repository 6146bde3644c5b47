import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { DockedPanel } from '@/components/ui/DockedPanel';
import { Icon } from '@/components/ui/Icon';
import type { Question } from '@/study/content/questionSchema';
import { formatAnswerKey, formatResponse } from '@/study/grading';
import type { Attempt } from '@/study/records/recordSchemas';

import { STATUS_STYLES } from './StatusMark';

interface ResultPanelProps {
  question: Question;
  attempt: Attempt;
  /** The row of buttons. */
  children: ReactNode;
}

export function ResultPanel({ question, attempt, children }: ResultPanelProps): ReactNode {
  const { icon, color } = STATUS_STYLES[attempt.isCorrect ? 'correct' : 'wrong'];
  const verdict = attempt.isCorrect
    ? 'Correct.'
    : `Wrong. The answer is ${formatAnswerKey(question)}.`;

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(verdict);
  }, [verdict]);

  return (
    <DockedPanel>
      <View className="gap-3 p-1">
        <View className="flex-row items-center gap-2">
          <Icon name={icon} color={color} size={26} />
          <View className="flex-1">
            <AppText testID="verdict" variant="heading" color={color} maxFontSizeMultiplier={1.3}>
              {verdict}
            </AppText>
            {question.type === 'numeric' && (
              <AppText variant="caption" color="quiet">
                You answered {formatResponse(question, attempt.response)}
              </AppText>
            )}
          </View>
        </View>
        <View className="flex-row gap-3">{children}</View>
      </View>
    </DockedPanel>
  );
}
