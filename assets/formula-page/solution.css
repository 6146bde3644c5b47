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
