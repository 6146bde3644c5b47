import { catalog } from '@/services/catalog';

import { expect } from './fixtures';

/** Covered screens stay mounted, so plain text queries would match them too. */
export function getVisibleText(page, text) {
  return page.getByText(text, { exact: true }).filter({ visible: true });
}

export function getFormulaPage(page, title) {
  return page.frameLocator(`iframe[title="${title}"]`);
}

export async function pressButton(scope, name) {
  await scope.getByRole('button', { name, exact: true }).click();
}

export async function pressDialogButton(page, name) {
  await pressButton(page.getByRole('dialog'), name);
}

export async function openTab(page, name) {
  await page.getByRole('tab', { name }).click();
}

export function getChoice(page, key) {
  return getFormulaPage(page, 'Question').locator(`input[value="${key}"]`);
}

/** Clicks near the edge, because a formula in the middle of the label lies above the input. */
export async function selectChoice(page, key) {
  await getChoice(page, key).check({ position: { x: 8, y: 24 } });
}

export async function typeAnswer(page, text) {
  await pressButton(page, 'Your answer');
  await page.getByRole('textbox', { name: 'Your answer' }).fill(text);
}

export async function startLinearProgramming(page, optionNames = []) {
  await page.goto('/setup?topicId=linear-programming');
  for (const name of optionNames) {
    await page.getByRole('radio', { name, exact: true }).click();
  }
  await pressButton(page, 'Start');
}

async function getCurrentQuestion(page) {
  const testId = await page.getByTestId(/^question:/).getAttribute('data-testid');
  return catalog.questionById.get(testId.replace('question:', ''));
}

/** Answers whichever question the shuffled session is showing. */
export async function submitAnswer(page, { isCorrect }) {
  const question = await getCurrentQuestion(page);
  if (question.type === 'numeric') {
    await typeAnswer(page, String(question.numericAnswer + (isCorrect ? 0 : 100)));
  } else {
    const wrongKey = question.choices.find((choice) => choice.wrongNote)?.key ?? 'A';
    for (const key of isCorrect ? question.answerKeys : [wrongKey]) {
      await selectChoice(page, key);
    }
  }
  await pressButton(page, 'Submit');
  await expect(page.getByTestId('verdict')).toContainText(isCorrect ? 'Correct' : 'Wrong');
}

/** Opens one question by its address and submits the choice `key`. */
export async function answerStandaloneQuestion(page, path, key) {
  await page.goto(path);
  await selectChoice(page, key);
  await pressButton(page, 'Submit');
}
