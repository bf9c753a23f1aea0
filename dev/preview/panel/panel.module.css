.panel {
  columns: 270px;
  column-gap: 16px;
}

.group {
  margin-bottom: 16px;
  padding: 16px;
  break-inside: avoid;
  border-radius: 20px;
  background: var(--surface);
}

.group h2 {
  margin: 0 0 4px;
  font:
    15px/22px var(--extraBold),
    sans-serif;
}

.row {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 8px;
  min-height: 32px;
}

.switch {
  display: flex;
  flex: none;
  width: 36px;
  padding: 2px;
  border: 2px solid var(--outline);
  border-radius: 999px;
  background: var(--raisedSurface);
  cursor: pointer;
}

.switch::before {
  width: 12px;
  height: 12px;
  border-radius: 50%;
  background: var(--secondaryText);
  content: '';
}

.switch[aria-checked='true'] {
  justify-content: flex-end;
  border-color: var(--accent);
  background: var(--accent);
}

.switch[aria-checked='true']::before {
  background: var(--onAccent);
}

.select,
.action {
  border: 0;
  background: var(--raisedSurface);
  color: var(--text);
  font:
    13px/18px var(--semiBold),
    sans-serif;
  cursor: pointer;
}

.select {
  width: 150px;
  height: 28px;
  padding-inline: 4px;
  border-radius: 8px;
  text-overflow: ellipsis;
}

.slider {
  width: 120px;
  margin-left: auto;
  accent-color: var(--accent);
}

.sliderValue {
  width: 32px;
  text-align: right;
}

.sliderValue,
.readout {
  color: var(--secondaryText);
  font-variant-numeric: tabular-nums;
}

.readout[data-active='true'] {
  color: var(--accent);
}

.actionRow {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}

.group .actionRow {
  margin-top: 8px;
}

.action {
  height: 32px;
  padding-inline: 14px;
  border-radius: 999px;
}

.action:enabled:hover {
  background: var(--divider);
}

.action:disabled,
.switch:disabled {
  opacity: 0.45;
  cursor: default;
}

.hint {
  margin: 0;
  color: var(--secondaryText);
}

.hint kbd {
  padding: 1px 6px;
  border: 1px solid var(--outline);
  border-radius: 6px;
  color: var(--text);
  font: inherit;
}
