.section {
  padding: var(--mantine-spacing-sm) var(--mantine-spacing-md);
  break-inside: avoid;

  & + & {
    border-top: var(--border);
  }
}

.fields {
  display: grid;
  grid-template-columns: minmax(0, min(42%, 14rem)) minmax(0, 1fr);
  gap: var(--mantine-spacing-xxs) var(--mantine-spacing-sm);
  margin: var(--mantine-spacing-xs) 0 0;

  @media (width < 16em) {
    grid-template-columns: minmax(0, 1fr);
  }

  & dt {
    color: var(--color-muted-text);
  }

  & dd {
    margin: 0;
    font-weight: 500;
    white-space: pre-line;
  }
}
