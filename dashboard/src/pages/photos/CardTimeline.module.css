.stop {
  position: relative;
  display: grid;
  gap: var(--mantine-spacing-sm);
  grid-template-columns: 1.75rem minmax(0, 1fr);
  padding-bottom: var(--mantine-spacing-lg);
  scroll-margin: 5rem;

  &:not(:last-child)::before {
    content: '';
    position: absolute;
    inset: 2rem auto 0.25rem calc(0.875rem - 1px);
    border-left: 2px solid var(--color-border);
  }

  &:last-child {
    padding-bottom: 0;
  }
}

.marker {
  display: grid;
  place-items: center;
  height: 1.75rem;
  border-radius: 50%;
  font-size: var(--mantine-font-size-xs);
  font-weight: 700;
}

@media (width < 16em) {
  .stop {
    display: block;

    &::before {
      display: none;
    }
  }

  .marker {
    width: 1.75rem;
  }
}
