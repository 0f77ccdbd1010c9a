.option {
  display: flex;
  align-items: center;
  gap: var(--mantine-spacing-sm);
  min-height: var(--target-size);
  padding: var(--mantine-spacing-xs) var(--mantine-spacing-sm);
  border: var(--border);
  color: var(--color-muted-text);

  &:hover {
    background: var(--color-inset);
  }

  &[data-checked] {
    border-color: var(--color-accent);
    background: color-mix(in srgb, var(--color-accent) 6%, var(--color-page));
    color: var(--color-accent);
  }
}

.indicator:not([data-checked]) {
  border-color: var(--color-input-border);
}
