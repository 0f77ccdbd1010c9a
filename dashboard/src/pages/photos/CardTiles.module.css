.tiles {
  display: grid;
  gap: var(--mantine-spacing-xs);
  grid-template-columns: repeat(auto-fill, minmax(clamp(min(5.5rem, 100%), 45%, 7.5rem), 1fr));
}

.tile {
  position: relative;
  display: grid;
}

.button {
  padding: 0;
  overflow: hidden;
  border: var(--border);
  border-radius: var(--mantine-radius-md);
  background: var(--color-page);
  color: inherit;
  font-size: var(--mantine-font-size-sm);

  &:enabled {
    cursor: pointer;
  }

  &:enabled:hover,
  .tile:has(:checked) & {
    border-color: var(--color-accent);
  }
}

.image {
  display: block;
  width: 100%;
  aspect-ratio: 3 / 2;
  object-fit: cover;
  background: var(--color-inset);

  [data-status='blocked'] & {
    opacity: 0.4;
  }
}

.caption {
  display: flex;
  align-items: center;
  justify-content: space-between;
  padding: var(--mantine-spacing-xxs) var(--mantine-spacing-xs);
}

.selector {
  position: absolute;
  display: grid;
  width: var(--target-size);
  height: var(--target-size);
  padding: var(--mantine-spacing-xs);
  cursor: pointer;

  & input {
    width: 1.125rem;
    height: 1.125rem;
    margin: 0;
    accent-color: var(--color-accent);
  }
}
