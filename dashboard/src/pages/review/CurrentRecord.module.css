.toolbar {
  margin-block: calc(-1 * var(--mantine-spacing-xs));
  padding-block: var(--mantine-spacing-xs);
  background: var(--color-page);
  overflow-wrap: anywhere;

  @media (min-width: 48em) {
    position: sticky;
    top: 0;
    z-index: 1;
  }
}
