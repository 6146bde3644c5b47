import { useState, type ReactNode } from 'react';

import { Footer } from '@/components/ui/Footer';
import { ScreenBody } from '@/components/ui/ScreenBody';
import { useRecordStore } from '@/contexts/RecordsContext';
import { catalog } from '@/services/catalog';
import type { Question } from '@/study/content/questionSchema';
import { formatMinutes } from '@/study/formatText';
import type { SessionMode } from '@/study/records/recordSchemas';
import {
  getInitialQuestionCount,
  listMatchingQuestions,
  MIN_QUESTION_COUNT,
  pickQuestions,
  planPractice,
  SECONDS_PER_QUESTION,
  type PracticeFilter,
} from '@/study/sessions/selection';
import type { SessionPlan } from '@/study/sessions/session';

import { ModeField } from './ModeField';
import { PracticeFilterFields } from './PracticeFilterFields';
import { QuestionCountField } from './QuestionCountField';
import { StartSessionButton } from './StartSessionButton';

function describeMatches(matchCount: number, requestedCount: number): string {
  if (matchCount === 0) {
    return 'No questions match. Try other topics or another difficulty.';
  }
  const matchText = matchCount === 1 ? '1 question matches' : `${matchCount} questions match`;
  return matchCount < requestedCount
    ? `Only ${matchText}, so you will get ${matchCount}`
    : matchText;
}

interface PracticeSetupFormProps {
  initialTopicIds?: string[];
  /** A set chosen on another screen. It replaces the topic and difficulty fields. */
  chosenQuestions?: Question[];
  replacesScreen?: boolean;
  /** Shown above the fields. */
  children?: ReactNode;
}

export function PracticeSetupForm({
  initialTopicIds = [],
  chosenQuestions,
  replacesScreen,
  children,
}: PracticeSetupFormProps): ReactNode {
  const store = useRecordStore();
  const [filter, setFilter] = useState<PracticeFilter>({
    topicIds: initialTopicIds,
    difficulty: 'any',
    includesExamQuestions: false,
  });
  const [count, setCount] = useState(getInitialQuestionCount(chosenQuestions));
  const [mode, setMode] = useState<SessionMode>('untimed');
  const questions = chosenQuestions ?? listMatchingQuestions(catalog, filter);
  // Every allowed count would take the whole of a set this small.
  const isCountFixed = chosenQuestions !== undefined && questions.length <= MIN_QUESTION_COUNT;
  const timeLimit = formatMinutes(Math.min(count, questions.length) * SECONDS_PER_QUESTION);
  const timedHint = `${formatMinutes(SECONDS_PER_QUESTION)} a question, ${timeLimit} in all`;

  function createPlan(): SessionPlan {
    return planPractice(pickQuestions(store.getRecords().history, questions, count), mode);
  }

  return (
    <>
      <ScreenBody>
        {children}
        {!chosenQuestions && <PracticeFilterFields filter={filter} onChange={setFilter} />}
        {!isCountFixed && <QuestionCountField count={count} onChange={setCount} />}
        <ModeField mode={mode} timedHint={timedHint} onChange={setMode} />
      </ScreenBody>
      <Footer caption={isCountFixed ? undefined : describeMatches(questions.length, count)}>
        <StartSessionButton
          label="Start"
          disabled={questions.length === 0}
          replacesScreen={replacesScreen}
          createPlan={createPlan}
        />
      </Footer>
    </>
  );
}
