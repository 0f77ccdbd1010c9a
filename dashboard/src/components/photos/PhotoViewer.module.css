.content {
  display: grid;
  grid-template: max-content 1fr / minmax(0, 1fr);
  border: none;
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
  grid-template: minmax(40dvh, 1fr) auto / minmax(0, 1fr);
  gap: var(--mantine-spacing-sm);
}

.viewport {
  contain: size;
  overflow: auto;
  cursor: zoom-in;

  &[data-zoomed] {
    cursor: zoom-out;
  }
}
