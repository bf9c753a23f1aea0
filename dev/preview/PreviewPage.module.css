.page {
  display: flex;
  flex: 1;
  flex-direction: column;
  min-width: 0;
  padding: 16px 24px 0;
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
  width: 100%;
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
  flex: 1;
  grid-template: 'phone tv' min-content 'phone panel' minmax(180px, 1fr) / auto minmax(0, 1fr);
  min-height: 0;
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

/* Scrolls by itself, so that the phone and the TV stay in view. */
.panelArea {
  grid-area: panel;
  align-self: stretch;
  overflow-y: auto;
  scrollbar-width: thin;
}

@media (width < 1000px) {
  .stage,
  .stage[data-landscape='true'] {
    flex: none;
    grid-template: 'phone' 'tv' 'panel' / minmax(0, 1fr);
  }
}
