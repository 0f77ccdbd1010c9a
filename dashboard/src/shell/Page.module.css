@media (max-width: 36em) {
  .actions {
    flex: 1 1 auto;
    gap: var(--mantine-spacing-xs);

    & > :not(:global(.mantine-ActionIcon-root)) {
      flex-grow: 1;
    }
  }
}
