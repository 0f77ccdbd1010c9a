.table {
  width: 100%;
  border-collapse: collapse;
  table-layout: fixed;
  overflow-wrap: anywhere;

  @media screen {
    display: none;
  }

  & col:first-child {
    width: 3.5rem;
  }

  & tr {
    border-bottom: 1px solid var(--color-input-border);
    break-inside: avoid;
  }

  & :is(td, th) {
    padding: var(--mantine-spacing-xs) var(--mantine-spacing-xs) var(--mantine-spacing-xs) 0;
    text-align: left;
    vertical-align: top;
  }
}
