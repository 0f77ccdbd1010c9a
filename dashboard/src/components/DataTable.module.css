.scrollContainer {
  position: relative;
  overflow-x: auto;
  outline-offset: -2px;
}

.sortButton {
  display: inline-flex;
  align-items: center;
  gap: var(--mantine-spacing-xxs);
  margin-block: calc(-1 * var(--mantine-spacing-xs));
  min-height: var(--target-size);
  font: inherit;

  &:hover,
  [aria-sort] > & {
    color: var(--color-text);
  }
}

.cell[data-align='right'] {
  text-align: right;
}

/* Text that breaks anywhere would otherwise shrink this column to a few letters. */
.cell:first-child {
  min-width: 9rem;
}

/* A stacked row has its first cell and its actions on one line, and labeled cells below. */
@media screen {
  .scrollContainer[data-stacked] {
    & :is(table, thead, tbody) {
      display: block;
    }

    & :is(thead, th):not(:has(.sortButton)),
    & td:is(:empty, :has(> div:only-child:empty)) {
      display: none;
    }

    & tr {
      display: flex;
      flex-wrap: wrap;
      column-gap: var(--mantine-spacing-sm);
      padding: var(--mantine-spacing-xs) var(--mantine-spacing-md);
    }

    & tbody tr::before {
      content: '';
      flex-basis: 100%;
      order: 1;
    }

    & :is(td, th) {
      order: 2;
      min-width: 0;
      padding: var(--mantine-spacing-xxs) 0;
      overflow-wrap: anywhere;
      text-align: left;
    }

    & td[data-label]:not([data-align]) {
      min-width: 45%;

      &:has(+ [data-align][data-label]) {
        min-width: 100%;
      }
    }

    & td:not([data-label]) {
      order: 0;
    }

    & td:first-child {
      flex: 1 1 5rem;
      align-self: center;

      &:not(:has(p)) {
        font-weight: 600;
      }
    }

    & td::before {
      content: attr(data-label);
      display: block;
      color: var(--color-muted-text);
      font-size: var(--mantine-font-size-xs);
      font-weight: 600;
    }
  }
}
