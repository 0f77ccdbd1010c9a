.columns {
  @media (width >= 75em) {
    grid-template-columns: minmax(0, 1fr) 21rem;
  }
}

.summary {
  position: sticky;
  top: var(--mantine-spacing-md);
}

.target {
  padding: var(--mantine-spacing-xs) var(--mantine-spacing-md);
  border-bottom: var(--border);
}

.source {
  display: grid;
  align-items: center;
  gap: var(--mantine-spacing-xxs) var(--mantine-spacing-sm);
  grid-template-columns: minmax(0, 1fr);

  @media (width >= 48em) {
    grid-template-columns: 10rem repeat(2, minmax(0, 1fr));
  }
}

.values {
  margin: var(--mantine-spacing-xs) 0 var(--mantine-spacing-xxs);
  padding: var(--mantine-spacing-xxs) var(--mantine-spacing-sm);
  border: var(--border);
  border-radius: var(--mantine-radius-md);
  background: var(--color-page);

  @media (width >= 48em) {
    margin-left: calc(10rem + var(--mantine-spacing-sm));
  }
}

.value {
  display: grid;
  align-items: center;
  gap: var(--mantine-spacing-xxs) var(--mantine-spacing-sm);
  grid-template-columns: minmax(0, 1fr) auto minmax(8rem, 38%);
  padding: var(--mantine-spacing-xxs) 0;

  @media (width < 30em) {
    grid-template-columns: minmax(0, 1fr) auto;

    & > :last-child {
      grid-column: 1 / -1;
    }
  }
}
