import { useEffect, useMemo, useRef, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { FormulaPage } from '@/components/formula/FormulaPage';
import { renderQuestion } from '@/components/formula/html/renderQuestion';
import { AppText } from '@/components/ui/AppText';
import { catalog } from '@/services/catalog';
import { formatExamOrigin, formatQuestionCaption } from '@/study/content/labels';
import type { Question } from '@/study/content/questionSchema';
import { toggleChoice } from '@/study/grading';

interface QuestionBodyProps {
  question: Question;
  input: string;
  onChangeInput: (input: string) => void;
  /** The graded response. Once it is set, the key is shown. */
  response?: string;
}

/** The stem and choices. Keep it mounted between questions, so that its page is reused. */
export function QuestionBody({
  question,
  input,
  onChangeInput,
  response,
}: QuestionBodyProps): ReactNode {
  const scrollViewRef = useRef<ScrollView>(null);
  const html = useMemo(() => renderQuestion(question, response), [question, response]);
  const examOrigin = formatExamOrigin(catalog, question);

  useEffect(() => {
    scrollViewRef.current?.scrollTo({ y: 0, animated: false });
  }, [question.id]);

  return (
    <ScrollView
      ref={scrollViewRef}
      testID={`question:${question.id}`}
      // A numeric stem has nothing focusable, so a keyboard could not scroll it otherwise.
      tabIndex={0}
      keyboardShouldPersistTaps="always"
      contentContainerClassName="gap-2 py-3"
    >
      <View className="px-4">
        {examOrigin !== null && (
          <AppText variant="captionLabel" color="accent">
            {examOrigin}
          </AppText>
        )}
        <AppText variant="caption" color="quiet">
          {formatQuestionCaption(catalog, question)}
        </AppText>
      </View>
      <FormulaPage
        title="Question"
        html={html}
        selection={question.type === 'numeric' ? '' : (response ?? input)}
        onPressChoice={(key) => onChangeInput(toggleChoice(question, input, key))}
      />
    </ScrollView>
  );
}
