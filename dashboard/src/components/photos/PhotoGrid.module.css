.grid {
  display: grid;
  grid: auto / auto-flow 45%;
  gap: var(--mantine-spacing-xs);
  overflow-x: auto;

  &[data-large-cover='true'] {
    grid: auto-flow / repeat(auto-fill, minmax(max(6rem, 30%), 1fr));
    overflow: visible;
  }
}

.tile {
  display: flex;
  flex-direction: column;
  align-items: stretch;
  overflow: hidden;
  border: var(--border);
  border-radius: var(--mantine-radius-md);
  background: var(--color-page);
  outline-offset: -2px;
  cursor: zoom-in;
  break-inside: avoid;

  [data-large-cover='true'] > &:first-child {
    grid-column: 1 / -1;
  }

  &:hover {
    border-color: var(--color-accent);
  }
}

.image {
  flex: 1 0 auto;
  aspect-ratio: 3 / 2;
}
