.grid {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(max(6rem, 30%), 1fr));
  gap: var(--mantine-spacing-xs);
}

.tile {
  display: flex;
  flex-direction: column;
  align-items: stretch;
  overflow: hidden;
  border: var(--border);
  border-radius: var(--mantine-radius-md);
  background: var(--color-page);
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
