/* Mantine's styles are in a cascade layer, so these rules take precedence at any specificity. */

svg {
  flex-shrink: 0;
}

.mantine-Button-root[data-size='md'] {
  height: var(--target-size);
  padding-inline: var(--mantine-spacing-md);
}

:is(.mantine-Button-root, .mantine-ActionIcon-root):disabled:not([data-loading]) {
  border: var(--button-bd, var(--ai-bd));
  background: var(--button-bg, var(--ai-bg));
  color: var(--button-color, var(--ai-color));
  opacity: 0.45;
}

.mantine-Button-section > svg,
.mantine-ActionIcon-icon > svg,
.mantine-Menu-itemSection > svg,
.mantine-Alert-icon > svg {
  font-size: 1.25em;
}

.mantine-Input-wrapper {
  --input-height-md: var(--target-size);
  --input-bg: var(--color-page);

  &:not([data-error]) {
    --input-bd: var(--color-input-border);
  }
}

.mantine-Checkbox-input:enabled:not(:checked),
.mantine-Radio-radio:enabled:not(:checked) {
  border-color: var(--color-input-border);
}

.mantine-Input-input {
  text-overflow: ellipsis;
}

.mantine-InputWrapper-label,
.mantine-InputWrapper-description {
  margin-bottom: var(--mantine-spacing-xxs);
}

.mantine-Badge-root {
  flex-shrink: 0;
  height: 1.5rem;
  padding-inline: var(--mantine-spacing-xs);
  font-size: var(--mantine-font-size-xs);
  font-weight: 600;
  letter-spacing: 0;
  text-transform: none;
  cursor: inherit;
}

.mantine-Badge-label {
  overflow: visible;
}

.mantine-Chip-label {
  @media (width < 24em) {
    padding-inline: var(--mantine-spacing-sm);
  }
}

.mantine-Menu-dropdown {
  min-width: min(12rem, 90vw);
  max-width: min(24rem, 96vw);
}

.mantine-Menu-item {
  min-height: var(--target-size);
  font-size: var(--mantine-font-size-md);
}

.mantine-Combobox-option[data-combobox-selected] {
  color: var(--color-on-accent);
}

.mantine-Modal-content {
  border: var(--border);
  overflow-wrap: break-word;
}

.mantine-Modal-title {
  font-size: var(--mantine-font-size-xl);
  font-weight: 700;
  line-height: 1.3;
  overflow-wrap: anywhere;
}

.mantine-SegmentedControl-root {
  flex-wrap: wrap;
  padding: 0;
  border: 1px solid var(--color-input-border);
  background: var(--color-page);
}

.mantine-SegmentedControl-control {
  flex: auto;
}

.mantine-SegmentedControl-indicator {
  display: none;
}

.mantine-SegmentedControl-label {
  display: grid;
  align-items: center;
  height: 100%;
  min-height: var(--target-size);
  padding: var(--mantine-spacing-xs)
    clamp(var(--mantine-spacing-xs), 2vw, var(--mantine-spacing-md));
  border-radius: 0;
  color: var(--color-muted-text);
  font-size: var(--mantine-font-size-md);
  white-space: normal;
  outline-offset: -4px;

  &::before {
    display: none;
  }

  &[data-active] {
    background: color-mix(in srgb, var(--color-accent) 14%, var(--color-page));
    box-shadow: inset 0 -3px var(--color-accent);
    color: var(--color-text);
  }
}

.mantine-Table-table {
  font-size: var(--mantine-font-size-md);
}

.mantine-Table-thead th {
  color: var(--color-muted-text);
  font-size: var(--mantine-font-size-xs);
  font-weight: 600;
  white-space: nowrap;
}

@media (max-width: 75em) {
  .mantine-Table-tr > :not(:first-child) {
    padding-left: 0;
  }
}

.mantine-Tabs-tab {
  padding-inline: clamp(var(--mantine-spacing-xs), 2vw, var(--mantine-spacing-md));
  outline-offset: -2px;
  min-height: var(--target-size);
  color: var(--color-muted-text);
  font-size: var(--mantine-font-size-md);
  font-weight: 600;

  /* Each line of wrapped tabs is a complete bar. */
  @media (width < 36em) {
    flex-grow: 1;
    white-space: normal;

    &:not([data-active]) {
      border-color: var(--color-border);
    }
  }

  &[data-active] {
    color: var(--color-accent);
  }
}

@media print {
  @page {
    margin: 0.5in;
  }

  :root {
    color-scheme: light;
    font-size: 75%;
    print-color-adjust: exact;
  }

  .screen-only {
    display: none !important;
  }

  .mantine-AppShell-main {
    min-height: 0;
    padding: 0;
  }
}
