.grid {
  display: grid;
  gap: var(--mantine-spacing-xs);

  &[data-layout='row'] {
    grid: auto / auto-flow clamp(45%, 9rem, 80%);
    overflow-x: auto;
  }

  &[data-layout='grid'] {
    grid: auto-flow / repeat(auto-fill, minmax(max(7rem, 22%), 1fr));
  }

  &[data-layout='cover'] {
    grid: auto-flow / repeat(auto-fill, minmax(max(6rem, 30%), 1fr));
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

  [data-layout='cover'] > &:first-child {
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
