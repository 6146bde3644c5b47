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
  padding: 0 16px;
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
.no-break > .katex {
  white-space: normal;
}
.markup {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 8px;
  min-width: 0;
}
/* A block that is too wide scrolls sideways. The padding keeps tall symbols from being clipped. */
.markup > * {
  margin: 0;
  padding-block: 2px;
  overflow: auto hidden;
  scrollbar-width: thin;
}
.markup > h2 {
  margin-top: 16px;
  font-size: 1.125rem;
  line-height: 1.4;
}
.markup > ul,
.markup > ol {
  padding-left: 22px;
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
  padding: 6px;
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

/* Figures */
.figure {
  display: block;
  width: 100%;
  max-width: 400px;
  margin: 12px auto 0;
  overflow: visible;
}
.figure path {
  fill: none;
  stroke-linecap: round;
  stroke-linejoin: round;
}
.figure text {
  fill: var(--ink);
  font-size: 13px;
  text-anchor: middle;
  dominant-baseline: central;
}
.figure .line {
  stroke: var(--quiet);
  stroke-width: 1.3;
}
.figure .curve {
  stroke: var(--accent);
  stroke-width: 2.2;
}
.figure .dashed {
  stroke-width: 1.3;
  stroke-dasharray: 4 5;
}
.figure .region {
  fill: var(--accent);
  opacity: 0.2;
}
.figure .vertex {
  fill: var(--fill);
  stroke: var(--accent);
  stroke-width: 1.5;
}
.figure .point {
  fill: var(--accent);
  stroke: var(--accent);
  stroke-width: 2;
}
.figure .open {
  fill: var(--page);
}
.figure .outlined {
  stroke: var(--page);
  stroke-width: 5;
  stroke-linejoin: round;
  paint-order: stroke;
}
.figure .weight-background {
  fill: var(--page);
}
.figure .weight {
  fill: var(--yellow);
  font-weight: 600;
}
.figure .tick {
  fill: var(--quiet);
  font-size: 12px;
}
.figure .align-start {
  text-anchor: start;
}
.figure .align-end {
  text-anchor: end;
}

/* Questions */
.stem {
  font-size: 1rem;
}
.choices {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 12px;
  margin: 16px 0 4px;
}
.choice {
  position: relative;
  display: flex;
  align-items: center;
  min-height: 56px;
  padding: 8px 34px 8px 10px;
  border: 2px solid var(--tone, transparent);
  border-radius: 16px;
  background: var(--fill);
  -webkit-user-select: none;
  user-select: none;
}
.choice input {
  position: absolute;
  inset: -2px;
  width: calc(100% + 4px);
  height: calc(100% + 4px);
  margin: 0;
  border: 2px solid transparent;
  border-radius: 16px;
  background: none;
  -webkit-appearance: none;
  appearance: none;
}
.choice input:enabled:checked,
.choice input:enabled:active {
  border-color: var(--accent);
}
.choice input:focus-visible {
  outline: 2px solid var(--ink);
  outline-offset: 2px;
}
.badge {
  display: grid;
  flex: none;
  place-items: center;
  width: 1.75rem;
  height: 1.75rem;
  margin-right: 12px;
  border-radius: 50%;
  background: var(--page);
  font-size: 0.8125rem;
  font-weight: 600;
}
input[type='checkbox'] + .badge {
  border-radius: 8px;
}
input:checked + .badge {
  background: var(--accentFill);
  color: var(--onAccent);
}
.correct {
  --tone: var(--teal);
}
.wrong {
  --tone: var(--coral);
}
.missed {
  --tone: var(--yellow);
}
.verdict-word {
  position: absolute;
  top: -1px;
  right: 12px;
  padding: 0 8px;
  border-radius: 1rem;
  background: var(--tone);
  color: var(--page);
  font-size: 0.6875rem;
  font-weight: 600;
  transform: translateY(-50%);
}
.verdict-icon {
  position: absolute;
  right: 10px;
  width: 20px;
  height: 20px;
  border-radius: 50%;
  background: var(--tone);
  fill: none;
  stroke: var(--page);
  stroke-width: 2;
  stroke-linecap: round;
  stroke-linejoin: round;
}

/* Solutions */
.panel {
  margin-bottom: 18px;
  padding: 14px 16px 12px;
  border: 1px solid var(--tone);
  border-radius: 20px;
}
.panel h2 {
  margin: 0;
  color: var(--tone);
  font-size: inherit;
}
.panel .markup + .markup {
  margin-top: 6px;
}
.panel:last-child {
  margin-bottom: 0;
}
.caption {
  margin: 4px 0 0;
  color: var(--quiet);
  font-size: 0.8125rem;
}
.steps {
  margin: 0;
  padding: 0;
  list-style: none;
}
.step {
  display: grid;
  grid-template-columns: auto minmax(0, 1fr);
  margin-bottom: 18px;
}
.step .badge {
  background: var(--fill);
  color: var(--accent);
}
.step-formula {
  grid-column: 1 / -1;
  margin: 4px 0 0 20px;
}
