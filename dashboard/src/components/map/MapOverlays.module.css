.legend,
.callout {
  position: absolute;
  padding: var(--mantine-spacing-xs) var(--mantine-spacing-sm);
  border: var(--border);
  border-radius: var(--mantine-radius-md);
  background: var(--color-page);
}

.legend {
  right: var(--mantine-spacing-sm);
  bottom: var(--mantine-spacing-sm);
  display: flex;
  flex-wrap: wrap;
  gap: 0 var(--mantine-spacing-sm);
  /* Leaves the bottom left corner to the scale bar. */
  max-width: calc(100% - 11rem);
  font-size: var(--mantine-font-size-xs);
  pointer-events: none;

  @media (width < 16em) {
    bottom: 2rem;
    left: var(--mantine-spacing-sm);
    max-width: none;
  }

  @media (min-width: 48em) {
    &[data-two-rows] {
      display: grid;
      grid-template-columns: repeat(4, auto);
    }
  }
}

.callout {
  top: var(--mantine-spacing-sm);
  inset-inline: 4.5rem;
  width: fit-content;
  margin-inline: auto;

  &[role='tooltip'] {
    pointer-events: none;
  }
}

.fitButton {
  position: absolute;
  top: var(--mantine-spacing-sm);
  right: var(--mantine-spacing-sm);
}
