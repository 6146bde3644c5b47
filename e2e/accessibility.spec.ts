import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';

import { expect, test } from './fixtures';
import {
  getFormulaPage,
  getVisibleText,
  openTab,
  pressButton,
  pressDialogButton,
  selectChoice,
  typeAnswer,
} from './studyActions';
import { openVisualizer } from './visualizerActions';

const FAILING_IMPACTS = ['serious', 'critical'];

/** A soft assertion, so that one run reports every screen of a flow. */
async function expectAccessible(page: Page, screenName: string): Promise<void> {
  const { violations } = await new AxeBuilder({ page })
    .options({ resultTypes: ['violations'] })
    .analyze();
  const faults = violations
    .filter(({ impact }) => FAILING_IMPACTS.includes(impact))
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
  expect.soft(faults, screenName).toEqual([]);
}

async function waitForFormulaPage(page: Page, title: string): Promise<void> {
  await getFormulaPage(page, title).locator('.markup').first().waitFor();
}

/** Contrast cannot be measured until the dialog has faded in. */
async function waitForDialog(page: Page): Promise<void> {
  await expect(page.getByTestId('modal-surface')).toHaveCSS('opacity', '1');
}

for (const colorScheme of ['light', 'dark'] as const) {
  test.describe(`axe finds no serious fault in the ${colorScheme} theme`, () => {
    test.use({ colorScheme });

    test('Home, a subject and a topic', async ({ page }) => {
      await page.goto('/?sample');
      await getVisibleText(page, 'Subjects').waitFor();
      await expectAccessible(page, 'Home');
      await pressButton(page, 'Calculus');
      await expectAccessible(page, 'Topic list');
      await page.getByRole('button', { name: /^Limits/ }).click();
      await waitForFormulaPage(page, 'Notes');
      await expectAccessible(page, 'Topic detail');
    });

    test('Progress, Practice and the Review List', async ({ page }) => {
      await page.goto('/progress?sample');
      await getVisibleText(page, 'Attempts by subject').waitFor();
      await expectAccessible(page, 'Progress');
      await openTab(page, 'Practice');
      await expectAccessible(page, 'Practice');
      await page.getByRole('button', { name: /^Review List/ }).click();
      await expectAccessible(page, 'Review List');
    });

    test('Settings with unreadable data, and About content', async ({ page }) => {
      await page.goto('/settings?fail=reads');
      await getVisibleText(page, 'Progress could not be loaded').waitFor();
      await expectAccessible(page, 'Settings');
      await pressButton(page, 'Reset local data');
      await waitForDialog(page);
      await expectAccessible(page, 'Confirmation');
      await pressDialogButton(page, 'Cancel');
      await page.getByRole('button', { name: /^About content/ }).click();
      await expectAccessible(page, 'About content');
    });

    test('a practice session', async ({ page }) => {
      await page.goto('/setup?questionIds=linear-programming-01');
      await page.getByRole('radio', { name: 'Timed', exact: true }).click();
      await expectAccessible(page, 'Practice setup');
      await pressButton(page, 'Start');
      await selectChoice(page, 'D');
      await expectAccessible(page, 'Question');
      await pressButton(page, 'Submit');
      await expectAccessible(page, 'Graded question');
      await pressButton(page, 'See solution');
      await waitForFormulaPage(page, 'Solution');
      await expectAccessible(page, 'Solution');
      await pressButton(page, 'See summary');
      await expectAccessible(page, 'Session summary');
    });

    test('the Exam Bank', async ({ page }) => {
      await page.goto('/exams?sample');
      await page.getByRole('checkbox', { name: '2025' }).click();
      await expectAccessible(page, 'Question list');
      await pressButton(page, 'Topic');
      await pressDialogButton(page, 'Calculus');
      await waitForDialog(page);
      await expectAccessible(page, 'Topic filter');
      await pressDialogButton(page, 'Done');
      await page.getByRole('radio', { name: 'Papers' }).click();
      await expectAccessible(page, 'Paper list');
    });

    test('a paper', async ({ page }) => {
      await page.goto('/paper/gate-2025-cs1');
      await getVisibleText(page, 'As in the exam').waitFor();
      await expectAccessible(page, 'Paper');
      await pressButton(page, 'Start paper');
      await pressButton(page, 'Question 3, not answered');
      await getFormulaPage(page, 'Question').getByRole('checkbox').first().waitFor();
      await selectChoice(page, 'A');
      await expectAccessible(page, 'Multi-select question');
      await pressButton(page, 'Question 12, not answered');
      await typeAnswer(page, '5');
      await expectAccessible(page, 'Numeric question with a figure');
      await pressButton(page, 'Hand in');
      await waitForDialog(page);
      await expectAccessible(page, 'Hand-in dialog');
      await pressDialogButton(page, 'Hand in');
      await expectAccessible(page, 'Paper review');
    });

    for (const visualizerId of ['newton-raphson', 'graph-editor']) {
      test(`each tab of ${visualizerId}`, async ({ page }) => {
        await openVisualizer(page, visualizerId);
        const tabs = page.getByRole('radiogroup', { name: 'Section' }).getByRole('radio');
        await expect(tabs).toHaveCount(3);
        for (const tab of await tabs.all()) {
          await tab.click();
          await expectAccessible(page, await tab.innerText());
        }
      });
    }

    test('a visualizer’s preset dialog and keypad', async ({ page }) => {
      await openVisualizer(page, 'function-plot');
      await pressButton(page, 'Save preset');
      await page.getByRole('textbox', { name: 'Preset name' }).fill('Sine');
      await pressDialogButton(page, 'Save');
      await waitForDialog(page);
      await expectAccessible(page, 'Preset dialog');
      await pressDialogButton(page, 'Close');
      await page
        .getByRole('button', { name: /^Edit / })
        .first()
        .click();
      await expectAccessible(page, 'Keypad');
    });
  });
}
