import { parseMarkup, type InlineSpan, type MarkupBlock } from '@/study/content/parseMarkup';

import { escapeHtml, renderElement } from './elements';

const OPENING_PUNCTUATION = /[(“‘]+$/;
const CLOSING_PUNCTUATION = /^(?:th\b|[.,;:!?)’”%-])+/;

/** The page typesets each element that has a data-tex attribute. */
function renderTex(tex: string, displayMode: boolean): string {
  return renderElement('span', { 'data-tex': displayMode ? 'display' : 'inline' }, escapeHtml(tex));
}

function matchText(span: InlineSpan | undefined, pattern: RegExp): string {
  return span?.kind === 'text' ? (span.content.match(pattern)?.[0] ?? '') : '';
}

/** A line can break on either side of a formula, so adjacent punctuation moves into its span. */
function renderSpan(span: InlineSpan, previous?: InlineSpan, next?: InlineSpan): string {
  if (span.kind === 'math') {
    return renderElement(
      'span',
      { class: 'no-break' },
      escapeHtml(matchText(previous, OPENING_PUNCTUATION)),
      renderTex(span.content, false),
      escapeHtml(matchText(next, CLOSING_PUNCTUATION)),
    );
  }
  let text = span.content;
  if (previous?.kind === 'math') {
    text = text.replace(CLOSING_PUNCTUATION, '');
  }
  if (next?.kind === 'math') {
    text = text.replace(OPENING_PUNCTUATION, '');
  }
  return escapeHtml(text);
}

function renderSpans(tagName: string, spans: InlineSpan[], className?: string): string {
  const children = spans.map((span, index) => {
    const html = renderSpan(span, spans[index - 1], spans[index + 1]);
    return span.bold ? renderElement('strong', {}, html) : html;
  });
  return renderElement(tagName, { class: className }, ...children);
}

function renderTableRow(cellTagName: 'th' | 'td', cells: InlineSpan[][]): string {
  return renderElement('tr', {}, ...cells.map((cell) => renderSpans(cellTagName, cell)));
}

function renderBlock(block: MarkupBlock): string {
  switch (block.kind) {
    case 'paragraph':
      return renderSpans('p', block.spans);
    case 'heading':
      return renderSpans('h2', block.spans);
    case 'callout':
      return renderSpans('p', block.spans, 'callout');
    case 'formula':
      return renderElement('div', { class: 'formula' }, renderTex(block.tex, true));
    case 'list': {
      const items = block.items.map((item) => renderSpans('li', item));
      return renderElement(block.ordered ? 'ol' : 'ul', {}, ...items);
    }
    case 'table': {
      const rows = block.rows.map((row) => renderTableRow('td', row));
      const table = renderElement('table', {}, renderTableRow('th', block.header), ...rows);
      return renderElement('div', {}, table);
    }
  }
}

export function renderMarkup(markup: string, className = ''): string {
  const blocks = parseMarkup(markup).map(renderBlock);
  return renderElement('div', { class: `markup ${className}` }, ...blocks);
}
