.trigger {
  position: relative;
  display: inline-flex;
  align-items: center;
  gap: 0.25em;
  border-radius: var(--mantine-radius-sm);
  font: inherit;
  letter-spacing: inherit;
  text-transform: inherit;

  &:hover {
    color: var(--color-accent);
  }

  &::after {
    content: '';
    position: absolute;
    inset: calc((100% - var(--target-size)) / 2) 0;
  }

  & > svg {
    color: var(--color-muted-text);
    font-size: max(0.7em, var(--mantine-font-size-sm));
  }
}

.dropdown {
  max-height: 70vh;
  overflow-y: auto;
  overflow-wrap: anywhere;
}
