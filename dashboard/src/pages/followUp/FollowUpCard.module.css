.card {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(clamp(40%, 13rem, 100%), 1fr));
  align-items: center;
  gap: var(--mantine-spacing-xs) var(--mantine-spacing-md);
  padding: var(--mantine-spacing-sm) var(--mantine-spacing-md);
  border: var(--border);
  border-left: 4px solid var(--color-input-border);
  border-radius: var(--mantine-radius-md);
  background: var(--color-card);
  overflow-wrap: anywhere;

  &[data-urgent] {
    border-left-color: var(--color-error);
  }

  &[data-status='resolved'] {
    border-left-color: var(--color-success);
  }

  @media (min-width: 75em) {
    grid-template-columns: 4fr 5fr 4fr 7fr;
  }
}
