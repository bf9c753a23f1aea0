.frame {
  position: relative;
  width: 360px;
  height: clamp(568px, 100vh - 164px, 780px);
  overflow: hidden;
  border: 10px solid #000;
  border-radius: 32px;
  box-shadow: 0 0 0 2px var(--divider);
}

.frame[data-landscape='true'] {
  width: clamp(640px, 50vw, 800px);
  height: 360px;
}

.screen {
  width: 100%;
  height: 100%;
  border: 0;
}

.cover {
  position: absolute;
  inset: 0;
  display: flex;
  flex-direction: column;
  align-items: center;
  justify-content: center;
  gap: 16px;
  border: 0;
  background: var(--surface);
  color: var(--secondaryText);
  font: inherit;
}

button.cover {
  cursor: pointer;
}

.appIcon {
  display: flex;
  padding: 16px;
  border-radius: 20px;
  background: var(--accent);
}

.notification {
  position: absolute;
  inset: 16px 16px auto;
  padding: 16px;
  border-radius: 16px;
  background: var(--divider);
  color: var(--text);
  text-align: left;
}
