.columns {
  @media (min-width: 75em) {
    grid-template-columns: minmax(0, 1fr) clamp(20rem, 31%, 28rem);

    &[data-narrow-first] {
      grid-template-columns: clamp(18rem, 30%, 28rem) minmax(0, 1fr);
    }
  }
}

.aside {
  position: sticky;
  top: var(--mantine-spacing-md);
}

.fields {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: var(--mantine-spacing-sm);

  @media (min-width: 24em) {
    grid-template-columns: repeat(2, minmax(0, 1fr));
  }

  @media (min-width: 62em) {
    grid-template-columns: repeat(4, minmax(0, 1fr));
  }

  /* Keeps a focused field clear of the action bar. */
  & :is(input, select, textarea) {
    scroll-margin-block: 6rem;
  }

  & :global(.mantine-Input-input):disabled {
    color: var(--color-muted-text);
    opacity: 1;
  }
}

.wideField {
  @media (min-width: 24em) {
    grid-column: span 2;
  }
}

.fullField {
  grid-column: 1 / -1;
}

.actionBar {
  position: sticky;
  z-index: 2;
  bottom: 0;
  margin-block: calc(-1 * var(--mantine-spacing-xs));
  padding-block: var(--mantine-spacing-xs);
  background: var(--color-page);

  @media (height < 24em) {
    position: static;
  }
}

.key {
  display: inline-block;
  min-width: 1.25rem;
  padding-inline: var(--mantine-spacing-xxs);
  border: 1px solid color-mix(in srgb, currentColor 40%, transparent);
  border-radius: var(--mantine-radius-sm);
  font: 600 var(--mantine-font-size-xs) / 1.125rem var(--mantine-font-family);
  text-align: center;
}

.findings {
  container-type: inline-size;
  display: flex;
  flex-wrap: wrap;
  gap: var(--mantine-spacing-xs);
}

.finding {
  position: relative;
  display: flex;
  flex: 1 0 auto;
  align-items: center;
  justify-content: center;
  gap: var(--mantine-spacing-xs);
  min-height: var(--target-size);
  padding-inline: var(--mantine-spacing-xs);
  border: 1px solid var(--color-input-border);
  border-radius: var(--mantine-radius-md);
  background: var(--color-page);
  font-weight: 600;

  /* Options that need several lines fill them equally. */
  @container (width < 45rem) {
    .findings:has(> :nth-child(6)) > & {
      min-width: 30%;
    }
  }

  @container (width < 28rem) {
    flex-basis: max(40%, 6rem);
    gap: var(--mantine-spacing-xxs);
    padding-inline: var(--mantine-spacing-xxs);
  }

  &:has([aria-invalid='true']) {
    border-color: var(--color-error);
  }

  &:has(:checked) {
    border-color: transparent;
    background: var(--finding-background);
    color: var(--finding-text);
  }

  &:has(:focus) {
    outline: 2px solid var(--color-accent);
    outline-offset: 2px;
  }

  & input {
    position: absolute;
    inset: 0;
    width: 100%;
    height: 100%;
    margin: 0;
    opacity: 0;
    cursor: pointer;
  }
}
