import type {
  Choice,
  ChoiceQuestion,
  Question,
  SolutionStep,
} from '@/study/content/questionSchema';
import {
  formatAnswerKey,
  formatResponse,
  getChoiceVerdict,
  type ChoiceVerdict,
} from '@/study/grading';

import { renderElement, renderTextElement } from './elements';
import { renderMarkup } from './renderMarkup';

const KEY_SOURCE_LABELS = {
  published: 'Matches a published key',
  computed: 'Key worked out by Slopewise',
};

/** Returns no HTML if `children` is empty. */
function renderPanel(verdict: ChoiceVerdict, title: string, children: string[]): string {
  if (children.length === 0) {
    return '';
  }
  const heading = renderTextElement('h2', {}, title);
  return renderElement('section', { class: `panel ${verdict}` }, heading, ...children);
}

function renderCaption(text: string): string {
  return renderTextElement('p', { class: 'caption' }, text);
}

function renderChoiceText({ key, text }: Choice): string {
  return renderMarkup(`**${key}:** ${text}`);
}

function renderMistakes(question: ChoiceQuestion, response: string): string {
  const listChoices = (verdict: ChoiceVerdict): Choice[] =>
    question.choices.filter(({ key }) => getChoiceVerdict(question, response, key) === verdict);
  const wrongNotes = listChoices('wrong').map(({ key, text, wrongNote }) =>
    renderChoiceText({ key, text: wrongNote ?? text }),
  );
  const missedChoices = listChoices('missed').map(renderChoiceText);
  return (
    renderPanel('wrong', 'Why your answer is wrong', wrongNotes) +
    renderPanel('missed', 'What you missed', missedChoices)
  );
}

function renderStep({ order, text, formula }: SolutionStep): string {
  return renderElement(
    'li',
    { class: 'step' },
    renderTextElement('span', { class: 'badge' }, String(order)),
    renderMarkup(text),
    formula === undefined ? '' : renderMarkup(`$$${formula}$$`, 'step-formula'),
  );
}

function renderAnswer(question: Question, response: string): string {
  const lines =
    question.type === 'numeric'
      ? [renderMarkup(formatAnswerKey(question))]
      : question.choices
          .filter(({ key }) => question.answerKeys.includes(key))
          .map(renderChoiceText);
  if (response !== '') {
    lines.push(renderCaption(`You answered ${formatResponse(question, response)}`));
  }
  if (question.exam) {
    lines.push(renderCaption(KEY_SOURCE_LABELS[question.exam.keySource]));
  }
  return renderPanel('correct', 'Answer', lines);
}

/** `response` is empty if the question was skipped or not attempted. */
export function renderSolution(question: Question, response: string): string {
  const mistakes = question.type === 'numeric' ? '' : renderMistakes(question, response);
  const steps = renderElement('ol', { class: 'steps' }, ...question.solutionSteps.map(renderStep));
  return mistakes + steps + renderAnswer(question, response);
}
