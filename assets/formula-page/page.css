/* The colour variables are the app's palette tokens, set by page.js. */
* {
  box-sizing: border-box;
  -webkit-tap-highlight-color: transparent;
}
html {
  overflow: hidden;
  font-size: calc(16px * var(--font-scale, 1));
  -webkit-text-size-adjust: 100%;
}
body {
  margin: 0;
  background: var(--page);
  color: var(--ink);
  font:
    0.9375rem/1.6 Poppins,
    sans-serif;
}
#content {
  display: flow-root;
  padding: 0.25rem 16px;
}
strong,
h2,
th {
  font-weight: 600;
}

/* Markup */
.katex {
  position: relative;
  font-size: 1.12em;
}
/* An inline formula wraps only if it is wider than a whole line, and never before its punctuation. */
.no-break {
  display: inline-block;
  white-space: nowrap;
}
.no-break .katex {
  white-space: normal;
}
.markup {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 8px;
  min-width: 0;
}
/*
 * A block that is too wide scrolls sideways. KaTeX's tall symbols and trailing subscripts extend
 * past their line, so the padding gives them room, and the negative margin keeps the spacing.
 */
.markup > * {
  margin: -0.25rem -2px;
  padding: 0.375rem 2px;
  overflow: auto hidden;
  scrollbar-width: thin;
}
/* Set by page.js. Positioned, so that a choice's input does not cover it and take the swipe. */
.scrollable {
  position: relative;
}
/* Phones hide scrollbars at rest, and a formula that is cut between two terms looks complete. */
.scrollable::after {
  content: 'Swipe for the rest ›';
  display: block;
  color: var(--accent);
  font-size: 0.6875rem;
  text-align: right;
}
.markup > h2 {
  margin-top: 16px;
  font-size: 1.125rem;
  line-height: 1.4;
}
.markup > ul,
.markup > ol {
  padding-left: 1.5rem;
}
.markup li + li {
  margin-top: 6px;
}
.markup li::marker {
  color: var(--accent);
  font-weight: 600;
}
.formula .katex-display {
  margin: 4px 0;
}
.markup > .callout {
  margin: 0;
  padding: 12px 14px;
  border-radius: 16px;
  background: var(--fill);
}
table {
  width: 100%;
  border-collapse: collapse;
  text-align: center;
}
th,
td {
  padding: 6px 4px;
}
td {
  border-bottom: 1px solid var(--outline);
}
th {
  background: var(--fill);
  font-size: 0.8125rem;
}
th:first-child {
  border-radius: 10px 0 0 10px;
}
th:last-child {
  border-radius: 0 10px 10px 0;
}
/* Content is written to fit 360 px. This keeps it whole on the smallest phones. */
@media (max-width: 359px) {
  .formula,
  table {
    font-size: 0.87em;
  }
}
