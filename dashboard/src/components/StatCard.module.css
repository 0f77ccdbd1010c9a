.card {
  position: relative;
  padding: var(--mantine-spacing-sm) var(--mantine-spacing-sm) var(--mantine-spacing-sm)
    var(--mantine-spacing-md);
  border: var(--border);
  border-top-width: 4px;
  border-radius: var(--mantine-radius-md);
  background: var(--color-card);

  &:hover {
    background: var(--color-inset);
  }
}
