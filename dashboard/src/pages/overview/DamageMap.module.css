.legend,
.callout {
  position: absolute;
  padding: var(--mantine-spacing-xs) var(--mantine-spacing-sm);
  border: var(--border);
  border-radius: var(--mantine-radius-md);
  background: var(--color-page);
}

.legend {
  bottom: var(--mantine-spacing-sm);
  display: flex;
  flex-wrap: wrap;
  gap: 0 var(--mantine-spacing-sm);
  margin-inline: var(--mantine-spacing-sm);
  font-size: var(--mantine-font-size-xs);
  pointer-events: none;
}

.callout {
  top: var(--mantine-spacing-sm);
  left: 50%;
  translate: -50%;

  &[role='tooltip'] {
    pointer-events: none;
  }
}

.fitButton {
  position: absolute;
  top: var(--mantine-spacing-sm);
  right: var(--mantine-spacing-sm);
}
