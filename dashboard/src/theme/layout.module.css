/* One column, until another class sets `grid-template-columns` for wide windows. */
.columns {
  display: grid;
  grid-auto-columns: minmax(0, 1fr);
  align-items: start;
  gap: var(--mantine-spacing-md);
}
