* {
  box-sizing: border-box;
  margin: 0;
  padding: 0;
}

body {
  background: var(--color-background);
  color: var(--color-textPrimary);
  font:
    1.0625rem/1.3 'Inter',
    sans-serif;
  -webkit-font-smoothing: antialiased;
}

main {
  max-width: 680px;
  margin: 0 auto;
  padding: 28px 24px;
}

h1 {
  font-size: 1.75rem;
  line-height: 1.2;
  letter-spacing: -0.02em;
}

code,
time {
  font-family: 'JetBrains Mono', monospace;
  white-space: nowrap;
}

code {
  color: var(--color-textPrimary);
  font-weight: 700;
}

button,
select {
  min-height: 44px;
  border: 0;
  background: none;
  font: inherit;
  cursor: pointer;
}

button {
  color: var(--color-tint);
}

button:hover {
  filter: brightness(1.1);
}

button:active {
  opacity: 0.6;
}

:focus-visible {
  outline: 2px solid var(--color-tint);
  outline-offset: 2px;
}

.subhead {
  font-size: 0.9375rem;
}

.caption {
  font-size: 0.8125rem;
}

.muted {
  color: var(--color-textMuted);
}

.tint {
  color: var(--color-tint);
}

.success {
  color: var(--color-success);
}

.warning {
  color: var(--color-warning);
}

.danger {
  color: var(--color-danger);
}
