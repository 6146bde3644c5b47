import { catalog } from '@/services/catalog';

import { expect, test } from './fixtures';
import {
  answerStandaloneQuestion,
  getVisibleText,
  openTab,
  pressButton,
  pressDialogButton,
} from './studyActions';

const QUESTION_PATH = '/question/linear-programming-01';

test('acceptance 1: a fresh install shows nine subjects and no history', async ({ page }) => {
  await page.goto('/');
  await expect(getVisibleText(page, 'Answer a few questions to see weak topics')).toBeVisible();
  await expect(page.getByRole('button')).toHaveText(
    catalog.subjects.map((subject) => subject.title),
  );
  await expect(getVisibleText(page, 'Continue')).toHaveCount(0);
});

test('the Continue card opens the last opened topic', async ({ page }) => {
  await page.goto('/topic/limits');
  await pressButton(page, 'Back');
  await page.getByRole('button', { name: 'Continue Limits' }).click();
  await expect(page).toHaveURL('/topic/limits');
});

test('acceptance 11: "Reset progress" empties Progress and the Review List', async ({ page }) => {
  await answerStandaloneQuestion(page, QUESTION_PATH, 'A');
  await pressButton(page, 'Flag');
  await page.goto('/progress');
  await expect(page.getByLabel('To review: 1')).toBeVisible();

  await openTab(page, 'Settings');
  await page.getByRole('button', { name: 'Reset progress' }).click();
  await pressDialogButton(page, 'Reset');

  await openTab(page, 'Progress');
  await expect(getVisibleText(page, 'No data yet')).toBeVisible();
  await page.goto('/review');
  await expect(getVisibleText(page, 'Nothing to review')).toBeVisible();
});

test('removing a question from the Review List can be undone', async ({ page }) => {
  await answerStandaloneQuestion(page, QUESTION_PATH, 'A');
  await page.goto('/review');
  await pressButton(page, 'Remove Largest value over a polygon');
  await expect(getVisibleText(page, 'Nothing to review')).toBeVisible();
  await pressButton(page, 'Undo');
  await expect(page.getByTestId('question-row')).toHaveCount(1);
});

test('settings survive a reload', async ({ page }) => {
  await page.goto('/settings');
  await page.getByRole('radio', { name: 'Dark' }).click();
  await pressButton(page, 'More decimal places');
  await page.reload();
  await expect(page.getByRole('radio', { name: 'Dark' })).toBeChecked();
  await expect(getVisibleText(page, 'Pi shows as 3.14159')).toBeVisible();
});

test('corrupt data leaves content usable, and is kept until "Reset local data"', async ({
  page,
}) => {
  const readStoredAttempts = () =>
    page.evaluate(() => localStorage.getItem('slopewise:attempts:0'));
  await page.goto('/');
  await expect(getVisibleText(page, 'Subjects')).toBeVisible();
  await page.evaluate(() => localStorage.setItem('slopewise:attempts:0', 'corrupt'));

  await answerStandaloneQuestion(page, QUESTION_PATH, 'C');
  await pressButton(page, 'Done');
  await expect(getVisibleText(page, 'Progress could not be loaded')).toBeVisible();
  expect(await readStoredAttempts()).toBe('corrupt');

  await pressButton(page, 'Reset local data');
  await pressDialogButton(page, 'Reset');
  await expect.poll(readStoredAttempts).toContain('linear-programming-01');
});

test('a failed write shows an inline error and keeps the answer in memory', async ({ page }) => {
  await answerStandaloneQuestion(page, `${QUESTION_PATH}?fail=writes`, 'C');
  await expect(page.getByRole('alert')).toContainText('Could not save');
  await pressButton(page, 'Done');
  await openTab(page, 'Progress');
  await expect(page.getByLabel('Attempts: 1')).toBeVisible();
});
