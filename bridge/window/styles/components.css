.icon {
  flex: none;
  width: 22px;
  height: 22px;
  fill: currentColor;
}

.card {
  border-radius: var(--radius-section);
  background: var(--color-surface);
}

.banner {
  margin-top: 18px;
}

.section-title,
.section-footer {
  color: var(--color-textMuted);
  font-size: 0.8125rem;
  font-weight: 400;
}

.section-title {
  margin: 22px 16px 7px;
  text-transform: uppercase;
}

.section-footer {
  margin: 8px 16px 0;
}

.row {
  position: relative;
  display: flex;
  align-items: center;
  gap: 12px;
  min-height: 48px;
  padding: 5px 16px;
}

.row.padded {
  padding-block: 14px;
}

.row + .row:not(.card)::before {
  content: '';
  position: absolute;
  inset: 0 0 auto 16px;
  border-top: 1px solid var(--color-separator);
}

.row-text {
  flex: 1;
  min-width: 0;
  overflow-wrap: anywhere;
}

.actions {
  display: flex;
  gap: 12px;
}

.pill {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  gap: 7px;
  min-height: 44px;
  padding: 0 16px;
  border: 1px solid var(--color-border);
  border-radius: 22px;
  background: var(--color-surface);
  font-size: 1rem;
  font-weight: 500;
  white-space: nowrap;
}

.pill.primary {
  border-color: transparent;
  background: var(--color-tintFill);
  color: var(--color-onTintFill);
  font-weight: 600;
}

.dot {
  width: 10px;
  height: 10px;
  border-radius: 50%;
  background: currentColor;
}

dialog {
  width: 340px;
  margin: auto;
  padding: 22px 20px 20px;
  border: 0;
  border-radius: var(--radius-menu);
  background: var(--color-card);
  color: inherit;
  text-align: center;
  overflow-wrap: anywhere;
}

dialog::backdrop {
  background: var(--color-scrim);
}

dialog h2 {
  margin-bottom: 6px;
  font-size: inherit;
  font-weight: 600;
}

dialog .actions {
  margin-top: 20px;
}

dialog .pill {
  flex: 1;
}
