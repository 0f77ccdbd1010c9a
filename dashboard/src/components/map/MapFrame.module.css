.frame {
  position: relative;
  isolation: isolate;
  overflow: hidden;
  border: var(--border);
  border-radius: var(--mantine-radius-md);

  & .map {
    position: absolute;
    inset: 0;
    z-index: 0;
    background: none;
    font: inherit;
  }

  &:has(.map:focus-visible) {
    outline: 2px solid var(--color-accent);
  }

  & .map :global(.leaflet-tooltip) {
    border: var(--border);
    border-radius: var(--mantine-radius-sm);
    background: var(--color-page);
    box-shadow: none;
    color: var(--color-text);

    &::before {
      display: none;
    }
  }

  & .map :global(.leaflet-bar) {
    margin: var(--mantine-spacing-sm);
    overflow: hidden;
    border: var(--border);
    border-radius: var(--mantine-radius-md);
    box-shadow: none;

    & a {
      width: var(--target-size);
      height: var(--target-size);
      border-color: var(--color-border);
      outline-offset: -4px;
      background: var(--color-page);
      color: var(--color-text);
      font: var(--mantine-h2-font-size) / var(--target-size) var(--mantine-font-family);

      &:hover {
        background: var(--color-inset);
      }

      &[aria-disabled='true'] {
        color: var(--color-input-border);
      }
    }
  }
}

.scale {
  position: absolute;
  bottom: var(--mantine-spacing-sm);
  left: var(--mantine-spacing-sm);
  font-size: var(--mantine-font-size-xs);
}

.scaleBar {
  height: 6px;
  border: 1.5px solid var(--color-text);
  border-top: 0;
}

.pin {
  display: grid;
  place-items: center;
  width: 100%;
  height: 100%;
  border: 2px solid var(--color-page);
  border-radius: 50%;
  /* The pin's own size does not scale with the text. */
  font-size: min(var(--mantine-font-size-xs), 14px);
  font-weight: 700;
}
