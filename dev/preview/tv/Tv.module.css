.tv {
  width: min(100%, 88vh);
  margin-inline: auto;
}

.screen {
  display: block;
  border: 6px solid #000;
  border-radius: 12px;
  background: linear-gradient(150deg, var(--accentSurface), var(--tabBar) 55%);
  box-shadow: 0 0 0 2px var(--divider);
  color: var(--accent);
  fill: var(--text);
  font:
    17px var(--semiBold),
    sans-serif;
  font-variant-numeric: tabular-nums;
  user-select: none;
}

.screen text {
  dominant-baseline: central;
}

.stand {
  width: 28%;
  height: 12px;
  margin: 2px auto 0;
  background: var(--divider);
  clip-path: polygon(38% 0, 62% 0, 64% 60%, 100% 70%, 100% 100%, 0 100%, 0 70%, 36% 60%);
}

.title {
  font:
    28px var(--extraBold),
    sans-serif;
}

.connection,
.reportCount {
  fill: var(--secondaryText);
  font-size: 19px;
  text-anchor: end;
}

.connectionDot {
  fill: var(--outline);
}

.screen[data-connection='connected'] :is(.connection, .connectionDot) {
  fill: var(--accent);
}

.screen:not([data-connection='connected']) .testers {
  opacity: 0.55;
}

.bytes {
  fill: var(--secondaryText);
  font: 19px monospace;
}

.card {
  fill: var(--surface);
  stroke: var(--divider);
}

.recess {
  fill: var(--background);
  stroke: var(--divider);
  stroke-width: 2;
}

.track {
  fill: var(--divider);
}

.value,
.triggerLabel,
.rowLabel {
  fill: var(--secondaryText);
}

.value,
.indicatorLabel,
.click text {
  text-anchor: middle;
}

.stick[data-active='true'] :is(.recess, .indicatorFace) {
  stroke: var(--accent);
}

.stick[data-active='true'] .value {
  fill: var(--accent);
}

.indicatorFace {
  fill: var(--raisedSurface);
  stroke: var(--outline);
  stroke-width: 1.5;
}

.indicator[data-pressed='true'] .indicatorFace {
  fill: currentColor;
  stroke: currentColor;
  filter: drop-shadow(0 0 10px currentColor);
}

.indicator[data-pressed='true'] .indicatorLabel {
  fill: var(--background);
}

.flash {
  fill: currentColor;
  animation: fadeOut 300ms ease-out forwards;
}

.arrow {
  fill: var(--outline);
}

.arrow[data-pressed='true'] {
  fill: var(--accent);
  filter: drop-shadow(0 0 8px var(--accent));
}

.list {
  transition: translate 120ms ease-out;
}

.pointer {
  stroke: var(--background);
  stroke-linejoin: round;
  stroke-width: 2;
}

.pointer[data-pressed='true'] {
  fill: var(--accent);
}

.click {
  fill: var(--accent);
  animation: fadeOut 700ms ease-in forwards;
}

.click circle {
  fill-opacity: 0.35;
}

@keyframes fadeOut {
  to {
    opacity: 0;
  }
}
