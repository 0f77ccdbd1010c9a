.row {
  display: flex;
  align-items: center;
  gap: var(--mantine-spacing-sm);
  min-height: 4rem;
  padding: var(--mantine-spacing-xs) var(--mantine-spacing-sm);
  border: var(--border);
  border-radius: var(--mantine-radius-md);
  background: var(--color-page);
  color: inherit;
  text-decoration: none;

  @media (width < 16em) {
    & > svg {
      display: none;
    }
  }

  &:hover {
    border-color: var(--color-accent);
  }

  &:active {
    background: var(--color-inset);
  }
}
