header {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 12px;
}

header .row-text {
  flex-basis: 240px;
}

header .actions {
  gap: 8px;
}

.address {
  white-space: nowrap;
  user-select: all;
}

.pairing-request {
  flex-wrap: wrap;
  justify-content: flex-end;
  box-shadow: inset 0 0 0 1.5px var(--color-tint);
}

.pairing-request .row-text {
  flex-basis: 200px;
}

.pairing-request .pill:not(.primary) {
  background: var(--color-card);
}

.picker {
  padding-block: 2px;
  white-space: nowrap;
}

.picker select {
  flex: 1;
  min-width: 0;
  padding-right: 32px;
  border-radius: 6px;
  appearance: none;
  color: var(--color-textMuted);
  text-align-last: right;
  text-overflow: ellipsis;
  outline-offset: -2px;
}

.picker option {
  background: var(--color-card);
  color: var(--color-textPrimary);
}

.picker .icon {
  position: absolute;
  right: 16px;
  pointer-events: none;
}

.picker select:disabled {
  padding-right: 0;
  opacity: 1;
  cursor: default;
}

.picker select:disabled + .icon {
  display: none;
}

/* Half a row shows below the sixth, as a sign that the list scrolls. */
.activity-list {
  max-height: calc(6.5 * 48px);
  overflow-y: auto;
  border-radius: inherit;
  scrollbar-width: thin;
}

.activity-row {
  flex-wrap: wrap;
  row-gap: 0;
  font-variant-numeric: tabular-nums;
}

.activity-row time {
  font-size: 0.8125rem;
}

.activity-row code {
  width: 9.5ch;
}

.activity-row .row-text {
  flex-basis: 160px;
}

footer {
  margin: 28px 16px 0;
  text-align: center;
  text-wrap: balance;
}

.stopped-screen {
  display: grid;
  place-content: center;
  justify-items: center;
  gap: 10px;
  min-height: 80vh;
  text-align: center;
}

.stopped-screen p {
  max-width: 400px;
  text-wrap: balance;
}

/* Bundled as a data URL, because the bridge can no longer serve it when this screen appears. */
.app-icon {
  width: 88px;
  height: 88px;
  margin-bottom: 14px;
  border-radius: var(--radius-menu);
  background: url('../../../assets/icon.svg') center / cover;
  box-shadow: 0 0 0 1px var(--color-separator);
}
