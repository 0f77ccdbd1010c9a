.cards {
  display: grid;
  grid-template-columns: repeat(2, 1fr);
  gap: var(--mantine-spacing-sm);

  @media (max-width: 74.99em) {
    & > :first-child,
    & > :last-child {
      grid-column: span 2;
      order: -1;
    }
  }

  @media (width < 16em) {
    display: flex;
    flex-direction: column;
  }

  @media (min-width: 36em) {
    grid-template-columns: repeat(4, 1fr);
  }

  @media (min-width: 75em) {
    grid-template-columns: 1.35fr repeat(4, 1fr) 1.45fr;
  }
}
