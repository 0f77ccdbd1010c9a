.row {
  display: grid;
  grid-template: 'label source' 'value value' / minmax(0, 1fr) auto;
  align-items: center;
  gap: 0 var(--mantine-spacing-sm);
  min-height: var(--target-size);
  padding: var(--mantine-spacing-xs) var(--mantine-spacing-md);
  break-inside: avoid;

  & + & {
    border-top: var(--border);
  }

  @media (min-width: 36em) {
    grid-template: 'label value source' / 8.5rem minmax(0, 1fr) auto;
  }
}

.value {
  grid-area: value;
  margin: 0;
  font-size: var(--mantine-font-size-lg);
  white-space: pre-line;
}

.source {
  display: flex;
  grid-area: source;
  margin: 0;
}
