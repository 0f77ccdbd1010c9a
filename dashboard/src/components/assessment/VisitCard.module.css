.card {
  display: flex;
  flex-direction: column;
  gap: var(--mantine-spacing-xxs);
  min-width: 0;
  padding: var(--mantine-spacing-sm) var(--mantine-spacing-md);
  border: var(--border);
  border-radius: var(--mantine-radius-md);
  background: var(--color-page);
  overflow-wrap: anywhere;
  break-inside: avoid;

  &[data-primary] {
    border-color: var(--color-accent);
    background: color-mix(in srgb, var(--color-accent) 7%, var(--color-page));
  }
}
