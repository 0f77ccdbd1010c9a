.dropzone {
  border: 2px dashed var(--color-input-border);
  border-radius: var(--mantine-radius-md);
  background: var(--color-card);

  &[data-accept] {
    border-color: var(--color-accent);
    background: color-mix(in srgb, var(--color-accent) 10%, var(--color-page));
  }
}

.workspace[data-accept] {
  border-radius: var(--mantine-radius-md);
  outline: 2px dashed var(--color-accent);
  outline-offset: 4px;
}

.columns {
  @media (width >= 70em) {
    grid-template-columns: minmax(0, 1fr) min(24rem, 40%);
  }
}

.statusBar {
  padding: var(--mantine-spacing-sm) var(--mantine-spacing-md);
  border: var(--border);
  border-radius: var(--mantine-radius-md);
  background: var(--color-page);
  box-shadow: var(--mantine-shadow-md);

  /* With large text in a small window, it would cover the photos. */
  @media (height >= 26em) {
    position: sticky;
    bottom: var(--mantine-spacing-xs);
    z-index: 2;
  }
}

.map {
  position: sticky;
  top: var(--mantine-spacing-md);
}

.preview {
  display: block;
  width: 100%;
  height: min(17.5rem, 35vh);
  object-fit: contain;
  border-radius: var(--mantine-radius-md);
  background: var(--color-inset);
}

.row {
  position: relative;
  padding: var(--mantine-spacing-sm) var(--mantine-spacing-md);
  list-style: none;

  & + & {
    border-top: var(--border);
  }
}
