.columns {
  @media (min-width: 75em) {
    grid-template-columns: minmax(0, 1fr) clamp(24rem, 37%, 32rem);
  }
}
