import { renderElement } from '@/components/formula/html/elements';
import { renderMarkup } from '@/components/formula/html/renderMarkup';
import { renderQuestion } from '@/components/formula/html/renderQuestion';
import { renderSolution } from '@/components/formula/html/renderSolution';
import { catalog } from '@/services/catalog';
import type { Question } from '@/study/content/questionSchema';

import { expect, test } from './fixtures';
import { loadFormulaPage, sendHtml } from './formulaPageActions';

/** Items laid out at once. One round trip for each item would take a minute. */
const BATCH_SIZE = 25;

/** Selecting every choice makes the solution show every wrong-answer note. */
function joinAllChoiceKeys(question: Question): string {
  return question.type === 'numeric' ? '' : question.choices.map(({ key }) => key).join(',');
}

const CONTENT_KINDS = [
  {
    name: 'note',
    items: catalog.topics,
    renderItem: (topic) => renderMarkup(topic.notes.join('\n\n')),
  },
  {
    name: 'stem',
    items: catalog.questions,
    renderItem: (question) => renderQuestion(question),
  },
  {
    name: 'solution',
    items: catalog.questions,
    renderItem: (question) => renderSolution(question, joinAllChoiceKeys(question)),
  },
];

/** Runs in the page. Describes each block whose content is wider or taller than its box. */
async function listOverflows(): Promise<string[]> {
  // Forcing a layout starts the font loads that fonts.ready waits for.
  document.body.getBoundingClientRect();
  await document.fonts.ready;
  const overflows: string[] = [];
  for (const block of document.querySelectorAll('.markup > *')) {
    const excessWidth = block.scrollWidth - block.clientWidth;
    const excessHeight = block.scrollHeight - block.clientHeight;
    if (excessWidth > 0 || excessHeight > 0) {
      const source = (block.querySelector('annotation') ?? block).textContent.slice(0, 60);
      const itemId = block.closest('[id]').id;
      overflows.push(`${itemId}: ${excessWidth} px wide, ${excessHeight} px tall: ${source}`);
    }
  }
  return overflows;
}

test.use({ viewport: { width: 360, height: 740 } });
test.beforeEach(({ page }) => loadFormulaPage(page));

for (const { name, items, renderItem } of CONTENT_KINDS) {
  test(`no ${name} overflows at 360 px`, async ({ page }) => {
    const overflows: string[] = [];
    for (let startIndex = 0; startIndex < items.length; startIndex += BATCH_SIZE) {
      const batch = items.slice(startIndex, startIndex + BATCH_SIZE);
      const articles = batch.map((item) =>
        renderElement('article', { id: item.id }, renderItem(item)),
      );
      await sendHtml(page, articles.join(''));
      overflows.push(...(await page.evaluate(listOverflows)));
    }
    expect(overflows).toEqual([]);
  });
}

test('the check reports a formula that is too wide', async ({ page }) => {
  await sendHtml(page, renderMarkup(`$$${'x+'.repeat(60)}1$$`));
  expect(await page.evaluate(listOverflows)).toHaveLength(1);
});
