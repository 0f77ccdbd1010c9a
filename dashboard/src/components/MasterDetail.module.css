.master {
  max-height: 19rem;
}

@media (min-width: 62em) {
  .layout {
    grid-template-columns: clamp(17rem, 25%, 22rem) minmax(0, 1fr);
  }

  .master {
    position: sticky;
    top: var(--mantine-spacing-md);
    max-height: calc(100dvh - 10.5rem);
  }
}

.list {
  position: relative;
  margin: 0;
  padding: 0;
  overflow-y: auto;
  border: var(--border);
  border-radius: var(--mantine-radius-md);
  background: var(--color-card);
}

.item {
  display: flex;
  align-items: center;

  & + & {
    border-top: var(--border);
  }

  &:hover {
    background: var(--color-inset);
  }

  &[data-current] {
    background: color-mix(in srgb, var(--color-accent) 10%, var(--color-page));
    box-shadow: inset 4px 0 var(--color-accent);
  }
}

.itemButton {
  flex: 1;
  min-width: 0;
  padding: var(--mantine-spacing-sm) var(--mantine-spacing-xxs) var(--mantine-spacing-sm)
    var(--mantine-spacing-md);
  outline-offset: -2px;
  overflow-wrap: anywhere;
}
