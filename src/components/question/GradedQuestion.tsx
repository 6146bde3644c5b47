import { useState, type ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { DoubleTapGuard } from '@/components/ui/DoubleTapGuard';
import { StorageNotice } from '@/components/ui/StorageNotice';
import type { Question } from '@/study/content/questionSchema';
import { gradeInput, type Grade } from '@/study/grading';
import type { Attempt } from '@/study/records/recordSchemas';

import { AnswerPanel } from './AnswerPanel';
import { QuestionBody } from './QuestionBody';
import { ResultPanel } from './ResultPanel';

interface GradedQuestionProps {
  question: Question;
  /** Set once the question is answered. */
  attempt?: Attempt;
  onSubmit: (grade: Grade) => void;
  onSkip?: () => void;
  onOpenSolution: (attempt: Attempt) => void;
  nextAction: { label: string; onPress: () => void };
}

/** A question that shows its result as soon as it is submitted. */
export function GradedQuestion({
  question,
  attempt,
  onSubmit,
  onSkip,
  onOpenSolution,
  nextAction,
}: GradedQuestionProps): ReactNode {
  const [inputByQuestionId, setInputByQuestionId] = useState<Record<string, string>>({});
  const input = inputByQuestionId[question.id] ?? '';
  const result = gradeInput(question, input);

  function handleChangeInput(newInput: string): void {
    setInputByQuestionId({ [question.id]: newInput });
  }

  function handleSubmit(): void {
    if (result.ok) {
      onSubmit(result.value);
    }
  }

  const inputProps = { question, input, onChangeInput: handleChangeInput };
  return (
    <>
      <QuestionBody {...inputProps} response={attempt?.response} />
      <StorageNotice />
      <DoubleTapGuard contentKey={attempt?.id ?? question.id}>
        {attempt ? (
          <ResultPanel question={question} attempt={attempt}>
            <Button grows label="See solution" onPress={() => onOpenSolution(attempt)} />
            <Button grows variant="inset" {...nextAction} />
          </ResultPanel>
        ) : (
          <AnswerPanel {...inputProps} onSubmit={handleSubmit}>
            {onSkip && <Button grows variant="inset" label="Skip" onPress={onSkip} />}
            <Button grows label="Submit" disabled={!result.ok} onPress={handleSubmit} />
          </AnswerPanel>
        )}
      </DoubleTapGuard>
    </>
  );
}
