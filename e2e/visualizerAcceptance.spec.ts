import { expect, test } from './fixtures';
import { pressButton, pressDialogButton } from './studyActions';
import { captureCanvas, editField, getEditButton, openVisualizer } from './visualizerActions';

const THUMB_SIZE = 22;
const MAX_B = 5;

test('acceptance 2: dragging b from 1 to 3 redraws the curve and the readout throughout', async ({
  page,
}) => {
  await openVisualizer(page, 'function-plot', { values: { a: 2, x0: 0.8 } });
  const track = await page.getByRole('slider', { name: 'b', exact: true }).boundingBox();
  const getThumbX = (b) => track.x + THUMB_SIZE / 2 + ((track.width - THUMB_SIZE) * b) / MAX_B;
  const thumbY = track.y + track.height / 2;
  const images = new Set([await captureCanvas(page)]);

  await page.mouse.move(getThumbX(1), thumbY);
  await page.mouse.down();
  for (const b of [1.5, 2, 3]) {
    await page.mouse.move(getThumbX(b), thumbY, { steps: 5 });
    await expect(page.getByTestId('readout')).toContainText((2 * Math.sin(b * 0.8)).toFixed(4));
    await expect(page.getByRole('button', { name: `Edit b: ${b}`, exact: true })).toBeVisible();
    images.add(await captureCanvas(page));
  }

  expect(images.size).toBe(4);
});

test('acceptance 3: an invalid expression shows an error and keeps the graph', async ({ page }) => {
  await openVisualizer(page, 'function-plot');
  const imageBefore = await captureCanvas(page);

  await editField(page, 'f(x)', 'sin(x');

  await expect(page.getByRole('alert')).toHaveText('Missing ")" after "sin(x"');
  expect(await captureCanvas(page)).toBe(imageBefore);
});

test('acceptance 4: bisection refuses x²+1 on [−1, 1]', async ({ page }) => {
  await openVisualizer(page, 'bisection');
  await editField(page, 'f(x)', 'x²+1');
  await editField(page, 'a', '−1');
  await editField(page, 'b', '1');

  await expect(page.getByTestId('readout')).toContainText('Interval does not bracket a root');
});

test('acceptance 5: Newton–Raphson finds 1.4142 in five iterations, with its table', async ({
  page,
}) => {
  await openVisualizer(page, 'newton-raphson', { expr: 'x' });
  await editField(page, 'f(x)', 'x²−2');
  await editField(page, 'x₀', '1');
  await pressButton(page, 'Play');

  await expect(page.getByRole('group', { name: 'Steps' })).toContainText('At x₁ = 1.5000');
  await expect(page.getByTestId('readout')).toContainText(/1\.4142Root.*5Iterations/);
  await expect(page.getByRole('table', { name: 'Iteration table' }).getByRole('row')).toHaveCount(
    6,
  );
});

test('acceptance 6: [[1, 2], [2, 4]] is singular', async ({ page }) => {
  await openVisualizer(page, 'matrix');
  await editField(page, 'Row 1, column 1', '1');
  await editField(page, 'Row 1, column 2', '2');
  await editField(page, 'Row 2, column 1', '2');
  await editField(page, 'Row 2, column 2', '4');

  await expect(page.getByTestId('readout')).toContainText(/^0(\.0000)?det/i);
  await expect(page.getByTestId('readout')).toContainText('Singular – no inverse');
});

test.describe('acceptance 12', () => {
  async function savePreset(page, name) {
    await openVisualizer(page, 'function-plot', { expr: 'a·cos(x)', values: { a: 2.5 } });
    await pressButton(page, 'Save preset');
    await page.getByRole('textbox', { name: 'Preset name' }).fill(name);
    await pressDialogButton(page, 'Save');
  }

  test('a 41-character preset name is rejected', async ({ page }) => {
    await savePreset(page, 'n'.repeat(41));

    await expect(page.getByText('Use 40 characters or fewer')).toBeVisible();
    await expect(page.getByRole('button', { name: /^Load/ })).toHaveCount(0);
  });

  test('a 10-character name saves, and its preset loads after a restart', async ({ page }) => {
    await savePreset(page, 'Tall waves');
    await openVisualizer(page, 'function-plot');
    await pressButton(page, 'Save preset');
    await pressDialogButton(page, 'Load Tall waves');

    await expect(getEditButton(page, 'a')).toHaveText('2.5');
    await expect(getEditButton(page, 'f(x)')).toContainText('a·cos(x)');
  });

  for (const name of ['<img src=x>', '$\\frac']) {
    test(`a preset named ${name} is plain text, and can be deleted`, async ({ page }) => {
      await savePreset(page, name);
      await expect(page.getByText(name)).toBeVisible();
      await pressDialogButton(page, `Delete ${name}`);
      await expect(page.getByText(name)).toHaveCount(0);
    });
  }
});
