.input {
  padding-right: var(--mantine-spacing-xl);
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;

  &[data-active],
  &:has(option:checked:not([value=''])) {
    border-color: var(--color-accent);
    background: color-mix(in srgb, var(--color-accent) 10%, var(--color-page));
    font-weight: 600;
  }
}
