.panel {
  min-width: 0;
  padding: var(--mantine-spacing-md);
  overflow: clip;
  overflow-wrap: break-word;
  border: var(--border);
  border-radius: var(--mantine-radius-md);
  background: var(--color-card);

  @media (width < 16em) {
    overflow-wrap: anywhere;
  }

  &[data-flush] {
    padding: 0;
  }
}

.header {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: var(--mantine-spacing-xs);
  margin-bottom: var(--mantine-spacing-sm);

  [data-flush] > & {
    margin: 0;
    padding: var(--mantine-spacing-sm) var(--mantine-spacing-md);
    border-bottom: var(--border);
  }
}
