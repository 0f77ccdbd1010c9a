.navbar {
  padding: var(--mantine-spacing-sm);
  overflow-y: auto;
  background: var(--color-card);
}

.burger {
  display: grid;
  place-items: center;
  width: var(--target-size);
  height: var(--target-size);
}

.skipLink {
  position: absolute;
  inset: var(--mantine-spacing-sm) var(--mantine-spacing-sm) auto;
  padding: var(--mantine-spacing-sm);
  border-radius: var(--mantine-radius-md);
  background: var(--color-accent);
  color: var(--color-on-accent);
  font-weight: 600;

  &:not(:focus) {
    translate: 0 -200%;
  }
}

/* With large text on a phone, the name would push the menu button off the screen. */
@media (width < 16em) {
  .brandName {
    width: 0;
    overflow: hidden;
    white-space: nowrap;
  }
}
