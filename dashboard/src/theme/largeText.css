/* A phone with text at 200% is about 10em wide. Spacing stops scaling, and every row may wrap. */
@media (width < 16em) {
  :root:root {
    --mantine-spacing-xs: 8px;
    --mantine-spacing-sm: 12px;
    --mantine-spacing-md: 12px;
    --mantine-spacing-lg: 16px;
    --target-size: 2rem;

    overflow-wrap: anywhere;
  }

  :is(main, [role='dialog']) .mantine-Group-root {
    flex-wrap: wrap;

    & > * {
      max-width: 100%;
    }
  }

  :is(.mantine-Button-root, .mantine-Badge-root)[class] {
    height: auto;
    max-width: 100%;
    padding-block: var(--mantine-spacing-xxs);
  }

  .mantine-Button-root {
    align-content: center;
    min-height: var(--target-size);
  }

  .mantine-Button-section[data-position='left'] {
    display: none;
  }

  .mantine-Modal-header {
    position: static;
    align-items: start;
  }

  .mantine-Modal-close {
    width: 44px;
    min-width: 44px;
    height: 44px;
    min-height: 44px;
  }

  .mantine-List-root {
    padding-inline-start: 1.25rem;
  }

  .mantine-Button-label,
  .mantine-Badge-label {
    line-height: 1.2;
    white-space: normal;
  }
}
