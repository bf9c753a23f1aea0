.page {
  flex: 1;
  min-width: 0;
  padding: 16px 24px 32px;
  overflow: auto;
  background: var(--background);
  color: var(--text);
  color-scheme: dark;
  font:
    13px/18px var(--medium),
    sans-serif;
}

.header,
.stage {
  max-width: 1560px;
  margin-inline: auto;
}

.header {
  display: flex;
  flex-wrap: wrap;
  align-items: baseline;
  column-gap: 16px;
  margin-bottom: 16px;
}

.header h1 {
  margin: 0;
  font:
    22px/30px var(--extraBold),
    sans-serif;
  letter-spacing: -0.3px;
}

.header p {
  margin: 0;
  color: var(--secondaryText);
}

.stage {
  display: grid;
  grid-template: 'phone tv' auto 'phone panel' 1fr / auto minmax(0, 1fr);
  align-items: start;
  gap: 20px 32px;
}

.stage[data-landscape='true'] {
  grid-template-areas: 'phone tv' 'panel panel';
}

.phoneArea {
  display: grid;
  grid-area: phone;
  justify-items: center;
  gap: 12px;
}

.tvArea {
  grid-area: tv;
}

.panelArea {
  grid-area: panel;
}

@media (width < 1000px) {
  .stage,
  .stage[data-landscape='true'] {
    grid-template: 'phone' 'tv' 'panel' / minmax(0, 1fr);
  }
}
