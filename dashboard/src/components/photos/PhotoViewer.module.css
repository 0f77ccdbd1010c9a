.content {
  display: flex;
  flex-direction: column;
  color: var(--color-text);
  color-scheme: dark;
}

.close {
  color: inherit;

  &:hover {
    background: var(--color-inset);
  }
}

.body {
  display: grid;
  flex: 1;
  grid-template: minmax(0, 1fr) auto / minmax(0, 1fr);
  gap: var(--mantine-spacing-sm);
  min-height: 0;
}

.viewport {
  overflow: auto;
  cursor: zoom-in;

  &[data-zoomed] {
    cursor: zoom-out;
  }
}
