import type { KeyboardEvent } from 'react';

const CONTROL_SELECTOR = 'input:enabled, select:enabled, textarea:enabled, button[type=submit]';

/** Focuses the control after `field` in its form, skipping those with `data-prefilled="true"`. */
export function focusNextField(field: HTMLInputElement): void {
  const controls = [...(field.form?.querySelectorAll<HTMLInputElement>(CONTROL_SELECTOR) ?? [])];
  const laterControls = controls
    .slice(controls.indexOf(field) + 1)
    .filter(({ name, dataset }) => name !== field.name && dataset.prefilled !== 'true');
  const nextGroup = laterControls.filter(({ name }) => name === laterControls[0]!.name);
  (nextGroup.find(control => control.checked) ?? nextGroup[0])?.focus();
}

/** Enter advances as in a spreadsheet, Shift+Enter breaks a line, and Ctrl+Enter submits. */
export function handleFormKeyDown(event: KeyboardEvent<HTMLFormElement>): void {
  if (event.key !== 'Enter' || event.shiftKey || event.nativeEvent.isComposing) return;
  const field = event.target as HTMLInputElement;
  if (event.repeat) {
    event.preventDefault();
  } else if (event.ctrlKey || event.metaKey) {
    event.preventDefault();
    event.currentTarget.requestSubmit();
  } else if (!event.defaultPrevented && field.matches('input, select, textarea')) {
    event.preventDefault();
    focusNextField(field);
  }
}
