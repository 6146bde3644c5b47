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
