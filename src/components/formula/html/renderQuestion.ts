import type { Figure } from '@/study/content/figureSchema';
import type { Choice, ChoiceQuestion, Question } from '@/study/content/questionSchema';
import { getChoiceVerdict, type ChoiceVerdict } from '@/study/grading';

import { renderElement, renderOpeningTag, renderTextElement } from './elements';
import { renderGraphFigure } from './renderGraphFigure';
import { renderMarkup } from './renderMarkup';
import { renderPlotFigure } from './renderPlotFigure';

const CHECK_PATH = 'M6 10.5l3 3 5-6.5';
const CROSS_PATH = 'M7 7l6 6m0-6l-6 6';

const VERDICT_MARKS: Record<ChoiceVerdict, { word: string; iconPath: string }> = {
  correct: { word: 'Correct', iconPath: CHECK_PATH },
  wrong: { word: 'Wrong', iconPath: CROSS_PATH },
  missed: { word: 'Missed', iconPath: CHECK_PATH },
};

function renderFigure(figure: Figure): string {
  return figure.kind === 'graph' ? renderGraphFigure(figure) : renderPlotFigure(figure);
}

function renderVerdict(verdict: ChoiceVerdict): string {
  const { word, iconPath } = VERDICT_MARKS[verdict];
  const iconAttributes = { class: 'verdict-icon', viewBox: '0 0 20 20', 'aria-hidden': 'true' };
  const icon = renderElement('svg', iconAttributes, renderElement('path', { d: iconPath }));
  return renderTextElement('span', { class: 'verdict-word' }, word) + icon;
}

function renderChoice(question: ChoiceQuestion, choice: Choice, response?: string): string {
  const isGraded = response !== undefined;
  const verdict = isGraded ? getChoiceVerdict(question, response, choice.key) : null;
  const type = question.type === 'multi' ? 'checkbox' : 'radio';
  return renderElement(
    'label',
    { class: `choice ${verdict ?? ''}` },
    renderOpeningTag('input', { type, name: 'choice', value: choice.key, disabled: isGraded }),
    renderTextElement('span', { class: 'badge' }, choice.key),
    renderMarkup(choice.text),
    verdict ? renderVerdict(verdict) : '',
  );
}

/** With a graded `response`, the choices are disabled and marked. Without one, no key is revealed. */
export function renderQuestion(question: Question, response?: string): string {
  const figure = question.figure ? renderFigure(question.figure) : '';
  const stem = renderMarkup(question.stem, 'stem') + figure;
  if (question.type === 'numeric') {
    return stem;
  }
  const role = question.type === 'multi' ? 'group' : 'radiogroup';
  const choices = question.choices.map((choice) => renderChoice(question, choice, response));
  const groupAttributes = { class: 'choices', role, 'aria-label': 'Choices' };
  return stem + renderElement('div', groupAttributes, ...choices);
}
