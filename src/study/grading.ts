import { parseNumber } from '@/math/expression/parseExpression';
import { formatCompact } from '@/math/formatNumber';
import { catchInputError, type InputResult } from '@/math/InputError';

import type { ChoiceQuestion, NumericQuestion, Question } from './content/questionSchema';
import { formatList } from './formatText';

const DEFAULT_TOLERANCE_RATIO = 0.01;
const ROUNDING_ALLOWANCE = 8 * Number.EPSILON;
const DISPLAY_DIGITS = 10;

export interface Grade {
  /** The input in its stored form. */
  response: string;
  isCorrect: boolean;
}

export function parseChoiceKeys(response: string): string[] {
  return response === '' ? [] : response.split(',');
}

function serializeChoiceKeys(keys: string[]): string {
  return [...keys].sort().join(',');
}

/** Returns the input after a tap on the choice `key`. */
export function toggleChoice(question: Question, input: string, key: string): string {
  if (question.type !== 'multi') {
    return key;
  }
  const keys = parseChoiceKeys(input);
  const otherKeys = keys.filter((selectedKey) => selectedKey !== key);
  return serializeChoiceKeys(keys.includes(key) ? otherKeys : [...keys, key]);
}

function getAcceptedRange({ numericAnswer, tolerance, range }: NumericQuestion): [number, number] {
  const scale = numericAnswer === 0 ? 1 : Math.abs(numericAnswer);
  const radius = tolerance ?? DEFAULT_TOLERANCE_RATIO * scale;
  return range ?? [numericAnswer - radius, numericAnswer + radius];
}

function isAcceptedValue(question: NumericQuestion, value: number): boolean {
  const [min, max] = getAcceptedRange(question);
  // A value exactly on an edge is correct, even if binary rounding puts it just outside.
  const allowance = ROUNDING_ALLOWANCE * Math.max(Math.abs(min), Math.abs(max));
  return value >= min - allowance && value <= max + allowance;
}

/** Blank or unreadable `input` is a failed result, not a wrong answer. */
export function gradeInput(question: Question, input: string): InputResult<Grade> {
  if (input.trim() === '') {
    return { ok: false, message: 'Give an answer first' };
  }
  return catchInputError(() => {
    if (question.type === 'numeric') {
      const value = parseNumber(input);
      return { response: String(value), isCorrect: isAcceptedValue(question, value) };
    }
    const response = serializeChoiceKeys(parseChoiceKeys(input));
    return { response, isCorrect: response === serializeChoiceKeys(question.answerKeys) };
  });
}

/** "missed" is a right option that a multi-select answer left out. */
export type ChoiceVerdict = 'correct' | 'wrong' | 'missed';

/** Null for a wrong option that was not chosen. */
export function getChoiceVerdict(
  question: ChoiceQuestion,
  response: string,
  key: string,
): ChoiceVerdict | null {
  const isChosen = parseChoiceKeys(response).includes(key);
  if (!question.answerKeys.includes(key)) {
    return isChosen ? 'wrong' : null;
  }
  const isMissed = question.type === 'multi' && response !== '' && !isChosen;
  return isMissed ? 'missed' : 'correct';
}

export function formatResponse(question: Question, response: string): string {
  return question.type === 'numeric'
    ? formatCompact(Number(response), DISPLAY_DIGITS)
    : formatList(parseChoiceKeys(response));
}

/** The input of a correct answer, rounded as the stem asks. */
export function getKeyInput(question: Question): string {
  return question.type === 'numeric'
    ? question.numericAnswer.toFixed(question.decimals)
    : serializeChoiceKeys(question.answerKeys);
}

export function formatAnswerKey(question: Question): string {
  return formatResponse(question, getKeyInput(question));
}
