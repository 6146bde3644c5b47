import katex from 'katex';

import { parseMarkup } from '@/study/content/parseMarkup';

const RAW_TEX = /[\\$^_{}]/;

export function findFormulaFaults(tex, displayMode) {
  try {
    katex.renderToString(tex, { displayMode, strict: 'error' });
    return [];
  } catch (error) {
    return [`${error.message} in: ${tex}`];
  }
}

export function findPlainTextFaults(text) {
  return /[\\$]|[\^_]\{/.test(text) ? [`TeX in plain text: ${text}`] : [];
}

function findSpanFaults(span) {
  if (span.kind === 'math') {
    return findFormulaFaults(span.content, false);
  }
  return RAW_TEX.test(span.content) ? [`TeX outside a formula: ${span.content}`] : [];
}

function findBlockFaults(block) {
  switch (block.kind) {
    case 'formula':
      return findFormulaFaults(block.tex, true);
    case 'list':
      return block.items.flat().flatMap(findSpanFaults);
    case 'table':
      if (block.rows.some((row) => row.length !== block.header.length)) {
        return ['Table rows differ in cell count'];
      }
      return [block.header, ...block.rows].flat(2).flatMap(findSpanFaults);
    default:
      return block.spans.flatMap(findSpanFaults);
  }
}

export function findMarkupFaults(markup) {
  return parseMarkup(markup).flatMap(findBlockFaults);
}
