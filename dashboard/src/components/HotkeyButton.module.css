.section {
  & kbd {
    min-width: 1.25rem;
    border: 1px solid color-mix(in srgb, currentColor 40%, transparent);
    border-radius: var(--mantine-radius-sm);
    font: 600 var(--mantine-font-size-xs) / 1.125rem var(--mantine-font-family);
  }

  @media (hover: none), (max-width: 36em) {
    &:has(kbd) {
      display: none;
    }
  }
}
