.item {
  display: flex;
  align-items: center;
  gap: var(--mantine-spacing-sm);
  min-height: var(--target-size);
  padding: var(--mantine-spacing-xs) var(--mantine-spacing-sm);
  border-radius: var(--mantine-radius-md);
  color: inherit;
  font-weight: 500;
  text-decoration: none;

  &:hover {
    background: var(--color-inset);
  }

  &:active {
    background: var(--color-border);
  }

  &[aria-current] {
    background: color-mix(in srgb, var(--color-accent) 12%, var(--color-page));
    color: color-mix(in srgb, var(--color-accent) 85%, var(--color-text));
    font-weight: 600;
  }
}

.count {
  margin-left: auto;
  font-size: var(--mantine-font-size-sm);
  font-variant-numeric: tabular-nums;

  :not([aria-current]) > & {
    color: var(--color-muted-text);
  }
}
