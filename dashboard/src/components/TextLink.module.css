.link {
  color: inherit;
  text-decoration: none;

  &:hover {
    color: var(--color-accent);
  }

  &:not([data-stretched]) {
    position: relative;

    &:hover {
      text-decoration: underline;
    }
  }

  &[data-stretched]::after {
    content: '';
    position: absolute;
    inset: 0;
  }
}
