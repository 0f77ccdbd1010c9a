.scrollContainer {
  position: relative;
  overflow-x: auto;
  outline-offset: -2px;
}

.sortButton {
  display: inline-flex;
  align-items: center;
  gap: var(--mantine-spacing-xxs);
  margin-block: calc(-1 * var(--mantine-spacing-xs));
  min-height: var(--target-size);
  font: inherit;

  &:hover,
  [aria-sort] > & {
    color: var(--color-text);
  }
}
