.actions {
  display: flex;
  flex-wrap: wrap;
  justify-content: flex-end;
  gap: var(--mantine-spacing-xs);
  margin: calc(-1 * var(--mantine-spacing-xxs)) calc(-1 * var(--mb-padding))
    calc(-1 * var(--mantine-spacing-sm));
  padding: var(--mantine-spacing-sm) var(--mb-padding);
  background: var(--color-page);

  @media (width < 24em) {
    & > * {
      flex-grow: 1;
    }
  }
}

/* In a shorter window, the buttons would leave too little room for the content. */
@media (height >= 30em) {
  .actions {
    position: sticky;
    z-index: 3;
    bottom: 0;
  }

  :global(.mantine-Modal-content):has(.actions) {
    scroll-padding-block: 5rem 8rem;
  }
}
